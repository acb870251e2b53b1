import { addShade, opening, roof, shade, wall, type Layer } from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import { circle, finial, gable, onionDome, pointedArch, rect, trapezoid } from '@/lib/artwork/geometry/primitives';
import type { Shape } from '@/lib/artwork/geometry/shape';
import { generate, mirror, move, repeat, stack } from '@/lib/artwork/geometry/transforms';

/** A tiled portal, 40 wide and 52 high. */
export function drawPortal(): Layer[][] {
  return [
    wall(rect(0, 0, 40, 52)),
    roof(rect(0, 0, 29, 43), rect(0, 45.4, 35, 4), mirror(stack(rect(17, 3, 2.2, 8), 4, 10.6))),
    wall(pointedArch(0, 0, 25, 40), mirror(circle(10.6, 39, 1.5))),
    shade(pointedArch(0, 0, 22, 38), path('M-11 0V20.4Q-11 31.4 0 38Q-6 30 -6 20V0Z')),
    opening(pointedArch(0, 0, 9, 16), pointedArch(0, 20, 5, 8)),
  ];
}

/** A domed kiosk, 16 wide and 20 high. */
export function drawChhatri(paint = roof): Layer[][] {
  return [
    addShade(wall(rect(0, 0, 12, 8)), paint(trapezoid(0, 7.4, 16, 1.6, 11), onionDome(0, 9, 11.5, 9))),
    opening(repeat(pointedArch(0, 1, 2.4, 5.8), 3, 3.7), finial(0, 18, 2.6)),
  ];
}

/** A slender Ottoman minaret, 86 high. */
export function drawPencilMinaret(): Layer[][] {
  const balconies = stack(trapezoid(0, 44, 4, 3, 7.6), 2, 14);
  return [
    addShade(
      wall(rect(0, 0, 7, 18), trapezoid(0, 18, 7, 5, 4.2), rect(0, 23, 4.2, 47), balconies),
      roof(gable(0, 70, 5, 16)),
    ),
  ];
}

/** The meridians of a pointed dome. */
export function drawDomeRibs(x: number, y: number, width: number, height: number): Shape {
  const rib = path('M10 0C10 9 6 16 0 20');
  return generate(6, (index) => move(rib, x, y, ((index - 2.5) * 0.31 * width) / 20, height / 20));
}
