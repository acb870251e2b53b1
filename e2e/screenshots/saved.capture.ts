import { ANGKOR_POSITION, grantLocation } from '../support/geolocation';
import { openSignedIn } from '../support/session';
import { createServerSaves, createServerVisit } from '../support/visit-form';
import { expect, test } from './capture';

test('saved', async ({ page, context, server, captureState }) => {
  await page.goto('/saved');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureState('saved-guest');

  const session = await server.createSession();
  await grantLocation(page, ANGKOR_POSITION);
  await openSignedIn(page, session, '/saved');
  await expect(page.getByRole('button', { name: 'Browse journeys' })).toBeVisible();
  await captureState('saved-empty');

  await createServerVisit(server, session, 'ta-prohm');
  await createServerSaves(server, session, ['khotyn-fortress', 'hagia-sophia-istanbul', 'ta-prohm', 'bayon']);
  await expect(page.getByRole('link', { name: 'Bayon' })).toBeVisible();
  await captureState('saved');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Remove Bayon from saved' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('link', { name: 'Ta Prohm' }).hover();
  await page.mouse.down();
  await page.mouse.move(40, (await page.getByRole('link', { name: 'Ta Prohm' }).boundingBox())!.y + 45, { steps: 10 });
  await captureState('saved-swipe');
});
