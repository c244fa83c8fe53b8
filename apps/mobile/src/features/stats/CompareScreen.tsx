import { members, type Member } from '@alliance/core/members/tables';
import { STAT_METRICS, type StatMetric } from '@alliance/core/stats/weeklyValues';
import { CHART_WEEK_COUNT, getLastCompletedWeek, listWeeks } from '@alliance/core/stats/weeks';
import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../ui/Card.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, SectionHeader } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ProGate } from '../pro/ProGate.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { ComparisonChart, ComparisonRow, getSideName, SIDE_COLORS, type Sides } from './Comparison.tsx';
import { useStatsContext } from './useStatsContext.ts';
import { WeeksGate } from './WeeksGate.tsx';

type SideKey = keyof Sides;

export function CompareScreen(): ReactElement {
  const header = (
    <StackHeader title={t('stats.compare.title')} subtitle={t('stats.recentWeeks', { count: CHART_WEEK_COUNT })} />
  );
  return (
    <ProGate feature="charts" screenHeader={header}>
      <Screen header={header}>
        <CompareContent />
      </Screen>
    </ProGate>
  );
}

/** The link's `first` and `second` are member ids. By default the player is compared with the alliance mean. */
const CompareContent = observer(function CompareContent(): ReactElement {
  const { view, ownMember, activeMembers } = useAlliance();
  const { first, second } = useLocalSearchParams();
  const [metric, setMetric] = useState<StatMetric>('heroPower');
  const [pickedSide, setPickedSide] = useState<SideKey | null>(null);
  const weeks = listWeeks(getLastCompletedWeek(useStatsContext()), CHART_WEEK_COUNT);
  const findMember = (id: unknown): Member | undefined =>
    typeof id === 'string' ? view.get(members, { id }) : undefined;
  const sides: Sides = { first: findMember(first) ?? ownMember, second: findMember(second) ?? null };

  function selectAllianceMean(): void {
    setPickedSide(null);
    router.setParams({ second: '' });
  }

  return (
    <>
      <Row align="stretch">
        <SideButton sideKey="first" sides={sides} onPress={setPickedSide} />
        <SideButton sideKey="second" sides={sides} onPress={setPickedSide} />
      </Row>
      <WeeksGate weeks={weeks}>
        <ComparisonChart key={metric} sides={sides} metric={metric} weeks={weeks} />
        <SectionHeader title={t('stats.compare.sideBySide')} trailing={t('stats.compare.tapHint')} />
        <RowGroup>
          {STAT_METRICS.map((option) => (
            <ComparisonRow
              key={option}
              sides={sides}
              metric={option}
              weeks={weeks}
              isSelected={option === metric}
              onPress={() => setMetric(option)}
            />
          ))}
        </RowGroup>
        <Footnote>{t('stats.compare.note')}</Footnote>
      </WeeksGate>
      {pickedSide && (
        <MemberPicker
          title={t('stats.compare.choose')}
          members={activeMembers}
          header={
            pickedSide === 'second' && (
              <RowGroup>
                <ListRow
                  title={getSideName(null)}
                  leading={<IconTile icon={Users} color={SIDE_COLORS.second} />}
                  onPress={selectAllianceMean}
                />
              </RowGroup>
            )
          }
          onSelect={({ id }) => router.setParams({ [pickedSide]: id })}
          onClose={() => setPickedSide(null)}
        />
      )}
    </>
  );
});

interface SideButtonProps {
  readonly sideKey: SideKey;
  readonly sides: Sides;
  readonly onPress: (sideKey: SideKey) => void;
}

function SideButton({ sideKey, sides, onPress }: SideButtonProps): ReactElement {
  const name = getSideName(sides[sideKey]);
  const color = SIDE_COLORS[sideKey];
  return (
    <Touchable
      aria-label={t('stats.compare.change', { name })}
      onPress={() => onPress(sideKey)}
      style={[styles.sideButton, { backgroundColor: getTint(color) }]}
    >
      <Text variant="bodyStrong" color={color} numberOfLines={2} style={styles.sideName}>
        {name}
      </Text>
      <ChevronDown size={16} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sideButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: 52,
    paddingHorizontal: spacing.card,
    borderRadius: radii.button,
  },
  sideName: { flex: 1 },
});
