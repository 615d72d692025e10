import { LogDetail } from "@/logbook/components/LogDetail";
import { WithRecord } from "@/sync/components/WithRecord";
import { observationEntry } from "@core/logbook";

export default function ObservationSheet() {
  return (
    <WithRecord kind="observations" title="Observation">
      {(record) => <LogDetail entry={observationEntry(record)} />}
    </WithRecord>
  );
}
