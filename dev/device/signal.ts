import { storedState } from "@/services/storedState";
import type { Endpoint } from "@core/api/endpoint";
import { z } from "zod";
import { URLS } from "./urls";

export const signalState = storedState(
  "dev-signal",
  z.object({ hasSignal: z.boolean().default(true) }),
);

/** A function's address. With the signal off, calls go to an address that drops the connection. */
export function currentUrlOf(name: Endpoint["servedBy"]): string {
  return signalState.hasSignal ? URLS[name] : `${URLS.standIns}/no-signal`;
}
