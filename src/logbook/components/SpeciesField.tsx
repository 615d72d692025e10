import { speciesChoices } from "@/logbook/looks";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { Chips } from "@/ui/Chips";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Text } from "@/ui/Text";
import { SPECIES_IDS, type SpeciesId } from "@core/species";
import { uniq } from "es-toolkit/array";
import { useState } from "react";

const CHIP_COUNT = 5;
const MORE = { value: "more" as const, label: "More…" };

interface Props {
  value: SpeciesId | undefined;
  onChange(value: SpeciesId | undefined): void;
}

/** Chips for a few species, the target species first, and a dialog for the rest. */
export function SpeciesField({ value, onChange }: Props) {
  const [isListOpen, setIsListOpen] = useState(false);
  const usual = uniq([useTargetSpecies().id, ...SPECIES_IDS]).slice(0, CHIP_COUNT);
  const offered = value ? uniq([...usual, value]) : usual;

  return (
    <>
      <Text variant="small" color="muted">
        Species
      </Text>
      <Chips<SpeciesId | "more">
        label="Species"
        choices={[...speciesChoices(offered), MORE]}
        value={value ?? null}
        onChange={(chosen) => (chosen === "more" ? setIsListOpen(true) : onChange(chosen))}
      />
      {isListOpen && (
        <ChoiceDialog
          title="All species"
          choices={[
            ...speciesChoices(SPECIES_IDS),
            { value: undefined, label: "Other or unknown" },
          ]}
          value={value}
          onChoose={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
