import { ANGKOR_POSITION, grantLocation } from '../support/geolocation';
import { openSignedIn } from '../support/session';
import { expect, test } from './capture';

test('map as a guest', async ({ page, captureState }) => {
  await page.goto('/map');
  await expect(page.getByText('All journeys')).toBeVisible();
  await captureState('map-guest');

  await page.getByRole('button', { name: 'Choose a journey' }).click();
  await expect(page.getByRole('radio', { name: 'All journeys' })).toBeVisible();
  await captureState('map-journeys');
});

test('map as a traveller', async ({ page, context, server, captureState }) => {
  await grantLocation(page, ANGKOR_POSITION);
  await openSignedIn(page, await server.createSession('traveller'), '/map');
  await page.getByRole('button', { name: 'Choose a journey' }).click();
  await page.getByRole('radio', { name: 'The Khmer Empire' }).click();
  await page.getByRole('button', { name: /Preah Vihear/ }).click();
  await captureState('map-place');

  await page.getByRole('button', { name: 'Show satellite view' }).click();
  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();
  await context.setOffline(true);
  await captureState('map-satellite-offline');

  await page.getByRole('button', { name: 'Show as a list' }).click();
  await captureState('map-list');
});

test('map of a locked collection', async ({ page, server, captureState }) => {
  await openSignedIn(page, await server.createSession(), '/places/hagia-sophia-istanbul');
  const miniMap = page.getByRole('link', { name: /on the map$/ });
  await miniMap.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureState('map-mini');

  await miniMap.click();
  await expect(page.getByRole('button', { name: 'Open place' })).toBeVisible();
  await captureState('map-locked');

  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await captureState('map-no-match');

  await page.getByRole('button', { name: 'Show as a list' }).click();
  await captureState('map-list-no-match');
});
