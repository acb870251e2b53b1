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
  type Layer,
} from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import {
  arc,
  curvedRoof,
  finial,
  gable,
  horizontal,
  pointedArch,
  pointedDome,
  polygon,
  polyline,
  rect,
  steps,
  trapezoid,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, move, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawStairway } from '@/lib/artwork/parts/ancient';
import { drawPrang, drawRoofRibs, drawTorii } from '@/lib/artwork/parts/asian';
import { drawCourses } from '@/lib/artwork/parts/european';
import type { Cover } from '@/lib/artwork/scene/setting';
import { drawTree } from '@/lib/artwork/scene/trees';

const angkorWat: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'sunset',
    sun: [-62, 58],
    isMirrored: true,
    backdrop: 'forest',
    foreground: 'water',
    trees: 'palm',
    colors: { wall: '#ecc79a', roof: '#6f6658', foliage: '#28524a', ridge: '#4f6a66', ground: '#6f8f5a' },
  },
  draw: () => [
    copyLayers(drawPrang(), [-42, 17, 0.76], [42, 17, 0.76], [-23, 24, 0.82], [23, 24, 0.82]),
    moveLayers(drawPrang(), 0, 30, 1.02),
    wall(rect(0, 14, 104, 10), rect(0, 24, 62, 8), rect(0, 0, 164, 13)),
    roof(trapezoid(0, 30, 66, 3.6, 61), trapezoid(0, 22, 108, 3.6, 103), trapezoid(0, 12, 168, 4.4, 162)),
    opening(
      repeat(rect(0, 3.6, 2.2, 7), 36, 4.4),
      repeat(rect(0, 17.4, 1.6, 3.6), 24, 4.2),
      repeat(rect(0, 26.4, 1.4, 2.8), 14, 4.2),
    ),
    copyLayers(
      [
        roof(pointedDome(0, 15, 22, 12)),
        addShade(wall(rect(0, 0, 17, 16), pointedDome(0, 16, 15, 8))),
        opening(rect(0, 2, 5.4, 12)),
      ],
      [0, 0, 1],
      [-74, 0, 0.82],
      [74, 0, 0.82],
    ),
  ],
};

const itsukushima: Cover = {
  material: 'plaster',
  setting: {
    timeOfDay: 'morning',
    sun: [-72, 66],
    isMirrored: true,
    backdrop: 'hills',
    foreground: 'water',
    colors: { roof: '#e04a2c', opening: '#33303c', ridge: '#3a7480', ground: '#4f8580', foliage: '#2b5a5c' },
    drawScenery: () => [
      addShade(foliage(drawTree('pine', 106, 2, 36), drawTree('pine', 126, 2, 26), drawTree('pine', -118, 2, 30))),
    ],
  },
  draw: () => [
    roof(mirror(stack(rect(32, 11, 32, 3), 2, 12))),
    addShade(roof(mirror(repeat(trapezoid(32, -1, 6, 32, 5), 2, 28)))),
    opening(mirror(repeat([...trapezoid(32, 31, 9.4, 3, 3), ...rect(32, -1, 6.6, 5)], 2, 28))),
    moveLayers(drawTorii(), 0, -1, 1.16),
  ],
};

const watChaiwatthanaram: Cover = {
  material: 'brick',
  setting: {
    timeOfDay: 'dusk',
    sun: [-86, 52],
    backdrop: 'forest',
    foreground: 'water',
    trees: 'broadleaf',
    colors: { wall: '#f5b877', roof: '#b85c3a', ridge: '#6a4f7c', foliage: '#43405c', ground: '#a8705a' },
  },
  draw: () => [
    addShade(wall(steps(0, 8, 46, 6, 4, 5.4), symmetricPath('M0 85C7 84 9.6 72 9.6 54H11.6V32'))),
    roof(
      generate(4, (index) => rect(0, 13 + index * 6, 47 - index * 5.4, 1.2)),
      [24, 20, 19, 17, 13].flatMap((width, index) => rect(0, 53 + index * 6, width, 1.2)),
      pointedDome(0, 44, 13, 9),
      finial(0, 85, 6),
    ),
    line(mirror(path('M3.4 54Q3.4 74 1.6 84M6.8 54Q6.8 72 4 82M8 32V52'))),
    opening(pointedArch(0, 32, 5.4, 12)),
    copyLayers(
      [
        addShade(wall(rect(0, 0, 21, 18), steps(0, 18, 18, 5.4, 6, 2.8), gable(0, 50, 3, 8))),
        roof(generate(6, (index) => rect(0, 17.4 + index * 5.4, 22 - index * 3, 1.3))),
        opening(pointedArch(0, 6, 5, 10), stack(pointedArch(0, 19.4, 1.8, 3), 4, 5.4)),
      ],
      [-36, 4, 1.05],
      [36, 4, 1.05],
      [-64, 3, 0.88],
      [64, 3, 0.88],
    ),
    addShade(roof(rect(0, 0, 156, 8))),
    drawStairway(9, 31, 5),
  ],
};

