import { getEntitlement } from "@core/api/billing";
import { accountRoute, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { readEntitlement } from "./entitlements";
import type { BillingServices } from "./services";

export function billingRoutes({ db }: Platform, _services: BillingServices): Route[] {
  return [
    accountRoute(getEntitlement, async ({ uid }) => ({
      entitlement: await readEntitlement(db, uid),
    })),
  ];
}
