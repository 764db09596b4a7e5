import type { Entitlement } from './entitlement';

export interface Product {
  productId: string;
  /** The price as the app store formats it for the user's account: "S$3.98". */
  priceText: string;
}

/** A definite answer from the app store. An account without a purchase has `adFree: false`. */
export type EntitlementResponse = Omit<Entitlement, 'lastVerified'>;

/** A `pending` purchase awaits a parent's approval or a delayed payment. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: EntitlementResponse } | { status: 'pending' | 'cancelled' | 'failed' };

/** The app store's billing. Every method rejects when the app store cannot be reached. */
export interface EntitlementGateway {
  /** Lists the yearly ad removal, or nothing where it is not on sale. */
  getProducts(): Promise<Product[]>;
  /** Shows the payment sheet, and settles when it closes. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in. */
  restore(): Promise<EntitlementResponse>;
  /** Never shows a prompt. */
  getEntitlement(): Promise<EntitlementResponse>;
}
