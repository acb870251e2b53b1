import { expect, test } from '../support/fixtures';
import { openSignedIn } from '../support/session';
import { createServerVisit, saveVisit } from '../support/visit-form';

test('logging the last of four places completes the chapter and updates the collection', async ({ page, server }) => {
  const session = await server.createSession();
  for (const placeId of ['koh-ker', 'pre-rup', 'banteay-srei']) await createServerVisit(server, session, placeId);
  await openSignedIn(page, session, '/collections/khmer-empire');
  await expect(page.getByRole('img', { name: '3 of 20 visited' })).toBeVisible();
  await page.getByRole('button', { name: /^Chapter I,/ }).click();

  await page.getByRole('link', { name: 'Phnom Bakheng' }).click();
  await page.getByRole('button', { name: 'Log visit' }).click();
  await saveVisit(page);

  await expect(page.getByRole('status').filter({ hasText: 'Chapter complete' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Chapter II, .* 4 of 4 visited, Complete$/ }).first()).toBeVisible();
  await expect(page.getByRole('img', { name: '4 of 20 visited' })).toBeVisible();
});
