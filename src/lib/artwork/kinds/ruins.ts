import {
  addShade,
  copyLayers,
  foliage,
  line,
  moveLayers,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
  type Layer,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arch,
  circle,
  column,
  ellipse,
  gable,
  horizontal,
  masonry,
  pointedDome,
  polygon,
  rect,
  slab,
  steps,
  trapezoid,
  vertical,
} from '@/lib/artwork/geometry/primitives';
import { generate, mirror, move, repeat, rotate, subtract } from '@/lib/artwork/geometry/transforms';
import { drawStairway } from '@/lib/artwork/parts/ancient';
import { drawTree } from '@/lib/artwork/scene/trees';

const brokenArch: Drawing = {
  material: 'rock',
  draw: () => [
    roof(path('M14 0V38H24V34H33V27H41V20H52V12H58V0Z')),
    wall(
      subtract(
        path('M-56 0V17H-50V28H-45V47L-40 50V62H-32V68H-17L-13 64H-2V59H9L12 52H18V39L23 36V23H31V14H40V0Z'),
        arch(-7, 0, 25, 44),
        arch(-33, 38, 7, 15),
      ),
    ),
    roof(generate(9, (index) => move(rotate(trapezoid(0, 12.4, 4.2, 5.6, 5.8), index * 21 - 84), -7, 31.5))),
    shade(path('M12 52H18V39L23 36V23H31V14H40V0H14V30L12 34Z'), rect(-21, 0, 3, 30)),
    line(masonry(-41, 16), masonry(-31, 5), masonry(-22, 55), masonry(22, 7)),
    addShade(wall(slab(48, 0, 12, 6), slab(46, 6, 7, 4))),
    foliage(drawTree('shrub', -49, 0, 9), drawTree('shrub', -25, 67.5, 4), drawTree('shrub', 33, 0, 6)),
  ],
};

const brokenTower: Drawing = {
  material: 'rock',
  draw: () => [
    wall(subtract(path('M-16 0V44H-2V40H12L16 43H27V35H37V26H45L49 15H58V0Z'), repeat(arch(10, 16, 7, 16), 3, 13))),
    shade(path('M-16 0V44H-9L-4 0Z')),
    roof(path('M-42 50V72H-29V69H-21V64H-14.4V50Z'), rect(18, 10, 66, 1.4)),
    wall(path('M-48 0L-45 76H-39V70H-35V62L-29 58V54H-22V58H-14L-12 0Z')),
    shade(polygon(-22, 0, -22, 58, -14, 58, -12, 0)),
    opening(arch(-31, 0, 10, 17), arch(-35, 37, 4, 10)),
    line(masonry(-38, 23), masonry(-23, 41), masonry(38, 13), masonry(8, 2), path('M-29 54L-27 48L-29 44')),
    foliage(drawTree('shrub', -51, 0, 9), drawTree('shrub', 30, 0, 7), drawTree('shrub', 21, 42.6, 4)),
  ],
};

const excavatedWalls: Drawing = {
  material: 'earth',
  draw: () => [
    wall(
      subtract(
        path('M-44 0V30H-38V38H-24V33H-14V26H-4V42L4 52L9 53L17 63L26 53V46H33V36H42V26H48V0Z'),
        arch(16, 33, 8, 15),
      ),
    ),
    shade(path('M-44 0V30H-38V38H-24V33H-14V26H-4V0ZM26 46H33V36H42V26H48V0H28Z')),
    opening(trapezoid(14, 0, 13, 23, 11), rect(-29, 20, 5, 8)),
    roof(rect(14, 23, 19, 4), rect(-29, 28, 9, 2)),
    wall(path('M-61 0V7H-55V13H-46V17H-33V12H-21V8H-10V5H0V0ZM26 0V6H34V11H42V15H52V8H60V0Z')),
    line(masonry(-48, 3), masonry(-29, 2), masonry(44, 1.5), masonry(33, 24), masonry(4, 29)),
    foliage(drawTree('shrub', -34, 0, 6), drawTree('shrub', -32, 37.6, 4)),
  ],
};

const columnRuins: Drawing = {
  material: 'rock',
  draw: () => [
    addShade(
      wall(
        repeat(column(-25, 6, 8.6, 54), 3, 18),
        path('M7 6L7.6 42L11 39L14.6 36L15.4 6ZM25 6L25.4 21L30 25L33 24L33.4 6Z'),
        column(46, 6, 8.6, 54),
      ),
    ),
    wall(steps(0, 0, 118, 3, 2, 8), path('M-50 60V72H-53V75L-26 83L-23 77L-14 75L-9 68L-1 66V60Z')),
    roof(repeat(rect(-31, 66.5, 3, 5), 6, 6.6)),
    line(
      repeat(repeat(vertical(-25, 8, 46), 2, 3), 3, 18),
      repeat(vertical(46, 8, 46), 2, 3),
      repeat(vertical(11, 8, 27), 2, 3),
      horizontal(-26, 65.6, 48),
      horizontal(-32, 73, 38),
      horizontal(0, 3, 110),
    ),
  ],
};

