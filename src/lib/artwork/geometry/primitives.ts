// Shape constructors are named after their shape, as in SVG. `x` is the centre and `y` the base, except for
// `circle`, `ellipse` and `arc`, which take their centre.
import { path } from '@/lib/artwork/geometry/path';
import { toPoints, type Point, type Shape } from '@/lib/artwork/geometry/shape';
import { generate, move, repeat } from '@/lib/artwork/geometry/transforms';

export function polygon(...coordinates: number[]): Shape {
  return [{ points: toPoints(coordinates), isClosed: true }];
}

export function polyline(...coordinates: number[]): Shape {
  return [{ points: toPoints(coordinates), isClosed: false }];
}

export function horizontal(x: number, y: number, width: number): Shape {
  return polyline(x - width / 2, y, x + width / 2, y);
}

export function vertical(x: number, y: number, height: number): Shape {
  return polyline(x, y, x, y + height);
}

export function trapezoid(x: number, y: number, width: number, height: number, topWidth: number): Shape {
  return move(polygon(-width / 2, 0, width / 2, 0, topWidth / 2, height, -topWidth / 2, height), x, y);
}

export function rect(x: number, y: number, width: number, height: number): Shape {
  return trapezoid(x, y, width, height, width);
}

export function gable(x: number, y: number, width: number, height: number): Shape {
  return polygon(x - width / 2, y, x + width / 2, y, x, y + height);
}

