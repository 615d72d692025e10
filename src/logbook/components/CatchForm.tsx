import { useCatchForm } from "@/logbook/hooks/useCatchForm";
import { Card } from "@/ui/Card";
import { FormField } from "@/ui/FormField";
import type { Catch } from "@core/records";
import { FishFields } from "./FishFields";
import { LureField } from "./LureField";
import { LogFormSheet } from "./LogFormSheet";

export function CatchForm({ record }: { record: Catch }) {
  const { form, sheet } = useCatchForm(record);
  return (
    <LogFormSheet
      title="Catch details"
      kind="catches"
      recordId={record.id}

      {...sheet}
    >
      <FishFields form={form} />
      <Card>
        <form.Field name="details.lure">{(field) => <LureField field={field} />}</form.Field>
        <form.Field name="details.note">
          {(field) => <FormField field={field} label="Note" multiline />}
        </form.Field>
      </Card>
    </LogFormSheet>
  );
}
