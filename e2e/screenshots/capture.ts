import { mkdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test as base } from '../support/fixtures';
import { applyVariant, DEFAULT_VARIANT, VARIANTS } from './variants';

export { expect };

/** The variants that each state's overview sheet shows side by side. */
const SHEET_VARIANT_NAMES = ['390-light-en', '390-dark-uk', '320-light-uk', '390-light-en-large-text'];
const SHEET_GAP = 16;
const HIDE_DEV_PANEL = '[data-testid="dev-panel-handle"] { display: none !important }';

/** The browser's reports of requests that fail on purpose, and FlashList's note that a browser has no native driver. */
const EXPECTED_MESSAGE = /^(Failed to load resource|WebSocket connection to|Animated: `useNativeDriver`)/;

const CAPTURED_VARIANTS = VARIANTS.filter(({ name }) => !process.env.SHEETS_ONLY || SHEET_VARIANT_NAMES.includes(name));

async function writeSheet(images: Buffer[], outputPath: string) {
  await sharp(images, { join: { across: images.length, shim: SHEET_GAP, background: '#8A8A8A' } }).toFile(outputPath);
}

async function listSeriousViolations(page: Page) {
  // A phone has no document title, and scrolls by touch or screen reader, not by keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
}

export const test = base.extend<{ captureState: (name: string) => Promise<void> }>({
  /** Captures the screen in every variant, checks it with axe, and returns to English at 390 x 844. */
  captureState: async ({ page }, provide, { project }) => {
    const consoleProblems = new Set<string>();
    page.on('pageerror', (error) => consoleProblems.add(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type()) && !EXPECTED_MESSAGE.test(message.text());
      if (isProblem) consoleProblems.add(message.text().slice(0, 300));
    });
    const devTools = await page.context().newCDPSession(page);

    await provide(async (name) => {
      const outputDirectory = `screenshots/${project.name}/${name}`;
      mkdirSync(outputDirectory, { recursive: true });
      const images = new Map<string, Buffer>();
      for (const variant of CAPTURED_VARIANTS) {
        await applyVariant(page, devTools, variant);
        images.set(
          variant.name,
          await page.screenshot({ path: `${outputDirectory}/${variant.name}.png`, style: HIDE_DEV_PANEL }),
        );
      }
      await writeSheet(
        SHEET_VARIANT_NAMES.map((variantName) => images.get(variantName)!),
        `${outputDirectory}.png`,
      );

      await applyVariant(page, devTools, DEFAULT_VARIANT);
      expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    });

    expect([...consoleProblems], 'console errors and warnings').toEqual([]);
  },
});
