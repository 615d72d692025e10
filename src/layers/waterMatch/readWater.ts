import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { boundsAround, type LatLon } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import type { SurfaceField } from "@core/scoring/fishScore";
import { sampleWater, waterFields } from "@core/scoring/waterMatch";

/** Reads the values that WaterMatch compares, at one point and time. */
export async function readWater(point: LatLon, time: number, surface: SurfaceField) {
  const area = boundsAround([point]);
  const scope = {
    fields: Object.values(waterFields(surface)),
    area,
    span: { start: time, end: time },
    now: currentTime(),
  };
  const { value: sampler } = await readOcean(area, (ocean) => openSampler(ocean, scope));
  return sampleWater(sampler, point, time, surface);
}
