import {
  accent,
  addShade,
  copyLayers,
  foliage,
  line,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  boulder,
  circle,
  ellipse,
  gable,
  horizontal,
  pointedDome,
  polygon,
  rect,
  slab,
  steps,
  trapezoid,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, repeat, stack, subtract } from '@/lib/artwork/geometry/transforms';
import { drawPharaoh, drawStairway } from '@/lib/artwork/parts/ancient';
import { drawTracery } from '@/lib/artwork/parts/european';
import { drawTree } from '@/lib/artwork/scene/trees';

const templePyramid: Drawing = {
  material: 'stone',
  draw: () => [
    addShade(
      wall(
        generate(7, (index) => trapezoid(0, index * 7, 122 - index * 13.4, 7, 116 - index * 13.4)),
        rect(0, 49, 27, 17),
      ),
    ),
    shade(generate(7, (index) => rect(0, 4.4 + index * 7, 117 - index * 13.4, 1.2))),
    roof(rect(0, 60, 29, 1.6), rect(0, 65, 30, 2.4)),
    opening(repeat(rect(0, 49, 4.4, 8.4), 3, 7)),
    drawStairway(22, 49, 12),
  ],
};

const platformPyramid: Drawing = {
  material: 'sandstone',
  draw: () => [
    addShade(wall(generate(4, (index) => trapezoid(0, index * 14, 120 - index * 29, 14, 112 - index * 29)))),
    roof(generate(4, (index) => rect(0, 12.4 + index * 14, 114 - index * 29, 2))),
    shade(generate(3, (index) => repeat(rect(0, 3 + index * 14, 3, 7), 12 - index * 3, 9))),
    opening(trapezoid(0, 42, 8, 10, 6.4)),
    drawStairway(18, 42, 10),
    foliage(drawTree('shrub', -47, 14.4, 5), drawTree('shrub', 50, 0, 8)),
  ],
};

const roofCombPyramid: Drawing = {
  material: 'rock',
  draw: () => [
    copyLayers(
      [
        addShade(
          wall(
            generate(5, (index) => trapezoid(0, index * 9, 88 - index * 11, 9, 82 - index * 11)),
            rect(0, 45, 32, 10),
          ),
        ),
        roof(
          generate(5, (index) => rect(0, 7.4 + index * 9, 84 - index * 11, 1.6)),
          trapezoid(0, 55, 36, 8, 26),
          subtract(rect(0, 63, 20, 13), stack(repeat(rect(0, 65, 2.4, 3.4), 4, 4.4), 2, 5.4)),
        ),
        opening(repeat(rect(0, 45, 5, 8), 3, 9)),
        drawStairway(18, 45, 12),
      ],
      [-16, 0, 1.06],
      [47, 0, 0.42],
    ),
    foliage(drawTree('shrub', 28, 0, 9)),
  ],
};

const pyramid: Drawing = {
  material: 'earth',
  foreground: 'field',
  draw: () => [
    addShade(roof(gable(36, 0, 56, 42))),
    addShade(wall(gable(-6, 0, 108, 72))),
    line(path('M-48 9H-22M-8 9H20M-38 18H-4M10 18H30M-36 27H-20M-10 27H18M-26 36H2M-22 45H-8M0 45H12M-17 54H4')),
    addShade(wall(gable(-48, 0, 30, 19))),
    opening(gable(-14, 12, 5, 6)),
  ],
};

const pylonTemple: Drawing = {
  material: 'sandstone',
  foreground: 'plaza',
  draw: () => [
    wall(rect(0, 0, 30, 38), mirror(trapezoid(35, 0, 52, 54, 42))),
    shade(polygon(-9, 0, -14, 54, -18, 54, -14, 0), polygon(61, 0, 56, 54, 51, 54, 54, 0), mirror(rect(35, 51, 42, 3))),
    roof(mirror(trapezoid(35, 54, 42, 4.4, 47)), trapezoid(0, 37, 27, 5, 31)),
    opening(
      rect(0, 0, 12, 28),
      mirror(repeat(trapezoid(35, 0, 3, 32, 2), 2, 22), repeat(rect(35, 41, 3.4, 3.4), 2, 22)),
    ),
    accent(circle(0, 32.6, 2.2), mirror(polygon(2, 34, 10, 34, 8, 32, 2, 31))),
    shade(
      mirror(
        circle(35, 32, 2.4),
        path(
          'M34 34L37 41L38.6 39L37.4 33ZM31 29H39L41 20H39.4L37.6 25L37 20L40 7H37.6L35 16L32 7H29.4L33 21L32.6 26L28 23L27 24.6Z',
        ),
      ),
    ),
    line(mirror(horizontal(35, 5, 50), horizontal(35, 48, 42))),
  ],
};

