import {
  accent,
  addShade,
  foliage,
  moveLayers,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import { polygon, rect, trapezoid } from '@/lib/artwork/geometry/primitives';
import { generate, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawTree } from '@/lib/artwork/scene/trees';

const curtainWallBlock: Drawing = {
  material: 'plaster',
  foreground: 'plaza',
  draw: () => [
    opening(rect(14, 0, 84, 8)),
    wall(rect(14, 7, 92, 40)),
    roof(rect(15, 11, 90, 32)),
    shade(polygon(0, 11, 22, 43, 60, 43, 60, 11)),
    wall(
      repeat(rect(15, 11, 0.6, 32), 14, 6.4),
      stack(rect(15, 18.6, 90, 0.6), 3, 8),
      repeat(rect(14, 0, 2.4, 8), 6, 16),
    ),
    addShade(wall(rect(-44, 0, 30, 62))),
    opening(stack(rect(-48, 18, 14, 4.4), 4, 10.6), rect(-48, 0, 9, 10)),
    accent(rect(-47, 10, 18, 2)),
  ],
};

const pilotisBlock: Drawing = {
  material: 'plaster',
  draw: () => [
    addShade(wall(repeat(trapezoid(0, 0, 3.4, 11, 6.4), 7, 15), trapezoid(-24, 62, 6, 12, 9), rect(16, 62, 18, 7))),
    wall(rect(0, 10, 104, 53)),
    shade(rect(44, 10, 16, 53)),
    opening(stack(repeat(rect(-8, 14, 8, 5), 8, 10.4), 6, 8)),
    roof(generate(12, (index) => rect(-44.4 + ((index * 3) % 8) * 10.4, 14 + (index % 6) * 8, 8, 5))),
    accent(generate(6, (index) => rect(-44.4 + ((index * 3 + 5) % 8) * 10.4, 14 + index * 8, 8, 5))),
  ],
};

const skybridgeBlock: Drawing = {
  material: 'plaster',
  foreground: 'plaza',
  draw: () => [
    roof(rect(0, 26, 30, 7), rect(0, 46, 30, 6)),
    addShade(wall(rect(-46, 0, 30, 38), rect(46, 0, 30, 44))),
    addShade(wall(rect(-23, 0, 24, 76), rect(23, 0, 24, 62))),
    roof(rect(-27, 8, 6, 62), rect(19, 8, 6, 48), rect(-23, 76, 0.8, 11)),
    opening(
      stack(rect(-48, 6, 21, 3.4), 4, 8),
      stack(rect(48, 6, 21, 3.4), 5, 7.6),
      stack(rect(-17, 9, 6, 3.4), 8, 8),
      stack(rect(29, 9, 6, 3.4), 6, 8),
    ),
  ],
};

const shell: Drawing = {
  material: 'plaster',
  foreground: 'water',
  draw: () => [
    ...[
      [18, 1.25],
      [-4, 0.98],
      [-24, 0.7],
      [34, -0.62],
    ].map(([x = 0, scale = 1]) =>
      moveLayers(
        [
          opening(path('M-27 45Q-18 22 -24 0H0Z')),
          wall(path('M-32 50Q12 46 26 0H-6Q-12 28 -32 50Z')),
          shade(path('M-32 50Q12 46 26 0H8Q2 34 -32 50Z')),
        ],
        x,
        9,
        scale,
      ),
    ),
    addShade(roof(trapezoid(0, 0, 124, 10, 116))),
    opening(rect(0, 4.6, 100, 1.6)),
  ],
};

const house: Drawing = {
  material: 'plaster',
  draw: () => [
    addShade(roof(rect(2, 0, 64, 18)), wall(rect(12, 38, 30, 13), rect(-14, 38, 16, 9))),
    opening(repeat(rect(-4, 0, 4, 15), 7, 4.8)),
    wall(rect(0, 17, 112, 22), repeat(rect(0, 0, 2, 17), 5, 26)),
    opening(rect(-12, 25, 80, 7.6), rect(44, 25, 19, 7.6)),
    wall(repeat(rect(-12, 25, 0.7, 8), 7, 10)),
    shade(rect(44, 17, 24, 22), rect(2, 13, 64, 4)),
    foliage(drawTree('shrub', -38, 39, 6)),
  ],
};

export const MODERNIST_DRAWINGS = {
  'modernist-block': [curtainWallBlock, pilotisBlock, skybridgeBlock],
  'modernist-shell': [shell],
  'modernist-house': [house],
} satisfies DrawingsByKind;
