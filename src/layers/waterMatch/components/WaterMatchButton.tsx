import { useIsPro } from "@/access/entitlement";
import { withPro } from "@/access/proGate";
import { readWater } from "@/layers/waterMatch/readWater";
import { startWaterMatch } from "@/layers/waterMatch/reference";
import { closePanel } from "@/map/panels";
import { useSurfaceField } from "@/ocean/layerSettings";
import { useMapTime } from "@/ocean/timeline";
import { SideButton } from "@/ui/SideButton";
import type { LatLon } from "@core/geo";
import { useMutation } from "@tanstack/react-query";

export function WaterMatchButton({ point }: { point: LatLon }) {
  const isPro = useIsPro();
  const surface = useSurfaceField();
  const time = useMapTime();
  const { mutate, isPending } = useMutation({
    mutationFn: () => readWater(point, time, surface),
  });
  const match = () =>
    mutate(undefined, { onSuccess: (reference) => startWaterMatch(reference) && closePanel() });

  return (
    <SideButton
      label="WaterMatch"
      aria-label="Use as WaterMatch reference"
      icon={isPro ? "water-check-outline" : "lock"}
      busy={isPending}
      onPress={() => withPro(match, "waterMatch")}
    />
  );
}
