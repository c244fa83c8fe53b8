import { hasPro } from '@alliance/core/alliance/profile';
import type { AllianceProfile } from '@alliance/core/alliance/tables';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDayAndMonth, getLocalDate } from '../../i18n/formatTime.ts';
import { Card } from '../../ui/Card.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { ProFeatureList } from './ProFeatureList.tsx';
import { PRO_FEATURES } from './proFeatures.ts';

function getStatusText(profile: AllianceProfile, currentTime: Timestamp): { title: string; message: string } {
  const alliance = profile.name;
  const endDate = profile.proUntil && getLocalDate(profile.proUntil);
  const date = endDate && `${formatDayAndMonth(endDate)} ${endDate.slice(0, 4)}`;
  if (hasPro(profile, currentTime)) {
    const message = date
      ? t('pro.status.activeUntil', { alliance, date })
      : t('pro.status.activeWithoutEnd', { alliance });
    return { title: t('pro.status.active'), message };
  }
  if (date && profile.proUntil !== null && profile.proUntil <= currentTime) {
    return { title: t('pro.status.ended'), message: t('pro.status.endedOn', { alliance, date }) };
  }
  return { title: t('pro.status.free'), message: t('pro.status.freeDetail', { alliance }) };
}

export const ProScreen = observer(function ProScreen(): ReactElement {
  const { profile, clock, isLeader } = useAlliance();
  const status = getStatusText(profile, clock.observeMinute());
  return (
    <Screen header={<StackHeader title={t('pro.title')} />}>
      <HeroCard color="accent">
        <IconTile icon={Crown} size={44} />
        <Text role="heading" variant="title">
          {status.title}
        </Text>
        <Text color="textSecondary">
          {status.message} {t(isLeader ? 'pro.wholeAlliance' : 'pro.leaderDecides')}
        </Text>
      </HeroCard>
      <Section title={t('pro.included')}>
        <ProFeatureList features={PRO_FEATURES} />
      </Section>
      <Section title={t('pro.alwaysFree')}>
        <Card>
          <Text color="textSecondary">{t('pro.alwaysFreeDetail')}</Text>
        </Card>
      </Section>
      <Footnote>{t('pro.keepsData')}</Footnote>
    </Screen>
  );
});
