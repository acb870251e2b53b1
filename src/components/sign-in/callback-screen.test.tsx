import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildUser } from '../../../test-support/builders';
import { createProblemResponse } from '../../../test-support/mock-api';
import { pressButton } from '../../../test-support/press-button';
import { renderApp } from '../../../test-support/render-app';
import { createSignInApi, LINK_ROUTE, openLink, prepareSignIn, submitAddress } from '../../../test-support/sign-in';

beforeEach(prepareSignIn);

test.each([
  [LINK_ROUTE, 'This link is for another device'],
  ['/auth/callback', 'This link no longer works'],
  ['/auth/callback?error=access_denied', 'Access wasn’t given'],
  ['/auth/callback?error=provider_failed', 'Google sign-in didn’t work'],
])('without a verifier, %s says "%s"', async (route, expectedHeading) => {
  await renderApp(route, { api: createSignInApi() });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('announces a failure to screen readers', async () => {
  await renderApp('/sign-in', { api: createSignInApi() });

  await openLink();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('This link is for another device');
});

test('leads from an expired link back to Sign-in', async () => {
  const api = createSignInApi({ 'POST /auth/verify-link': () => createProblemResponse(400, 'link_invalid') });
  const { getPathname } = await renderApp('/sign-in', { api });
  await submitAddress();

  await openLink();
  expect(screen.getByText('This link no longer works')).toBeVisible();
  await pressButton('Back to sign-in');

  expect(getPathname()).toBe('/sign-in');
});

test('retries a link that was opened without a connection', async () => {
  const api = createSignInApi();
  api['POST /auth/verify-link'].mockRejectedValueOnce(new TypeError('Network request failed'));
  const { getPathname } = await renderApp('/sign-in', { api });
  await submitAddress();
  await openLink();

  await pressButton('Retry');

  expect(screen.getByText('Signed in as traveller@example.com')).toBeOnTheScreen();
  expect(getPathname()).toBe('/');
});

test('ignores a link while a user is signed in', async () => {
  const api = createSignInApi();
  const { getPathname } = await renderApp('/settings', { api, user: buildUser() });

  await openLink();

  expect(api['POST /auth/verify-link']).not.toHaveBeenCalled();
  expect(getPathname()).toBe('/settings');
});
