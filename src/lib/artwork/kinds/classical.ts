import {
  addShade,
  foliage,
  line,
  moveLayers,
  opening,
  roof,
  shade,
  wall,
  wrapLayers,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arc,
  arch,
  circle,
  column,
  ellipse,
  horizontal,
  pointedDome,
  polygon,
  rect,
  steps,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { clip, generate, mirror, move, repeat, rotate, stack, subtract } from '@/lib/artwork/geometry/transforms';
import { drawPortico } from '@/lib/artwork/parts/european';
import { drawTree } from '@/lib/artwork/scene/trees';

const temple: Drawing = { material: 'stone', draw: () => [moveLayers(drawPortico(6), 0, 0, 1.12)] };

const amphitheatre: Drawing = {
  material: 'sandstone',
  draw: () => [
    roof(path('M-56 30V44Q0 58 56 42V30Z')),
    wrapLayers(
      [
        wall(path('M-90 0H90V34H60 40 22V40H12L8 49H-10 -30 -50 -70 -90Z')),
        shade(polygon(34, 0, 90, 0, 90, 34, 60, 34, 34, 34)),
        opening(stack(repeat(arch(0, 1, 7.4, 12), 13, 13), 2, 17), repeat(arch(-39, 36, 6.4, 9.6), 7, 13)),
        line(stack(repeat(horizontal(0, 15.6, 13), 13, 13), 2, 17), repeat(vertical(0, 0, 32), 12, 13)),
      ],
      60,
    ),
  ],
};

const theatre: Drawing = {
  material: 'stone',
  foreground: 'field',
  draw: () => {
    const drawTier = (radius: number) => move(arc(0, 0, radius, 0, 180), 0, 3, 1, 0.8);
    const drawFan = (radius: number) => clip(ellipse(0, 3, radius, radius * 0.8), ([, y]) => y);
    return [
      foliage(drawTree('shrub', -36, 22, 22), drawTree('shrub', 34, 24, 22), drawTree('shrub', 0, 38, 20)),
      wall(drawFan(61)),
      shade(generate(6, (index) => subtract(drawFan(57 - index * 6.6), drawFan(54 - index * 6.6)))),
      wall(
        move(
          generate(5, (index) => rotate(trapezoid(0, 18, 1.8, 42, 3), index * 30 - 60)),
          0,
          3,
          1,
          0.8,
        ),
      ),
      line(drawTier(59), drawTier(18.6)),
      roof(drawFan(16)),
      addShade(wall(rect(0, 0, 84, 3), mirror(column(36, 3, 4.4, 22), column(26, 3, 4.4, 22)))),
      roof(mirror(rect(31, 25, 19, 3.4))),
    ];
  },
};

const aqueduct: Drawing = {
  material: 'sandstone',
  foreground: 'water',
  draw: () => [
    wall(
      subtract(
        rect(0, 0, 124, 62),
        repeat(arch(0, 0, 22, 22), 4, 30),
        repeat(arch(0, 27, 23, 20), 4, 30),
        repeat(arch(0, 51.6, 5, 7), 15, 8),
      ),
    ),
    shade(
      repeat(rect(2.4, 0, 3, 13), 3, 30),
      repeat(rect(2, 27, 3, 10), 3, 30),
      rect(0, 23.6, 124, 1.6),
      rect(0, 48, 124, 1.6),
    ),
    roof(rect(0, 25, 126, 2), rect(0, 49.6, 126, 1.8), rect(0, 61, 126, 2)),
    line(repeat(arc(0, 11, 13, 10, 170), 4, 30), repeat(arc(0, 35.4, 13.2, 10, 170), 4, 30)),
    foliage(mirror(drawTree('shrub', 55, 0, 8))),
  ],
};

const triumphalArch: Drawing = {
  material: 'stone',
  foreground: 'plaza',
  draw: () => {
    const body = subtract(rect(0, 0, 86, 50), arch(0, 0, 24, 42), mirror(arch(28, 0, 12, 25)));
    return [
      wall(body, rect(0, 50, 86, 20)),
      shade(body),
      wall(
        mirror(repeat(column(28, 13, 4, 34), 2, 22), repeat(rect(28, 0, 6.4, 13), 2, 22)),
        trapezoid(0, 41, 3, 6, 5),
      ),
      roof(rect(0, 47, 92, 3.6), rect(0, 69, 90, 2.4), mirror(circle(28, 35, 4.6), rect(28, 54, 13, 11))),
      line(rect(0, 54, 32, 11), stack(horizontal(0, 57, 24), 3, 2.6), arc(0, 30, 14, 0, 180)),
    ];
  },
};

const statue: Drawing = {
  material: 'stone',
  foreground: 'plaza',
  draw: () => [
    addShade(wall(steps(0, 0, 58, 3, 3, 11), trapezoid(0, 9, 25, 21, 22), rect(0, 30, 28, 3.4))),
    addShade(
      roof(
        path(
          'M-8 33.4L-6 54L-6.6 63L-11 59.6L-17 66L-15 68L-11 64.6L-7 70L-2 72V74H2V72L7.6 69.6Q11 60 10 54L14 35L8 36.6L7.6 33.4Z',
        ),
        ellipse(0, 77, 3.4, 4.2),
        rect(-16, 33.4, 1.2, 48),
        pointedDome(-16, 81, 3, 7),
      ),
    ),
    line(path('M-6 55Q2 55 7 68M-5 51Q4 51 9 60M-3 49L-4 35M2 49L3 35'), rect(-1, 15, 13, 10)),
    foliage(mirror(drawTree('shrub', 38, 0, 9))),
  ],
};

export const CLASSICAL_DRAWINGS = {
  'classical-temple': [temple],
  amphitheatre: [amphitheatre],
  theatre: [theatre],
  aqueduct: [aqueduct],
  'triumphal-arch': [triumphalArch],
  statue: [statue],
} satisfies DrawingsByKind;
