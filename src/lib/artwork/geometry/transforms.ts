import type { Point, Shape } from '@/lib/artwork/geometry/shape';

export function mapPoints(shape: Shape, transform: (point: Point) => Point): Shape {
  return shape.map((contour) => ({ ...contour, points: contour.points.map(transform) }));
}

/** Scales `shape` about the origin, then moves the origin to (`x`, `y`). */
export function move(shape: Shape, x: number, y: number, scaleX = 1, scaleY = Math.abs(scaleX)): Shape {
  return mapPoints(shape, (point) => [x + point[0] * scaleX, y + point[1] * scaleY]);
}

/** Rotates anticlockwise about the origin. */
export function rotate(shape: Shape, degrees: number): Shape {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return mapPoints(shape, ([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

/** Returns `shapes` together with their reflection in the centre line. */
export function mirror(...shapes: Shape[]): Shape {
  const shape = shapes.flat();
  return [...shape, ...move(shape, 0, 0, -1)];
}

export function generate(count: number, createShape: (index: number) => Shape): Shape {
  return Array.from({ length: count }, (_, index) => createShape(index)).flat();
}

/** Repeats `shape` horizontally, centred on its original position. */
export function repeat(shape: Shape, count: number, step: number): Shape {
  return generate(count, (index) => move(shape, (index - (count - 1) / 2) * step, 0));
}

/** Repeats `shape` upwards from its original position. */
export function stack(shape: Shape, count: number, step: number): Shape {
  return generate(count, (index) => move(shape, 0, index * step));
}

/** Keeps the part of each closed contour where the linear function `getDistance` is not negative. */
export function clip(shape: Shape, getDistance: (point: Point) => number): Shape {
  return shape.flatMap(({ points }) => {
    const clipped = points.flatMap((point, index): Point[] => {
      const next = points[(index + 1) % points.length] ?? point;
      const distance = getDistance(point);
      const nextDistance = getDistance(next);
      const kept = distance >= 0 ? [point] : [];
      if (distance * nextDistance >= 0) return kept;
      const t = distance / (distance - nextDistance);
      return [...kept, [point[0] + (next[0] - point[0]) * t, point[1] + (next[1] - point[1]) * t]];
    });
    return clipped.length > 2 ? [{ points: clipped, isClosed: true }] : [];
  });
}

/** Cuts `holes` out of `shape`. Each hole must lie inside exactly one contour. */
export function subtract(shape: Shape, ...holes: Shape[]): Shape {
  return [...shape, ...holes.flat().map((contour) => ({ ...contour, isHole: true }))];
}
