import { isAtSea, type Port, PORTS } from "@core/chart";
import { distanceNm, travel } from "@core/geo";
import { createRouter } from "@core/trips/routing";
import { range } from "es-toolkit/math";
import { readRecalled } from "./places";

const RING_STEP_NM = 0.1;
const BEARINGS = range(0, 360, 15);
/** How much longer than a straight line a channel is taken to be where the shoreline omits it. */
const UNCHARTED_DETOUR = 1.3;
const LONGEST_RUN_NM = 60;

/** Each port's distance by water from its dock to its entrance, in nautical miles by port id. */
export function measureHarborRuns(): Record<string, number> {
  const harbors = readRecalled("harbors.csv");
  return Object.fromEntries(
    PORTS.map((port) => {
      // The table gives the run where the shoreline closes the channel and leaves a long way round.
      const nm = harbors.find(({ id }) => id === port.id)?.run_nm ?? measureRun(port);
      return [port.id, Math.ceil(Number(nm) * 100) / 100];
    }),
  );
}

// Many docks lie up a channel too narrow for the shoreline, so the way starts at the nearest water
// that leads to the entrance.
function measureRun(port: Port): number {
  const straightNm = distanceNm(port, port.entrance);
  for (let nm = 0; nm < straightNm; nm += RING_STEP_NM) {
    const ring = nm === 0 ? [port] : BEARINGS.map((bearing) => travel(port, bearing, nm));
    for (const start of ring.filter(isAtSea)) {
      const passage = createRouter()(start, port.entrance, LONGEST_RUN_NM);
      if (passage) return nm * UNCHARTED_DETOUR + passage.distanceNm;
    }
  }
  return straightNm * UNCHARTED_DETOUR;
}
