import type { BillingPeriod, Store } from "@core/account/plans";

export interface StoreOffer {
  plan: BillingPeriod;
  /** The price as the store formats it, in the buyer's currency. */
  price: string;
  amount: number;
  /** Whether the store would start this buyer on a free trial. */
  hasTrial: boolean;
}

export interface StoreOrder {
  plan: BillingPeriod;
  buyerId: string;
  withTrial: boolean;
  /** Our server's signed request to skip the trial. Without one, Apple always gives its trial. */
  trialWaiver: string | null;
}

export interface StorePurchase {
  receipt: string;
  /** Tells the store that the purchase was delivered. Until then it is listed as unfinished. */
  finish(): Promise<void>;
}

/** The result of an order. "pending" awaits a parent or a cash payment; "owned" was bought before. */
export type StoreAnswer = StorePurchase | "canceled" | "pending" | "owned";

/** The phone's app store. It takes the payment and decides nothing about access. */
export interface StoreBilling {
  store: Store;
  offers(): Promise<StoreOffer[]>;
  /** Apple's id for this customer. Null in other stores. */
  appTransactionId(): Promise<string | null>;
  buy(order: StoreOrder): Promise<StoreAnswer>;
  /** Calls back for each paid purchase, including renewals and those completed outside the app. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
  unfinished(): Promise<StorePurchase[]>;
  /** The store account's live subscriptions. The store may first ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Opens the store's page for changing or canceling a plan. */
  manage(plan: BillingPeriod): Promise<void>;
}
