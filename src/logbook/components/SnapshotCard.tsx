import { useUnits } from "@/preferences";
import { useNow } from "@/services/useNow";
import { Card } from "@/ui/Card";
import { FigureGrid } from "@/ui/FigureGrid";
import { Text } from "@/ui/Text";
import { describeSnapshot } from "@core/logbook";
import { canStillBeCompleted } from "@core/logbook/snapshot";
import type { Moment } from "@core/records";
import type { SyncMarks } from "@core/sync";
import type { ReactNode } from "react";

interface Props {
  record: Moment & SyncMarks;
  children: ReactNode;
}

export function SnapshotCard({ record, children }: Props) {
  const readings = describeSnapshot(record.snapshot, useUnits());
  const mayFill = canStillBeCompleted(record, useNow()) && record.syncState === "local";
  return (
    <Card title="Conditions at the time">
      <FigureGrid figures={readings.map(({ age, ...reading }) => ({ ...reading, note: age }))} />
      {mayFill && (
        <Text variant="small" color="muted">
          Sync within seven days, and the gaps are filled wherever there is data.
        </Text>
      )}
      {children}
    </Card>
  );
}
