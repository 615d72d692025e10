import type { Bounds, LatLon } from "@core/geo";
import type { Region } from "@core/geo/regions";
import { isOutlookLayer, type LayerId, LAYERS } from "@core/ocean/layers";
import { HOUR_MS } from "@core/time";
import { tabulate } from "@core/util/collections";
import { forecastSpan, outlookSpan } from "@dev/ocean/localFeed";
import type { GridProduct } from "@functions/feeds/feed";
import { steadyCurrent } from "./flow";
import { depthM } from "./seabed";
import { cellsOver, isNorthwest } from "./sheets";
import { survey } from "./survey";
import { celsiusByDepth, waterAt } from "./water";
import { seasAt, weatherAt } from "./weather";

export interface Model {
  layerIds: LayerId[];
  step: number;
  stepCount: number;
  /** Every band of each layer in turn, so many hours after the start. */
  bandsAt(point: LatLon, hours: number): number[];
}

const DEPTHS_M = [10, 30, 50, 100, 200] as const;
const DEEPEST_SEABED_M = 500;
/** The share of the wind's speed that it gives the surface water. */
const WIND_DRIFT = 0.012;

export const WIND: Model = {
  layerIds: ["wind"],
  step: 0.25,
  stepCount: 37,
  bandsAt: (point, hours) => weatherAt(point, hours).wind,
};

export const SEAS: Model = { ...WIND, layerIds: ["waves", "windWaves", "swell"], bandsAt: seasAt };

export const WIND_OUTLOOK: Model = { ...WIND, layerIds: ["windOutlook"], step: 0.5 };

export const WAVE_OUTLOOK: Model = { ...SEAS, layerIds: ["waveOutlook"], step: 0.5 };

export const CURRENTS: Model = {
  layerIds: ["currents"],
  step: 0.1,
  stepCount: 10,
  bandsAt(point, hours) {
    const { wind } = weatherAt(point, hours);
    return steadyCurrent(point).map((knots, band) => knots + WIND_DRIFT * wind[band]);
  },
};

export const INTERIOR: Model = {
  layerIds: ["salinity", "seabedTemperature", ...DEPTHS_M.map((m) => `temperature${m}` as const)],
  step: 0.05,
  stepCount: 2,
  bandsAt(point, hours) {
    const seabedM = depthM(point);
    const celsiusAt = celsiusByDepth(point, hours);
    return [
      waterAt("salinity", point, hours),
      seabedM <= DEEPEST_SEABED_M ? celsiusAt(seabedM) : NaN,
      ...DEPTHS_M.map((meters) => (meters <= seabedM ? celsiusAt(meters) : NaN)),
    ];
  },
};

/** A region's run of a model. Away from the Northwest it has a third of the steps. */
export function runModelIn(region: Region, model: Model, start: number): GridProduct["layers"] {
  const { bounds, step } = cellsOver(region, model.step);
  const stepCount = 1 + Math.ceil((model.stepCount - 1) / (isNorthwest(region) ? 1 : 3));
  return runModel({ ...model, step, stepCount }, bounds, start);
}

export function runModel(model: Model, bounds: Bounds, start: number): GridProduct["layers"] {
  const { layerIds, step, stepCount, bandsAt } = model;
  const span = (layerIds.some(isOutlookLayer) ? outlookSpan : forecastSpan)(start);
  const steps = Array.from({ length: stepCount }, (_, index) => {
    const time = span.start + (index * (span.end - span.start)) / (stepCount - 1);
    const hours = Math.ceil((time - start) / HOUR_MS);
    return { time, grids: survey(bounds, step, (point) => bandsAt(point, hours)) };
  });
  return tabulate(layerIds, (id) =>
    steps.map(({ time, grids }) => ({ time, bands: grids.splice(0, LAYERS[id].bands.length) })),
  );
}
