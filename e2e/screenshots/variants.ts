import type { CDPSession, Page } from '@playwright/test';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const LAYOUT_SETTLE_MS = 350;

const COMBINATIONS = [LARGE_PHONE, SMALL_PHONE].flatMap((phone) =>
  ['en', 'uk'].flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${phone.viewport.width}-${colorScheme}-${language}`,
      ...phone,
      language,
      colorScheme,
      textScale: 1,
    })),
  ),
);

export const DEFAULT_VARIANT = COMBINATIONS[0];
export const VARIANTS = [...COMBINATIONS, { ...DEFAULT_VARIANT, name: '390-light-en-large-text', textScale: 2 }];

function setDeviceLanguage(language: string) {
  Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
  window.dispatchEvent(new Event('languagechange'));
}

/** Scales text as a phone does. `maxFontSizeMultiplier` never reaches the DOM, so it is read from React's tree. */
function setTextScale(textScale: number) {
  function findMaxMultiplier(element: Element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }
  for (const element of document.querySelectorAll<HTMLElement>('.is_Text:not(.is_Text *), input, textarea')) {
    element.style.zoom = String(Math.min(textScale, findMaxMultiplier(element)));
  }
}

/** Changes the device's settings under the running app, so that one flow reaches a state in every variant. */
export async function applyVariant(page: Page, devTools: CDPSession, variant: (typeof VARIANTS)[number]) {
  await page.setViewportSize(variant.viewport);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(setDeviceLanguage, variant.language);
  await page.evaluate(setTextScale, variant.textScale);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}
