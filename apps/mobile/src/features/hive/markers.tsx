import { BASE_SIZE } from '@alliance/core/hive/coordinates';
import { TILE_SIZE, type Marker } from '@alliance/core/hive/surface';
import { isOfficer } from '@alliance/core/members/ranks';
import type { Member } from '@alliance/core/members/tables';
import { t } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Initials } from '../../ui/Avatar.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, radii, type ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { getPinMember, getPinName } from './pinText.ts';
import type { MapViewport } from './useMapViewport.ts';

const BASE_SIDE = BASE_SIZE * TILE_SIZE - 6;
const DOT_SIZE = 26;
const LABEL_WIDTH = 120;
/** The height of an image marker, whose dot is in the middle and whose name is below it. */
const IMAGE_MARKER_HEIGHT = DOT_SIZE + 2 * 20;

interface MarkerProps {
  readonly marker: Marker;
  readonly isOwn: boolean;
  readonly isSelected: boolean;
}

function getMarkerColor({ marker, isOwn }: MarkerProps, member: Member | undefined): ColorName {
  if (isOwn) return 'accent';
  if (!member) return marker.pin.isGuard ? 'danger' : 'train';
  return isOfficer(member) ? 'canyon' : 'shield';
}

interface MarkerSymbolProps {
  readonly member: Member | undefined;
  readonly isGuard: boolean;
  readonly size: number;
  readonly color: ColorName;
}

function MarkerSymbol({ member, isGuard, size, color }: MarkerSymbolProps): ReactElement {
  const Icon = isGuard ? Crown : Flag;
  if (!member) return <Icon size={size} color={colors[color]} />;
  return <Initials name={member.name} color={color} size={2 * size} />;
}

/** A base on the grid, drawn to scale. */
export const GridMarker = observer(function GridMarker(props: MarkerProps): ReactElement {
  const { view } = useAlliance();
  const { pin, position } = props.marker;
  const member = getPinMember(view, pin);
  const color = getMarkerColor(props, member);
  const isSolid = props.isOwn || pin.isGuard;
  const frame = {
    left: position.x - BASE_SIDE / 2,
    top: position.y - BASE_SIDE / 2,
    backgroundColor: isSolid ? colors[color] : getTint(color, 0.18),
    borderColor: getTint(color, 0.5),
  };
  return (
    <View style={[styles.base, frame]}>
      {props.isSelected && <View style={styles.selectionRing} />}
      <MarkerSymbol member={member} isGuard={pin.isGuard} size={28} color={isSolid ? 'textOnAccent' : color} />
      <Text variant="chip" color={isSolid ? 'textOnAccent' : 'textPrimary'} numberOfLines={1} allowFontScaling={false}>
        {pin.isGuard ? t('hive.guardShort') : getPinName(view, pin)}
      </Text>
    </View>
  );
});

/** A pin on the image. It cancels the camera's scale, so that zooming in separates crowded pins. */
export const ImageMarker = observer(function ImageMarker(
  props: MarkerProps & { readonly camera: MapViewport['camera'] },
): ReactElement {
  const { marker, camera, isOwn, isSelected } = props;
  const { view } = useAlliance();
  const { pin, position } = marker;
  const member = getPinMember(view, pin);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / camera.get().scale }] }));
  const frame = {
    left: position.x - LABEL_WIDTH / 2,
    top: position.y - IMAGE_MARKER_HEIGHT / 2,
    zIndex: isOwn || isSelected ? 1 : 0,
  };
  return (
    <Animated.View style={[styles.imageMarker, frame, scaleStyle]}>
      <View
        style={[
          styles.dot,
          { backgroundColor: colors[getMarkerColor(props, member)] },
          isSelected && styles.selectedDot,
        ]}
      >
        <MarkerSymbol member={member} isGuard={pin.isGuard} size={13} color="textOnAccent" />
      </View>
      <View style={styles.nameTag}>
        <Text variant="chip" numberOfLines={1} allowFontScaling={false}>
          {getPinName(view, pin)}
        </Text>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  base: {
    position: 'absolute',
    width: BASE_SIDE,
    height: BASE_SIDE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.field,
  },
  selectionRing: {
    position: 'absolute',
    inset: -7,
    borderWidth: 4,
    borderRadius: radii.card,
    borderColor: colors.textPrimary,
  },
  imageMarker: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: IMAGE_MARKER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
  },
  selectedDot: { borderColor: colors.textPrimary, transform: [{ scale: 1.2 }] },
  nameTag: {
    maxWidth: LABEL_WIDTH,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: getTint('background', 0.85),
  },
});
