import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { parse, stringify } from 'yaml';

import { expect, test } from './support/fixtures';
import {
  changeStoreSetting,
  expectUnlockedCollection,
  getSubscribeButton,
  getUnlockButton,
  PREMIUM_COLLECTION_ROUTE,
  runPanelAction,
} from './support/premium';
import { openSignedIn } from './support/session';
import type { TestServer } from './support/test-server';

const NEW_TITLE = { en: 'A new journey', uk: 'Нова подорож' };

/** Opens the Paywall from a locked collection as a new user, and returns their session. */
async function openPaywall(page: Page, server: TestServer) {
  const session = await server.createSession();
  await openSignedIn(page, session, PREMIUM_COLLECTION_ROUTE);
  await getUnlockButton(page).click();
  return session;
}

/** Writes a premium collection whose only place is a copy of an existing one. */
function addPremiumCollection(contentDirectory: string) {
  const template = parse(readFileSync(path.join(contentDirectory, 'maya.yaml'), 'utf8'));
  const place = { ...template.places[0], id: 'new-place', works: undefined, images: undefined };
  const collection = {
    ...template,
    id: 'new-collection',
    order: 100,
    title: NEW_TITLE,
    cover: place.id,
    chapters: [{ ...template.chapters[0], id: 'new-chapter', places: [place.id] }],
    bibliography: undefined,
    places: [place],
  };
  writeFileSync(path.join(contentDirectory, 'new-collection.yaml'), stringify(collection));
}

test('a failed or cancelled purchase leaves the entitlement unchanged', async ({ page, server }) => {
  const session = await openPaywall(page, server);

  await changeStoreSetting(page, 'Fail');
  await getSubscribeButton(page).click();
  await expect(page.getByRole('alert')).toContainText('The purchase didn’t go through');

  await changeStoreSetting(page, 'Cancel');
  await getSubscribeButton(page).click();
  await expect(getSubscribeButton(page)).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await server.callApi('GET', '/me', session)).entitlement.status).toBe('none');
});

test('a pending purchase waits across a restart and unlocks when approved', async ({ page, server }) => {
  await openPaywall(page, server);
  await changeStoreSetting(page, 'Pending');
  await getSubscribeButton(page).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await page.goto(PREMIUM_COLLECTION_ROUTE);
  await getUnlockButton(page).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await runPanelAction(page, 'Approve');

  await expectUnlockedCollection(page);
});

test('a paid receipt survives lost signal and a restart', async ({ page, server }) => {
  await openPaywall(page, server);
  await page.route('**/entitlement/verify', (route) => route.abort('internetdisconnected'));
  await getSubscribeButton(page).click();
  await expect(page.getByText('Confirming your purchase')).toBeVisible();

  await page.goto('about:blank');
  await page.unroute('**/entitlement/verify');
  await page.goto(PREMIUM_COLLECTION_ROUTE);

  await expectUnlockedCollection(page);
});

test('Restore does not give one account’s subscription to another', async ({ page }) => {
  await page.goto(PREMIUM_COLLECTION_ROUTE);
  await runPanelAction(page, 'Subscriber');
  await expectUnlockedCollection(page);
  await page.reload();

  await runPanelAction(page, 'New user');
  await getUnlockButton(page).click();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByRole('alert')).toContainText('This subscription belongs to another account');
});

test('a premium collection published during a subscription is open at once', async ({
  page,
  server,
  publishContent,
}) => {
  await openSignedIn(page, await server.createSession('subscriber'));
  await page.getByRole('searchbox').fill(NEW_TITLE.en);
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await publishContent(addPremiumCollection);

  await page.getByRole('link', { name: NEW_TITLE.en }).first().click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('What to look for')).toBeVisible();
});
