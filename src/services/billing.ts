export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** The store's own formatted price, such as "$4.99". */
  price: string;
  /** The same price as a number, such as 4.99. Only for comparing plans. */
  amount: number;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' } | { status: 'pending' } | { status: 'failed' };

/** An app store. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Resolves to the receipts of the store account's subscriptions. */
  restore(): Promise<string[]>;
  /** Reports results that arrive outside `purchase`, such as approvals and renewals. Returns the unsubscribe function. */
  onUpdate(listener: (result: PurchaseResult) => void): () => void;
}
