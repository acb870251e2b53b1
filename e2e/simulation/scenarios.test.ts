import { randomUUID } from 'node:crypto';

import { runSql } from '../../scripts/database';
import { expect, test as base } from '../support/fixtures';
import type { TestServer } from '../support/test-server';
import { createPhoto, Device } from './device';

const INPUT = { visitDate: '2024-03-12', datePrecision: 'day', verifiedByLocation: false, photoKey: null } as const;

/** A new account on two devices with a faultless network. */
async function createAccount(server: TestServer) {
  const { sessionToken, user } = await server.createSession();
  const options = { baseUrl: server.url, fetch, createId: randomUUID, photo: await createPhoto() };
  const [phone, tablet] = ['phone', 'tablet'].map((name) => new Device(name, options));

  function signIn(device: Device) {
    device.sessionToken = sessionToken;
    device.launchApp();
  }

  /** Returns the function that restores the backup. */
  async function createBackup() {
    const schema = `"backup ${randomUUID()}"`;
    const runStatements = (sql: string) => runSql(server.databaseName, sql);
    await runStatements(`CREATE SCHEMA ${schema};
      CREATE TABLE ${schema}.users AS SELECT * FROM users WHERE id = '${user.id}';
      CREATE TABLE ${schema}.visits AS SELECT * FROM visits WHERE user_id = '${user.id}';
      CREATE TABLE ${schema}.saved_places AS SELECT * FROM saved_places WHERE user_id = '${user.id}'`);
    return () =>
      runStatements(`DELETE FROM visits WHERE user_id = '${user.id}';
        DELETE FROM saved_places WHERE user_id = '${user.id}';
        INSERT INTO visits TABLE ${schema}.visits;
        INSERT INTO saved_places TABLE ${schema}.saved_places;
        UPDATE users SET (sync_version, visit_count) = (SELECT sync_version, visit_count FROM ${schema}.users)
        WHERE id = '${user.id}'`);
  }

  async function fetchLiveRows() {
    const { visits, saves } = await server.callApi('GET', '/sync', { sessionToken });
    return { visits: visits.filter((visit) => !visit.deleted), saves: saves.filter((save) => !save.deleted) };
  }

  [phone, tablet].forEach(signIn);
  await Promise.all([phone, tablet].map(syncDevice));
  return { phone, tablet, signIn, createBackup, fetchLiveRows };
}

/** An attempt that only detects a restore ends there, so a second one follows. */
async function syncDevice(device: Device) {
  await device.engine.requestSync();
  await device.engine.requestSync();
}

async function logVisit(device: Device, note: string, photoKey: string | null = null) {
  const visit = device.actions.createVisit('bayon', { ...INPUT, note, photoKey });
  await syncDevice(device);
  return visit;
}

async function setSaved(device: Device, isSaved: boolean) {
  device.actions.setSaved('bayon', isSaved);
  await syncDevice(device);
}

const test = base.extend<{ account: Awaited<ReturnType<typeof createAccount>> }>({
  account: async ({ server }, provide) => {
    const account = await createAccount(server);
    await provide(account);
    account.phone.killApp();
    account.tablet.killApp();
  },
});

for (const reason of ['signedOut', 'expired'] as const) {
  test(`a save before the first pull wins over an earlier removal, after reason ${reason}`, async ({ account }) => {
    const { phone, tablet } = account;
    await setSaved(tablet, true);
    await syncDevice(phone);
    phone.endSession(reason);
    await setSaved(tablet, false);

    account.signIn(phone);
    await setSaved(phone, true);

    expect((await account.fetchLiveRows()).saves).toMatchObject([{ placeId: 'bayon' }]);
    expect(phone.getState().rejections).toEqual([]);
  });
}

test.describe('after the server is restored from a backup', () => {
  test('a device sends its newer visits, photos and saves again, wherever it is killed', async ({ account }) => {
    const { phone } = account;
    const restoreBackup = await account.createBackup();
    const { id, photoKey } = await logVisit(phone, 'After the backup', phone.addPhoto());
    await setSaved(phone, true);

    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount += 1) {
      await restoreBackup();
      phone.scheduleKill(writeCount);
      await syncDevice(phone);
      wasKilled = !phone.isRunning;
      phone.launchApp();
      await syncDevice(phone);

      expect(await account.fetchLiveRows(), `killed after ${writeCount} writes`).toMatchObject({
        visits: [{ id, note: 'After the backup', photoKey }],
        saves: [{ placeId: 'bayon' }],
      });
      expect(phone.getState().rejections).toEqual([]);
    }
  });

  test('a device whose session was lost too sends its visits after signing in', async ({ account }) => {
    const restoreBackup = await account.createBackup();
    const { id } = await logVisit(account.phone, 'After the backup');

    await restoreBackup();
    account.phone.endSession('expired');
    account.signIn(account.phone);
    await syncDevice(account.phone);

    expect((await account.fetchLiveRows()).visits).toMatchObject([{ id }]);
  });

  test('a newer note becomes a draft', async ({ account }) => {
    const { phone } = account;
    const visit = await logVisit(phone, 'Before the backup');
    const restoreBackup = await account.createBackup();
    phone.actions.updateVisit(visit, { ...visit, note: 'After the backup' });
    await syncDevice(phone);

    await restoreBackup();
    await syncDevice(phone);

    expect(phone.getState().rejections).toMatchObject([{ draft: { note: 'After the backup' } }]);
  });

  test('a deleted visit is deleted again', async ({ account }) => {
    const { phone } = account;
    const visit = await logVisit(phone, 'Before the backup');
    const restoreBackup = await account.createBackup();
    phone.actions.deleteVisit(visit);
    await syncDevice(phone);

    await restoreBackup();
    await syncDevice(phone);

    expect((await account.fetchLiveRows()).visits).toEqual([]);
  });

  test('an edit reveals the restore when another device has moved the version past the cursor', async ({ account }) => {
    const { phone, tablet } = account;
    const restoreBackup = await account.createBackup();
    const visit = await logVisit(phone, 'After the backup');
    await restoreBackup();
    await logVisit(tablet, 'After the restore');

    phone.actions.updateVisit(visit, { ...visit, note: 'Edited' });
    await syncDevice(phone);

    expect((await account.fetchLiveRows()).visits).toMatchObject([{ note: 'After the restore' }, { note: 'Edited' }]);
    expect(phone.getState().visitById.size).toBe(2);
  });
});
