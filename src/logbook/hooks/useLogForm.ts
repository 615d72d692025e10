import type { Photo } from "@/logbook/photos";
import { useNow } from "@/services/useNow";
import { saveFailure } from "@/sync";
import { useDiscardGuard } from "@/ui/useDiscardGuard";
import { type TimeAndPlace, timeAndPlaceSchema, timeAndPlaceTexts } from "@core/logbook";
import {
  type AnyFormApi,
  revalidateLogic,
  useField,
  useForm,
  useStore,
} from "@tanstack/react-form";
import { useMemo, useState } from "react";
import { z } from "zod";

interface Options<Details> {
  original: TimeAndPlace;
  details: Details;
  detailsSchema: z.ZodType<unknown, Details>;
  photos: Photo[];
  save(values: { details: Details; photos: Photo[] }, at: TimeAndPlace): Promise<void>;
}

/** What the catch and observation forms share. After a failed save the form stays as it was typed. */
export function useLogForm<Details>({
  original,
  details,
  detailsSchema,
  photos,
  save,
}: Options<Details>) {
  const now = useNow();
  const [failure, setFailure] = useState<string | null>(null);
  const [defaultValues] = useState(() => ({ details, photos, at: timeAndPlaceTexts(original) }));
  const atSchema = useMemo(() => timeAndPlaceSchema(original, now), [original, now]);
  const schema = z.object({ details: detailsSchema, photos: z.custom<Photo[]>(), at: atSchema });

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema as z.ZodType<unknown, typeof defaultValues> },
    onSubmitInvalid: () => setFailure("Not saved yet. A field above needs fixing."),
    listeners: { onChange: () => setFailure(null) },
    async onSubmit({ value }) {
      try {
        await save(value, atSchema.parse(value.at));
        close();
      } catch (error) {
        setFailure(saveFailure(error).message);
      }
    },
  });
  const close = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));
  const isSaving = useStore(form.store, (state) => state.isSubmitting);
  const onSave = () => void form.handleSubmit();

  return { form, sheet: { failure, isSaving, onSave, fields: useSharedFields(form) } };
}

function useSharedFields(form: AnyFormApi) {
  return {
    photos: useField({ form, name: "photos" }),
    day: useField({ form, name: "at.day" }),
    clock: useField({ form, name: "at.clock" }),
    position: useField({ form, name: "at.position" }),
  };
}

export type LogSheetState = ReturnType<typeof useLogForm>["sheet"];
