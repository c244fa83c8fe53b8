import type { Member } from '@alliance/core/members/tables';
import { hasTimeOffAtDeparture, listConductorQueue } from '@alliance/core/train/fairness';
import type { TrainDay } from '@alliance/core/train/tables';
import { setTrainConductor, setTrainVip } from '@alliance/core/train/trainCommands';
import { getTrainDate } from '@alliance/core/train/trainQueries';
import { t } from 'i18next';
import UserX from 'lucide-react-native/icons/user-x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDate } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { describeStanding } from './describeTrain.ts';

interface SeatPickerProps {
  readonly day: TrainDay;
  readonly onClose: () => void;
}

function ClearSeatRow({ title, onPress }: { readonly title: string; readonly onPress: () => void }): ReactElement {
  return (
    <RowGroup>
      <ListRow title={title} leading={<IconTile icon={UserX} color="textSecondary" />} onPress={onPress} />
    </RowGroup>
  );
}

export const ConductorPicker = observer(function ConductorPicker({ day, onClose }: SeatPickerProps): ReactElement {
  const alliance = useAlliance();
  const { view } = alliance;
  const today = getTrainDate(view, alliance.clock.observeMinute());
  const queue = listConductorQueue(view).filter(({ member }) => member.id !== day.conductorId);

  function getSubtitle({ id }: Member): string | undefined {
    const memberStanding = queue.find(({ member }) => member.id === id);
    if (!memberStanding) return undefined;
    const standing = describeStanding(memberStanding, today);
    return hasTimeOffAtDeparture(view, id, day) ? t('train.standing.timeOff', { standing }) : standing;
  }
  function assignConductor(memberId: string | null): void {
    onClose();
    void alliance.submit(setTrainConductor, { date: day.date, memberId });
  }

  return (
    <MemberPicker
      title={t('train.conductor.pickerTitle', { date: formatDate(day.date) })}
      members={queue.map(({ member }) => member)}
      getSubtitle={getSubtitle}
      header={
        <>
          {day.conductorId !== null && (
            <ClearSeatRow title={t('train.conductor.remove')} onPress={() => assignConductor(null)} />
          )}
          <Footnote>{t('train.conductor.pickerHint')}</Footnote>
        </>
      }
      onSelect={(member) => assignConductor(member.id)}
      onClose={onClose}
    />
  );
});

export const VipPicker = observer(function VipPicker({ day, onClose }: SeatPickerProps): ReactElement {
  const alliance = useAlliance();
  function assignVip(memberId: string | null): void {
    onClose();
    void alliance.submit(setTrainVip, { date: day.date, memberId });
  }
  return (
    <MemberPicker
      title={t('train.vip.pickerTitle', { date: formatDate(day.date) })}
      members={alliance.activeMembers.filter(({ id }) => id !== day.conductorId)}
      header={
        day.assignedVipId !== null && <ClearSeatRow title={t('train.vip.remove')} onPress={() => assignVip(null)} />
      }
      onSelect={(member) => assignVip(member.id)}
      onClose={onClose}
    />
  );
});
