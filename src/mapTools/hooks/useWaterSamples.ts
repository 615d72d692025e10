import { usePasses } from "@/layers/hooks/usePasses";
import { useOceanQuery } from "@/ocean";
import { useShownLayers, useSurfaceField } from "@/ocean/layerSettings";
import { readOcean } from "@/ocean/reading";
import { useNow } from "@/services/useNow";
import { boundsAround, type LatLon } from "@core/geo";
import type { FieldId } from "@core/ocean/layers";
import { type GridSample, openSampler } from "@core/ocean/sampling";
import type { Frame } from "@core/ocean/tiles";

export interface WaterSamples extends Record<"temperature" | "color" | "depth", GridSample> {
  /** The sea-surface height, while its layer is on. */
  height?: GridSample;
}

/**
 * The query for the temperature, color and depth at a point. While the map shows a single pass it
 * reads that pass, so that the figure is that of the color under the finger.
 */
export function useWaterSamples(point: LatLon) {
  const now = useNow();
  const surface = useSurfaceField();
  const hasHeight = useShownLayers().includes("seaHeight");
  const { pass } = usePasses();
  const isShown = (frame: Frame) =>
    frame.layerId !== pass?.layerId || (frame.form === "steps" && frame.times[0] === pass.time);

  return useOceanQuery<WaterSamples>({
    queryKey: ["water-samples", point, surface, hasHeight, pass, now],
    staleTime: Infinity,
    async queryFn() {
      const area = boundsAround([point]);
      const fields: FieldId[] = [surface, "chlorophyll", "depth"];
      if (hasHeight) fields.push("seaHeight");
      const scope = { fields, area, span: { start: now, end: now }, now };
      const { value: sampler } = await readOcean(area, (ocean) =>
        openSampler({ ...ocean, frames: ocean.frames.filter(isShown) }, scope),
      );
      const [temperature, color, depth, height] = fields.map((field) =>
        sampler.sample(field, point, now),
      );
      return { temperature, color, depth, height };
    },
  });
}
