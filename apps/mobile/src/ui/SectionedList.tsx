import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSlice } from './Card.tsx';
import { Column } from './layout.tsx';
import { CellCountProvider, ListCell } from './ListCell.tsx';
import { useScrollProps } from './Screen.tsx';
import { SectionHeader } from './Section.tsx';
import { spacing } from './theme.ts';

export interface ListSection<TItem> {
  readonly key: string;
  readonly title?: string;
  readonly trailing?: ReactElement | string | number;
  readonly items: readonly TItem[];
  /** Gives each item its own card instead of one card for the section. */
  readonly hasSeparateCards?: boolean;
}

interface SectionedListProps<TItem> {
  /** A section without items is left out. */
  readonly sections: readonly ListSection<TItem>[];
  readonly getKey: (item: TItem) => string;
  /** Rows are recycled and render outside the caller's observer, so return an observer component that keeps no state. */
  readonly renderItem: (item: TItem, index: number) => ReactElement;
  /** Cards that scroll with the list. */
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  /** Shown when no section has items. */
  readonly empty?: ReactElement;
}

type Cell<TItem> =
  | { type: 'header'; key: string; section: ListSection<TItem> }
  | { type: 'item'; key: string; item: TItem; index: number; isFirst: boolean; isLast: boolean };

/** A virtualized list whose sections look like cards. */
export function SectionedList<TItem>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  empty,
}: SectionedListProps<TItem>): ReactElement {
  const cells = sections.flatMap((section): Cell<TItem>[] => {
    const { key, title, items, hasSeparateCards = false } = section;
    const itemCells = items.map((item, index): Cell<TItem> => ({
      type: 'item',
      key: `${key}/${getKey(item)}`,
      item,
      index,
      isFirst: hasSeparateCards || index === 0,
      isLast: hasSeparateCards || index === items.length - 1,
    }));
    return title && items.length > 0 ? [{ type: 'header', key, section }, ...itemCells] : itemCells;
  });

  function renderCell({ item: cell }: { item: Cell<TItem> }): ReactElement {
    if (cell.type === 'header') {
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader title={cell.section.title ?? ''} trailing={cell.section.trailing} />
        </View>
      );
    }
    return (
      <View style={cell.isLast && styles.lastItem}>
        <CardSlice isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderItem(cell.item, cell.index)}
        </CardSlice>
      </View>
    );
  }

  return (
    <CellCountProvider cellCount={cells.length}>
      <FlashList
        {...useScrollProps()}
        data={cells}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        renderItem={renderCell}
        CellRendererComponent={ListCell}
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        // Anchoring would hide rows that a live update inserts at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header ? <Column style={styles.listHeader}>{header}</Column> : null}
        ListFooterComponent={footer ? <Column>{footer}</Column> : null}
        ListEmptyComponent={empty}
      />
    </CellCountProvider>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.card },
  sectionHeader: { paddingBottom: spacing.small },
  lastItem: { paddingBottom: spacing.card },
});