const colossus: Drawing = {
  material: 'earth',
  draw: () => [copyLayers(drawPharaoh(), [-24, 0, 1.04], [24, 0, 1.04])],
};

const sphinx: Drawing = {
  material: 'earth',
  foreground: 'field',
  draw: () => [
    addShade(roof(gable(20, 0, 88, 70))),
    wall(path('M-62 0V5Q-61 9 -55 9H-36Q-39 22 -34 34H-10Q-4 27 10 27H30Q50 28 52 10V0Z')),
    shade(path('M-10 34Q-18 22 -12 10L-20 4H-60V0H52V10Q50 4 40 6H20Q14 12 20 20Q2 12 -4 29Z')),
    addShade(accent(path('M-35 58Q-30 66 -20 63Q-11 58 -6 38L-18 35L-21 24H-28V38Z'))),
    wall(path('M-35 58L-36 52L-38.6 47.6L-36.4 46.6L-37 44L-35.4 39.6L-32 39L-33 33H-27L-24 44V52L-27 57Z')),
    line(
      path(
        'M-23 58L-16 59M-23 53H-12.6M-23 48H-10.6M-24 43H-9M-26 38H-14M-58 0V4M-54 0V4M-36.4 43.4H-33M20 6Q16 20 32 22M-4 14H12M0 20H14',
      ),
    ),
    opening(ellipse(-32.4, 52, 1.7, 0.8)),
  ],
};

const lion: Drawing = {
  material: 'earth',
  foreground: 'plaza',
  draw: () => [
    addShade(wall(steps(0, 0, 80, 4, 2, 10), rect(0, 8, 62, 10))),
    addShade(
      wall(path('M-24 20Q-25 25 -19 25L-18 50L2 56Q8 44 18 38Q28 31 24 20H-3Q-4 25 3 25Q-1 30 0 34L-8 37L-10 20Z')),
    ),
    wall(path('M22 22Q35 23 32 36Q30 42 33 45L31 46Q27 42 30 35Q32 26 22 25Z')),
    addShade(
      roof(
        rect(0, 17.6, 68, 2.6),
        path('M-20 74Q-14 82 -4 77Q4 74 4 66Q9 60 5 54Q6 47 -1 46Q-3 39 -9 41L-14 35L-18 42Q-25 46 -22 56Z'),
        pointedDome(32.6, 44, 5, 7),
      ),
    ),
    wall(
      path('M-12 72Q-20 75 -24 69L-31 65.6Q-32 61 -29 59.6L-28 56Q-20 53 -14 58Q-10 64 -12 72Z'),
      circle(-10.6, 72, 2.6),
    ),
    opening(ellipse(-21.6, 67.4, 1.4, 0.8), polygon(-31.4, 65.6, -28.4, 66.4, -30.6, 62.6)),
    line(path('M-29 59.6L-22 60M3 25Q4 37 15 35M-14 22V34M-4 70Q0 63 -4 57M-10 53Q-7 49 -10 45')),
  ],
};

const stele: Drawing = {
  material: 'rock',
  draw: () => [
    addShade(roof(slab(-35, 0, 15, 40), slab(34, 0, 14, 28))),
    wall(path('M-17 0L-14 72L-6 82L10 84L16 74L19 0Z')),
    shade(path('M12 0L10 72V84L16 74L19 0Z')),
    roof(
      subtract(circle(-2, 66, 8), circle(-2, 66, 6.4)),
      drawTracery(-2, 66, 6.4),
      stack(rect(-2, 8, 22, 1.4), 2, 45),
      subtract(
        stack(repeat(boulder(-2, 12, 9, 8.4), 2, 10.6), 4, 10),
        stack(repeat(circle(-3, 17, 1.8), 2, 10.6), 4, 10),
      ),
    ),
    foliage(drawTree('shrub', -22, 0, 7), drawTree('shrub', 22, 0, 5)),
  ],
};

export const ANCIENT_DRAWINGS = {
  'step-pyramid': [templePyramid, platformPyramid, roofCombPyramid],
  pyramid: [pyramid],
  'pylon-temple': [pylonTemple],
  colossus: [colossus],
  sphinx: [sphinx],
  lion: [lion],
  stele: [stele],
} satisfies DrawingsByKind;
