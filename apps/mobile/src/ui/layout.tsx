import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './theme.ts';

interface LayoutProps extends ViewProps {
  readonly gap?: number;
  readonly align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent, and lets text inside it shrink. */
  readonly fills?: boolean;
}

const FILL_STYLE: ViewStyle = { flex: 1, minWidth: 0 };

export function Column({ gap = spacing.card, align, fills, style, ...props }: LayoutProps): ReactElement {
  return <View style={[{ gap, alignItems: align }, fills && FILL_STYLE, style]} {...props} />;
}

interface RowProps extends LayoutProps {
  readonly justify?: ViewStyle['justifyContent'];
  readonly wraps?: boolean;
}

export function Row({
  gap = spacing.small,
  align = 'center',
  justify,
  wraps,
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle: ViewStyle = { flexDirection: 'row', justifyContent: justify, flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}
