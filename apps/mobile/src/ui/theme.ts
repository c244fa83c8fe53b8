import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A0D12',
  surface: '#131820',
  surfaceRaised: '#1C232E',
  border: '#27303D',
  textPrimary: '#F3F5F8',
  textSecondary: '#AAB4C3',
  textMuted: '#8591A3',
  accent: '#FFC043',
  textOnAccent: '#1B1300',
  desert: '#FF9A5C',
  canyon: '#B69CFF',
  shield: '#5CCFFF',
  train: '#5EE6C4',
  kudos: '#FF8FC2',
  success: '#56DB8F',
  danger: '#FF7373',
} as const;

export type ColorName = keyof typeof colors;

const TINT_OPACITY = 0.13;

/** Returns the colour `name` at `opacity`, by default the tint behind icon tiles and chips. */
export function getTint(name: ColorName, opacity: number = TINT_OPACITY): string {
  return (
    colors[name] +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** `screen` is the margin at the screen edge and inside cards; `card` is the gap between cards. */
export const spacing = { tiny: 4, small: 8, card: 12, screen: 16, large: 24 } as const;

export const radii = { card: 20, button: 16, field: 14, tile: 12, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  display: 'BarlowCondensed_700Bold',
  number: 'BarlowCondensed_600SemiBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  hero: { fontFamily: fonts.display, fontSize: 56, lineHeight: 62, ...TABULAR },
  title: { fontFamily: fonts.display, fontSize: 34, lineHeight: 40, ...TABULAR },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 28, ...TABULAR },
  number: { fontFamily: fonts.number, fontSize: 20, lineHeight: 24, ...TABULAR },
  headline: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
