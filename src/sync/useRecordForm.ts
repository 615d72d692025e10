import { useDiscardGuard } from "@/ui/useDiscardGuard";
import { editedFields } from "@core/logbook";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import type { z } from "zod";
import { saveFailure } from "./writing";

const INVALID = "Not saved. Check the marked fields.";

interface Submission<Values, Texts> {
  /** Every field, parsed. */
  values: Values;
  /** The parsed fields that the user changed. */
  edited: Partial<Values>;
  /** Every field, as it was entered. */
  texts: Texts;
}

interface Options<Values, Texts> {
  initialTexts: Texts;
  schema: z.ZodType<Values, Texts>;
  /** Whether a field may be out of view, so that its error needs a word above Save too. */
  isLong?: boolean;
  /** A last question before saving. If it resolves to false, the form stays open. */
  confirmSave?(values: Values): Promise<boolean>;
  save(submission: Submission<Values, Texts>): Promise<unknown>;
}

/** The state of a form's save, in the shape that `SaveBar` takes. */
export interface Saving {
  failure: string | null;
  isSaving: boolean;
  onSave(): void;
  /** Closes the sheet without asking about its changes. */
  close(): void;
}

/**
 * The form of a sheet that creates or edits a record. It validates on Save, closes the sheet once
 * saved, keeps what was typed if the save fails, and asks before changes are discarded.
 */
export function useRecordForm<Values extends object, Texts extends object>({
  initialTexts,
  schema,
  isLong,
  confirmSave,
  save,
}: Options<Values, Texts>) {
  const [saveError, setSaveError] = useState<string | null>(null);
  const form = useForm({
    defaultValues: initialTexts,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: () => setSaveError(null) },
    async onSubmit({ value: texts }) {
      const values = schema.parse(texts);
      if (confirmSave && !(await confirmSave(values))) return;
      try {
        await save({ values, texts, edited: editedFields(values, initialTexts, texts) });
        close();
      } catch (error) {
        setSaveError(saveFailure(error).message);
      }
    },
  });
  const close = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const isValid = useStore(form.store, (state) => state.isValid);
  const isSaving = useStore(form.store, (state) => state.isSubmitting);

  const failure = isValid ? saveError : isLong ? INVALID : null;
  const saving: Saving = { failure, isSaving, close, onSave: () => void form.handleSubmit() };
  return { form, saving };
}
