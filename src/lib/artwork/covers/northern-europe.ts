import { accent, addShade, copyLayers, foliage, line, opening, roof, shade, wall } from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arc,
  arch,
  boulder,
  circle,
  cross,
  dome,
  finial,
  gable,
  horizontal,
  horseshoeArch,
  masonry,
  pointedArch,
  polygon,
  rect,
  slab,
  spire,
  steps,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { mirror, repeat, stack, subtract } from '@/lib/artwork/geometry/transforms';
import { drawTrilithon } from '@/lib/artwork/parts/ancient';
import { drawCourses, drawTown, drawTracery } from '@/lib/artwork/parts/european';
import type { Cover } from '@/lib/artwork/scene/setting';
import { drawTree } from '@/lib/artwork/scene/trees';

const bourgesCathedral: Cover = {
  material: 'stone',
  setting: {
    timeOfDay: 'dusk',
    sun: [-78, 50],
    backdrop: 'hills',
    foreground: 'plaza',
    drawScenery: drawTown,
    colors: { roof: '#5b5296', ground: '#9a86ab' },
  },
  draw: () => [
    wall(rect(0, 0, 92, 44), rect(0, 0, 30, 60), gable(0, 60, 28, 13)),
    addShade(
      wall(rect(-29, 0, 26, 84), rect(29, 0, 26, 68), rect(52, 0, 14, 38)),
      roof(gable(29, 68, 29, 10), gable(52, 38, 16, 11), dome(-29, 84, 7, 5)),
    ),
    shade(rect(-11.4, 26, 4, 35)),
    opening(
      pointedArch(0, 31, 20, 28),
      circle(0, 65, 2.2),
      stack(repeat(pointedArch(-29, 33, 4.6, 13), 2, 9), 3, 17),
      stack(repeat(pointedArch(29, 33, 4.6, 13), 2, 9), 2, 17),
    ),
    wall(drawTracery(0, 47, 7.4), subtract(circle(0, 47, 8), circle(0, 47, 7.2)), repeat(rect(0, 31, 0.7, 9), 5, 3.4)),
    addShade(
      wall(
        [-42, -15.4].flatMap((x) => [...trapezoid(x, 0, 5.4, 82, 3), ...gable(x, 82, 3.4, 8)]),
        [15.4, 42].flatMap((x) => [...trapezoid(x, 0, 5.4, 64, 3), ...gable(x, 64, 3.4, 8)]),
      ),
    ),
    line(stack(horizontal(-29, 31, 26), 4, 17), stack(horizontal(29, 31, 26), 3, 17)),
    roof(gable(0, 15, 23, 17), mirror(gable(20, 13, 17, 14), gable(37, 13, 17, 13))),
    wall(pointedArch(0, 0, 21, 25), mirror(repeat(pointedArch(28.5, 0, 16, 20), 2, 17))),
    shade(pointedArch(0, 0, 18, 23), mirror(repeat(pointedArch(28.5, 0, 13.4, 18), 2, 17))),
    opening(pointedArch(0, 0, 11, 17), mirror(repeat(pointedArch(28.5, 0, 8, 13), 2, 17)), pointedArch(53, 20, 3, 9)),
  ],
};

