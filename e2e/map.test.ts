import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { denyLocation } from './support/geolocation';

async function dragElement(element: Locator, offset: { x: number; y: number }) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 8 });
  await mouse.up();
}

test('the place sheet stays on the Map tab and leaves the tab bar usable', async ({ page }) => {
  const openPlaceButton = page.getByRole('button', { name: 'Open place' });
  await page.goto('/map');
  await page.getByRole('button', { name: 'Choose a journey' }).click();
  await page.getByRole('radio', { name: 'The Khmer Empire' }).click();
  await page.getByRole('button', { name: /Preah Vihear/ }).click();
  await expect(openPlaceButton).toBeVisible();

  await page.getByRole('tab', { name: 'Journeys' }).click();
  await expect(openPlaceButton).toBeHidden();

  await page.getByRole('tab', { name: 'Map' }).click();
  await openPlaceButton.click();
  await expect(page.getByRole('button', { name: 'Log visit' })).toBeVisible();
  await expect(openPlaceButton).toBeHidden();
});

test('the mini-map opens the sheet of its place, and a swipe down closes it', async ({ page }) => {
  await page.goto('/places/bayon');
  await page.getByRole('link', { name: 'Show Bayon on the map' }).click();
  const sheetHeading = page.getByRole('heading', { name: 'Bayon', level: 2 });

  await dragElement(sheetHeading, { x: 0, y: 110 });

  await expect(sheetHeading).toBeHidden();
  await expect(page.getByRole('button', { name: 'Bayon, Not visited' })).toBeInViewport();
});

test('a point picked by dragging the map is searched on the server', async ({ page }) => {
  await denyLocation(page);
  await page.goto('/nearby');
  await page.getByRole('searchbox').fill('Bayon');
  await page.getByRole('button', { name: /^Bayon/ }).click();
  await page.getByRole('button', { name: 'Change' }).click();

  await dragElement(page.getByTestId('map-view'), { x: 0, y: 8 });
  const nearbyResponse = page.waitForResponse(/\/nearby\?/);
  await page.getByRole('button', { name: 'Search here' }).click();

  const { places } = await (await nearbyResponse).json();
  // At the picker's zoom, 8 px north of Bayon's latitude 13.441 is 0.086 degrees.
  await expect(page.getByText('13.527, 103.859')).toBeVisible();
  await expect(page.getByRole('link').first()).toContainText(places[0].title.en);
});
