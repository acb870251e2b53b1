import {
  addShade,
  foliage,
  line,
  moveLayers,
  opening,
  roof,
  shade,
  wall,
  type Drawing,
  type DrawingsByKind,
} from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import {
  arch,
  circle,
  column,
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
import { drawPrang } from '@/lib/artwork/parts/asian';
import { drawTree } from '@/lib/artwork/scene/trees';

const brokenArch: Drawing = {
  material: 'stone',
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
  material: 'stone',
  draw: () => [
    wall(subtract(path('M-16 0V44H-2V40H12L16 43H27V35H37V26H45L49 15H58V0Z'), repeat(arch(10, 16, 7, 16), 3, 13))),
    shade(path('M-16 0V44H-9L-4 0Z')),
    roof(path('M-38 50V68H-29V73H-20V66H-15V50Z'), rect(18, 10, 66, 2)),
    addShade(wall(path('M-48 0L-45 76H-39V70H-35V62L-29 58V54H-22V58H-14L-12 0Z'))),
    opening(arch(-31, 0, 10, 17), arch(-35, 37, 4, 10)),
    line(masonry(-38, 23), masonry(-23, 41), masonry(38, 13), masonry(8, 2), path('M-29 54L-27 48L-29 44')),
    foliage(drawTree('shrub', -51, 0, 9), drawTree('shrub', 30, 0, 7), drawTree('shrub', 21, 42.6, 4)),
  ],
};

const excavatedWalls: Drawing = {
  material: 'sandstone',
  draw: () => [
    wall(
      subtract(
        path('M-44 0V30H-38V38H-24V33H-14V26H-4V42L4 52L9 53L17 63L26 53V46H33V36H42V26H48V0Z'),
        arch(16, 33, 8, 15),
      ),
    ),
    shade(path('M-44 0V30H-38V38H-24V33H-14V26H-4V0ZM26 46H33V36H42V26H48V0H28Z')),
    opening(trapezoid(14, 0, 13, 23, 11), rect(-29, 20, 5, 8)),
    roof(rect(14, 23, 19, 4), path('M-60 12L-50 19H-12L-6 12ZM30 9L35 15H52L60 9Z')),
    wall(path('M-60 0V12H-40V15H-28V12H-6V6H0V0ZM26 0V5H30V9H60V0Z')),
    line(masonry(-48, 3), masonry(-20, 3), masonry(44, 1.5), masonry(33, 24), masonry(4, 29)),
    foliage(drawTree('shrub', -34, 0, 6), drawTree('shrub', -32, 37.6, 4)),
  ],
};

const columnRuins: Drawing = {
  material: 'stone',
  draw: () => [
    addShade(
      wall(
        repeat(column(-25, 6, 8.6, 54), 3, 18),
        path('M7 6L7.6 42L11 39L14.6 36L15.4 6ZM25 6L25.4 21L30 25L33 24L33.4 6Z'),
        column(46, 6, 8.6, 54),
      ),
    ),
    wall(steps(0, 0, 118, 3, 2, 8), path('M-50 60V72H-53V75L-26 83L-23 77L-14 75L-9 68L-1 66V60Z')),
    roof(repeat(rect(-31, 66.5, 3, 5), 6, 6.6), circle(20, 5, 5), slab(-14, 0, 13, 5)),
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

const jungleRuins: Drawing = {
  material: 'stone',
  draw: () => [
    wall(path('M-56 0V22H50V14H57V0Z')),
    roof(path('M-58 21Q-56 31 -48 31H36L40 26H46V21Z')),
    shade(rect(-3, 0, 106, 21)),
    opening(repeat(rect(-47, 7, 2, 9), 3, 3.6), rect(20, 0, 11, 17)),
    moveLayers(drawPrang(), -22, 0, 1.08),
    addShade(
      wall(
        path(
          'M-1 0Q7 10 6 22Q6 32 15 38Q18 52 13 64L5 72H11L20 64L28 73H33L26 62Q24 48 28 38Q37 32 37 20Q38 8 47 0H39Q33 8 32 21L30 0H26Q29 18 21 25Q13 22 14 0H10L10.6 18Q9 6 5 0Z',
        ),
      ),
    ),
    addShade(
      foliage(
        drawTree('shrub', 3, 68, 15),
        drawTree('shrub', 37, 67, 15),
        drawTree('shrub', 19, 72, 16),
        drawTree('shrub', -50, 0, 7),
        drawTree('shrub', 53, 0, 8),
      ),
    ),
  ],
};

const mudBrick: Drawing = {
  material: 'sandstone',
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
  material: 'stone',
  draw: () => [
    addShade(wall(generate(5, (index) => trapezoid(index * 2, index * 10, 122 - index * 19, 10, 118 - index * 19)))),
    foliage(generate(5, (index) => trapezoid(index * 2, 7.4 + index * 10, 120 - index * 19, 2.8, 116 - index * 19))),
    addShade(wall(trapezoid(8, 50, 28, 11, 26)), roof(trapezoid(8, 61, 33, 11, 18))),
    wall(polygon(-14, 0, -2, 0, 10, 50, 3, 50)),
    opening(repeat(trapezoid(7, 51, 3.8, 7, 2.8), 3, 8)),
    line(
      generate(16, (index) => horizontal(-7.4 + index * 0.87, 2 + index * 3, 11 - index * 0.3)),
      masonry(-40, 0.6),
      masonry(26, 10.6),
      masonry(-22, 20.6),
      masonry(42, 0.6),
    ),
  ],
};

const road: Drawing = {
  material: 'stone',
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
  colonnade: [columnRuins],
  'jungle-ruins': [jungleRuins],
  'mud-brick': [mudBrick],
  terraces: [terraces],
  road: [road],
} satisfies DrawingsByKind;
