import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import { openSignedIn } from '../support/session';
import { attachPhoto, readServerRows, saveVisit } from '../support/visit-form';

test('a share link shows counts without the note or photo, and "Not found" once revoked', async ({
  page,
  secondDevice,
  server,
}) => {
  const note = 'Had the lower gallery to myself';
  const photo = sharp({ create: { width: 600, height: 400, channels: 3, background: '#7A8F6A' } });
  const session = await server.createSession();
  await openSignedIn(page, session, '/places/bayon');
  await page.getByRole('button', { name: 'Log visit' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await attachPhoto(page, 'Choose photo', await photo.jpeg().toBuffer());
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await saveVisit(page);
  await expect
    .poll(() => readServerRows(server, session))
    .toMatchObject({ visits: [{ note, photoKey: expect.any(String) }] });
  const [visit] = (await readServerRows(server, session)).visits;

  await page.goto('/passport');
  await page.getByRole('button', { name: 'Share progress' }).click();
  await page.getByRole('button', { name: 'Share public link' }).click();
  const sharedUrl = page.getByText(/\/s\/\S{22}$/);
  await expect(sharedUrl).toBeVisible();
  await secondDevice.goto(await sharedUrl.innerText());

  await expect(secondDevice.getByRole('heading', { name: '1 place visited' })).toBeVisible();
  await expect(secondDevice.getByRole('listitem').filter({ hasText: 'The Khmer Empire' })).toContainText('1/20');
  const html = await secondDevice.content();
  for (const privateText of [note, visit.photoKey, visit.visitDate, 'Bayon', session.user.email, '<img']) {
    expect(html).not.toContain(privateText);
  }

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByText('Link revoked')).toBeVisible();

  expect((await secondDevice.reload())?.status()).toBe(404);
  await expect(secondDevice.getByRole('heading', { name: 'Not found' })).toBeVisible();
});
