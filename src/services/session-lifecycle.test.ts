import { createMMKV } from 'react-native-mmkv';

import { openAccountStorage } from '@/store/storage';
import { useAccount } from '@/store/use-account';
import { endSession, startSession, useSession } from '@/store/use-session';

import { buildUser, buildVisit } from '../../test-support/builders';
import { createMockFetch, createProblemResponse } from '../../test-support/mock-api';
import { createMockServices } from '../../test-support/mock-services';
import { trackSession } from './session-lifecycle';
import { TravelStore } from './sync/travel-store';
import { getPhotoPath, loadPhotoUri } from './visit-photos';

const DAY_MS = 24 * 60 * 60_000;
const ALL_DATA = { notes: ['synced', 'queued'], photoKeys: ['synced', 'queued'] };
const UNSYNCED_DATA = { notes: ['queued'], photoKeys: ['queued'] };
const NO_DATA = { notes: [], photoKeys: [] };

const deviceStorage = createMMKV({ id: 'device' });
let services, user, stopApp;

/** Starts the app with nothing but what storage holds. */
function launchApp() {
  stopApp?.();
  const { state } = JSON.parse(deviceStorage.getString('session') ?? '{}');
  useSession.setState({ ...useSession.getInitialState(), ...state });
  stopApp = trackSession(services);
}

function signIn(nextUser = user) {
  startSession({ user: nextUser, sessionToken: `token-${nextUser.id}` });
}

function listNotes(travel = useAccount.getState().account.travel) {
  return [...travel.getState().visitById.values()].map((visit) => visit.note);
}

function readStoredData() {
  return {
    notes: listNotes(new TravelStore(openAccountStorage(user.id)).state),
    photoKeys: ALL_DATA.photoKeys.filter((photoKey) => services.files.getUri(getPhotoPath(user.id, photoKey))),
  };
}

/** Signs a new user in, offline, with one synced and one queued visit that each have a photo. */
function setUpDevice() {
  services = createMockServices();
  user = buildUser();
  deviceStorage.clearAll();
  const visits = [buildVisit('bayon', { note: 'synced', photoKey: 'synced' })];
  new TravelStore(openAccountStorage(user.id)).mergeServerRows({ visits });
  launchApp();
  signIn();
  for (const photoKey of ALL_DATA.photoKeys) void services.files.writeText(getPhotoPath(user.id, photoKey), 'JPEG');
  useAccount
    .getState()
    .account.actions.createVisit('bayon', buildVisit('bayon', { note: 'queued', photoKey: 'queued' }));
}

/** Runs `action` with only `writeCount` writes succeeding, to any storage. Returns whether that cut it short. */
function runUntilKilled(writeCount: number, action: () => void): boolean {
  const killError = new Error('process killed');
  let attemptCount = 0;
  const writeMethods = [
    [deviceStorage, ['set', 'remove']],
    [openAccountStorage(user.id), ['set', 'remove', 'clearAll']],
    [services.secureStorage, ['setItem', 'deleteItem']],
    [services.files, ['deleteFile']],
  ];
  const spies = writeMethods.flatMap(([storage, names]) =>
    names.map((name) => {
      const write = storage[name];
      return jest.spyOn(storage, name).mockImplementation((...parameters) => {
        attemptCount += 1;
        if (attemptCount > writeCount) throw killError;
        return write(...parameters);
      });
    }),
  );
  try {
    action();
  } catch (error) {
    if (error !== killError) throw error;
  }
  spies.forEach((spy) => spy.mockRestore());
  return attemptCount > writeCount;
}

/** Kills `action` after its first write, then after its second and so on, and checks the next launch each time. */
function checkEveryKill(action: () => void, checkLaunch: () => void) {
  for (let writeCount = 1, wasKilled = true; wasKilled; writeCount += 1) {
    setUpDevice();
    wasKilled = runUntilKilled(writeCount, action);
    launchApp();
    checkLaunch();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = createMockFetch({});
  setUpDevice();
});

afterAll(() => stopApp());

test('restores the session and its visits at launch', () => {
  launchApp();

  expect(useSession.getState().sessionToken).toBe(`token-${user.id}`);
  expect(listNotes()).toEqual(ALL_DATA.notes);
});

test('deletes a token that outlived a reinstall', () => {
  deviceStorage.clearAll();

  launchApp();

  expect(services.secureStorage.getItem('sessionToken')).toBeNull();
});

test('signs out a stored user whose token is missing', async () => {
  await services.secureStorage.deleteItem('sessionToken');

  launchApp();

  expect(useSession.getState().user).toBeNull();
  expect(readStoredData()).toEqual(UNSYNCED_DATA);
});

describe.each([
  ['signedOut', UNSYNCED_DATA],
  ['accountDeleted', NO_DATA],
])('a session that ends as %s', (reason, expectedData) => {
  test(`leaves ${expectedData.notes.length} visits`, () => {
    endSession(reason);

    expect(readStoredData()).toEqual(expectedData);
  });

  test('finishes ending at the next launch, wherever it is killed', () => {
    checkEveryKill(
      () => endSession(reason),
      () => {
        expect(useAccount.getState().account).toBeNull();
        expect(services.secureStorage.getItem('sessionToken')).toBeNull();
        expect(readStoredData()).toEqual(expectedData);
      },
    );
  });
});

test('a 401 hides the data until the same user signs in again', async () => {
  globalThis.fetch = createMockFetch({ 'GET /sync': () => createProblemResponse(401, 'unauthorized') });
  await useAccount.getState().account.requestSync();
  expect(useAccount.getState().account).toBeNull();

  signIn();

  expect(listNotes()).toEqual(ALL_DATA.notes);
});

test('an expired session keeps its synced data for seven days', () => {
  endSession('expired');

  jest.setSystemTime(Date.now() + 6 * DAY_MS);
  launchApp();
  expect(readStoredData()).toEqual(ALL_DATA);
  jest.setSystemTime(Date.now() + DAY_MS);
  launchApp();

  expect(readStoredData()).toEqual(UNSYNCED_DATA);
});

test('an expired session loses its synced data when another user signs in', () => {
  endSession('expired');

  signIn(buildUser());

  expect(readStoredData()).toEqual(UNSYNCED_DATA);
});

test('the next user neither sees nor sends the queue of the previous one', async () => {
  globalThis.fetch = createMockFetch({ 'GET /sync': () => ({ visits: [], saves: [], cursor: 1 }) });

  signIn(buildUser());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listNotes()).toEqual([]);
  expect(new Set(fetch.mock.calls.map(([request]) => request.method))).toEqual(new Set(['GET']));
});

test('a kill during a change of user never pairs one user with the token of the other', () => {
  checkEveryKill(
    () => signIn(buildUser()),
    () => {
      const session = useSession.getState();
      expect(session.sessionToken).toBe(session.user && `token-${session.user.id}`);
    },
  );
});

test('a form that outlived its session adds to the queue of the next one', () => {
  const { actions } = useAccount.getState().account;
  endSession('signedOut');
  signIn();
  useAccount.getState().account.actions.createVisit('bayon', buildVisit('bayon', { note: 'second session' }));

  actions.createVisit('bayon', buildVisit('bayon', { note: 'first session' }));

  expect(readStoredData().notes).toEqual(['queued', 'second session', 'first session']);
});

test('a photo that finishes downloading after the sign-out is deleted', async () => {
  globalThis.fetch = createMockFetch({ 'GET /photos/remote': () => ({ url: 'https://storage.vikha.test/remote' }) });
  const download = loadPhotoUri(services.files, user.id, 'remote');

  endSession('signedOut');

  expect(await download).toBeNull();
});
