import type { TrainHubItem } from '@alliance/core/hub/trainItems';
import { getMillisecondsBetween } from '@alliance/core/time/timestamp';
import { getVipId, getVoteCloseTime } from '@alliance/core/train/schedule';
import { t } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import TrainFront from 'lucide-react-native/icons/train-front';
import { formatDuration, formatLocalDayAndTime, getLocalDate } from '../../i18n/formatTime.ts';
import { getSeatName } from '../train/describeTrain.ts';
import type { HubRow, HubRowContext } from './hubRow.ts';

export function describeTrainItem(item: TrainHubItem, { alliance, currentTime }: HubRowContext): HubRow {
  const { day } = item;
  const time = formatLocalDayAndTime(day.departsAt, currentTime);
  const row = { icon: TrainFront, color: 'train', href: `/train?date=${day.date}` } as const;
  switch (item.type) {
    case 'trainDuty': {
      const partnerId = item.role === 'conductor' ? getVipId(day, currentTime) : day.conductorId;
      const subtitle =
        partnerId === null
          ? time
          : t(`hub.train.partnerOf.${item.role}`, { time, name: getSeatName(alliance.view, partnerId) });
      return { ...row, title: t(`hub.train.${item.role}`), subtitle };
    }
    case 'vipVote': {
      const isToday = getLocalDate(day.departsAt) === getLocalDate(currentTime);
      const duration = formatDuration(getMillisecondsBetween(currentTime, getVoteCloseTime(day)));
      return {
        ...row,
        icon: Crown,
        title: isToday ? t('hub.train.vote') : t('hub.train.voteNext'),
        subtitle: t('hub.train.voteCloses', { duration }),
      };
    }
    case 'missingConductor':
      return { ...row, title: t('hub.train.missing'), subtitle: t('hub.train.departs', { time }) };
  }
}
