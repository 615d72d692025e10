import { useUnits } from "@/account/preferences";
import { useNow } from "@/services/useNow";
import { Card } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { describeSnapshot } from "@core/logbook";
import type { Moment } from "@core/records";
import { canStillBeCompleted } from "@core/snapshot";
import type { SyncMarks } from "@core/sync";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  record: Moment & SyncMarks;
  children: ReactNode;
}

export function SnapshotCard({ record, children }: Props) {
  const readings = describeSnapshot(record.snapshot, useUnits());
  const mayFill = canStillBeCompleted(record, useNow()) && record.syncState === "local";
  return (
    <Card title="Conditions at the time">
      <View style={styles.grid}>
        {readings.map(({ age, ...reading }) => (
          <View key={reading.label} style={styles.cell}>
            <Figure {...reading} />
            {age !== undefined && (
              <Text variant="small" color="muted">
                {age}
              </Text>
            )}
          </View>
        ))}
      </View>
      {mayFill && (
        <Text variant="small" color="muted">
          Sync within seven days, and the gaps are filled wherever there is data.
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", rowGap: SPACE.md },
  cell: { width: "50%" },
});
