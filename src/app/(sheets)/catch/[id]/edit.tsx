import { CatchForm } from "@/logbook/components/CatchForm";
import { WithRecord } from "@/sync/components/WithRecord";

export default function EditCatchSheet() {
  return (
    <WithRecord kind="catches" title="Catch">
      {(record) => <CatchForm record={record} />}
    </WithRecord>
  );
}
