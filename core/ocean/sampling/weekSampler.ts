import { groupBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { centerOf, type LatLon } from "../../geo";
import { keysOf } from "../../util/collections";
import { type FieldId, FIELDS, type LayerId, LAYERS, OUTLOOK_LAYERS } from "../layers";
import { type Frame, gridsOver, isOwnedBy } from "../tiles";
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
  const here = gridsOver(ocean.frames, area).filter(({ form }) => form === "steps");
  // Neighboring regions may have other models, or runs of another age.
  const regions = Object.entries(groupBy(here, ({ regionId }) => regionId)).map(([id, frames]) => ({
    id,
    ...endsOf(frames, end),
  }));
  const anywhere = endsOf(here, end);
  const endsAt = (point: LatLon) => regions.find(({ id }) => isOwnedBy(id, point)) ?? anywhere;

  return {
    ...sampler,
    hourlyUntil: endsAt(centerOf(area)).hourlyUntil,
    sample(field, point, time) {
      const { layerId } = FIELDS[field];
      const { hourlyUntil, lastTimeOf } = endsAt(point);
      if (LAYERS[layerId].group !== "Weather")
        return sampler.sample(field, point, time > end ? lastTimeOf(layerId) : time);
      return sampler.sample((time > hourlyUntil && OUTLOOK_FIELDS[field]) || field, point, time);
    },
  };
}

/** When the hourly forecast ends among some frames, and when each layer does: at `latest`, or before. */
function endsOf(frames: readonly Frame[], latest: number) {
  function findEnd(...layerIds: LayerId[]): number {
    const ends = frames.filter(({ layerId }) => layerIds.includes(layerId)).map(agesOutAt);
    return ends.length > 0 ? Math.min(latest, Math.max(...ends)) : latest;
  }
  return {
    hourlyUntil: findEnd(...keysOf(OUTLOOK_LAYERS)),
    lastTimeOf: memoize((layerId: LayerId) => findEnd(layerId)),
  };
}
