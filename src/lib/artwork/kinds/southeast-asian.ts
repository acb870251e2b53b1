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
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import {
  arch,
  circle,
  column,
  horizontal,
  pointedArch,
  pointedDome,
  rect,
  steps,
} from '@/lib/artwork/geometry/primitives';
import { mirror, move, repeat } from '@/lib/artwork/geometry/transforms';
import { drawStairway } from '@/lib/artwork/parts/ancient';
import { drawChedi, drawPrang } from '@/lib/artwork/parts/asian';

const tripleTowerTemple: Drawing = {
  material: 'stone',
  draw: () => [
    copyLayers(drawPrang(), [0, 9, 1.28], [-34, 9, 0.95], [34, 9, 0.95]),
    addShade(wall(steps(0, 0, 116, 5, 2, 12))),
    roof(rect(0, 4.4, 117, 1.2), rect(0, 9, 106, 1.2)),
    drawStairway(14, 11, 10),
  ],
};

const singleTowerTemple: Drawing = {
  material: 'sandstone',
  draw: () => [
    addShade(wall(rect(0, 5, 96, 14), rect(0, 5, 64, 22))),
    roof(mirror(path('M30 19H50L51 26L47 24H30ZM14 26H34L35 35L31 32H14Z'))),
    opening(mirror(repeat(rect(25, 11, 1.6, 9), 3, 3), repeat(rect(40, 9, 1.6, 7), 3, 3))),
    moveLayers(drawPrang(), 0, 4, 1.38),
    addShade(wall(steps(0, 0, 112, 3, 2, 8))),
    line(horizontal(0, 3, 104), horizontal(0, 6, 96)),
    drawStairway(13, 7, 10),
  ],
};

const bellStupa: Drawing = {
  material: 'stone',
  draw: () => [copyLayers(drawChedi(), [-43, 0, 0.7], [43, 0, 0.7], [0, 0, 1.25])],
};

const terracedStupa: Drawing = {
  material: 'plaster',
  draw: () => [
    copyLayers(drawChedi(accent), [0, 16, 1.02], [-33, 16, 0.36], [33, 16, 0.36], [-49, 8, 0.3], [49, 8, 0.3]),
    addShade(wall(steps(0, 0, 114, 8, 2, 30))),
    roof(rect(0, 7, 116, 1.6), rect(0, 15, 86, 1.6)),
    opening(mirror(repeat(pointedArch(33, 1.4, 2.6, 4.4), 6, 7.6))),
    drawStairway(13, 17, 8),
  ],
};

const thaiHall: Drawing = {
  material: 'plaster',
  draw: () => [
    addShade(wall(steps(0, 0, 96, 2.5, 2, 8), rect(0, 5, 76, 26))),
    opening(rect(0, 5, 44, 28), mirror(pointedArch(30, 9, 5, 11))),
    addShade(roof(symmetricPath('M0 78Q9 54 24 42L23 40Q30 32 40 28L39 26Q46 21 54 19L40 19L22 30H0'))),
    wall(repeat(column(0, 5, 3.4, 27), 4, 13.4), symmetricPath('M0 68Q8 47 22 35V32H0')),
    accent(
      symmetricPath('M0 62Q6 46 17 35H0'),
      pointedArch(0, 5, 7, 19),
      path('M-1 76Q2 81 0 88Q5 81 1 76Z'),
      mirror(
        ...[
          [24, 41],
          [40, 27],
          [53, 19],
        ].map(([x = 0, y = 0]) => move(path('M-2 0Q5 -1 4 9Q2 3 -2 2Z'), x, y)),
      ),
    ),
    line(circle(0, 42, 3.6), path('M0 46V55M-4 40L-11 37M4 40L11 37')),
  ],
};

const buddha: Drawing = {
  material: 'stone',
  foreground: 'plaza',
  draw: () => [
    roof(circle(0, 68, 18), arch(0, 8, 62, 56)),
    addShade(wall(steps(0, 0, 88, 4, 2, 10))),
    addShade(
      accent(
        symmetricPath(
          'M0 82Q4 82 4.4 77.6Q9.4 76 9.4 69H10.6V59H8.4Q7 57 5 56V54Q10 52 16 51Q21 49 22 41L25 26Q36 23 35 16Q34 11 26 11H0',
        ),
      ),
    ),
    shade(mirror(path('M14 41L12.6 28L17.6 27Z')), symmetricPath('M0 82Q4 82 4.4 77.6Q9.4 76 9.4 69Q5 72.4 0 72')),
    wall(repeat(pointedDome(0, 7.6, 9.4, 7), 8, 9)),
    line(
      mirror(path('M1.8 66Q4 64.6 6.2 66M1.4 68Q4 69.6 6.8 68M24 26Q14 19 0 20M13 27Q7 24 0 24.6')),
      path('M-2 59.6Q0 58.8 2 59.6M-1.2 62H1.2M-5 56Q0 53.6 5 56M11 52Q4 38 -12 35M15 50Q8 35 -11 31'),
    ),
  ],
};

export const SOUTHEAST_ASIAN_DRAWINGS = {
  'tower-temple': [tripleTowerTemple, singleTowerTemple],
  stupa: [bellStupa, terracedStupa],
  'thai-hall': [thaiHall],
  buddha: [buddha],
} satisfies DrawingsByKind;
