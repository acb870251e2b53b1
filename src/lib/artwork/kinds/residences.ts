import {
  accent,
  addShade,
  foliage,
  line,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arch,
  circle,
  colonnade,
  column,
  dome,
  finial,
  flag,
  gable,
  horizontal,
  pointedArch,
  pointedDome,
  polygon,
  polyline,
  rect,
  steps,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { mirror, repeat, stack, subtract } from '@/lib/artwork/geometry/transforms';
import { drawBaroqueGable } from '@/lib/artwork/parts/european';
import { drawTree } from '@/lib/artwork/scene/trees';

const classicalPalace: Drawing = {
  material: 'plaster',
  foreground: 'plaza',
  draw: () => [
    accent(flag(0, 64)),
    addShade(wall(rect(0, 0, 120, 32), rect(0, 38, 26, 12)), roof(trapezoid(0, 32, 124, 9, 108), dome(0, 50, 28, 14))),
    wall(rect(0, 0, 44, 37), gable(0, 36, 50, 12), mirror(rect(42, 39, 3.4, 6))),
    shade(polygon(22, 0, 28, 0, 25, 32, 22, 32), gable(0, 38, 34, 7.6)),
    opening(
      rect(0, 14, 38, 19),
      repeat(arch(0, 0, 6.4, 10.6), 3, 12),
      mirror(stack(repeat(rect(41, 4.4, 3.8, 7.6), 4, 8.6), 2, 14.6)),
    ),
    wall(colonnade(0, 14, 37, 19, 6)),
    line(horizontal(0, 14, 120), mirror(repeat(polyline(38.4, 27.6, 41, 29.2, 43.6, 27.6), 4, 8.6))),
  ],
};

const pavilionPalace: Drawing = {
  material: 'stone',
  foreground: 'pool',
  draw: () => [
    wall(rect(0, 0, 100, 30)),
    roof(rect(0, 30, 90, 10)),
    shade(polygon(-37, 0, -31, 0, -34, 40, -40, 40), polygon(13, 0, 20, 0, 17, 40, 13, 40)),
    addShade(
      wall(mirror(rect(48, 0, 23, 35)), rect(0, 0, 28, 42)),
      roof(mirror(trapezoid(48, 35, 26, 16, 12)), trapezoid(0, 42, 31, 19, 13)),
    ),
    accent(
      mirror(repeat(finial(48, 51, 5), 2, 10)),
      repeat(finial(0, 61, 6), 2, 11),
      circle(0, 50, 3),
      mirror(circle(48, 42, 2), repeat(arch(25, 32, 3, 5), 2, 9)),
    ),
    opening(
      arch(0, 0, 9, 15),
      repeat(arch(0, 22, 4, 13), 3, 7.6),
      mirror(stack([...repeat(rect(25, 5, 3.8, 8), 2, 9), ...repeat(rect(48, 5, 3.8, 8), 2, 9)], 2, 14)),
    ),
    line(horizontal(0, 16.6, 119)),
  ],
};

const palazzo: Drawing = {
  material: 'sandstone',
  foreground: 'plaza',
  draw: () => [
    addShade(wall(rect(-24, 44, 14, 22), rect(-24, 64, 18, 9)), roof(gable(-24, 73, 22, 10))),
    wall(rect(0, 0, 104, 45)),
    roof(trapezoid(0, 45, 112, 7, 94), circle(-25, 58, 3.2)),
    shade(rect(0, 42, 104, 3), rect(44, 0, 16, 45)),
    opening(
      repeat(arch(-8, 0, 9.6, 13), 6, 14),
      stack([...repeat(arch(-8, 19, 5.6, 8.6), 6, 14), ...arch(44, 19, 3.6, 8.6)], 2, 12.6),
      repeat(arch(-24, 66, 2.6, 5), 3, 5),
    ),
    wall(repeat(rect(-8, 19, 0.7, 21), 6, 14)),
    line(stack(horizontal(0, 17.6, 104), 2, 12.6)),
  ],
};

const townhouse: Drawing = {
  material: 'stone',
  foreground: 'plaza',
  draw: () => [
    roof(mirror(rect(35, 0, 32, 38)), drawBaroqueGable(-35, 38, 32, 21), gable(35, 38, 34, 24)),
    shade(polygon(19, 0, 27, 0, 24, 46, 19, 39)),
    wall(
      rect(0, 0, 38, 46),
      steps(0, 46, 38, 6, 5, 7.6),
      mirror(stack(repeat(rect(35, 16, 4.4, 7), 3, 8.4), 2, 11), circle(35, 46, 2.8), rect(35, 37, 32, 1)),
    ),
    accent(flag(0, 76)),
    opening(
      pointedArch(0, 0, 9, 15),
      mirror(rect(12, 4, 5, 8), repeat(arch(35, 0, 6.4, 11), 3, 9)),
      stack(repeat(arch(0, 20, 4.4, 9), 4, 8.4), 2, 13),
      repeat(arch(0, 47, 3.4, 8), 3, 7.4),
      circle(0, 63, 2.4),
    ),
    line(stack(horizontal(0, 17.6, 38), 3, 13.4)),
  ],
};

const garden: Drawing = {
  material: 'plaster',
  foreground: 'pool',
  draw: () => [
    addShade(foliage(mirror(drawTree('cypress', 31, 0, 62), drawTree('broadleaf', 47, 0, 40)))),
    wall(
      steps(0, 0, 52, 2.5, 2, 6),
      subtract(rect(0, 5, 40, 29), repeat(arch(0, 5, 9, 23), 3, 12.4)),
      mirror(rect(43, 8, 38, 1.6), repeat(column(43, 0, 1.8, 8), 9, 4.4)),
    ),
    addShade(roof(trapezoid(0, 34, 50, 4, 36), pointedDome(0, 38, 32, 18))),
    shade(rect(0, 31.6, 40, 2.4)),
    accent(
      finial(0, 56, 7),
      mirror(circle(43, 26, 1.3), circle(52, 21, 1.3), circle(49, 32, 1.3), circle(41, 17, 1.3)),
    ),
  ],
};

const longhouse: Drawing = {
  material: 'timber',
  draw: () => [
    addShade(wall(rect(0, 0, 106, 17)), roof(path('M-59 14L-43 41Q0 51 43 41L59 14Z'))),
    line(repeat(vertical(0, 0, 14), 27, 3.9), path('M-53 23Q0 28 53 23M-48 32Q0 39 48 32')),
    wall(polygon(-12, 0, 12, 0, 12, 17, 0, 31, -12, 17), mirror(polygon(59, 0, 61, 0, 53, 16, 51, 16))),
    opening(rect(0, 0, 9, 16), mirror(polygon(15, 13, 16.4, 14.6, -5, 38, -6.4, 36.6)), trapezoid(0, 45.6, 14, 3.4, 9)),
  ],
};

export const RESIDENCE_DRAWINGS = {
  palace: [classicalPalace, pavilionPalace, palazzo],
  townhouse: [townhouse],
  garden: [garden],
  longhouse: [longhouse],
} satisfies DrawingsByKind;
