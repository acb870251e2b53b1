import { toPoints, type Point, type Shape } from '@/lib/artwork/geometry/shape';

const CURVE_RESOLUTION = 1.9;

function evaluateBezier([start, ...rest]: readonly [Point, ...Point[]], t: number): Point {
  const [first, ...others] = rest.map(([x, y], index): Point => {
    const [previousX, previousY] = rest[index - 1] ?? start;
    return [previousX + (x - previousX) * t, previousY + (y - previousY) * t];
  });
  return first ? evaluateBezier([first, ...others], t) : start;
}

function flattenCurve(start: Point, controls: readonly Point[]): Point[] {
  const extent = Math.max(...controls.map(([x, y]) => Math.hypot(x - start[0], y - start[1])));
  const segmentCount = Math.ceil(Math.sqrt(extent * (controls.length - 1)) * CURVE_RESOLUTION);
  return Array.from({ length: segmentCount }, (_, index) =>
    evaluateBezier([start, ...controls], (index + 1) / segmentCount),
  );
}

function parseCommand(command: string, current: Point): Point[] {
  const values = (command.match(/-?\d*\.?\d+(e-?\d+)?/g) ?? []).map(Number);
  switch (command[0]) {
    case 'M':
    case 'L':
      return toPoints(values);
    case 'H':
      return values.map((x) => [x, current[1]]);
    case 'V':
      return values.map((y) => [current[0], y]);
    case 'Q':
    case 'C':
      return flattenCurve(current, toPoints(values));
    case 'Z':
      return [];
    default:
      throw new Error(`Unsupported path command "${command}": expected M, L, H, V, Q, C or Z`);
  }
}

/** A free-form shape in SVG path syntax (absolute M, L, H, V, Q, C and Z) and drawing coordinates. */
export function path(data: string): Shape {
  return data.split(/(?=M)/).map((subpath) => {
    const points: Point[] = [];
    for (const command of subpath.split(/(?=[A-Za-df-z])/)) {
      points.push(...parseCommand(command, points.at(-1) ?? [0, 0]));
    }
    return { points, isClosed: subpath.includes('Z') };
  });
}

/** Closes each subpath of `data`, the right half of an outline, with its reflection in the centre line. */
export function symmetricPath(data: string): Shape {
  return path(data).map(({ points }) => ({
    points: [...points, ...points.map(([x, y]): Point => [-x, y]).reverse()],
    isClosed: true,
  }));
}
