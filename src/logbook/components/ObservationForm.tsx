import { type ObservationSubject, useObservationForm } from "@/logbook/hooks/useObservationForm";
import { OBSERVATION_ICONS } from "@/logbook/looks";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { FieldError, FormField } from "@/ui/FormField";
import { OBSERVATION_NAMES } from "@core/records";
import { keysOf } from "@core/util/collections";
import { LogFormSheet } from "./LogFormSheet";

const TYPES = keysOf(OBSERVATION_NAMES).map((value) => ({
  value,
  label: OBSERVATION_NAMES[value],
  icon: OBSERVATION_ICONS[value],
}));

export function ObservationForm({ record }: { record: ObservationSubject }) {
  const { form, sheet } = useObservationForm(record);
  return (
    <LogFormSheet
      title="Observation"
      kind="observations"
      recordId={record.id}

      {...sheet}
    >
      <Card title="What did you see?">
        <form.Field name="details.type">
          {(field) => (
            <>
              <Chips<string>
                label="Type"
                choices={TYPES}
                value={field.state.value}
                onChange={field.handleChange}
              />
              <FieldError field={field} />
            </>
          )}
        </form.Field>
        <form.Field name="details.note">
          {(field) => <FormField field={field} label="Note" multiline />}
        </form.Field>
      </Card>
    </LogFormSheet>
  );
}
