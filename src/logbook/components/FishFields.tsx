import type { CatchFormApi } from "@/logbook/hooks/useCatchForm";
import { useUnits } from "@/preferences";
import { Card } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { FieldRow, NumberField } from "@/ui/FormField";
import { catchUnits, OUTCOME_NAMES } from "@core/logbook";
import { keysOf } from "@core/util/collections";
import { SpeciesField } from "./SpeciesField";

const OUTCOMES = keysOf(OUTCOME_NAMES).map((value) => ({ value, label: OUTCOME_NAMES[value] }));

export function FishFields({ form }: { form: CatchFormApi }) {
  const { lengthCm, weightKg, depthM } = catchUnits(useUnits());
  return (
    <Card>
      <form.Field name="details.speciesId">
        {({ state, handleChange }) => <SpeciesField value={state.value} onChange={handleChange} />}
      </form.Field>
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