const forbiddenCity: Cover = {
  material: 'plaster',
  setting: {
    timeOfDay: 'noon',
    sun: [-84, 78],
    isMirrored: true,
    backdrop: 'hills',
    foreground: 'plaza',
    drawScenery: () => [roof(rect(0, 0, 440, 20)), shade(rect(0, 17, 440, 3)), accent(rect(0, 20, 440, 4))],
    colors: { roof: '#c0352b', accent: '#eeaa38', ground: '#c4b4a6', ridge: '#5f86a0' },
  },
  draw: () => [
    opening(rect(0, 15, 108, 21), rect(0, 45, 84, 9)),
    roof(
      repeat(rect(0, 15, 3, 19), 12, 9.7),
      rect(0, 30, 108, 2),
      mirror(rect(39, 15, 30, 7)),
      repeat(rect(0, 47, 6, 3.4), 10, 8.4),
    ),
    addShade(accent(curvedRoof(0, 35, 138, 11, 86), curvedRoof(0, 52, 120, 24, 58))),
    accent(rect(0, 75, 60, 2.4), mirror(path('M25 77H30.6Q33 82 28 84Q28.6 79.6 25 77Z')), rect(0, 46, 5, 6)),
    line(drawRoofRibs(35, 138, 11, 86), drawRoofRibs(52, 120, 24, 58)),
    wall(
      steps(0, 0, 164, 5, 3, 18),
      generate(3, (index) => repeat(rect(0, 5 + index * 5, 1, 2.2), 28 - index * 3, 6)),
    ),
    shade(generate(3, (index) => rect(0, 1.4 + index * 5, 164 - index * 18, 1.6))),
    wall(trapezoid(0, 0, 30, 15, 20)),
    line(drawCourses(0, 0, 30, 15, 20), mirror(polyline(15, 0, 10, 15), polyline(4, 0, 3, 15))),
  ],
};

function drawPerforatedStupa(): Layer[][] {
  const diamond = polygon(0, 0, 1.8, 2.6, 0, 5.2, -1.8, 2.6);
  return [
    addShade(
      wall(
        steps(0, 0, 62, 4, 3, 6),
        symmetricPath('M0 43H8C18 42 19 30 20 20Q20.6 14 24 12'),
        trapezoid(0, 43, 15, 7, 13),
        trapezoid(0, 50, 7.4, 19, 3),
      ),
    ),
    opening([6, 5, 6, 5].flatMap((count, index) => repeat(move(diamond, 0, 16 + index * 5.4), count, 5.6))),
    line(
      horizontal(0, 4, 56),
      horizontal(0, 8, 50),
      horizontal(0, 12, 47),
      horizontal(0, 43, 15),
      repeat(arc(0, 8, 2.5, 0, 180), 10, 5),
    ),
  ];
}

const borobudur: Cover = {
  material: 'stone',
  setting: {
    timeOfDay: 'dawn',
    sun: [-44, 66],
    backdrop: 'volcanoes',
    foreground: 'plaza',
    drawScenery: () => [
      copyLayers(drawPerforatedStupa(), [-98, 1, 0.46], [98, 1, 0.46], [-128, 2, 0.34], [128, 2, 0.34]),
    ],
    colors: { wall: '#a8938a', ground: '#85767f', ridge: '#47707f' },
  },
  draw: () => [
    copyLayers(drawPerforatedStupa(), [-57, 0, 0.7], [57, 0, 0.7]),
    moveLayers(drawPerforatedStupa(), 0, 0, 1.28),
  ],
};

export const EAST_ASIA_COVERS = {
  'angkor-wat': angkorWat,
  'itsukushima-shrine': itsukushima,
  'wat-chaiwatthanaram': watChaiwatthanaram,
  'forbidden-city': forbiddenCity,
  borobudur,
};
