import clamp from 'lodash/clamp.js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, getTint, radii, type ColorName } from './theme.ts';

interface ProgressProps {
  /** From 0 to 1. Screen readers skip the drawing, so show the figure as text beside it. */
  readonly fraction: number;
  readonly color?: ColorName;
}

export function ProgressBar({ fraction, color = 'accent' }: ProgressProps): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function ProgressRing({
  fraction,
  color = 'accent',
  size = 48,
  children,
}: ProgressProps & { readonly size?: number; readonly children?: ReactNode }): ReactElement {
  const strokeWidth = size / 9;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.ringDrawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={getTint(color, 0.18)} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[clamp(fraction, 0, 1) * circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringDrawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
