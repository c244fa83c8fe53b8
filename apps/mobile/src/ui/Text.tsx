import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from './theme.ts';

/** Display sizes are large already, so they follow the system text size less than body text does. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = { hero: 1.1, title: 1.3, heading: 1.4 };
const DEFAULT_MAX_SCALE = 1.8;

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_SCALE}
      // An explicit alignment keeps a right-to-left name at the start of its row.
      style={[textStyles[variant], { color: colors[color], textAlign: align ?? 'left' }, style]}
      {...props}
    />
  );
}
