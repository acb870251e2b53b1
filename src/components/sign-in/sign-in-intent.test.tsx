import { screen } from '@testing-library/react-native';

import { SUCCESS_DURATION_MS } from '@/components/paywall/premium-confirmation';
import { storelessBilling } from '@/services/device/billing';
import { INTENT_LIFETIME_MS, useSignInIntent } from '@/store/use-sign-in-intent';

import { buildUser } from '../../../test-support/builders';
import { createProblemResponse } from '../../../test-support/mock-api';
import { createEntitlementApi, createMockBilling } from '../../../test-support/mock-billing';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { createSignInApi, LINK_ROUTE, openLink, prepareSignIn, submitAddress } from '../../../test-support/sign-in';

beforeEach(prepareSignIn);

async function restartThroughLink({ services, api = createSignInApi() }) {
  screen.unmount();
  await renderApp(LINK_ROUTE, { api, services });
  await advanceTime(10);
}

async function startSignIn(route: string, buttonName: string, services = {}) {
  const app = await renderApp(route, { api: createSignInApi(), services });
  await pressButton(buttonName);
  return app;
}

describe.each([
  ['reaches the running app', openLink],
  ['restarts the app', restartThroughLink],
])('when the link %s', (_, deliverLink) => {
  test('saves the place and returns to it', async () => {
    const app = await startSignIn('/places/bayon', 'Save Bayon');
    await submitAddress();

    await deliverLink(app);

    expect(screen.getByRole('button', { name: 'Remove Bayon from saved' })).toBeVisible();
  });

  test('opens the visit form above its place', async () => {
    const app = await startSignIn('/places/bayon', 'Log visit');
    await submitAddress();

    await deliverLink(app);
    expect(app.getPathname()).toBe('/log-visit');
    await pressButton('Close');

    expect(app.getPathname()).toBe('/places/bayon');
  });

  test('completes Subscribe and returns to the locked content', async () => {
    const user = buildUser();
    const verifyLink = () => ({ sessionToken: 'new-token', user });
    const api = createSignInApi({ ...createEntitlementApi(user), 'POST /auth/verify-link': verifyLink });
    const services = { billing: createMockBilling() };
    const app = await renderApp('/places/hagia-sophia?collectionId=byzantium', { api, services });
    await pressButton('Unlock with Premium');
    await pressButton('Subscribe');
    await submitAddress();

    await deliverLink({ ...app, api });
    await advanceTime(SUCCESS_DURATION_MS);

    expect(screen).toHavePathnameWithParams('/places/hagia-sophia?collectionId=byzantium');
  });

  test('returns to Paywall, which completes Restore', async () => {
    const billing = { ...storelessBilling, restore: jest.fn(async () => []) };
    const app = await startSignIn('/paywall', 'Restore', { billing });
    await submitAddress();

    await deliverLink(app);

    expect(app.getPathname()).toBe('/paywall');
    expect(billing.restore).toHaveBeenCalledTimes(1);
  });
});

test('discards the action when Sign-in closes before an e-mail is sent', async () => {
  await startSignIn('/places/bayon', 'Save Bayon');

  await pressButton('Close');

  expect(useSignInIntent.getState().intent).toBeNull();
});

test('does not complete an action whose lifetime has passed', async () => {
  await startSignIn('/places/bayon', 'Save Bayon');
  await submitAddress();

  jest.setSystemTime(Date.now() + INTENT_LIFETIME_MS);
  await openLink();

  expect(screen.getByRole('button', { name: 'Save Bayon' })).toBeVisible();
});

test('counts the lifetime from the latest e-mail', async () => {
  await startSignIn('/places/bayon', 'Save Bayon');
  jest.setSystemTime(Date.now() + INTENT_LIFETIME_MS);

  await submitAddress();
  await openLink();

  expect(screen.getByRole('button', { name: 'Remove Bayon from saved' })).toBeVisible();
});

describe('when the session expires', () => {
  async function expireSessionWithUnsyncedSave() {
    const user = buildUser();
    const api = createSignInApi({ 'POST /auth/verify-link': () => ({ sessionToken: 'new-token', user }) });
    const app = await renderApp('/places/bayon', { api, user });
    await pressButton('Save Bayon');
    api['GET /me'] = () => createProblemResponse(401, 'unauthorized');
    await advanceTime(5000);
    delete api['GET /me'];
    return app;
  }

  test('opens Sign-in with the address, and says that unsynced visits are safe', async () => {
    await expireSessionWithUnsyncedSave();

    expect(screen.getByText(/Visits that haven’t synced are safe/)).toBeVisible();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('traveller@example.com');
  });

  test('opens Sign-in only once', async () => {
    const { getPathname } = await expireSessionWithUnsyncedSave();

    await pressButton('Close');
    await advanceTime(60_000);

    expect(getPathname()).toBe('/places/bayon');
  });

  test('returns to the same screen with the unsynced change', async () => {
    await expireSessionWithUnsyncedSave();

    await pressButton('Send sign-in link');
    await openLink();

    expect(screen.getByRole('button', { name: 'Remove Bayon from saved' })).toBeVisible();
  });
});
