import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/session';
import { createServerSaves, readServerRows } from './support/visit-form';

test('a swipe removes a saved place and Undo brings it back', async ({ page, server }) => {
  const session = await server.createSession();
  await createServerSaves(server, session, ['ta-prohm', 'bayon']);
  const readSaves = async () => (await readServerRows(server, session)).saves;
  await openSignedIn(page, session, '/saved');
  const row = page.getByRole('link', { name: 'Ta Prohm' });
  await row.hover();
  const { x, y } = (await row.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x, y + 40, { steps: 10 });
  await page.mouse.up();

  await expect(row).toBeHidden();
  await expect.poll(readSaves).toContainEqual(expect.objectContaining({ placeId: 'ta-prohm', deleted: true }));
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => row.boundingBox()).toMatchObject({ x, y });
  await expect.poll(readSaves).toMatchObject([{ deleted: false }, { deleted: false }]);
});

test('saved places export as a well-formed GPX file', async ({ page, server }) => {
  const session = await server.createSession();
  await createServerSaves(server, session, ['bayon', 'ta-prohm']);
  await openSignedIn(page, session, '/saved');
  await expect(page.getByRole('link', { name: 'Bayon' })).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export to GPX' }).click();
  const download = await downloadPromise;

  const waypointNames = await page.evaluate(
    (gpx) => {
      const document = new DOMParser().parseFromString(gpx, 'application/xml');
      return [...document.querySelectorAll('parsererror, wpt > name')].map((element) => element.textContent);
    },
    readFileSync(await download.path(), 'utf8'),
  );
  expect(download.suggestedFilename()).toBe('vikha-saved-places.gpx');
  expect(waypointNames).toEqual(['Ta Prohm', 'Bayon']);
});
