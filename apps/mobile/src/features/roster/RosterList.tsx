import type { RosterGroupName } from '@alliance/core/storms/rosterGroups';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { CardSlice } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { useScrollProps } from '../../ui/Screen.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, radii, spacing } from '../../ui/theme.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { CandidateRow } from './CandidateRow.tsx';
import { createRosterCells, getGroupAtIndex, type RosterCell } from './rosterCells.ts';
import type { RosterEditor } from './RosterEditor.ts';
import type { RosterMoves } from './useRosterMoves.tsx';

interface RosterListProps extends MatchProps {
  readonly editor: RosterEditor;
  readonly moves: RosterMoves;
  readonly header: ReactNode;
  readonly footer?: ReactNode;
}

/** The editable roster. Rows are dragged between groups; within a group they stay in power order. */
export const RosterList = observer(function RosterList({
  match,
  editor,
  moves,
  header,
  footer,
}: RosterListProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps the dropped order until its data changes, so that order is rendered once before the real one returns.
  const [droppedCells, setDroppedCells] = useState<RosterCell[]>();
  const cells = createRosterCells(editor.groups);

  async function handleDrop({ data, toIndex }: SortableGridDragEndParams<RosterCell>): Promise<void> {
    const cell = data[toIndex];
    setDroppedCells(data);
    if (cell?.type === 'member') await moves.moveMember(cell.member, getGroupAtIndex(data, toIndex));
    requestAnimationFrame(() => setDroppedCells(undefined));
  }

  function renderCell({ item: cell }: { item: RosterCell }): ReactElement {
    if (cell.type === 'heading') return <GroupHeading groupName={cell.groupName} isEmpty={cell.isEmpty} />;
    return (
      <CardSlice isFirst={cell.isFirst} isLast={cell.isLast}>
        <CandidateRow
          match={match}
          member={cell.member}
          basis={editor.basis}
          position={cell.position}
          onPress={() => moves.showMoveMenu(cell.member)}
        />
      </CardSlice>
    );
  }

  return (
    <Animated.ScrollView ref={scrollRef} {...useScrollProps()} style={styles.scrollArea}>
      <Column>{header}</Column>
      <Sortable.Grid
        data={droppedCells ?? cells}
        keyExtractor={(cell) => cell.key}
        renderItem={renderCell}
        customHandle
        dragActivationDelay={0}
        // By default, a finger that moves 5 points before the next frame cancels the drag.
        dragActivationFailOffset={Infinity}
        overDrag="vertical"
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={(params) => void handleDrop(params)}
      />
      <Column style={styles.footer}>{footer}</Column>
      {moves.swapPicker}
    </Animated.ScrollView>
  );
});

function GroupHeading({
  groupName,
  isEmpty,
}: {
  readonly groupName: RosterGroupName;
  readonly isEmpty: boolean;
}): ReactElement {
  return (
    <Column gap={spacing.small} style={styles.heading}>
      <SectionHeader
        title={t(`roster.groups.${groupName}`)}
        trailing={groupName === 'starters' ? t('roster.dragHint') : undefined}
      />
      {isEmpty && (
        <View style={styles.emptyGroup}>
          <Text variant="caption" color="textMuted" align="center">
            {t('roster.emptyGroup')}
          </Text>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flex: 1 },
  heading: { paddingTop: spacing.card, paddingBottom: spacing.small },
  emptyGroup: {
    padding: spacing.screen,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  footer: { paddingTop: spacing.card },
});
