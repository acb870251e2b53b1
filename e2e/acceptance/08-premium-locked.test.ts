import { expect, test } from '../support/fixtures';
import { getUnlockButton, PREMIUM_COLLECTION_ROUTE, PREMIUM_PLACE_ID } from '../support/premium';
import { openSignedIn } from '../support/session';

test('a premium collection is locked without Premium and leads to the Paywall', async ({ page, server }) => {
  const session = await server.createSession();
  await openSignedIn(page, session, PREMIUM_COLLECTION_ROUTE);

  const placeRow = page.getByRole('link', { name: /Hippodrome/ });
  await expect(placeRow).toContainText('Premium');
  await expect(getUnlockButton(page)).toBeVisible();

  await placeRow.click();
  await expect(page.getByText('This story is part of Premium')).toBeVisible();
  const place = await server.callApi('GET', `/places/${PREMIUM_PLACE_ID}`, session);
  expect(place).toMatchObject({ locked: true, role: null, sources: [], images: [] });

  await getUnlockButton(page).click();
  await expect(page.getByRole('heading', { name: '15 more journeys' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Yearly' })).toContainText('$29.99 / year');
  await expect(page.getByRole('radio', { name: 'Monthly' })).toContainText('$4.99 / month');
});
