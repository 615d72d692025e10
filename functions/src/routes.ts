import { guardDeletions } from "./auth/deletion";
import { authRoutes } from "./auth/routes";
import type { AuthServices } from "./auth/services";
import { billingRoutes, guardWebSubscriptions } from "./billing/routes";
import type { BillingServices } from "./billing/services";
import { conditionsRoutes } from "./conditions/routes";
import type { ConditionsServices } from "./conditions/services";
import type { Route } from "./http/route";
import { legalRoutes } from "./legal/routes";
import type { Model } from "./model/ask";
import { trimPhotosForFirstRelease } from "./photos/firstRelease";
import { photoRoutes } from "./photos/routes";
import { eraseDroppedPhotos } from "./photos/store";
import type { Platform } from "./platform";
import { dayWaterRoute } from "./records/dayWater";
import { recordRoutes } from "./records/routes";
import { trackWaterRoute } from "./records/trackWater";
import { reportRoutes } from "./reports/routes";
import { scoreRoutes } from "./scoring/routes";
import { tileRoutes } from "./tiles/routes";
import { tripEditRoute } from "./trips/edit";
import { tripRoutes } from "./trips/routes";

/** The outside services that the server uses. An entry point hands in real ones or stand-ins. */
export interface ServerServices {
  auth: AuthServices;
  billing: BillingServices;
  conditions: ConditionsServices;
  model: Model;
  /** The secret with which the operator publishes legal areas. */
  operatorKey(): string;
}

export function allRoutes(
  platform: Platform,
  { auth, billing, conditions, model, operatorKey }: ServerServices,
): Route[] {
  return guardDeletions(platform, [
    ...tileRoutes(platform),
    ...legalRoutes(platform, operatorKey),
    ...scoreRoutes(platform),
    ...conditionsRoutes(platform, conditions),
    ...guardWebSubscriptions(platform, authRoutes(platform, auth)),
    ...billingRoutes(platform, billing),
    ...recordRoutes(platform, { conditions }, (uid, changes) =>
      eraseDroppedPhotos(platform.db, uid, changes),
    ).map(trimPhotosForFirstRelease),
    dayWaterRoute(platform),
    trackWaterRoute(platform, conditions),
    ...photoRoutes(platform),
    ...tripRoutes(platform, { conditions, model }),
    tripEditRoute(platform, conditions),
    ...reportRoutes(platform, { conditions, model }),
  ]);
}
