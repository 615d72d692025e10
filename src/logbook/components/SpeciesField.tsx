import { speciesChoices } from "@/logbook/looks";
import { SpeciesList } from "@/preferences/components/SpeciesList";
import { useFishingRegion, useTargetSpecies } from "@/preferences/targetSpecies";
import { Button } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { Dialog } from "@/ui/Dialog";
import { Text } from "@/ui/Text";
import type { LatLon } from "@core/geo";
import { type SpeciesId, speciesIdsOf } from "@core/species";
import { uniq } from "es-toolkit/array";
import { useState } from "react";

const CHIP_COUNT = 5;
const MORE = { value: "more" as const, label: "More…" };

interface Props {
  /** Where the fish was caught, if that is known. */
  place?: LatLon | null;
  value: SpeciesId | undefined;
  onChange(value: SpeciesId | undefined): void;
}

/** Chips for a few of the region's fish, the target species first, and a dialog for the rest. */
export function SpeciesField({ place, value, onChange }: Props) {
  const [isListOpen, setIsListOpen] = useState(false);
  const region = useFishingRegion(place);
  const usual = uniq([useTargetSpecies().id, ...speciesIdsOf(region)]).slice(0, CHIP_COUNT);
  const offered = value ? uniq([...usual, value]) : usual;

  function choose(id: SpeciesId | undefined) {
    setIsListOpen(false);
    onChange(id);
  }

  return (
    <>
      <Text variant="small" color="muted">
        Species
      </Text>
      <Chips<SpeciesId | "more">
        label="Species"
        choices={[...speciesChoices(offered, region), MORE]}
        value={value ?? null}
        onChange={(chosen) => (chosen === "more" ? setIsListOpen(true) : onChange(chosen))}
      />
      {isListOpen && (
        <Dialog
          title="All species"
          onClose={() => setIsListOpen(false)}
          footer={<Button kind="soft" label="Other or unknown" onPress={() => choose(undefined)} />}
        >
          <SpeciesList region={region} chosen={value ? [value] : []} onPress={choose} />
        </Dialog>
      )}
    </>
  );
}
