import { keysOf, tabulate } from "@core/collections";
import { boundsContain, type LatLon } from "@core/geo";
import { buildGrid, geometryOver, type Grid } from "@core/grid";
import { type LayerId, LAYERS } from "@core/layers";
import type { Region } from "@core/regions";
import { HOUR_MS, MINUTE_MS, startOfHour } from "@core/time";
import type { FeedId } from "@dev/ocean/feedNames";
import { CLEAR_WATER, PASS_AGES, SAMPLE_SOURCE } from "@dev/ocean/landmarks";
import { latestScans, localFeed } from "@dev/ocean/localFeed";
import type { Feed } from "@functions/feeds/feed";
import { LIGHTNING_WINDOW_MS } from "@functions/tiles/lightning";
import { depthM, SATELLITE_STEP } from "./coast";
import { steadyCurrent } from "./flow";
import { cloudsOver, radarScan, strikesIn } from "./sky";
import { gridAtSea, survey } from "./survey";
import { celsiusAtDepth, waterAt } from "./water";
import { weatherAt } from "./weather";

/** Half a day more than the slider needs, for a stack that is left running. */
const FORECAST_HOURS = { first: -24, last: 84 };
const DEEPEST_SEABED_M = 500;

/** A summer ocean whose times count from a start, and which is the same whenever that is. */
export function sampleFeeds(start: number): Feed[] {
  const hoursAt = (time: number) => (time - start) / HOUR_MS;
  const hoursAgo = (ages: number[]) => () => ages.map((age) => start - age * HOUR_MS);

  const single = (
    id: FeedId & LayerId,
    times: (now: number) => number[],
    gridOf: (region: Region, hours: number) => Grid,
  ) =>
    localFeed(id, times, (region, time) => ({
      source: SAMPLE_SOURCE,
      layers: { [id]: [{ time, bands: [gridOf(region, hoursAt(time))] }] },
    }));

  const passes = (
    id: FeedId & LayerId,
    ages: number[],
    step: number,
    valueAt: (point: LatLon, hours: number) => number,
  ) =>
    single(id, hoursAgo(ages), ({ bounds }, hours) => {
      const isCloudy = cloudsOver(bounds, hours);
      return gridAtSea(bounds, step, (point) => (isCloudy(point) ? NaN : valueAt(point, hours)));
    });

  function forecast<L extends LayerId>(
    region: Region,
    { step, everyHours }: { step: number; everyHours: number },
    bandsAt: (point: LatLon, hours: number) => Record<L, number[]>,
  ) {
    const { first, last } = FORECAST_HOURS;
    const steps = Array.from({ length: (last - first) / everyHours + 1 }, (_, index) => {
      const hours = first + index * everyHours;
      const gridOf = survey(region.bounds, step, (point) => bandsAt(point, hours));
      return { time: startOfHour(start) + hours * HOUR_MS, gridOf };
    });
    return tabulate(keysOf(bandsAt(CLEAR_WATER, 0)), (layerId) =>
      steps.map(({ time, gridOf }) => ({
        time,
        bands: LAYERS[layerId].bands.map((_, band) => gridOf((bands) => bands[layerId][band])),
      })),
    );
  }

  const WEATHER = { step: 0.25, everyHours: 3 };
  return [
    passes("sst", PASS_AGES.sst, SATELLITE_STEP, celsiusAt),
    passes("chlorophyll", PASS_AGES.color, SATELLITE_STEP, chlorophyllAt),
    passes("clarity", PASS_AGES.color, SATELLITE_STEP, attenuation),
    passes("hyperspectral", PASS_AGES.color, 0.04, apparentWavelength),
    single("sstAnalysis", hoursAgo([26]), (region, hours) =>
      gridAtSea(region.bounds, 0.04, (point) => celsiusAt(point, hours)),
    ),
    single("depth", hoursAgo([0]), (region) => gridAtSea(region.bounds, SATELLITE_STEP, depthM)),
    localFeed("wind", hoursAgo([5]), (region) => ({
      source: SAMPLE_SOURCE,
      layers: forecast(region, WEATHER, (point, hours) => ({ wind: weatherAt(point, hours).wind })),
    })),
    localFeed("waves", hoursAgo([5]), (region) => ({
      source: SAMPLE_SOURCE,
      layers: forecast(region, WEATHER, (point, hours) => {
        const { waves, windWaves, swell } = weatherAt(point, hours);
        return { waves, windWaves, swell };
      }),
    })),
    localFeed("oceanModel", hoursAgo([11]), (region) => ({
      source: SAMPLE_SOURCE,
      layers: {
        ...forecast(region, { step: 0.1, everyHours: 12 }, currentsAt),
        ...forecast(region, { step: 0.05, everyHours: 108 }, interiorAt),
      },
    })),
    single(
      "radar",
      (now) => latestScans(start, now, 12),
      (region, hours) => buildGrid(geometryOver(region.bounds, 1 / 30), radarScan(hours)),
    ),
    lightningFeed(start),
  ];
}

const celsiusAt = (point: LatLon, hours: number) => waterAt("celsius", point, hours);
const chlorophyllAt = (point: LatLon, hours: number) => waterAt("chlorophyll", point, hours);
const attenuation = (point: LatLon, hours: number) =>
  0.02 + 0.08 * chlorophyllAt(point, hours) ** 0.67;
const apparentWavelength = (point: LatLon, hours: number) =>
  492 + 42 * Math.log10(chlorophyllAt(point, hours));

function currentsAt(point: LatLon, hours: number) {
  const { wind } = weatherAt(point, hours);
  return { currents: steadyCurrent(point).map((knots, band) => knots + 0.012 * wind[band]) };
}

function interiorAt(point: LatLon, hours: number) {
  const seabedM = depthM(point);
  const at = (meters: number) => [meters <= seabedM ? celsiusAtDepth(point, hours, meters) : NaN];
  return {
    salinity: [waterAt("salinity", point, hours)],
    temperature10: at(10),
    temperature30: at(30),
    temperature50: at(50),
    temperature100: at(100),
    temperature200: at(200),
    seabedTemperature: seabedM <= DEEPEST_SEABED_M ? at(seabedM) : [NaN],
  };
}

function lightningFeed(start: number): Feed {
  return {
    id: "lightning",
    async *read({ region, now, stored }) {
      const since = Math.max(
        now - LIGHTNING_WINDOW_MS,
        ...stored.map(({ sourceTime }) => sourceTime),
      );
      if (now - since < MINUTE_MS) return;
      const watched = { start: since, end: now };
      const strikes = strikesIn(watched, start).filter((at) => boundsContain(region.bounds, at));
      const key = new Date(now).toISOString();
      yield { key, source: SAMPLE_SOURCE, sourceTime: now, lightning: { watched, strikes } };
    },
  };
}
