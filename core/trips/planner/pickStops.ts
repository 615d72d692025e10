import { crossesLand } from "../../chart";
import type { LatLon } from "../../geo";
import { flatDistanceNm, type Passage, type Router } from "../routing";
import { MAX_RANGE_NM } from "./request";
import type { Spot, Survey } from "./survey";

export const MIN_STOPS = 3;
const MAX_STOPS = 5;
/** The shortest move that reaches new water. */
export const LEAST_HOP_NM = { troll: 2.5, drift: 1 };
/**
 * How much the hop between stops grows with each mile of the run. After a longer run it pays to
 * cover more water.
 */
const HOP_PER_NM_RUN = 0.1;
/** The points that a spot at the far edge of the search loses against one at its center. */
const EDGE_POINTS = 15;
const POINTS_PER_NM_BETWEEN_STOPS = 1.5;
/** The longest hop between two stops for one species. */
const MAX_HOP_NM = 15;
/** The distance within which two spots in sight of each other share one route around the land. */
const SAME_WATER_NM = 3;

export interface StopChoice extends Spot {
  /** The route from the harbor entrance. */
  approach: Passage;
}

interface Chart {
  entrance: LatLon;
  route: Router;
  isAllowed(spot: Spot): boolean;
}

/** Picks up to five spots that make one day's fishing, best first, taking the species in turn. */
export function pickStops(surveys: readonly Survey[], chart: Chart): StopChoice[] {
  // The species that lies farthest out sets the course, and the others are found near it.
  const turns = [...surveys].sort((a, b) => b.area.toNm - a.area.toNm);
  const picks: StopChoice[] = [];
  for (let survey = turns.shift(); survey && picks.length < MAX_STOPS; survey = turns.shift()) {
    const pick = pickNext(survey, picks, chart);
    if (!pick) continue;
    picks.push(pick);
    turns.push(survey);
  }
  return picks;
}

/**
 * Picks the best remaining spot. Spots are ranked by straight distance first: land can only lower a
 * rank, so few need a search by water.
 */
function pickNext(survey: Survey, picks: readonly StopChoice[], chart: Chart): StopChoice | null {
  const { area } = survey;
  const tried: LatLon[] = [];
  let best: { pick: StopChoice; worth: number } | null = null;

  for (const { spot, worth: hoped, neighbor } of rankSpots(survey, picks, chart)) {
    if (best && best.worth >= hoped) break;
    const { point } = spot;
    if (tried.some((other) => isSameWater(other, point)) || !chart.isAllowed(spot)) continue;
    tried.push(point);

    const hop = neighbor && chart.route(neighbor, point, longestHopNm(survey, picks));
    const approach = hop !== null && chart.route(chart.entrance, point, area.maxRunNm);
    if (!approach) continue;
    const worth =
      hoped -
      (hop ? detourNm(hop) * POINTS_PER_NM_BETWEEN_STOPS : 0) -
      (detourNm(approach) * EDGE_POINTS) / area.maxRunNm;
    if (!best || worth > best.worth) best = { pick: { ...spot, approach }, worth };
  }
  return best && best.pick;
}

function rankSpots(survey: Survey, picks: readonly StopChoice[], { entrance }: Chart) {
  const { spots, area, species } = survey;
  const [leastNm, mostNm] = [LEAST_HOP_NM[species.method], longestHopNm(survey, picks)];
  return spots
    .flatMap((spot) => {
      const hops = picks.map(({ point }) => flatDistanceNm(point, spot.point));
      const hopNm = Math.min(...hops);
      const neighbor: LatLon | undefined = picks[hops.indexOf(hopNm)]?.point;
      if (neighbor && (hopNm < leastNm || hopNm > mostNm)) return [];

      const idealNm = HOP_PER_NM_RUN * flatDistanceNm(entrance, spot.point);
      const offCenterNm = flatDistanceNm(area.center, spot.point);
      const cost =
        (EDGE_POINTS * offCenterNm) / area.toNm +
        (neighbor ? Math.abs(hopNm - idealNm) * POINTS_PER_NM_BETWEEN_STOPS : 0);
      // The very spot that the skipper named is a stop whenever it qualifies.
      const isNamed = area.isNamed && offCenterNm === 0;
      return { spot, neighbor, worth: isNamed ? Infinity : spot.merit - cost };
    })
    .sort((a, b) => b.worth - a.worth);
}

function longestHopNm({ species }: Survey, picks: readonly StopChoice[]): number {
  return picks.some((pick) => pick.species === species) ? MAX_HOP_NM : MAX_RANGE_NM;
}

function isSameWater(a: LatLon, b: LatLon): boolean {
  return flatDistanceNm(a, b) < SAME_WATER_NM && !crossesLand(a, b);
}

function detourNm({ points, distanceNm }: Passage): number {
  return points.length === 2
    ? 0
    : distanceNm - flatDistanceNm(points[0], points[points.length - 1]);
}
