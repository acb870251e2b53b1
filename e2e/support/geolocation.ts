import type { Page } from '@playwright/test';

/** A position in Angkor Thom whose digits match no catalog place. */
export const ANGKOR_POSITION = { latitude: 13.438765, longitude: 103.854321 };

export async function grantLocation(page: Page, position: { latitude: number; longitude: number }) {
  await page.context().setGeolocation(position);
  await page.context().grantPermissions(['geolocation']);
}

/** Chromium denies every permission that a grant leaves out. */
export async function denyLocation(page: Page) {
  await page.context().grantPermissions([]);
}
