import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { Entitlement } from '@/lib/types';

import { buildSubscriber, buildUser } from '../../../test-support/builders';
import { createEntitlementApi, createMockBilling, PURCHASED_RESULT } from '../../../test-support/mock-billing';
import { advanceTime, renderApp } from '../../../test-support/render-app';

const ROUTE = '/settings/subscription';
/** Local time, so that the date is the same in every time zone. */
const EXPIRES_AT = '2999-03-12T12:00:00';

function renderSubscription(overrides: Partial<Entitlement> = {}) {
  const entitlement = { ...buildSubscriber(EXPIRES_AT).entitlement, ...overrides };
  return renderApp(ROUTE, { user: buildUser({ entitlement }) });
}

test.each([
  ['Active', /^Renews on 12 March 2999/, {}],
  ['Cancelled', /^Ends on 12 March 2999/, { willRenew: false }],
  ['Payment problem', /payment method by 12 March 2999/, { status: 'grace' }],
  ['A gift from Vikha', /open until 12 March 2999/, { productId: null, willRenew: false }],
  ['Expired', /^Ended on 5 June 2020/, { status: 'expired', expiresAt: '2020-06-05T12:00:00' }],
  ['No subscription', /^The free journeys/, buildUser().entitlement],
])('shows the status "%s" with its summary', async (expectedStatus, expectedSummary, overrides) => {
  await renderSubscription(overrides);

  expect(screen.getByText(expectedStatus)).toBeVisible();
  expect(screen.getByText(expectedSummary)).toBeVisible();
});

test('names the plan', async () => {
  await renderSubscription({ productId: 'monthly' });

  expect(screen.getByText('Monthly')).toBeVisible();
});

test('names no plan after the subscription has expired', async () => {
  await renderSubscription({ status: 'expired', expiresAt: '2020-06-05T12:00:00' });

  expect(screen.queryByText('Yearly')).toBeNull();
});

test('shows a cached subscription as expired once its date passes offline', async () => {
  await renderSubscription({ expiresAt: new Date(Date.now() + 3_600_000).toISOString() });
  expect(screen.getByText('Active')).toBeVisible();

  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceTime(10_000);

  expect(screen.getByText('Expired')).toBeVisible();
});

test('links to the management page of the platform’s store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSubscription();

  fireEvent.press(screen.getByRole('link', { name: /Manage subscription/ }));

  expect(new URL(openUrl.mock.calls[0][0]).host).toBe(Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com');
});

test('has no management link for an operator’s grant', async () => {
  await renderSubscription({ productId: null });

  expect(screen.queryByRole('link', { name: /Manage subscription/ })).toBeNull();
});

test('restores a subscription', async () => {
  const user = buildUser();
  const billing = createMockBilling();
  billing.restore.mockResolvedValue([PURCHASED_RESULT.receipt]);
  await renderApp(ROUTE, { user, api: createEntitlementApi(user), services: { billing } });

  fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText('Subscription restored')).toBeVisible();
});

test('lets a guest see the plans', async () => {
  const { getPathname } = await renderApp(ROUTE);

  fireEvent.press(screen.getByRole('button', { name: 'See plans' }));
  await advanceTime();

  expect(getPathname()).toBe('/paywall');
});
