import { accent, addShade, line, opening, roof, wall, type Layer } from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import {
  bell,
  finial,
  gable,
  horizontal,
  pointedDome,
  polygon,
  rect,
  steps,
  trapezoid,
} from '@/lib/artwork/geometry/primitives';
import type { Shape } from '@/lib/artwork/geometry/shape';
import { generate, mirror, repeat } from '@/lib/artwork/geometry/transforms';
import { drawCourses } from '@/lib/artwork/parts/european';

const PRANG_TIER_WIDTHS = [21, 20, 18, 15, 11, 6.5];

/** A Khmer lotus-bud tower, 26 wide and 60 high. */
export function drawPrang(): Layer[][] {
  const mapTiers = (createShape: (y: number, width: number) => Shape) =>
    PRANG_TIER_WIDTHS.flatMap((width, index) => createShape(22 + index * 5.6, width));
  return [
    wall(
      mapTiers((y, width) => repeat(gable(0, y, 3, 6), 2, width - 1)),
      rect(0, 0, 26, 15),
      finial(0, 55, 5),
    ),
    addShade(
      wall(
        rect(0, 0, 20, 22),
        mapTiers((y, width) => trapezoid(0, y, width, 5.7, width - 3)),
      ),
    ),
    roof(
      mapTiers((y, width) => [...rect(0, y - 0.6, width + 2, 1.3), ...pointedDome(0, y, width * 0.26, 4)]),
      pointedDome(0, 13, 13, 7.5),
    ),
    opening(rect(0, 2, 5, 10)),
  ];
}

/** Tile ribs that fan out from the ridge of a curved roof. */
export function drawRoofRibs(y: number, width: number, height: number, ridgeWidth: number): Shape {
  const count = Math.round(ridgeWidth / 3.4);
  return generate(count + 1, (index) => {
    const fraction = index / count - 0.5;
    const topX = fraction * (ridgeWidth - 2);
    return path(`M${topX} ${y + height - 1}Q${topX * 1.08} ${y + height * 0.4} ${fraction * (width - 16)} ${y + 0.6}`);
  });
}

/** A bell-shaped stupa with a ringed spire, 44 wide and 70 high. */
export function drawChedi(paint = wall): Layer[][] {
  return [
    addShade(wall(steps(0, 0, 44, 4, 4, 4.5)), paint(bell(0, 16, 31, 21), rect(0, 36, 10, 5), gable(0, 41, 7.5, 29))),
    roof(rect(0, 15, 32, 1.6), rect(0, 40.4, 12, 1.4), rect(0, 7.4, 40.5, 1.2)),
    line(drawCourses(0, 41, 7.5, 21, 2), horizontal(0, 4, 39), horizontal(0, 12, 30), horizontal(0, 21, 25)),
  ];
}

/** A shrine gate, 104 wide and 76 high. */
export function drawTorii(): Layer[][] {
  return [
    roof(rect(0, 46, 82, 5.4), rect(0, 50, 5, 13), symmetricPath('M0 66Q28 66 47 70L45 64.6Q28 60.6 0 60.6')),
    addShade(roof(mirror(polygon(24, 0, 33, 0, 28.4, 63, 22, 63)))),
    opening(
      symmetricPath('M0 70Q32 70 52 76L49.6 70Q30 65 0 65'),
      mirror(trapezoid(28.4, 0, 10.4, 6, 9.6)),
      rect(0, 52, 8, 11),
    ),
    accent(rect(0, 53.4, 5, 8.2)),
  ];
}
