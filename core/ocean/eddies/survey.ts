import { LRUCache } from "lru-cache";
import { type Bounds, boundsAround } from "../../geo";
import { buildGrid, geometryOver, valueAt } from "../../geo/grid";
import type { Region } from "../../geo/regions";
import { framesAt, isPassCurrent, type OceanSource, openSampler } from "../sampling";
import { frameId } from "../tiles";
import { type Eddy, findEddies, MAX_EDDY_RADIUS_NM } from "./find";

/** The side of the altimetry's cells, in degrees. */
const CELL_STEP = 0.25;
/** The least that a range reaches to each side of its middle. A narrower one would color noise. */
const LEAST_SWING_M = 0.1;
/** The share of the water that a range holds. */
const HELD_SHARE = 0.995;
/** Room for an eddy that lies across a region's border, or in sight just beyond it. */
const MARGIN_NM = 1.5 * MAX_EDDY_RADIUS_NM;

/** The shape of the sea's surface in and around a region. */
export interface HeightSurvey {
  eddies: Eddy[];
  /**
   * The heights from a deep hollow to a high hill. Its middle is today's median and not zero,
   * because a whole sea rises in summer by as much as an eddy does.
   */
  range: { low: number; high: number };
}

/** A map asks again whenever any tile arrives, and the heights change once a day. */
const recentSurveys = new LRUCache<string, HeightSurvey>({ max: 4 });

/** A region and its margin in whole degrees, so that its cells are the altimetry's own. */
function surveyArea({ bounds }: Region): Bounds {
  const corners = [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ];
  const { south, west, north, east } = boundsAround(corners, MARGIN_NM);
  return {
    south: Math.round(south),
    west: Math.round(west),
    north: Math.round(north),
    east: Math.round(east),
  };
}

/**
 * Surveys a whole region, so that the map, the readout and a report agree on its eddies. Null with
 * no heights.
 */
export async function surveyHeights(
  ocean: OceanSource,
  region: Region,
  now: number,
): Promise<HeightSurvey | null> {
  const area = surveyArea(region);
  const span = { start: now, end: now };
  const sampler = await openSampler(ocean, { fields: ["seaHeight"], area, span, now });
  const key = keyOf(ocean, region, now);
  const known = recentSurveys.get(key);
  if (known) return known;

  const grid = buildGrid(
    geometryOver(area, CELL_STEP),
    (center) => sampler.sample("seaHeight", center, now).value ?? NaN,
  );
  const own = buildGrid(geometryOver(region.bounds, CELL_STEP), (center) => valueAt(grid, center));
  const heights = own.values.filter((height) => !Number.isNaN(height)).sort();
  if (heights.length === 0) return null;

  const median = heights[Math.floor(heights.length / 2)];
  const swings = heights.map((height) => Math.abs(height - median)).sort();
  const swing = Math.max(LEAST_SWING_M, swings[Math.floor(HELD_SHARE * swings.length)]);
  const survey = { eddies: findEddies(grid), range: { low: median - swing, high: median + swing } };
  if (sampler.unloaded.length === 0) recentSurveys.set(key, survey);
  return survey;
}

/** Names the heights that a survey reads: its frames, and the passes in them that are current. */
function keyOf({ frames }: OceanSource, region: Region, now: number): string {
  const contents = framesAt(frames, "seaHeight", now, now).map((frame) => [
    frameId(frame),
    frame.form === "mosaic" && frame.passes.filter(({ time }) => isPassCurrent(time, now)).length,
  ]);
  return [region.id, ...contents].join();
}
