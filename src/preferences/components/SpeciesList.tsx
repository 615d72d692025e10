import { useUnits } from "@/preferences";
import { useMyWater } from "@/preferences/myWater";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import type { Units } from "@core/format/units";
import type { Region } from "@core/geo/regions";
import { describeBand } from "@core/scoring/fishScore";
import {
  allSpeciesIds,
  MY_WATER,
  resolveSpecies,
  SCARCITY_NOTES,
  type Species,
  SPECIES,
  type SpeciesId,
  speciesIdsOf,
} from "@core/species";
import { compact, uniq } from "es-toolkit/array";
import { useState } from "react";

interface Props {
  region: Region;
  /** Whether one species is chosen or several. */
  kind?: "radio" | "checkbox";
  /** These are listed even if they are not the region's. */
  chosen: readonly SpeciesId[];
  onPress(id: SpeciesId): void;
}

/** A region's fish by their local names, each with its band, and a button that lists the rest. */
export function SpeciesList({ region, kind = "radio", chosen, onPress }: Props) {
  const units = useUnits();
  const myWater = useMyWater();
  const [showsAll, setShowsAll] = useState(false);
  // A row stays when it is unticked.
  const [firstChosen] = useState(chosen);
  const ids = uniq([
    ...speciesIdsOf(region),
    ...firstChosen,
    ...(showsAll ? allSpeciesIds(region) : []),
  ]);

  return (
    <>
      <List role={kind === "radio" ? "radiogroup" : "group"} aria-label="Species">
        {ids.map((id) => {
          const species = resolveSpecies(id, { region, myWater });
          const isChosen = chosen.includes(id);
          return (
            <ListRow
              key={id}
              role={kind}
              aria-checked={isChosen}
              title={species.name}
              detail={describeSpecies(species, units)}
              trailing={MARKS[kind](isChosen)}
              onPress={() => onPress(id)}
            />
          );
        })}
      </List>
      {!showsAll && (
        <Button
          kind="plain"
          label="Other regions’ fish"
          trailingIcon="chevron-down"
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const MARKS = {
  radio: (isChosen: boolean) => isChosen && <Icon name="check" color="accent" />,
  checkbox: (isChosen: boolean) =>
    isChosen ? (
      <Icon name="checkbox-marked" color="accent" />
    ) : (
      <Icon name="checkbox-blank-outline" color="outline" />
    ),
};

/** The line under a name, such as "Yellowfin · 77.0–86.0 °F" under "Ahi". */
function describeSpecies(species: Species, units: Units): string {
  const { id, name, detail, scarcity, isMyWater } = species;
  return compact([
    name === SPECIES[id].name ? detail : SPECIES[id].name,
    scarcity !== "absent" && describeBand(species, units),
    isMyWater && MY_WATER,
    scarcity && SCARCITY_NOTES[scarcity],
  ]).join(" · ");
}
