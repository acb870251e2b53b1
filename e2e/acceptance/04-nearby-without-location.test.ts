import { expect, test } from '../support/fixtures';
import { denyLocation } from '../support/geolocation';

test('with location denied, Nearby shows the map-point picker and no error', async ({ page }) => {
  await denyLocation(page);

  await page.goto('/');
  await page.getByRole('tab', { name: 'Nearby' }).click();

  await expect(page.getByRole('heading', { name: 'Choose a point on the map' })).toBeVisible();
  await expect(page.getByTestId('map-view')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByRole('status')).toHaveCount(0);

  await page.getByRole('button', { name: 'Search here' }).click();
  await expect(page.getByRole('link', { name: /\d\sk?m\b/ }).first()).toBeVisible();
});
