import { momentAt, movedMoment } from "@/logbook/moment";
import { photosOf, saveWithPhotos } from "@/logbook/photos";
import { createRecord, updateRecord } from "@/sync";
import { editedFields, observationDetailsSchema, type TimeAndPlace } from "@core/logbook";
import type { Observation } from "@core/records";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { z } from "zod";
import { useLogForm } from "./useLogForm";
import { usePhotoNames } from "./usePhotoNames";

/** With no id, it is the time and place of a new observation. */
export type ObservationSubject = TimeAndPlace & Partial<Observation>;

export function useObservationForm(subject: ObservationSubject) {
  const names = usePhotoNames(subject.id, subject.photos);
  const [original] = useState(() => ({
    ...subject,
    photos: names,
    id: subject.id ?? randomUUID(),
  }));
  const texts: z.input<typeof observationDetailsSchema> = {
    type: original.type ?? null,
    note: original.note ?? "",
  };

  return useLogForm({
    original,
    details: texts,
    detailsSchema: observationDetailsSchema,
    photos: photosOf(original),
    save: ({ details, photos }, at) =>
      saveWithPhotos("observations", original, photos, async (fields) => {
        const { id } = original;
        const values = observationDetailsSchema.parse(details);
        if (!subject.id) {
          return createRecord("observations", {
            id,
            ...values,
            ...fields,
            ...(await momentAt(at)),
          });
        }
        const moved = await movedMoment(original, at);
        const edited = editedFields(values, texts, details);
        return updateRecord("observations", id, { ...edited, ...fields, ...moved });
      }),
  });
}
