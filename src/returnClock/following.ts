import { readBoat } from "@/preferences/boat";
import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import type { Fix } from "@/services/location";
import { createLog } from "@/services/log";
import { spareBoatState, voyageState } from "@/services/storedStates";
import { readStore } from "@/services/useStore";
import { loadRecords } from "@/sync";
import { tripUnderWay } from "@/trips/underWay";
import type { Port } from "@core/chart";
import { assumedHandling } from "@core/records/boat";
import { knownPort } from "@core/trips/planner";
import { plannedSide } from "@core/trips/planner/ebbSide";
import {
  applyFix,
  isOut,
  portOf,
  readReturnClock,
  type ReturnClock,
  type Voyage,
} from "@core/trips/returnClock";
import { isEqual } from "es-toolkit/predicate";
import pLimit from "p-limit";
import { ref } from "valtio";
import { clockState } from "./clock";
import { remindOfTurn } from "./reminders";
import { openSurroundings } from "./surroundings";

const log = createLog("returnClock/following");
const inTurn = pLimit(1);
let lastUpdate = Promise.resolve();

/** Takes fixes into the voyage, and updates the clock and its reminders. It needs no screen. */
export async function followFixes(fixes: readonly Fix[]): Promise<void> {
  await loadBoat();
  const trip = tripUnderWay();
  const likelyPorts = trip ? [knownPort(trip.originPortId), homePort()] : [homePort()];
  const skipper = { cruiseKt: currentBoat(likelyPorts[0]).handling.cruiseKt, likelyPorts };
  // A track's fixes may go by the satellites' clock, which can be ahead of the phone's.
  const aheadMs = Math.max(0, (fixes.at(-1)?.time ?? 0) - currentTime());
  const before = readStore(voyageState);
  const after = fixes.reduce(
    (known, fix) => applyFix(known, { ...fix, time: fix.time - aheadMs }, skipper),
    before,
  );
  if (after === before) return;
  Object.assign(voyageState, after);
  await updateClock();
}

/** Changes what the skipper can say of the voyage. */
export function changeVoyage(changes: Partial<Voyage>): Promise<void> {
  patchVoyage(changes);
  return updateClock();
}

/** Works the clock out again for this moment. It never rejects. */
export function updateClock(): Promise<void> {
  // One that has yet to start will see whatever has changed since it was asked for.
  if (inTurn.pendingCount > 0) return lastUpdate;
  lastUpdate = inTurn(async () => {
    const clock = await workOutClock();
    clockState.clock = clock && ref(clock);
    // Wrapped, so that a question about notifications does not hold up the next update.
    return { reminding: remindOfTurn(clock) };
  }).then(
    ({ reminding }) => reminding,
    (error) => void log.error(error),
  );
  return lastUpdate;
}

async function workOutClock(): Promise<ReturnClock | null> {
  const first = voyageAtSea();
  if (!first) return null;
  await loadBoat();
  const surroundings = await openSurroundings(portOf(first), first.fix);
  followPlannedEbbSide();
  const voyage = voyageAtSea();
  if (voyage?.portId !== first.portId) return workOutClock();

  const clock = readReturnClock({
    voyage: { ...voyage, heldLimit: voyage.heldLimit ?? plannedWeatherLimit() },
    ...surroundings,
    ...currentBoat(portOf(voyage)),
    now: currentTime(),
  });
  const heldLimit = clock.outlook.weatherLimit;
  if (!isEqual(heldLimit, voyage.heldLimit)) patchVoyage({ heldLimit });
  return clock;
}

function voyageAtSea(): Voyage | null {
  const { voyage } = readStore(voyageState);
  return isOut(voyage, currentTime()) ? voyage : null;
}

function patchVoyage(changes: Partial<Voyage>): void {
  const { voyage } = readStore(voyageState);
  if (voyage) voyageState.voyage = { ...voyage, ...changes };
}

// Without the boat the clock would assume one, and say so. That is better than no clock.
const loadBoat = () => loadRecords().catch(log.warn);

function currentBoat(port: Port) {
  const fuel = readBoat() ?? readStore(spareBoatState).boat;
  return { handling: { ...assumedHandling(port), ...fuel }, fuel };
}

/** The weather that limits the trip under way. The server may have had a forecast that the phone lacks. */
function plannedWeatherLimit(): Voyage["heldLimit"] {
  const turn = tripUnderWay()?.turnForHome;
  return turn?.limit === "weather" ? { limit: "weather", limitTime: turn.limitTime } : null;
}

/** Takes over the side of the ebb on which the trip under way comes home, whenever that changes. */
function followPlannedEbbSide(): void {
  const voyage = voyageAtSea();
  const trip = tripUnderWay();
  if (!voyage || trip?.originPortId !== voyage.portId) return;
  const planned = plannedSide(trip);
  // A plan whose only turn has passed has no new side, and must not undo a choice made on the clock.
  const hasLapsed = !trip.ebbChoice && voyage.plannedEbbSide === "before";
  if (planned.ebbSide !== voyage.plannedEbbSide && !hasLapsed)
    patchVoyage({ ...planned, plannedEbbSide: planned.ebbSide });
}
