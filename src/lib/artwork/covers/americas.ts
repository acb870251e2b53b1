import { accent, addShade, copyLayers, foliage, line, opening, roof, shade, wall } from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import { arch, cross, horizontal, polygon, rect, steps, trapezoid } from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, stack } from '@/lib/artwork/geometry/transforms';
import { drawStairway } from '@/lib/artwork/parts/ancient';
import { drawCourses } from '@/lib/artwork/parts/european';
import type { Cover } from '@/lib/artwork/scene/setting';
import { drawTree } from '@/lib/artwork/scene/trees';

const machuPicchu: Cover = {
  material: 'stone',
  setting: {
    timeOfDay: 'dawn',
    sun: [-48, 84],
    backdrop: 'mountains',
    foreground: 'terraces',
    colors: { roof: '#9dbb58', foliage: '#3d7660', accent: '#c9963f', ground: '#86a850', ridge: '#487f82' },
  },
  draw: () => [
    foliage(
      path(
        'M-88 0L-62 32L-50 39L-40 54Q-35 58 -30 51L-18 38L-6 48L4 72Q10 90 20 90Q28 88 33 74L44 58L50 42L68 24L90 0Z',
      ),
    ),
    shade(
      path(
        'M20 90Q28 88 33 74L44 58L50 42L68 24L90 0H30L24 34L28 48L20 62L23 74ZM-35 56L-30 51L-18 38L-14 20H-34L-31 36L-37 45Z',
      ),
      path('M6 62L10 52L6 40L2 46Z'),
    ),
    addShade(wall(generate(5, (index) => trapezoid(-index * 3, index * 5.6, 160 - index * 21, 5.6, 157 - index * 21)))),
    roof(generate(5, (index) => trapezoid(-index * 3, 3.2 + index * 5.6, 159 - index * 21, 2.6, 154 - index * 21))),
    copyLayers(
      [
        addShade(wall(polygon(-7, 0, 7, 0, 6.4, 7, 0, 14, -6.4, 7), rect(12, 0, 11, 6.4))),
        opening(trapezoid(-1, 0, 3.2, 5.4, 2.2), rect(11, 2, 1.8, 2.6)),
      ],
      [-38, 28, 0.9],
      [-16, 28, 0.7],
      [14, 28, 0.85],
      [36, 16.8, 0.85],
      [12, 11.2, 1],
    ),
    addShade(wall(rect(-50, 11, 18, 8)), accent(trapezoid(-50, 19, 22, 9, 13))),
    opening(repeat(trapezoid(-51, 12.4, 2.8, 4.6, 2), 3, 5)),
    wall(polygon(-20, 0, -11, 0, -4, 28, -9, 28)),
    line(generate(11, (index) => horizontal(-15 + index * 0.78, 1.6 + index * 2.4, 8 - index * 0.32))),
  ],
};

const brasiliaCathedral: Cover = {
  material: 'plaster',
  setting: {
    timeOfDay: 'noon',
    sun: [-66, 74],
    isMirrored: true,
    backdrop: 'hills',
    foreground: 'plaza',
    trees: 'palm',
    colors: { roof: '#246f8f', accent: '#5fc0bd', ground: '#c9c3ae', foliage: '#2f6b66', ridge: '#6aa0b0' },
  },
  draw: () => {
    const rib = (spread: number) => {
      const [base, waist, tip] = [spread * 64, spread * 15, spread * 27];
      const left = `M${base - 0.9} 0Q${waist - 2} 30 ${waist - 1.7} 52Q${waist - 1.4} 64 ${tip} 78`;
      return path(`${left}Q${waist + 1.8} 63 ${waist + 1.7} 52Q${waist + 3} 31 ${base + 0.9} 0Z`);
    };
    return [
      addShade(roof(symmetricPath('M0 56H15V52Q15 30 64 0'))),
      accent(path('M-44 12Q-20 24 0 15Q20 8 36 19L42 14Q20 2 0 10Q-20 18 -50 8Z')),
      line(drawCourses(0, 0, 120, 30, 48)),
      wall(
        [-1, -0.82, -0.52, -0.18, 0.18, 0.52, 0.82, 1].flatMap(rib),
        rect(0, 54, 32, 2.4),
        cross(0, 72, 18),
        rect(0, 56, 0.8, 17),
      ),
      opening(trapezoid(0, 0, 14, 4, 12)),
    ];
  },
};

const tikal: Cover = {
  material: 'stone',
  setting: {
    timeOfDay: 'afternoon',
    sun: [-52, 66],
    isMirrored: true,
    backdrop: 'forest',
    foreground: 'field',
    trees: 'broadleaf',
    drawScenery: () => [
      copyLayers(
        [addShade(roof(steps(0, 0, 44, 8, 5, 6), trapezoid(0, 40, 15, 13, 10))), opening(rect(0, 33, 4, 6))],
        [-98, 4, 1],
        [92, 4, 0.9],
      ),
      foliage(drawTree('shrub', -98, 0, 26), drawTree('shrub', 94, 0, 24)),
    ],
    colors: { wall: '#e6d8b8', roof: '#8f9474', ground: '#7fa854', foliage: '#2b6648', ridge: '#3a7d5c' },
  },
  draw: () => [
    addShade(
      wall(
        generate(9, (index) => trapezoid(0, index * 6.2, 88 - index * 6.8, 6.2, 84 - index * 6.8)),
        rect(0, 55.8, 25, 14),
        symmetricPath('M0 90H5L7.4 86L8 80H9.4L10.4 69.8'),
      ),
    ),
    shade(
      generate(9, (index) => rect(0, index * 6.2, 87 - index * 6.8, 1.4)),
      stack(repeat(rect(0, 72.4, 2.4, 3), 3, 4), 3, 4.8),
    ),
    roof(rect(0, 65.6, 27, 1.6), rect(0, 69, 25, 1.4)),
    opening(rect(0, 56, 6, 8)),
    drawStairway(17, 56, 9),
    addShade(wall(mirror(arch(30, 0, 5, 10), arch(20, 0, 4, 7)))),
    foliage(drawTree('shrub', -44, 0, 9), drawTree('shrub', 45, 0, 7)),
  ],
};

export const AMERICAS_COVERS = { 'machu-picchu': machuPicchu, 'brasilia-cathedral': brasiliaCathedral, tikal };
