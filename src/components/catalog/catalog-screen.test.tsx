import { fireEvent, screen } from '@testing-library/react-native';

import { buildCatalog, buildCollection, buildPlace, buildUser, buildVisit } from '../../../test-support/builders';
import { advanceTime, renderApp } from '../../../test-support/render-app';

test('draws the cached catalog before any reply arrives', async () => {
  await renderApp('/', { api: { 'GET /catalog': () => new Promise(() => undefined) } });

  expect(screen.getByText('The Khmer Empire')).toBeVisible();
});

test('shows the offline banner over the cached catalog', async () => {
  await renderApp('/');

  expect(screen.getByText('Offline')).toBeVisible();
});

test('loads the catalog on Retry after a first launch without a connection', async () => {
  const api = {};
  await renderApp('/', { catalog: null, api });
  expect(screen.getByText('Connect to load journeys')).toBeVisible();

  api['GET /catalog'] = buildCatalog;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('The Khmer Empire')).toBeVisible();
});

test('filters collections by tier', async () => {
  await renderApp('/');

  fireEvent.press(screen.getByRole('tab', { name: 'Premium 1' }));

  expect(screen.getByText('Byzantium')).toBeVisible();
  expect(screen.queryByText('The Khmer Empire')).toBeNull();
});

test('finds a place by its Ukrainian title while the app is in English', async () => {
  await renderApp('/');

  fireEvent.changeText(screen.getByRole('searchbox'), 'байон');
  await advanceTime();

  expect(screen.getByText('Bayon')).toBeVisible();
});

test('offers to continue the collection in progress at its first unvisited place', async () => {
  await renderApp('/', { user: buildUser(), visits: [buildVisit('angkor-wat')] });

  expect(screen.getByText('Next: Bayon')).toBeVisible();
});

test.each([
  [1, '1 місце'],
  [3, '3 місця'],
  [5, '5 місць'],
  [21, '21 місце'],
])('uses the Ukrainian plural for %i places', async (placeCount, expectedText) => {
  const places = Array.from({ length: placeCount }, (_, index) => buildPlace(`place-${index}`));
  const collections = [buildCollection('khmer', [places.map(({ id }) => id)])];

  await renderApp('/', { catalog: { collections, places }, language: 'uk' });

  expect(screen.getByText(new RegExp(`· ${expectedText}$`))).toBeVisible();
});
