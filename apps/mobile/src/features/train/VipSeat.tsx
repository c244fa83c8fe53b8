import { getVipId, getVoteCloseTime, isVoteOpen } from '@alliance/core/train/schedule';
import type { TrainDay } from '@alliance/core/train/tables';
import { t } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getSeatName } from './describeTrain.ts';
import { VipPicker } from './seatPickers.tsx';

/** The VIP of `day`, or why there is none. During the vote it only offers officers to choose one. */
export const VipSeat = observer(function VipSeat({ day }: { readonly day: TrainDay }): ReactElement | null {
  const { view, clock, isOfficer } = useAlliance();
  const [isPicking, setIsPicking] = useState(false);
  const currentTime = clock.observeMinute();
  const picker = isOfficer && isPicking && <VipPicker day={day} onClose={() => setIsPicking(false)} />;
  const icon = <IconTile icon={Crown} color="train" />;
  const openPicker = (): void => setIsPicking(true);

  if (isVoteOpen(day, currentTime)) {
    if (!isOfficer) return null;
    return (
      <>
        <RowGroup>
          <ListRow
            title={t('train.vip.assign')}
            subtitle={t('train.vip.assignHint')}
            leading={icon}
            onPress={openPicker}
          />
        </RowGroup>
        {picker}
      </>
    );
  }

  const vipId = getVipId(day, currentTime);
  const action = isOfficer && (
    <Button
      label={vipId === null ? t('train.vip.choose') : t('train.vip.change')}
      variant="secondary"
      isSmall
      onPress={openPicker}
    />
  );
  const isVoteOver = currentTime >= getVoteCloseTime(day);
  return (
    <Section title={t('train.roles.vip')}>
      <RowGroup>
        {vipId === null ? (
          <ListRow
            title={t('train.vip.none')}
            subtitle={isVoteOver ? t('train.vip.noVotes') : t('train.vip.awaitingConductor')}
            leading={icon}
            action={action}
          />
        ) : (
          <MemberRow
            member={{ name: getSeatName(view, vipId) }}
            subtitle={day.assignedVipId === null ? t('train.vip.elected') : t('train.vip.assigned')}
            action={action}
          />
        )}
      </RowGroup>
      {picker}
    </Section>
  );
});
