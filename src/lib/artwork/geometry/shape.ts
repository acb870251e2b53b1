/** Drawing coordinates: x = 0 is the centre line, y = 0 is the ground, and y grows upwards. */
export type Point = readonly [x: number, y: number];

export interface Contour {
  points: readonly Point[];
  isClosed: boolean;
  /** Cuts a see-through gap in the contour around it. */
  isHole?: boolean;
}

/** Curves are flattened to points, so transforming, clipping and measuring are plain array operations. */
export type Shape = readonly Contour[];

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export function toPoints(coordinates: readonly number[]): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => {
    const [x = 0, y = 0] = coordinates.slice(index * 2, index * 2 + 2);
    return [x, y];
  });
}

export function getBounds(shape: Shape): Bounds {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { points } of shape) {
    for (const [x, y] of points) {
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.min(bounds.bottom, y);
      bounds.top = Math.max(bounds.top, y);
    }
  }
  return bounds;
}

function getSignedArea(points: readonly Point[]): number {
  return points.reduce((area, point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return area + (point[0] * next[1] - next[0] * point[1]) / 2;
  }, 0);
}

function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(-y * 100) / 100}`;
}

/** Serializes to SVG coordinates. Solid contours share one winding, so overlaps fill as a union; holes have the other. */
export function toPathData(shape: Shape): string {
  return shape
    .map(({ points, isClosed, isHole }) => {
      const ordered = isClosed && getSignedArea(points) * (isHole ? -1 : 1) < 0 ? [...points].reverse() : points;
      return `M${ordered.map(formatPoint).join(' ')}${isClosed ? 'Z' : ''}`;
    })
    .join('');
}
