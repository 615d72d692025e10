import { getEntitlement, preparePurchase, verifyPurchase } from "@core/api/billing";
import { devBillingServices } from "@dev/billing/services";
import { hasPro } from "@functions/billing/entitlements";
import { billingRoutes } from "@functions/billing/routes";
import { emptyPlatform, newAccount, serveRoutes } from "@tests/support/stack";

/** The billing routes with a database of their own, and a clock that can be put ahead. */
export async function openShop(services = {}) {
  const clock = { aheadMs: 0, now: () => Date.now() + clock.aheadMs };
  const platform = emptyPlatform(clock);
  const ask = await serveRoutes(billingRoutes(platform, { ...devBillingServices, ...services }));

  async function newBuyer() {
    const account = await newAccount("free", platform);
    const order = { plan: "monthly", appTransactionId: null };
    return {
      ...account,
      buyerId: (await ask(preparePurchase, order, account)).data.buyerId,
      verify: (receipt) => ask(verifyPurchase, receipt, account),
      entitlement: async () => (await ask(getEntitlement, {}, account)).data.entitlement,
      hasPro: () => hasPro(platform, account.uid),
    };
  }
  return { clock, platform, ask, newBuyer };
}
