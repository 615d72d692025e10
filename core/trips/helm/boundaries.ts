import { compact } from "es-toolkit/array";
import { type LegalAreas, NATIONALITIES, type ProtectedArea } from "../../chart";
import type { Country } from "../../chart/legalSchemas";
import type { LatLon } from "../../geo";

/** How near counts as nearing. A border gets more room, since its line is less exact. */
const NEAR_NM = { area: 0.5, border: 1 };
/** At speed, the warning comes this long before the boat could be there. */
const NOTICE_HOURS = 3 / 60;
/** How far past its line a warning holds, so that a boat lying on the line is warned only once. */
const HOLD_NM = { near: 0.25, inside: 0.02 };

/** A closed area or foreign waters that the boat is in or near. */
export interface BoundaryWarning {
  name: string;
  /** Null for foreign waters. */
  area: ProtectedArea | null;
  distanceNm: number;
  isInside: boolean;
}

/** The warnings at a fix, given those at the last one. Every closure counts, whatever its species. */
export function findWarnings(
  legal: LegalAreas,
  fix: LatLon & { speedKt?: number },
  home: Country,
  before: readonly BoundaryWarning[],
): BoundaryWarning[] {
  const noticeNm = (fix.speedKt ?? 0) * NOTICE_HOURS;
  const [areaNm, borderNm] = [NEAR_NM.area, NEAR_NM.border].map((nm) => Math.max(nm, noticeNm));
  const closures = legal.closedAreasNear(fix, areaNm + HOLD_NM.near);
  const foreign = legal.nearestForeignWaters(fix, borderNm + HOLD_NM.near, home);

  function warn(name: string, area: ProtectedArea | null, distanceNm: number, withinNm: number) {
    const held = before.find((warning) => warning.name === name);
    const isInside = distanceNm <= (held?.isInside ? HOLD_NM.inside : 0);
    return held || distanceNm <= withinNm ? { name, area, distanceNm, isInside } : null;
  }

  return compact([
    ...closures.map(({ area, distanceNm }) => warn(area.name, area, distanceNm, areaNm)),
    foreign && warn(`${NATIONALITIES[foreign.country]} waters`, null, foreign.distanceNm, borderNm),
  ]);
}

/** The warnings that are news: a place newly near, or one just entered. */
export function newWarnings(before: readonly BoundaryWarning[], after: readonly BoundaryWarning[]) {
  return after.filter(({ name, isInside }) => {
    const held = before.find((warning) => warning.name === name);
    return !held || (isInside && !held.isInside);
  });
}
