import { useUnits } from "@/account/preferences";
import { subsurfaceLevel } from "@/layers/legend";
import { chooseSubsurface, layersState, SUBSURFACE_FIELDS } from "@/layers/settings";
import { useStore } from "@/services/useStore";
import { Chips } from "@/ui/Chips";

export function SubsurfaceOptions() {
  const units = useUnits();
  const chosen = useStore(layersState, ({ subsurface }) => subsurface);
  const choices = SUBSURFACE_FIELDS.map((value) => ({
    value,
    label: subsurfaceLevel(value, units),
  }));
  return (
    <Chips
      label="Depth of the temperature"
      choices={choices}
      value={chosen}
      onChange={chooseSubsurface}
    />
  );
}
