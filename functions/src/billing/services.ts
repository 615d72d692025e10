import type { Subscription } from "@core/account/entitlement";
import type { BillingPeriod } from "@core/account/plans";

/** The state of one subscription, as its seller reports it. */
export interface Statement extends Subscription {
  /** The seller's id for the subscription. */
  reference: string;
  /** The buyer id that it was bought with. One from an offer code has none. */
  buyerId: string | null;
  /** When the seller reported this. A later statement replaces an earlier one. */
  asOf: number;
  /** Bought in Apple's sandbox or by a Google Play license tester, where no money moves. */
  isSandbox?: boolean;
}

export interface StoreStatement extends Statement {
  /** The reference of a subscription whose place this one takes. */
  replaces?: string | null;
  /** Tells the store that an account has received it. */
  acknowledge?(): Promise<unknown>;
}

/**
 * An app store's server. A receipt or a notice only names a subscription. Its state always comes
 * from `lookUp`.
 */
export interface StoreServer {
  /** The subscription that a receipt names. Null if it is not from this store and for this app. */
  referenceInReceipt(receipt: string): Promise<string | null>;
  /**
   * The subscription that a notice is about, or null. Refuses a notice that the store did not send.
   */
  referenceInNotice(payload: string, authorization?: string): Promise<string | null>;
  /**
   * Asks the store for a subscription's state. Null if it has no such paid or trial subscription to
   * Pro.
   */
  lookUp(reference: string): Promise<StoreStatement | null>;
}

export interface AppleServer extends StoreServer {
  /** Lets an iPhone buy without the trial that Apple would otherwise give. */
  signTrialWaiver(plan: BillingPeriod, appTransactionId: string): string;
}

export interface CheckoutSettings {
  url: string;
  tokenSecret: string;
  webhookSecret: string;
}

/**
 * The sellers. Each is opened on demand, so that one seller's missing setting does not stop the
 * others.
 */
export interface BillingServices {
  apple(): Promise<AppleServer>;
  google(): Promise<StoreServer>;
  checkout(): CheckoutSettings;
}

export const STORE_TIMEOUT_MS = 8000;
