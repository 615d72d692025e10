import { type Bounds, boundsOverlap, METERS_PER_NM } from "@core/geo";
import { boundsOfGrid } from "@core/geo/grid";
import { type LayerId, NO_ECHO_DBZ } from "@core/ocean/layers";
import type { Step } from "@core/ocean/tiles";
import { HOUR_MS, localTime, startOfHour } from "@core/time";
import type { Feed, GridProduct } from "@functions/feeds/feed";
import type { Slice } from "@functions/feeds/formats/dataset";
import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { cropGrid, mapGrid } from "@functions/feeds/formats/plane";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { forecastSpan, latestScans, localFeed } from "./localFeed";

const toKnots = (metersPerSecond: number) => (metersPerSecond * 3600) / METERS_PER_NM;
const toDepth = (elevation: number) => (elevation < 0 ? -elevation : NaN);
const toEcho = (dbz: number) => Math.max(NO_ECHO_DBZ, dbz);

/** Feeds that replay a folder of NetCDF grids as if they were new, each named by its real date. */
export function recordedFeeds(folder: string, start: number): Feed[] {
  const span = forecastSpan(start);

  function replay(
    id: string,
    choose: (read: ReadRecording, time: number) => [dated: Slice[], GridProduct["layers"]],
  ): Feed {
    const times = (now: number) =>
      id === "radar" ? latestScans(start, now, 1) : [start - 6 * HOUR_MS];
    return localFeed(id, times, ({ bounds }, time) => {
      const [[first], layers] = choose(recordingsOver(bounds, folder), time);
      return first ? { source: sourceOf(first), layers } : null;
    });
  }

  const gridFeed = (id: LayerId, choose: (read: ReadRecording) => Slice[]) =>
    replay(id, (read, time) => {
      const chosen = choose(read).slice(0, 1);
      return [chosen, { [id]: stepsFrom(time, [chosen]) }];
    });

  return [
    gridFeed("sst", (read) => read("sst.nc", "sst").reverse()),
    gridFeed("chlorophyll", (read) => clearestFirst(read("chlorophyll.nc", "chlor_a"))),
    gridFeed("clarity", (read) => clearestFirst(read("kd490.nc", "kd_490"))),
    gridFeed("radar", (read) => read("radar.nc", "reflectivity", toEcho)),
    gridFeed("depth", (read) =>
      ["depth.nc", "depth-west.nc"].flatMap((file) => read(file, "elevation", toDepth)),
    ),
    replay("wind", (read) => {
      const [east, north] = ["u10", "v10"].map((name) => read("wind.nc", name, toKnots));
      const noGusts = read("wind.nc", "u10", () => NaN);
      return [east, { wind: stepsFrom(span.start, [east, north, noGusts]) }];
    }),
    replay("waves", (read) => {
      const trains = ["wave", "wind_wave", "swell"].map((train) =>
        ["height", "period", "direction"].map((band) => read("waves.nc", `${train}_${band}`)),
      );
      const [waves, windWaves, swell] = trains.map((bands) => stepsFrom(span.start, bands));
      return [trains[0][0], { waves, windWaves, swell }];
    }),
    replay("currents", (read) => {
      const bands = ["u", "v"].map((name) => read("currents.nc", name, toKnots));
      // It lasts only two days, and those ahead are of more use than the one behind.
      return [bands[0], { currents: stepsFrom(startOfHour(start), bands) }];
    }),
    replay("oceanModel", (read) => {
      const [celsius, salinity] = ["temperature", "salinity"].map((name) =>
        read("ocean_3d.nc", name),
      );
      // Its single step has to stand for the whole forecast.
      const held = (slices: Slice[], meters: number) =>
        [span.start, span.end].flatMap((time) =>
          stepsFrom(time, [slices.filter(({ depth }) => depth === meters)]),
        );
      const [temperature100, temperature200] = [held(celsius, 100), held(celsius, 200)];
      return [celsius, { salinity: held(salinity, 0), temperature100, temperature200 }];
    }),
  ];
}

function sourceOf({ time }: Slice): string {
  return time ? `Recording of ${localTime(time, "utc").toFormat("LLL d, yyyy")}` : "Recording";
}

/** Shifts the recorded steps, given band by band, so that the first falls at a time. */
function stepsFrom(first: number, bands: Slice[][]): Step[] {
  const times = bands[0].map(({ time = 0 }) => time);
  return times.map((time, step) => ({
    time: first + time - times[0],
    bands: bands.map((slices) => slices[step].grid),
  }));
}

function clearestFirst(passes: Slice[]): Slice[] {
  const gapsIn = ({ grid }: Slice) => grid.values.filter(Number.isNaN).length;
  return passes.sort((a, b) => gapsIn(a) - gapsIn(b));
}

export type ReadRecording = ReturnType<typeof recordingsOver>;

/** Reads a variable's grids, cropped to an area. There are none if the file is absent or lies elsewhere. */
function recordingsOver(bounds: Bounds, folder: string) {
  // A file that was cut for the next region up or down the coast still reaches over the border.
  const interior = { ...bounds, south: bounds.south + 1, north: bounds.north - 1 };

  return (name: string, variable: string, convert = (value: number) => value): Slice[] => {
    const file = path.join(folder, name);
    return (existsSync(file) ? readNetcdf(readFileSync(file), variable) : [])
      .filter(({ grid }) => boundsOverlap(boundsOfGrid(grid), interior))
      .map((slice) => ({ ...slice, grid: mapGrid(cropGrid(slice.grid, bounds), convert) }));
  };
}
