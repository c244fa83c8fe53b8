import type { Box } from './box.ts';

/** One byte a pixel, row by row. */
export interface Plane {
  readonly data: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export interface Component extends Box {
  readonly area: number;
}

export interface Labelling {
  readonly components: Component[];
  /** For each pixel, its component's index plus 1, or 0 outside the mask. */
  readonly labels: Int32Array;
}

/** Labels the 4-connected components of the non-zero pixels of `mask`. `areJoined` can cut single connections. */
export function labelComponents(
  { data, width, height }: Plane,
  areJoined?: (firstIndex: number, secondIndex: number) => boolean,
): Labelling {
  const labels = new Int32Array(data.length);
  const stack = new Int32Array(data.length);
  const components: Component[] = [];
  let stackSize = 0;

  function visitNeighbor(index: number, neighborIndex: number): void {
    if (data[neighborIndex] === 0 || labels[neighborIndex] !== 0) return;
    if (areJoined !== undefined && !areJoined(index, neighborIndex)) return;
    labels[neighborIndex] = components.length + 1;
    stack[stackSize++] = neighborIndex;
  }

  for (let seedIndex = 0; seedIndex < data.length; seedIndex++) {
    if (data[seedIndex] === 0 || labels[seedIndex] !== 0) continue;
    const component = { left: width, top: height, right: 0, bottom: 0, area: 0 };
    labels[seedIndex] = components.length + 1;
    stack[stackSize++] = seedIndex;
    while (stackSize > 0) {
      const index = stack[--stackSize] ?? 0;
      const x = index % width;
      const y = (index - x) / width;
      component.left = Math.min(component.left, x);
      component.top = Math.min(component.top, y);
      component.right = Math.max(component.right, x + 1);
      component.bottom = Math.max(component.bottom, y + 1);
      component.area++;
      if (x > 0) visitNeighbor(index, index - 1);
      if (x < width - 1) visitNeighbor(index, index + 1);
      if (y > 0) visitNeighbor(index, index - width);
      if (y < height - 1) visitNeighbor(index, index + width);
    }
    components.push(component);
  }
  return { components, labels };
}

/** `box` must have whole coordinates inside `plane`. */
export function cropPlane(plane: Plane, box: Box): Plane {
  const width = box.right - box.left;
  const height = box.bottom - box.top;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const start = (box.top + y) * plane.width + box.left;
    data.set(plane.data.subarray(start, start + width), y * width);
  }
  return { data, width, height };
}
