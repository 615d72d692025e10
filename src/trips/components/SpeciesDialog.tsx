import { Button } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { Icon } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { SPECIES, SPECIES_IDS, type SpeciesId } from "@core/species";
import { MAX_TRIP_SPECIES } from "@core/trips/planner";
import { useState } from "react";

interface Props {
  value: SpeciesId[];
  onChoose(speciesIds: SpeciesId[]): void;
  onClose(): void;
}

export function SpeciesDialog({ value, onChoose, onClose }: Props) {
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
      <List>
        {SPECIES_IDS.map((id) => (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={chosen.includes(id)}
            title={SPECIES[id].name}
            trailing={
              chosen.includes(id) ? (
                <Icon name="checkbox-marked" color="accent" />
              ) : (
                <Icon name="checkbox-blank-outline" color="outline" />
              )
            }
            onPress={() => toggle(id)}
          />
        ))}
      </List>
    </Dialog>
  );
}
