import { BASE_SIZE } from '@alliance/core/hive/coordinates';
import { findMarkerAt, TILE_SIZE, type Marker } from '@alliance/core/hive/surface';
import type { Point } from '@alliance/core/hive/tables';
import { t } from 'i18next';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { IconButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme.ts';
import { HiveCanvas, type HiveCanvasProps } from './HiveCanvas.tsx';

const ZOOM_STEP = 1.6;

interface HiveMapProps extends HiveCanvasProps {
  /** `marker` is the one under the finger, if any. */
  readonly onTap: (position: Point, marker: Marker | undefined) => void;
  /** A small button in the bottom left corner. */
  readonly action?: ReactNode;
}

/** A `HiveCanvas` with pinch, pan and tap, and buttons that zoom without a gesture. */
export function HiveMap({ onTap, action, ...canvasProps }: HiveMapProps): ReactElement {
  const { surface, viewport } = canvasProps;
  const { panBy, pinchBy } = viewport;

  function handleTap(viewportPoint: Point): void {
    const position = viewport.toSurfacePosition(viewportPoint);
    const markerSize = surface.kind === 'grid' ? BASE_SIZE * TILE_SIZE : MIN_TOUCH_SIZE / viewport.camera.get().scale;
    onTap(position, findMarkerAt(surface, position, markerSize / 2));
  }

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      panBy(changeX, changeY);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      pinchBy(scaleChange, { x: focalX, y: focalY });
    },
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: handleTap });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('hive.mapLabel')} collapsable={false} style={styles.target}>
          <HiveCanvas {...canvasProps} />
        </View>
      </GestureDetector>
      <View style={styles.action}>{action}</View>
      <Row gap={0} style={styles.zoomButtons}>
        <IconButton icon={Scan} label={t('hive.showAll')} onPress={viewport.showOverview} />
        <IconButton icon={Minus} label={t('hive.zoomOut')} onPress={() => viewport.zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon={Plus} label={t('hive.zoomIn')} onPress={() => viewport.zoomBy(ZOOM_STEP)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  target: { flex: 1 },
  action: { position: 'absolute', left: spacing.small, bottom: spacing.small },
  zoomButtons: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
