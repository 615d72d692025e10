import { systemClock } from "@core/time";
import { initializeApp } from "firebase-admin/app";
import { onRequest } from "firebase-functions/https";
import { setGlobalOptions } from "firebase-functions/options";
import { AUTH_SECRETS, realAuthServices } from "./auth/production";
import { scheduleDeletions } from "./auth/schedule";
import { BILLING_SECRETS, realBillingServices } from "./billing/production";
import { realConditionsServices } from "./conditions/production";
import { scheduleTides } from "./conditions/tides";
import { createServer } from "./http/server";
import { scheduleFeeds } from "./ingest/schedule";
import { withDailyCeiling } from "./model/ceiling";
import { MODEL_SECRETS, realModel } from "./model/production";
import { createPlatform } from "./platform";
import { allRoutes } from "./routes";
import { requireSetting } from "./settings";
import { tileRoutes } from "./tiles/routes";

// Every function loads the whole bundle, which alone takes half of the default 256 MiB.
setGlobalOptions({ region: "us-west1", memory: "512MiB", maxInstances: 1 });

const platform = createPlatform(initializeApp(), systemClock);
const routes = allRoutes(platform, {
  auth: realAuthServices,
  billing: realBillingServices,
  conditions: realConditionsServices,
  model: withDailyCeiling(platform, realModel),
  operatorKey: () => requireSetting("OPERATOR_KEY"),
});

/**
 * The HTTP function that serves every endpoint. That includes tiles, because older apps know no
 * other address for them.
 */
export const api = onRequest(
  {
    memory: "1GiB",
    timeoutSeconds: 120,
    maxInstances: 10,
    invoker: "public",
    secrets: [...AUTH_SECRETS, ...BILLING_SECRETS, ...MODEL_SECRETS, "OPERATOR_KEY"],
  },
  createServer(platform.auth, routes),
);

export const tiles = onRequest(
  { memory: "1GiB", timeoutSeconds: 60, maxInstances: 10, invoker: "public" },
  createServer(platform.auth, tileRoutes(platform)),
);

export const ingest = scheduleFeeds(platform);
export const tides = scheduleTides(platform, realConditionsServices);
export const deletions = scheduleDeletions(platform);
