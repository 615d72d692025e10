import { type LatLon, latLonSchema } from "@core/geo";
import { cellAt, type Grid, valueAt } from "@core/geo/grid";
import { type BottomRater, DEPTH_BAND, measureRelief } from "@core/ocean/bottom";
import { dequantize, quantize, RATING_BAND } from "@core/ocean/layers";
import { factorFields, scoreWater } from "@core/scoring/fishScore";
import type { Species } from "@core/species";
import { z } from "zod";
import { readGrid } from "../chart/depths";

/** The median relief of surveyed bottom. Off the grid it leaves a rating neither raised nor lowered. */
const USUAL_RELIEF_M = 10;

/** A place with the depth and temperature that were measured there. */
export const soundingSchema = latLonSchema.extend({
  depth_m: z.number().min(DEPTH_BAND.min).max(DEPTH_BAND.max).nullable(),
  seabed_temp_c: z.number().nullable(),
});
type Sounding = z.infer<typeof soundingSchema>;

export interface Seabed {
  /** Zero or less on land, and NaN off the grids. */
  depthAt(point: LatLon): number;
  reliefAt(point: LatLon): number;
}

/** Reads depth grids from the recordings. Where they overlap, the first answers. */
export function readSeabed(folder: string, names = ["ocean/depth.nc"]): Seabed {
  const grids = names.map((name) => withRelief(readGrid(folder, name)));
  const gridAt = (point: LatLon) => grids.find(({ depth }) => cellAt(depth, point));
  return {
    depthAt(point) {
      const grid = gridAt(point);
      return grid ? valueAt(grid.depth, point) : NaN;
    },
    reliefAt(point) {
      const grid = gridAt(point);
      return grid ? valueAt(grid.relief, point) : USUAL_RELIEF_M;
    },
  };
}

function withRelief(depth: Grid) {
  const codes = new Uint16Array(depth.values.map((meters) => quantize(DEPTH_BAND, meters)));
  return { depth, relief: { ...depth, values: new Float32Array(measureRelief(codes, depth)) } };
}

/** A sounding's FishScore, with no current and no solunar bonus. Null is "Insufficient data". */
export function scoreSounding(
  species: Species,
  rate: BottomRater | undefined,
  seabed: Seabed,
  sounding: Sounding,
): number | null {
  const { lat, lon, depth_m: depth, seabed_temp_c: celsius } = sounding;
  const isOnSeabed = factorFields(species, "sst", depth).temperature === "seabedTemperature";
  let bottom = null;
  if (rate && depth !== null) {
    const rating = rate(quantize(DEPTH_BAND, depth), seabed.reliefAt(sounding), lat, lon);
    bottom = dequantize(RATING_BAND, quantize(RATING_BAND, rating));
  }
  const temperature = isOnSeabed ? celsius : null;
  return scoreWater(species, { temperature, depth, bottom }, "none").score;
}
