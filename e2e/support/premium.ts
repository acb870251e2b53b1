import { expect, type Page } from '@playwright/test';

export const PREMIUM_COLLECTION_ROUTE = '/collections/byzantium';
export const PREMIUM_PLACE_ID = 'hippodrome-of-constantinople';

export async function openDevPanel(page: Page) {
  await page.getByTestId('dev-panel-handle').click();
  return page.getByRole('dialog').filter({ hasText: 'Developer tools' });
}

/** Presses a test login or a store event, which closes the panel when it has finished. */
export async function runPanelAction(page: Page, label: string) {
  const panel = await openDevPanel(page);
  await panel.getByText(label, { exact: true }).click();
  await expect(panel).toBeHidden();
}

/** Sets the result of the fake store's purchases, or toggles "Plans available". */
export async function changeStoreSetting(
  page: Page,
  label: 'Succeed' | 'Cancel' | 'Pending' | 'Fail' | 'Plans available',
) {
  const panel = await openDevPanel(page);
  await panel.getByText(label, { exact: true }).click();
  await panel.getByRole('button', { name: 'Hide developer tools' }).click();
  await expect(panel).toBeHidden();
}

export function getUnlockButton(page: Page) {
  return page.getByRole('button', { name: 'Unlock with Premium' });
}

export function getSubscribeButton(page: Page) {
  return page.getByRole('button', { name: 'Subscribe', exact: true });
}

/** Waits until a collection that the user has not started is on screen and unlocked. */
export async function expectUnlockedCollection(page: Page) {
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
}