/** A strangler fig whose roots straddle a doorway, 66 wide and 88 high. */
function drawFigTree(): Layer[][] {
  const crown = [
    [-19, 73, 12],
    [19, 72, 13],
    [-7, 80, 13],
    [10, 80, 12],
    [0, 73, 14],
  ] as const;
  return [
    addShade(
      wall(
        path(
          'M-23 0Q-15 10 -16 22Q-15 32 -6 38Q-3 52 -7 62L-15 70H-9L-1 62L7 71H12L5 60Q3 48 6 38Q15 32 15 20Q16 8 25 0H17Q11 8 10 21L9 0H5Q7 18 -1 25Q-9 22 -8 0H-12L-11.4 18Q-13 6 -17 0Z',
        ),
      ),
    ),
    foliage(crown.flatMap(([x, y, radius]) => ellipse(x, y, radius, radius * 0.56))),
  ];
}

const overgrownGallery: Drawing = {
  material: 'rock',
  draw: () => [
    addShade(roof(path('M-58 0V24L-52 32H-44V40H-40V48H-34V55H-22V50H-15V40H-10V32H38L43 25H50V14H58V0Z'))),
    wall(
      rect(-4, 22, 108, 2),
      rect(-27, 38, 36, 2),
      rect(-28, 47, 26, 1.6),
      rect(-27, 0, 17, 22),
      gable(-27, 24, 22, 11),
    ),
    opening(rect(-27, 0, 9, 17), repeat(rect(-48, 8, 2, 9), 3, 3.8), rect(19, 0, 11, 18)),
    line(masonry(-8, 9), masonry(48, 4)),
    moveLayers(drawFigTree(), 20, 0),
    foliage(drawTree('shrub', -52, 0, 7), drawTree('shrub', 54, 0, 8), drawTree('shrub', -48, 31, 5)),
  ],
};

const overgrownPlatform: Drawing = {
  material: 'rock',
  draw: () => [
    addShade(foliage(drawTree('broadleaf', -38, 8, 58), drawTree('palm', 42, 6, 62))),
    addShade(
      wall(
        generate(4, (index) => trapezoid(0, index * 8, 108 - index * 18, 8, 103 - index * 18)),
        path('M-19 32V54H-12V62H2V57H9L13 50H19V32Z'),
      ),
    ),
    roof(
      generate(4, (index) => rect(0, 6.8 + index * 8, 104 - index * 18, 1.4)),
      rect(0, 47, 41, 1.8),
    ),
    opening(repeat(trapezoid(0, 32, 6.4, 11, 4.6), 3, 11)),
    drawStairway(18, 32, 12),
    foliage(
      drawTree('shrub', -44, 0, 17),
      drawTree('shrub', 42, 0, 14),
      drawTree('shrub', 29, 16, 11),
      drawTree('shrub', -25, 24, 8),
      drawTree('shrub', -14, 53, 6),
      path('M-19 55Q-23 46 -19 38Q-16 46 -16 55Z'),
    ),
  ],
};

const columnedStreet: Drawing = {
  material: 'earth',
  foreground: 'plaza',
  draw: () => [
    roof(subtract(path('M-20 0V36H-8V41H10V34H20V0Z'), arch(0, 0, 18, 29))),
    copyLayers(
      [
        addShade(wall(column(0, 4, 10, 70), rect(0, 0, 15, 4), rect(0, 74, 16, 3))),
        line(repeat(vertical(0, 6, 61), 3, 2.4)),
      ],
      [-52, 0, 1],
      [-35, 0, 0.78],
      [-22, 0, 0.6],
      [22, 0, 0.6],
      [35, 0, 0.78],
    ),
    addShade(wall(path('M47 4L47.6 34L52 31L56.4 38L57 4Z'), rect(52, 0, 15, 4))),
    foliage(drawTree('shrub', -42, 0, 5)),
  ],
};

