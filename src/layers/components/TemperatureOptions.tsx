import { subsurfaceLevel } from "@/layers/legend";
import {
  chooseSubsurface,
  chooseSurface,
  SUBSURFACE_FIELDS,
  switchIsotherms,
  useSurfaceField,
} from "@/ocean/layerSettings";
import { useUnits } from "@/preferences";
import { layersState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { Chips, type Choice } from "@/ui/Chips";
import { Notice } from "@/ui/Notice";
import { ToggleRow } from "@/ui/Toggle";
import type { SurfaceField } from "@core/scoring/fishScore";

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
      {surface === "sstAnalysis" && (
        <Notice tone="info" lead="An estimate.">
          It fills in under cloud and softens breaks. FishScore and WaterMatch use it too.
        </Notice>
      )}
      <IsothermToggle />
    </>
  );
}

export function SubsurfaceOptions() {
  const units = useUnits();
  const chosen = useStore(layersState, ({ subsurface }) => subsurface);
  const choices = SUBSURFACE_FIELDS.map((value) => ({
    value,
    label: subsurfaceLevel(value, units),
  }));
  return (
    <>
      <Chips
        label="Depth of the temperature"
        choices={choices}
        value={chosen}
        onChange={chooseSubsurface}
      />
      <IsothermToggle />
    </>
  );
}

function IsothermToggle() {
  const isOn = useStore(layersState, (state) => state.hasIsotherms);
  return (
    <ToggleRow
      label="Isotherms"
      detail="Lines of equal temperature"
      value={isOn}
      onChange={switchIsotherms}
    />
  );
}
