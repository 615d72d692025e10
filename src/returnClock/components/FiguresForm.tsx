import { Button } from "@/ui/Button";
import { FieldRow, NumberField } from "@/ui/FormField";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { chunk } from "es-toolkit/array";
import { Keyboard } from "react-native";
import type { z } from "zod";

interface Props<Values> {
  fields: readonly { name: string; label: string; unit: string; text?: string }[];
  schema: z.ZodType<Values, Record<string, string>>;
  submitLabel: string;
  onSubmit(values: Values): void;
}

/** A few numbers, two to a row, and the button that applies them. The sheet stays open. */
export function FiguresForm<Values>({ fields, schema, submitLabel, onSubmit }: Props<Values>) {
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map(({ name, text = "" }) => [name, text])),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value, formApi }) {
      onSubmit(schema.parse(value));
      formApi.reset();
      Keyboard.dismiss();
    },
  });
  return (
    <>
      {chunk(fields, 2).map((row) => (
        <FieldRow key={row[0].name}>
          {row.map(({ name, label, unit }) => (
            <form.Field key={name} name={name}>
              {(field) => <NumberField field={field} label={label} unit={unit} />}
            </form.Field>
          ))}
        </FieldRow>
      ))}
      <Button kind="soft" label={submitLabel} onPress={() => void form.handleSubmit()} />
    </>
  );
}
