import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import {
  getSubscribeButton,
  getUnlockButton,
  PREMIUM_COLLECTION_ROUTE,
  PREMIUM_PLACE_ID,
  runPanelAction,
} from '../support/premium';
import { openSignedIn } from '../support/session';

test('a yearly plan unlocks premium content, and its expiry locks it again but keeps visits', async ({
  page,
  server,
}) => {
  const session = await server.createSession();
  const note = 'The obelisk at dusk';
  const visit = {
    id: randomUUID(),
    placeId: PREMIUM_PLACE_ID,
    visitDate: '2024-05-06',
    note,
    verifiedByLocation: false,
  };
  await server.callApi('POST', '/visits', { ...session, body: visit });
  await openSignedIn(page, session, PREMIUM_COLLECTION_ROUTE);

  await getUnlockButton(page).click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await getSubscribeButton(page).click();
  await page.getByRole('link', { name: /Hippodrome/ }).click();
  await expect(page.getByText('What to look for')).toBeVisible();
  const { entitlement } = await server.callApi('GET', '/me', session);
  expect(entitlement).toMatchObject({ status: 'active', productId: 'yearly' });

  await runPanelAction(page, 'Expire');

  await expect(page.getByText('This story is part of Premium')).toBeVisible();
  await expect(page.getByText('What to look for')).toBeHidden();
  await expect(page.getByText(note)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText(/\b1 of \d+ visited/).filter({ visible: true })).toBeVisible();
  await expect(getUnlockButton(page)).toBeVisible();
});
