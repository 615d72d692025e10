import { currentSpeciesDefaults, type OfflinePack, speciesOf } from "@/offline/packs";
import { savePack } from "@/offline/saving";
import { Button } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { Icon } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { SPECIES, SPECIES_IDS, type SpeciesId } from "@core/species";
import { useState } from "react";

/**
 * A button and dialog for choosing the species whose FishScore a pack holds. Pro does not need it.
 */
export function PackSpecies({ pack }: { pack: OfflinePack }) {
  const [ticked, setTicked] = useState<SpeciesId[] | null>(null);

  function save(speciesIds: SpeciesId[]) {
    setTicked(null);
    savePack({ ...pack, speciesIds });
  }

  return (
    <>
      <Button
        kind="soft"
        icon="fish"
        label="Choose species"
        onPress={() => setTicked(speciesOf(pack, currentSpeciesDefaults()))}
      />
      {ticked && (
        <Dialog
          title="Species aboard"
          onClose={() => setTicked(null)}
          footer={<Button label="Save" onPress={() => save(ticked)} />}
        >
          <Text variant="small" color="muted">
            FishScore works with no signal for each species that you tick.
          </Text>
          <List role="group" aria-label="Species aboard">
            {SPECIES_IDS.map((id) => {
              const isTicked = ticked.includes(id);
              return (
                <ListRow
                  key={id}
                  role="checkbox"
                  aria-label={SPECIES[id].name}
                  aria-checked={isTicked}
                  title={SPECIES[id].name}
                  trailing={
                    <Icon
                      name={isTicked ? "checkbox-marked" : "checkbox-blank-outline"}
                      color="accent"
                    />
                  }
                  onPress={() =>
                    setTicked(isTicked ? ticked.filter((other) => other !== id) : [...ticked, id])
                  }
                />
              );
            })}
          </List>
        </Dialog>
      )}
    </>
  );
}
