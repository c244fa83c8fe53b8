import {
  BASELINE_WEEK_COUNT,
  listActivityWeeks,
  listFallingMembers,
  MIN_DECLINE_RATIO,
  RECENT_WEEK_COUNT,
  type FallingMember,
} from '@alliance/core/stats/fallingActivity';
import { router } from 'expo-router';
import { t } from 'i18next';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ScreenFrame, ScrollArea } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ProGate } from '../pro/ProGate.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { formatMetricValue, formatPercent, formatSignedPercent } from './formatStats.ts';
import { useStatsContext } from './useStatsContext.ts';
import { WeeksGate } from './WeeksGate.tsx';

export const FallingActivityScreen = observer(function FallingActivityScreen(): ReactElement {
  const weeks = listActivityWeeks(useStatsContext());
  const header = <StackHeader title={t('stats.activity.title')} />;
  return (
    <ProGate feature="charts" screenHeader={header}>
      <ScreenFrame header={header}>
        <WeeksGate weeks={weeks} isPadded>
          <FallingMemberList />
        </WeeksGate>
      </ScreenFrame>
    </ProGate>
  );
});

const FallingMemberList = observer(function FallingMemberList(): ReactElement {
  const fallingMembers = listFallingMembers(useStatsContext());
  if (fallingMembers.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          icon={ThumbsUp}
          color="success"
          title={t('stats.activity.emptyTitle')}
          message={t('stats.activity.emptyMessage')}
        />
      </ScrollArea>
    );
  }
  const rule = t('stats.activity.rule', {
    recentWeekCount: RECENT_WEEK_COUNT,
    baselineWeekCount: BASELINE_WEEK_COUNT,
    percent: formatPercent(MIN_DECLINE_RATIO),
  });
  return (
    <SectionedList
      header={<Banner icon={TrendingDown} message={rule} />}
      sections={[{ key: 'members', items: fallingMembers }]}
      getKey={({ member }) => member.id}
      renderItem={(fallingMember) => <FallingMemberRow {...fallingMember} />}
    />
  );
});

function FallingMemberRow({ member, declines }: FallingMember): ReactElement {
  return (
    <View>
      <MemberRow member={member} onPress={() => router.push(`/members/${member.id}`)} />
      <Column gap={spacing.small} style={styles.declines}>
        {declines.map(({ metric, baselineValue, recentValue, ratio }) => (
          <Row key={metric} accessible>
            <Text variant="caption" color="textSecondary" style={styles.metricName}>
              {t(`stats.metrics.${metric}`)}
            </Text>
            <Text variant="captionStrong">
              {t('stats.activity.decline', {
                from: formatMetricValue(metric, baselineValue),
                to: formatMetricValue(metric, recentValue),
              })}
            </Text>
            <Chip label={formatSignedPercent(ratio)} color="danger" />
          </Row>
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  declines: { paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
  metricName: { flex: 1 },
});
