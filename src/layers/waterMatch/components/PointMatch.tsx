import { readWater } from "@/layers/waterMatch/readWater";
import { useWaterMatchRef } from "@/layers/waterMatch/reference";
import { useOceanQuery } from "@/ocean";
import { useSurfaceField } from "@/ocean/layerSettings";
import { useMapTime } from "@/ocean/timeline";
import { ListRow } from "@/ui/ListRow";
import type { LatLon } from "@core/geo";
import { WATER_VARIABLES, waterSimilarity } from "@core/scoring/waterMatch";

/** The Point sheet's line on how like the reference a point's water is, while WaterMatch is on. */
export function PointMatch({ point }: { point: LatLon }) {
  const wanted = useWaterMatchRef()?.vector;
  const surface = useSurfaceField();
  const time = useMapTime();
  const { data: here } = useOceanQuery({
    queryKey: ["point-match", point, time, surface],
    queryFn: () => readWater(point, time, surface),
    enabled: wanted !== undefined,
    staleTime: Infinity,
  });
  if (!wanted || !here) return null;

  const similarity = waterSimilarity(wanted, here.vector);
  const known = WATER_VARIABLES.filter((id) => wanted[id] !== null);
  const shared = known.filter((id) => here.vector[id] !== null);
  return (
    <ListRow
      icon="water-check"
      title={similarity === null ? "Too little data to match" : `${similarity}% alike`}
      detail={`WaterMatch · ${shared.length} of ${known.length} values`}
    />
  );
}
