import { screen } from '@testing-library/react-native';

import { useLocation } from '@/store/use-location';

import { buildCatalog, buildPlace, buildUser } from '../../../test-support/builders';
import { renderApp } from '../../../test-support/render-app';
import { EMPTY_SYNC_PAGE, pressControl } from '../../../test-support/visit-form';

jest.mock('@/services/location', () => ({ locateDevice: async () => ({ status: 'noFix' }) }));
// Jest loads the library's CommonJS build, whose gesture callbacks are not worklets. The swipe is tested end to end.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => jest.fn(({ children }) => children));

function renderSavedBayon() {
  return renderApp('/saved', { user: buildUser(), savedPlaceIds: ['bayon'] });
}

beforeEach(() => useLocation.setState({ fix: null }));

test.each([
  ['a guest', undefined, 'Sign in'],
  ['a user', buildUser(), 'Browse journeys'],
])('the empty state tells %s what to do next', async (_, user, buttonName) => {
  await renderApp('/saved', { user, api: { 'GET /sync': () => EMPTY_SYNC_PAGE } });

  expect(screen.getByText('Save places you want to see.')).toBeVisible();
  expect(screen.getByRole('button', { name: buttonName })).toBeVisible();
});

test('groups places by collection in story order, with retired places last', async () => {
  const catalog = buildCatalog();
  catalog.places.push(buildPlace('lolei', { retired: true }));
  const expectedTexts = ['The Khmer Empire', 'Bayon', 'Koh Ker', 'Byzantium', 'Hagia Sophia', 'Other places', 'lolei'];

  await renderApp('/saved', {
    catalog,
    user: buildUser(),
    savedPlaceIds: ['lolei', 'hagia-sophia', 'koh-ker', 'bayon'],
  });

  const texts = screen.getAllByText(new RegExp(`^(${expectedTexts.join('|')})$`));
  expect(texts.map((text) => text.children.join(''))).toEqual(expectedTexts);
});

test('shows distances when a fix exists', async () => {
  useLocation.setState({ fix: { lat: 13.4125, lng: 103.86667, timestamp: 0 } });

  await renderSavedBayon();

  expect(screen.getByText('3.3 km')).toBeVisible();
});

test('the heart removes a place, and Undo restores it as pending', async () => {
  await renderSavedBayon();

  await pressControl('Remove Bayon from saved');
  expect(screen.queryByText('Bayon')).toBeNull();
  await pressControl('Undo');

  expect(screen.getByRole('link', { name: /Bayon/ })).toHaveTextContent(/Waiting to sync/);
});

test('reports a failed export', async () => {
  const { services } = await renderSavedBayon();
  jest.mocked(services.files.writeText).mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Export to GPX');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
