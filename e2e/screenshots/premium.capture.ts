import type { Page } from '@playwright/test';

import { runSql } from '../../scripts/database';
import { changeStoreSetting, getSubscribeButton, openDevPanel, runPanelAction } from '../support/premium';
import { openSignedIn } from '../support/session';
import { expect, test } from './capture';

const FAKE_STORE_LATENCY_MS = 400;
const SUCCESS_DURATION_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Keeps a brief state on screen: until the next page load, timers of exactly `suspendedDelayMs` do nothing. */
function suspendTimers(page: Page, suspendedDelayMs: number) {
  return page.evaluate((targetDelayMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _, args) => (args[1] === targetDelayMs ? 0 : Reflect.apply(target, window, args)),
    });
  }, suspendedDelayMs);
}

test('paywall as a guest', async ({ page, captureState }) => {
  await page.goto('/paywall');
  await expect(page.getByText('15 more journeys')).toBeVisible();
  await expect(getSubscribeButton(page)).toBeEnabled();
  await captureState('paywall-guest');

  await changeStoreSetting(page, 'Plans available');
  await page.reload();
  await expect(page.getByText('Plans unavailable, try later')).toBeVisible();
  await captureState('paywall-unavailable');

  await suspendTimers(page, FAKE_STORE_LATENCY_MS);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureState('paywall-loading');
});

test('paywall outcomes', async ({ page, server, captureState }) => {
  await openSignedIn(page, await server.createSession(), '/paywall');
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureState('paywall-nothing-to-restore');

  await changeStoreSetting(page, 'Fail');
  await getSubscribeButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('paywall-failed');

  await changeStoreSetting(page, 'Pending');
  await getSubscribeButton(page).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureState('paywall-pending');

  await suspendTimers(page, FAKE_STORE_LATENCY_MS);
  await getSubscribeButton(page).click();
  await page.mouse.wheel(0, 2000);
  await captureState('paywall-purchasing');
});

test('paywall after paying', async ({ page, server, captureState }) => {
  await page.route('**/entitlement/verify', (route) => route.abort());
  await openSignedIn(page, await server.createSession(), '/paywall');
  await getSubscribeButton(page).click();
  await expect(page.getByText('Confirming your purchase')).toBeVisible();
  await captureState('paywall-undelivered');

  await suspendTimers(page, SUCCESS_DURATION_MS);
  await page.unroute('**/entitlement/verify');
  await expect(page.getByText('Welcome to Premium')).toBeVisible({ timeout: MAX_RETRY_DELAY_MS });
  await captureState('paywall-success');

  await page.reload();
  await expect(page.getByText('You already have Premium')).toBeVisible();
  await captureState('paywall-subscribed');
});

test('subscription states', async ({ page, captureState }) => {
  await page.goto('/settings/subscription');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureState('subscription-guest');

  for (const [action, status, name] of [
    ['New user', 'No subscription', 'free'],
    ['Subscriber', 'Active', 'renewing'],
    ['Cancel renewal', 'Cancelled', 'ending'],
    ['Enter grace', 'Payment problem', 'grace'],
    ['Refund', 'Expired', 'expired'],
  ] as const) {
    await runPanelAction(page, action);
    await expect(page.getByText(status, { exact: true })).toBeVisible();
    await captureState(`subscription-${name}`);
  }
});

test('dev panel', async ({ page, captureState }) => {
  await page.goto('/');
  await runPanelAction(page, 'Subscriber');
  await openDevPanel(page);
  await captureState('dev-panel');
});

test('subscription granted by an operator', async ({ page, context, server, captureState }) => {
  const session = await server.createSession();
  await runSql(
    server.databaseName,
    `INSERT INTO entitlements (user_id, status, expires_at) VALUES ('${session.user.id}', 'active', now() + '30 days')`,
  );
  await openSignedIn(page, session, '/settings/subscription');
  await expect(page.getByText('A gift from Vikha')).toBeVisible();
  await expect(page.getByText('Included in Premium')).toBeVisible();
  await context.setOffline(true);
  await captureState('subscription-granted-offline');
});
