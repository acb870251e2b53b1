import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { expectUnlockedCollection, getSubscribeButton, getUnlockButton, runPanelAction } from './support/premium';
import { requestSignInEmail } from './support/sign-in';
import { createEmailAddress } from './support/test-server';
import { attachPhoto, pickDate, saveVisit } from './support/visit-form';

/** Consecutive places of The Khmer Empire, so that each is the "Next" link of the previous one. */
const VISITED_PLACE_TITLES = [
  'Pre Rup',
  'Banteay Srei',
  'Temple of Preah Vihear',
  'Baphuon',
  'West Mebon',
  'Prasat Phimai',
  'Angkor Wat',
  'Phanom Rung',
  'Ta Prohm',
  'Preah Khan',
];
const PAST_VISIT_DATE = '2009-06-14';

function buildNote(placeTitle: string) {
  return `Sunrise at ${placeTitle}, чудово`;
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** The tab bar is last in the document; Passport has its own "Journeys" tab. */
function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).last().click();
}

/** Lists the string values of `fieldName` in the JSON entries of `archiveText`, which are stored uncompressed. */
function listFieldValues(archiveText: string, fieldName: string) {
  return [...archiveText.matchAll(new RegExp(`"${fieldName}": "([^"]*)"`, 'g'))].map(([, value]) => value);
}

test('a new user plans a trip, logs it offline, shares, subscribes, exports and deletes the account', async ({
  page,
  context,
  secondDevice,
  server,
}) => {
  test.slow();
  const email = createEmailAddress();

  await test.step('find the collection for Cambodia and open its map', async () => {
    await page.goto('/');
    await page.getByRole('searchbox').fill('Cambodia');
    await page.getByRole('link', { name: /^The Khmer Empire/ }).click();
    await clickButton(page, 'Map');
    await clickButton(page, 'Koh Ker, Not visited');
    await expect(page.getByRole('heading', { name: 'Koh Ker' })).toBeVisible();
  });

  await test.step('save two places, signing in by e-mail for the first', async () => {
    await clickButton(page, 'Save Koh Ker');
    const { code } = await requestSignInEmail(page, server, email);
    await page.getByRole('textbox', { name: 'code' }).fill(code);
    await expect(page.getByLabel('Koh Ker, Saved')).toBeVisible();
    await clickButton(page, 'Back');
    await clickButton(page, 'Save Pre Rup');
    await expect(page.getByRole('button', { name: /^Remove .* from saved$/ })).toHaveCount(2);
  });

  await test.step('download the collection and go offline', async () => {
    await clickButton(page, 'Download journey');
    await expect(page.getByRole('heading', { name: 'Available offline' })).toBeVisible();
    await clickButton(page, 'Done');
    await clickButton(page, 'Back');
    await context.setOffline(true);
    await openTab(page, 'Saved');
    await expect(page.getByRole('link', { name: /The Khmer Empire 2\splaces/ })).toBeVisible();
  });

  await test.step('read ten places and log a visit with a note and a photo at each', async () => {
    const create = { width: 600, height: 400, channels: 3, background: 'orange' } as const;
    const photo = await sharp({ create }).jpeg().toBuffer();
    for (const title of VISITED_PLACE_TITLES) {
      await page.getByRole('link', { name: title }).first().click();
      await expect(page.getByRole('heading', { name: title, level: 1 }).first()).toBeVisible();
      await expect(page.getByRole('heading', { name: 'What to look for' })).toBeVisible();
      await clickButton(page, 'Log visit');
      await page.getByRole('textbox', { name: 'Note' }).fill(buildNote(title));
      await attachPhoto(page, 'Take photo', photo);
      await saveVisit(page);
      await expect(page.getByRole('button', { name: buildNote(title) })).toContainText('Waiting to sync');
    }
    await clickButton(page, 'Back');
  });

  await test.step('add a visit from 2009 in a collection that is not downloaded', async () => {
    await openTab(page, 'Journeys');
    await page.getByRole('searchbox').fill('Colosseum');
    await page.getByRole('link', { name: /^Colosseum/ }).click();
    await clickButton(page, 'Log visit');
    await pickDate(page, dayjs(PAST_VISIT_DATE));
    await saveVisit(page);
    await expect(page.getByRole('button', { name: '14 June 2009' })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('reconnect and sync the queue', async () => {
    await clickButton(page, 'Settings');
    await page.getByRole('button', { name: /^Sync/ }).click();
    await expect(page.getByText('11 changes are waiting')).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText('Everything is synced')).toBeVisible({ timeout: 60_000 });
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');
  });

  await test.step('share a public link and open it on another device', async () => {
    await openTab(page, 'Passport');
    await clickButton(page, 'Share progress');
    await clickButton(page, 'Share public link');
    const linkToast = page.getByText(/\/s\/\S{22}$/).filter({ visible: true });
    await secondDevice.goto(await linkToast.innerText());
    await expect(secondDevice.getByRole('heading', { name: '11 places visited' })).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('subscribe, which unlocks a premium collection', async () => {
    await openTab(page, 'Journeys');
    await page.getByRole('searchbox').fill('Byzantium');
    await page.getByRole('link', { name: 'Byzantium' }).click();
    await getUnlockButton(page).click();
    await getSubscribeButton(page).click();
    await expectUnlockedCollection(page);
  });

  await test.step('expire the subscription, which locks the collection again', async () => {
    await runPanelAction(page, 'Expire');
    await expect(getUnlockButton(page)).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('export an archive with the account and every visit, photo and saved place', async () => {
    await clickButton(page, 'Settings');
    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export my data' }).click();
    const archiveText = await readFile(await (await downloadPromise).path(), 'utf8');

    expect(listFieldValues(archiveText, 'email')).toEqual([email]);
    expect(listFieldValues(archiveText, 'savedAt')).toHaveLength(2);
    expect(listFieldValues(archiveText, 'visitDate')).toHaveLength(11);
    expect(listFieldValues(archiveText, 'visitDate')).toContain(PAST_VISIT_DATE);
    expect(listFieldValues(archiveText, 'note')).toEqual(VISITED_PLACE_TITLES.map(buildNote));
    const expectedPhotoPaths = listFieldValues(archiveText, 'photoKey').map((key) => `photos/${key}.jpg`);
    expect(expectedPhotoPaths).toHaveLength(10);
    expect([...new Set(archiveText.match(/photos\/[\w-]+\.jpg/g))]).toEqual(expectedPhotoPaths);
  });

  await test.step('delete the account, which empties Passport and revokes the link', async () => {
    await clickButton(page, 'Delete account');
    page.once('dialog', (dialog) => dialog.accept());
    await clickButton(page, 'Delete my account');
    await openTab(page, 'Passport');
    await expect(page.getByText('A stamp for every place you visit')).toBeVisible();
    expect((await secondDevice.reload())?.status()).toBe(404);
  });
});
