import { PUBLIC_API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

test('search finds real places offline, whatever the accents or apostrophe', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await context.setOffline(true);

  for (const [query, expectedTitle] of [
    ['my son', /Mỹ Sơn/],
    ['chelm', /Danylo/],
    ["кам'янець", /Kamianets/],
  ] as const) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByRole('link', { name: expectedTitle })).toBeVisible();
  }
});

test('a downloaded collection shows the text and photo of an unopened place without the server', async ({ page }) => {
  await page.goto('/collections/khmer-empire');
  await page.getByRole('button', { name: 'Download journey' }).click();
  await expect(page.getByRole('heading', { name: 'Available offline' })).toBeVisible();

  await page.route(`${PUBLIC_API_URL}/**`, (route) => route.abort());
  await page.goto('/places/ta-prohm');

  await expect(page.getByRole('heading', { name: 'What to look for' })).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 900);
});
