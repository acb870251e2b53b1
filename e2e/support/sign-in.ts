import { expect, type Page } from '@playwright/test';

import { createEmailAddress, type TestServer } from './test-server';

/** Submits `address` on the open Sign-in screen, and returns the message that the server sends to it. */
export async function requestSignInEmail(page: Page, server: TestServer, address = createEmailAddress()) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(address);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();

  const listMessages = () => server.callApi('GET', `/dev/mail?to=${encodeURIComponent(address.trim().toLowerCase())}`);
  await expect.poll(listMessages).toHaveLength(1);
  const [message]: { link: string; code: string }[] = await listMessages();
  return message;
}

/** Follows an e-mailed link in the app's own tab, which restarts the app. */
export async function openSignInLink(page: Page, link: string) {
  await page.goto(link);
  await page.getByRole('link', { name: 'Open Vikha' }).click();
}

/** Presses the Google button and returns the window of the fake consent page. */
export async function openGoogleConsent(page: Page) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  return popupPromise;
}
