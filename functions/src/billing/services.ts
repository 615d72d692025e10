import type { Subscription } from "@core/account/entitlement";
import type { BillingPeriod } from "@core/account/plans";

/** A seller's word on one subscription. */
export interface Statement extends Subscription {
  /** What the seller knows it by. */
  reference: string;
  /** The buyer id that it was bought with. One from an offer code has none. */
  buyerId: string | null;
  /** When this was true. Of two statements, the later one stands. */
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

/** A receipt or a notice only names a subscription. Its state always comes from `lookUp`. */
export interface StoreServer {
  /** Null for a receipt that is not the store's, or not for this app. */
  referenceInReceipt(receipt: string): Promise<string | null>;
  /** Refuses a notice that the store did not send. Null if it concerns no subscription. */
  referenceInNotice(payload: string, authorization?: string): Promise<string | null>;
  /** Null if the store has no such paid or trial subscription to Pro. */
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

/** Each is a function, so that one seller's missing setting does not stop the others. */
export interface BillingServices {
  apple(): Promise<AppleServer>;
  google(): Promise<StoreServer>;
  checkout(): CheckoutSettings;
}

export const STORE_TIMEOUT_MS = 8000;
