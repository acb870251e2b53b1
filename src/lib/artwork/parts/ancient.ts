import { addShade, foliage, line, roof, shade, wall, type Layer } from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import { rect, slab, trapezoid } from '@/lib/artwork/geometry/primitives';
import { mirror } from '@/lib/artwork/geometry/transforms';
import { drawCourses } from '@/lib/artwork/parts/european';
import { drawTree } from '@/lib/artwork/scene/trees';

/** An enthroned pharaoh, 34 wide and 80 high. */
export function drawPharaoh(): Layer[][] {
  return [
    wall(rect(0, 0, 34, 30), symmetricPath('M0 55H11Q15 55 15.4 50L16 34L13 29H0')),
    shade(rect(0, 5, 34, 25), mirror(path('M10.4 47L7.4 34H11Z'))),
    roof(symmetricPath('M0 72Q7 72 9 67L12.4 57L7 55V47.6H3.6V55H0')),
    addShade(
      wall(
        symmetricPath('M0 80Q2.6 80 3 76.6L6 77L4.8 70H0'),
        symmetricPath('M0 68H5V61Q4.6 57 1.5 56L1.9 50.6H0'),
        mirror(path('M1.4 5L3 9L1.6 27Q1.4 33 6.4 33Q11.6 33 11.4 27L9.8 9L11.4 5Z')),
        rect(0, 0, 34, 5),
      ),
    ),
    line(
      mirror(path('M1.2 64Q2.4 65 3.8 64M3 33.6H13M4 26Q6.4 24.4 9 26M1 44Q5 42.6 8 45')),
      path('M-1.4 58.6H1.4M-.8 60.6H.8'),
    ),
  ];
}

/** Two uprights and a lintel, 34 wide and 50 high. */
export function drawTrilithon(): Layer[][] {
  return [
    addShade(wall(slab(-8.6, 0, 13, 42), slab(8.8, 0, 13.6, 42))),
    wall(path('M-16 41.4L-17 46L-15.6 50L2 49.4L16 50L17 45L16 41.4Z')),
    shade(
      path(
        'M-14.2 41.4H-3L-2.8 37.6L-14.3 39.4ZM3 41.4H14.4L14.8 37.6L2.8 39.4ZM12.4 41.4L13 49.9L16 50L17 45L16 41.4Z',
      ),
    ),
    line(path('M-11 31L-10 24L-11.4 18M6 12L7 19M-8 46H-1M7.6 33V28')),
  ];
}

/** A frontal flight of steps between two balustrades. */
export function drawStairway(width: number, height: number, topWidth: number): Layer[] {
  return [
    roof(trapezoid(0, 0, width + 4, height, topWidth + 3)),
    wall(trapezoid(0, 0, width, height, topWidth)),
    line(drawCourses(0, 0, width, height, topWidth)),
  ].flat();
}

/** A rock face, 124 wide and 78 high. */
export function drawCliff(): Layer[] {
  return [
    foliage(drawTree('shrub', -26, 70, 9), drawTree('shrub', 31, 66, 9)),
    wall(path('M-62 0L-57 24L-52 29L-50 52L-42 58L-37 71L-16 74L-6 78L18 76L26 70L42 67L47 50L54 43L56 20L62 0Z')),
    shade(
      path('M26 70L42 67L47 50L54 43L56 20L62 0H42L44 22L38 38L39 55ZM-50 52L-42 58L-44 36L-48 24L-46 0H-53L-52 29Z'),
    ),
    line(path('M-34 66L-22 68M-8 73L10 72M44 42L50 39M-57 12L-48 14M46 16L55 14')),
  ].flat();
}
