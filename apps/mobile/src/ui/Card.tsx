import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, radii, spacing } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface CardProps {
  readonly children: ReactNode;
  readonly onPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** A padded surface for free-form content. */
export function Card({ children, onPress, style }: CardProps): ReactElement {
  const cardStyle = [styles.surface, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of a few rows with dividers between them. A list that can grow long is a `SectionedList`. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSliceProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

/** One row of a card whose rows are laid out by a list. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  slice: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSlice: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSlice: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: spacing.screen, gap: spacing.card },
  divider: { height: 1, marginLeft: spacing.screen, backgroundColor: getTint('border', 0.7) },
});
