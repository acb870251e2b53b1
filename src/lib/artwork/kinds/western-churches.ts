import {
  addShade,
  line,
  moveLayers,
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
  circle,
  cross,
  gable,
  horizontal,
  pointedArch,
  pointedDome,
  polygon,
  rect,
  spire,
  trapezoid,
} from '@/lib/artwork/geometry/primitives';
import { mirror, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawTracery } from '@/lib/artwork/parts/european';
import { drawDomeRibs } from '@/lib/artwork/parts/islamic';

const twinTowerCathedral: Drawing = {
  material: 'stone',
  foreground: 'plaza',
  draw: () => [
    wall(
      mirror(rect(43, 0, 4.4, 28), gable(43, 28, 4.4, 10), path('M30 42L42 27V22Q38 32 30 35Z'), rect(36, 0, 12, 16)),
      rect(0, 0, 28, 50),
      gable(0, 50, 26, 15),
    ),
    shade(polygon(-13, 0, -10, 0, -10, 53, -13, 50), rect(38, 0, 14, 16)),
    addShade(
      wall(mirror(rect(22, 0, 18, 60), repeat(gable(22, 60, 3, 8), 2, 15))),
      roof(mirror(gable(22, 60, 13, 28))),
    ),
    roof(gable(0, 14, 21, 16), pointedArch(0, 0, 18, 23), mirror(pointedArch(22, 0, 12, 18))),
    opening(
      circle(0, 39, 8),
      pointedArch(0, 0, 11, 18),
      pointedArch(0, 52, 3, 7),
      mirror(pointedArch(22, 0, 7, 14), repeat(pointedArch(22, 43, 3.6, 14), 2, 6.6), pointedArch(22, 25, 5, 13)),
    ),
    wall(drawTracery(0, 39, 8)),
    line(mirror(horizontal(22, 22, 18), horizontal(22, 41, 18), horizontal(22, 59, 18)), horizontal(0, 50, 26)),
  ],
};

const crossingSpireCathedral: Drawing = {
  material: 'stone',
  draw: () => [
    addShade(wall(rect(8, 36, 16, 22), repeat(gable(8, 58, 3, 7), 2, 13)), roof(gable(8, 58, 12, 30))),
    wall(rect(0, 0, 108, 32)),
    roof(polygon(-54, 32, 56, 32, 47, 44, -54, 44), rect(0, 14, 108, 4)),
    shade(polygon(20, 0, 54, 0, 54, 32, 56, 32, 47, 44, 12, 44)),
    wall(
      rect(8, 0, 24, 34),
      gable(8, 34, 24, 15),
      [-54, -41.5, -29, -16.5, -4, 20, 32, 43, 54].flatMap((x) => [
        ...rect(x, 0, 2.6, 33),
        ...gable(x, 33, 3, x === -54 ? 22 : 7),
      ]),
    ),
    opening(
      circle(8, 29, 6.6),
      pointedArch(8, 0, 10, 18),
      repeat(pointedArch(8, 49, 2.6, 7.4), 2, 6),
      stack(
        [...repeat(pointedArch(-29, 3, 5.4, 10), 4, 12.5), ...repeat(pointedArch(37.4, 3, 5, 10), 3, 11.2)],
        2,
        16.6,
      ),
    ),
    wall(drawTracery(8, 29, 6.6)),
  ],
};

const singleTowerChurch: Drawing = {
  material: 'sandstone',
  draw: () => [
    addShade(wall(rect(12, 0, 76, 28)), roof(polygon(-26, 28, 52, 28, 41, 48, -26, 48), gable(20, 47, 4, 18))),
    addShade(wall(rect(-35, 0, 22, 54), repeat(trapezoid(14, 0, 4, 27, 2), 6, 14)), roof(spire(-35, 54, 23, 34))),
    wall(repeat(gable(-35, 54, 3.4, 9), 2, 19), gable(-35, 53.6, 11, 10)),
    opening(
      repeat(pointedArch(14, 6, 6, 19), 5, 14),
      pointedArch(-36, 0, 10, 17),
      stack(repeat(pointedArch(-36, 24, 3.4, 11), 2, 7), 2, 16),
      repeat(gable(10, 35, 3.4, 4), 4, 14),
    ),
    wall(repeat(rect(14, 6, 0.6, 18), 5, 14)),
    line(stack(horizontal(-35, 21, 22), 3, 16.2)),
  ],
};

const basilica: Drawing = {
  material: 'sandstone',
  draw: () => [
    addShade(wall(rect(43, 0, 16, 66)), roof(gable(43, 66, 20, 11))),
    moveLayers(
      [
        roof(symmetricPath('M0 59L23 47V45H19V34L45 24V22H0')),
        wall(symmetricPath('M0 55.6L19 45.6V31L42 22V0')),
        shade(polygon(19, 0, 42, 0, 42, 22, 19, 31), rect(0, 15, 84, 2)),
        roof(trapezoid(0, 17, 88, 4, 80)),
        opening(repeat(arch(0, 0, 7.6, 13.6), 7, 11.2), repeat(arch(0, 27, 4.6, 12), 3, 10), circle(0, 47, 2.6)),
      ],
      -9,
      0,
    ),
    opening(stack(repeat(arch(42.4, 42, 3, 8), 2, 5.4), 2, 13)),
    line(stack(horizontal(43, 26, 16), 3, 13.2)),
  ],
};

const renaissanceChurch: Drawing = {
  material: 'plaster',
  foreground: 'plaza',
  draw: () => [
    addShade(wall(rect(0, 36, 38, 18), rect(0, 73, 6, 7)), roof(pointedDome(0, 54, 40, 22), gable(0, 80, 8, 4))),
    line(drawDomeRibs(0, 54, 40, 22)),
    opening(repeat(circle(0, 49, 2), 4, 9.4), cross(0, 84, 4), arch(0, 75, 1.8, 4)),
    addShade(wall(rect(0, 0, 92, 22), mirror(path('M20 22H42Q26 24 20 36Z')))),
    roof(gable(0, 37, 51, 12)),
    wall(rect(0, 0, 42, 37), gable(0, 38.4, 37, 8.2)),
    roof(rect(0, 20, 94, 2.2), mirror(rect(19, 0, 2, 37), rect(10, 0, 2, 37), rect(44, 0, 2, 20))),
    opening(arch(0, 0, 10, 17), circle(0, 29.4, 4.4), mirror(arch(32, 0, 7, 13))),
  ],
};

export const WESTERN_CHURCH_DRAWINGS = {
  'gothic-church': [twinTowerCathedral, crossingSpireCathedral, singleTowerChurch],
  basilica: [basilica],
  'renaissance-church': [renaissanceChurch],
} satisfies DrawingsByKind;
