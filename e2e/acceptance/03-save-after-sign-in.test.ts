import { expect, test } from '../support/fixtures';
import { openSignInLink, requestSignInEmail } from '../support/sign-in';
import { createEmailAddress } from '../support/test-server';

test('a guest who taps Save signs in, returns to the place and finds it saved', async ({ page, server }) => {
  const email = createEmailAddress();
  await page.goto('/places/bayon');

  await page.getByRole('button', { name: 'Save Bayon' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await openSignInLink(page, (await requestSignInEmail(page, server, email)).link);

  await expect(page.getByRole('button', { name: 'Remove Bayon from saved' })).toBeVisible();
  await expect(page).toHaveURL('/places/bayon');
  const session = await server.callApi('POST', '/dev/sessions', { body: { email } });
  await expect
    .poll(() => server.callApi('GET', '/sync?cursor=0', session))
    .toMatchObject({ saves: [{ placeId: 'bayon', deleted: false }] });
});
