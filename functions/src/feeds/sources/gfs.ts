import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { HOUR_MS } from "@core/time";
import { mapKeys } from "es-toolkit/object";
import { expectGrid, expectTime } from "../checks";
import { FeedError } from "../failure";
import type { RealFeed } from "../feed";
import {
  type Cycle,
  forecastFeed,
  type ForecastSource,
  layersAt,
  type StepBands,
} from "../forecasts";
import { readGrib } from "../formats/grib";
import { gridOf, type Plane } from "../formats/plane";
import { fillPattern, stepName } from "../servers/paths";
import type { shareCrops } from "../sharing";

/**
 * The GFS schedule. A run stays the newest until it is nearly 12 hours old, so 84 hours reach to
 * now + 72.
 */
const CYCLE: Cycle = {
  firstRunHour: 0,
  hoursBetweenRuns: 6,
  posted: { earliest: 3.5, latest: 6 },
  steps: { first: 0, last: 84, every: 1 },
};

/** The same runs, to the end of the seventh day. Past 120 hours they have only every third hour. */
const OUTLOOK_CYCLE: Cycle = {
  ...CYCLE,
  steps: { first: 72, last: 180, every: 3 },
  isOutlook: true,
};

/**
 * Identifies a record in a GRIB file. A parameter's number fixes its unit. The level matters only
 * where a file has several.
 */
interface GribField {
  parameter: string;
  level?: number;
}

/** One of the Global Forecast System's models, each of which posts a GRIB file per hour. */
export interface GfsModel {
  name: string;
  pattern: string;
  /** The cell size in degrees. */
  step: number;
  fields: readonly GribField[];
  /** Sorts the fields' grids into layers. */
  toLayers(grids: Grid[]): StepBands;
  /** The ways to get a file, by source id, best first. */
  downloads: Record<string, (path: string, areas: Bounds[]) => Promise<Buffer>>;
  /** Whether its only source is a NOMADS filter, which is too slow to ask for every hour. */
  isFiltered?: boolean;
  /** Shares each file among the regions that it covers. */
  cropOf: ReturnType<typeof shareCrops>;
}

/** The feed of a model's days four to seven. It is apart, so that it never holds up the first three. */
export function gfsOutlookFeed(feedId: string, model: GfsModel): RealFeed {
  const downloads = mapKeys(model.downloads, (_, id) => `${id}-outlook`);
  return gfsFeed(feedId, { ...model, downloads }, OUTLOOK_CYCLE);
}

export function gfsFeed(feedId: string, model: GfsModel, cycle = CYCLE): RealFeed {
  const { name, pattern, step, fields, toLayers, downloads, isFiltered, cropOf } = model;
  const sources = Object.entries(downloads).map(([id, download]): ForecastSource => ({
    id,
    name,
    // A filter answers with a web page until the file is there.
    unpostedCause: isFiltered ? "wrong-format" : undefined,
    openRun: (run, bounds) => async (hour) => {
      const time = run + hour * HOUR_MS;
      const path = fillPattern(pattern, run, { step: stepName("f", hour) });
      const grids = await cropOf(`${id} ${path}`, bounds, async (areas) =>
        readFields(await download(path, areas), fields, time, areas),
      );
      return layersAt(time, toLayers(grids.map((grid) => expectGrid(grid, bounds, step))));
    },
  }));
  const steps = isFiltered ? { ...cycle.steps, every: 3 } : cycle.steps;
  return forecastFeed(feedId, { ...cycle, steps }, sources);
}

/** Reads each area's fields, in order, from a GRIB file. Throws unless it is for the given time. */
async function readFields(
  file: Buffer,
  fields: readonly GribField[],
  time: number,
  areas: Bounds[],
): Promise<Grid[][]> {
  const records = readGrib(file);
  const planes: Plane[] = [];
  for (const field of fields) {
    const record = records.find(
      ({ parameter, level }) => parameter === field.parameter && level === (field.level ?? level),
    );
    if (!record) throw new FeedError("changed-contract", `no GRIB record of ${field.parameter}`);
    expectTime(record.validTime, time);
    planes.push(await record.unpack());
  }
  return areas.map((area) => planes.map((plane) => gridOf(plane, area)));
}
