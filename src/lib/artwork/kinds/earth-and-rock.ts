import {
  addShade,
  copyLayers,
  foliage,
  line,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import {
  arch,
  boulder,
  circle,
  colonnade,
  ellipse,
  gable,
  hill,
  polygon,
  rect,
  slab,
  steps,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, move, repeat, rotate } from '@/lib/artwork/geometry/transforms';
import { drawCliff } from '@/lib/artwork/parts/ancient';
import { drawTree } from '@/lib/artwork/scene/trees';

const barrow: Drawing = {
  material: 'turf',
  foreground: 'trail',
  draw: () => [
    addShade(foliage(drawTree('broadleaf', -13, 40, 27), drawTree('broadleaf', 15, 40, 19))),
    roof(symmetricPath('M0 43C34 43 38 14 64 0')),
    shade(path('M0 43C34 43 38 14 64 0H26C28 18 22 38 0 43Z')),
    wall(generate(13, (index) => rect(0, index * 3.3, 9 - index * 0.34, 2.2))),
    addShade(wall(boulder(-42, 0, 10, 6), boulder(-31, 0, 7, 4), slab(15, 0, 7, 13))),
    line(path('M-30 16L-31 19M-28 16V20M-18 28L-19 31M-16 28V32M16 22L15 25M18 22V26')),
  ],
};

const passageMound: Drawing = {
  material: 'turf',
  foreground: 'trail',
  draw: () => [
    addShade(foliage(drawTree('broadleaf', -20, 34, 30), drawTree('broadleaf', -35, 28, 20))),
    roof(path('M-62 0C-48 26 -28 40 0 40C28 40 48 26 62 0Z')),
    shade(path('M0 40C28 40 48 26 62 0H28C30 18 20 34 0 40Z')),
    opening(rect(0, 0, 14, 17)),
    addShade(
      wall(
        mirror(
          slab(8.6, 0, 7, 17),
          generate(5, (index) => boulder(18 + index * 9.6, 0, 9.4, 9 - index)),
        ),
        boulder(0, 16, 30, 7),
      ),
    ),
  ],
};

const moundGroup: Drawing = {
  material: 'turf',
  foreground: 'field',
  draw: () => [
    addShade(foliage(hill(28, 0, 72, 38), drawTree('broadleaf', 29, 36, 24))),
    roof(hill(-18, 0, 92, 42)),
    shade(path('M-18 42C5 42 14 6 28 0H-8C2 14 -2 36 -18 42Z')),
    roof(hill(30, 0, 62, 19)),
    shade(path('M30 19C45.5 19 52 3 61 0H38Q42 12 30 19Z')),
    addShade(wall(slab(-34, 0, 8, 19), slab(-22, 0, 6, 11), boulder(6, 0, 10, 5))),
  ],
};

const stoneCircle: Drawing = {
  material: 'rock',
  foreground: 'field',
  draw: () => [
    addShade(roof(slab(-35, 2, 11, 30), slab(-6, 3, 11, 27), slab(24, 3, 10, 31), slab(47, 2, 9, 24))),
    addShade(
      wall(
        path(
          'M-60 0L-58 30L-50 38L-44 33L-42 0ZM-29 0L-30 40L-26 62L-13 52L-11 0ZM2 0L0 30L4 56L16 66L19 34L18 0ZM30 0L31 40L38 45L43 38L44 0Z',
        ),
        boulder(56, 0, 13, 15),
      ),
    ),
    line(path('M-24 44L-22 34L-24 26M7 40L9 30M6 18L8 10M-53 24L-52 14M35 30V20')),
    foliage(drawTree('shrub', -36, 0, 5), drawTree('shrub', 22, 0, 4)),
  ],
};

const stoneRows: Drawing = {
  material: 'rock',
  foreground: 'field',
  draw: () => {
    const menhir = path('M-9 0L-13 18L-10 42L-3 54L6 51L12 32L11 12L8 0Z');
    return [
      copyLayers([addShade(roof(menhir))], [-19, 3, 0.6], [11, 3, 0.48], [35, 3, 0.36], [52, 3, 0.26]),
      copyLayers(
        [addShade(wall(menhir)), line(path('M-6 40L-4 30L-7 22M-2 14L-1 7'))],
        [-42, 0, 1.2],
        [-4, 0, 0.9],
        [24, 0, 0.66],
        [44, 0, 0.46],
        [58, 0, 0.3],
      ),
      foliage(drawTree('shrub', -28, 0, 6)),
    ];
  },
};

const dolmen: Drawing = {
  material: 'turf',
  draw: () => [
    roof(hill(0, 0, 126, 26)),
    opening(rect(0, 0, 44, 36)),
    addShade(wall(slab(-25, 0, 19, 37), slab(25, 0, 21, 34), boulder(-46, 0, 13, 8), boulder(47, 0, 11, 6))),
    wall(path('M-48 38L-44 50L-20 57L18 54L42 45L46 34L30 31L-10 34Z')),
    shade(path('M-48 38L-10 40L26 38L42 45L46 34L34 31.6V27L16 29V32L-17 34.6V30L-33 33V36.4Z')),
    line(path('M-30 49L-14 51M4 48L16 46M-28 22L-26 12')),
  ],
};

const rockFacade: Drawing = {
  material: 'earth',
  draw: () => [
    drawCliff(),
    roof(trapezoid(-2, 0, 64, 63, 58)),
    shade(polygon(-34, 0, -31, 63, 27, 63, 27.2, 59, -27, 59, -29, 0)),
    opening(rect(-2, 4, 44, 32)),
    wall(colonnade(-2, 4, 42, 32, 4), rect(-2, 36, 52, 6), gable(-2, 43, 54, 13), steps(-2, 0, 60, 2, 2, 6)),
    line(repeat(vertical(-2, 37.6, 3), 13, 3.8), circle(-2, 48, 2.4)),
  ],
};

const rockCells: Drawing = {
  material: 'earth',
  draw: () => [
    drawCliff(),
    roof(arch(-4, 0, 25, 35), rect(-4, 43, 66, 2), rect(-31, 19, 18, 1.6), rect(25, 19, 22, 1.6)),
    opening(
      arch(-4, 0, 18, 31),
      repeat(arch(-4, 45, 7, 12), 5, 12.6),
      arch(-31, 20.6, 8, 12),
      repeat(arch(25, 20.6, 6, 10), 2, 10),
      rect(-32, 0, 7, 11),
      rect(25, 0, 7, 11),
      repeat(rect(-2, 63, 3.4, 4.4), 3, 11),
    ),
    wall(steps(-4, 0, 28, 1.8, 2, 6)),
  ],
};

const cave: Drawing = {
  material: 'rock',
  foreground: 'trail',
  draw: () => [
    drawCliff(),
    roof(path('M-36 0L-33 24L-22 43L-4 52L16 46L29 28L35 0Z')),
    opening(path('M-26 0L-24 20L-16 35L-12 36L-10 29L-7 39L0 42L3 33L6 40L13 37L22 22L26 0Z')),
    addShade(wall(boulder(-27, 0, 16, 9), boulder(25, 0, 12, 7))),
    foliage(drawTree('shrub', -50, 0, 10), drawTree('shrub', 46, 0, 8)),
  ],
};

const geoglyph: Drawing = {
  material: 'earth',
  foreground: 'field',
  draw: () => {
    const wing = generate(4, (index) => move(rotate(arch(0, 0, 2, 32 - index * 4), -78 - index * 8), 2, 5 - index * 3));
    const tail = generate(3, (index) => move(rotate(arch(0, 0, 2, 15), 164 + index * 16), 0, -9));
    const bird = [...mirror(wing), ...tail, ...ellipse(0, 0, 3.4, 12), ...circle(0, 13, 3), ...rect(0, 14, 1.2, 17)];
    return [
      roof(path('M-64 0L-46 44L-30 60L-4 66L28 62L44 48L64 0Z')),
      shade(path('M28 62L44 48L64 0H46L40 36Z')),
      wall(
        move(rotate(bird, -16), -4, 30, 1, 0.95),
        polygon(-56, 4, -54, 4, -39, 46, -39.6, 46),
        polygon(6, 3, 10, 3, 48, 20, 48, 20.6),
      ),
    ];
  },
};

export const EARTH_AND_ROCK_DRAWINGS = {
  mound: [barrow, passageMound, moundGroup],
  megalith: [stoneCircle, stoneRows],
  dolmen: [dolmen],
  'rock-cut': [rockFacade, rockCells],
  cave: [cave],
  geoglyph: [geoglyph],
} satisfies DrawingsByKind;
