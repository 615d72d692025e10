import { boundsContain, distanceNm, type LatLon, travel } from "../../geo";
import { regionAt } from "../../geo/regions";
import { MINUTE_MS } from "../../time";
import type { Strike } from "../tiles";
import { LIGHTNING_WINDOW_MS } from "./strikes";
import type { Watch } from "./watches";

/** A strike this near is announced. */
export const WATCH_RANGE_NM = 100;
/** Lightning can strike about this far from its storm. */
export const CLOSE_RANGE_NM = 10;
/** Near the edge of the regions, quiet is claimed only as far as the watch reaches. */
const QUIET_RANGES_NM = [WATCH_RANGE_NM, 75, 50, 25, CLOSE_RANGE_NM];
const AROUND = Array.from({ length: 36 }, (_, index) => 10 * index);

/** Reports reach a phone about five minutes old. A storm can start in the time of two such. */
const STALE_MS = 10 * MINUTE_MS;
/** The satellite's files do not begin and end on the window's edges. */
const WINDOW_SLACK_MS = 2 * MINUTE_MS;

/** Why strikes may be missing. */
export type Blindness =
  | { cause: "outside" | "offline" | "unreported" }
  | { cause: "stale"; ageMs: number }
  | { cause: "interrupted"; watchedMs: number };

export type LightningOutlook =
  | { kind: "strike"; nearest: Strike; blindness: Blindness | null }
  | { kind: "quiet"; nearest: Strike | null; rangeNm: number }
  | { kind: "unknown"; blindness: Blindness };

interface Lookout {
  watches: readonly Watch[];
  now: number;
  isOnline: boolean;
}

/** A known strike is always told. Quiet is claimed only where the watch is whole and up to date. */
export function lightningOutlook(
  from: LatLon,
  nearest: Strike | null,
  lookout: Lookout,
): LightningOutlook {
  const blindness = blindnessWithin(CLOSE_RANGE_NM, from, lookout);
  if (nearest && distanceNm(from, nearest) <= WATCH_RANGE_NM)
    return { kind: "strike", nearest, blindness };
  if (blindness) return { kind: "unknown", blindness };
  const rangeNm = QUIET_RANGES_NM.find((nm) => !blindnessWithin(nm, from, lookout));
  return { kind: "quiet", nearest, rangeNm: rangeNm ?? CLOSE_RANGE_NM };
}

function blindnessWithin(rangeNm: number, from: LatLon, lookout: Lookout): Blindness | null {
  const points = [from, ...AROUND.map((bearing) => travel(from, bearing, rangeNm))];
  return points.map((point) => blindnessAt(point, lookout)).find(Boolean) ?? null;
}

function blindnessAt(point: LatLon, { watches, now, isOnline }: Lookout): Blindness | null {
  if (!regionAt(point)) return { cause: "outside" };
  if (!isOnline) return { cause: "offline" };
  const watch = watches.find(({ bounds }) => boundsContain(bounds, point));
  if (!watch) return { cause: "unreported" };
  const { start, end } = watch.watched;
  if (now - end > STALE_MS) return { cause: "stale", ageMs: now - end };
  const isWhole = end - start >= LIGHTNING_WINDOW_MS - WINDOW_SLACK_MS;
  return isWhole ? null : { cause: "interrupted", watchedMs: end - start };
}
