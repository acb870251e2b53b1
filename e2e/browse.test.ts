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

test('collapsing a chapter from its sticky header shows the next chapter from its start', async ({ page }) => {
  await page.goto('/collections/khmer-empire');
  await page.getByRole('button', { name: 'More' }).hover();
  await page.mouse.wheel(0, 950);
  const firstChapterHeaders = page.getByRole('button', { name: /^Chapter I,/ });
  await expect(page.getByRole('link', { name: /Phnom Da/ })).not.toBeInViewport();

  await firstChapterHeaders.last().click();

  await expect(firstChapterHeaders.last()).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Chapter II,/ })).toBeInViewport();
});

test('the text links of a collection and a place have 44 dp targets', async ({ page }) => {
  for (const [path, link] of [
    ['/collections/khmer-empire', page.getByRole('button', { name: 'More' })],
    ['/places/ta-prohm', page.getByRole('link', { name: /^Photo:/ })],
    ['/places/ta-prohm', page.getByRole('link', { name: /^The Khmer Empire/ })],
  ] as const) {
    await page.goto(path);
    await link.click({ trial: true, position: { x: 20, y: 43 } });
    expect((await link.boundingBox())?.height).toBeGreaterThanOrEqual(44);
  }
});
