import { confirmMove, isSamePlace, momentAt, moveMoment } from "@/logbook/moment";
import type { Photo } from "@/logbook/photos";
import { useVantage } from "@/preferences/vantage";
import { useNow } from "@/services/useNow";
import { useRecordForm } from "@/sync/useRecordForm";
import { type TimeAndPlace, timeAndPlaceSchema, timeAndPlaceTexts } from "@core/logbook";
import type { Moment } from "@core/records";
import { type AnyFormApi, useField } from "@tanstack/react-form";
import { useState } from "react";
import { z } from "zod";

interface Options<Details> {
  /** The record's time and place when the form opened. */
  original: TimeAndPlace;
  /** The record as it is now, with any readings that a sync has brought since. Null for a new one. */
  stored: Moment | null;
  details: Details;
  detailsSchema: z.ZodType<unknown, Details>;
  photos: Photo[];
  /** `moved` is set if the time or the place was changed. */
  save(values: { details: Details; photos: Photo[] }, moved?: Moment): Promise<void>;
}

/** A record form with the fields that catches and observations share: photos, time and place. */
export function useLogForm<Details>({
  original,
  stored,
  details,
  detailsSchema,
  photos,
  save,
}: Options<Details>) {
  const [initialTexts] = useState(() => ({ details, photos, at: timeAndPlaceTexts(original) }));
  const atSchema = timeAndPlaceSchema(original, useNow(), useVantage());
  const schema = z.object({ details: detailsSchema, photos: z.custom<Photo[]>(), at: atSchema });
  const isMoved = (at: TimeAndPlace) => at.time !== original.time || !isSamePlace(at, original);

  const { form, saving } = useRecordForm({
    initialTexts,
    schema: schema as z.ZodType<{ at: TimeAndPlace }, typeof initialTexts>,
    invalidMessage: "Not saved yet. A field above needs fixing.",
    confirmSave: async ({ at }) => !stored || !isMoved(at) || confirmMove(stored, at),
    async save({ values: { at }, texts }) {
      if (!isMoved(at)) return save(texts);
      return save(texts, await (stored ? moveMoment(stored, at) : momentAt(at)));
    },
  });
  return { form, sheet: { saving, fields: useSharedFields(form) } };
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
