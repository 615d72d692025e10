import { KNOTS_PER_MPS } from "@core/geo";
import { type LayerId, NO_ECHO_DBZ } from "@core/ocean/layers";
import type { Step } from "@core/ocean/tiles";
import { HOUR_MS, localTime, type Span, startOfHour } from "@core/time";
import { forecastSpan, latestScans, localFeed } from "@dev/ocean/localFeed";
import type { Feed, GridProduct } from "@functions/feeds/feed";
import type { Slice } from "@functions/feeds/formats/dataset";
import { openFolder, type ReadRecording } from "./folder";

const toKnots = (metersPerSecond: number) => metersPerSecond * KNOTS_PER_MPS;
const toDepth = (elevation: number) => (elevation < 0 ? -elevation : NaN);
const toEcho = (dbz: number) => Math.max(NO_ECHO_DBZ, dbz);

/** Feeds that replay a folder of recorded grids as if they were new, each named by its real date. */
export function recordedFeeds(folder: string, start: number): Feed[] {
  const recordingsOver = openFolder(folder);
  const span = forecastSpan(start);

  function replay(
    id: string,
    choose: (read: ReadRecording, time: number) => Promise<[dated: Slice[], GridProduct["layers"]]>,
  ): Feed {
    const times = (now: number) =>
      id === "radar" ? latestScans(start, now, 1) : [start - 6 * HOUR_MS];
    return localFeed(id, times, async ({ bounds }, time) => {
      const [[first], layers] = await choose(recordingsOver(bounds), time);
      return first ? { source: sourceOf(first), layers } : null;
    });
  }

  const gridFeed = (id: LayerId, choose: (read: ReadRecording) => Promise<Slice[]>) =>
    replay(id, async (read, time) => {
      const chosen = (await choose(read)).slice(0, 1);
      return [chosen, { [id]: chosen.map(({ grid }) => ({ time, bands: [grid] })) }];
    });

  return [
    gridFeed("sst", async (read) => (await read("sst", "sst")).reverse()),
    gridFeed("sstAnalysis", (read) => read("modelFields", "sst")),
    gridFeed("chlorophyll", (read) => read("chlorophyll", "chlor_a").then(clearestFirst)),
    gridFeed("clarity", (read) => read("clarity", "kd_490").then(clearestFirst)),
    gridFeed("radar", (read) => read("radar", "reflectivity", toEcho)),
    gridFeed("depth", (read) => read("depth", "elevation", toDepth)),
    replay("wind", async (read) => {
      const bands = await Promise.all(["u10", "v10"].map((name) => read("wind", name, toKnots)));
      const noGusts = await read("wind", "u10", () => NaN);
      return [bands[0], { wind: stepsOver(span, [...bands, noGusts]) }];
    }),
    replay("waves", async (read) => {
      const bandsOf = (train: string) =>
        ["height", "period", "direction"].map((band) => read("waves", `${train}_${band}`));
      const trains = await Promise.all(
        ["wave", "wind_wave", "swell"].map((train) => Promise.all(bandsOf(train))),
      );
      const [waves, windWaves, swell] = trains.map((bands) => stepsOver(span, bands));
      return [trains[0][0], { waves, windWaves, swell }];
    }),
    replay("currents", async (read) => {
      const bands = await Promise.all(["u", "v"].map((name) => read("currents", name, toKnots)));
      // It lasts two days at most, and those ahead are of more use than the one behind.
      return [bands[0], { currents: stepsOver({ ...span, start: startOfHour(start) }, bands) }];
    }),
    replay("oceanModel", async (read) => {
      const stepsAt = (slices: Slice[], meters?: number) =>
        stepsOver(span, [slices.filter(({ depth }) => depth === meters)]);
      const celsius = await read("interior", "temperature");
      if (celsius.length > 0) {
        const salinity = stepsAt(await read("interior", "salinity"), 0);
        const [temperature100, temperature200] = [stepsAt(celsius, 100), stepsAt(celsius, 200)];
        return [celsius, { salinity, temperature100, temperature200 }];
      }
      const seabed = await read("modelFields", "bottom_temperature");
      const salinity = stepsAt(await read("modelFields", "salinity"));
      return [seabed, { salinity, seabedTemperature: stepsAt(seabed) }];
    }),
  ];
}

function sourceOf({ time }: Slice): string {
  return time ? `Recording of ${localTime(time, "utc").toFormat("LLL d, yyyy")}` : "Recording";
}

/** Shifts the recorded steps, given band by band, to the start of a span. A lone step stands for all of it. */
function stepsOver({ start, end }: Span, bands: Slice[][]): Step[] {
  const times = bands[0].map(({ time = 0 }) => time);
  const steps = times.map((time, step) => ({
    time: start + time - times[0],
    bands: bands.map((slices) => slices[step].grid),
  }));
  return steps.length === 1 ? [steps[0], { ...steps[0], time: end }] : steps;
}

function clearestFirst(passes: Slice[]): Slice[] {
  const gapsIn = ({ grid }: Slice) => grid.values.filter(Number.isNaN).length;
  return passes.sort((a, b) => gapsIn(a) - gapsIn(b));
}
