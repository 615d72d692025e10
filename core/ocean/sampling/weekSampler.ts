import { type Bounds, boundsOverlap } from "../../geo";
import { boundsOfGrid } from "../../geo/grid";
import { startOfHour } from "../../time";
import { type FieldId, FIELDS, LAYERS, OUTLOOK_LAYERS } from "../layers";
import { type OceanSource, openSampler, type Sampler, type SamplerScope } from "./sampler";
import { agesOutAt, forecastWindow, weekWindow } from "./validity";

const OUTLOOK_FIELDS: Partial<Record<FieldId, FieldId>> = {
  windSpeed: "outlookWindSpeed",
  windDirection: "outlookWindDirection",
  gust: "outlookGust",
  waveHeight: "outlookWaveHeight",
  wavePeriod: "outlookWavePeriod",
  waveDirection: "outlookWaveDirection",
};

interface WeekScope extends Omit<SamplerScope, "span"> {
  /** The last time that the hourly forecast answers for. It is 72 h from now, if left out. */
  hourlyUntil?: number;
}

/**
 * Opens a sampler for the whole week. Past the hourly forecast, wind and the total sea come from the
 * outlook, swell and wind waves are gaps, and the water is read for the forecast's last hour.
 */
export async function openWeekSampler(ocean: OceanSource, scope: WeekScope): Promise<Sampler> {
  const { area, now, hourlyUntil = forecastWindow(now).end } = scope;
  const fields = scope.fields.flatMap((field) => [field, OUTLOOK_FIELDS[field] ?? field]);
  const sampler = await openSampler(ocean, { fields, area, span: weekWindow(now), now });
  return {
    ...sampler,
    sample(field, point, time) {
      if (time <= hourlyUntil) return sampler.sample(field, point, time);
      return LAYERS[FIELDS[field].layerId].group === "Weather"
        ? sampler.sample(OUTLOOK_FIELDS[field] ?? field, point, time)
        : sampler.sample(field, point, startOfHour(hourlyUntil));
    },
  };
}

/** Where the outlook takes over: after 72 h, or sooner on a phone whose forecast is a day or two old. */
export function findHourlyEnd({ frames }: OceanSource, area: Bounds, now: number): number {
  const ends = frames
    .filter(({ layerId }) => layerId in OUTLOOK_LAYERS)
    .filter((frame) => frame.form === "steps" && boundsOverlap(boundsOfGrid(frame.geometry), area))
    .map(agesOutAt);
  return Math.min(forecastWindow(now).end, ends.length > 0 ? Math.max(...ends) : Infinity);
}
