import range from 'lodash/range.js';

const POINTS_PER_RING = 72;

/** Returns SVG paths of irregular concentric rings, like the contour lines of a hill, innermost first. */
export function createContourPaths(options: {
  centerX: number;
  centerY: number;
  ringCount: number;
  ringGap: number;
}): string[] {
  const { centerX, centerY, ringCount, ringGap } = options;
  return range(1, ringCount + 1).map((ringNumber) => {
    const points = range(POINTS_PER_RING).map((pointIndex) => {
      const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
      const distortion = 0.11 * Math.sin(3 * angle + ringNumber * 0.3) + 0.05 * Math.sin(5 * angle - ringNumber * 0.45);
      const radius = (ringNumber + 0.4) * ringGap * (1 + distortion);
      return `${(centerX + 1.3 * radius * Math.cos(angle)).toFixed(1)} ${(centerY + radius * Math.sin(angle)).toFixed(1)}`;
    });
    return `M${points.join('L')}Z`;
  });
}
