import { formatOwnRange } from "@/myWater/rangeForm";
import { useUnits } from "@/preferences";
import { openMyWater, useMyWater } from "@/preferences/myWater";
import { useFishingRegion } from "@/preferences/targetSpecies";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import {
  allSpeciesIds,
  type Fishery,
  isInRange,
  MY_WATER,
  OWN_FACTOR_IDS,
  type SpeciesId,
  speciesName,
  stockIdOf,
} from "@core/species";
import { speciesList } from "@core/trips/planner";
import { router } from "expo-router";
import { MyWaterGate } from "./MyWaterGate";

const scoredIds = (region: Fishery) => allSpeciesIds(region).filter((id) => isInRange(id, region));

/** The row that opens the list. */
export function MyWaterRow() {
  const myWater = useMyWater();
  const region = useFishingRegion();
  const ids = scoredIds(region).filter((id) => myWater?.[stockIdOf(id, region)]);
  return (
    <ListRow
      icon="tune-variant"
      title={MY_WATER}
      detail={ids.length > 0 ? speciesList(ids, region) : "Score by your own ranges"}
      onPress={() => router.navigate("/my-water")}
    />
  );
}

/** Every species that the region in view scores, with its ranges there. */
export function MyWaterList() {
  const region = useFishingRegion();
  return (
    <MyWaterGate>
      <Screen kind="sheet" title={MY_WATER}>
        <Text color="muted">
          Give a species your own temperature and color. Its scores, heatmap and plans then use
          them.
        </Text>
        <ListCard>
          {scoredIds(region).map((id) => (
            <SpeciesRow key={id} id={id} region={region} />
          ))}
        </ListCard>
      </Screen>
    </MyWaterGate>
  );
}

function SpeciesRow({ id, region }: { id: SpeciesId; region: Fishery }) {
  const units = useUnits();
  const own = useMyWater()?.[stockIdOf(id, region)];
  const ranges = OWN_FACTOR_IDS.flatMap((factor) =>
    own?.[factor] ? formatOwnRange(factor, own[factor], units) : [],
  );
  return (
    <ListRow
      title={speciesName(id, region)}
      detail={ranges.join(" · ") || "Standard"}
      onPress={() => openMyWater(id)}
    />
  );
}
