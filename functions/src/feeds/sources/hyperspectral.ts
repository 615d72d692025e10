import { type Bounds, centerOf } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { expectGrid } from "../checks";
import { FeedError } from "../failure";
import type { RealFeed } from "../feed";
import { unitsOf, unpacker, valuesOf, type Variable } from "../formats/dataset";
import { readNetcdf4 } from "../formats/netcdf4";
import { gridOf } from "../formats/plane";
import type { Host } from "../http";
import { observationFeed } from "../observations";
import { dailyFiles } from "../servers/dailyFiles";
import { indexRanges, type SourceAxes } from "../servers/opendap";
import type { FeedSettings } from "../settings";
import { inLayerUnits } from "../units";

const PASS_SOLAR_HOUR = 13;
const DEGREES_PER_HOUR = 15;
const STEP = 1 / 24;
const LATTICE: SourceAxes = {
  firstLat: 90 - STEP / 2,
  firstLon: -180 + STEP / 2,
  latStep: -STEP,
  lonStep: STEP,
};

/**
 * The water color feed. It reads PACE's apparent visible wavelength: low in blue water, high in
 * green or brown.
 */
export function hyperspectralFeed({ hosts, datasets, region }: FeedSettings): RealFeed {
  const list = dailyFiles({
    pattern: datasets.PACE,
    // A daily file has no time of its own, so it gets the time at which PACE passes the region.
    hour: Math.round(PASS_SOLAR_HOUR - centerOf(region.bounds).lon / DEGREES_PER_HOUR),
    postedHour: 33,
    read: (path, bounds) => readPace(hosts.OCEAN_COLOR, path, bounds),
  });
  const sources = [{ id: "pace", name: "NASA PACE", list }];
  return observationFeed({ layerId: "hyperspectral", sources });
}

async function readPace(host: Host, path: string, bounds: Bounds): Promise<Grid> {
  const { rows, cols } = indexRanges(LATTICE, bounds);
  const query = encodeURI(`dap4.ce=/avw${rows}${cols};/lat${rows};/lon${cols}`);
  const bytes = await host.bytes(`/${path}.dap.nc4?${query}`, { format: "NetCDF-4" });
  return expectGrid(await readNetcdf4(bytes, wavelengths), bounds, STEP);
}

function wavelengths(variable: (name: string) => Variable): Grid {
  const avw = variable("avw");
  const [lats, lons] = [variable("lat"), variable("lon")].map(valuesOf);
  // A subset's axes may lose their names, so only their lengths can show their order.
  if (avw.shape.join() !== [lats.length, lons.length].join())
    throw new FeedError("changed-grid", `avw has the shape ${avw.shape}`);
  const valueOf = unpacker(avw);
  const grid = gridOf({ lats, lons, valueAt: (row, col) => valueOf(row * lons.length + col) });
  return inLayerUnits("hyperspectral", { grid, units: unitsOf(avw) });
}
