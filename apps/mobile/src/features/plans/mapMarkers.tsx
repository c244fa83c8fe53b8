import type { StormType } from '@alliance/core/game/storms';
import type { Building } from '@alliance/core/plans/maps';
import { t } from 'i18next';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { POST_ICONS } from './postIcons.ts';

const MARKER_WIDTH_PERCENT = 24;
const BADGE_SIZE = 20;

export interface MarkerProps {
  readonly stormType: StormType;
  readonly name: string;
  readonly playerCount: number;
  readonly isOpen: boolean;
  readonly isOwn: boolean;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function BuildingMarker({ building, ...props }: MarkerProps & { readonly building: Building }): ReactElement {
  const { stormType, name, playerCount, isOpen, isOwn, isSelected, onPress } = props;
  const Icon = POST_ICONS[building.kind];
  const color = isOpen ? colors[stormType] : colors.textMuted;
  return (
    <Touchable
      aria-label={t('plans.map.marker', { name, count: playerCount })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.building,
        { left: `${building.x * 100 - MARKER_WIDTH_PERCENT / 2}%`, top: `${building.y * 100}%` },
      ]}
    >
      <View style={[styles.halo, isSelected && { backgroundColor: getTint(stormType, 0.24) }]}>
        <View
          style={[
            styles.tile,
            { borderColor: color },
            !isOpen && styles.closedTile,
            isSelected && { backgroundColor: color },
          ]}
        >
          <Icon size={21} color={isSelected ? colors.textOnAccent : color} />
        </View>
        {playerCount > 0 && (
          <View style={[styles.badge, styles.countBadge]}>
            <Text variant="number" color="background" allowFontScaling={false} style={styles.count}>
              {playerCount}
            </Text>
          </View>
        )}
        {isOwn && (
          <View style={[styles.badge, styles.ownBadge]}>
            <MapPin size={12} strokeWidth={2.6} color={colors.textOnAccent} />
          </View>
        )}
      </View>
      <Text
        variant="chip"
        color={isOpen ? 'textPrimary' : 'textSecondary'}
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function RoamingMarker({ stormType, name, playerCount, isOwn, isSelected, onPress }: MarkerProps): ReactElement {
  const Icon = isOwn ? MapPin : Footprints;
  const textColor = isSelected ? 'textOnAccent' : 'textPrimary';
  return (
    <Touchable
      aria-label={t('plans.map.marker', { name, count: playerCount })}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.roaming}
    >
      <Row gap={6} style={[styles.roamingPill, isSelected && { backgroundColor: colors[stormType] }]}>
        <Icon size={15} color={isSelected ? colors.textOnAccent : colors[stormType]} />
        <Text variant="chip" color={textColor} allowFontScaling={false}>
          {name}
        </Text>
        <Text variant="number" color={textColor} allowFontScaling={false} style={styles.count}>
          {playerCount}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  building: {
    position: 'absolute',
    width: `${MARKER_WIDTH_PERCENT}%`,
    marginTop: -MIN_TOUCH_SIZE / 2 - spacing.tiny,
    alignItems: 'center',
  },
  halo: { padding: spacing.tiny, borderRadius: radii.field + spacing.tiny },
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.field,
    backgroundColor: getTint('background', 0.85),
  },
  closedTile: { borderStyle: 'dashed' },
  badge: {
    position: 'absolute',
    top: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  countBadge: { right: -3, backgroundColor: colors.textPrimary },
  ownBadge: { left: -3, backgroundColor: colors.accent },
  count: { fontSize: 15, lineHeight: 18 },
  label: { fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
  roaming: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  roamingPill: {
    height: 30,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    backgroundColor: getTint('background', 0.85),
  },
});
