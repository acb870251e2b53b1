import { createMMKV } from 'react-native-mmkv';

import { useAccount } from '@/store/use-account';
import { useSession } from '@/store/use-session';

import { createMockFetch } from '../../../test-support/mock-api';
import { createMockServices } from '../../../test-support/mock-services';
import { trackSession } from '../session-lifecycle';
import { TravelStore } from './travel-store';

// Installed apps hold these exact values. A new format adds a migration and a fixture, and leaves this one as it is.
const SESSION = `{"version":1,"state":{"issuedAt":1767225600000,"user":{"id":"user-1","email":"traveller@example.com",
  "displayName":null,"language":"uk","createdAt":"2025-01-01T00:00:00Z","shareLink":null,
  "entitlement":{"premium":false,"status":"none","productId":null,"expiresAt":null,"willRenew":false}}}}`;

const FIELDS = '"visitDate":"2025-03-12","datePrecision":"day","verifiedByLocation":false';
const VISIT = `${FIELDS},"placeId":"bayon","createdAt":"2025-03-12T10:00:00Z"`;
const ROW = `${VISIT},"updatedAt":"2025-03-12T10:00:00Z","photoKey":null,"deleted":false`;

const ACCOUNT_VALUES = {
  cursor: '6',
  'visit:synced': `{"id":"synced",${ROW},"note":"Synced","version":1}`,
  'visit:edited': `{"id":"edited",${ROW},"note":"Base","version":2}`,
  'visit:deleted': `{"id":"deleted",${ROW},"note":null,"version":3}`,
  'visit:tombstone': '{"id":"tombstone","version":4,"deleted":true}',
  'save:bayon': '{"placeId":"bayon","savedAt":"2025-03-01T00:00:00Z","version":5,"deleted":false}',
  'save:ta-prohm': '{"placeId":"ta-prohm","savedAt":"2025-03-01T00:00:00Z","version":6,"deleted":true}',
  outbox: `{"formatVersion":1,"operations":[
    {"id":"1","kind":"createVisit","placeId":"bayon","visit":{"id":"new",${VISIT},"note":"Нова","photoKey":"photo"}},
    {"id":"2","kind":"setPhoto","placeId":"bayon","visit":{"id":"new",${VISIT},"note":"Нова","photoKey":"photo"},
      "basePhotoKeys":[null]},
    {"id":"3","kind":"updateVisit","placeId":"bayon","visit":{"id":"edited",${VISIT},"note":"Edited","photoKey":null},
      "baseFields":{${FIELDS},"note":"Base"}},
    {"id":"4","kind":"deleteVisit","placeId":"bayon","visit":{"id":"deleted",${VISIT},"note":null,"photoKey":null},
      "basePhotoKeys":[null]},
    {"id":"5","kind":"setSaved","placeId":"koh-ker","isSaved":true,"baseVersion":0},
    {"id":"6","kind":"setSaved","placeId":"angkor-wat","isSaved":true,"baseVersion":null}
  ],"rejections":[
    {"id":"0","kind":"updateVisit","placeId":"bayon","reason":"visit_deleted",
      "draft":{"id":"tombstone",${VISIT},"note":"Draft","photoKey":null}}
  ]}`,
};

let stopApp: () => void;

async function launchApp(handlers = {}) {
  jest.useFakeTimers();
  globalThis.fetch = createMockFetch(handlers);
  const services = createMockServices();
  services.secureStorage.setItem('sessionToken', 'stored-token');
  await services.files.writeText('accounts/user-1/photos/photo.jpg', 'JPEG');
  const storage = createMMKV({ id: 'account-user-1' });
  storage.clearAll();
  Object.entries(ACCOUNT_VALUES).forEach(([key, value]) => storage.set(key, value));
  createMMKV({ id: 'device' }).set('session', SESSION);
  await useSession.persist.rehydrate();
  stopApp = trackSession(services);
  await useAccount.getState().account.requestSync();
}

describe('format version 1', () => {
  afterEach(() => stopApp());

  test('restores the session', async () => {
    await launchApp();

    expect(useSession.getState()).toMatchObject({ ...JSON.parse(SESSION).state, sessionToken: 'stored-token' });
  });

  test('shows every visit, save and draft', async () => {
    await launchApp();

    const { visitById, savedPlaceIds, rejections } = useAccount.getState().account.travel.getState();
    expect([...visitById.values()]).toMatchObject([
      { id: 'synced', note: 'Synced', visitDate: '2025-03-12' },
      { id: 'edited', note: 'Edited', isPending: true },
      { id: 'new', note: 'Нова', photoKey: 'photo', isPending: true },
    ]);
    expect([...savedPlaceIds]).toEqual(['bayon', 'koh-ker', 'angkor-wat']);
    expect(rejections).toMatchObject([{ reason: 'visit_deleted', draft: { note: 'Draft' } }]);
  });

  test('pulls from the stored cursor and sends every queued operation', async () => {
    const buildRow = (id: string, version: number) => () => JSON.parse(`{"id":"${id}",${ROW},"version":${version}}`);
    await launchApp({
      'GET /sync': jest.fn().mockReturnValueOnce({ visits: [], saves: [], cursor: 6 }).mockRejectedValue(new Error()),
      'POST /visits': buildRow('new', 7),
      'PUT /visits/edited': buildRow('edited', 8),
      'DELETE /visits/deleted': () => ({ id: 'deleted', version: 9, deleted: true }),
      'POST /saves': async (request) => ({ ...(await request.json()), version: 10, deleted: false }),
      'POST /visits/new/photo': buildRow('new', 12),
    });

    const urls = fetch.mock.calls.map(([{ url }]) => new URL(url));
    expect(urls.map(({ pathname, search }) => pathname + search)).toEqual(
      expect.arrayContaining([
        '/sync?cursor=6',
        '/visits',
        '/visits/edited',
        '/visits/deleted?version=3',
        '/saves?version=0',
        '/saves',
        '/visits/new/photo?version=7&photoKey=photo',
      ]),
    );
  });
});

test('refuses an outbox of a newer format instead of overwriting it', () => {
  const storage = createMMKV({ id: 'account-user-2' });
  storage.set('outbox', '{"formatVersion":2}');

  expect(() => new TravelStore(storage)).toThrow('formatVersion 2');
});
