export type PurchaseResult = { status: 'purchased'; token: string } | { status: 'cancelled' };

/** The app store's own billing. A token grants nothing until the backend has verified it. */
export type BillingService = {
  /** Returns the store's formatted price, or null when purchases are unavailable. */
  getPrice(): Promise<string | null>;
  purchase(): Promise<PurchaseResult>;
  /** Returns the token of this store account's earlier purchase, or null if it has none. */
  restore(): Promise<string | null>;
};
