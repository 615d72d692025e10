import { googleNotice } from "@core/api/billing";
import { requireSetting } from "@functions/settings";
import { once } from "es-toolkit/function";
import type { BillingServices } from "./services";

export const BILLING_SECRETS = [
  "APP_STORE_PRIVATE_KEY",
  "CHECKOUT_TOKEN_SECRET",
  "CHECKOUT_WEBHOOK_SECRET",
];

export const realBillingServices: BillingServices = {
  apple: once(async () => {
    const settings = {
      bundleId: requireSetting("APP_STORE_BUNDLE_ID"),
      appId: Number(requireSetting("APP_STORE_APP_ID")),
      issuerId: requireSetting("APP_STORE_ISSUER_ID"),
      keyId: requireSetting("APP_STORE_KEY_ID"),
      privateKey: requireSetting("APP_STORE_PRIVATE_KEY"),
      roots: requireSetting("APP_STORE_ROOT_CERTIFICATES")
        .split(",")
        .map((root) => Buffer.from(root, "base64")),
    };
    const { appStore } = await import("./appStore");
    return appStore(settings);
  }),

  google: once(async () => {
    const settings = {
      packageName: requireSetting("PLAY_PACKAGE_NAME"),
      pushAccount: requireSetting("PLAY_PUSH_ACCOUNT"),
      pushAudience: requireSetting("BLUESEAM_API_URL") + googleNotice.path,
    };
    const { googlePlay, ownGoogleClients } = await import("./googlePlay");
    return googlePlay(settings, ownGoogleClients());
  }),

  checkout() {
    const url = requireSetting("CHECKOUT_URL");
    if (!url.startsWith("https://")) throw new Error("The setting CHECKOUT_URL must use HTTPS.");
    return {
      url,
      tokenSecret: requireSetting("CHECKOUT_TOKEN_SECRET"),
      webhookSecret: requireSetting("CHECKOUT_WEBHOOK_SECRET"),
    };
  },
};
