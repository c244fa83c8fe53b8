import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

interface HistoryGateProps {
  readonly from: CalendarDate;
  readonly children: ReactNode;
  /** Adds the screen margin to the loading state, for use directly inside a `ScreenFrame`. */
  readonly isPadded?: boolean;
}

/** Shows `children` once history is complete from the date `from`, so that a missing week never reads as "No record". */
export const HistoryGate = observer(function HistoryGate({ from, isPadded, children }: HistoryGateProps): ReactNode {
  const alliance = useAlliance();
  useEffect(() => alliance.requestHistory(from), [alliance, from]);
  const { historyStart } = alliance;
  if (historyStart !== null && historyStart <= from) return children;
  if (historyStart !== null && alliance.isOffline) {
    return <EmptyState icon={CloudOff} title={t('shell.history.title')} message={t('shell.history.message')} />;
  }
  return (
    <View style={isPadded && { paddingHorizontal: spacing.screen }}>
      <Skeleton />
    </View>
  );
});
