import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { useAccount } from '@/store/use-account';
import { palettes } from '@/tamagui.config';

import { buildSubscriber, buildUser } from '../../../test-support/builders';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { readRequestBodies } from '../../../test-support/sign-in';

jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openBrowserAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function setPermission(status: string, canAskAgain = true) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status, canAskAgain });
  return { status, canAskAgain };
}

beforeEach(() => void setPermission('undetermined'));

test('offers a guest Sign-in instead of the account rows', async () => {
  await renderApp('/settings');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText(/Display name|Export my data|Sign out|Delete account/)).toBeNull();
});

test.each([
  ['Renews on 15 June 2999', { expiresAt: '2999-06-15T12:00:00' }],
  ['Active until 15 June 2999', { expiresAt: '2999-06-15T12:00:00', willRenew: false }],
  ['Update payment by 15 June 2999', { expiresAt: '2999-06-15T12:00:00', status: 'grace' }],
  ['Premium ended on 15 June 2020', { expiresAt: '2020-06-15T12:00:00' }],
])('describes the subscription as "%s"', async (expectedText, overrides) => {
  const entitlement = { ...buildSubscriber().entitlement, ...overrides };

  await renderApp('/settings', { user: buildUser({ entitlement }) });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('counts the changes that wait to sync', async () => {
  await renderApp('/settings', { user: buildUser() });

  await act(async () => useAccount.getState().account.actions.setSaved('bayon', true));

  expect(screen.getByText('1 change waiting')).toBeVisible();
});

test('switches the language without waiting for the server', async () => {
  const updateUser = jest.fn(() => new Promise(() => undefined));
  await renderApp('/settings/language', { user: buildUser(), api: { 'PATCH /me': updateUser } });

  fireEvent.press(screen.getByRole('radio', { name: 'Українська' }));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Мова' })).toBeVisible();
  expect(await readRequestBodies(updateUser)).toEqual([{ language: 'uk' }]);
});

test('applies the dark appearance at once', async () => {
  await renderApp('/settings/appearance');

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await advanceTime();

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByText('Dark')).toHaveStyle({ color: palettes.dark.text });
});

test('requests a location permission that was never requested', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockImplementation(async () => setPermission('granted'));
  await renderApp('/settings');
  await screen.findByText('Not asked yet');

  await pressButton(/^Location/);

  expect(await screen.findByText('Allowed')).toBeVisible();
});

test('opens the system settings for a blocked location permission', async () => {
  setPermission('denied', false);
  await renderApp('/settings');
  await screen.findByText('Not allowed');

  await pressButton(/^Location/);

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('About says how the texts were made', async () => {
  await renderApp('/settings/about');

  expect(screen.getByText(/model-written.*not yet been reviewed by a historian/)).toBeVisible();
});

test('About opens the terms in the language of the app', async () => {
  await renderApp('/settings/about', { language: 'uk' });

  fireEvent.press(screen.getByRole('link', { name: 'Умови користування' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://api.vikha.test/terms?lang=uk');
});
