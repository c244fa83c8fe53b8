import { timeOffPeriods, type TimeOff } from '@alliance/core/attendance/tables';
import { getDayCount } from '@alliance/core/attendance/timeOff';
import { members } from '@alliance/core/members/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { spacing } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatPeriod } from './formatPeriod.ts';
import { useConflictTitles } from './useConflictTitles.ts';

interface TimeOffRowProps {
  readonly period: TimeOff;
  /** For a list of several members. */
  readonly showsMember: boolean;
}

export const TimeOffRow = observer(function TimeOffRow({ period, showsMember }: TimeOffRowProps): ReactElement {
  const { view } = useAlliance();
  const { id, memberId, reason } = period;
  const name = showsMember ? view.get(members, { id: memberId })?.name : undefined;
  const conflictTitles = useConflictTitles(memberId, period);
  const detail = name ? formatPeriod(period) : t('timeOff.dayCount', { count: getDayCount(period) });
  return (
    <>
      <ListRow
        title={name ?? formatPeriod(period)}
        subtitle={[detail, reason].filter(Boolean).join(name ? '\n' : ' · ')}
        leading={name ? <Avatar name={name} /> : <IconTile icon={CalendarOff} color="shield" />}
        trailing={view.isPending(timeOffPeriods, period) && <PendingChip isPending />}
        onPress={() => router.push(`/members/${memberId}/time-off/${id}`)}
      />
      {conflictTitles !== '' && (
        <View style={styles.warning}>
          <Banner icon={TriangleAlert} color="accent" message={t('timeOff.rosteredIn', { matches: conflictTitles })} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({ warning: { paddingHorizontal: spacing.card, paddingBottom: spacing.card } });
