import { getShieldStatus, type ShieldStatus } from '@alliance/core/shields/shield';
import { shields } from '@alliance/core/shields/tables';
import { getServerTime } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { Countdown } from '../shared/Countdown.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { COVERAGE_COLORS } from './coverageColors.ts';
import { formatMoment } from './formatMoment.ts';
import { useShieldActions } from './useShieldActions.ts';

export const ShieldCard = observer(function ShieldCard(): ReactElement {
  const { view, clock, actor } = useAlliance();
  const currentTime = clock.observeMinute();
  const status = getShieldStatus(view, actor.memberId, currentTime);
  const state = status?.state ?? 'noRecord';
  const color = state === 'expired' ? 'danger' : 'shield';
  return (
    <HeroCard color={color}>
      <Row justify="space-between">
        <Text variant="label" color={color}>
          {t('shields.overline')}
        </Text>
        <PendingChip isPending={view.isPending(shields, { memberId: actor.memberId })}>
          <Chip label={t(`shields.states.${state}`)} color={COVERAGE_COLORS[state]} isDashed={!status} />
        </PendingChip>
      </Row>
      {status && state !== 'expired' ? (
        <RunningShield status={status} />
      ) : (
        <>
          <Text variant="title">{status ? t('shields.droppedTitle') : t('shields.emptyTitle')}</Text>
          <Text color="textSecondary">
            {status
              ? t('shields.droppedMessage', { time: formatMoment(status.endsAt, currentTime) })
              : t('shields.emptyMessage')}
          </Text>
        </>
      )}
    </HeroCard>
  );
});

const RunningShield = observer(function RunningShield({ status }: { readonly status: ShieldStatus }): ReactElement {
  const { clock, profile } = useAlliance();
  const { confirmEnd } = useShieldActions(status.shield.memberId);
  const time = t('time.withServerTime', {
    localTime: formatMoment(status.endsAt, clock.getCurrentTime()),
    serverTime: getServerTime(status.endsAt, profile.resetTime),
  });
  return (
    <>
      <Row justify="space-between">
        <Countdown until={status.endsAt} />
        <Button
          label={t('shields.end.shortAction')}
          accessibilityLabel={t('shields.end.action')}
          variant="secondary"
          isSmall
          onPress={() => void confirmEnd()}
        />
      </Row>
      <ProgressBar fraction={status.remainingFraction} color={COVERAGE_COLORS[status.state]} />
      <Text variant="caption" color="textSecondary">
        {t('shields.drops', { time })}
      </Text>
    </>
  );
});
