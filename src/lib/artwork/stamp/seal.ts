import { path } from '@/lib/artwork/geometry/path';
import { arc, circle } from '@/lib/artwork/geometry/primitives';
import { toPathData, type Shape } from '@/lib/artwork/geometry/shape';
import { generate, mirror, move, rotate } from '@/lib/artwork/geometry/transforms';
import type { ColorScheme, Graphic } from '@/lib/artwork/graphic';
import { drawRosette } from '@/lib/artwork/stamp/frames';
import { getStampColors, strokeShape } from '@/lib/artwork/stamp/ink';
import { createArcBaseline, createStraightBaseline, fitText } from '@/lib/artwork/stamp/text-layout';

const STAR_OUTLINE = 'M0 10L2.5 3.4L9.5 3.1L4 -1.3L5.9 -8.1L0 -4.2L-5.9 -8.1L-4 -1.3L-9.5 3.1L-2.5 3.4Z';
const LAUREL_RADIUS = 17.5;

export interface SealOptions {
  hue: number;
  title: string;
  caption: string;
  numeral?: string;
}

function drawLaurelLeaves(): Shape {
  const leaf = path('M0 0Q-2 2.6 0 5.6Q2 2.6 0 0Z');
  const pair = move([...rotate(leaf, 42), ...rotate(leaf, -26)], LAUREL_RADIUS, 0);
  return mirror(generate(7, (index) => rotate(pair, index * 19 - 74)));
}

export function createSeal({ hue, title, caption, numeral }: SealOptions, scheme: ColorScheme): Graphic {
  const { ink, surface } = getStampColors(hue, scheme);
  const fitTitle = (radii: number[], maxFontSize: number) =>
    fitText(title, { baselines: radii.map((radius) => createArcBaseline('top', radius, 185)), maxFontSize }, ink);
  const oneLine = fitTitle([30.4], 7.4);
  const twoLines = fitTitle([33.8, 27.6], 5.6);
  const captionArea = { baselines: [createArcBaseline('bottom', 35, 130)], maxFontSize: 5.8 };
  const numeralArea = { baselines: [createStraightBaseline(-4.4, 21)], maxFontSize: 15 };

  return {
    viewBox: '-50 -50 100 100',
    paths: [
      { d: toPathData(drawRosette(49.5, 32, 2.8)), fill: ink },
      strokeShape(circle(0, 0, 44), surface, 0.5),
      { d: toPathData(circle(0, 0, 41.5)), fill: surface },
      { d: toPathData([...circle(0, 0, 24.5), ...mirror(move(path(STAR_OUTLINE), 32, -8, 0.22))]), fill: ink },
      strokeShape(mirror(arc(0, 0, LAUREL_RADIUS, -98, 42)), surface, 0.5),
      { d: toPathData([...drawLaurelLeaves(), ...(numeral ? [] : path(STAR_OUTLINE))]), fill: surface },
    ],
    texts: [
      ...(twoLines.fontSize > oneLine.fontSize ? twoLines : oneLine).texts,
      ...fitText(caption, captionArea, ink).texts,
      ...fitText(numeral ?? '', numeralArea, surface).texts,
    ],
  };
}
