import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test-support/builders';
import { mockLocation } from '../../../test-support/mock-location';
import { renderWithMap } from '../../../test-support/mock-map-view';
import { pressButton } from '../../../test-support/press-button';

jest.mock('expo-location');

test('counts only unlocked places under All journeys', async () => {
  await renderWithMap('/map');

  expect(screen.getByRole('button', { name: 'Choose a journey: All journeys, 3 places' })).toBeVisible();
});

test('splits a cluster when it is pressed', async () => {
  await renderWithMap('/map');

  await pressButton('2 places');

  expect(screen.getByRole('button', { name: 'Bayon, Not visited' })).toBeVisible();
});

test('opens a place from its sheet', async () => {
  const { getPathname } = await renderWithMap('/map');

  await pressButton('Koh Ker, Not visited');
  await pressButton('Open place');

  expect(getPathname()).toBe('/places/koh-ker');
});

test('closes the sheet on a tap outside the pins', async () => {
  const { getProps } = await renderWithMap('/collections/khmer/map?placeId=bayon');
  expect(screen.getByText('Open place')).toBeVisible();

  act(() => getProps().onPress({ lat: 13, lng: 104 }));

  expect(screen.queryByText('Open place')).toBeNull();
});

test('steps to the next place of the story and centers it', async () => {
  const { moveCamera } = await renderWithMap('/collections/khmer/map?placeId=bayon');

  await pressButton('Next place');

  expect(screen.getByRole('heading', { name: 'Koh Ker' })).toBeVisible();
  expect(moveCamera).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 13.78333, lng: 104.53333 }));
});

test('cannot step before the first place of the story', async () => {
  await renderWithMap('/collections/khmer/map?placeId=angkor-wat');

  expect(screen.getByRole('button', { name: 'Previous place' })).toBeDisabled();
});

test('shows the pins of a locked collection when it is chosen', async () => {
  await renderWithMap('/map');

  await pressButton(/^Choose a journey/);
  fireEvent.press(screen.getByRole('radio', { name: /Byzantium/ }));

  expect(screen.getByRole('button', { name: 'Hagia Sophia, Premium' })).toBeVisible();
});

test('applies the Saved filter to the list', async () => {
  await renderWithMap('/map', { user: buildUser(), savedPlaceIds: ['bayon'] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Saved' }));
  await pressButton('Show as a list');

  expect(screen.getByText('Bayon')).toBeVisible();
  expect(screen.queryByText('Koh Ker')).toBeNull();
});

test('offers to clear a filter that matches nothing', async () => {
  await renderWithMap('/map', { user: buildUser() });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Visited' }));

  await pressButton('Show all places');

  expect(screen.getByRole('button', { name: 'Koh Ker, Not visited' })).toBeVisible();
});

test('centers on the device after the permission is granted', async () => {
  const position = { lat: 50.45, lng: 30.52 };
  mockLocation({ permission: 'undetermined', position });
  const { moveCamera } = await renderWithMap('/map');

  await pressButton('Show my location');

  expect(moveCamera).toHaveBeenLastCalledWith(expect.objectContaining(position));
});

test('offers the system settings when the permission is blocked', async () => {
  mockLocation({ permission: 'blocked' });
  await renderWithMap('/map');

  await pressButton('Show my location');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('limits the back swipe of a pushed map to the screen edge', async () => {
  await renderWithMap('/collections/khmer/map');

  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});

test('shows the not-found screen for an unknown collection', async () => {
  await renderWithMap('/collections/atlantis/map');

  expect(screen.getByText('This page isn’t on our map')).toBeVisible();
});
