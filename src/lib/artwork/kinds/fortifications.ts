import {
  accent,
  addShade,
  copyLayers,
  foliage,
  line,
  moveLayers,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arc,
  arch,
  battlement,
  dome,
  flag,
  gable,
  horizontal,
  masonry,
  pointedArch,
  polygon,
  rect,
  spire,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, move, repeat, rotate, stack, subtract } from '@/lib/artwork/geometry/transforms';
import { drawCourses, drawTurret } from '@/lib/artwork/parts/european';
import { drawChhatri } from '@/lib/artwork/parts/islamic';
import { drawTree } from '@/lib/artwork/scene/trees';

const turretedCastle: Drawing = {
  material: 'stone',
  draw: () => [
    addShade(wall(rect(12, 0, 44, 42)), roof(trapezoid(12, 42, 48, 13, 34))),
    accent(flag(-14, 79)),
    moveLayers(drawTurret(18, 60, 20), -14, 0),
    shade(rect(5, 20, 58, 9)),
    wall(battlement(0, 0, 84, 26, 12)),
    opening(arch(4, 0, 13, 18), repeat(arch(15, 32, 3, 6), 3, 9)),
    line(masonry(-21, 8), masonry(24, 11), arc(4, 11.5, 8.6, 0, 180)),
    copyLayers(drawTurret(17, 40, 19), [-46, 0, 1], [46, 0, 0.92]),
  ],
};

const keepCastle: Drawing = {
  material: 'stone',
  draw: () => [
    roof(flag(16, 76), rect(16, 68, 0.7, 8)),
    addShade(
      wall(rect(16, 0, 30, 60), battlement(16, 60, 35, 9, 5), rect(-19, 0, 40, 36)),
      roof(polygon(-41, 36, 1, 36, 1, 49, -33, 49)),
    ),
    shade(rect(-4, 18, 70, 8), rect(16, 58, 30, 2)),
    wall(battlement(0, 0, 96, 23, 13)),
    addShade(wall(mirror(trapezoid(49, 0, 21, 32, 17), battlement(49, 32, 21, 7, 4)))),
    roof(mirror(path('M17 18H24V9L20.5 6L17 9Z'))),
    opening(
      pointedArch(0, 0, 13, 18),
      repeat(arch(14, 46, 3.2, 8), 2, 9),
      arch(14, 31, 3, 7),
      repeat(rect(-19, 28, 3, 4.6), 3, 9),
      mirror(arch(48, 17, 2.2, 8)),
    ),
    line(masonry(-50, 5), masonry(49, 5)),
  ],
};

const cragCastle: Drawing = {
  material: 'stone',
  foreground: 'field',
  draw: () => [
    addShade(wall(rect(-4, 14, 40, 40)), roof(trapezoid(-4, 54, 44, 13, 30))),
    shade(rect(-4, 30, 40, 8)),
    wall(battlement(0, 10, 80, 25, 12)),
    opening(repeat(arch(-6, 43, 3, 6.4), 4, 7.6), arch(-8, 17, 8, 12)),
    copyLayers(drawTurret(16, 54, 19), [21, 14, 1], [-39, 10, 0.72], [43, 8, 0.6]),
    addShade(foliage(path('M-62 0L-52 12L-40 16L-28 14L-14 19L4 17L18 20L34 13L50 12L62 0Z'))),
    wall(path('M-12 18.6L-4 18Q-12 13 0 9Q10 5 6 0H-8Q0 4 -9 8Q-19 13 -12 18.6Z')),
    foliage(drawTree('shrub', -44, 0, 10), drawTree('shrub', 34, 0, 11)),
  ],
};

const gate: Drawing = {
  material: 'stone',
  foreground: 'trail',
  draw: () => [
    wall(mirror(battlement(48, 0, 28, 26, 5)), subtract(battlement(0, 0, 44, 50, 7), arch(0, 0, 22, 32))),
    shade(polygon(-20, 0, -14, 0, -16, 47, -20, 47), polygon(38, 0, 47, 0, 44, 23, 38, 23)),
    roof(
      generate(9, (index) => move(rotate(trapezoid(0, 11, 3.6, 4.6, 5), index * 21 - 84), 0, 21)),
      path('M-3.4 45H3.4V41L0 38L-3.4 41Z'),
    ),
    opening(repeat(rect(0, 20, 0.8, 9), 5, 3.8), stack(rect(0, 22.4, 20, 0.8), 2, 3.4)),
    copyLayers(drawTurret(19, 56, 22), [-29, 0, 1], [29, 0, 1]),
    line(mirror(masonry(30, 8), masonry(52, 10))),
  ],
};

