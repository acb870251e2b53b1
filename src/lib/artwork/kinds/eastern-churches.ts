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
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arc,
  arch,
  bell,
  circle,
  cross,
  dome,
  gable,
  horizontal,
  onionDome,
  pearDome,
  pointedDome,
  polygon,
  rect,
  spire,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { mirror, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawBaroqueGable, drawCourses, drawCupola } from '@/lib/artwork/parts/european';

const singleDomeChurch: Drawing = {
  material: 'plaster',
  draw: () => [
    moveLayers(drawCupola(pointedDome, 10), 0, 45, 1.55),
    addShade(wall(mirror(rect(32, 0, 14, 24))), roof(mirror(path('M26 24H41Q38 33 26 34Z')))),
    roof(mirror(arch(18, 30, 20, 16)), arch(0, 30, 23, 21)),
    wall(mirror(arch(18, 0, 17, 44)), arch(0, 0, 19.4, 49)),
    shade(arch(18, 0, 17, 44)),
    opening(arch(0, 0, 9, 16), repeat(arch(0, 29, 2.8, 10), 3, 18), mirror(arch(4.6, 29, 2, 7), arch(18, 8, 2.6, 8))),
    line(
      mirror(vertical(9.6, 0, 38)),
      repeat(arc(0, 22, 1.6, 0, 180), 16, 3.2),
      horizontal(0, 25, 52),
      arc(0, 11.5, 6.6, 0, 180),
    ),
  ],
};

const threeDomeChurch: Drawing = {
  material: 'plaster',
  draw: () => [
    copyLayers(drawCupola(onionDome, 13, accent), [0, 43, 1.48], [-25, 34, 1.08], [25, 34, 1.08]),
    addShade(wall(mirror(rect(42, 0, 16, 19))), roof(mirror(polygon(34, 19, 52, 19, 34, 28)))),
    roof(mirror(arch(24, 22, 25, 16)), arch(0, 26, 29, 21)),
    wall(mirror(arch(24, 0, 22, 36)), arch(0, 0, 26.4, 45)),
    shade(arch(24, 0, 22, 36)),
    opening(
      arch(0, 0, 10, 17),
      arch(0, 25, 3.4, 13),
      mirror(arch(6, 25, 2.6, 9), stack(repeat(arch(24, 7, 2.8, 8), 2, 7), 2, 14), arch(43, 6, 2.8, 8)),
    ),
    line(mirror(vertical(13, 0, 30)), horizontal(0, 19, 70)),
  ],
};

const byzantineChurch: Drawing = {
  material: 'sandstone',
  draw: () => [
    accent(cross(0, 68, 7)),
    addShade(
      wall(rect(0, 40, 30, 17), mirror(rect(32, 26, 16, 13))),
      roof(dome(0, 57, 34, 11), mirror(dome(32, 39, 19, 7))),
    ),
    addShade(wall(rect(0, 0, 96, 24)), roof(trapezoid(0, 24, 101, 6, 82))),
    roof(polygon(-22, 36, 22, 36, 22, 38, 0, 47, -22, 38)),
    wall(polygon(-19, 0, 19, 0, 19, 36, 0, 44, -19, 36)),
    line(stack(horizontal(0, 5, 96), 4, 5), mirror(vertical(19, 0, 30)), arc(0, 28, 11, 0, 180)),
    opening(
      arch(0, 0, 10, 17),
      repeat(arch(0, 25, 3.2, 9), 3, 5),
      repeat(arch(0, 48, 2.6, 7), 5, 5.6),
      mirror(repeat(arch(33, 7, 4, 11), 3, 7), repeat(arch(32, 31.6, 2, 5.4), 3, 4.6)),
    ),
  ],
};

const baroqueChurch: Drawing = {
  material: 'plaster',
  draw: () => [
    copyLayers(drawCupola(pearDome, 18), [0, 41, 1.34], [-30, 30, 1.1], [30, 30, 1.1]),
    addShade(wall(rect(0, 0, 84, 27)), roof(trapezoid(0, 27, 88, 6, 74))),
    roof(drawBaroqueGable(0, 33, 39, 15)),
    wall(rect(0, 0, 34, 33), drawBaroqueGable(0, 32.6, 34, 13.4)),
    accent(circle(0, 39, 2.6)),
    opening(arch(0, 0, 9, 15), repeat(arch(0, 20, 3.2, 8), 3, 9), mirror(repeat(arch(30, 10, 3.4, 10), 2, 10))),
    line(
      mirror(vertical(17, 0, 32), vertical(14, 0, 32), vertical(40, 0, 26)),
      horizontal(0, 32, 34),
      horizontal(0, 17.5, 34),
      mirror(horizontal(29.5, 5, 25)),
    ),
  ],
};

