import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDownload, removeDownload, useDownloads } from '@/store/use-downloads';
import { endSession } from '@/store/use-session';

import { buildCatalog, buildSubscriber, buildUser } from '../../../test-support/builders';
import { createJsonResponse } from '../../../test-support/mock-api';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { readCachedCollection, refreshContent } from './content-queries';

/** A server on which every place has one photo. */
function createContentApi() {
  const catalog = buildCatalog();
  const api = { 'GET /catalog': () => createJsonResponse(catalog, { ETag: '"first"' }) };
  for (const collection of catalog.collections) {
    const places = catalog.places
      .filter(({ collectionId }) => collectionId === collection.id)
      .map((place) => ({ ...place, images: [{ hash: place.id, thumbnailHash: `${place.id}-small`, byteSize: 1000 }] }));
    api[`GET /collections/${collection.id}`] = () => ({ ...collection, places });
  }
  return api;
}

async function launchApp(route = '/', options = {}) {
  const { services, mockFetch } = await renderApp(route, { catalog: null, api: createContentApi(), ...options });
  await advanceTime(100);
  return { files: services.files, mockFetch };
}

async function applyChange(change) {
  act(() => void change());
  await advanceTime(100);
}

function rejectImage(files, hash) {
  const downloadFile = files.downloadFile.getMockImplementation();
  files.downloadFile.mockImplementation((url, ...rest) =>
    url.endsWith(hash) ? Promise.reject(new Error('Status 404')) : downloadFile(url, ...rest),
  );
}

beforeEach(() => useDownloads.setState({ downloads: [] }));

test('downloads both sizes of every image of a collection in one tap', async () => {
  const { files } = await launchApp('/collections/khmer');

  await applyChange(() => fireEvent.press(screen.getByRole('button', { name: 'Download journey' })));

  expect(files.listFiles('images')).toHaveLength(6);
});

test('resumes an interrupted download without fetching finished images again', async () => {
  const { files } = await launchApp();
  const downloadFile = files.downloadFile.getMockImplementation();
  files.downloadFile.mockImplementationOnce(downloadFile).mockRejectedValueOnce(new Error('Connection lost'));

  await applyChange(() => addDownload('khmer'));
  await advanceTime(2000);

  expect(files.listFiles('images')).toHaveLength(6);
  expect(files.downloadFile).toHaveBeenCalledTimes(7);
});

test('reports a download whose files cannot be written', async () => {
  const { files } = await launchApp('/settings/downloads');
  files.downloadFile.mockRejectedValue(new Error('No space left on device'));

  await applyChange(() => addDownload('khmer'));

  expect(screen.getByText(/^Download interrupted/)).toBeVisible();
});

test('completes a download that is queued behind a failing one', async () => {
  const { files } = await launchApp('/', { user: buildSubscriber() });
  rejectImage(files, 'angkor-wat');

  await applyChange(() => ['khmer', 'byzantium'].forEach(addDownload));

  expect(files.listFiles('images')).toContain('images/hagia-sophia.jpg');
});

test('caches a saved place while a download is failing', async () => {
  const { files } = await launchApp('/collections/khmer', { user: buildUser() });
  rejectImage(files, 'angkor-wat');
  await applyChange(() => addDownload('khmer'));

  await applyChange(() => fireEvent.press(screen.getByRole('button', { name: 'Save Bayon' })));

  expect(files.listFiles('images')).toContain('images/bayon.jpg');
});

test('caches the text and images of a saved place that was never opened', async () => {
  const { files } = await launchApp('/', { user: buildUser(), savedPlaceIds: ['bayon'] });

  expect(readCachedCollection('khmer').places[1].role.en).toBe('The role of bayon.');
  expect(files.listFiles('images')).toEqual(['images/bayon-small.jpg', 'images/bayon.jpg']);
});

test('keeps the images of saved places when their download is removed', async () => {
  const { files } = await launchApp('/', { user: buildUser(), savedPlaceIds: ['bayon'] });
  await applyChange(() => addDownload('khmer'));

  await applyChange(() => removeDownload('khmer'));

  expect(files.listFiles('images')).toEqual(['images/bayon-small.jpg', 'images/bayon.jpg']);
});

test('purges premium texts and images on sign-out', async () => {
  const { files } = await launchApp('/', { user: buildSubscriber() });
  await applyChange(() => addDownload('byzantium'));
  expect(files.listFiles('images')).toHaveLength(2);

  await applyChange(() => endSession('signedOut'));

  expect(files.listFiles('images')).toEqual([]);
  expect(readCachedCollection('byzantium')).toBeUndefined();
});

test('keeps the catalog when revalidating its ETag gives a 304', async () => {
  const { mockFetch } = await launchApp();
  mockFetch.mockResolvedValueOnce(new Response(null, { status: 304 }));

  await applyChange(refreshContent);

  expect(mockFetch.mock.lastCall[0].headers.get('If-None-Match')).toBe('"first"');
  expect(screen.getByText('The Khmer Empire')).toBeVisible();
});