const cityWall: Drawing = {
  material: 'rock',
  draw: () => [
    wall(battlement(0, 0, 124, 32, 19)),
    shade([-31, 12, 51].flatMap((x) => polygon(x, 0, x + 9, 0, x + 4, 29, x, 29))),
    addShade(wall(mirror(battlement(41, 0, 21, 48, 4)), battlement(0, 0, 26, 60, 4))),
    roof(stack(rect(0, 11, 124, 2), 2, 11), mirror(rect(41, 40, 21, 2)), rect(0, 51, 26, 2), flag(-3, 60)),
    opening(arch(0, 0, 13, 20), repeat(arch(0, 37, 3, 8), 2, 9), mirror(arch(41, 28, 3, 8))),
    line(mirror(masonry(41, 2), masonry(22, 14.4))),
  ],
};

const bastion: Drawing = {
  material: 'stone',
  draw: () => [
    accent(flag(0, 61)),
    addShade(wall(rect(0, 20, 54, 14)), roof(trapezoid(0, 34, 58, 8, 46))),
    addShade(wall(rect(0, 20, 13, 29)), roof(spire(0, 49, 18, 13))),
    foliage(trapezoid(0, 20, 108, 7, 92)),
    wall(rect(0, 0, 60, 21), mirror(polygon(18, 0, 21, 22, 42, 26, 57, 22, 62, 0), rect(42, 24, 6, 9))),
    shade(
      trapezoid(0, 0, 36, 21, 42),
      polygon(42, 0, 42, 26, 57, 22, 62, 0),
      polygon(-42, 0, -42, 26, -21, 22, -18, 0),
    ),
    roof(mirror(dome(42, 33, 8, 5), polygon(20.4, 17, 42, 20, 58, 17, 57.7, 18.6, 42, 21.8, 20.6, 18.6))),
    opening(
      arch(0, 0, 11, 15),
      mirror(arch(31, 10, 3.4, 4), arch(51, 10, 3.4, 4), rect(42, 27, 1.6, 4), repeat(rect(17, 28.4, 2.4, 3.6), 2, 7)),
      arch(-1, 40, 3, 6),
    ),
  ],
};

const citadel: Drawing = {
  material: 'sandstone',
  draw: () => [
    wall(
      rect(0, 0, 108, 28),
      repeat(pointedArch(0, 27, 4, 5.4), 21, 5),
      rect(0, 0, 36, 47),
      repeat(pointedArch(0, 46, 3.6, 5), 7, 4.6),
    ),
    shade(polygon(-16, 0, -10, 0, -14, 47, -18, 47), polygon(32, 0, 42, 0, 36, 28, 31, 28)),
    addShade(wall(mirror(trapezoid(24, 0, 21, 50, 15), trapezoid(53, 0, 18, 35, 13)))),
    roof(rect(0, 0, 23, 33), mirror(rect(24, 48, 18, 2.4), rect(24, 30, 17.6, 1.6), battlement(53, 34, 15, 4.4, 4))),
    opening(
      pointedArch(0, 0, 16, 28),
      repeat(pointedArch(0, 36, 3.4, 7), 3, 6.4),
      mirror(pointedArch(24, 36, 2.6, 7), pointedArch(53, 20, 2.4, 7)),
    ),
    copyLayers(drawChhatri(), [-24, 50, 1.1], [24, 50, 1.1]),
    line(mirror(masonry(24, 10), masonry(52, 5))),
  ],
};

