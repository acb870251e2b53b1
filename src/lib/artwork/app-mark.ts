import type { Graphic, GraphicPath } from '@/lib/artwork/graphic';

export const MARK_BACKGROUND = '#B5381F';

const TILE = 'M-27 -50H27Q50 -50 50 -27V27Q50 50 27 50H-27Q-50 50 -50 27V-27Q-50 -50 -27 -50Z';

/** A milestone with a carved V, whose point marks the spot under a sun. */
const MILESTONE: GraphicPath[] = [
  { d: 'M-4 -33H4A20 20 0 0 1 24 -13V28H-4Z', fill: '#F0B48C' },
  { d: 'M-24 28V-13A20 20 0 0 1 16 -13V28Z', fill: '#FFF6E6' },
  {
    d: 'M-19 -7H-6V-5L-8.6 -4.4L-2.6 11.6L3.2 -4.2L.4 -5V-7H11V-5L8.2 -4.2L-2 21H-6.4L-16.6 -4.4L-19 -5Z',
    fill: MARK_BACKGROUND,
  },
  { d: 'M-8.8 -17.5a4.8 4.8 0 1 0 9.6 0a4.8 4.8 0 1 0 -9.6 0Z', fill: '#EFA52E' },
  { d: 'M-29 27H29a2.75 2.75 0 0 1 0 5.5H-29a2.75 2.75 0 0 1 0 -5.5Z', fill: '#6E1D0F' },
];

/** `scale` sizes the milestone within the canvas; `hasTile` puts a rounded square behind it. */
export function createAppMark({ hasTile, scale = 1 }: { hasTile: boolean; scale?: number }): Graphic {
  const milestone = MILESTONE.map((path) => ({ ...path, transform: `scale(${scale})` }));
  return {
    viewBox: '-50 -50 100 100',
    paths: hasTile ? [{ d: TILE, fill: MARK_BACKGROUND }, ...milestone] : milestone,
    texts: [],
  };
}
