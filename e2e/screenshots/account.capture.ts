import { runPanelAction } from '../support/premium';
import { openSignedIn } from '../support/session';
import { openGoogleConsent, requestSignInEmail } from '../support/sign-in';
import { expect, test } from './capture';

test('sign-in by e-mail', async ({ page, server, captureState }) => {
  await page.goto('/places/angkor-wat');
  await page.getByRole('button', { name: 'Log visit' }).click();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await captureState('sign-in');

  await requestSignInEmail(page, server);
  await captureState('sign-in-inbox');

  await page.getByRole('textbox', { name: 'code' }).fill('AB2DEF4H');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureState('sign-in-wrong-code');

  await page.goto('/auth/callback?linkToken=expired');
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await captureState('sign-in-link-invalid');

  await page.route('**/auth/verify-link', () => undefined);
  await page.reload();
  await expect(page.getByText('Signing you in')).toBeVisible();
  await captureState('sign-in-verifying');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState('sign-in-link-unreachable');
});

test('sign-in that fails', async ({ page, captureState }) => {
  await page.goto('/auth/callback?linkToken=foreign');
  await expect(page.getByText('This link is for another device')).toBeVisible();
  await captureState('sign-in-other-device');

  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await (await openGoogleConsent(page)).getByRole('button', { name: 'Deny' }).click();
  await expect(page.getByText('wasn’t allowed to use your Google account')).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('name@example');
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await expect(page.getByText('Enter an e-mail address like')).toBeVisible();
  await captureState('sign-in-errors');
});

test('expired session', async ({ page, server, captureState }) => {
  const session = await server.createSession();
  await server.callApi('POST', '/auth/sign-out', session);
  await openSignedIn(page, session);
  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
  await captureState('sign-in-expired');
});

test('settings as a guest', async ({ page, captureState }) => {
  await page.goto('/settings');
  await expect(page.getByText('Your passport is waiting')).toBeVisible();
  await captureState('settings-guest');

  for (const name of ['Language', 'Appearance']) {
    await page.getByRole('button', { name }).click();
    await captureState(`settings-${name.toLowerCase()}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page.getByRole('button', { name: 'About Vikha' }).click();
  await captureState('about');

  await page.getByRole('heading', { name: 'Credits' }).evaluate((heading) => heading.scrollIntoView());
  await captureState('about-credits');
});

test('settings as a traveller', async ({ page, context, server, captureState }) => {
  await openSignedIn(page, await server.createSession('traveller'), '/settings');
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureState('settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureState('delete-account');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Display name' }).click();
  await captureState('settings-name');

  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Castle walker');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState('settings-name-offline');
});

test('settings as a subscriber', async ({ page, server, captureState }) => {
  await openSignedIn(page, await server.createSession('subscriber'), '/settings');
  await expect(page.getByText('Renews on')).toBeVisible();
  await captureState('settings-subscriber');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureState('delete-account-subscriber');
});

test('settings during a grace period', async ({ page, captureState }) => {
  await page.goto('/settings');
  await runPanelAction(page, 'Subscriber');
  await runPanelAction(page, 'Enter grace');
  await expect(page.getByText('Update payment by')).toBeVisible();
  await captureState('settings-grace');
});
