import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Card } from './Card.tsx';
import { createContourPaths } from './contours.ts';
import { colors, spacing, type ColorName } from './theme.ts';

const ARTWORK_SIZE = 360;
const CONTOUR_PATHS = createContourPaths({ centerX: 305, centerY: 46, ringCount: 11, ringGap: 14 });

const HeroArtwork = memo(function HeroArtwork({ color }: { readonly color: ColorName }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}
        preserveAspectRatio="xMaxYMin slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.75" y2="0.5">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0.01} />
          </LinearGradient>
        </Defs>
        <Rect width={ARTWORK_SIZE} height={ARTWORK_SIZE} fill={`url(#${gradientId})`} />
        {CONTOUR_PATHS.map((path, index) => (
          <Path key={path} d={path} fill="none" stroke={colors[color]} strokeOpacity={0.28 - index * 0.022} />
        ))}
      </Svg>
    </View>
  );
});

interface HeroCardProps {
  readonly color: ColorName;
  readonly children: ReactNode;
  readonly onPress?: () => void;
}

/** The one most important card of a screen. */
export function HeroCard({ color, children, onPress }: HeroCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <HeroArtwork color={color} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  artwork: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
