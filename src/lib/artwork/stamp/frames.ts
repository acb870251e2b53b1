import { path } from '@/lib/artwork/geometry/path';
import { arc, arch, circle, horizontal, polygon, rect } from '@/lib/artwork/geometry/primitives';
import type { Point, Shape } from '@/lib/artwork/geometry/shape';
import { generate, move, rotate } from '@/lib/artwork/geometry/transforms';
import { createArcBaseline, createStraightBaseline, type TextArea } from '@/lib/artwork/stamp/text-layout';

/** One division of a frame between the title and the drawing. */
export interface FrameLayout {
  title: TextArea;
  /** `arcRadius` also keeps the drawing inside a title that curves around the origin. */
  drawingBox: { bottom: number; width: number; height: number; arcRadius?: number };
  rules: Shape;
}

/** Frames are centred on the origin and about 96 units across. */
export interface Frame {
  outline: Shape;
  date: TextArea;
  tickCenter: Point;
  /** In order of increasing title line count. */
  layouts: FrameLayout[];
}

export function drawRosette(radius: number, lobeCount: number, depth: number): Shape {
  const pointCount = lobeCount * 8;
  const coordinates = Array.from({ length: pointCount }, (_, index) => {
    const angle = (index / pointCount) * Math.PI * 2;
    const distance = radius - depth + depth * Math.abs(Math.cos((angle * lobeCount) / 2));
    return [distance * Math.sin(angle), distance * Math.cos(angle)];
  });
  return polygon(...coordinates.flat());
}

function createRoundFrame(outline: Shape, border: Shape): Frame {
  return {
    outline,
    date: { baselines: [createArcBaseline('bottom', 39.5, 92)], maxFontSize: 7.6 },
    tickCenter: [37, -24],
    layouts: [
      {
        title: { baselines: [createArcBaseline('top', 34, 205)], maxFontSize: 8.2 },
        drawingBox: { bottom: -17, width: 64, height: 46, arcRadius: 30.5 },
        rules: [...border, ...horizontal(0, -21, 40), ...horizontal(0, -24.4, 20)],
      },
      {
        title: { baselines: [35.4, 28].map((radius) => createArcBaseline('top', radius, 200)), maxFontSize: 6.8 },
        drawingBox: { bottom: -20, width: 56, height: 43, arcRadius: 25 },
        rules: [...border, ...horizontal(0, -24, 28)],
      },
    ],
  };
}

function createRectangularFrame(outline: Shape, border: Shape): Frame {
  const createLayout = (lineHeights: number[], maxFontSize: number, height: number): FrameLayout => ({
    title: { baselines: lineHeights.map((y) => createStraightBaseline(y, 68)), maxFontSize },
    drawingBox: { bottom: -23, width: 68, height },
    rules: border,
  });
  return {
    outline,
    date: { baselines: [createStraightBaseline(-34, 54)], maxFontSize: 7.4 },
    tickCenter: [38, -35],
    layouts: [createLayout([27], 8.4, 45), createLayout([29, 21], 7.2, 40), createLayout([30, 23, 16], 6.3, 35)],
  };
}

function createCircleFrame(): Frame {
  return createRoundFrame(circle(0, 0, 47.5), circle(0, 0, 44.6));
}

function createScallopedFrame(): Frame {
  return createRoundFrame(drawRosette(48.5, 24, 2.6), circle(0, 0, 43.2));
}

function createOctagonFrame(): Frame {
  const outline = path('M-19.3 46.5H19.3L46.5 19.3V-19.3L19.3 -46.5H-19.3L-46.5 -19.3V19.3Z');
  return createRoundFrame(outline, move(outline, 0, 0, 0.94));
}

function createPostageFrame(): Frame {
  const edge = [...path('M-44 44'), ...generate(9, (index) => arc((index - 4) * 9, 44, 2.2, 180, 360))];
  const edges = generate(4, (index) => rotate(edge, index * -90));
  const outline = [{ points: edges.flatMap(({ points }) => points), isClosed: true }];
  return createRectangularFrame(outline, rect(0, -38.5, 77, 77));
}

function createTicketFrame(): Frame {
  const outline = path('M-36 43H36Q36 35 44 35V-35Q36 -35 36 -43H-36Q-36 -35 -44 -35V35Q-36 35 -36 43Z');
  const border = path('M-34 40H34Q35 34 41 32.6V-32.6Q35 -34 34 -40H-34Q-35 -34 -41 -32.6V32.6Q-35 34 -34 40Z');
  return createRectangularFrame(outline, border);
}

function createArchFrame(): Frame {
  const createLayout = (radii: number[], maxFontSize: number, arcRadius: number): FrameLayout => ({
    title: { baselines: radii.map((radius) => createArcBaseline('top', radius, 205, 3)), maxFontSize },
    drawingBox: { bottom: -24, width: 72, height: arcRadius + 23, arcRadius },
    rules: arch(0, -40.5, 83, 85),
  });
  return {
    outline: arch(0, -43.5, 89, 91),
    date: { baselines: [createStraightBaseline(-35.4, 56)], maxFontSize: 7.6 },
    tickCenter: [39, -35],
    layouts: [createLayout([31.5], 8.2, 29.5), createLayout([33, 25.8], 6.6, 24)],
  };
}

export const FRAME_FACTORIES = [
  createCircleFrame,
  createScallopedFrame,
  createOctagonFrame,
  createPostageFrame,
  createTicketFrame,
  createArchFrame,
] as const;
