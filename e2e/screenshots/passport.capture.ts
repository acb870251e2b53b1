import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { openSignedIn } from '../support/session';
import { attachPhoto, createServerVisit, saveVisit } from '../support/visit-form';
import { expect, test } from './capture';

async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test('passport before the first visit', async ({ page, server, captureState }) => {
  await page.goto('/passport');
  await expect(page.getByText('A stamp for every place you visit')).toBeVisible();
  await captureState('passport-guest');

  await page.goto('/share');
  await expect(page.getByText('Sign in to share your progress')).toBeVisible();
  await captureState('share-guest');

  await openSignedIn(page, await server.createSession(), '/passport');
  await expect(page.getByText('Your first stamp is waiting')).toBeVisible();
  await captureState('passport-empty');

  await page.getByRole('button', { name: 'Share progress' }).click();
  await captureState('share-empty');
});

test('passport with a first visit that waits to sync', async ({ page, server, captureState }) => {
  const photo = sharp({ create: { width: 900, height: 600, channels: 3, background: '#7A8F6A' } });
  await page.route('**:8080/visits', (route) => route.abort());
  await openSignedIn(page, await server.createSession(), '/log-visit?placeId=colosseum');
  await page.getByRole('textbox', { name: 'Note' }).fill('Came at seven and had the upper gallery to myself.');
  await attachPhoto(page, 'Choose photo', await photo.jpeg().toBuffer());
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await saveVisit(page);

  await page.goto('/passport');
  await expect(page.getByRole('tab', { name: 'Stamps' })).toBeVisible();
  await scrollBy(page, 270);
  await captureState('passport-first-visit');

  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureState('passport-journal-pending');
});

test('passport of a traveller', async ({ page, server, captureState }) => {
  await openSignedIn(page, await server.createSession('traveller'), '/passport');
  await expect(page.getByRole('tab', { name: 'Stamps' })).toBeVisible();
  await captureState('passport');

  await scrollBy(page, 1300);
  await captureState('passport-scrolled');

  await page.getByRole('tab', { name: 'Stamps' }).click();
  await scrollBy(page, 270);
  await captureState('passport-stamps');
});

test('journal', async ({ page, server, captureState }) => {
  await openSignedIn(page, await server.createSession('traveller'), '/passport');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await scrollBy(page, 270);
  await captureState('passport-journal');

  await page.getByRole('button', { name: 'Journey: All journeys' }).click();
  await expect(page.getByRole('radio', { name: 'All journeys' })).toBeVisible();
  await captureState('passport-journal-filter');

  await page.getByRole('radio', { name: 'The Khmer Empire' }).click();
  await page.getByRole('button', { name: 'Year: All years' }).click();
  await page.getByRole('radio', { name: /^\d+$/ }).last().click();
  await expect(page.getByText('No visits match')).toBeVisible();
  await captureState('passport-journal-no-match');
});

test('passport with a completed premium collection, locked and offline', async ({
  page,
  context,
  server,
  captureState,
}) => {
  const session = await server.createSession('lapsed');
  const { places } = await server.callApi('GET', '/collections/byzantium');
  for (const place of places) await createServerVisit(server, session, place.id, { verifiedByLocation: true });
  await openSignedIn(page, session, '/passport');
  await expect(page.getByRole('img', { name: 'Journey complete: Byzantium' })).toBeVisible();

  await context.setOffline(true);
  await captureState('passport-complete-offline');
});

test('share', async ({ page, context, server, captureState }) => {
  const session = await server.createSession('traveller');
  await openSignedIn(page, session, '/share');
  await expect(page.getByText(/across \d+ journeys/).first()).toBeVisible();
  await captureState('share');

  await server.callApi('POST', '/share-links', session);
  await expect(page.getByRole('img', { name: 'QR code of your public link' })).toBeVisible();
  await captureState('share-link');

  await context.setOffline(true);
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('share-revoke-offline');
});
