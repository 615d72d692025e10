import { confirmMove, isSamePlace, momentAt, moveMoment } from "@/logbook/moment";
import type { Photo } from "@/logbook/photos";
import { useVantage } from "@/preferences/vantage";
import { useNow } from "@/services/useNow";
import { saveFailure } from "@/sync";
import { useDiscardGuard } from "@/ui/useDiscardGuard";
import { type TimeAndPlace, timeAndPlaceSchema, timeAndPlaceTexts } from "@core/logbook";
import type { Moment } from "@core/records";
import {
  type AnyFormApi,
  revalidateLogic,
  useField,
  useForm,
  useStore,
} from "@tanstack/react-form";
import { useState } from "react";
import { z } from "zod";

interface Options<Details> {
  /** As it was when the form opened. */
  original: TimeAndPlace;
  /** The record as it is now, with any readings that a sync has brought since. Null for a new one. */
  stored: Moment | null;
  details: Details;
  detailsSchema: z.ZodType<unknown, Details>;
  photos: Photo[];
  /** `moved` is set if the time or the place was changed. */
  save(values: { details: Details; photos: Photo[] }, moved?: Moment): Promise<void>;
}

/** What the catch and observation forms share. After a failed save the form stays as it was typed. */
export function useLogForm<Details>({
  original,
  stored,
  details,
  detailsSchema,
  photos,
  save,
}: Options<Details>) {
  const [failure, setFailure] = useState<string | null>(null);
  const [defaultValues] = useState(() => ({ details, photos, at: timeAndPlaceTexts(original) }));
  const atSchema = timeAndPlaceSchema(original, useNow(), useVantage());
  const schema = z.object({ details: detailsSchema, photos: z.custom<Photo[]>(), at: atSchema });

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema as z.ZodType<unknown, typeof defaultValues> },
    onSubmitInvalid: () => setFailure("Not saved yet. A field above needs fixing."),
    listeners: { onChange: () => setFailure(null) },
    async onSubmit({ value }) {
      const at = atSchema.parse(value.at);
      const isMoved = at.time !== original.time || !isSamePlace(at, original);
      if (isMoved && stored && !(await confirmMove(stored, at))) return;
      try {
        if (isMoved) await save(value, await (stored ? moveMoment(stored, at) : momentAt(at)));
        else await save(value);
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
