import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createContourPaths } from '../../ui/contours.ts';
import { Column } from '../../ui/layout.tsx';
import { Logo } from '../../ui/Logo.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, spacing } from '../../ui/theme.ts';

const ARTWORK_SIZE = 480;
const CENTER = ARTWORK_SIZE / 2;
const LOGO_SIZE = 76;
const FADE_HEIGHT = 48;
const CONTOUR_PATHS = createContourPaths({ centerX: CENTER, centerY: CENTER, ringCount: 10, ringGap: 17 });

/** The logo at the summit of a contour map, over the app's name. It takes the height that the form leaves free. */
export function BrandArtwork(): ReactElement {
  return (
    <Column align="center" gap={spacing.tiny} style={styles.container}>
      <View aria-hidden style={styles.logo}>
        <View style={styles.map}>
          <Svg width={ARTWORK_SIZE} height={ARTWORK_SIZE}>
            <Defs>
              <RadialGradient id="brandGlow">
                <Stop offset="0" stopColor={colors.accent} stopOpacity={0.24} />
                <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle cx={CENTER} cy={CENTER} r={CENTER * 0.85} fill="url(#brandGlow)" />
            {CONTOUR_PATHS.map((path, index) => (
              <Path key={path} d={path} fill="none" stroke={colors.accent} strokeOpacity={0.34 - index * 0.034} />
            ))}
          </Svg>
        </View>
        <View>
          <Logo size={LOGO_SIZE} />
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {t('common.appName')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('auth.tagline')}
      </Text>
      <TopFade />
    </Column>
  );
}

/** Hides the straight edge at which a short screen clips the map. */
function TopFade(): ReactElement {
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id="brandFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill="url(#brandFade)" />
      </Svg>
    </View>
  );
}

const MAP_OFFSET = (LOGO_SIZE - ARTWORK_SIZE) / 2;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.screen,
    paddingHorizontal: spacing.large,
    paddingTop: FADE_HEIGHT,
    paddingBottom: spacing.card,
    overflow: 'hidden',
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  logo: { marginBottom: spacing.screen },
  map: { position: 'absolute', top: MAP_OFFSET, left: MAP_OFFSET, pointerEvents: 'none' },
});
