import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/session';
import { openGoogleConsent, requestSignInEmail } from './support/sign-in';
import { createEmailAddress } from './support/test-server';

test('the e-mailed code signs in to the same account however address and code are typed', async ({ page, server }) => {
  const email = createEmailAddress();
  const session = await server.callApi('POST', '/dev/sessions', { body: { email } });
  await server.callApi('PATCH', '/me', { ...session, body: { displayName: 'Castle walker' } });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign in' }).click();

  const { code } = await requestSignInEmail(page, server, ` ${email.toUpperCase()} `);
  await page.getByRole('textbox', { name: 'code' }).fill(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

  await expect(page.getByRole('button', { name: 'Display name Castle walker' })).toBeVisible();
});

test('Google signs in after a failed first attempt, and returns to the tab that asked', async ({ page }) => {
  await page.goto('/passport');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await (await openGoogleConsent(page)).getByRole('button', { name: 'Fail' }).click();
  await expect(page.getByRole('alert')).toContainText('Google couldn’t sign you in');

  await (await openGoogleConsent(page)).getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Signed in as vikha.traveller@gmail.com')).toBeVisible();
  await expect(page.getByText('Your first stamp is waiting')).toBeVisible();
});

test('export hands over one archive of the account', async ({ page, server }) => {
  await openSignedIn(page, await server.createSession('traveller'), '/settings');
  const downloadPromise = page.waitForEvent('download', { timeout: 0 });

  await page.getByRole('button', { name: 'Export my data' }).click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^vikha-\d{4}-\d\d-\d\d\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*visits\.json.*saved-places\.json/s);
});

test('deleting the account clears this device and ends the session on another', async ({
  page,
  secondDevice,
  server,
}) => {
  const session = await server.createSession('traveller');
  const secondSession = await server.callApi('POST', '/dev/sessions', { body: { email: session.user.email } });
  await openSignedIn(secondDevice, secondSession, '/settings');
  await expect(secondDevice.getByText(session.user.email)).toBeVisible();
  await openSignedIn(page, session, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Cancel Premium separately')).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Journeys' })).toBeVisible();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toContain(session.user.email);
  expect(storedData).not.toContain('visitDate');
  await expect(secondDevice.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
});
