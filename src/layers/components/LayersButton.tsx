import { openPanel } from "@/map/panels";
import { IconButton } from "@/ui/Button";
import { LAYERS_PANEL } from "./LayersSheet";

export function LayersButton() {
  return (
    <IconButton
      label="Layers"
      icon="layers-outline"
      kind="floating"
      onPress={() => openPanel(LAYERS_PANEL)}
    />
  );
}
