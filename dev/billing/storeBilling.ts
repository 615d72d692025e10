import type { StoreBilling, StorePurchase } from "@/services/storeBilling";
import { storedState } from "@/services/storedState";
import { readStore } from "@/services/useStore";
import { confirm } from "@/ui/Confirm";
import { PLANS, TRIAL_DAYS } from "@core/account/plans";
import { standIns } from "@dev/device/urls";
import { exposeToTests } from "@dev/testHooks";
import { delay } from "es-toolkit/promise";
import { z } from "zod";
import { SAMPLE_PRICES } from "./sale";

const SLOW_MS = 20_000;
const TITLE = "Stand-in store";

export const MANNERS = ["working", "slow", "refusing"] as const;

/** The store account that this phone is signed in to. */
export const fakeStoreState = storedState(
  "dev-store",
  z.object({
    manner: z.enum(MANNERS).default("working"),
    receipts: z.array(z.string()).default(() => []),
    unfinished: z.array(z.string()).default(() => []),
  }),
);

export function setStoreManner(manner: (typeof MANNERS)[number]): void {
  fakeStoreState.manner = manner;
}

const listeners = new Set<(purchase: StorePurchase) => void>();

async function reachStore() {
  if (fakeStoreState.manner === "slow") await delay(SLOW_MS);
  if (fakeStoreState.manner === "refusing") throw new Error("The stand-in store is set to refuse.");
  return readStore(fakeStoreState);
}

const toPurchase = (receipt: string): StorePurchase => ({
  receipt,
  async finish() {
    fakeStoreState.unfinished = fakeStoreState.unfinished.filter((other) => other !== receipt);
  },
});

export const fakeStoreBilling: StoreBilling = {
  store: "apple",

  async offers() {
    const hasTrial = (await reachStore()).receipts.length === 0;
    return PLANS.map((plan) => {
      const amount = SAMPLE_PRICES[plan];
      return { plan, price: `$${amount}`, amount, hasTrial };
    });
  },

  appTransactionId: async () => "stand-in",

  async buy({ plan, buyerId, trialWaiver }) {
    const withTrial = (await reachStore()).receipts.length === 0 && !trialWaiver;
    const trial = withTrial ? `, after ${TRIAL_DAYS} days free` : "";
    const message = `$${SAMPLE_PRICES[plan]} ${plan}${trial}`;
    if (!(await confirm({ title: TITLE, message, confirmLabel: "Pay" }))) return "canceled";

    const { receipt } = (await standIns.post("/store/sales", { plan, buyerId, withTrial })).data;
    fakeStoreState.receipts.push(receipt);
    fakeStoreState.unfinished.push(receipt);
    listeners.forEach((listener) => listener(toPurchase(receipt)));
    return toPurchase(receipt);
  },

  onPurchase(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  unfinished: async () => (await reachStore()).unfinished.map(toPurchase),
  restore: async () => (await reachStore()).receipts.map(toPurchase),

  async manage() {
    const { receipts } = await reachStore();
    const question = { title: TITLE, message: "Blueseam Pro", confirmLabel: "Stop renewing" };
    if (!(await confirm(question))) return;
    for (const receipt of receipts) await standIns.post(`/store/sales/${receipt}/cancel`);
  },
};

exposeToTests({ setStoreManner, unfinishedPurchases: () => readStore(fakeStoreState).unfinished });
