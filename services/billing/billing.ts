export type PurchaseOutcome =
  { kind: 'purchased' | 'cancelled' | 'pending' } | { kind: 'failed'; message: string };

/** Sells the one unlock. Every call rejects when the store gives no reliable answer. */
export interface Billing {
  /** True when no real store is behind it. */
  readonly isTest: boolean;
  /** Resolves to the localized price. */
  getProduct(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<boolean>;
  /** Never prompts. */
  isOwned(): Promise<boolean>;
  /** Fires when ownership may have changed outside `buy`: a late approval or a refund. */
  subscribe(listener: () => void): () => void;
}
