import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import type { LayerId } from "@core/ocean/layers";
import { HOUR_MS } from "@core/time";
import { expectGrid, expectTime } from "../checks";
import { FeedError } from "../failure";
import type { RealFeed } from "../feed";
import { type Cycle, forecastFeed, layersAt, type StepReader } from "../forecasts";
import { axesOfMap, type Dataset, timesOf, unitsOf, unpacker, valuesOf } from "../formats/dataset";
import { gridOf } from "../formats/plane";
import type { Host } from "../http";
import {
  expectListed,
  indexRanges,
  listedBeside,
  type SourceAxes,
  threddsFile,
} from "../servers/opendap";
import { fillPattern, stepName } from "../servers/paths";
import type { FeedSettings } from "../settings";
import { inLayerUnits } from "../units";
import { levelsToRead, temperatureLayers } from "./waterColumn";

const STEP = 0.04;
const LATTICE: SourceAxes = { firstLat: 18.42, firstLon: -145.38, latStep: STEP, lonStep: STEP };
const NOWCAST_HOURS = 24;

const CYCLE: Cycle = {
  firstRunHour: 3,
  hoursBetweenRuns: 24,
  posted: { earliest: 1, latest: 4 },
  steps: { first: -21, last: 72, every: 3 },
};

/** The ocean model feed from NOAA's West Coast model. */
export function wcofsFeed({ hosts, datasets }: FeedSettings): RealFeed {
  return forecastFeed("oceanModel", CYCLE, [
    {
      id: "wcofs",
      name: "NOAA WCOFS",
      openRun: (run, bounds) => openRun(hosts.COOPS_THREDDS, datasets.WCOFS, run, bounds),
    },
  ]);
}

async function openRun(host: Host, pattern: string, run: number, bounds: Bounds) {
  // There is no f000: up to its own time a run is a nowcast of the day before.
  const pathAt = (hour: number) =>
    fillPattern(pattern, run, {
      step: hour > 0 ? stepName("f", hour) : stepName("n", hour + NOWCAST_HOURS),
    });
  const lastPath = pathAt(CYCLE.steps.last);
  expectListed(await listedBeside(host, lastPath), lastPath);

  const { rows, cols } = indexRanges(LATTICE, bounds);
  const box = rows + cols;
  const lastFile = threddsFile(host, lastPath);
  const attributes = await lastFile.attributes();
  const axes = await lastFile.asBinary(["Depth", `Latitude${box}`, `Longitude${box}`], attributes);
  const levels = levelsToRead(valuesOf(axes("Depth")));
  const gridsOf = levelReader(axes, bounds);
  const selections = [
    ...["u_eastward", "v_northward", "salt"].map((name) => `${name}[0][0]${box}`),
    `temp[0][0:1:${levels.length - 1}]${box}`,
    "time",
  ];

  const readStep: StepReader = async (hour) => {
    const reply = await threddsFile(host, pathAt(hour)).asBinary(selections, attributes);
    const time = run + hour * HOUR_MS;
    expectTime(timesOf(reply("time"))[0], time);
    return layersAt(time, {
      currents: ["u_eastward", "v_northward"].flatMap((name) => gridsOf(reply, name, "currents")),
      salinity: gridsOf(reply, "salt", "salinity"),
      ...temperatureLayers(levels, gridsOf(reply, "temp", "seabedTemperature")),
    });
  };
  return readStep;
}

/** Reads a variable as one grid per level. Steps carry no coordinates, so the run's are used. */
function levelReader(axes: Dataset, bounds: Bounds) {
  const { lats, lons } = axesOfMap(axes("Latitude"), axes("Longitude"));
  const dimensions = ["time", "Depth", ...axes("Latitude").dimensions].join();
  return (reply: Dataset, name: string, layerId: LayerId): Grid[] => {
    const variable = reply(name);
    const [, levels, rows, cols] = variable.shape;
    if (variable.dimensions.join() !== dimensions || rows !== lats.length || cols !== lons.length)
      throw new FeedError("changed-grid", `${name} is ${variable.shape} on ${variable.dimensions}`);
    const valueOf = unpacker(variable);
    return Array.from({ length: levels }, (_, level) => {
      const valueAt = (row: number, col: number) => valueOf((level * rows + row) * cols + col);
      const grid = expectGrid(gridOf({ lats, lons, valueAt }), bounds, STEP);
      return inLayerUnits(layerId, { grid, units: unitsOf(variable) });
    });
  };
}
