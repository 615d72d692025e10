import { range } from "es-toolkit/math";
import { boundsContain, distanceNm, type LatLon, travel } from "../../geo";
import { MINUTE_MS } from "../../time";
import { type Absence, absenceAt, type ServedIds } from "../layers";
import type { Strike } from "../tiles";
import { LIGHTNING_WINDOW_MS } from "./strikes";
import type { Watch } from "./watches";

/** The range within which a strike is announced. */
export const WATCH_RANGE_NM = 100;
/** The range that counts as close. Lightning can strike about this far from its storm. */
export const CLOSE_RANGE_NM = 10;
/**
 * The ranges for which "no lightning" can be reported. Near the edge of the regions, only a shorter
 * one is covered.
 */
const QUIET_RANGES_NM = [WATCH_RANGE_NM, 75, 50, 25, CLOSE_RANGE_NM];
const AROUND = range(0, 360, 10);

/**
 * The age at which a report is stale. Reports reach a phone about five minutes old, and a storm can
 * start in twice that.
 */
const STALE_MS = 10 * MINUTE_MS;
/**
 * How much of the window a report may miss, since the satellite's files do not begin and end on its
 * edges.
 */
const WINDOW_SLACK_MS = 2 * MINUTE_MS;

/** Why strikes may be missing. */
export type Blindness =
  | { cause: "unwatched"; absence: Absence }
  | { cause: "edge" | "offline" | "unreported" }
  | { cause: "stale"; ageMs: number }
  | { cause: "interrupted"; watchedMs: number };

export type LightningOutlook =
  | { kind: "strike"; nearest: Strike; blindness: Blindness | null }
  | { kind: "quiet"; nearest: Strike | null; rangeNm: number }
  | { kind: "unknown"; blindness: Blindness };

interface Lookout {
  watches: readonly Watch[];
  servedIds: ServedIds;
  now: number;
  isOnline: boolean;
}

/**
 * What to tell a skipper about lightning. A known strike is always reported; "no lightning" only
 * where the data is complete and up to date.
 */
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
  const ring = AROUND.map((bearing) => travel(from, bearing, rangeNm));
  const around = ring.map((point) => blindnessAt(point, lookout)).find(Boolean) ?? null;
  return blindnessAt(from, lookout) ?? (around?.cause === "unwatched" ? { cause: "edge" } : around);
}

function blindnessAt(point: LatLon, lookout: Lookout): Blindness | null {
  const { watches, servedIds, now, isOnline } = lookout;
  const absence = absenceAt("lightning", point, servedIds);
  if (absence) return { cause: "unwatched", absence };
  if (!isOnline) return { cause: "offline" };
  const watch = watches.find(({ bounds }) => boundsContain(bounds, point));
  if (!watch) return { cause: "unreported" };
  const { start, end } = watch.watched;
  if (now - end > STALE_MS) return { cause: "stale", ageMs: now - end };
  const isWhole = end - start >= LIGHTNING_WINDOW_MS - WINDOW_SLACK_MS;
  return isWhole ? null : { cause: "interrupted", watchedMs: end - start };
}