const urnesChurch: Cover = {
  material: 'timber',
  setting: {
    timeOfDay: 'noon',
    sun: [-64, 80],
    backdrop: 'mountains',
    foreground: 'water',
    trees: 'fir',
    colors: { wall: '#b0703f', roof: '#54393a', ground: '#7fa05c', foliage: '#2b5a52' },
  },
  draw: () => [
    addShade(wall(rect(-6, 50, 13, 14)), roof(spire(-6, 63, 19, 27))),
    addShade(wall(rect(34, 4, 28, 21)), roof(polygon(18, 24, 51, 24, 45, 38, 18, 38))),
    addShade(
      wall(rect(-4, 4, 62, 18), rect(-4, 30, 42, 10), rect(-40, 4, 14, 12)),
      roof(trapezoid(-4, 20, 69, 12, 43), trapezoid(-4, 39, 49, 15, 38), polygon(-50, 15, -34, 15, -34, 24)),
    ),
    line(
      repeat(vertical(-4, 5, 15), 20, 3),
      repeat(vertical(38, 5, 19), 7, 3),
      drawCourses(-4, 20, 69, 12, 43),
      drawCourses(-4, 39, 49, 15, 38),
    ),
    opening(
      repeat(arch(-6.6, 56, 2.8, 5.4), 2, 5),
      repeat(circle(-4, 35.4, 1.3), 5, 8),
      repeat(arch(-41, 7, 3, 6.4), 2, 5),
      rect(36, 13, 5, 6),
      cross(43, 38, 6),
    ),
    accent(arch(-6, 5, 12, 14)),
    opening(horseshoeArch(-6, 5, 6, 11)),
    addShade(
      foliage(path('M-72 0Q-56 7 -30 6H30Q58 7 72 0Z'), drawTree('shrub', 55, 2, 9), drawTree('shrub', -57, 2, 7)),
    ),
  ],
};

const holstentor: Cover = {
  material: 'brick',
  setting: {
    timeOfDay: 'morning',
    sun: [-76, 72],
    backdrop: 'forest',
    foreground: 'trail',
    drawScenery: () => [
      copyLayers(
        [addShade(wall(rect(0, 0, 9, 40)), roof(gable(0, 40, 10, 26)))],
        [80, 0, 1],
        [-102, 0, 0.9],
        [-112, 0, 0.9],
      ),
      ...drawTown(),
    ],
    colors: { wall: '#d9704f', roof: '#4a4660', ground: '#8fb068', foliage: '#38634f', ridge: '#56867f' },
  },
  draw: () => [
    wall(rect(0, 0, 36, 46), steps(0, 46, 28, 5.4, 3, 9)),
    roof(gable(0, 62, 4, 10), mirror(gable(11, 51, 3.4, 11))),
    shade(polygon(-15, 0, -9, 0, -11, 46, -15, 46)),
    addShade(wall(mirror(rect(31, 0, 33, 44))), roof(mirror(path('M13 44Q25 60 31 88Q37 60 49 44Z')))),
    shade(stack(rect(0, 17, 95, 2.2), 2, 13)),
    accent(mirror(finial(31, 87, 4)), rect(0, 18, 20, 1.8)),
    opening(
      arch(0, 0, 16, 15.6),
      stack(
        [...repeat(pointedArch(0, 22, 2.8, 6), 5, 5), ...mirror(repeat(pointedArch(31, 22, 3, 6), 4, 7.4))],
        2,
        12.6,
      ),
      repeat(pointedArch(0, 46, 2.4, 7), 3, 5),
      mirror(arch(31, 7, 3, 4)),
    ),
    line(arc(0, 7.6, 10, 0, 180), mirror(masonry(23, 3), masonry(39, 9))),
  ],
};

const stonehenge: Cover = {
  material: 'stone',
  setting: {
    timeOfDay: 'afternoon',
    sun: [-50, 72],
    backdrop: 'hills',
    foreground: 'field',
    colors: { wall: '#dcd2bd', roof: '#77706f', ground: '#93a04a', ridge: '#7c8a5a' },
  },
  draw: () => [
    addShade(
      roof(
        repeat(slab(-30, 2, 9, 28), 4, 14),
        rect(-30, 29.6, 54, 5),
        repeat(slab(48, 2, 9, 27), 4, 14),
        rect(41, 28.6, 40, 5),
      ),
    ),
    copyLayers(drawTrilithon(), [0, 0, 1.3], [-48, 0, 0.96], [50, 0, 1.02]),
    addShade(wall(slab(-78, 0, 12, 30), slab(81, 0, 11, 24), boulder(-24, 0, 17, 6), boulder(28, 0, 11, 10))),
  ],
};

export const NORTHERN_EUROPE_COVERS = {
  'bourges-cathedral': bourgesCathedral,
  'urnes-stave-church': urnesChurch,
  'holstentor-lubeck': holstentor,
  stonehenge,
};
