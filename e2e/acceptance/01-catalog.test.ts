import { expect, test } from '../support/fixtures';

test('a fresh install without an account lists 26 collections, 11 of them marked Free', async ({ page }) => {
  // Tall enough for the virtualised list to mount every card.
  await page.setViewportSize({ width: 390, height: 8000 });

  await page.goto('/');

  const cards = page.getByRole('link');
  await expect(cards).toHaveCount(26);
  await expect(cards.filter({ has: page.getByText('Free', { exact: true }) })).toHaveCount(11);
});
