import type { Graphic, GraphicPath } from '@/lib/artwork/graphic';

export const MARK_BACKGROUND = '#B5381F';

const STONE_COLOR = '#FFF6E6';
const SHADE_COLOR = '#E9B896';
const SIGN_COLOR = '#F7B73E';
const TILE = 'M-27 -50H27Q50 -50 50 -27V27Q50 50 27 50H-27Q-50 50 -50 27V-27Q-50 -50 -27 -50Z';

/** A waymark: a classical column that carries a direction sign. */
const WAYMARK: GraphicPath[] = [
  { d: 'M-11 -28H7L8.4 25H-12.4Z', fill: STONE_COLOR },
  { d: 'M-6.6 4V21M-2 4V21M2.6 4V21', fill: 'none', stroke: SHADE_COLOR, strokeWidth: 2.2 },
  { d: 'M-11.8 2H7.8L7.9 6H-11.9Z', fill: SHADE_COLOR },
  {
    d: 'M-16.4 -24.4A2 2 0 0 1 -12.6 -23.6C-13 -17.6 -23 -17.6 -23 -24.4Q-23 -30.6 -16 -30.6H12Q19 -30.6 19 -24.4C19 -17.6 9 -17.6 8.6 -23.6A2 2 0 0 1 12.4 -24.4',
    fill: 'none',
    stroke: STONE_COLOR,
    strokeWidth: 3.2,
  },
  { d: 'M-11 -31H7V-27H-11ZM-15 27H11Q15 27 15 31V33H-19V31Q-19 27 -15 27Z', fill: STONE_COLOR },
  { d: 'M-28 -12H22L30.6 -5.2L22 1.6H-28L-22.6 -5.2Z', fill: SIGN_COLOR, stroke: SIGN_COLOR, strokeWidth: 2.6 },
];

/** `scale` sizes the waymark within the canvas; `hasTile` puts a rounded square behind it. */
export function createAppMark({ hasTile, scale = 1 }: { hasTile: boolean; scale?: number }): Graphic {
  const waymark = WAYMARK.map((path) => ({ ...path, transform: `scale(${scale})` }));
  return {
    viewBox: '-50 -50 100 100',
    paths: hasTile ? [{ d: TILE, fill: MARK_BACKGROUND }, ...waymark] : waymark,
    texts: [],
  };
}
