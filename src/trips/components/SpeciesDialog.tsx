import { SpeciesList } from "@/preferences/components/SpeciesList";
import { Button } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { Text } from "@/ui/Text";
import type { Region } from "@core/geo/regions";
import type { SpeciesId } from "@core/species";
import { MAX_TRIP_SPECIES } from "@core/trips/planner";
import { useState } from "react";

interface Props {
  region: Region;
  value: SpeciesId[];
  onChoose(speciesIds: SpeciesId[]): void;
  onClose(): void;
}

export function SpeciesDialog({ region, value, onChoose, onClose }: Props) {
  const [chosen, setChosen] = useState(value);

  function toggle(id: SpeciesId) {
    const others = chosen.filter((other) => other !== id);
    setChosen(chosen.includes(id) ? others : [...others, id].slice(-MAX_TRIP_SPECIES));
  }

  function finish() {
    onClose();
    if (chosen.length > 0) onChoose([...chosen]);
  }

  return (
    <Dialog
      title="Species"
      onClose={finish}
      footer={<Button label="Done" disabled={chosen.length === 0} onPress={finish} />}
    >
      <Text variant="small" color="muted">{`Choose up to ${MAX_TRIP_SPECIES}.`}</Text>
      <SpeciesList kind="checkbox" region={region} chosen={chosen} onPress={toggle} />
    </Dialog>
  );
}
