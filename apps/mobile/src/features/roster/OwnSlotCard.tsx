import { BATTLE_DURATION_MINUTES } from '@alliance/core/game/storms';
import { setWithdrawal } from '@alliance/core/storms/rosterCommands';
import { rosterSlots, signups } from '@alliance/core/storms/tables';
import { addMinutes } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { Countdown } from '../shared/Countdown.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';

/** The viewer's slot on a confirmed roster, until the battle ends. */
export const OwnSlotCard = observer(function OwnSlotCard({ match }: MatchProps): ReactElement | null {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const key = { matchId: match.id, memberId: alliance.actor.memberId };
  const slot = alliance.view.get(rosterSlots, key);
  const currentTime = alliance.clock.observeMinute();
  const endsAt = addMinutes(match.startsAt, BATTLE_DURATION_MINUTES);
  if (!slot || match.preparation !== 'rostered' || currentTime >= endsAt) return null;
  const { role } = slot;
  const hasStarted = currentTime >= match.startsAt;

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('roster.own.confirmTitle'),
      message: t(`roster.own.confirmMessages.${role}`),
      confirmLabel: t('roster.own.withdraw'),
      cancelLabel: t('roster.own.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(setWithdrawal, { ...key, hasWithdrawn: true });
  }

  const button = slot.hasWithdrawn ? (
    <Button
      label={t('roster.own.undo')}
      variant="secondary"
      isSmall
      onPress={() => alliance.submit(setWithdrawal, { ...key, hasWithdrawn: false })}
    />
  ) : (
    <Button label={t('roster.own.withdraw')} variant="secondary" isSmall onPress={() => void confirmWithdrawal()} />
  );
  return (
    <HeroCard color={match.type}>
      <Row justify="space-between" align="flex-end" wraps>
        <Column gap={2}>
          <Text role="heading" variant="title">
            {slot.hasWithdrawn ? t('roster.own.withdrawn') : t(`roster.own.${role}`)}
          </Text>
          <Row gap={spacing.tiny}>
            <Text variant="caption" color="textSecondary">
              {hasStarted ? t('roster.own.battleEndsIn') : t('roster.own.startsIn')}
            </Text>
            <Countdown until={hasStarted ? endsAt : match.startsAt} variant="captionStrong" showsSeconds={hasStarted} />
            <PendingChip isPending={alliance.view.isPending(signups, key)} />
          </Row>
        </Column>
        {!hasStarted && button}
      </Row>
    </HeroCard>
  );
});
