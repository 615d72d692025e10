import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import type { LayerId } from "@core/ocean/layers";
import type { Step } from "@core/ocean/tiles";
import { DAY_MS, HOUR_MS } from "@core/time";
import { range } from "es-toolkit/math";
import { expectGrid } from "../checks";
import { FeedError } from "../failure";
import type { RealFeed } from "../feed";
import { type Cycle, forecastFeed, layersAt, type StepBands, type StepReader } from "../forecasts";
import { type Dataset, type Slice, slicesOf } from "../formats/dataset";
import type { Host } from "../http";
import { coverageOf } from "../plausibility";
import { readSubset } from "../servers/ncss";
import { expectListed, listedBeside } from "../servers/opendap";
import { fillPattern } from "../servers/paths";
import type { FeedSettings } from "../settings";
import { inLayerUnits } from "../units";
import { levelsToRead, temperatureLayers } from "./waterColumn";

const LAT_STEP = 0.04;
const LON_STEP = 0.08;
const CURRENTS = ["water_u", "water_v"];
const CURRENTS_STEP_MS = 3 * HOUR_MS;

/**
 * A run arrives about a day late and stays the newest for another, so 120 hours reach to now + 72.
 * The water column is read once a day, since every level of it has to be sent.
 */
const CYCLE: Cycle = {
  firstRunHour: 12,
  hoursBetweenRuns: 24,
  posted: { earliest: 6, latest: 36 },
  steps: { first: 0, last: 120, every: 24 },
  leastHours: 48,
};

/** The ocean model feed from the Navy's global model, which the HYCOM consortium serves. */
export function espcFeed({ hosts, datasets }: FeedSettings): RealFeed {
  async function openRun(run: number, bounds: Bounds): Promise<StepReader> {
    const flowPath = await findRun(hosts.HYCOM_THREDDS, datasets.ESPC, "uv3z", run);
    const waterPath = await findRun(hosts.HYCOM_THREDDS, datasets.ESPC, "ts3z", run);

    return async (hour) => {
      const end = run + hour * HOUR_MS;
      const start = Math.max(run, end - DAY_MS + CURRENTS_STEP_MS);
      const surface = { variables: CURRENTS, bounds, span: { start, end }, depth: 0 };
      const flow = await readSubset(hosts.HYCOM_SUBSETS, flowPath, surface);
      const currents = currentsIn(flow, range(start, end + 1, CURRENTS_STEP_MS), bounds);

      const column = { variables: ["water_temp", "salinity"], bounds, span: { start: end, end } };
      const water = await readSubset(hosts.HYCOM_SUBSETS, waterPath, column);
      return { currents, ...layersAt(end, columnIn(water, end, bounds)) };
    };
  }
  return forecastFeed("oceanModel", CYCLE, [{ id: "espc", name: "US Navy ESPC", openRun }]);
}

/**
 * The path of one set of a run. Throws if the catalog shows that it is not posted. The catalog only
 * saves a request for data, so it is believed only if it lists a run of the week before.
 */
async function findRun(host: Host, pattern: string, set: string, run: number): Promise<string> {
  const [path, ...earlier] = range(8).map((days) =>
    fillPattern(pattern, run - days * DAY_MS, { set }),
  );
  const listed = await listedBeside(host, path).catch((): string[] => []);
  if (earlier.some((other) => listed.includes(other))) expectListed(listed, path);
  return path;
}

/** Pairs the two components by time, since each has its own time axis. */
function currentsIn(reply: Dataset, times: number[], bounds: Bounds): Step[] {
  const components = CURRENTS.map((name) => slicesOf(reply, name));
  return times.map((time) => ({
    time,
    bands: components.map((slices) => layerGrid("currents", levelsAt(slices, time)[0], bounds)),
  }));
}

function columnIn(reply: Dataset, time: number, bounds: Bounds): StepBands {
  const [salinity] = levelsAt(slicesOf(reply, "salinity"), time);
  const temperatures = levelsAt(slicesOf(reply, "water_temp"), time);
  const levels = levelsToRead(temperatures.map(({ depth = NaN }) => depth));
  const grids = levels.map((_, at) => layerGrid("seabedTemperature", temperatures[at], bounds));
  return {
    salinity: [layerGrid("salinity", salinity, bounds)],
    ...temperatureLayers(levels, grids),
  };
}

/** A step's levels from the surface down. An unfinished run leaves a step out, or blank. */
function levelsAt(slices: Slice[], time: number): Slice[] {
  const levels = slices.filter((slice) => slice.time === time);
  if (levels.length === 0 || coverageOf(levels[0].grid) === 0)
    throw new FeedError("not-found", `the run has no step at ${new Date(time).toJSON()}`);
  if (levels[0].depth)
    throw new FeedError("changed-grid", `the top level is at ${levels[0].depth} m`);
  return levels;
}

function layerGrid(layerId: LayerId, slice: Slice, bounds: Bounds): Grid {
  return expectGrid(inLayerUnits(layerId, slice), bounds, LAT_STEP, LON_STEP);
}
