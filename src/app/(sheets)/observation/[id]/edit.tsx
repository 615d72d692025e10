import { ObservationForm } from "@/logbook/components/ObservationForm";
import { WithRecord } from "@/sync/components/WithRecord";

export default function EditObservationSheet() {
  return (
    <WithRecord kind="observations" title="Observation">
      {(record) => <ObservationForm record={record} />}
    </WithRecord>
  );
}
