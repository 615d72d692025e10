import { useUnits } from "@/account/preferences";
import { speciesChoices } from "@/logbook/looks";
import { useRecords } from "@/sync";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { EmptyState } from "@/ui/EmptyState";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { unique } from "@core/collections";
import { catchEntry, caughtSpecies, whatWorked } from "@core/logbook";
import { sum } from "@core/math";
import { useState } from "react";
import { TallyChart } from "./TallyChart";

export function WhatWorked({ firstSpeciesId }: { firstSpeciesId?: string }) {
  const units = useUnits();
  const all = useRecords("catches");
  const [wanted, setWanted] = useState(firstSpeciesId);
  const species = caughtSpecies(all);
  const speciesId = species.find((id) => id === wanted) ?? species.at(0);
  const catches = all.filter((one) => one.speciesId === speciesId);

  return (
    <Screen kind="sheet" title="What worked">
      {speciesId ? (
        <>
          <Chips
            label="Species"
            choices={speciesChoices(species)}
            value={speciesId}
            onChange={setWanted}
          />
          <Card>
            <Row wrap>
              <Figure label="Catches" figure={String(catches.length)} />
              <Figure label="Fish" figure={String(sum(catches.map(({ count }) => count)))} />
              <Figure
                label="Days"
                figure={String(unique(catches.map((one) => catchEntry(one).day)).length)}
              />
            </Row>
          </Card>
          {whatWorked(catches, units).map((tally) => (
            <TallyChart key={tally.title} {...tally} />
          ))}
          <Text variant="small" color="muted">
            These count your catches, not your hours of fishing, so they also reflect where and when
            you fish most.
          </Text>
        </>
      ) : (
        <OnceLoaded>
          <EmptyState
            icon="chart-bar"
            title="No patterns yet"
            message="Add the species to a catch to see the water, tide and lure that it came on."
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}
