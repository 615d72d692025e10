import type { ComponentProps } from "react";
import { TextField } from "./TextField";

/** The part of a @tanstack/react-form field that a text input needs. */
export interface TextBinding {
  state: { value: string; meta: { errors: readonly ({ message: string } | undefined)[] } };
  handleChange(text: string): void;
  handleBlur(): void;
}

type Props = ComponentProps<typeof TextField> & { field: TextBinding };

/** A text field of a form, with its first error beside it. */
export function FormField({ field, ...props }: Props) {
  return (
    <TextField
      value={field.state.value}
      error={field.state.meta.errors[0]?.message}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      {...props}
    />
  );
}

/** For text that `typedNumberSchema` reads. The unit follows the label, as in "Weight (lb)". */
export function NumberField({ label, unit, ...props }: Props & { unit?: string }) {
  return <FormField label={unit ? `${label} (${unit})` : label} inputMode="decimal" {...props} />;
}
