import { useLogFilter } from "@/logbook/filter";
import { speciesChoices } from "@/logbook/looks";
import { useUnits } from "@/preferences";
import { useRecords } from "@/sync";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { EmptyState } from "@/ui/EmptyState";
import { Figure } from "@/ui/Figure";
import { layout, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import type { Tally } from "@core/logbook";
import {
  catchEntry,
  caughtSpecies,
  countFish,
  filterEntries,
  formatDayRange,
  whatWorked,
} from "@core/logbook";
import { SPECIES } from "@core/species";
import { uniq } from "es-toolkit/array";
import { sum } from "es-toolkit/math";
import { useState } from "react";
import { View } from "react-native";

export function WhatWorked() {
  const units = useUnits();
  const { days, speciesId: filtered } = useLogFilter();
  const entries = filterEntries(useRecords("catches").map(catchEntry), { days });
  const inDays = entries.map(({ record }) => record);
  const species = caughtSpecies(inDays);
  const [wanted, setWanted] = useState(filtered);
  const speciesId = wanted ?? species.at(0);
  const catches = inDays.filter((one) => one.speciesId === speciesId);

  return (
    <Screen kind="sheet" title="What worked">
      {days && <Text color="muted">{formatDayRange(days)}</Text>}
      {species.length > 0 && (
        <Chips
          label="Species"
          choices={speciesChoices(species)}
          value={speciesId}
          onChange={setWanted}
        />
      )}
      {speciesId && catches.length > 0 ? (
        <>
          <Card>
            <Row wrap>
              <Figure label="Catches" figure={String(catches.length)} />
              <Figure label="Fish" figure={String(countFish(catches))} />
              <Figure
                label="Days"
                figure={String(uniq(catches.map((one) => catchEntry(one).day)).length)}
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
            title={speciesId ? `${SPECIES[speciesId].name}: no catches` : "No patterns yet"}
            message={
              days
                ? "Choose other dates in the Logbook, or add the species to a catch."
                : "Add the species to a catch to see the water, tide and lure that it came on."
            }
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}

function TallyChart({ title, bars }: Tally) {
  const styles = useStyles();
  const counts = bars.map(({ count }) => count);
  const most = Math.max(1, ...counts);
  return (
    <Card title={title} aside={bars.length > 0 ? `${sum(counts)} fish` : "Not recorded"}>
      {bars.map(({ label, count }) => (
        <Row key={label} accessible role="img" aria-label={`${label}: ${count} fish`}>
          <Text
            variant={count === most ? "smallStrong" : "small"}
            numberOfLines={2}
            style={styles.label}
          >
            {label}
          </Text>
          <View style={layout.fill}>
            <View
              style={[
                styles.bar,
                count < most && styles.lesser,
                { width: `${(100 * count) / most}%` },
              ]}
            />
          </View>
          <Text variant="smallFigure" color={count > 0 ? "text" : "muted"} style={styles.count}>
            {count}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { width: "38%" },
  bar: { height: 14, minWidth: 2, borderRadius: RADIUS.round, backgroundColor: palette.accent },
  lesser: { opacity: 0.45 },
  count: { minWidth: 32, textAlign: "right" },
}));
