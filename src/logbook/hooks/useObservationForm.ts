import { saveObservation } from "@/logbook/logObservation";
import { momentAt } from "@/logbook/moment";
import { photosOf, saveWithPhotos } from "@/logbook/photos";
import { updateRecord, useRecord } from "@/sync";
import { editedFields, observationDetailsSchema, type TimeAndPlace } from "@core/logbook";
import type { Observation } from "@core/records";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { z } from "zod";
import { useLogForm } from "./useLogForm";

/** With no id, it is the time and place of a new observation. */
export type ObservationSubject = TimeAndPlace & Partial<Observation>;

export function useObservationForm(subject: ObservationSubject) {
  const stored = useRecord("observations", subject.id);
  const [original] = useState(() => ({ ...subject, id: subject.id ?? randomUUID() }));
  const texts: z.input<typeof observationDetailsSchema> = {
    type: original.type ?? null,
    note: original.note ?? "",
  };

  return useLogForm({
    original,
    stored,
    details: texts,
    detailsSchema: observationDetailsSchema,
    photos: photosOf(original),
    save: ({ details, photos }, moved) =>
      saveWithPhotos("observations", original, photos, async (fields) => {
        const { id } = original;
        const values = observationDetailsSchema.parse(details);
        if (!stored) {
          const moment = moved ?? (await momentAt(original));
          return saveObservation({ id, ...values, ...fields, ...moment });
        }
        const edited = editedFields(values, texts, details);
        return updateRecord("observations", id, { ...edited, ...fields, ...moved }, original);
      }),
  });
}