/** Angles are in degrees, anticlockwise from the positive x axis. */
export function arc(x: number, y: number, radius: number, startAngle: number, endAngle: number): Shape {
  const sweep = endAngle - startAngle;
  const segmentCount = Math.ceil((Math.abs(sweep) / 360) * (4 + 9 * Math.sqrt(radius)));
  const points = Array.from({ length: segmentCount + 1 }, (_, index): Point => {
    const angle = ((startAngle + (sweep * index) / segmentCount) * Math.PI) / 180;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
  return [{ points, isClosed: false }];
}

export function circle(x: number, y: number, radius: number): Shape {
  return arc(x, y, radius, 0, 360).map(({ points }) => ({ points: points.slice(1), isClosed: true }));
}

export function ellipse(x: number, y: number, radiusX: number, radiusY: number): Shape {
  return move(circle(0, 0, radiusX), x, y, 1, radiusY / radiusX);
}

export function arch(x: number, y: number, width: number, height: number): Shape {
  const radius = width / 2;
  const crown = arc(x, y + height - radius, radius, 0, 180).flatMap(({ points }) => points.flat());
  return polygon(x - radius, y, x + radius, y, ...crown);
}

export function pointedArch(x: number, y: number, width: number, height: number): Shape {
  const half = width / 2;
  const spring = Math.max(0, height - width * 0.8);
  const control = height - width * 0.3;
  const outline = `M${-half} 0V${spring}Q${-half} ${control} 0 ${height}Q${half} ${control} ${half} ${spring}V0Z`;
  return move(path(outline), x, y);
}

export function horseshoeArch(x: number, y: number, width: number, height: number): Shape {
  return [...rect(x, y, width * 0.88, height - width / 2), ...circle(x, y + height - width / 2, width / 2)];
}

/** Creates a constructor that stretches an outline, given in a 20 by 20 box, to any width and height. */
function defineOutline(data: string) {
  return (x: number, y: number, width: number, height: number): Shape =>
    move(path(data), x, y, width / 20, height / 20);
}

export const dome = defineOutline('M-10 0C-10 11 -5.5 20 0 20C5.5 20 10 11 10 0Z');
export const pointedDome = defineOutline('M-10 0C-10 9 -6 16 0 20C6 16 10 9 10 0Z');
export const onionDome = defineOutline('M-8.4 0C-14 11 -3 14 0 20C3 14 14 11 8.4 0Z');
export const pearDome = defineOutline(
  'M-10 0L-8.4 1.4C-12 8 -3 9 -2.4 12V14.4C-6 17 -1 18 0 20C1 18 6 17 2.4 14.4V12C3 9 12 8 8.4 1.4L10 0Z',
);
export const bell = defineOutline('M-10 0C-6.5 4 -10 20 0 20C10 20 6.5 4 10 0Z');
export const spire = defineOutline('M-10 0Q-3.5 6 0 20Q3.5 6 10 0Z');
export const hill = defineOutline('M-10 0C-7 3 -5 20 0 20C5 20 7 3 10 0Z');
export const boulder = defineOutline('M-9 0L-10 7L-8.5 16L-5 19.5L3 20L8 17.5L10 8L9 0Z');
export const slab = defineOutline('M-10 0L-9.4 9L-8.6 19L-7 20H7L8.4 18.6L9.8 7L9.6 0Z');

/** An East Asian roof with upturned eaves. */
export function curvedRoof(x: number, y: number, width: number, height: number, ridgeWidth: number): Shape {
  const eave = width / 2;
  const ridge = ridgeWidth / 2;
  const tip = Math.min(4, height * 0.45);
  const control = ridge + (eave - ridge) * 0.35;
  const right = `H${eave - 7}Q${eave - 2} 0 ${eave} ${tip}Q${control} ${tip * 0.8} ${ridge} ${height}`;
  const left = `H${-ridge}Q${-control} ${tip * 0.8} ${-eave} ${tip}Q${2 - eave} 0 ${7 - eave} 0`;
  return move(path(`M0 0${right}${left}Z`), x, y);
}

/** A wall whose top edge has `merlonCount` merlons; `height` includes them. */
export function battlement(x: number, y: number, width: number, height: number, merlonCount: number): Shape {
  const step = width / (merlonCount * 2 - 1);
  const sill = height - Math.min(3, step);
  const crenels = Array.from({ length: merlonCount - 1 }, (_, index) => {
    const left = (index * 2 + 1.1) * step;
    return [left, height, left, sill, left + step * 0.8, sill, left + step * 0.8, height];
  });
  return move(polygon(0, 0, 0, height, ...crenels.flat(), width, height, width, 0), x - width / 2, y);
}

export function column(x: number, y: number, width: number, height: number): Shape {
  const capitalHeight = width * 0.45;
  return [
    ...trapezoid(x, y, width, height - capitalHeight, width * 0.8),
    ...trapezoid(x, y + height - capitalHeight, width * 0.85, capitalHeight, width * 1.45),
  ];
}

export function colonnade(x: number, y: number, width: number, height: number, columnCount: number): Shape {
  const step = width / (columnCount - 1);
  return repeat(column(x, y, step * 0.44, height), columnCount, step);
}

/** Stacked blocks, each `inset` narrower than the one below. */
export function steps(x: number, y: number, width: number, stepHeight: number, count: number, inset: number): Shape {
  return generate(count, (index) => rect(x, y + index * stepHeight, width - index * inset, stepHeight));
}

export function cross(x: number, y: number, height: number): Shape {
  return [...rect(x, y - 1, 0.8, height + 1), ...rect(x, y + height * 0.58, height * 0.56, 0.8)];
}

export function finial(x: number, y: number, height: number): Shape {
  return [...gable(x, y - 1, 1.4, height + 1), ...circle(x, y + height * 0.3, Math.min(1.2, height * 0.2))];
}

export function flag(x: number, y: number): Shape {
  return move(path('M-.35 -1V8H.35Q3 8.4 4 7Q5.5 6 8 6.2Q5.5 4.4 3.6 4.8Q2 5 .35 4.4V-1Z'), x, y);
}

/** The joints of a small patch of ashlar, about 13 by 6. */
export function masonry(x: number, y: number): Shape {
  return move(path('M-6 0H4M-4 3H7M-6 6H2M-1 0V3M3 0V3M-3 3V6M1 3V6'), x, y);
}
