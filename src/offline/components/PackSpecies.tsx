import { currentSpeciesDefaults, type OfflinePack, speciesOf } from "@/offline/packs";
import { savePack } from "@/offline/saving";
import { SpeciesList } from "@/preferences/components/SpeciesList";
import { Button } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { Text } from "@/ui/Text";
import { centerOf } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import type { SpeciesId } from "@core/species";
import { xor } from "es-toolkit/array";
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
          <SpeciesList
            kind="checkbox"
            region={nearestRegion(centerOf(pack.area))}
            chosen={ticked}
            onPress={(id) => setTicked(xor(ticked, [id]))}
          />
        </Dialog>
      )}
    </>
  );
}
