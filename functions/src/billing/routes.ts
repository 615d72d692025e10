import { isTrialUnused, renewsOnWeb, tierAt } from "@core/account/entitlement";
import { deleteAccount } from "@core/api/account";
import {
  appleNotice,
  checkoutEvent,
  getEntitlement,
  googleNotice,
  openCheckout,
  preparePurchase,
  verifyPurchase,
} from "@core/api/billing";
import { ApiError } from "@core/api/errors";
import { accountRoute, type Route, route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { checkoutAddress, requireCheckoutSignature } from "./checkout";
import { readEntitlement } from "./entitlements";
import { buyerIdOf, saveStatement } from "./purchases";
import type { BillingServices } from "./services";
import { checkRenewals, claimReceipt, handleStoreNotice } from "./stores";

export function billingRoutes(platform: Platform, services: BillingServices): Route[] {
  const { db, clock } = platform;
  return [
    accountRoute(getEntitlement, async ({ uid }) => {
      const entitlement = await readEntitlement(db, uid);
      if (!entitlement || tierAt(entitlement, clock.now()) !== "free") return { entitlement };
      await checkRenewals(platform, services, uid);
      return { entitlement: await readEntitlement(db, uid) };
    }),

    accountRoute(preparePurchase, async ({ uid, input: { plan, appTransactionId } }) => ({
      buyerId: await buyerIdOf(db, uid),
      trialWaiver:
        appTransactionId && (await services.apple()).signTrialWaiver(plan, appTransactionId),
    })),

    accountRoute(verifyPurchase, async ({ uid, input: { store, receipt } }) => {
      await claimReceipt(platform, await services[store](), receipt, uid);
      return {};
    }),

    accountRoute(openCheckout, async ({ uid, input: { errand } }) => ({
      url: await checkoutAddress(services.checkout(), {
        sub: await buyerIdOf(db, uid),
        errand,
        withTrial: isTrialUnused(await readEntitlement(db, uid)),
      }),
    })),

    route(appleNotice, async ({ input }) => {
      await handleStoreNotice(platform, await services.apple(), input.signedPayload);
      return {};
    }),

    route(googleNotice, async ({ input, request }) => {
      const store = await services.google();
      await handleStoreNotice(platform, store, input.message.data, request.get("authorization"));
      return {};
    }),

    route(checkoutEvent, async ({ input: { timestamp: asOf, data }, request }) => {
      await requireCheckoutSignature(services.checkout(), request);
      await saveStatement(platform, { ...data, seller: "web", reference: data.id, asOf });
      return {};
    }),
  ];
}

/** Refuses to delete an account whose web subscription still renews, since nobody could then cancel it. */
export function guardWebSubscriptions({ db, clock }: Platform, routes: Route[]): Route[] {
  async function requireCanceled(uid: string | null) {
    if (!uid || !renewsOnWeb(await readEntitlement(db, uid), clock.now())) return;
    throw new ApiError("conflict", "Cancel your Pro subscription first, or it will keep renewing.");
  }
  return routes.map(({ endpoint, handle }) => ({
    endpoint,
    handle:
      endpoint === deleteAccount
        ? (call) => requireCanceled(call.uid).then(() => handle(call))
        : handle,
  }));
}
