import type { Billing } from '../billing';

const rejectWithoutStore = () => Promise.reject(new Error('No app store adapter is configured'));

/** Billing with no store behind it. docs/subscriptions.md describes what a store adapter must implement. */
export const storelessBilling: Billing = {
  getPlans: rejectWithoutStore,
  purchase: rejectWithoutStore,
  restore: rejectWithoutStore,
  onUpdate: () => () => undefined,
};
