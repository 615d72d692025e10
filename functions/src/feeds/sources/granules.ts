import { type Bounds, boundsContain, centerOf } from "@core/geo";
import { geometryOver, type Grid } from "@core/geo/grid";
import type { Region } from "@core/geo/regions";
import { memoize } from "es-toolkit/function";
import { FeedError } from "../failure";
import { axesOfMap, unitsOf, unpacker, type Variable } from "../formats/dataset";
import { readNetcdf4 } from "../formats/netcdf4";
import { evenAxis, gridOf } from "../formats/plane";
import type { GridSource } from "../observations";
import { timeInName } from "../servers/paths";
import { listKeys } from "../servers/s3";
import type { FeedSettings } from "../settings";
import { shareCrops } from "../sharing";
import { inLayerUnits } from "../units";
import { VIIRS_STEP } from "./color";

/**
 * The quality flags that make a pixel a gap: land, cloud and its shadow, glint, and retrievals that
 * failed.
 */
const BAD_FLAGS = ["LAND", "CLOUD", "CLDSHDSTL", "HIGLINT", "ATMFAIL", "CHLFAIL", "NAVFAIL"];
const PIXEL_REACH = 0.6 * VIIRS_STEP;
/** Roughly the waters for which NOAA is known to post granules. */
const POSTED_AREA: Bounds = { south: 30, west: -135, north: 50, east: -115 };

const hasGranules = ({ bounds }: Region) => boundsContain(POSTED_AREA, centerOf(bounds));

/**
 * A source of granules (pieces of NOAA-21's passes), which are posted unmasked about ten hours
 * after each pass. Null for a region that has none.
 */
export function chlorophyllGranules(settings: FeedSettings): GridSource | null {
  const { hosts, datasets, region, regions, share } = settings;
  if (!hasGranules(region)) return null;
  const host = hosts.NOAA21_BUCKET;
  const cropOf = shareCrops(share, regions.filter(hasGranules));

  async function readGranule(key: string, areas: Bounds[]) {
    return readNetcdf4(await host.bytes(`/${key}`, { format: "NetCDF-4" }), (variable) => {
      const decoded = memoize(variable);
      return areas.map((area) => regrid(decoded, area));
    });
  }
  return {
    id: "noaa-21-granules",
    name: "NOAA-21 VIIRS swath",
    isFinal: true,
    list: async ({ start }) =>
      (await listKeys(host, datasets.NOAA21_GRANULES, start)).map((key) => ({
        key,
        time: timeInName(key, /_s(\d{14})\d_.*\.nc$/, "yyyyMMddHHmmss"),
        read: (bounds) => cropOf(key, bounds, (areas) => readGranule(key, areas)),
      })),
  };
}

/**
 * Resamples a granule, which is a Mercator map with unevenly spaced rows, onto our grid. Each cell
 * takes the value of the nearest pixel, or is a gap if none is near.
 */
function regrid(variable: (name: string) => Variable, bounds: Bounds): Grid | null {
  const { south, west, rows, cols } = geometryOver(bounds, VIIRS_STEP);
  const lats = evenAxis(south, VIIRS_STEP, rows);
  const lons = evenAxis(west, VIIRS_STEP, cols);
  const axes = axesOfMap(variable("latitude"), variable("longitude"));
  if (axes.lons[1] - axes.lons[0] > 2 * PIXEL_REACH)
    throw new FeedError("changed-grid", "the granule's pixels are wider than our cells");
  const pixelRows = lats.map((lat) => nearest(axes.lats, lat));
  const pixelCols = lons.map((lon) => nearest(axes.lons, lon));
  if ([pixelRows, pixelCols].some((pixels) => pixels.every((pixel) => pixel < 0))) return null;

  const chlorophyll = variable("chlor_a");
  const valueOf = unpacker(chlorophyll);
  const flags = variable("l2_flags");
  const badBits = bitsOf(flags, BAD_FLAGS);
  const valueAt = (row: number, col: number) => {
    if (pixelRows[row] < 0 || pixelCols[col] < 0) return NaN;
    const pixel = pixelRows[row] * axes.lons.length + pixelCols[col];
    return flags.raw[pixel] & badBits ? NaN : valueOf(pixel);
  };
  const grid = gridOf({ lats, lons, valueAt });
  return inLayerUnits("chlorophyll", { grid, units: unitsOf(chlorophyll) });
}

/** The index of the nearest coordinate, or −1 beyond the ends of the axis. */
function nearest(axis: number[], coordinate: number): number {
  let best = -1;
  let distance = PIXEL_REACH;
  for (let index = 0; index < axis.length; index++) {
    if (Math.abs(axis[index] - coordinate) >= distance) continue;
    best = index;
    distance = Math.abs(axis[index] - coordinate);
  }
  return best;
}

function bitsOf({ attributes }: Variable, names: string[]): number {
  const meanings = String(attributes.flag_meanings).split(" ");
  return names.reduce((bits, name) => {
    const mask = attributes.flag_masks?.[meanings.indexOf(name)];
    if (typeof mask !== "number") throw new FeedError("changed-contract", `no flag means ${name}`);
    return bits | mask;
  }, 0);
}
