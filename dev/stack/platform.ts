import type { Clock } from "@core/time";
import { LOOPBACK, PROJECT_ID } from "@dev/addresses";
import { createPlatform, type Platform } from "@functions/platform";
import { initializeApp } from "firebase-admin/app";
import { randomUUID } from "node:crypto";
import { wordClosedTransactionsAsFirestoreDoes } from "./closedTransactions";
import { PORTS } from "./place";
import { sharedValue } from "./sharedValue";

/** Google's auth library looks for cloud credentials unless its metadata address leads nowhere. */
export const GOOGLE_ON_LOOPBACK = {
  GCE_METADATA_HOST: `${LOOPBACK}:${PORTS.standIns}`,
  METADATA_SERVER_DETECTION: "none",
};

export const EMULATOR_SETTINGS = {
  ...GOOGLE_ON_LOOPBACK,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
};

export const clockOffset = sharedValue("clock-offset", 0);
export const devClock: Clock = { now: () => Date.now() + clockOffset.get() };

/** Connects to the emulators. Another project id gives an empty Firestore of its own. */
export function emulatedPlatform(projectId = PROJECT_ID, clock = devClock): Platform {
  Object.assign(process.env, EMULATOR_SETTINGS);
  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  const app = initializeApp({ projectId, serviceAccountId }, randomUUID());
  const platform = createPlatform(app, clock);
  wordClosedTransactionsAsFirestoreDoes(platform.db);
  return platform;
}
