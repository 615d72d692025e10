import type { Bounds } from "@core/geo";
import { geometryOver, type Grid } from "@core/geo/grid";
import { FeedError } from "../failure";
import type { RealFeed } from "../feed";
import { axesOfMap, unitsOf, unpacker, type Variable } from "../formats/dataset";
import { readNetcdf4 } from "../formats/netcdf4";
import { evenAxis, gridOf } from "../formats/plane";
import type { Host } from "../http";
import type { GridSource } from "../observations";
import { observationFeed } from "../observations";
import { timeInName } from "../servers/paths";
import { listKeys } from "../servers/s3";
import type { FeedSettings } from "../settings";
import { shareFiles } from "../sharing";
import { inLayerUnits } from "../units";
import { VIIRS_LATE_MS, VIIRS_STEP, viirsSources } from "./viirs";

export function chlorophyllFeed({ hosts, datasets }: FeedSettings): RealFeed {
  const sources = viirsSources(
    hosts.COASTWATCH,
    { layerId: "chlorophyll", variable: "chlor_a" },
    { "NOAA-21": datasets.NOAA21_CHLOROPHYLL, "NOAA-20": datasets.NOAA20_CHLOROPHYLL },
  );
  const granules = chlorophyllGranules(hosts.NOAA21_BUCKET, datasets.NOAA21_GRANULES);
  const fallback = { source: granules, afterMs: VIIRS_LATE_MS };
  return observationFeed({ layerId: "chlorophyll", sources, fallback });
}

/**
 * The quality flags that make a pixel a gap: land, cloud and its shadow, glint, and retrievals that
 * failed.
 */
const BAD_FLAGS = ["LAND", "CLOUD", "CLDSHDSTL", "HIGLINT", "ATMFAIL", "CHLFAIL", "NAVFAIL"];
const PIXEL_REACH = 0.6 * VIIRS_STEP;
const SHARED_GRANULES = 12;

/**
 * A source of granules (pieces of NOAA-21's passes), which are posted unmasked about ten hours
 * after each pass.
 */
function chlorophyllGranules(host: Host, folders: string): GridSource {
  const shared = shareFiles<Buffer>(SHARED_GRANULES);
  return {
    id: "noaa-21-granules",
    name: "NOAA-21 VIIRS swath",
    isFinal: true,
    list: async ({ start }) =>
      (await listKeys(host, folders, start)).map((key) => ({
        key,
        time: timeInName(key, /_s(\d{14})\d_.*\.nc$/, "yyyyMMddHHmmss"),
        async read(bounds) {
          const bytes = await shared(key, () => host.bytes(`/${key}`, { format: "NetCDF-4" }));
          return readNetcdf4(bytes, (variable) => regrid(variable, bounds));
        },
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
