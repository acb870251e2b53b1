import { ANGKOR_POSITION, denyLocation, grantLocation } from '../support/geolocation';
import { expect, test } from './capture';

test('nearby with a location', async ({ page, captureState }) => {
  await page.goto('/nearby');
  await expect(page.getByText('Find history around you')).toBeVisible();
  await captureState('nearby-intro');

  await grantLocation(page, ANGKOR_POSITION);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Bayon')).toBeVisible();
  await captureState('nearby');

  await page.getByRole('button', { name: 'Change' }).click();
  await captureState('nearby-change');

  await page.getByRole('searchbox').fill('atlantis');
  await captureState('nearby-no-match');

  await page.getByRole('searchbox').fill('istanbul');
  await captureState('nearby-place-search');

  await page.getByRole('button', { name: /^Hagia Sophia/ }).click();
  await captureState('nearby-locked');
});

test('nearby without a location', async ({ page, captureState }) => {
  await denyLocation(page);
  await page.goto('/nearby');
  await expect(page.getByRole('button', { name: 'Search here' })).toBeVisible();
  await captureState('nearby-picker');

  await page.getByRole('button', { name: 'Search here' }).click();
  await expect(page.getByText('Nothing within 25 km')).toBeVisible();
  await captureState('nearby-out-of-range');
});

test('nearby while locating', async ({ page, captureState }) => {
  await page.addInitScript(() => (navigator.permissions.query = () => new Promise(() => undefined)));
  await page.goto('/nearby');
  await expect(page.getByText('Finding your location…')).toBeVisible();
  await captureState('nearby-locating');
});
