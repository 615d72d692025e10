import { LogDetail } from "@/logbook/components/LogDetail";
import { WithRecord } from "@/sync/components/WithRecord";
import { catchEntry } from "@core/logbook";

export default function CatchSheet() {
  return (
    <WithRecord kind="catches" title="Catch">
      {(record) => <LogDetail entry={catchEntry(record)} />}
    </WithRecord>
  );
}
