import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import type { SpeciesId } from "@core/species";
import { router } from "expo-router";

export function WhatWorkedLink({ speciesId }: { speciesId?: SpeciesId }) {
  return (
    <ListCard>
      <ListRow
        icon="chart-bar"
        title="What worked"
        onPress={() => router.navigate({ pathname: "/what-worked", params: { speciesId } })}
      />
    </ListCard>
  );
}
