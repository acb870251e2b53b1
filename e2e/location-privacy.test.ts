import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { grantLocation } from './support/geolocation';
import { openSignedIn } from './support/session';
import { saveVisit } from './support/visit-form';

/** 280 m from Bayon, near enough to verify a visit. */
const DEVICE_POSITION = { latitude: 13.439876, longitude: 103.856543 };

/** Collects the address, headers and body of every request, and every frame sent over a socket. */
function recordOutgoingMessages(page: Page): string[] {
  const messages: string[] = [];
  page.on('request', (request) =>
    messages.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  page.on('websocket', (socket) => {
    messages.push(socket.url());
    socket.on('framesent', ({ payload }) => messages.push(payload.toString()));
  });
  return messages;
}

/** The tolerance also catches a rounded position. */
function containsDevicePosition(message: string): boolean {
  const numbers = (message.match(/\d+\.\d+/g) ?? []).map(Number);
  return Object.values(DEVICE_POSITION).some((degrees) => numbers.some((value) => Math.abs(value - degrees) < 0.1));
}

test('no request or socket frame contains the position of the device', async ({ page, server }) => {
  const messages = recordOutgoingMessages(page);
  await grantLocation(page, DEVICE_POSITION);
  await openSignedIn(page, await server.createSession(), '/map');

  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();

  await page.getByRole('tab', { name: 'Nearby' }).click();
  await page.getByRole('tab', { name: '100 km' }).click();
  await page.getByRole('button', { name: 'Save Bayon' }).click();
  await page.getByRole('link', { name: /^Bayon/ }).click();
  await expect(page.getByText(/\d+\sm away/)).toBeVisible();
  await page.getByRole('button', { name: 'Log visit' }).click();
  await page.getByRole('switch', { name: 'At this place now' }).check();
  await saveVisit(page);

  // An untouched picker sends the point that it started on.
  await page.goto('/nearby');
  await page.getByRole('button', { name: 'Around you' }).click();
  await page.getByRole('button', { name: 'Search here' }).click();

  for (const expectedText of ['/nearby?lat=', '/saves', 'verifiedByLocation', '{"sessionToken"']) {
    await expect.poll(() => messages).toContainEqual(expect.stringContaining(expectedText));
  }
  expect(messages.filter(containsDevicePosition)).toEqual([]);
});
