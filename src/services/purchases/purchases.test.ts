import { onlineManager } from '@tanstack/react-query';

import type { User } from '@/lib/types';
import { useDeferredPurchases } from '@/store/use-deferred-purchases';
import { usePremium } from '@/store/use-premium';
import { endSession, startSession } from '@/store/use-session';

import { buildUser } from '../../../test-support/builders';
import { createMockFetch, createProblemResponse } from '../../../test-support/mock-api';
import { createEntitlementApi, createMockBilling, PURCHASED_RESULT } from '../../../test-support/mock-billing';
import { createMockServices } from '../../../test-support/mock-services';
import type { Services } from '../services';
import { startApp } from '../start-app';
import { purchasePlan } from './purchase-actions';
import { listQueuedReceipts } from './receipt-queue';
import { APPROVAL_TIMEOUT_MS } from './store-updates';

const FIRST_RETRY_DELAY_MS = 1000;
const { receipt } = PURCHASED_RESULT;

let user: User;
let api: ReturnType<typeof createEntitlementApi>;
let verifyReceipt: jest.Mock;
let billing: ReturnType<typeof createMockBilling>;
let services: Services;
let stopApp: () => void;

const hasPremium = () => usePremium.getState().hasPremium;
const purchaseYearlyPlan = () => purchasePlan(billing, user.id, 'yearly');

function failWithoutNetwork(): never {
  throw new TypeError('Network request failed');
}

function signInAs(nextUser: User) {
  startSession({ user: nextUser, sessionToken: `token-${nextUser.id}` });
  return jest.advanceTimersByTimeAsync(0);
}

function restartApp() {
  stopApp();
  stopApp = startApp(services);
  return jest.advanceTimersByTimeAsync(0);
}

function requestApproval() {
  billing.purchase.mockResolvedValue({ status: 'pending' });
  return purchaseYearlyPlan();
}

beforeEach(async () => {
  jest.useFakeTimers();
  user = buildUser();
  api = createEntitlementApi(user);
  verifyReceipt = api['POST /entitlement/verify'];
  billing = createMockBilling();
  services = { ...createMockServices(), billing };
  globalThis.fetch = createMockFetch(api);
  stopApp = startApp(services);
  await signInAs(user);
});

afterEach(() => {
  endSession('signedOut');
  stopApp();
});

test('stores a receipt before sending it', async () => {
  let queuedReceipts;
  verifyReceipt.mockImplementation(() => (queuedReceipts = listQueuedReceipts(user.id)));

  await purchaseYearlyPlan();

  expect(queuedReceipts).toEqual([receipt]);
});

test('does not send an accepted receipt again after a restart', async () => {
  await purchaseYearlyPlan();

  await restartApp();

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});

test('takes the entitlement from /me, not from the verification reply', async () => {
  api['GET /me'].mockReturnValue(user);

  await purchaseYearlyPlan();

  expect(hasPremium()).toBe(false);
});

test.each([
  ['a network failure', failWithoutNetwork],
  ['a verifier outage', () => createProblemResponse(503, 'unavailable')],
  ['a rate limit', () => createProblemResponse(429, 'rate_limited')],
  ['a captive portal’s reply', () => new Response('<html>', { status: 403 })],
])('sends a receipt again after %s', async (_, createReply) => {
  verifyReceipt.mockImplementationOnce(createReply);
  await purchaseYearlyPlan();
  expect(hasPremium()).toBe(false);

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(hasPremium()).toBe(true);
});

test('unlocks later when the signal is lost between the verification and /me', async () => {
  api['GET /me'].mockImplementationOnce(failWithoutNetwork);
  await purchaseYearlyPlan();

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(hasPremium()).toBe(true);
});

test('sends a queued receipt as soon as the network returns', async () => {
  onlineManager.setOnline(false);
  verifyReceipt.mockImplementationOnce(failWithoutNetwork);
  await purchaseYearlyPlan();

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(hasPremium()).toBe(true);
});

test('discards a receipt that the server refuses', async () => {
  verifyReceipt.mockImplementation(() => createProblemResponse(422, 'receipt_invalid'));

  await purchaseYearlyPlan();

  expect(listQueuedReceipts(user.id)).toEqual([]);
});

test('keeps a receipt through an expired session until the same account signs in', async () => {
  verifyReceipt.mockImplementationOnce(() => createProblemResponse(401, 'unauthorized'));
  await purchaseYearlyPlan();

  await signInAs(user);

  expect(hasPremium()).toBe(true);
});

test('never sends a queued receipt as the next user', async () => {
  verifyReceipt.mockImplementationOnce(failWithoutNetwork);
  await purchaseYearlyPlan();

  await signInAs(buildUser());
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
  expect(listQueuedReceipts(user.id)).toEqual([receipt]);
});

test('delivers a receipt that arrived while signed out at the next sign-in', async () => {
  endSession('signedOut');
  await billing.emitUpdate(PURCHASED_RESULT);

  await signInAs(user);

  expect(hasPremium()).toBe(true);
});

test('keeps an approval for the account that requested it', async () => {
  await requestApproval();
  await signInAs(buildUser());

  await billing.emitUpdate(PURCHASED_RESULT);

  expect(verifyReceipt).not.toHaveBeenCalled();
  expect(listQueuedReceipts(user.id)).toEqual([receipt]);
});

test('gives an approval to the current account when the requesting one was deleted', async () => {
  await requestApproval();
  endSession('accountDeleted');
  await signInAs(buildUser());

  await billing.emitUpdate(PURCHASED_RESULT);

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});

test('stops waiting for an approval after its timeout', async () => {
  await requestApproval();

  jest.setSystemTime(Date.now() + APPROVAL_TIMEOUT_MS + 1);
  await restartApp();

  expect(useDeferredPurchases.getState().pendingPurchase).toBeNull();
});

test('starts one purchase for two simultaneous requests', async () => {
  await Promise.all([purchaseYearlyPlan(), purchaseYearlyPlan()]);

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});
