import type { Surface } from '@alliance/core/hive/surface';
import type { Point } from '@alliance/core/hive/tables';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { clamp, useDerivedValue, useSharedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

const MAX_SCALE = 1.5;
/** Names on the grid are readable at this scale, with two rings of neighbours in view. */
const FOCUS_SCALE = 0.9;
/** The pan reaches this far beyond the top and bottom, so that the last row can clear the map's buttons. */
const VERTICAL_OVERSCROLL = 56;

interface Size {
  readonly width: number;
  readonly height: number;
}

/** `x` and `y` are the surface point in the middle of the viewport, measured from the surface's centre. */
type Camera = { scale: number; x: number; y: number };

/** `limitCamera` raises its scale to the one at which the whole surface fits. */
const OVERVIEW_CAMERA: Camera = { scale: 0, x: 0, y: 0 };

function limitCamera(camera: Camera, viewport: Size, surface: Size): Camera {
  'worklet';
  const fitScale = Math.min(viewport.width / surface.width, viewport.height / surface.height);
  const scale = clamp(camera.scale, fitScale, Math.max(fitScale, MAX_SCALE));
  const maxX = Math.max(0, (surface.width - viewport.width / scale) / 2);
  const maxY = Math.max(0, (surface.height - (viewport.height - 2 * VERTICAL_OVERSCROLL) / scale) / 2);
  return { scale, x: clamp(camera.x, -maxX, maxX), y: clamp(camera.y, -maxY, maxY) };
}

export interface MapViewport {
  readonly size: Size;
  readonly camera: DerivedValue<Camera>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
  /** A worklet. The distances are in viewport points. */
  readonly panBy: (changeX: number, changeY: number) => void;
  /** A worklet. The viewport point `focus` stays in place. */
  readonly pinchBy: (scaleChange: number, focus: Point) => void;
  readonly zoomBy: (scaleChange: number) => void;
  readonly showOverview: () => void;
  /** `target` may be the surface that the next render shows. */
  readonly focusOn: (target: Size, position: Point) => void;
  readonly toSurfacePosition: (viewportPoint: Point) => Point;
}

/** The zoom and pan of `surface`. Gestures change them on the UI thread, without a render. */
export function useMapViewport({ width, height }: Surface): MapViewport {
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const requestedCamera = useSharedValue(OVERVIEW_CAMERA);
  const camera = useDerivedValue(() => limitCamera(requestedCamera.get(), size, { width, height }));

  function animateTo(target: Camera): void {
    // The requested camera can lie outside the limits, where an animation would start with a pause.
    requestedCamera.set(camera.get());
    requestedCamera.set(withTiming(target));
  }

  return {
    size,
    camera,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen lower in the stack can be laid out with no area.
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
    panBy: (changeX, changeY) => {
      'worklet';
      const { scale, x, y } = limitCamera(requestedCamera.get(), size, { width, height });
      requestedCamera.set({ scale, x: x - changeX / scale, y: y - changeY / scale });
    },
    pinchBy: (scaleChange, focus) => {
      'worklet';
      const previous = limitCamera(requestedCamera.get(), size, { width, height });
      const { scale } = limitCamera({ ...previous, scale: previous.scale * scaleChange }, size, { width, height });
      const shift = 1 / previous.scale - 1 / scale;
      requestedCamera.set({
        scale,
        x: previous.x + (focus.x - size.width / 2) * shift,
        y: previous.y + (focus.y - size.height / 2) * shift,
      });
    },
    zoomBy: (scaleChange) => animateTo({ ...camera.get(), scale: camera.get().scale * scaleChange }),
    showOverview: () => animateTo(OVERVIEW_CAMERA),
    focusOn: (target, { x, y }) => animateTo({ scale: FOCUS_SCALE, x: x - target.width / 2, y: y - target.height / 2 }),
    toSurfacePosition: (viewportPoint) => {
      const { scale, x, y } = camera.get();
      return {
        x: width / 2 + x + (viewportPoint.x - size.width / 2) / scale,
        y: height / 2 + y + (viewportPoint.y - size.height / 2) / scale,
      };
    },
  };
}
