import { slowTick } from "@/layers/scene";
import { useOceanQuery } from "@/ocean";
import { readOcean } from "@/ocean/reading";
import { useNow } from "@/services/useNow";
import { boundsAround, type LatLon } from "@core/geo";
import { type GridSample, openSampler } from "@core/ocean/sampling";
import { round } from "es-toolkit/math";

/** The tiles are opened this far around the boat, so that a new fix needs only a lookup. */
const REACH_NM = 8;

/** The satellites' newest temperature at the boat. Null with no position, and until first read. */
export function useSeaTemperature(boat: LatLon | null): GridSample | null {
  const now = useNow();
  const near = boat && { lat: round(boat.lat, 1), lon: round(boat.lon, 1) };
  const { data: sampler } = useOceanQuery({
    queryKey: ["sea-temperature", near, slowTick(now)],
    enabled: near !== null,
    staleTime: Infinity,
    structuralSharing: false,
    async queryFn() {
      const area = boundsAround([near!], REACH_NM);
      const scope = { fields: ["sst"] as const, area, span: { start: now, end: now }, now };
      return (await readOcean(area, (ocean) => openSampler(ocean, scope))).value;
    },
  });
  return boat && sampler ? sampler.sample("sst", boat, now) : null;
}
