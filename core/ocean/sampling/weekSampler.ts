import { memoize } from "es-toolkit/function";
import { boundsOverlap } from "../../geo";
import { boundsOfGrid } from "../../geo/grid";
import { keysOf } from "../../util/collections";
import { type FieldId, FIELDS, type LayerId, LAYERS, OUTLOOK_LAYERS } from "../layers";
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

export interface WeekSampler extends Sampler {
  /** Where the outlook takes over: after 72 h, or sooner on a phone whose forecast is a day or two old. */
  hourlyUntil: number;
}

/**
 * Opens a sampler for the whole week. Past the hourly forecast, wind and the total sea come from the
 * outlook, and swell and wind waves are gaps. Past 72 h the water is read as it was last forecast.
 */
export async function openWeekSampler(
  ocean: OceanSource,
  { area, now, ...scope }: Omit<SamplerScope, "span">,
): Promise<WeekSampler> {
  const fields = scope.fields.flatMap((field) => [field, OUTLOOK_FIELDS[field] ?? field]);
  const sampler = await openSampler(ocean, { fields, area, span: weekWindow(now), now });
  const { end } = forecastWindow(now);
  const here = ocean.frames.filter(
    (frame) => frame.form === "steps" && boundsOverlap(boundsOfGrid(frame.geometry), area),
  );
  function findEnd(...layerIds: LayerId[]): number {
    const ends = here.filter(({ layerId }) => layerIds.includes(layerId)).map(agesOutAt);
    return ends.length > 0 ? Math.min(end, Math.max(...ends)) : end;
  }
  const hourlyUntil = findEnd(...keysOf(OUTLOOK_LAYERS));
  const lastTimeOf = memoize((layerId: LayerId) => findEnd(layerId));

  return {
    ...sampler,
    hourlyUntil,
    sample(field, point, time) {
      const { layerId } = FIELDS[field];
      if (LAYERS[layerId].group !== "Weather")
        return sampler.sample(field, point, time > end ? lastTimeOf(layerId) : time);
      return sampler.sample((time > hourlyUntil && OUTLOOK_FIELDS[field]) || field, point, time);
    },
  };
}
