import { expect, test } from '../support/fixtures';
import { openSignedIn } from '../support/session';
import { readServerRows, saveVisit } from '../support/visit-form';

test('a visit logged offline is queued, and reaches a second device after reconnecting', async ({
  page,
  context,
  secondDevice,
  server,
}) => {
  const note = 'No signal at the north gate';
  const session = await server.createSession();
  for (const device of [page, secondDevice]) {
    await openSignedIn(device, session, '/places/bayon');
    await expect(device.getByText('What to look for')).toBeVisible();
  }

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Log visit' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await saveVisit(page);
  await expect(page.getByRole('button', { name: note })).toContainText('Waiting to sync');
  expect(await readServerRows(server, session)).toMatchObject({ visits: [] });

  await context.setOffline(false);

  await expect(secondDevice.getByRole('button', { name: note })).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});
