import type { GraphicText } from '@/lib/artwork/graphic';

/** Advance widths of Inter SemiBold in em, to the nearest 0.05. SVG text cannot be measured before it renders. */
const GLYPH_WIDTHS: [glyphs: string, width: number][] = [
  [' ', 0.25],
  ['IІ’ʼ', 0.3],
  ['.,·:', 0.35],
  ['()/', 0.4],
  ['1', 0.45],
  ['-–', 0.5],
  ['EFJLŁГҐЕ7', 0.6],
  ['BPRSZÞБВЗРЬЯ0235689«»', 0.65],
  ['KTКТУЧ4&', 0.7],
  ['ACDGHNUVXYÐАЄИЛНПСХЦ', 0.75],
  ['OQØО', 0.8],
  ['ДФ', 0.85],
  ['MМ…', 0.95],
  ['ШЩ—', 1],
  ['WÆŒЖЮ', 1.05],
];
const DEFAULT_GLYPH_WIDTH = 0.8;
const MAX_LETTER_SPACING_EM = 0.08;

export interface Baseline {
  data: string;
  length: number;
}

/** One baseline per line of text, from top to bottom. */
export interface TextArea {
  baselines: Baseline[];
  maxFontSize: number;
}

/** `y` is in drawing coordinates. */
export function createStraightBaseline(y: number, length: number): Baseline {
  return { data: `M${-length} ${-y}H${length}`, length };
}

/** An arc about (0, `centerY`) of which text may use `sweep` degrees. The path is longer, so no glyph is dropped. */
export function createArcBaseline(side: 'top' | 'bottom', radius: number, sweep: number, centerY = 0): Baseline {
  const direction = side === 'top' ? 1 : -1;
  const arcTo = `A${radius} ${radius} 0 0 ${side === 'top' ? 1 : 0}`;
  const endX = (radius * 0.6).toFixed(2);
  const endY = (direction * radius * 0.8 - centerY).toFixed(2);
  return {
    data: `M-${endX} ${endY}${arcTo} 0 ${-direction * radius - centerY}${arcTo} ${endX} ${endY}`,
    length: (radius * sweep * Math.PI) / 180,
  };
}

/** Returns the width of upper-case `text` in em. */
export function measureText(text: string): number {
  const glyphs = [...text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')];
  return glyphs.reduce(
    (width, glyph) => width + (GLYPH_WIDTHS.find(([group]) => group.includes(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH),
    0,
  );
}

/** Breaks `text` after spaces and hyphens into at most `lineCount` lines of similar width. */
function breakLines(text: string, lineCount: number): string[] {
  const breakOffsets = [...text.matchAll(/[ -](?=.)/g)].map(({ index }) => index + 1);
  if (lineCount === 1 || breakOffsets.length === 0) return [text];
  const targetWidth = measureText(text) / lineCount;
  const getError = (offset: number) => Math.abs(measureText(text.slice(0, offset)) - targetWidth);
  const offset = breakOffsets.reduce((best, next) => (getError(next) < getError(best) ? next : best));
  return [text.slice(0, offset).trim(), ...breakLines(text.slice(offset), lineCount - 1)];
}

/** Sets `text` in capitals at the largest font size at which each line fits its baseline. */
export function fitText(text: string, area: TextArea, fill: string): { fontSize: number; texts: GraphicText[] } {
  const contents = breakLines(text.trim().toUpperCase(), area.baselines.length);
  const lines = area.baselines.flatMap((baseline, index) => {
    const content = contents[index];
    return content ? [{ content, baseline, width: measureText(content) }] : [];
  });
  const fontSize = Math.min(area.maxFontSize, ...lines.map(({ baseline, width }) => baseline.length / width));
  // Letter spacing takes at most half of the spare length, which leaves a margin for platform differences.
  const letterSpacing = Math.min(
    fontSize * MAX_LETTER_SPACING_EM,
    ...lines.map(
      ({ baseline, width, content }) => Math.max(0, baseline.length - width * fontSize) / content.length / 2,
    ),
  );
  return {
    fontSize,
    texts: lines.map(({ content, baseline }) => ({ content, baseline: baseline.data, fill, fontSize, letterSpacing })),
  };
}
