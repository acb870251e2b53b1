import { createColor, getVividSaturation } from '@/lib/artwork/color';
import { toPathData, type Shape } from '@/lib/artwork/geometry/shape';
import type { ColorScheme, GraphicPath } from '@/lib/artwork/graphic';

export interface StampColors {
  ink: string;
  surface: string;
}

export function getStampColors(hue: number, scheme: ColorScheme): StampColors {
  return scheme === 'dark'
    ? { ink: createColor(hue, 0.42, 75), surface: '#1C1C1C' }
    : { ink: createColor(hue, getVividSaturation(hue) + 0.1, 39), surface: '#FFFFFF' };
}

export function strokeShape(shape: Shape, stroke: string, strokeWidth: number, fill = 'none'): GraphicPath {
  return { d: toPathData(shape), fill, stroke, strokeWidth };
}
