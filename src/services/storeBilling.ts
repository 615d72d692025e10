import type { BillingPeriod, Store } from "@core/account/plans";

export interface StoreOffer {
  plan: BillingPeriod;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  amount: number;
  /** Whether the store would start this buyer on a free trial. */
  hasTrial: boolean;
}

export interface StoreOrder {
  plan: BillingPeriod;
  buyerId: string;
  withTrial: boolean;
  /** Apple leaves a trial out only when our server has signed for that. */
  trialWaiver: string | null;
}

export interface StorePurchase {
  receipt: string;
  /** Until this is called, the store keeps listing the purchase as unfinished. */
  finish(): Promise<void>;
}

/** "pending" waits for a parent's consent or a cash payment; "owned" was bought before. */
export type StoreAnswer = StorePurchase | "canceled" | "pending" | "owned";

/** The phone's app store. It takes the payment and decides nothing about access. */
export interface StoreBilling {
  store: Store;
  offers(): Promise<StoreOffer[]>;
  /** What Apple knows this customer by. Null elsewhere. */
  appTransactionId(): Promise<string | null>;
  buy(order: StoreOrder): Promise<StoreAnswer>;
  /** Also for renewals, and for purchases that complete outside the app. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
  unfinished(): Promise<StorePurchase[]>;
  /** The store account's live subscriptions. The store may first ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Opens the store's page for changing or canceling a plan. */
  manage(plan: BillingPeriod): Promise<void>;
}
