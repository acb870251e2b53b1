import { getBounds, toPathData, type Bounds, type Point, type Shape } from '@/lib/artwork/geometry/shape';
import { clip, mapPoints, move } from '@/lib/artwork/geometry/transforms';
import type { PlaceKind } from '@/lib/types';

/** `line` is stroked, `shade` is a translucent overlay, and the other roles are opaque fills. */
export type Role = 'wall' | 'roof' | 'opening' | 'line' | 'shade' | 'accent' | 'foliage';
/** Selects the wall colour. `rock`, `earth` and `turf` also give the roof role a natural colour. */
export type Material = 'plaster' | 'stone' | 'sandstone' | 'brick' | 'timber' | 'rock' | 'earth' | 'turf';
export type Foreground = 'field' | 'trail' | 'plaza' | 'water' | 'pool' | 'terraces';

export interface Layer {
  role: Role;
  shape: Shape;
}

export interface Drawing {
  material: Material;
  /** Set where the subject needs a particular foreground, such as water under a bridge. */
  foreground?: Foreground;
  /** Returns layers from back to front. Called on first use, not at import. */
  draw: () => Layer[][];
}

export type Variants = [Drawing, ...Drawing[]];
export type DrawingsByKind = Partial<Record<PlaceKind, Variants>>;

export interface CompiledDrawing {
  paths: { role: Role; data: string }[];
  bounds: Bounds;
  /** The highest point in each vertical strip, for fitting the drawing under an arc. */
  skyline: Point[];
}

const LIT_FRACTION = 0.64;
const SKYLINE_STRIP_WIDTH = 4;

function defineRole(role: Role) {
  return (...shapes: Shape[]): Layer[] => [{ role, shape: shapes.flat() }];
}

export const wall = defineRole('wall');
export const roof = defineRole('roof');
export const opening = defineRole('opening');
export const line = defineRole('line');
export const shade = defineRole('shade');
export const accent = defineRole('accent');
export const foliage = defineRole('foliage');

/** Returns the right-hand side of each contour: drawings are lit from the left. */
export function getShadedSide(shape: Shape): Shape {
  return shape.flatMap((contour) => {
    const { left, right, bottom, top } = getBounds([contour]);
    const topEdge = getBounds([{ ...contour, points: contour.points.filter(([, y]) => y > top - 0.01) }]);
    const bottomX = left + (right - left) * LIT_FRACTION;
    const topX = topEdge.left + (topEdge.right - topEdge.left) * LIT_FRACTION;
    return clip([contour], ([x, y]) => x - bottomX - ((topX - bottomX) * (y - bottom)) / (top - bottom));
  });
}

/** Returns `layers` followed by one shade layer over the right-hand side of each of their contours. */
export function addShade(...layers: Layer[][]): Layer[] {
  return [...layers.flat(), ...shade(...layers.flat().map(({ shape }) => getShadedSide(shape)))];
}

export function moveLayers(layers: Layer[][], x: number, y: number, scale = 1): Layer[] {
  return layers.flat().map(({ role, shape }) => ({ role, shape: move(shape, x, y, scale) }));
}

/** Draws non-overlapping copies of `layers` at each position, without adding layers. */
export function copyLayers(layers: Layer[][], ...positions: [x: number, y: number, scale: number][]): Layer[] {
  return layers
    .flat()
    .map(({ role, shape }) => ({ role, shape: positions.flatMap(([x, y, scale]) => move(shape, x, y, scale)) }));
}

/** Wraps a flat facade, whose x runs from -90 to 90 degrees, around a cylinder seen from below. */
export function wrapLayers(layers: Layer[][], radius: number): Layer[] {
  return layers.flat().map(({ role, shape }) => ({
    role,
    shape: mapPoints(shape, ([degrees, y]) => {
      const angle = (degrees * Math.PI) / 180;
      return [radius * Math.sin(angle), y * (0.86 + 0.18 * Math.cos(angle))];
    }),
  }));
}

function getSkyline(shape: Shape): Point[] {
  const highestPoints = new Map<number, Point>();
  for (const point of shape.flatMap(({ points }) => points)) {
    const strip = Math.round(point[0] / SKYLINE_STRIP_WIDTH);
    if (point[1] > (highestPoints.get(strip)?.[1] ?? 0)) highestPoints.set(strip, point);
  }
  return [...highestPoints.values()];
}

const compiledDrawings = new WeakMap<Drawing['draw'], CompiledDrawing>();

/** Builds and caches path data, merging consecutive layers of one role into one path. */
export function compileDrawing(draw: Drawing['draw']): CompiledDrawing {
  const cached = compiledDrawings.get(draw);
  if (cached) return cached;

  const layers = draw().flat();
  const paths: CompiledDrawing['paths'] = [];
  for (const { role, shape } of layers) {
    const previous = paths.at(-1);
    if (previous?.role === role) previous.data += toPathData(shape);
    else paths.push({ role, data: toPathData(shape) });
  }
  const contours = layers.flatMap(({ shape }) => shape);
  const compiled = { paths, bounds: getBounds(contours), skyline: getSkyline(contours) };
  compiledDrawings.set(draw, compiled);
  return compiled;
}
