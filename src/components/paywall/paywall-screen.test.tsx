import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import type { User } from '@/lib/types';
import { storelessBilling } from '@/services/device/billing';
import { enqueueReceipts } from '@/services/purchases/receipt-queue';
import { startSession } from '@/store/use-session';
import { setSignInIntent, useSignInIntent } from '@/store/use-sign-in-intent';

import { buildSubscriber, buildUser } from '../../../test-support/builders';
import { createProblemResponse } from '../../../test-support/mock-api';
import { createEntitlementApi, createMockBilling, PURCHASED_RESULT } from '../../../test-support/mock-billing';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { SUCCESS_DURATION_MS } from './premium-confirmation';

jest.mock('expo-web-browser');

let user: User;
let api: ReturnType<typeof createEntitlementApi>;
let billing: ReturnType<typeof createMockBilling>;

/** Opens the Paywall from a locked collection. */
async function openPaywall(options: Parameters<typeof renderApp>[1] = {}) {
  const app = await renderApp('/collections/byzantium', { user, api, services: { billing }, ...options });
  await pressButton('Unlock with Premium');
  return app;
}

async function signInAs(nextUser: User) {
  act(() => startSession({ user: nextUser, sessionToken: 'test-token' }));
  await advanceTime();
}

beforeEach(() => {
  user = buildUser();
  api = createEntitlementApi(user);
  billing = createMockBilling();
  setSignInIntent(null);
});

describe('offer', () => {
  test('counts what Premium opens from the catalog', async () => {
    await openPaywall();

    expect(screen.getByRole('heading', { name: '1 more journey' })).toBeVisible();
    expect(screen.getByText('1 more place in 1 country')).toBeVisible();
  });

  test('shows no counts before the catalog has loaded', async () => {
    await renderApp('/paywall', { catalog: null });

    expect(screen.getByRole('heading', { name: 'Vikha Premium' })).toBeVisible();
    expect(screen.queryByText(/0 more/)).toBeNull();
  });

  test('preselects the yearly plan, with the store’s price and its renewal text', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /€45.00 \/ year.*Renews every year.*Save 25%/,
    );
  });

  test('disables Subscribe while the plans load', async () => {
    billing.getPlans.mockReturnValue(new Promise(() => undefined));

    await openPaywall();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('production’s Billing shows that plans are unavailable and disables Subscribe', async () => {
    await openPaywall({ services: { billing: storelessBilling } });

    expect(screen.getByText('Plans unavailable, try later')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('loads the plans on Retry after the store offered none', async () => {
    billing.getPlans.mockResolvedValueOnce([]);
    await openPaywall();

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test.each([
    ['Умови', 'terms'],
    ['Конфіденційність', 'privacy'],
  ])('opens "%s" in the app’s language', async (name, page) => {
    await renderApp('/paywall', { language: 'uk' });

    fireEvent.press(screen.getByRole('link', { name }));

    expect(openBrowserAsync).toHaveBeenLastCalledWith(`https://api.vikha.test/${page}?lang=uk`);
  });

  test('leads a subscriber to their subscription instead of offering another', async () => {
    const { getPathname } = await renderApp('/paywall', { user: buildSubscriber() });
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

    await pressButton('View subscription');

    expect(getPathname()).toBe('/settings/subscription');
  });
});

describe('Subscribe', () => {
  test('returns to the content, unlocked, after a success', async () => {
    const { getPathname } = await openPaywall();

    await pressButton('Subscribe');
    expect(screen.getByText('Welcome to Premium')).toBeVisible();
    await advanceTime(SUCCESS_DURATION_MS);

    expect(getPathname()).toBe('/collections/byzantium');
    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  test('ignores a contentPath outside the app after a success', async () => {
    const route = '/paywall?contentPath=https%3A%2F%2Fexample.com';
    const { getPathname } = await renderApp(route, { user, api, services: { billing } });

    await pressButton('Subscribe');
    await advanceTime(SUCCESS_DURATION_MS);

    expect(getPathname()).toBe('/');
  });

  test('stays busy when the Paywall is reopened before the store answers', async () => {
    billing.purchase.mockReturnValue(new Promise(() => undefined));
    await openPaywall();

    for (const name of ['Subscribe', 'Close', 'Unlock with Premium']) await pressButton(name);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  test('clears a failure when the Paywall closes', async () => {
    billing.purchase.mockResolvedValue({ status: 'failed' });
    await openPaywall();
    await pressButton('Subscribe');
    expect(screen.getByText('The purchase didn’t go through')).toBeVisible();

    await pressButton('Close');
    await pressButton('Unlock with Premium');

    expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
  });

  test('says when a pending purchase is declined', async () => {
    billing.purchase.mockResolvedValue({ status: 'pending' });
    await openPaywall();
    await pressButton('Subscribe');
    expect(screen.getByText('Waiting for approval')).toBeVisible();

    await billing.emitUpdate({ status: 'failed' });

    expect(screen.getByText('The purchase wasn’t approved')).toBeVisible();
  });

  test('prevents a second payment while a receipt is undelivered', async () => {
    await openPaywall({ api: {} });

    await pressButton('Subscribe');

    expect(screen.getByText('Confirming your purchase')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('says when the server refuses the receipt', async () => {
    api['POST /entitlement/verify'].mockReturnValue(createProblemResponse(422, 'receipt_invalid'));
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByText('The store didn’t confirm this purchase')).toBeVisible();
  });
});

describe('Restore', () => {
  test.each([
    ['a subscription', async () => [PURCHASED_RESULT.receipt], 'Welcome to Premium'],
    ['no subscription', async () => [], 'Nothing to restore'],
    ['an error', storelessBilling.restore, 'The store isn’t responding'],
  ])('reports %s from the store', async (_, restore, expectedText) => {
    billing.restore.mockImplementation(restore);
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('finds nothing to restore in a receipt that gives no access', async () => {
    billing.restore.mockResolvedValue(['expired-receipt']);
    api['GET /me'].mockReturnValue(user);
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });
});

describe('guest', () => {
  test('purchases the chosen plan once after signing in', async () => {
    const { getPathname } = await openPaywall({ user: undefined });
    fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
    await pressButton('Subscribe');
    expect(getPathname()).toBe('/sign-in');

    await signInAs(user);

    expect(billing.purchase.mock.calls).toEqual([['monthly']]);
    expect(useSignInIntent.getState().intent).toBeNull();
  });

  test('restores after signing in', async () => {
    await openPaywall({ user: undefined });
    await pressButton('Restore');

    await signInAs(user);

    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });

  test('pays nothing after signing in to an account with an undelivered receipt', async () => {
    enqueueReceipts(user.id, [PURCHASED_RESULT.receipt]);
    await openPaywall({ user: undefined, api: {} });
    await pressButton('Subscribe');

    await signInAs(user);

    expect(screen.getByText('Confirming your purchase')).toBeVisible();
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('pays nothing after signing in to an account that has Premium', async () => {
    await openPaywall({ user: undefined });
    await pressButton('Subscribe');

    await signInAs(buildSubscriber());

    expect(screen.getByText('You already have Premium')).toBeVisible();
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});
