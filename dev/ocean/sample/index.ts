import { boundsContain, type LatLon } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import type { Region } from "@core/geo/regions";
import { type LayerId, layerReaches } from "@core/ocean/layers";
import { LIGHTNING_WINDOW_MS } from "@core/ocean/storms";
import { HOUR_MS } from "@core/time";
import { PASS_AGES, SAMPLE_SOURCE } from "@dev/ocean/landmarks";
import { latestScans, localFeed } from "@dev/ocean/localFeed";
import type { Feed } from "@functions/feeds/feed";
import { seaHeightM } from "./flow";
import {
  CURRENTS,
  INTERIOR,
  type Model,
  runModelIn,
  SEAS,
  WAVE_OUTLOOK,
  WIND,
  WIND_OUTLOOK,
} from "./forecasts";
import { depthM } from "./seabed";
import { alignedCells, cellsOver, isNorthwest, SATELLITE_STEP } from "./sheets";
import { cloudsOver, radarScan, strikesIn } from "./sky";
import { gridAtSea } from "./survey";
import { waterAt } from "./water";

type Field = (point: LatLon, hours: number) => number;
type GridMaker = (region: Region, hours: number) => Grid;

const SCANS_PER_HOUR = 12;

const celsius: Field = (point, hours) => waterAt("celsius", point, hours);
const chlorophyll: Field = (point, hours) => waterAt("chlorophyll", point, hours);
const attenuation: Field = (point, hours) => 0.02 + 0.08 * chlorophyll(point, hours) ** 0.67;
const wavelength: Field = (point, hours) => 492 + 42 * Math.log10(chlorophyll(point, hours));
const depth: Field = (point) => depthM(point);

/**
 * The feeds of a sample summer ocean. Its times count from a start, and it looks the same whenever
 * that is.
 */
export function sampleFeeds(start: number): Feed[] {
  const hoursAgo = (ages: number[]) => () => ages.map((age) => start - age * HOUR_MS);

  const gridFeed = (id: LayerId, times: (now: number) => number[], makeGrid: GridMaker) =>
    localFeed(
      id,
      (now, region) => {
        if (!layerReaches(id, region)) return [];
        return isNorthwest(region) ? times(now) : times(now).slice(-1);
      },
      async (region, time) => ({
        source: SAMPLE_SOURCE,
        layers: { [id]: [{ time, bands: [makeGrid(region, (time - start) / HOUR_MS)] }] },
      }),
    );

  const forecast = (id: string, age: number, ...models: Model[]) =>
    localFeed(id, hoursAgo([age]), async (region) => {
      const runs = models.map((model) => runModelIn(region, model, start));
      return { source: SAMPLE_SOURCE, layers: Object.assign({}, ...runs) };
    });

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
    gridFeed("seaHeight", hoursAgo(PASS_AGES.seaHeight), altimetry),
    forecast("wind", 5, WIND),
    forecast("waves", 5, SEAS),
    forecast("windOutlook", 5, WIND_OUTLOOK),
    forecast("waveOutlook", 5, WAVE_OUTLOOK),
    forecast("oceanModel", 11, CURRENTS, INTERIOR),
    gridFeed("depth", hoursAgo([0]), whole(SATELLITE_STEP, depth)),
    gridFeed("radar", (now) => latestScans(start, now, SCANS_PER_HOUR), radarScan),
    lightningFeed(start),
  ];
}

function whole(step: number, field: Field): GridMaker {
  return (region, hours) => {
    const cells = cellsOver(region, step);
    return gridAtSea(cells.bounds, cells.step, (point) => field(point, hours));
  };
}

function altimetry(region: Region): Grid {
  const { bounds, step } = alignedCells(region.bounds, 0.25);
  return gridAtSea(bounds, step, seaHeightM);
}

function throughCloud(step: number, field: Field): GridMaker {
  return (region, hours) => {
    const isCloudy = cloudsOver(region, hours);
    return whole(step, (point) => (isCloudy(point) ? NaN : field(point, hours)))(region, hours);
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
