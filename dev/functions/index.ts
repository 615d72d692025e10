import { emulatedPlatform } from "@dev/stack/platform";
import { createServer } from "@functions/http/server";
import { allRoutes } from "@functions/routes";
import { tileRoutes } from "@functions/tiles/routes";
import { onRequest } from "firebase-functions/https";
import { devServices } from "./services";

const platform = emulatedPlatform();

// Only the browser preview needs CORS.
export const api = onRequest(
  { cors: true },
  createServer(platform.auth, allRoutes(platform, devServices)),
);
export const tiles = onRequest({ cors: true }, createServer(platform.auth, tileRoutes(platform)));
