import { countReceivedKudos, listReceivedKudos } from '@alliance/core/kudos/kudosQueries';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import groupBy from 'lodash/groupBy.js';
import Heart from 'lucide-react-native/icons/heart';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { formatKudosWeek } from './formatKudosWeek.ts';

export const ReceivedKudos = observer(function ReceivedKudos({
  currentWeek,
}: {
  readonly currentWeek: CalendarDate;
}): ReactElement {
  const { view, actor } = useAlliance();
  const allKudos = listReceivedKudos(view, actor.memberId);
  const sections = Object.entries(groupBy(allKudos, 'week')).map(([week, items]) => ({
    key: week,
    title: formatKudosWeek(week, currentWeek),
    trailing: items.length,
    items,
  }));
  const summary = allKudos.length > 0 && (
    <HeroCard color="kudos">
      <Text variant="label" color="kudos">
        {t('kudos.thisWeek')}
      </Text>
      <Text variant="hero">
        {t('kudos.received.count', { count: countReceivedKudos(view, actor.memberId, currentWeek) })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('kudos.received.total', { count: allKudos.length })}
      </Text>
    </HeroCard>
  );
  return (
    <SectionedList
      sections={sections}
      getKey={(kudos) => kudos.id}
      renderItem={({ reason }) => (
        <Row gap={spacing.card} style={styles.row}>
          <IconTile icon={Heart} color="kudos" />
          <Text style={styles.reason}>{reason}</Text>
        </Row>
      )}
      header={summary}
      empty={
        <EmptyState
          icon={Heart}
          color="kudos"
          title={t('kudos.received.emptyTitle')}
          message={t('kudos.received.emptyMessage')}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingVertical: spacing.card },
  reason: { flex: 1 },
});
