import { type Bounds, boundsAround } from "../../geo";
import { buildGrid, geometryOver, valueAt } from "../../geo/grid";
import type { Region } from "../../geo/regions";
import { type OceanSource, openSampler } from "../sampling";
import { type Eddy, findEddies, MAX_EDDY_RADIUS_NM } from "./find";

/** The side of the altimetry's cells, in degrees. */
const CELL_STEP = 0.25;
/** The least that a range reaches to each side of its middle. A narrower one would color noise. */
const LEAST_SWING_M = 0.1;
/** The share of the water that a range holds. */
const HELD_SHARE = 0.98;

/** The shape of the sea's surface in and around a region. */
export interface HeightSurvey {
  eddies: Eddy[];
  /**
   * The heights from a deep hollow to a high hill. Its middle is today's median and not zero,
   * because a whole sea rises in summer by as much as an eddy does.
   */
  range: { low: number; high: number };
}

/** A region in whole degrees, with room around it for an eddy that lies across its border. */
function surveyArea({ bounds }: Region): Bounds {
  const corners = [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ];
  const { south, west, north, east } = boundsAround(corners, MAX_EDDY_RADIUS_NM);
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
  return { eddies: findEddies(grid), range: { low: median - swing, high: median + swing } };
}
