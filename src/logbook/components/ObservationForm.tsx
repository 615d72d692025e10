import { useLogForm } from "@/logbook/hooks/useLogForm";
import { saveObservation } from "@/logbook/logObservation";
import { OBSERVATION_ICONS } from "@/logbook/looks";
import { momentAt } from "@/logbook/moment";
import { photosOf, saveWithPhotos } from "@/logbook/photos";
import { updateRecord, useRecord } from "@/sync";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { FieldError, FormField } from "@/ui/FormField";
import { editedFields, observationDetailsSchema, type TimeAndPlace } from "@core/logbook";
import type { Observation } from "@core/records";
import { OBSERVATION_NAMES } from "@core/records";
import { keysOf } from "@core/util/collections";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { z } from "zod";
import { LogFormSheet } from "./LogFormSheet";

const TYPES = keysOf(OBSERVATION_NAMES).map((value) => ({
  value,
  label: OBSERVATION_NAMES[value],
  icon: OBSERVATION_ICONS[value],
}));

/** A saved observation or, with no id, the time and place of a new one. */
type ObservationDraft = TimeAndPlace & Partial<Observation>;

export function ObservationForm({ record }: { record: ObservationDraft }) {
  const { form, sheet } = useObservationForm(record);
  return (
    <LogFormSheet
      title="Observation"
      kind="observations"
      recordId={record.id}

      {...sheet}
    >
      <Card title="What did you see?">
        <form.Field name="details.type">
          {(field) => (
            <>
              <Chips<string>
                label="Type"
                choices={TYPES}
                value={field.state.value}
                onChange={field.handleChange}
              />
              <FieldError field={field} />
            </>
          )}
        </form.Field>
        <form.Field name="details.note">
          {(field) => <FormField field={field} label="Note" multiline />}
        </form.Field>
      </Card>
    </LogFormSheet>
  );
}

function useObservationForm(record: ObservationDraft) {
  const stored = useRecord("observations", record.id);
  const [original] = useState(() => ({ ...record, id: record.id ?? randomUUID() }));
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
