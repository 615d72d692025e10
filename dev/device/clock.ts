import { storedState } from "@/services/storedState";
import { refreshNow } from "@/services/useNow";
import type { Clock } from "@core/time";
import { exposeToTests } from "@dev/testHooks";
import { z } from "zod";
import { standIns } from "./urls";

export const clockState = storedState("dev-clock", z.object({ offsetMs: z.int().default(0) }));

export const shiftedClock: Clock = { now: () => Date.now() + clockState.offsetMs };

function adopt({ data }: { data: { offsetMs: number } }): void {
  clockState.offsetMs = data.offsetMs;
  refreshNow();
}

/** Moves the app's clock and the server's together. */
export async function setClockOffset(offsetMs: number): Promise<void> {
  adopt(await standIns.put("/clock", { offsetMs }));
}

/**
 * Takes the clock offset from the server. With the stack out of reach, the stored offset is kept.
 */
export function followServerClock(): void {
  standIns.get("/clock").then(adopt, () => {});
}

exposeToTests({ setClockOffset });