const monastery: Drawing = {
  material: 'plaster',
  draw: () => [
    copyLayers(drawCupola(onionDome, 12, accent), [18, 42, 1.25], [-25, 54, 1]),
    addShade(
      wall(rect(18, 0, 40, 38), rect(-25, 0, 18, 53)),
      roof(trapezoid(18, 38, 44, 7, 18), trapezoid(-25, 52, 22, 3, 13), rect(-25, 36, 20, 1.6)),
    ),
    opening(repeat(arch(17, 25, 3, 9), 4, 8), arch(-26, 40, 6, 10), arch(-26, 25, 4, 8)),
    wall(rect(0, 0, 108, 17)),
    roof(rect(0, 16, 108, 3.4), gable(0, 21, 28, 9)),
    addShade(wall(rect(0, 0, 21, 21), mirror(rect(53, 0, 14, 25))), roof(mirror(spire(53, 25, 18, 16)))),
    opening(arch(0, 0, 10, 16), mirror(repeat(arch(28, 7, 2, 5), 4, 8), arch(53, 14, 2.4, 6))),
  ],
};

const tieredWoodenChurch: Drawing = {
  material: 'timber',
  draw: () => [
    addShade(wall(rect(0, 0, 86, 16))),
    copyLayers(
      [
        addShade(
          wall(rect(0, 0, 26, 14), rect(0, 20, 17, 7), rect(0, 32, 10, 6)),
          roof(trapezoid(0, 13, 33, 8, 17), trapezoid(0, 26, 24, 7, 10), spire(0, 37, 17, 10), onionDome(0, 43, 7, 8)),
        ),
        line(drawCourses(0, 0, 26, 13), drawCourses(0, 13, 33, 8, 17), drawCourses(0, 26, 24, 7, 10)),
        opening(cross(0, 51, 5), rect(-1, 6, 3.4, 5)),
      ],
      [0, 19, 1.22],
      [-30, 18, 0.88],
      [30, 18, 0.88],
    ),
    addShade(roof(trapezoid(0, 13, 102, 8, 82))),
    line(drawCourses(0, 0, 86, 13), drawCourses(0, 13, 102, 8, 82)),
    opening(arch(0, 0, 8, 11), mirror(rect(28, 5, 5, 5))),
  ],
};

const spiredWoodenChurch: Drawing = {
  material: 'timber',
  draw: () => [
    addShade(wall(rect(0, 0, 74, 16), rect(-17, 36, 12, 15), rect(-17, 49, 16, 7)), roof(spire(-17, 56, 21, 28))),
    addShade(roof(trapezoid(26, 16, 34, 19, 14))),
    addShade(roof(trapezoid(-6, 20, 64, 22, 44), trapezoid(0, 12, 88, 7, 72))),
    line(drawCourses(0, 0, 74, 12), drawCourses(-6, 20, 64, 22, 44), repeat(vertical(-17, 42.4, 6), 4, 2.8)),
    opening(
      rect(-6, 18.6, 58, 1.6),
      repeat(arch(-17, 50.6, 2.8, 4.4), 3, 4.6),
      arch(-20, 0, 7, 10.6),
      repeat(rect(12, 5, 3.6, 4.4), 3, 12),
      cross(-17, 83, 5),
      cross(14, 42, 6),
    ),
  ],
};

const belfryWoodenChurch: Drawing = {
  material: 'timber',
  draw: () => [
    addShade(wall(rect(14, 0, 76, 28), rect(14, 0, 30, 46), trapezoid(-44, 0, 24, 32, 18), rect(-44, 32, 22, 10))),
    addShade(
      roof(
        trapezoid(-13, 27, 28, 12, 12),
        trapezoid(41, 27, 28, 12, 12),
        trapezoid(14, 11, 88, 7, 76),
        bell(14, 45, 38, 20),
        pearDome(14, 63, 11, 16),
        spire(-44, 42, 29, 20),
        trapezoid(-44, 14, 30, 5, 21),
      ),
    ),
    line(drawCourses(14, 0, 76, 11), drawCourses(14, 18, 30, 27), repeat(vertical(-44, 20, 12), 6, 3)),
    opening(
      cross(14, 79, 7),
      cross(-44, 62, 5),
      arch(14, 0, 8, 10),
      repeat(arch(13, 33, 3.4, 7), 2, 9),
      repeat(arch(-44, 34, 4, 6), 3, 6),
      repeat(rect(14, 20.6, 4, 4), 2, 54),
    ),
  ],
};

const apsedByzantineChurch: Drawing = {
  material: 'stone',
  draw: () => [
    moveLayers(drawCupola(dome, 6), 0, 40, 2),
    addShade(
      wall(rect(0, 0, 84, 28), rect(0, 0, 40, 38)),
      roof(mirror(polygon(20, 28, 45, 28, 20, 36)), trapezoid(0, 38, 45, 5, 26)),
    ),
    shade(rect(0, 0, 84, 28)),
    addShade(
      wall(rect(0, 0, 28, 26), mirror(rect(28, 0, 18, 18))),
      roof(dome(0, 26, 31, 8), mirror(dome(28, 18, 21, 6))),
    ),
    line(drawCourses(0, 0, 28, 26), mirror(drawCourses(28, 0, 18, 18))),
    opening(repeat(arch(0, 9, 4, 13), 3, 7), mirror(arch(28, 6, 3.4, 9))),
  ],
};

export const EASTERN_CHURCH_DRAWINGS = {
  'domed-church': [singleDomeChurch, threeDomeChurch],
  'byzantine-church': [byzantineChurch, apsedByzantineChurch],
  'baroque-church': [baroqueChurch],
  monastery: [monastery],
  'wooden-church': [tieredWoodenChurch, spiredWoodenChurch, belfryWoodenChurch],
} satisfies DrawingsByKind;
