import dayjs from 'dayjs';
import sharp from 'sharp';

import { grantLocation } from '../support/geolocation';
import { openSignedIn } from '../support/session';
import { attachPhoto, createServerVisit, pickDate, saveVisit } from '../support/visit-form';
import { expect, test } from './capture';

const NOTE = 'Came in by the east gate at seven and had the lower gallery to myself.';
const PHOTO_SVG = `<svg width="1200" height="800"><rect width="1200" height="800" fill="#E9C9A0"/>
  <circle cx="360" cy="380" r="130" fill="#FFF4DA"/><path d="M0 800V560Q400 400 700 560T1200 500V800Z" fill="#4F6B4A"/></svg>`;

test('visit form', async ({ page, server, captureState }) => {
  const { lat, lng } = await server.callApi('GET', '/places/bayon');
  await grantLocation(page, { latitude: lat + 0.0011, longitude: lng });
  const session = await server.createSession();
  await createServerVisit(server, session, 'bayon', { visitDate: '2009-01-01', datePrecision: 'year' });
  await createServerVisit(server, session, 'bayon', { visitDate: '2016-11-01', datePrecision: 'month' });
  await createServerVisit(server, session, 'bayon', { note: 'Rain all afternoon, and the faces turned almost black.' });
  await openSignedIn(page, session, '/places/bayon');
  await page.getByRole('button', { name: 'Log visit' }).click();
  await page.getByRole('switch').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await captureState('visit-form');

  await page.getByRole('button', { name: /^Date:/ }).click();
  await captureState('visit-calendar');

  await page.getByRole('button', { name: 'choose a month' }).click();
  await captureState('visit-calendar-months');

  await page.getByRole('button', { name: /^Date:/ }).click();
  await attachPhoto(page, 'Choose photo', await sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer());
  await saveVisit(page);
  await expect(page.getByText('Visit saved')).toBeHidden();
  await page.getByRole('button', { name: NOTE }).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureState('visit-list');

  await page.getByRole('button', { name: NOTE }).click();
  await page.getByRole('button', { name: 'Delete visit' }).scrollIntoViewIfNeeded();
  await captureState('visit-edit');
});

test('visit form problems', async ({ page, server, captureState }) => {
  await page.goto('/log-visit?placeId=bayon');
  await expect(page.getByText('Sign in to log this visit')).toBeVisible();
  await captureState('visit-guest');

  const session = await server.createSession();
  await createServerVisit(server, session, 'bayon');
  await openSignedIn(page, session, '/log-visit?placeId=bayon');
  await pickDate(page, dayjs('2025-03-12'));
  await captureState('visit-duplicate-date');

  await pickDate(page, dayjs().add(1, 'day'));
  await page.goto('/places/bayon');
  await expect(page.getByText('12 March 2025')).toBeVisible();
  await captureState('visit-unfinished');

  await page.getByRole('button', { name: 'Unfinished visit' }).click();
  await captureState('visit-future-date');
});

test('celebrations', async ({ page, server, captureState }) => {
  const session = await server.createSession();
  const { places } = await server.callApi('GET', '/collections/khmer-empire');
  for (const { id } of places) if (id !== 'bayon') await createServerVisit(server, session, id);
  await page.clock.install();
  await openSignedIn(page, session, '/places/bayon');
  await page.getByRole('button', { name: 'Log visit' }).click();
  // A step ends sooner than a capture, and pausing the clock would stop axe too, so long timeouts are stretched.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, delayMs = 0) => startTimer(handler, delayMs > 2000 ? 600_000 : delayMs);
  });
  await saveVisit(page);

  for (const step of ['stamp', 'chapter', 'collection']) {
    await page.waitForTimeout(1200);
    await captureState(`celebration-${step}`);
    await page.clock.fastForward(600_000);
  }
});

test('adding a visit from Passport', async ({ page, server, captureState }) => {
  await openSignedIn(page, await server.createSession('traveller'), '/passport');
  await page.getByRole('button', { name: 'Add a visit' }).click();
  await captureState('add-visit');

  await page.getByRole('searchbox').fill('siem reap');
  await captureState('add-visit-matches');

  await page.getByRole('button', { name: /^Bayon/ }).click();
  await expect(page.getByText('Same date as the last visit')).toBeVisible();
  await captureState('visit-same-date');
});
