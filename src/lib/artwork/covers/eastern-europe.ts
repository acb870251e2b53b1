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
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arc,
  arch,
  battlement,
  bell,
  circle,
  cross,
  dome,
  finial,
  flag,
  gable,
  horizontal,
  masonry,
  pearDome,
  polygon,
  rect,
  spire,
  steps,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, subtract } from '@/lib/artwork/geometry/transforms';
import { drawBaroqueGable, drawCourses, drawCupola, drawTurret } from '@/lib/artwork/parts/european';
import { drawPencilMinaret } from '@/lib/artwork/parts/islamic';
import type { Cover } from '@/lib/artwork/scene/setting';
import { drawTree } from '@/lib/artwork/scene/trees';

const saintSophia: Cover = {
  material: 'plaster',
  setting: {
    timeOfDay: 'noon',
    sun: [-74, 76],
    backdrop: 'forest',
    foreground: 'trail',
    trees: 'broadleaf',
    colors: { roof: '#2f8a6c', ground: '#8fae62', foliage: '#2f6654', ridge: '#447a86' },
  },
  draw: () => [
    copyLayers(
      drawCupola(pearDome, 17),
      [-22, 37, 1.02],
      [22, 37, 1.02],
      [-39, 29, 0.82],
      [39, 29, 0.82],
      [-57, 23, 0.95],
      [57, 23, 0.95],
    ),
    moveLayers(drawCupola(pearDome, 18, accent), 0, 42, 1.42),
    wall(rect(0, 0, 134, 22), rect(0, 0, 94, 29), rect(0, 0, 62, 38)),
    roof(
      mirror(polygon(47, 21, 69, 21, 64, 26, 47, 26), polygon(31, 28, 49, 28, 45, 32, 31, 32)),
      trapezoid(0, 37, 65, 5, 52),
    ),
    shade(polygon(10, 0, 67, 0, 67, 21, 47, 21, 47, 28, 31, 28, 31, 37, 10, 37)),
    wall(drawBaroqueGable(0, 37, 26, 12)),
    addShade(
      wall(rect(0, 0, 22, 31), mirror(rect(19, 0, 14, 25), rect(34, 0, 13, 19))),
      roof(dome(0, 31, 24, 7), mirror(dome(19, 25, 16, 6), dome(34, 19, 15, 5))),
    ),
    accent(circle(0, 43.4, 2)),
    opening(
      repeat(arch(0, 13, 2.8, 12), 3, 6.4),
      mirror(arch(19, 11, 2.8, 9), arch(34, 7, 2.6, 8), repeat(arch(55, 7, 3, 9), 2, 10), arch(24, 32, 2, 4)),
    ),
    line(
      mirror(vertical(11, 0, 31), vertical(26.6, 0, 24), vertical(41, 0, 19)),
      repeat(arc(0, 26, 2.4, 0, 180), 3, 6.4),
      masonry(-2, 3),
    ),
  ],
};

const kamianetsCastle: Cover = {
  material: 'stone',
  setting: {
    timeOfDay: 'sunset',
    sun: [-92, 50],
    backdrop: 'hills',
    foreground: 'field',
    trees: 'broadleaf',
    colors: { roof: '#b8482e', ground: '#93a052', foliage: '#456a48', ridge: '#7d5568' },
  },
  draw: () => [
    copyLayers(drawTurret(15, 42, 24), [-25, 20, 0.92], [33, 22, 0.8]),
    wall(battlement(0, 10, 124, 30, 22)),
    shade(polygon(-48, 10, -36, 10, -42, 37, -48, 37), polygon(14, 10, 28, 10, 21, 37, 14, 37)),
    opening(repeat(arch(-27, 29, 1.8, 4), 4, 7), repeat(arch(36, 29, 1.8, 4), 3, 7)),
    copyLayers(drawTurret(21, 44, 25), [-57, 10, 0.94], [5, 12, 1.04], [60, 8, 0.84]),
    accent(flag(5, 83)),
    line(masonry(-26, 20), masonry(35, 19), masonry(2, 22), masonry(-58, 19)),
    wall(subtract(polygon(64, 0, 64, 19, 104, 17, 104, 0), repeat(arch(84, 0, 7.4, 13), 3, 11))),
    roof(polygon(69, 18, 104, 16, 104, 18, 69, 20)),
    addShade(
      foliage(
        path('M-84 0Q-76 14 -60 15Q-36 19 -14 16Q12 19 36 15Q66 16 74 0Z'),
        drawTree('shrub', -70, 6, 13),
        drawTree('shrub', 52, 6, 13),
        drawTree('broadleaf', 108, 0, 30),
      ),
    ),
  ],
};

