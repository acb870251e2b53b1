import {
  accent,
  addShade,
  line,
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
  battlement,
  curvedRoof,
  finial,
  gable,
  horizontal,
  masonry,
  polygon,
  rect,
  spire,
  steps,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawRoofRibs, drawTorii } from '@/lib/artwork/parts/asian';
import { drawCourses } from '@/lib/artwork/parts/european';

const singleEaveHall: Drawing = {
  material: 'stone',
  draw: () => [
    addShade(wall(steps(0, 0, 108, 3.5, 2, 8), rect(0, 7, 84, 25))),
    opening(repeat(rect(0, 7, 2.4, 24), 6, 16.4), rect(0, 26, 86, 5), rect(0, 7, 14, 19)),
    line(
      mirror(repeat(repeat(vertical(24.6, 12, 12), 4, 2.6), 2, 16.4)),
      horizontal(0, 12, 84),
      horizontal(0, 3.5, 100),
    ),
    addShade(roof(curvedRoof(0, 30, 122, 28, 60))),
    line(drawRoofRibs(30, 122, 28, 60)),
    opening(rect(0, 57, 62, 2.4)),
    accent(mirror(path('M26 59.4H31Q34 64 29 67Q30 62 26 59.4Z')), repeat(rect(0, 27, 3, 1.6), 11, 8.2)),
  ],
};

const doubleEaveHall: Drawing = {
  material: 'plaster',
  foreground: 'plaza',
  draw: () => [
    opening(rect(0, 8, 82, 22), rect(0, 38, 58, 10)),
    addShade(wall(steps(0, 0, 116, 4, 2, 14))),
    wall(repeat(rect(0, 41, 7, 3.6), 6, 9.4), mirror(repeat(rect(27, 8, 9, 16), 2, 16))),
    addShade(roof(repeat(rect(0, 8, 3, 21), 6, 16), curvedRoof(0, 28, 114, 12, 60), curvedRoof(0, 46, 92, 22, 42))),
    line(drawRoofRibs(28, 114, 12, 60), drawRoofRibs(46, 92, 22, 42), drawCourses(0, 0, 24, 8, 18)),
    accent(rect(0, 67, 44, 2), mirror(path('M18 69H22Q25 73 20 76Q21 71 18 69Z')), rect(0, 39.6, 7, 6)),
  ],
};

const pagoda: Drawing = {
  material: 'plaster',
  draw: () => [
    accent(finial(0, 72, 16), stack(rect(0, 78, 3.6, 0.9), 4, 1.9)),
    addShade(wall(steps(0, 0, 52, 2, 2, 8), steps(0, 4, 30, 12.6, 5, 4))),
    opening(
      generate(5, (index) => [
        ...rect(0, 12 + index * 13, 33 - index * 4, 2.4),
        ...repeat(rect(0, 5 + index * 13, 3.6 - index * 0.4, 8), 3, 10 - index * 1.6),
      ]),
    ),
    addShade(
      roof(
        generate(5, (index) =>
          curvedRoof(0, 14 + index * 13, 62 - index * 6.4, index === 4 ? 8 : 6.4, index === 4 ? 2 : 25 - index * 4),
        ),
      ),
    ),
  ],
};

const japaneseCastle: Drawing = {
  material: 'plaster',
  draw: () => [
    addShade(wall(symmetricPath('M0 20H40Q43 7 52 0'), rect(0, 20, 76, 13), rect(0, 38, 56, 12), rect(0, 55, 34, 14))),
    shade(symmetricPath('M0 20H40Q43 7 52 0'), rect(0, 30, 76, 2), rect(0, 47, 56, 2), rect(0, 66, 34, 2)),
    addShade(roof(curvedRoof(0, 32, 96, 8, 56), curvedRoof(0, 49, 74, 8, 34), curvedRoof(0, 68, 52, 13, 24))),
    roof(mirror(spire(19, 34, 28, 13)), spire(0, 51, 32, 13)),
    wall(mirror(gable(19, 35.4, 13, 6)), gable(0, 52.4, 15, 6.4)),
    opening(
      repeat(rect(0, 23.6, 3, 4.6), 8, 8.6),
      repeat(rect(0, 42, 2.6, 4), 3, 5),
      mirror(repeat(rect(10, 61, 2.6, 4), 2, 4.6)),
      rect(0, 0, 10, 12),
    ),
    accent(mirror(path('M8 81H12Q15 85 10 87Q11 83 8 81Z'))),
    line(mirror(masonry(18, 10), masonry(34, 3))),
  ],
};

const torii: Drawing = { material: 'stone', foreground: 'trail', draw: drawTorii };

const gate: Drawing = {
  material: 'stone',
  foreground: 'plaza',
  draw: () => [
    opening(rect(0, 28, 58, 15), rect(0, 49, 40, 8)),
    addShade(roof(repeat(rect(0, 28, 2.4, 14), 7, 9.4), curvedRoof(0, 41, 86, 9, 42), curvedRoof(0, 55, 68, 16, 32))),
    wall(trapezoid(0, 0, 116, 28, 108), battlement(0, 27, 108, 5, 18)),
    shade(polygon(44, 0, 58, 0, 54, 28, 42, 28), rect(0, 25.6, 108, 1.4)),
    opening(arch(0, 0, 16, 22), mirror(arch(28, 0, 11, 16))),
    line(drawRoofRibs(41, 86, 9, 42), drawRoofRibs(55, 68, 16, 32), mirror(masonry(45, 6))),
    accent(rect(0, 70, 34, 1.8), mirror(gable(16, 71, 3, 4)), rect(0, 50.4, 10, 4)),
  ],
};

export const EAST_ASIAN_DRAWINGS = {
  'timber-hall': [singleEaveHall, doubleEaveHall],
  pagoda: [pagoda],
  'japanese-castle': [japaneseCastle],
  torii: [torii],
  'asian-gate': [gate],
} satisfies DrawingsByKind;
