import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';

import { buildPlace } from '../../../test-support/builders';
import { mockLocation } from '../../../test-support/mock-location';
import { renderWithMap } from '../../../test-support/mock-map-view';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime } from '../../../test-support/render-app';

jest.mock('expo-location');

const ANGKOR = { lat: 13.44, lng: 103.86 };
const KYIV = { lat: 50.45, lng: 30.52 };
const PAST_FIX_TIMEOUT_MS = 11_000;

async function renderNearby(location: Parameters<typeof mockLocation>[0], api = {}) {
  mockLocation(location);
  const app = await renderWithMap('/nearby', { api });
  await advanceTime(PAST_FIX_TIMEOUT_MS);
  return app;
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime(PAST_FIX_TIMEOUT_MS);
}

function listPlaceTitles() {
  return screen.getAllByText(/^(Angkor Wat|Bayon|Koh Ker|Hagia Sophia)$/).map(({ children }) => children.join(''));
}

test('explains before it prompts for the permission', async () => {
  await renderNearby({ permission: 'undetermined', position: ANGKOR });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await pressButton('Use my location');

  expect(await screen.findByText('Around you')).toBeVisible();
});

test('lists the places within the chosen radius, nearest first', async () => {
  await renderNearby({ position: ANGKOR });
  expect(listPlaceTitles()).toEqual(['Bayon', 'Angkor Wat']);

  fireEvent.press(screen.getByRole('tab', { name: '100 km' }));
  await advanceTime();

  expect(listPlaceTitles()).toEqual(['Bayon', 'Angkor Wat', 'Koh Ker']);
});

test('shows the closest places and their distances when none is in range', async () => {
  await renderNearby({ position: KYIV });

  expect(screen.getByText('Nothing within 25 km')).toBeVisible();
  expect(screen.getByRole('link', { name: /Hagia Sophia/ })).toHaveTextContent(/1,057 km/);
});

test.each([
  ['the permission is denied', { permission: 'denied' }],
  ['the permission is blocked', { permission: 'blocked' }],
  ['location services are off', { hasServices: false }],
  ['the fix times out', {}],
])('shows the picker and no error when %s', async (_, location) => {
  await renderNearby(location);

  expect(screen.getByRole('heading', { name: 'Choose a point on the map' })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows the picker when the prompt is refused', async () => {
  await renderNearby({ permission: 'undetermined', promptResult: 'denied' });

  await pressButton('Use my location');

  expect(await screen.findByRole('button', { name: 'Search here' })).toBeVisible();
});

test('uses a permission granted in the system settings on return', async () => {
  await renderNearby({ permission: 'blocked' });

  mockLocation({ position: ANGKOR });
  await returnToForeground();

  expect(screen.getByText('Around you')).toBeVisible();
});

test('keeps a recent fix when the next measurement times out', async () => {
  await renderNearby({ position: ANGKOR });

  mockLocation({});
  await returnToForeground();

  expect(screen.getByText('Bayon')).toBeVisible();
});

test('starts the picker away from the device and does not mark it', async () => {
  const { getProps } = await renderNearby({ position: KYIV });

  await pressButton(/Change/);

  expect(getProps().initialCamera.lat).not.toBeCloseTo(KYIV.lat, 0);
  expect(screen.queryByLabelText('Your location')).toBeNull();
});

test('shows local results for a picked point until the server answers', async () => {
  const reply = { places: [{ ...buildPlace('Baphuon'), distanceKm: 0.5 }] };
  const api = { 'GET /nearby': () => new Promise((resolve) => setTimeout(() => resolve(reply), 2000)) };
  const { getProps } = await renderNearby({ permission: 'denied' }, api);

  act(() => getProps().onCameraChange({ ...ANGKOR, zoom: 9 }));
  await pressButton('Search here');
  expect(listPlaceTitles()).toEqual(['Bayon', 'Angkor Wat']);

  await advanceTime(3000);
  expect(await screen.findByText('Baphuon')).toBeVisible();
});

test('searches around a catalog place while offline', async () => {
  await renderNearby({ permission: 'denied' });
  fireEvent.changeText(screen.getByRole('searchbox'), 'байон');
  await advanceTime();

  await pressButton(/^Bayon/);

  expect(screen.getByText('Around Bayon')).toBeVisible();
  expect(listPlaceTitles()).toEqual(['Angkor Wat']);
});

test('names the lock of a premium place in its link', async () => {
  await renderNearby({ position: KYIV });

  expect(screen.getByRole('link', { name: /Hagia Sophia/ })).toHaveTextContent(/Premium/);
});
