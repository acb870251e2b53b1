import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { Dayjs } from 'dayjs';

import type { TestServer } from './test-server';

interface Session {
  sessionToken: string;
}

export function createServerVisit(server: TestServer, { sessionToken }: Session, placeId: string, fields = {}) {
  const body = { id: randomUUID(), placeId, visitDate: '2025-03-12', note: null, verifiedByLocation: false, ...fields };
  return server.callApi('POST', '/visits', { sessionToken, body });
}

export async function createServerSaves(server: TestServer, { sessionToken }: Session, placeIds: string[]) {
  for (const placeId of placeIds) await server.callApi('POST', '/saves', { sessionToken, body: { placeId } });
}

export function readServerRows(server: TestServer, { sessionToken }: Session) {
  return server.callApi('GET', '/sync?cursor=0', { sessionToken });
}

export async function pickDate(page: Page, date: Dayjs) {
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.getByRole('button', { name: 'choose a year' }).click();
  await page.getByRole('button', { name: 'choose a decade' }).click();
  const decade = `${Math.floor(date.year() / 10)}0s`;
  for (const name of [decade, date.format('YYYY'), date.format('MMMM YYYY'), date.format('D MMMM YYYY')]) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
}

export async function attachPhoto(page: Page, buttonName: string, buffer: Buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function saveVisit(page: Page) {
  const button = page.getByRole('button', { name: 'Save visit' });
  await button.click();
  await expect(button).toBeHidden();
}

/** Edits the note of `visit` on the open Place while offline, lets the server's note change too, and reconnects. */
export async function createNoteConflict(
  page: Page,
  server: TestServer,
  { sessionToken }: Session,
  visit: { id: string; note: string },
  notes: { local: string; remote: string },
) {
  await page.getByRole('button', { name: visit.note }).click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Note' }).fill(notes.local);
  await saveVisit(page);
  await server.callApi('PUT', `/visits/${visit.id}`, { sessionToken, body: { ...visit, note: notes.remote } });
  await page.context().setOffline(false);
}
