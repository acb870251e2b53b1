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
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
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
import { generate, mirror, repeat, stack, subtract } from '@/lib/artwork/geometry/transforms';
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
  material: 'rock',
  foreground: 'field',
  draw: () => {
    const drawSeatRow = (index: number) => {
      const [edge, edgeY, centerY] = [24 + index * 5.2, 5 + index * 3.9, 14 + index * 5];
      const outerEdge = `M0 ${centerY + 2}Q${edge * 0.8} ${centerY + 2} ${edge + 2} ${edgeY + 1.5}`;
      return symmetricPath(`${outerEdge}L${edge} ${edgeY}Q${edge * 0.78} ${centerY} 0 ${centerY}`);
    };
    return [
      addShade(
        foliage(drawTree('cypress', -44, 40, 30), drawTree('cypress', -35, 44, 22), drawTree('pine', 34, 44, 28)),
      ),
      wall(symmetricPath('M0 54Q50 54 64 35V0')),
      shade(generate(8, drawSeatRow)),
      wall(trapezoid(0, 12, 2, 41, 3.4), mirror(polygon(12, 11, 14, 10.6, 40, 48, 37, 49))),
      roof(mirror(polygon(22, 0, 22, 3.4, 64, 35, 64, 0)), ellipse(0, 5.6, 18, 4.6)),
      opening(mirror(arch(54, 0, 9, 17), arch(41, 0, 7, 11))),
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
