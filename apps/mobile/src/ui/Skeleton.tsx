import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from './theme.ts';

/** Placeholder cards of the given `heights`. Reanimated skips the pulse under Reduce Motion. */
export function Skeleton({ heights = [160, 120, 120] }: { readonly heights?: readonly number[] }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.container, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.card },
  block: { borderRadius: radii.card, backgroundColor: colors.surface },
});
