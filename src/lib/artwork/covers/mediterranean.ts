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
  wrapLayers,
} from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import {
  arch,
  circle,
  column,
  ellipse,
  gable,
  horizontal,
  horseshoeArch,
  masonry,
  pointedArch,
  pointedDome,
  polygon,
  rect,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawPortico, drawTown } from '@/lib/artwork/parts/european';
import type { Cover } from '@/lib/artwork/scene/setting';
import { drawTree } from '@/lib/artwork/scene/trees';

const colosseum: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'morning',
    sun: [-88, 74],
    backdrop: 'hills',
    foreground: 'plaza',
    trees: 'pine',
    colors: { roof: '#bf5f42', ground: '#d29468', foliage: '#3b5e48', ridge: '#6f8f88' },
  },
  draw: () => [
    wrapLayers(
      [
        roof(path('M-10 0H90V46H70V50H50L48 54H30 10 -10Z')),
        wall(path('M-90 0H90V35H70 50 30 18L14 42L9 54H5L-1 76H-15 -30 -45 -60 -75 -90Z')),
        shade(
          path('M38 0H90V46H70V50H50L48 54H38Z'),
          stack(repeat(rect(-45, 16, 10, 1.6), 9, 10), 3, 18),
          repeat(rect(20, 16, 10, 1.6), 4, 10),
          repeat(rect(-46, 72, 11, 1.4), 8, 11),
        ),
        opening(
          stack(repeat(arch(0, 1.4, 6, 12.6), 17, 10), 2, 18.4),
          repeat(arch(-40, 38, 6, 12.4), 9, 10),
          repeat(rect(-40, 60, 3, 4.4), 4, 20),
          repeat(arch(45, 39, 3.6, 7), 6, 10),
        ),
        line(
          repeat(vertical(-45, 0, 72), 9, 10),
          repeat(vertical(45, 0, 34), 9, 10),
          repeat(horizontal(0, 18.4, 10), 18, 10),
          stack(repeat(horizontal(-40, 36.4, 10), 9, 10), 2, 18),
        ),
      ],
      74,
    ),
  ],
};

const acropolis: Cover = {
  material: 'stone',
  setting: {
    timeOfDay: 'noon',
    sun: [-76, 80],
    backdrop: 'coast',
    foreground: 'field',
    trees: 'cypress',
    colors: { wall: '#fdf0d6', roof: '#d19a68', ground: '#bdb06c', foliage: '#46664c' },
  },
  draw: () => [
    opening(polygon(26, 33, 58, 33, 58, 55, 26, 63)),
    wall(
      generate(7, (index) => column(31 + index * 4.4, 33, 2.6, 29 - index * 1.15)),
      polygon(26, 62, 60, 54, 60, 60, 28, 70),
      rect(44, 28, 38, 5.4),
    ),
    shade(polygon(27, 28, 63, 28, 60, 34, 60, 60, 28, 70)),
    copyLayers(drawPortico(8), [-8, 28, 0.82], [-63, 24, 0.24]),
    roof(path('M-90 0L-80 12L-77 24H-52L-50 28H68L74 17L82 12L90 0Z')),
    wall(path('M-77 24H-52L-50 28H68L71 20L44 18L30 21L4 17L-22 20L-48 16L-78 18Z')),
    shade(
      path('M44 28H68L74 17L82 12L90 0H52L44 18ZM-48 16L-40 0H-28L-36 10ZM4 17L8 0H24L14 8ZM-78 18L-70 0H-62Z'),
      rect(9, 26.6, 118, 1.4),
    ),
    line(repeat(vertical(8, 21, 5), 12, 9.6)),
    addShade(
      foliage(
        drawTree('shrub', -54, 0, 11),
        drawTree('shrub', -10, 0, 9),
        drawTree('shrub', 42, 0, 12),
        drawTree('cypress', 24, 0, 22),
        drawTree('cypress', -28, 0, 19),
      ),
    ),
  ],
};

