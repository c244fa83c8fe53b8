import type { Surface } from '@alliance/core/hive/surface';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../ui/theme.ts';
import { GridLines } from './GridLines.tsx';
import { GridMarker, ImageMarker } from './markers.tsx';
import type { MapViewport } from './useMapViewport.ts';

export interface HiveCanvasProps {
  readonly surface: Surface;
  readonly viewport: MapViewport;
  readonly imageUri?: string;
  /** The member whose pin is highlighted. */
  readonly ownMemberId?: string;
  readonly selectedPinId?: string;
}

/** Fills its parent with `surface` and its pins, as the camera of `viewport` sees them. It handles no touches. */
export function HiveCanvas({ surface, viewport, imageUri, ownMemberId, selectedPinId }: HiveCanvasProps): ReactElement {
  const { camera, size, onLayout } = viewport;
  const { width, height } = surface;
  const cameraStyle = useAnimatedStyle(() => {
    const { scale, x, y } = camera.get();
    return { transform: [{ scale }, { translateX: -x }, { translateY: -y }] };
  });
  const frame = { width, height, left: (size.width - width) / 2, top: (size.height - height) / 2 };
  return (
    <View aria-hidden onLayout={onLayout} style={styles.viewport}>
      <Animated.View style={[styles.surface, frame, cameraStyle]}>
        {surface.kind === 'grid' && <GridLines size={width} />}
        {surface.kind === 'image' && imageUri !== undefined && (
          <Image source={{ uri: imageUri }} style={{ width, height }} />
        )}
        {surface.markers.map((marker) => {
          const { id, memberId } = marker.pin;
          const props = { marker, isOwn: memberId === ownMemberId, isSelected: id === selectedPinId };
          if (surface.kind === 'grid') return <GridMarker key={id} {...props} />;
          return <ImageMarker key={id} camera={camera} {...props} />;
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  surface: { position: 'absolute', pointerEvents: 'none' },
});
