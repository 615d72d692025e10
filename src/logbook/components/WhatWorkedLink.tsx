import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { SPACE } from "@/ui/theme";
import type { SpeciesId } from "@core/species";
import { router } from "expo-router";

export function WhatWorkedLink({ speciesId }: { speciesId?: SpeciesId }) {
  return (
    <Card style={{ paddingVertical: SPACE.xs }}>
      <ListRow
        icon="chart-bar"
        title="What worked"
        onPress={() => router.navigate({ pathname: "/what-worked", params: { speciesId } })}
      />
    </Card>
  );
}
