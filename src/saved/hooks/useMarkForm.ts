import { saveFailure } from "@/sync";
import { useDiscardGuard } from "@/ui/useDiscardGuard";
import { editedFields } from "@core/logbook";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import type { z } from "zod";

export interface Saving {
  failure: string | null;
  isSaving: boolean;
  onSave(): void;
  /** Closes the sheet without asking about its changes. */
  close(): void;
}

/** A form of text fields. `save` gets every value, and apart from them the ones that were changed. */
export function useMarkForm<Values extends object, Texts extends Record<keyof Values, string>>(
  texts: Texts,
  schema: z.ZodType<Values, Texts>,
  save: (values: Values, edited: Partial<Values>) => Promise<unknown>,
) {
  const [defaultValues] = useState(texts);
  const [failure, setFailure] = useState<string | null>(null);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: () => setFailure(null) },
    async onSubmit({ value }) {
      try {
        const values = schema.parse(value);
        await save(values, editedFields(values, defaultValues, value));
        close();
      } catch (error) {
        setFailure(saveFailure(error).message);
      }
    },
  });
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const isSaving = useStore(form.store, (state) => state.isSubmitting);
  const close = useDiscardGuard(isDirty);
  const saving: Saving = { failure, isSaving, close, onSave: () => void form.handleSubmit() };
  return { form, saving };
}
