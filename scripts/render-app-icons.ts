// Renders the app mark to the PNG files in assets/. Usage: npx tsx scripts/render-app-icons.ts
import sharp from 'sharp';

import { createAppMark, MARK_BACKGROUND } from '@/lib/artwork/app-mark';
import type { Graphic } from '@/lib/artwork/graphic';
import { toSvgMarkup } from '@/lib/artwork/svg-markup';

/** Keeps the waymark inside the circle, 61% of the canvas, that Android's launcher masks never cut. */
const ADAPTIVE_ICON_SCALE = 0.66;

function rasterizeMark(mark: Graphic, size: number) {
  return sharp(Buffer.from(toSvgMarkup(mark, size, size)));
}

async function renderIcons() {
  await rasterizeMark(createAppMark({ hasTile: false }), 1024)
    .flatten({ background: MARK_BACKGROUND })
    .toFile('assets/icon.png');
  await rasterizeMark(createAppMark({ hasTile: false, scale: ADAPTIVE_ICON_SCALE }), 1024).toFile(
    'assets/adaptive-icon.png',
  );
  await rasterizeMark(createAppMark({ hasTile: true }), 1024).toFile('assets/splash-icon.png');
  await rasterizeMark(createAppMark({ hasTile: true, scale: 1.2 }), 48).toFile('assets/favicon.png');
}

void renderIcons();
