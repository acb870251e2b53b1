import {
  accent,
  addShade,
  copyLayers,
  line,
  moveLayers,
  opening,
  roof,
  shade,
  wall,
  type Layer,
} from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import { arch, circle, ellipse, pointedDome, rect, trapezoid } from '@/lib/artwork/geometry/primitives';
import { clip, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawPharaoh, drawStairway } from '@/lib/artwork/parts/ancient';
import type { Cover } from '@/lib/artwork/scene/setting';

/** The second colossus lost its head and torso in an ancient earthquake. */
function drawBrokenPharaoh(): Layer[] {
  return drawPharaoh()
    .flat()
    .filter(({ role }) => role === 'wall' || role === 'shade')
    .map(({ role, shape }) => ({ role, shape: clip(shape, ([x, y]) => 39 - x * 0.35 - y) }));
}

const abuSimbel: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'dusk',
    sun: [-98, 80],
    backdrop: 'desert',
    foreground: 'plaza',
    trees: 'palm',
    colors: { roof: '#b9703f', accent: '#e0a063', ground: '#e6b56e', ridge: '#b9805a', foliage: '#4f6a45' },
  },
  draw: () => [
    accent(path('M-96 0L-86 30L-78 42L-72 66Q-56 84 -24 87L10 89Q52 86 70 70L78 46L87 30L96 0Z')),
    roof(trapezoid(0, 0, 134, 76, 116)),
    shade(trapezoid(0, 0, 134, 76, 116), path('M70 70L78 46L87 30L96 0H76L70 34L64 56Z')),
    wall(rect(0, 73, 118, 2.6), repeat(arch(0, 76, 3, 4.4), 21, 5.5), rect(0, 0, 14, 32)),
    opening(rect(0, 0, 7.4, 25), rect(0, 42, 8, 18)),
    wall(circle(0, 56, 2), trapezoid(0, 42, 3, 12, 4.6)),
    copyLayers(drawPharaoh(), [-50, 0, 0.84], [21.6, 0, 0.84], [50.6, 0, 0.84]),
    moveLayers([drawBrokenPharaoh()], -21.4, 0, 0.84),
    line(path('M-84 24L-72 26M-76 42L-66 44M-66 66L-60 70M-30 83L-8 85M20 84L40 82M72 34L82 30')),
  ],
};

const djenneMosque: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'morning',
    sun: [-62, 76],
    isMirrored: true,
    backdrop: 'desert',
    foreground: 'trail',
    trees: 'palm',
    colors: { wall: '#e5a56a', roof: '#a9623a', ground: '#dba55f', foliage: '#6b5d35', ridge: '#b08462' },
  },
  draw: () => [
    wall(rect(0, 0, 148, 38)),
    shade(rect(0, 0, 148, 38)),
    wall(repeat(path('M-2.2 0L-1.8 39Q-1 44 0 45Q1 44 1.8 39L2.2 0Z'), 21, 7.3)),
    copyLayers(
      [
        addShade(wall(symmetricPath('M0 74Q2 72 2.6 65H4.4L6 69L7.6 64L8 54H9L10 58L11.4 53L13 0'))),
        opening(
          stack(repeat(rect(0, 22, 3.4, 0.9), 5, 6.2), 4, 8.4),
          stack(repeat(rect(0, 56, 3.2, 0.9), 4, 5.4), 2, 5),
          rect(-1, 11, 2.6, 6),
        ),
        accent(ellipse(0, 75.4, 1.3, 1.7)),
      ],
      [0, 0, 1.16],
      [-40, 0, 0.98],
      [40, 0, 0.98],
    ),
    addShade(roof(rect(0, 0, 160, 8), repeat(pointedDome(0, 8, 4, 4), 14, 12))),
    drawStairway(16, 10, 12),
  ],
};

export const AFRICA_COVERS = { 'abu-simbel': abuSimbel, 'great-mosque-djenne': djenneMosque };