const alhambra: Cover = {
  material: 'sandstone',
  setting: {
    timeOfDay: 'dawn',
    sun: [-70, 70],
    isMirrored: true,
    backdrop: 'mountains',
    foreground: 'pool',
    trees: 'cypress',
    colors: {
      wall: '#fdebd0',
      accent: '#e39a66',
      roof: '#ad5238',
      ground: '#dba47c',
      foliage: '#3a5f48',
      ridge: '#80658a',
    },
  },
  draw: () => [
    addShade(accent(rect(0, 36, 58, 38), repeat(pointedArch(0, 73, 4.4, 7), 8, 7.66))),
    opening(repeat(arch(0, 59, 3.6, 7.4), 5, 9.6)),
    wall(rect(0, 0, 124, 37)),
    roof(trapezoid(0, 37, 128, 7, 118)),
    addShade(wall(mirror(rect(66, 0, 18, 46))), roof(mirror(gable(66, 46, 23, 9)))),
    shade(rect(0, 34.6, 114, 2.4), arch(0, 0, 19, 30), mirror(repeat(arch(33.6, 0, 13, 24), 3, 15))),
    shade(arch(0, 0, 19, 30), mirror(repeat(arch(33.6, 0, 13, 24), 3, 15))),
    roof(mirror(repeat(rect(33.6, 0, 13, 7), 3, 15))),
    opening(
      horseshoeArch(0, 0, 12, 21),
      mirror(repeat(horseshoeArch(66, 32, 3.6, 8), 2, 5.4), horseshoeArch(66, 0, 8, 16)),
    ),
    line(
      mirror(
        repeat(vertical(33.6, 17, 17), 4, 15),
        repeat(polygon(33.6, 26, 36.1, 29.6, 33.6, 33.2, 31.1, 29.6), 9, 5),
      ),
      masonry(-18, 48),
      masonry(14, 49),
    ),
  ],
};

const florenceCathedral: Cover = {
  material: 'plaster',
  setting: {
    timeOfDay: 'afternoon',
    sun: [-92, 62],
    backdrop: 'hills',
    foreground: 'plaza',
    drawScenery: drawTown,
    colors: { roof: '#c4532d', ground: '#c48d6c', foliage: '#4c6f5c', ridge: '#8a6672' },
  },
  draw: () => [
    addShade(wall(rect(-18, 0, 60, 33)), roof(rect(-18, 33, 60, 6), rect(-18, 19, 60, 3.4))),
    moveLayers(
      [
        addShade(wall(rect(0, 0, 48, 46)), roof(symmetricPath('M0 76H3.6C15 72 23 60 23 46'))),
        wall(
          mirror(
            path(
              'M9 46Q9 66 1.4 76H2.8Q10.6 66 10.6 46ZM22.4 46C22.4 60 14.6 71.6 3 75.6L3.6 76.6C15.6 72.4 23.8 60 23.8 46Z',
            ),
          ),
          rect(0, 75, 9, 2),
          rect(0, 76, 6, 8),
          gable(0, 84, 7.4, 5),
          rect(0, 44.6, 51, 2.2),
        ),
        accent(circle(0, 89.6, 1.3)),
        addShade(
          wall(rect(0, 0, 26, 20), mirror(rect(22, 0, 17, 17))),
          roof(pointedDome(0, 20, 26, 12), mirror(pointedDome(22, 17, 17, 10))),
        ),
        opening(
          circle(0, 38.6, 3),
          mirror(ellipse(17, 38.6, 2.2, 3), arch(22, 4, 3, 9)),
          repeat(arch(0, 77.6, 1.2, 5), 2, 2.6),
          repeat(arch(0, 4, 3.2, 11), 3, 8),
        ),
        line(mirror(vertical(10, 31, 13)), horizontal(0, 33, 48), horizontal(0, 44.4, 48)),
      ],
      24,
      0,
    ),
    addShade(wall(rect(-46, 0, 15, 72), rect(-46, 72, 18, 4))),
    foliage(stack(rect(-46, 13, 15, 1.2), 5, 14.4)),
    opening(
      pointedArch(-46.6, 59, 5, 10.6),
      stack(repeat(pointedArch(-46.4, 31, 2.4, 8.4), 2, 5.4), 2, 14.4),
      repeat(circle(-19, 27.6, 2.2), 3, 12),
      repeat(pointedArch(-22, 4, 3, 11), 3, 10),
    ),
  ],
};

export const MEDITERRANEAN_COVERS = {
  colosseum,
  'acropolis-of-athens': acropolis,
  alhambra,
  'florence-cathedral': florenceCathedral,
};
