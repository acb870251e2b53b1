import {
  accent,
  addShade,
  foliage,
  line,
  opening,
  roof,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import { circle, dome, flag, pointedArch, rect, slab } from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, subtract } from '@/lib/artwork/geometry/transforms';
import { drawTree } from '@/lib/artwork/scene/trees';

const bridge: Drawing = {
  material: 'stone',
  foreground: 'water',
  draw: () => [
    wall(subtract(path('M-64 0V22Q0 50 64 22V0Z'), dome(0, 0, 38, 27), mirror(dome(41, 0, 28, 19)))),
    roof(
      path('M-64 21Q0 49 64 21V25Q0 53 -64 25Z'),
      mirror(rect(23, 36, 2.4, 6), rect(44, 31, 2.4, 6), rect(62.6, 25, 2.6, 6)),
      rect(0, 38, 2.4, 6),
    ),
    addShade(wall(mirror(pointedArch(23, 0, 7, 15)))),
    opening(mirror(circle(24, 23, 3))),
    line(
      path('M-21 12C-17 24 -9 30 0 30C9 30 17 24 21 12'),
      mirror(path('M27 13C31 20 36 22 41 22C50 22 57 12 57.6 0')),
    ),
  ],
};

const ropeBridge: Drawing = {
  material: 'timber',
  foreground: 'water',
  draw: () => [
    opening(generate(17, (index) => rect((index - 8) * 4.4, 31 + (index - 8) ** 2 * 0.17, 0.6, 12))),
    roof(path('M-40 46Q0 19 40 46V42.6Q0 15 -40 42.6ZM-42 58Q0 29 42 58V56Q0 27 -42 56Z')),
    addShade(wall(mirror(path('M22 0L29 12L28 21L36 32L36 45H52L60 40L64 22V0Z'), slab(43, 45, 8, 15)))),
    line(mirror(path('M38 36L50 34M33 20L44 22L54 19M34 8H46'))),
    foliage(mirror(drawTree('shrub', 55, 41, 7), drawTree('shrub', 54, 0, 9))),
  ],
};

const ship: Drawing = {
  material: 'plaster',
  foreground: 'water',
  draw: () => [
    opening(rect(0, 10, 1.8, 70), rect(0, 71, 62, 1.6)),
    line(path('M0 79L-49 22M0 79L49 22M-29 28L-36 14M29 28L36 14')),
    wall(path('M-29 71Q-38 48 -29 27Q0 33 29 27Q23 48 29 71Z')),
    roof(
      path(
        'M-21 71Q-30 48 -21 28.4L-12.6 29.4Q-21 48 -12.6 71ZM-4 71Q-12 48 -4 30H4Q-3.6 48 4 71ZM12.6 71Q5.4 48 12.6 29.4L21 28.4Q14.4 48 21 71Z',
      ),
      flag(0, 79),
    ),
    opening(
      path(
        'M-36 0Q-55 6 -54 30Q-54 38 -57 38L-62 36L-63 40L-56 45Q-48 45 -49 32Q-48 15 -34 14H34Q48 15 49 32Q49 44 57 43Q62 41 59 36Q57 40 55 38Q53 36 54 30Q55 6 36 0Z',
      ),
    ),
    accent(repeat(circle(0, 13, 3.6), 5, 16)),
    wall(repeat(circle(0, 13, 3.6), 4, 16)),
    opening(repeat(circle(0, 13, 1), 9, 8)),
  ],
};

export const TRANSPORT_DRAWINGS = {
  bridge: [bridge],
  'rope-bridge': [ropeBridge],
  ship: [ship],
} satisfies DrawingsByKind;
