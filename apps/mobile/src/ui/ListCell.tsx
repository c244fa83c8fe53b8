import { createContext, use, useLayoutEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

const CellCountContext = createContext<RefObject<number> | null>(null);

/** Wraps a FlashList that renders `ListCell`s. */
export function CellCountProvider({
  cellCount,
  children,
}: {
  readonly cellCount: number;
  readonly children: ReactNode;
}): ReactElement {
  const cellCountRef = useRef(cellCount);
  useLayoutEffect(() => {
    cellCountRef.current = cellCount;
  }, [cellCount]);
  return <CellCountContext value={cellCountRef}>{children}</CellCountContext>;
}

/** A layout event can arrive after a search has shortened the list, and FlashList 2.3 throws for an index past the end. */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { readonly index: number }): ReactElement {
  const cellCountRef = use(CellCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (!cellCountRef || index < cellCountRef.current) onLayout?.(event);
      }}
    />
  );
}
