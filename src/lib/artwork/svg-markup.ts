import { GRAPHIC_FONT_FAMILY, type Graphic, type GraphicPath, type GraphicText } from '@/lib/artwork/graphic';

type Attributes = Record<string, string | number | undefined>;

function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`)
    .join(' ');
}

function formatPath({ gradient, ...attributes }: GraphicPath, id: string): string {
  if (!gradient) return `<path ${formatAttributes(attributes)}/>`;
  const { y1, y2, colors } = gradient;
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return [
    `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x2="0" y1="${y1}" y2="${y2}">`,
    ...stops,
    `</linearGradient><path ${formatAttributes({ ...attributes, fill: `url(#${id})` })}/>`,
  ].join('');
}

function formatText({ content, baseline, ...attributes }: GraphicText, id: string): string {
  const escapedContent = content.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return [
    `<path id="${id}" d="${baseline}" fill="none"/>`,
    `<text ${formatAttributes({ ...attributes, fontFamily: GRAPHIC_FONT_FAMILY, textAnchor: 'middle' })}>`,
    `<textPath href="#${id}" startOffset="50%">${escapedContent}</textPath></text>`,
  ].join('');
}

/** Serializes `graphic` for the export scripts. `idPrefix` must be unique within a document. */
export function toSvgMarkup(graphic: Graphic, width: number, height: number, idPrefix = 'graphic'): string {
  const { viewBox, transform, paths, texts } = graphic;
  return [
    `<svg width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="xMidYMax meet">`,
    `<g ${formatAttributes({ transform, strokeLinecap: 'round', strokeLinejoin: 'round' })}>`,
    ...paths.map((path, index) => formatPath(path, `${idPrefix}-gradient-${index}`)),
    ...texts.map((text, index) => formatText(text, `${idPrefix}-baseline-${index}`)),
    '</g></svg>',
  ].join('');
}
