import type { Store } from "@core/account/plans";
import { ApiError } from "@core/api/errors";
import { URLS } from "@dev/stack/place";
import type { AppleServer, BillingServices } from "@functions/billing/services";
import axios from "axios";

export const DEV_CHECKOUT = {
  url: `${URLS.standIns}/checkout`,
  tokenSecret: "development",
  webhookSecret: `whsec_${btoa("development")}`,
};

/** Stands in for a store's signature on a notice. */
export const SIGNED = "signed:";

const standInStore = (seller: Store): AppleServer => ({
  referenceInReceipt: async (receipt) => receipt,
  async referenceInNotice(payload) {
    if (!payload.startsWith(SIGNED))
      throw new ApiError("forbidden", "The store did not sign this.");
    return payload.slice(SIGNED.length);
  },
  async lookUp(reference) {
    const asOf = Date.now();
    const { data } = await axios.get(`${URLS.standIns}/store/sales/${reference}`);
    return data && { ...data, seller, reference, asOf };
  },
  signTrialWaiver: () => "waived",
});

export const devBillingServices: BillingServices = {
  apple: async () => standInStore("apple"),
  google: async () => standInStore("google"),
  checkout: () => DEV_CHECKOUT,
};
