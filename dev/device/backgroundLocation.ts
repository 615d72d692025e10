import type { BackgroundLocationService, Fix } from "@/services/location";
import { storedState } from "@/services/storedState";
import { bearingTo, distanceNm, isSamePoint, travel } from "@core/geo";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { lerp } from "@core/util/math";
import { subscribeKey } from "valtio/utils";
import { z } from "zod";
import { boatState, watchBoat } from "./location";

const CRUISE_KT = 20;
const STEP_NM = 0.1;
const STEP_MS = (STEP_NM / CRUISE_KT) * HOUR_MS;
/** How long a lost fix is taken to have been lost. */
const OUTAGE_MS = 30 * MINUTE_MS;

const receiverState = storedState(
  "dev-background-location",
  z.object({
    wasAsked: z.boolean().default(false),
    answer: z.enum(["granted", "denied"]).default("granted"),
    /** When the dev boat jumps, a track's fixes sail there on a clock that runs ahead. */
    aheadMs: z.number().default(0),
  }),
);

let receive: (fixes: Fix[]) => Promise<void>;
let stops: (() => void)[] = [];

function passage(from: Fix, to: Fix): Fix[] {
  const [bearing, nm] = [bearingTo(from, to), distanceNm(from, to)];
  const steps = isSamePoint(from, to) ? 0 : Math.ceil(nm / STEP_NM);
  const timed = (fix: Fix) => ({ ...fix, time: Math.round(fix.time + receiverState.aheadMs) });
  if (steps === 0) return [timed(to)];
  const isDriven = Boolean(from.speedKt || to.speedKt);
  return Array.from({ length: steps }, (_, index) => {
    const share = (index + 1) / steps;
    if (!isDriven) receiverState.aheadMs += STEP_MS;
    const time = isDriven ? lerp(from.time, to.time, share) : to.time;
    return timed({ ...to, ...travel(from, bearing, nm * share), time });
  });
}

async function getPermission() {
  if (!boatState.isAllowed) return "denied";
  return receiverState.wasAsked ? receiverState.answer : "undetermined";
}

export const simulatedBackgroundLocation: BackgroundLocationService = {
  getPermission,
  requestPermission() {
    receiverState.wasAsked = true;
    return getPermission();
  },
  onFixes: (listener) => void (receive = listener),
  async start() {
    if (stops.length > 0) return;
    let last: Fix | null = null;
    stops = [
      watchBoat((fix) => {
        void receive(passage(last ?? fix, fix));
        last = fix;
      }),
      subscribeKey(boatState, "position", (position) => {
        if (position) return;
        last = null;
        receiverState.aheadMs += OUTAGE_MS;
      }),
    ];
  },
  async stop() {
    stops.splice(0).forEach((stop) => stop());
    receiverState.aheadMs = 0;
  },
};
