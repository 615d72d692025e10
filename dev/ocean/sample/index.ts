import { type Bounds, boundsContain, type LatLon } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { type LayerId, layerReaches } from "@core/ocean/layers";
import { LIGHTNING_WINDOW_MS } from "@core/ocean/storms";
import { HOUR_MS } from "@core/time";
import { PASS_AGES, SAMPLE_SOURCE } from "@dev/ocean/landmarks";
import { latestScans, localFeed } from "@dev/ocean/localFeed";
import type { Feed } from "@functions/feeds/feed";
import { depthM, SATELLITE_STEP } from "./coast";
import {
  CURRENTS,
  INTERIOR,
  type Model,
  runModel,
  SEAS,
  WAVE_OUTLOOK,
  WIND,
  WIND_OUTLOOK,
} from "./forecasts";
import { heightOfSea } from "./flow";
import { cloudsOver, radarScan, strikesIn } from "./sky";
import { gridAtSea, stepIn } from "./survey";
import { waterAt } from "./water";

type Field = (point: LatLon, hours: number) => number;
type GridMaker = (bounds: Bounds, hours: number) => Grid;

const SCANS_PER_HOUR = 12;

const celsius: Field = (point, hours) => waterAt("celsius", point, hours);
const chlorophyll: Field = (point, hours) => waterAt("chlorophyll", point, hours);
const attenuation: Field = (point, hours) => 0.02 + 0.08 * chlorophyll(point, hours) ** 0.67;
const wavelength: Field = (point, hours) => 492 + 42 * Math.log10(chlorophyll(point, hours));

/**
 * The feeds of a sample summer ocean. Its times count from a start, and it looks the same whenever
 * that is.
 */
export function sampleFeeds(start: number): Feed[] {
  const hoursAgo = (ages: number[]) => () => ages.map((age) => start - age * HOUR_MS);

  const gridFeed = (id: LayerId, times: (now: number) => number[], makeGrid: GridMaker) =>
    localFeed(id, times, (region, time) => {
      if (!layerReaches(id, region)) return null;
      const grid = makeGrid(region.bounds, (time - start) / HOUR_MS);
      return { source: SAMPLE_SOURCE, layers: { [id]: [{ time, bands: [grid] }] } };
    });

  const forecast = (id: string, age: number, ...models: Model[]) =>
    localFeed(id, hoursAgo([age]), ({ bounds }) => ({
      source: SAMPLE_SOURCE,
      layers: Object.assign({}, ...models.map((model) => runModel(model, bounds, start))),
    }));

  return [
    gridFeed("sst", hoursAgo(PASS_AGES.sst), throughCloud(SATELLITE_STEP, celsius)),
    gridFeed("sstAnalysis", hoursAgo([26]), whole(0.04, celsius)),
    gridFeed("chlorophyll", hoursAgo(PASS_AGES.color), throughCloud(SATELLITE_STEP, chlorophyll)),
    gridFeed(
      "clarity",
      hoursAgo(PASS_AGES.color.slice(-1)),
      throughCloud(SATELLITE_STEP, attenuation),
    ),
    gridFeed("hyperspectral", hoursAgo(PASS_AGES.color.slice(-1)), throughCloud(0.04, wavelength)),
    gridFeed("seaHeight", hoursAgo([26]), whole(0.25, (point) => heightOfSea(point) / 200)),
    forecast("wind", 5, WIND),
    forecast("waves", 5, SEAS),
    forecast("windOutlook", 5, WIND_OUTLOOK),
    forecast("waveOutlook", 5, WAVE_OUTLOOK),
    forecast("oceanModel", 11, CURRENTS, INTERIOR),
    gridFeed("depth", hoursAgo([0]), whole(SATELLITE_STEP, depthM)),
    gridFeed("radar", (now) => latestScans(start, now, SCANS_PER_HOUR), radarScan),
    lightningFeed(start),
  ];
}

function whole(step: number, field: Field): GridMaker {
  return (bounds, hours) => gridAtSea(bounds, stepIn(bounds, step), (point) => field(point, hours));
}

function throughCloud(step: number, field: Field): GridMaker {
  return (bounds, hours) => {
    const isCloudy = cloudsOver(bounds, hours);
    return gridAtSea(bounds, stepIn(bounds, step), (point) => (isCloudy(point) ? NaN : field(point, hours)));
  };
}

function lightningFeed(start: number): Feed {
  return {
    id: "lightning",
    async *read({ region, now, stored }) {
      if (!layerReaches("lightning", region)) return;
      const ends = stored.map(({ sourceTime }) => sourceTime);
      const watched = { start: Math.max(now - LIGHTNING_WINDOW_MS, ...ends), end: now };
      const strikes = strikesIn(watched, start).filter((at) => boundsContain(region.bounds, at));
      const key = new Date(now).toISOString();
      yield { key, source: SAMPLE_SOURCE, sourceTime: now, lightning: { watched, strikes } };
    },
  };
}
