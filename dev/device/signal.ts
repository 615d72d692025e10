import { savedState } from "@/services/savedState";
import { z } from "zod";
import { URLS } from "./urls";

export const signalState = savedState(
  "dev-signal",
  z.object({ hasSignal: z.boolean().default(true) }),
);

/** With the signal off, calls go to an address that drops the connection. */
export function currentApiUrl(): string {
  return signalState.hasSignal ? URLS.api : `${URLS.standIns}/no-signal`;
}
