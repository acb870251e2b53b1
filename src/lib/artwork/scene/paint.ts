import type { CompiledDrawing } from '@/lib/artwork/drawing';
import { toPathData, type Shape } from '@/lib/artwork/geometry/shape';
import type { GraphicPath } from '@/lib/artwork/graphic';
import type { Palette } from '@/lib/artwork/scene/palette';

/** Scenery extends this far to each side of the centre line, which fills frames up to about 3.5:1. */
export const SCENE_EXTENT = 240;
export const SCENE_BOTTOM = -26;

export function fillShape(shape: Shape, fill: string, fillOpacity = 1): GraphicPath {
  return { d: toPathData(shape), fill, fillOpacity };
}

/** `top` and `bottom` are in drawing coordinates. */
export function fillGradient(data: string, top: number, bottom: number, colors: readonly string[]): GraphicPath {
  return { d: data, fill: 'none', gradient: { y1: -top, y2: -bottom, colors } };
}

export function paintDrawing({ paths }: CompiledDrawing, { roles }: Palette): GraphicPath[] {
  return paths.map(({ role, data }) =>
    role === 'line'
      ? { d: data, fill: 'none', stroke: roles.line, strokeWidth: 0.5, strokeOpacity: 0.42 }
      : { d: data, fill: roles[role], fillOpacity: role === 'shade' ? 0.24 : 1 },
  );
}
