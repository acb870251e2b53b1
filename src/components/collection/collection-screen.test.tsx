import { fireEvent, screen } from '@testing-library/react-native';

import { IconButton } from '@/components/ui/icon-button';

import { buildUser, buildVisit } from '../../../test-support/builders';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { PlaceRow } from '../place/place-row';

jest.mock('../place/place-row', () => ({ PlaceRow: jest.fn(jest.requireActual('../place/place-row').PlaceRow) }));
jest.mock('@/components/ui/icon-button', () => {
  const actual = jest.requireActual('@/components/ui/icon-button');
  return { ...actual, IconButton: jest.fn(actual.IconButton) };
});

test('continues at the first unvisited place', async () => {
  const { getPathname } = await renderApp('/collections/khmer', {
    user: buildUser(),
    visits: [buildVisit('angkor-wat')],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime();

  expect(getPathname()).toBe('/places/bayon');
});

test('hides the places of a collapsed chapter', async () => {
  await renderApp('/collections/khmer');

  fireEvent.press(screen.getByRole('button', { name: /^Chapter II,/ }));
  await advanceTime();

  expect(screen.queryByText('Koh Ker')).toBeNull();
  expect(screen.getByText('Bayon')).toBeVisible();
});

test('re-renders only the tapped heart', async () => {
  await renderApp('/collections/khmer', { user: buildUser(), visits: [buildVisit('angkor-wat')] });
  await advanceTime(100);
  jest.clearAllMocks();

  fireEvent.press(screen.getByRole('button', { name: 'Save Bayon' }));

  expect(PlaceRow).not.toHaveBeenCalled();
  expect(IconButton.mock.calls.map(([{ label }]) => label)).toEqual(['Remove Bayon from saved']);
});

test('names the lock of a visited premium place in its link', async () => {
  await renderApp('/collections/byzantium', { user: buildUser(), visits: [buildVisit('hagia-sophia')] });

  expect(screen.getByRole('link', { name: /Hagia Sophia/ })).toHaveTextContent(/Visited.*Premium/);
});
