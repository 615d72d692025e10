import { chooseSurface, useSurfaceField } from "@/layers/settings";
import { Chips, type Choice } from "@/ui/Chips";
import { Notice } from "@/ui/Notice";
import type { SurfaceField } from "@core/fishScore";
import { PassStepper } from "./PassStepper";
import { RangeOptions } from "./RangeOptions";

const SURFACES: Choice<SurfaceField>[] = [
  { value: "sst", label: "Observed" },
  { value: "sstAnalysis", label: "Cloud-free" },
];

export function SurfaceOptions() {
  const surface = useSurfaceField();
  return (
    <>
      <Chips
        label="Temperature source"
        choices={SURFACES}
        value={surface}
        onChange={chooseSurface}
      />
      {surface === "sst" ? (
        <PassStepper />
      ) : (
        <Notice tone="info" lead="An estimate.">
          It fills in under cloud and softens breaks. FishScore and WaterMatch use it too.
        </Notice>
      )}
      <RangeOptions />
    </>
  );
}
