import { formatOwnRange } from "@/myWater/rangeForm";
import { useUnits } from "@/preferences";
import { openMyWater, useMyWater } from "@/preferences/myWater";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { MY_WATER, OWN_FACTOR_IDS, SPECIES, SPECIES_IDS, type SpeciesId } from "@core/species";
import { speciesList } from "@core/trips/planner";
import { router } from "expo-router";
import { MyWaterGate } from "./MyWaterGate";

/** The row that opens the list. */
export function MyWaterRow() {
  const myWater = useMyWater();
  const ids = SPECIES_IDS.filter((id) => myWater?.[id]);
  return (
    <ListRow
      icon="tune-variant"
      title={MY_WATER}
      detail={ids.length > 0 ? speciesList(ids) : "Score by your own ranges"}
      onPress={() => router.navigate("/my-water")}
    />
  );
}

/** Every species, with the ranges that score it. */
export function MyWaterList() {
  return (
    <MyWaterGate>
      <Screen kind="sheet" title={MY_WATER}>
        <Text color="muted">
          Give a species your own temperature and color. Its scores, heatmap and plans then use
          them.
        </Text>
        <ListCard>
          {SPECIES_IDS.map((id) => (
            <SpeciesRow key={id} id={id} />
          ))}
        </ListCard>
      </Screen>
    </MyWaterGate>
  );
}

function SpeciesRow({ id }: { id: SpeciesId }) {
  const units = useUnits();
  const own = useMyWater()?.[id];
  const ranges = OWN_FACTOR_IDS.flatMap((factor) =>
    own?.[factor] ? formatOwnRange(factor, own[factor], units) : [],
  );
  return (
    <ListRow
      title={SPECIES[id].name}
      detail={ranges.join(" · ") || "Standard"}
      onPress={() => openMyWater(id)}
    />
  );
}
