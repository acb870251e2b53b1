import { accent, addShade, copyLayers, line, moveLayers, opening, roof, shade, wall } from '@/lib/artwork/drawing';
import { symmetricPath } from '@/lib/artwork/geometry/path';
import {
  circle,
  column,
  finial,
  gable,
  pointedArch,
  pointedDome,
  polygon,
  rect,
  trapezoid,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawChhatri, drawDomeRibs, drawPortal } from '@/lib/artwork/parts/islamic';
import type { Cover } from '@/lib/artwork/scene/setting';

const registan: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'dawn',
    sun: [-98, 54],
    isMirrored: true,
    backdrop: 'desert',
    foreground: 'plaza',
    trees: 'broadleaf',
    colors: { wall: '#ebb677', roof: '#1c93a3', ground: '#d9ab7c', ridge: '#9a7f96', foliage: '#35686a' },
  },
  draw: () => [
    addShade(wall(mirror(rect(44, 30, 19, 17))), roof(mirror(pointedDome(44, 47, 23, 20), rect(44, 40, 19, 3)))),
    line(mirror(drawDomeRibs(44, 47, 23, 20))),
    wall(rect(0, 0, 130, 34)),
    roof(mirror(stack(repeat(rect(45, 2, 13, 13.6), 2, 15.4), 2, 15.6))),
    opening(mirror(stack(repeat(pointedArch(45, 2, 9, 12), 2, 15.4), 2, 15.6))),
    shade(polygon(28, 0, 42, 0, 35, 34, 28, 34)),
    moveLayers(drawPortal(), 0, 0, 1.44),
    addShade(
      wall(mirror(trapezoid(66, 0, 10, 72, 6.6))),
      roof(
        mirror(
          trapezoid(66, 71, 6.8, 5, 11),
          generate(5, (index) => rect(66, 10 + index * 13, 9.6 - index * 0.62, 2.4)),
        ),
      ),
    ),
    accent(mirror(circle(15.3, 56.2, 2.6)), repeat(polygon(0, 66.4, 1.8, 68.2, 0, 70, -1.8, 68.2), 9, 5.4)),
    line(mirror(stack(polygon(66, 14, 68.6, 17.6, 66, 21.2, 63.4, 17.6), 4, 13))),
  ],
};

const tajMahal: Cover = {
  material: 'plaster',
  setting: {
    timeOfDay: 'sunset',
    sun: [-46, 76],
    isMirrored: true,
    backdrop: 'forest',
    foreground: 'pool',
    trees: 'cypress',
    colors: { roof: '#e2c2bc', opening: '#744762', ground: '#c98a8c', foliage: '#5d3a58' },
  },
  draw: () => [
    accent(finial(0, 83, 8)),
    addShade(wall(rect(0, 42, 29, 11), symmetricPath('M0 84C4 78 18.6 76 18.6 63Q18.4 57 14.5 53'))),
    copyLayers(drawChhatri(wall), [-25, 39, 1.05], [25, 39, 1.05], [-68, 60, 0.56], [68, 60, 0.56]),
    addShade(wall(mirror(trapezoid(68, 6, 7.6, 54, 5)))),
    wall(rect(0, 6, 82, 33), rect(0, 0, 148, 6.4), mirror(gable(40.4, 38, 1.8, 9), gable(15, 45, 1.8, 8))),
    shade(
      rect(36.4, 6, 9.2, 33),
      rect(0, 0, 148, 1.6),
      repeat(rect(0, 2.6, 4, 2.4), 24, 6),
      mirror(stack(pointedArch(23.6, 8, 11, 13.6), 2, 15)),
    ),
    roof(mirror(stack(rect(68, 23, 9, 1.4), 3, 18)), rect(0, 52, 30, 1.8)),
    opening(mirror(stack([...pointedArch(23.6, 8, 5, 8.4), ...pointedArch(36.4, 8, 4.4, 12)], 2, 15))),
    moveLayers(drawPortal(), 0, 6.4, 0.77),
  ],
};

const aliQapu: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'dusk',
    sun: [-66, 60],
    isMirrored: true,
    backdrop: 'mountains',
    foreground: 'water',
    drawScenery: () => [
      wall(rect(0, 0, 400, 25)),
      shade(rect(0, 0, 400, 25)),
      opening(repeat(pointedArch(0, 1.4, 7, 10), 37, 10.6)),
      accent(repeat(pointedArch(0, 14, 7, 9), 37, 10.6)),
    ],
    colors: { roof: '#3f5aa8' },
  },
  draw: () => [
    addShade(wall(rect(0, 36, 50, 44))),
    opening(rect(0, 40, 48, 24), repeat(pointedArch(0, 72, 4, 6), 5, 9)),
    accent(pointedArch(0, 41, 11, 18), mirror(pointedArch(17, 41, 7, 13))),
    wall(repeat(column(0, 40, 1.8, 24), 6, 12.8), rect(0, 0, 72, 40)),
    roof(
      trapezoid(0, 63.6, 70, 3, 80),
      trapezoid(0, 66.6, 80, 3.6, 56),
      rect(0, 38, 75, 2.4),
      rect(0, 43, 66, 0.8),
      rect(0, 79, 52, 1.6),
      rect(0, 0, 25, 35),
      mirror(stack(rect(24, 2, 16, 15.4), 2, 17.6)),
    ),
    wall(pointedArch(0, 0, 21, 32), mirror(stack(pointedArch(24, 2, 13, 14), 2, 17.6))),
    shade(pointedArch(0, 0, 18, 30), rect(34, 0, 4, 38)),
    opening(pointedArch(0, 0, 11, 19), mirror(stack(pointedArch(24, 2, 8.6, 11), 2, 17.6))),
  ],
};

export const CENTRAL_ASIA_COVERS = {
  'registan-samarkand': registan,
  'taj-mahal': tajMahal,
  'ali-qapu-isfahan': aliQapu,
};
