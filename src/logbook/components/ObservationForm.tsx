import { type ObservationSubject, useObservationForm } from "@/logbook/hooks/useObservationForm";
import { OBSERVATION_ICONS } from "@/logbook/looks";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { FieldError, FormField } from "@/ui/FormField";
import { Screen } from "@/ui/Screen";
import { keysOf } from "@core/collections";
import { MAX_PHOTOS, OBSERVATION_NAMES } from "@core/records";
import { useField } from "@tanstack/react-form";
import { PhotoField } from "./PhotoField";
import { SaveBar } from "./SaveBar";
import { TimeAndPlaceFields } from "./TimeAndPlaceFields";

const TYPES = keysOf(OBSERVATION_NAMES).map((value) => ({
  value,
  label: OBSERVATION_NAMES[value],
  icon: OBSERVATION_ICONS[value],
}));

export function ObservationForm({ record }: { record: ObservationSubject }) {
  const { form, saving } = useObservationForm(record);
  const day = useField({ form, name: "at.day" });
  const clock = useField({ form, name: "at.clock" });
  const position = useField({ form, name: "at.position" });

  return (
    <Screen kind="sheet" title="Observation" footer={<SaveBar {...saving} />}>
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
      <form.Field name="photos">
        {({ state, handleChange }) => (
          <PhotoField
            recordId={record.id}
            most={MAX_PHOTOS.observations}
            photos={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <TimeAndPlaceFields day={day} clock={clock} position={position} />
    </Screen>
  );
}