const erodedPlatform: Drawing = {
  material: 'earth',
  draw: () => [
    addShade(roof(path('M8 0L12 44Q17 50 22 43L24 34H32L34 48Q40 53 44 45L48 22L56 19L61 0Z'))),
    wall(
      path('M-61 0L-56 19L-47 21L-43 38L-35 40L-32 57Q-24 61 -18 57L-14 52L-9 58L2 56L6 39L16 37L20 21L34 18L40 0Z'),
    ),
    shade(path('M-5 57.4L2 56L6 39L16 37L20 21L34 18L40 0H16L8 21L-2 38Z'), repeat(trapezoid(-18, 25, 4, 9, 3), 5, 9)),
    opening(trapezoid(-10, 0, 11, 16, 8), rect(-24, 45, 3.4, 6)),
    line(horizontal(-14, 21, 66), horizontal(-15, 39, 40), masonry(-42, 7), masonry(-26, 3), masonry(8, 8)),
  ],
};

const mudBrick: Drawing = {
  material: 'earth',
  draw: () => [
    addShade(wall(trapezoid(6, 0, 36, 58, 28), trapezoid(-24, 0, 30, 44, 26), trapezoid(33, 0, 24, 38, 21))),
    roof(
      repeat(gable(6, 58, 5.6, 5), 5, 5.6),
      repeat(circle(6, 51, 0.9), 6, 4.4),
      repeat(circle(-25, 39, 0.9), 5, 4.4),
    ),
    shade(path('M-38 22V27L45 25V22Z')),
    wall(rect(0, 0, 100, 22), repeat(pointedDome(0, 22, 4.4, 4), 14, 6)),
    addShade(wall(mirror(path('M40 0L43 33Q50 37 56 33L60 0Z')), trapezoid(0, 0, 24, 30, 20))),
    roof(mirror(repeat(gable(26, 13, 4.4, 4), 5, 5)), rect(0, 19, 14, 2)),
    opening(
      trapezoid(0, 0, 10, 19, 8),
      repeat(rect(5, 39, 2.6, 6), 3, 7),
      rect(-25, 30, 3, 5),
      mirror(rect(49, 21, 2.2, 5)),
    ),
  ],
};

const terraces: Drawing = {
  material: 'turf',
  foreground: 'field',
  draw: () => {
    const drawRetainingWall = (index: number) => {
      const [left, right, y] = [-62 + index * 12, 62 - index * 4.4, index * 9.4];
      const sag = index === 0 ? 0 : 7;
      const middle = (left + right) / 2;
      return path(
        `M${left} ${y}Q${middle} ${y - sag} ${right} ${y}L${right - 1} ${y + 5.4}Q${middle} ${y + 3 - sag * 0.6} ${left + 1} ${y + 5.4}Z`,
      );
    };
    return [
      roof(path('M-62 0L-61 5.4L0 54Q20 59 38 54L61 5.4L62 0Z')),
      wall(generate(6, drawRetainingWall), polygon(-12, 0, -3, 0, 19, 56, 14, 56)),
      shade(polygon(30, 56, 38, 54, 62, 5.4, 62, 0, 38, 0)),
      copyLayers(
        [addShade(wall(polygon(-8, 0, 8, 0, 7, 9, 0, 17, -7, 9))), opening(trapezoid(-1, 0, 4.4, 7.4, 3))],
        [12, 55, 1],
        [29, 55, 0.8],
      ),
      line(generate(18, (index) => horizontal(-6.6 + index * 1.29, 2 + index * 3, 8 - index * 0.2))),
    ];
  },
};

const road: Drawing = {
  material: 'turf',
  foreground: 'field',
  draw: () => [
    addShade(roof(path('M-62 0C-40 8 -22 42 8 42C34 42 46 10 62 0Z'))),
    wall(path('M-34 0C-24 12 12 16 10 25C8 31 -2 34 7 42H11C5 35 22 32 23 24C24 14 10 10 12 0Z')),
    line(
      path(
        'M-27 5H12M-16 10.4H16M-2 16H20M8 21H22M10 26H22M6 31H16M-16 0L-10 5M-2 0L2 5M-4 5L2 10.4M-17 5L-9 10.4M7 10.4L12 16M-3 10.4L4 16M13 16L16 21',
      ),
    ),
    addShade(foliage(drawTree('pine', -24, 22, 52), drawTree('cypress', 31, 26, 34), drawTree('cypress', 21, 37, 22))),
    addShade(wall(column(28, 0, 7, 17))),
  ],
};

export const RUIN_DRAWINGS = {
  ruins: [brokenArch, brokenTower, excavatedWalls],
  colonnade: [columnRuins, columnedStreet],
  'jungle-ruins': [overgrownGallery, overgrownPlatform],
  'mud-brick': [mudBrick, erodedPlatform],
  terraces: [terraces],
  road: [road],
} satisfies DrawingsByKind;