const ladomirovaChurch: Cover = {
  material: 'timber',
  setting: {
    timeOfDay: 'morning',
    sun: [-66, 70],
    isMirrored: true,
    backdrop: 'hills',
    foreground: 'trail',
    trees: 'fir',
    colors: { roof: '#7d5240', wall: '#dc9f5e', ground: '#c2a552', foliage: '#35604f', ridge: '#4f7f78' },
  },
  draw: () => [
    addShade(
      wall(rect(27, 0, 22, 22), rect(27, 27, 11, 6), rect(2, 0, 32, 28), rect(2, 36, 17, 6)),
      roof(trapezoid(27, 20, 28, 8, 11), gable(27, 32, 17, 9), trapezoid(2, 26, 39, 11, 17), gable(2, 41, 24, 13)),
    ),
    addShade(
      wall(rect(-27, 0, 28, 14), trapezoid(-27, 16, 23, 30, 15), rect(-27, 45, 20, 9), trapezoid(60, 0, 20, 24, 17)),
      roof(trapezoid(-2, 11, 92, 7, 78), bell(-27, 54, 24, 9), spire(60, 24, 26, 16), trapezoid(60, 10, 25, 3, 19)),
    ),
    copyLayers(
      [addShade(wall(rect(0, 0, 5, 5)), roof(pearDome(0, 4, 12, 16))), opening(cross(0, 20, 6))],
      [-27, 62, 1.08],
      [2, 50, 0.88],
      [27, 38, 0.74],
    ),
    line(
      drawCourses(-27, 18, 22.4, 27, 15),
      drawCourses(2, 26, 39, 11, 17),
      drawCourses(-2, 0, 78, 11),
      repeat(vertical(-27, 45, 2.6), 8, 2.5),
      repeat(vertical(60, 13, 10), 6, 3),
    ),
    opening(
      repeat(arch(-27, 48.4, 3, 4.4), 3, 5.4),
      arch(-27, 0, 7, 10),
      repeat(rect(3, 19.6, 3.6, 4.6), 2, 9),
      repeat(rect(14, 4, 4, 5), 3, 12),
      cross(60, 40, 5),
    ),
    roof(repeat(rect(-56, 0, 1.4, 8), 6, 5), rect(-56, 7, 30, 2), rect(-56, 3, 28, 1)),
  ],
};

const upperLavra: Cover = {
  material: 'plaster',
  setting: {
    timeOfDay: 'dawn',
    sun: [-84, 52],
    backdrop: 'hills',
    foreground: 'water',
    trees: 'broadleaf',
    colors: { roof: '#3d8270', ground: '#7a9a5c', foliage: '#386353', ridge: '#66739a' },
  },
  draw: () => [
    moveLayers(
      [
        addShade(wall(steps(0, 0, 25, 16, 4, 4.4)), accent(pearDome(0, 64, 14, 16))),
        accent(
          cross(0, 80, 5),
          generate(4, (index) => rect(0, 14.6 + index * 16, 27.4 - index * 4.4, 1.8)),
        ),
        opening(generate(3, (index) => arch(0, 19 + index * 16, 5 - index * 0.6, 9.6))),
        line(
          generate(3, (index) => mirror(repeat(vertical(7 - index * 1.5, 17 + index * 16, 13), 2, 1.8))),
          drawCourses(0, 0, 25, 15),
        ),
      ],
      -34,
      7,
    ),
    copyLayers(
      drawCupola(pearDome, 17, accent),
      [20, 38, 1.16],
      [2, 35, 0.86],
      [38, 35, 0.86],
      [-11, 31, 0.62],
      [52, 31, 0.66],
      [-60, 20, 0.66],
    ),
    addShade(
      wall(rect(20, 4, 74, 27), rect(-60, 4, 22, 15)),
      roof(trapezoid(20, 31, 77, 6, 54), trapezoid(-60, 19, 25, 4, 10)),
    ),
    wall(repeat(drawBaroqueGable(20, 30.6, 19, 10), 3, 24)),
    accent(repeat(circle(20, 35, 1.7), 3, 24)),
    opening(repeat(arch(20, 20, 2.6, 7), 9, 8), repeat(arch(-60, 12, 2, 5), 3, 6)),
    line(horizontal(20, 29.6, 74), horizontal(20, 17, 74), repeat(vertical(20, 6, 23), 4, 24)),
    addShade(
      foliage(
        path('M-84 0Q-60 12 -30 10Q20 8 50 10Q70 8 84 0Z'),
        generate(7, (index) => drawTree('shrub', index * 22 - 66, 3, 10 + (index % 3) * 2)),
      ),
    ),
  ],
};

const hagiaSophia: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'sunset',
    sun: [-92, 48],
    backdrop: 'hills',
    foreground: 'water',
    trees: 'cypress',
    colors: { wall: '#fddcc2', roof: '#7c86b0' },
  },
  draw: () => [
    accent(finial(0, 69, 8)),
    addShade(
      wall(rect(0, 48, 46, 7), rect(0, 0, 52, 49), mirror(rect(38, 0, 26, 31))),
      roof(dome(0, 55, 45, 15), mirror(path('M26 31H52Q46 43 26 44Z')), trapezoid(0, 47, 55, 2.4, 48)),
    ),
    shade(arch(0, 18, 33, 27)),
    addShade(wall(mirror(arch(22, 0, 11, 46)))),
    addShade(
      wall(rect(0, 0, 116, 15)),
      roof(trapezoid(0, 15, 119, 3.4, 110), repeat(dome(0, 18, 14, 6), 2, 16), mirror(dome(44, 18, 16, 6))),
    ),
    opening(
      repeat(arch(0, 50.4, 1.8, 3.8), 11, 4),
      repeat(arch(0, 27, 2.2, 5), 7, 4),
      repeat(arch(0, 35, 2.2, 5.4), 5, 4),
      repeat(arch(0, 4, 4, 8), 11, 10),
      mirror(arch(22, 34, 2.6, 7), repeat(arch(39, 25.6, 2, 4), 4, 5)),
    ),
    copyLayers(drawPencilMinaret(), [-70, 0, 1.04], [70, 0, 1.04], [-54, 0, 0.9], [54, 0, 0.9]),
  ],
};

export const EASTERN_EUROPE_COVERS = {
  'saint-sophia-kyiv': saintSophia,
  'kamianets-podilskyi-castle': kamianetsCastle,
  'ladomirova-church': ladomirovaChurch,
  'upper-lavra-kyiv': upperLavra,
  'hagia-sophia-istanbul': hagiaSophia,
};
