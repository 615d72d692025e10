import type { LatLon } from "@core/geo";
import { buildGrid, geometryOf, geometryOver, type Grid } from "@core/geo/grid";
import {
  depthTerms,
  logDepth,
  reliefTerm,
  SURFACE_CODING,
  SURVEYED_M,
  type SurveyFit,
  type SurveySurface,
} from "@core/ocean/bottom";
import { keysOf } from "@core/util/collections";
import { clamp, RADIANS_PER_DEGREE } from "@core/util/math";
import { range, round } from "es-toolkit/math";
import Flatbush from "flatbush";
import path from "node:path";
import { z } from "zod";
import { readRows } from "./rows";
import { type Seabed, soundingSchema } from "./seabed";
import { chanceOf, fitLogistic, weightedSum } from "./statistics";

/** Each fitted species' column. The trawls' rockfish are shelf fish, and say nothing of nearshore ones. */
const CATCH_COLUMNS = {
  halibut: "halibut_kg",
  lingcod: "lingcod_kg",
  shelfRockfish: "rockfish_kg",
} as const;
export const FITTED_IDS = keysOf(CATCH_COLUMNS);
type FittedId = (typeof FITTED_IDS)[number];

/** The widths of the Gaussians over which nearby tows are averaged: a spot, a bank and a coast. */
const NEARBY_KM = [3, 12, 40];
/** The width of "a like depth", as a Gaussian over the depth's logarithm. */
const LIKE_DEPTH = 0.25;
/** How many ordinary tows each average starts with, so that a lone tow moves it little. */
const PRIOR_TOWS = 2;
const SEARCH_KM = 110;
/** The squared distance, in widths of its Gaussian, past which a tow weighs under a millionth. */
const WEIGHTLESS = 30;
const KM_PER_DEGREE = 111.2;
const DEEPEST_TOW_M = 600;
const DEEPEST_FISHED_M = 400;
/** The West Coast. The app bundles the surface, so it covers no more than that. */
const SURFACE_BOUNDS = { south: 32, west: -130, north: 50, east: -117 };
const SURFACE_STEP = 0.025;
const RANK_STEPS = 20;

const towSchema = soundingSchema.extend({
  date: z.iso.date(),
  depth_m: z.number(),
  halibut_kg: z.number(),
  lingcod_kg: z.number(),
  rockfish_kg: z.number(),
});
type Tow = z.infer<typeof towSchema> & { year: number };

export function readTows(folder: string): Tow[] {
  return readRows(path.join(folder, "catches/pacific-trawls.csv"), towSchema).map((tow) => ({
    ...tow,
    year: Number(tow.date.slice(0, 4)),
  }));
}

export const caughtKg = (tow: Tow, id: FittedId) => tow[CATCH_COLUMNS[id]];

const isNorthwest = ({ lat }: Tow) => lat >= 40 && lat <= 50;

/** Whether a tow is among those that ratings are ranked against, and checked on. */
export const isRanked = (tow: Tow) => isNorthwest(tow) && tow.depth_m < DEEPEST_FISHED_M;

/**
 * Fits the odds that a tow catches a fish: first to depth and relief, then also to how much better
 * than that the tows nearby did. The weights come from the Northwest, the surface from every coast.
 */
export function fitSurveys(id: FittedId, allTows: readonly Tow[], seabed: Seabed): SurveyFit {
  const tows = allTows.filter((tow) => tow.depth_m < DEEPEST_TOW_M);
  const isCaught = (tow: Tow) => caughtKg(tow, id) > 0;
  const bottomTerms = (tow: Tow) => [reliefTerm(seabed.reliefAt(tow)), ...depthTerms(tow.depth_m)];
  const northwest = tows.filter(isNorthwest);
  const outcomes = northwest.map(isCaught);

  const byBottom = fitLogistic(northwest.map(bottomTerms), outcomes);
  const averageNear = createAverager(
    tows,
    tows.map((tow) => Number(isCaught(tow)) - chanceOf(weightedSum(bottomTerms(tow), byBottom))),
  );
  // A tow's own year is left out of its averages, as the year being fished will be.
  const rows = northwest.map((tow) => [
    ...averageNear(tow, tow.depth_m, tow.year),
    ...bottomTerms(tow),
  ]);
  const weights = fitLogistic(rows, outcomes);
  const [relief, ...depth] = weights.slice(NEARBY_KM.length).map((weight) => round(weight, 4));

  const odds = rows
    .filter((_, at) => isRanked(northwest[at]))
    .map((terms) => weightedSum(terms, weights))
    .sort((a, b) => a - b);
  const ranks = range(RANK_STEPS + 1).map((rank) =>
    round(odds[Math.round((rank / RANK_STEPS) * (odds.length - 1))], 4),
  );
  const surface = overShelf(seabed, (point, depthM) =>
    weightedSum(averageNear(point, depthM), weights),
  );
  return { depth, relief, ranks, surface: encodeSurface(surface) };
}

/** Makes a function that averages the tows' values around a place and depth, at each of `NEARBY_KM`. */
function createAverager(tows: readonly Tow[], values: number[]) {
  const index = new Flatbush(tows.length);
  for (const { lat, lon } of tows) index.add(lon, lat);
  index.finish();
  const places = tows.map(({ lat, lon, year, depth_m }) => ({
    lat,
    lon,
    year,
    level: logDepth(depth_m),
  }));
  const { exp } = Math;

  return ({ lat, lon }: LatLon, depthM: number, skippedYear?: number): number[] => {
    const kmPerLon = KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
    const [up, across] = [SEARCH_KM / KM_PER_DEGREE, SEARCH_KM / kmPerLon];
    const own = logDepth(depthM);
    const sums = NEARBY_KM.map((km) => ({ km, total: 0, weight: PRIOR_TOWS }));
    for (const at of index.search(lon - across, lat - up, lon + across, lat + up)) {
      const tow = places[at];
      if (tow.year === skippedYear) continue;
      const north = (tow.lat - lat) * KM_PER_DEGREE;
      const east = (tow.lon - lon) * kmPerLon;
      const down = (tow.level - own) / LIKE_DEPTH;
      for (const sum of sums) {
        const widthsSquared = (north * north + east * east) / (sum.km * sum.km) + down * down;
        if (widthsSquared > WEIGHTLESS) continue;
        const weight = exp(-widthsSquared / 2);
        sum.total += weight * values[at];
        sum.weight += weight;
      }
    }
    return sums.map(({ total, weight }) => total / weight);
  };
}

/** A grid with values on and beside water of surveyed depths, and 0 elsewhere. */
function overShelf(seabed: Seabed, valueOf: (point: LatLon, depthM: number) => number): Grid {
  const geometry = geometryOver(SURFACE_BOUNDS, SURFACE_STEP);
  const depths = buildGrid(geometry, seabed.depthAt).values;
  const around = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((col) => row * geometry.cols + col));
  const isShelf = (cell: number) => depths[cell] > 0 && depths[cell] < SURVEYED_M.most;
  return buildGrid(geometry, (point, cell) =>
    around.some((offset) => isShelf(cell + offset)) ? valueOf(point, depths[cell]) : 0,
  );
}

function encodeSurface(grid: Grid): SurveySurface {
  const { zero, step, mostSteps } = SURFACE_CODING;
  const runs: Record<string, string> = {};
  let first = 0;
  grid.values.forEach((odds, cell) => {
    const steps = odds && clamp(Math.round(odds / step), -mostSteps, mostSteps);
    if (steps) runs[first] = (runs[first] ?? "") + String.fromCharCode(zero + steps);
    else first = cell + 1;
  });
  return { ...geometryOf(grid), runs };
}
