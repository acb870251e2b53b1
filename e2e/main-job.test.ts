import { expect, test } from './support/fixtures';
import { openSignInLink, requestSignInEmail } from './support/sign-in';
import { createEmailAddress } from './support/test-server';

const NOTE = 'Sunrise over the north pool.';

test('a guest signs in to log a visit, and Passport keeps it after app and server restart', async ({
  page,
  server,
}) => {
  const email = createEmailAddress();
  await page.goto('/');
  await page.getByRole('searchbox').fill('Angkor Wat');
  await page.getByText('Angkor Wat', { exact: true }).click();
  await page.getByRole('button', { name: 'Log visit' }).click();

  await openSignInLink(page, (await requestSignInEmail(page, server, email)).link);
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await page.getByRole('button', { name: 'Save visit' }).click();
  await expect(page).toHaveURL(/\/places\/angkor-wat/);

  const session = await server.callApi('POST', '/dev/sessions', { body: { email } });
  const pullChanges = () => server.callApi('GET', '/sync?cursor=0', session);
  const expectedChanges = { visits: [{ placeId: 'angkor-wat', note: NOTE }] };
  await expect.poll(pullChanges).toMatchObject(expectedChanges);
  await server.restart();
  await page.goto('/');

  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(page.getByText('1/20 places')).toBeVisible();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText(NOTE)).toBeVisible();
  expect(await pullChanges()).toMatchObject(expectedChanges);
});
