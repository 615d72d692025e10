import { useLogForm } from "@/logbook/hooks/useLogForm";
import { waypointIdNear } from "@/logbook/moment";
import { photosOf, saveWithPhotos } from "@/logbook/photos";
import { useUnits } from "@/preferences";
import { updateRecord, useRecords } from "@/sync";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { FieldRow, FormField, NumberField, type TextBinding } from "@/ui/FormField";
import { isSamePoint, type LatLon } from "@core/geo";
import {
  catchDetailsSchema,
  catchTexts,
  catchUnits,
  editedFields,
  luresByUse,
  OUTCOME_NAMES,
} from "@core/logbook";
import { type Catch, hasPosition } from "@core/records";
import { keysOf } from "@core/util/collections";
import { useMemo, useState } from "react";
import { LogFormSheet } from "./LogFormSheet";
import { SpeciesField } from "./SpeciesField";

const OUTCOMES = keysOf(OUTCOME_NAMES).map((value) => ({ value, label: OUTCOME_NAMES[value] }));

const SUGGESTED_LURES = 3;

type CatchFormApi = ReturnType<typeof useCatchForm>["form"];

export function CatchForm({ record }: { record: Catch }) {
  const { form, sheet } = useCatchForm(record);
  return (
    <LogFormSheet
      title="Catch details"
      kind="catches"
      recordId={record.id}

      {...sheet}
    >
      <FishFields form={form} place={hasPosition(record) ? record : null} />
      <Card>
        <form.Field name="details.lure">{(field) => <LureField field={field} />}</form.Field>
        <form.Field name="details.note">
          {(field) => <FormField field={field} label="Note" multiline />}
        </form.Field>
      </Card>
    </LogFormSheet>
  );
}

function useCatchForm(record: Catch) {
  // Edits are measured against the record as it was on opening, even if a sync changes it.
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
      const isPlacedAnew = moved && hasPosition(moved) && !isSamePoint(original, moved);
      const patch = {
        ...editedFields(schema.parse(details), texts, details),
        ...moved,
        ...(isPlacedAnew && { waypointId: waypointIdNear(moved) }),
      };
      await saveWithPhotos("catches", original, photos, (fields) =>
        updateRecord("catches", original.id, { ...patch, ...fields }, original),
      );
    },
  });
}

function FishFields({ form, place }: { form: CatchFormApi; place: LatLon | null }) {
  const { lengthCm, weightKg, depthM } = catchUnits(useUnits());
  return (
    <Card>
      <form.Field name="details.speciesId">
        {({ state, handleChange }) => (
          <SpeciesField place={place} value={state.value} onChange={handleChange} />
        )}
      </form.Field>
      <form.Subscribe selector={({ values }) => !values.details.speciesId}>
        {(isUnlisted) =>
          isUnlisted && (
            <form.Field name="details.otherSpecies">
              {(field) => <FormField field={field} label="Other fish" />}
            </form.Field>
          )
        }
      </form.Subscribe>
      <FieldRow>
        <form.Field name="details.count">
          {(field) => (
            <NumberField field={field} label="Count" inputMode="numeric" selectTextOnFocus />
          )}
        </form.Field>
        <form.Field name="details.depthM">
          {(field) => (
            <NumberField field={field} label="Hooked at" unit={depthM.symbol} inputMode="decimal" />
          )}
        </form.Field>
      </FieldRow>
      <FieldRow>
        <form.Field name="details.lengthCm">
          {(field) => <NumberField field={field} label="Length" unit={lengthCm.symbol} />}
        </form.Field>
        <form.Field name="details.weightKg">
          {(field) => <NumberField field={field} label="Weight" unit={weightKg.symbol} />}
        </form.Field>
      </FieldRow>
      <form.Field name="details.outcome">
        {({ state, handleChange }) => (
          <Chips
            label="Kept or released"
            choices={OUTCOMES}
            value={state.value ?? null}
            onChange={(outcome) => handleChange(outcome === state.value ? undefined : outcome)}
          />
        )}
      </form.Field>
    </Card>
  );
}

/** The lure's text field, with the most used lures as chips to save typing. */
function LureField({ field }: { field: TextBinding }) {
  const catches = useRecords("catches");
  const usual = useMemo(() => luresByUse(catches).slice(0, SUGGESTED_LURES), [catches]);
  return (
    <>
      <FormField field={field} label="Lure" />
      {usual.length > 0 && (
        <Chips
          label="Your usual lures"
          choices={usual.map(({ label }) => ({ label, value: label }))}
          value={field.state.value}
          onChange={field.handleChange}
        />
      )}
    </>
  );
}
