export type ColorScheme = 'light' | 'dark';

/** Property names are SVG attributes, so a renderer can spread them onto a path element. */
export interface GraphicPath {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  transform?: string;
  /** Replaces `fill` when present. */
  gradient?: VerticalGradient;
}

/** Evenly spaced `colors` from `y1` to `y2`, in SVG coordinates. */
export interface VerticalGradient {
  y1: number;
  y2: number;
  colors: readonly string[];
}

/** Text centred on the path data in `baseline`. */
export interface GraphicText {
  content: string;
  baseline: string;
  fill: string;
  fontSize: number;
  letterSpacing: number;
}

/** A renderer-independent picture: paths from back to front, then texts. */
export interface Graphic {
  viewBox: string;
  transform?: string;
  paths: GraphicPath[];
  texts: GraphicText[];
}

export const GRAPHIC_FONT_FAMILY = 'Inter_600SemiBold';
