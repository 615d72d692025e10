import { uniqBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { crossesLand } from "../../chart";
import { type Bounds, boundsAround, boundsContain, centerOf, type LatLon } from "../../geo";
import { MINUTE_MS } from "../../time";
import { lerp } from "../../util/math";
import { LEAST_HOP_NM } from "../planner/pickStops";
import { pointsOver } from "../planner/searchArea";
import type { TurnFromPoint } from "../returnClock";
import { flatDistanceNm } from "../routing";
import { rateSite } from "./rating";
import { searchSpots, type FoundSpots, type SpotRequest } from "./search";

export const WHERE_NEXT_RANGE_NM = 20;
const WHERE_NEXT_STEP_NM = 1;
const LEAST_FISHING_MS = 20 * MINUTE_MS;
/** How far around a place that is reached too late others are taken to be so too. */
const RULED_OUT = { lateMsPerNm: 20 * MINUTE_MS, mostNm: 5 };
/** What a mile of running costs, so that far water has to be clearly better. Model-labelled. */
const POINTS_PER_NM_RUN = 0.5;
/** How far apart the places must be to be different choices, rather than one troll or one drift. */
const APART_NM = { troll: 4, drift: 1.5 };
/** Catches that round to the same hundredth of a degree count as one place. */
const FISHED_DECIMALS = 2;

/** The widest view that is searched. A search reads the finest tiles, so a wider one would fetch too many. */
const WIDEST_VIEW_NM = 250;
const POINTS_IN_VIEW = 1600;
/** The least distance between the spots in a view: a share of its width, so that no markers touch. */
const APART_IN_VIEW = 0.15;
/** The points that a spot loses at a view's width from its middle. They only settle ties. */
const OFF_CENTER_POINTS = 0.5;

/** The boat's day so far. */
interface DaySoFar {
  boat: LatLon;
  /** Where today's fish were caught. */
  fished: readonly LatLon[];
  turnFrom(point: LatLon): TurnFromPoint;
}

/** Whether the boat would reach a place far enough short of the point of return to fish it. */
export function leavesTimeToFish({ time, arrival }: TurnFromPoint): boolean {
  return time - arrival >= LEAST_FISHING_MS;
}

/**
 * Makes the test of whether a place leaves time to fish. Working out a turn is the costliest part
 * of a search, so a place that falls far short also rules out those around it.
 */
function createTimeFilter(turnFrom: DaySoFar["turnFrom"]) {
  const refused: { place: LatLon; radiusNm: number }[] = [];
  return (point: LatLon) => {
    if (refused.some(({ place, radiusNm }) => flatDistanceNm(place, point) < radiusNm))
      return false;
    const turn = turnFrom(point);
    if (leavesTimeToFish(turn)) return true;
    const lateNm = (turn.arrival - turn.time) / RULED_OUT.lateMsPerNm;
    if (lateNm > 0)
      refused.unshift({ place: point, radiusNm: Math.min(RULED_OUT.mostNm, 1 + lateNm) });
    return false;
  };
}

export function whereNextArea(boat: LatLon): Bounds {
  return boundsAround([boat], WHERE_NEXT_RANGE_NM);
}

/**
 * The best places to move to when the bite has died. None is where the boat is or where it has
 * caught today. Each leaves time to fish, and lies on a straight run, since that is what Go steers.
 */
export async function findWhereNext(
  { boat, fished, turnFrom }: DaySoFar,
  request: SpotRequest,
): Promise<FoundSpots> {
  const { water, species, like, time } = request;
  const tried = uniqBy(
    [boat, ...fished],
    ({ lat, lon }) => `${lat.toFixed(FISHED_DECIMALS)} ${lon.toFixed(FISHED_DECIMALS)}`,
  );
  const leavesTime = createTimeFilter(turnFrom);
  const grid = {
    points: pointsOver({ center: boat, fromNm: 0, toNm: WHERE_NEXT_RANGE_NM }, WHERE_NEXT_STEP_NM),
    stepNm: WHERE_NEXT_STEP_NM,
    apartNm: APART_NM[species.method],
    contains: (point: LatLon) =>
      flatDistanceNm(boat, point) <= WHERE_NEXT_RANGE_NM &&
      tried.every((place) => flatDistanceNm(place, point) >= LEAST_HOP_NM[species.method]),
    canReach: (point: LatLon) => !crossesLand(boat, point) && leavesTime(point),
    costOf: (point: LatLon) => POINTS_PER_NM_RUN * flatDistanceNm(boat, point),
  };
  const list = await searchSpots(grid, request);
  return { ...list, here: rateSite({ water, species, point: boat, time }, like) };
}

function measureView(view: Bounds) {
  const middle = centerOf(view);
  return {
    middle,
    widthNm: flatDistanceNm({ ...middle, lon: view.west }, { ...middle, lon: view.east }),
    heightNm: flatDistanceNm({ ...middle, lat: view.south }, { ...middle, lat: view.north }),
  };
}

export function isTooWideToSearch(view: Bounds): boolean {
  const { widthNm, heightNm } = measureView(view);
  return Math.max(widthNm, heightNm) > WIDEST_VIEW_NM;
}

/** The best distinct spots in a view of the map. */
export function findBestWater(view: Bounds, request: SpotRequest): Promise<FoundSpots> {
  const { south, west, north, east } = view;
  const { middle, widthNm, heightNm } = measureView(view);
  const stepNm = Math.sqrt((widthNm * heightNm) / POINTS_IN_VIEW);
  const spread = (from: number, to: number, nm: number) => {
    const count = Math.ceil(nm / stepNm);
    return range(count).map((index) => lerp(from, to, (index + 0.5) / count));
  };
  const lons = spread(west, east, widthNm);
  const grid = {
    points: spread(south, north, heightNm).flatMap((lat) => lons.map((lon) => ({ lat, lon }))),
    stepNm,
    apartNm: APART_IN_VIEW * Math.min(widthNm, heightNm),
    contains: (point: LatLon) => boundsContain(view, point),
    costOf: (point: LatLon) => (OFF_CENTER_POINTS * flatDistanceNm(middle, point)) / widthNm,
  };
  return searchSpots(grid, request);
}
