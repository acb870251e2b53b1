// Renders contact sheets of the artwork to screenshots/artwork/.
// Usage: npx tsx scripts/render-contact-sheet.tsx [covers|kinds|crops|stamps]...
import { chromium } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { getDrawing, KIND_DRAWINGS } from '@/lib/artwork/catalog';
import { GRAPHIC_FONT_FAMILY, type ColorScheme, type Graphic } from '@/lib/artwork/graphic';
import { createScene } from '@/lib/artwork/scene/scene';
import { getStampColors } from '@/lib/artwork/stamp/ink';
import { createSeal } from '@/lib/artwork/stamp/seal';
import { createStamp } from '@/lib/artwork/stamp/stamp';
import { toSvgMarkup } from '@/lib/artwork/svg-markup';
import type { Backdrop, PlaceKind } from '@/lib/types';

import { findChromium } from './chromium';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
const BACKDROPS: Backdrop[] = ['hills', 'mountains', 'desert', 'forest', 'coast'];
const CROP_SIZES = [
  [390, 290],
  [366, 176],
  [130, 240],
  [160, 160],
  [116, 92],
  [44, 44],
] as const;

interface CollectionFile {
  id: string;
  hue: number;
  cover: string;
  order: number;
  title: { en: string; uk: string };
  places: { id: string; kind: PlaceKind; backdrop: Backdrop; title: { en: string; uk: string } }[];
}

interface Tile {
  label: string;
  graphic: Graphic;
  width: number;
  height: number;
}

const collections = readdirSync('content')
  .filter((fileName) => fileName.endsWith('.yaml'))
  .map((fileName): CollectionFile => parse(readFileSync(`content/${fileName}`, 'utf8')))
  .sort((first, second) => first.order - second.order);
const entries = collections.flatMap((collection) =>
  collection.places.map((place) => ({ place, collection, hue: collection.hue })),
);
const coverEntries = entries.filter(({ place, collection }) => place.id === collection.cover);

function createCoverTiles(scheme: ColorScheme): Tile[] {
  return coverEntries.map((entry) => ({
    label: entry.place.id,
    graphic: createScene(entry, scheme),
    width: 488,
    height: 235,
  }));
}

function createKindTiles(scheme: ColorScheme): Tile[] {
  return (Object.keys(KIND_DRAWINGS) as PlaceKind[]).flatMap((kind, kindIndex) =>
    KIND_DRAWINGS[kind].map((variant, variantIndex) => {
      // The place id selects the variant, so search for an id that selects this one.
      let id: string = kind;
      while (getDrawing({ id, kind }) !== variant) id += '+';
      const backdrop = BACKDROPS[(kindIndex + variantIndex) % BACKDROPS.length] ?? 'hills';
      const sample = { place: { id, kind, backdrop }, hue: (kindIndex * 47 + variantIndex * 130) % 360 };
      const entry = entries.find(({ place }) => getDrawing(place) === variant) ?? sample;
      return { label: `${kind} ${variantIndex + 1}`, graphic: createScene(entry, scheme), width: 290, height: 230 };
    }),
  );
}

function createCropTiles(scheme: ColorScheme): Tile[] {
  return [...coverEntries.slice(0, 2), ...entries.slice(0, 2)].flatMap((entry) =>
    CROP_SIZES.map(([width, height]) => ({
      label: `${width}×${height}`,
      graphic: createScene(entry, scheme),
      width,
      height,
    })),
  );
}

function createStampTiles(scheme: ColorScheme): Tile[] {
  const longestTitles = [...entries]
    .sort((first, second) => second.place.title.uk.length - first.place.title.uk.length)
    .slice(0, 16);
  const stamps = [...coverEntries, ...longestTitles].map(({ place, collection, hue }, index) => {
    const [title, dateLabel] = index % 2 ? [place.title.uk, '28 бер. 2025'] : [place.title.en, '13 Mar 2025'];
    return createStamp(
      { place, collectionId: collection.id, hue, title, dateLabel, isVerified: index % 3 === 0 },
      scheme,
    );
  });
  const seals = collections
    .slice(0, 7)
    .map(({ hue, title }, index) =>
      createSeal(
        index % 2
          ? { hue, title: title.uk, caption: 'Розділ завершено', numeral: 'III' }
          : { hue, title: title.en, caption: 'Journey complete' },
        scheme,
      ),
    );
  return [...stamps, ...seals].map((graphic) => ({ label: '', graphic, width: 204, height: 204 }));
}

function renderTile({ label, graphic, width, height }: Tile, index: number): string {
  return `<div>${toSvgMarkup(graphic, width, height, `tile-${index}`)}${label}</div>`;
}

function renderPage(tiles: Tile[], scheme: ColorScheme): string {
  const { ink, surface } = getStampColors(0, scheme);
  return `<!doctype html><style>
    @font-face { font-family: ${GRAPHIC_FONT_FAMILY}; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
    body { display: flex; flex-wrap: wrap; gap: 4px 8px; font: 11px/16px ${GRAPHIC_FONT_FAMILY} }
    body { color: ${ink}; background: ${surface} }
    svg { display: block }
  </style>${tiles.map(renderTile).join('')}`;
}

const SHEETS = new Map([
  ['covers', createCoverTiles],
  ['kinds', createKindTiles],
  ['crops', createCropTiles],
  ['stamps', createStampTiles],
]);

async function renderSheets(sheetNames: string[]) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1500, height: 600 } });
  for (const sheetName of sheetNames) {
    const createTiles = SHEETS.get(sheetName);
    if (!createTiles) throw new Error(`Unknown sheet "${sheetName}": expected ${[...SHEETS.keys()].join(', ')}`);
    for (const scheme of ['light', 'dark'] as const) {
      await page.setContent(renderPage(createTiles(scheme), scheme));
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: `screenshots/artwork/${sheetName}-${scheme}.png`, fullPage: true });
    }
  }
  await browser.close();
}

const requestedSheets = process.argv.slice(2);
void renderSheets(requestedSheets.length > 0 ? requestedSheets : [...SHEETS.keys()]);
