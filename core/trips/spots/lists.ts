import { uniqBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { crossesLand } from "../../chart";
import { type Bounds, boundsAround, boundsContain, centerOf, type LatLon } from "../../geo";
import { lerp } from "../../util/math";
import { LEAST_HOP_NM } from "../planner/pickStops";
import { pointsOver } from "../planner/searchArea";
import { flatDistanceNm } from "../routing";
import { rateSite } from "./rating";
import { searchSpots, type SpotList, type SpotRequest } from "./search";

export const WHERE_NEXT_RANGE_NM = 20;
const WHERE_NEXT_STEP_NM = 1;
/** What a mile of running costs, so that far water has to be clearly better. Model-labelled. */
const POINTS_PER_NM_RUN = 0.5;
/** How far apart the places must be to be different choices, rather than one troll or one drift. */
const APART_NM = { troll: 4, drift: 1.5 };
/** Catches that round to the same hundredth of a degree count as one place. */
const FISHED_DECIMALS = 2;

const POINTS_IN_VIEW = 1600;
/** The least distance between the spots in a view: a share of its width, so that no markers touch. */
const APART_IN_VIEW = 0.15;
/** The points that a spot loses at a view's width from its middle. They only settle ties. */
const OFF_CENTER_POINTS = 0.5;

export function whereNextArea(boat: LatLon): Bounds {
  return boundsAround([boat], WHERE_NEXT_RANGE_NM);
}

/**
 * The best places to move to when the bite has died. None is where the boat is or where it has
 * `fished` today, and each lies on a straight run, since that is what Go steers.
 */
export async function findWhereNext(
  boat: LatLon,
  fished: readonly LatLon[],
  request: SpotRequest,
): Promise<SpotList> {
  const { water, species, like, time, rules } = request;
  const tried = uniqBy(
    [boat, ...fished],
    ({ lat, lon }) => `${lat.toFixed(FISHED_DECIMALS)} ${lon.toFixed(FISHED_DECIMALS)}`,
  );
  const grid = {
    points: pointsOver({ center: boat, fromNm: 0, toNm: WHERE_NEXT_RANGE_NM }, WHERE_NEXT_STEP_NM),
    stepNm: WHERE_NEXT_STEP_NM,
    apartNm: APART_NM[species.method],
    contains: (point: LatLon) =>
      flatDistanceNm(boat, point) <= WHERE_NEXT_RANGE_NM &&
      tried.every((place) => flatDistanceNm(place, point) >= LEAST_HOP_NM[species.method]),
    costOf: (point: LatLon) => POINTS_PER_NM_RUN * flatDistanceNm(boat, point),
  };
  const isWithinLimits = (point: LatLon) =>
    (rules.isWithinLimits?.(point) ?? true) && !crossesLand(boat, point);
  const list = await searchSpots(grid, { ...request, rules: { ...rules, isWithinLimits } });
  return { ...list, here: rateSite({ water, species, point: boat, time }, like) };
}

/** The best distinct spots in a view of the map. */
export function findBestWater(view: Bounds, request: SpotRequest): Promise<SpotList> {
  const { south, west, north, east } = view;
  const middle = centerOf(view);
  const widthNm = flatDistanceNm({ ...middle, lon: west }, { ...middle, lon: east });
  const heightNm = flatDistanceNm({ ...middle, lat: south }, { ...middle, lat: north });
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
