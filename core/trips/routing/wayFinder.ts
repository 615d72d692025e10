import { minBy } from "es-toolkit/array";
import { isAtSea } from "../../chart";
import { distanceNm, type LatLon } from "../../geo";
import { flatDistanceNm } from "./plane";
import { createRouter, type Passage, toPassage } from "./router";
import { hasSeaRoom } from "./seaRoom";

/** A passage or, where none was found, a generous guess at one. */
export interface Way extends Passage {
  isGuessed: boolean;
}

/** How far from the start of a search its result still serves. */
const REUSE_NM = 4;
/** A way that is at most this much longer than the straight line is not worth a search. */
const FAIR_DETOUR = 1.1;
/** How many times the straight line a way is taken to be, where none is found. */
const GUESSED_DETOUR = 2;
const LONGEST_WAY_NM = 400;
const KEPT_SEARCHES = 12;

/**
 * Creates a function that gives the way by water from any point to one goal. It steers for the
 * turning points of its earlier searches, so a boat behind a cape needs no search for each fix.
 */
export function createWayFinder(goal: LatLon): (from: LatLon) => Way {
  let router = createRouter();
  /** Where each search began, and the rest of its way from each of its points. None if it failed. */
  let searches: { start: LatLon; rests: Passage[] }[] = [];

  function search(from: LatLon): Passage | null {
    if (router.isExhausted()) router = createRouter();
    const found = router(from, goal, LONGEST_WAY_NM);
    const points = found?.points ?? [];
    const rests = points.slice(0, -1).map((_, index) => toPassage(points.slice(index)));
    searches = [{ start: from, rests }, ...searches].slice(0, KEPT_SEARCHES);
    return found;
  }

  return ({ lat, lon }) => {
    const from = { lat, lon };
    const straight = toPassage([from, goal]);
    if (hasSeaRoom(from, goal)) return { ...straight, isGuessed: false };

    const join = ({ points, distanceNm: restNm }: Passage): Passage => ({
      points: [from, ...points],
      distanceNm: distanceNm(from, points[0]) + restNm,
    });
    const nearby = searches.filter(({ start }) => flatDistanceNm(start, from) <= REUSE_NM);
    if (isAtSea(from)) {
      const isFair = (way: Passage) => way.distanceNm <= FAIR_DETOUR * straight.distanceNm;
      const known = searches
        .flatMap((one) => one.rests.map(join).filter((way) => nearby.includes(one) || isFair(way)))
        .sort((a, b) => a.distanceNm - b.distanceNm)
        .find(({ points }) => hasSeaRoom(from, points[1]));
      // A first failure may only mean that the router was spent. A second is not worth a third.
      const isHopeless = nearby.filter(({ rests }) => rests.length === 0).length > 1;
      const found = known ?? (isHopeless ? null : (search(from) ?? search(from)));
      if (found) return { ...found, isGuessed: false };
    }
    const neighbors = nearby.flatMap(({ rests }) => rests.slice(0, 1).map(join));
    const { points, distanceNm: nm } = minBy(neighbors, (way) => way.distanceNm) ?? straight;
    const guessedNm = neighbors.length > 0 ? nm : GUESSED_DETOUR * nm;
    return { points, distanceNm: guessedNm, isGuessed: true };
  };
}
