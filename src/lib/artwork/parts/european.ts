import { accent, addShade, line, opening, roof, shade, wall, type Layer } from '@/lib/artwork/drawing';
import { symmetricPath } from '@/lib/artwork/geometry/path';
import {
  arch,
  circle,
  colonnade,
  cross,
  dome,
  gable,
  horizontal,
  rect,
  steps,
  trapezoid,
} from '@/lib/artwork/geometry/primitives';
import type { Shape } from '@/lib/artwork/geometry/shape';
import { generate, move, repeat, rotate, stack } from '@/lib/artwork/geometry/transforms';

/** A drum 12 wide and 12 high under a dome and a cross. */
export function drawCupola(outline: typeof dome, domeHeight: number, paint = roof): Layer[][] {
  return [
    addShade(wall(rect(0, 0, 12, 12)), paint(outline(0, 12, 14, domeHeight))),
    accent(cross(0, 12 + domeHeight, 5)),
    opening(repeat(arch(0, 3.5, 1.6, 6.5), 3, 3.7)),
  ];
}

export function drawTurret(width: number, height: number, roofHeight: number): Layer[][] {
  return [
    addShade(
      wall(trapezoid(0, 0, width + 1.5, height - 7, width), rect(0, height - 7, width + 2.5, 7)),
      roof(gable(0, height, width + 6, roofHeight)),
    ),
    opening(
      repeat(rect(0, height - 4.6, 1.6, 2.6), 3, width / 3),
      repeat(arch(0, height - 8.6, 1.2, 1.8), 6, width / 6),
      arch(-1, height * 0.45, 2.2, 6),
    ),
  ];
}

/** A Doric temple front, 100 wide and 66 high. */
export function drawPortico(columnCount: number): Layer[][] {
  return [
    opening(rect(0, 6, 80, 37)),
    roof(rect(0, 6, 16, 28)),
    addShade(wall(colonnade(0, 6, 80, 36, columnCount))),
    wall(steps(0, 0, 100, 2, 3, 4), rect(0, 42, 89, 10), gable(0, 51, 97, 15)),
    roof(repeat(rect(0, 46.5, 2.4, 3.6), 15, 6), gable(0, 53, 72, 10.4)),
    line(horizontal(0, 2, 96), horizontal(0, 4, 92), horizontal(0, 46, 89), horizontal(0, 50.8, 89)),
  ];
}

/** The spokes and rim of a rose window, to be laid over a dark disc. */
export function drawTracery(x: number, y: number, radius: number): Shape {
  const spokes = generate(6, (index) => rotate(rect(0, -radius, 0.55, radius * 2), index * 30));
  return move([...spokes, ...circle(0, 0, radius * 0.26)], x, y);
}

export function drawBaroqueGable(x: number, y: number, width: number, height: number): Shape {
  return move(symmetricPath('M0 20Q3.4 20 4.4 14H3.8Q4 6 7.4 5Q10 5.4 10 0'), x, y, width / 20, height / 20);
}

/** Horizontal courses of logs, shingles or stone across a trapezoid. */
export function drawCourses(x: number, y: number, width: number, height: number, topWidth = width): Shape {
  const count = Math.round(height / 3);
  return generate(count - 1, (index) => {
    const fraction = (index + 1) / count;
    return horizontal(x, y + height * fraction, width + (topWidth - width) * fraction - 0.6);
  });
}

/** Rows of gabled houses on both sides of a monument that is up to 120 wide. */
export function drawTown(): Layer[][] {
  const mapHouses = (createShape: (x: number, height: number) => Shape) =>
    [-1, 1].flatMap((side) =>
      generate(7, (index) => createShape(side * (63 + index * 15), 14 + ((index * 2 + side + 1) % 3) * 4)),
    );
  return [
    addShade(
      wall(mapHouses((x, height) => rect(x, 0, 15, height))),
      roof(mapHouses((x, height) => gable(x, height, 17, 11))),
    ),
    shade(mapHouses((x, height) => rect(x, 0, 15, height))),
    opening(mapHouses((x, height) => stack(repeat(rect(x, height - 11.6, 1.8, 3.2), 3, 4), 2, 6))),
  ];
}
