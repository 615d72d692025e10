import { useIsPro } from "@/access/entitlement";
import { withPro } from "@/access/proGate";
import { startWaterMatch } from "@/layers/waterMatch/reference";
import { closePanel } from "@/map/panels";
import { useSurfaceField } from "@/ocean/layerSettings";
import { readOcean } from "@/ocean/reading";
import { useMapTime } from "@/ocean/timeline";
import { currentTime } from "@/services";
import { SideButton } from "@/ui/SideButton";
import { boundsAround, type LatLon } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import { sampleWater, waterFields } from "@core/scoring/waterMatch";
import { useMutation } from "@tanstack/react-query";

export function WaterMatchButton({ point }: { point: LatLon }) {
  const isPro = useIsPro();
  const surface = useSurfaceField();
  const time = useMapTime();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const area = boundsAround([point]);
      const scope = {
        fields: Object.values(waterFields(surface)),
        area,
        span: { start: time, end: time },
        now: currentTime(),
      };
      const { value: sampler } = await readOcean(area, (ocean) => openSampler(ocean, scope));
      return sampleWater(sampler, point, time, surface);
    },
  });
  const match = () =>
    mutate(undefined, { onSuccess: (reference) => startWaterMatch(reference) && closePanel() });

  return (
    <SideButton
      label="WaterMatch"
      aria-label="Use as WaterMatch reference"
      icon={isPro ? "water-check-outline" : "lock"}
      busy={isPending}
      onPress={() => withPro(match)}
    />
  );
}
