import { confirmMove, type LoggedMoment, momentAt, moveMoment } from "@/logbook/moment";
import type { Photo } from "@/logbook/photos";
import { useVantage } from "@/preferences/vantage";
import { useNow } from "@/services/useNow";
import { useRecordForm } from "@/sync/useRecordForm";
import { isSamePoint } from "@core/geo";
import { type TimeAndPlace, timeAndPlaceSchema, timeAndPlaceTexts } from "@core/logbook";
import type { LoggedAt, Moment } from "@core/records";
import { type AnyFormApi, useField } from "@tanstack/react-form";
import { useState } from "react";
import { z } from "zod";

/** A form opens no new gap, so a record that had its time and place still has both. */
type Moved<At> = At extends TimeAndPlace ? Moment : LoggedMoment;

interface Options<Details, At> {
  /** The record's time and place when the form opened. */
  original: At;
  /** The record as it is now, with any readings that a sync has brought since. Null for a new one. */
  stored: LoggedMoment | null;
  details: Details;
  detailsSchema: z.ZodType<unknown, Details>;
  photos: Photo[];
  /** `moved` is set if the time or the place was changed. */
  save(values: { details: Details; photos: Photo[] }, moved?: Moved<At>): Promise<void>;
}

/** A record form with the fields that catches and observations share: photos, time and place. */
export function useLogForm<Details, At extends LoggedAt>({
  original,
  stored,
  details,
  detailsSchema,
  photos,
  save,
}: Options<Details, At>) {
  const [initialTexts] = useState(() => ({ details, photos, at: timeAndPlaceTexts(original) }));
  const atSchema = timeAndPlaceSchema(original, useNow(), useVantage());
  const schema = z.object({ details: detailsSchema, photos: z.custom<Photo[]>(), at: atSchema });
  const isMoved = (at: LoggedAt) =>
    at.time !== original.time || at.isUntimed !== original.isUntimed || !isSamePoint(at, original);

  const { form, saving } = useRecordForm({
    initialTexts,
    schema: schema as z.ZodType<{ at: LoggedAt }, typeof initialTexts>,
    isLong: true,
    confirmSave: async ({ at }) => !stored || !isMoved(at) || confirmMove(stored, at),
    async save({ values: { at }, texts }) {
      if (!isMoved(at)) return save(texts);
      const moved = await (stored ? moveMoment(stored, at) : momentAt(at as TimeAndPlace));
      return save(texts, moved as Moved<At>);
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