const tower: Drawing = {
  material: 'stone',
  draw: () => [
    addShade(wall(rect(24, 0, 30, 17), battlement(-26, 0, 28, 14, 5)), roof(polygon(10, 17, 42, 17, 35, 26, 10, 26))),
    addShade(wall(rect(0, 60, 15, 14)), roof(gable(0, 74, 19, 14))),
    addShade(wall(trapezoid(0, 0, 29, 56, 25), battlement(0, 56, 30, 8, 5))),
    roof(rect(0, 54.4, 30, 2), rect(0, 35, 27.6, 1.4)),
    opening(
      arch(-1, 0, 8, 14),
      repeat(arch(-1, 41, 3.6, 10), 2, 6),
      arch(-1, 22, 2.6, 8),
      arch(-1, 65, 4, 7),
      repeat(rect(26, 7, 3, 5), 2, 9),
    ),
    line(masonry(-27, 2), masonry(-7, 15)),
  ],
};

const palisade: Drawing = {
  material: 'timber',
  draw: () => [
    addShade(wall(mirror(repeat(polygon(35, 0, 39, 0, 39, 25, 37, 30, 35, 25), 12, 4.2)))),
    addShade(
      wall(rect(0, 0, 26, 38), rect(0, 38, 32, 14), mirror(rect(46, 0, 15, 32), rect(46, 32, 19, 9))),
      roof(gable(0, 52, 40, 22), mirror(gable(46, 41, 25, 15))),
    ),
    line(drawCourses(0, 0, 26, 38), mirror(drawCourses(46, 0, 15, 32)), repeat(vertical(0, 38, 5), 9, 3.6)),
    opening(arch(0, 0, 15, 22), repeat(rect(0, 44, 5, 5), 3, 9), mirror(rect(46, 35, 9, 3.4)), rect(0, 37, 28, 1.2)),
    accent(flag(0, 74)),
  ],
};

const hillCitadel: Drawing = {
  material: 'earth',
  draw: () => [
    addShade(wall(battlement(16, 20, 26, 52, 5), battlement(-14, 20, 36, 36, 7))),
    shade(rect(-1.5, 36, 61, 9)),
    wall(battlement(0, 12, 92, 29, 17)),
    addShade(wall(mirror(battlement(43, 12, 15, 37, 3)))),
    addShade(roof(trapezoid(0, 0, 128, 20, 102))),
    addShade(wall(battlement(0, 0, 26, 34, 5))),
    opening(
      pointedArch(0, 0, 12, 20),
      repeat(pointedArch(0, 24, 2.2, 5), 3, 6),
      repeat(pointedArch(14, 57, 3.2, 8), 2, 8),
      repeat(pointedArch(-16, 46, 2.6, 5.4), 3, 8),
      mirror(pointedArch(42, 34, 2.2, 7)),
    ),
    line(mirror(masonry(26, 26), masonry(38, 6))),
  ],
};

const ridgeWall: Drawing = {
  material: 'turf',
  foreground: 'field',
  draw: () => [
    wall(
      polygon(-56, 0, -56, 19, 44, 53, 44, 0),
      generate(16, (index) => rect(-52 + index * 6, 18 + index * 2.04, 3.6, 5.6)),
    ),
    shade(polygon(-56, 0, -56, 15, 44, 49, 44, 0)),
    copyLayers(
      [
        addShade(wall(trapezoid(0, 0, 25, 32, 22), battlement(0, 32, 24, 7, 4))),
        opening(repeat(arch(-1, 22, 3.4, 7), 2, 8)),
        line(masonry(-3, 11), horizontal(0, 32, 22)),
      ],
      [-46, 0, 1],
      [-2, 18, 0.9],
      [38, 36, 0.8],
    ),
    addShade(roof(path('M-64 0Q-34 4 -14 19Q6 22 26 37Q42 42 50 36Q56 14 66 0Z'))),
    foliage(drawTree('shrub', 8, 0, 10), drawTree('shrub', 44, 0, 13), drawTree('shrub', 24, 22, 6)),
  ],
};

export const FORTIFICATION_DRAWINGS = {
  castle: [turretedCastle, keepCastle, cragCastle],
  gate: [gate],
  'city-wall': [cityWall, ridgeWall],
  bastion: [bastion],
  citadel: [citadel, hillCitadel],
  tower: [tower],
  palisade: [palisade],
} satisfies DrawingsByKind;
