import sharp from 'sharp';

import { PUBLIC_API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/session';
import { attachPhoto, createNoteConflict, createServerVisit, readServerRows, saveVisit } from './support/visit-form';

/** As a camera held upright writes it: landscape pixels with an EXIF rotation. The noise takes it past 3 MB. */
function createCameraPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: 2560, height: 1920, channels: 3, background: 'grey', noise } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
}

test('a photo taken offline survives a reload and reaches a second device upright and within the limits', async ({
  page,
  secondDevice,
  server,
}) => {
  test.slow();
  const session = await server.createSession();
  await openSignedIn(page, session, '/places/bayon');
  await page.getByRole('button', { name: 'Log visit' }).click();
  // Only the API is cut off, because the preview loads its own bundle over the network.
  await page.route(`${PUBLIC_API_URL}/**`, (route) => route.abort());
  await attachPhoto(page, 'Take photo', await createCameraPhoto());
  await saveVisit(page);
  await expect(page).toHaveURL('/places/bayon');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Waiting to sync' }).locator('img')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(() => readServerRows(server, session))
    .toMatchObject({ visits: [{ photoKey: expect.any(String) }] });

  const downloadPromise = secondDevice.waitForResponse(/X-Amz-Signature/, { timeout: 60_000 });
  await openSignedIn(secondDevice, session, '/places/bayon');
  const byteCount = Number(await (await downloadPromise).headerValue('Content-Length'));
  const photo = secondDevice.getByRole('img', { name: 'Your photo' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1536);
  await expect(photo).toHaveJSProperty('naturalHeight', 2048);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(3_000_000);
});

test('an edit that loses a conflict is kept as a draft and can be reused', async ({ page, server }) => {
  const notes = { local: 'Written without signal', remote: 'Written on the tablet' };
  const session = await server.createSession();
  const visit = await createServerVisit(server, session, 'bayon', { note: 'First note' });
  await openSignedIn(page, session, '/places/bayon');

  await createNoteConflict(page, server, session, visit, notes);

  await expect(page.getByText('Your edit wasn’t saved')).toBeVisible();
  await expect(page.getByRole('button', { name: notes.remote })).toBeVisible();
  await page.getByRole('button', { name: 'Use draft' }).click();
  await saveVisit(page);
  await expect
    .poll(() => readServerRows(server, session))
    .toMatchObject({ visits: [{ id: visit.id, note: notes.local }] });
  await expect(page.getByText('Your edit wasn’t saved')).toBeHidden();
});
