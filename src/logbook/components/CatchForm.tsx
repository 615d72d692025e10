import { useCatchForm } from "@/logbook/hooks/useCatchForm";
import { Card } from "@/ui/Card";
import { FormField } from "@/ui/FormField";
import { Screen } from "@/ui/Screen";
import { type Catch, MAX_PHOTOS } from "@core/records";
import { useField } from "@tanstack/react-form";
import { FishFields } from "./FishFields";
import { LureField } from "./LureField";
import { PhotoField } from "./PhotoField";
import { SaveBar } from "./SaveBar";
import { TimeAndPlaceFields } from "./TimeAndPlaceFields";

export function CatchForm({ record }: { record: Catch }) {
  const { form, saving } = useCatchForm(record);
  const day = useField({ form, name: "at.day" });
  const clock = useField({ form, name: "at.clock" });
  const position = useField({ form, name: "at.position" });

  return (
    <Screen kind="sheet" title="Catch details" footer={<SaveBar {...saving} />}>
      <FishFields form={form} />
      <Card>
        <form.Field name="details.lure">{(field) => <LureField field={field} />}</form.Field>
        <form.Field name="details.note">
          {(field) => <FormField field={field} label="Note" multiline />}
        </form.Field>
      </Card>
      <form.Field name="photos">
        {({ state, handleChange }) => (
          <PhotoField
            recordId={record.id}
            most={MAX_PHOTOS.catches}
            photos={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <TimeAndPlaceFields day={day} clock={clock} position={position} />
    </Screen>
  );
}
