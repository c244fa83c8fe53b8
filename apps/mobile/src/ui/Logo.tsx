import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from './theme.ts';

/** Two rank chevrons in a hexagon. */
export function Logo({ size }: { readonly size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M32 5 55.5 18.5v27L32 59 8.5 45.5v-27Z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="m20 31 12-10 12 10M20 44l12-10 12 10"
        fill="none"
        stroke={colors.textOnAccent}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
