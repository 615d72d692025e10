import { isSamePlace, waypointIdNear } from "@/logbook/moment";
import { photosOf, saveWithPhotos } from "@/logbook/photos";
import { useUnits } from "@/preferences";
import { updateRecord } from "@/sync";
import { catchDetailsSchema, catchTexts, editedFields } from "@core/logbook";
import type { Catch } from "@core/records";
import { useState } from "react";
import { useLogForm } from "./useLogForm";

export function useCatchForm(record: Catch) {
  // A sync while the form is open must not move what the user's changes are measured against.
  const [original] = useState(record);
  const [units] = useState(useUnits());
  const texts = catchTexts(original, units);
  const schema = catchDetailsSchema(units);

  return useLogForm({
    original,
    stored: record,
    details: texts,
    detailsSchema: schema,
    photos: photosOf(original),
    async save({ details, photos }, moved) {
      const patch = {
        ...editedFields(schema.parse(details), texts, details),
        ...moved,
        ...(moved && !isSamePlace(original, moved) && { waypointId: waypointIdNear(moved) }),
      };
      await saveWithPhotos("catches", original, photos, (fields) =>
        updateRecord("catches", original.id, { ...patch, ...fields }, original),
      );
    },
  });
}

export type CatchFormApi = ReturnType<typeof useCatchForm>["form"];
