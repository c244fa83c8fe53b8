import { getBusterWarning, listMarkableDays } from '@alliance/core/shields/busterDays';
import { markBusterDay } from '@alliance/core/shields/shieldCommands';
import { t } from 'i18next';
import chunk from 'lodash/chunk.js';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDate, formatWeekday } from '../../i18n/formatTime.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { DayToggle } from '../timers/DayToggle.tsx';
import { formatMoment } from './formatMoment.ts';

const WARNING_STYLES = {
  covered: { icon: ShieldCheck, color: 'shield' },
  shieldEndsEarly: { icon: ShieldAlert, color: 'accent' },
  noShield: { icon: Crosshair, color: 'accent' },
} as const;

export const BusterWarningBanner = observer(function BusterWarningBanner(): ReactElement | null {
  const { view, clock, actor } = useAlliance();
  const currentTime = clock.observeMinute();
  const warning = getBusterWarning(view, actor.memberId, currentTime);
  if (!warning) return null;
  const { busterDay, kind, isUrgent } = warning;
  const day = busterDay.hasStarted
    ? t('shields.buster.running', { time: formatMoment(busterDay.endsAt, currentTime) })
    : t('shields.buster.upcoming', { time: formatMoment(busterDay.startsAt, currentTime) });
  const { icon, color } = WARNING_STYLES[kind];
  return <Banner icon={icon} color={isUrgent ? 'danger' : color} message={t(`shields.buster.${kind}`, { day })} />;
});

export const BusterDayCalendar = observer(function BusterDayCalendar(): ReactElement {
  const alliance = useAlliance();
  const days = listMarkableDays(alliance.view, alliance.actor.memberId, alliance.clock.observeMinute());
  return (
    <Section title={t('shields.buster.title')} trailing={t('shields.buster.hint')}>
      <Card style={{ gap: 0, padding: spacing.small }}>
        {chunk(days, 7).map((rowDays) => (
          <Row key={rowDays[0]?.gameDay} gap={0}>
            {rowDays.map(({ gameDay, isMarked }) => (
              <DayToggle
                key={gameDay}
                role="checkbox"
                aria-label={formatDate(gameDay)}
                aria-checked={isMarked}
                text={formatWeekday(gameDay)}
                detail={String(Number(gameDay.slice(8)))}
                tone={isMarked ? 'buster' : 'plain'}
                onPress={() => void alliance.submit(markBusterDay, { gameDay, isMarked: !isMarked })}
              />
            ))}
          </Row>
        ))}
      </Card>
      <Footnote>{t('shields.buster.footnote')}</Footnote>
    </Section>
  );
});
