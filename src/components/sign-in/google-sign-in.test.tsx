import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { buildUser } from '../../../test-support/builders';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { createSignInApi, openLink, prepareSignIn } from '../../../test-support/sign-in';

jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }));

const BUTTON_NAME = 'Continue with Google';

beforeEach(prepareSignIn);
afterEach(() => delete process.env.EXPO_PUBLIC_IOS_GOOGLE_SIGN_IN);

function buildRedirect(query: string) {
  return { type: 'success', url: `vikha://auth/callback?${query}` };
}

async function openSignIn(overrides = {}) {
  const app = await renderApp('/settings', { api: createSignInApi(overrides) });
  await pressButton('Sign in');
  await advanceTime(10);
  return app;
}

test('has no button when the server has no Google client', async () => {
  await openSignIn({ 'GET /auth/providers': () => ({ google: false }) });

  expect(screen.queryByRole('button', { name: BUTTON_NAME })).toBeNull();
});

test('the build setting removes the button on iOS only', async () => {
  process.env.EXPO_PUBLIC_IOS_GOOGLE_SIGN_IN = 'false';

  await openSignIn();

  expect(screen.queryAllByRole('button', { name: BUTTON_NAME })).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test.each([
  ['a cancellation', { type: 'cancel' }, /was closed before it finished/],
  ['a refusal', buildRedirect('error=access_denied'), /wasn’t allowed to use your Google account/],
  ['a provider failure', buildRedirect('error=provider_failed'), /Google couldn’t sign you in/],
])('explains %s', async (_, result, expectedText) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);
  await openSignIn();

  await pressButton(BUTTON_NAME);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('redeems a redirect once when it also arrives as a deep link', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(buildRedirect('linkToken=link-token'));
  const session = { sessionToken: 'new-token', user: buildUser() };
  const verifyLink = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 500, session)));
  const { getPathname } = await openSignIn({ 'POST /auth/verify-link': verifyLink });

  await pressButton(BUTTON_NAME);
  await openLink();
  await advanceTime(500);

  expect(verifyLink).toHaveBeenCalledTimes(1);
  expect(getPathname()).toBe('/settings');
});
