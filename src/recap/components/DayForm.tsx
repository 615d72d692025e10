import { saveDay } from "@/logbook/editing";
import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { useUnits } from "@/preferences";
import { useAccount } from "@/services/session";
import { useLoadState, useRecord } from "@/sync";
import { useRecordForm } from "@/sync/useRecordForm";
import { Card } from "@/ui/Card";
import { FormField, NumberField } from "@/ui/FormField";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { typedMeasureSchema } from "@core/format/typedMeasure";
import { formatDay } from "@core/format/typedTime";
import { displayUnit, type DisplayUnit } from "@core/format/units";
import { measuredText, unlessBlank } from "@core/logbook";
import { isFromTheWater } from "@core/logbook/dayLog";
import { dayKeySchema, daySchema, MAX_DAY_FUEL_L } from "@core/records/day";
import { useState } from "react";
import { z } from "zod";
import { NoRecap } from "./WithRecap";

function dayFormSchema(fuelUnit: DisplayUnit) {
  const { crew, note, fuelL } = daySchema.shape;
  return z.object({
    crew: unlessBlank(crew.unwrap()),
    note: unlessBlank(note.unwrap()),
    fuelL: typedMeasureSchema(fuelUnit).refine(
      (liters) => fuelL.safeParse(liters).success,
      `Enter 0 to ${Math.floor(fuelUnit.fromStored(MAX_DAY_FUEL_L))} ${fuelUnit.symbol}`,
    ),
  });
}

/** The sheet for a day's crew, notes and fuel. */
export function DayForm({ day }: { day: string }) {
  const isLoaded = useLoadState() === "loaded";
  const canEdit = useAccount() !== null && isLoaded && dayKeySchema.safeParse(day).success;
  return canEdit ? <DayFields key={day} day={day} /> : <NoRecap />;
}

function DayFields({ day }: { day: string }) {
  const fuelUnit = displayUnit("fuelL", useUnits());
  const { crew, note, fuelL } = useRecord("days", day) ?? {};
  const [seen] = useState({ crew, note, fuelL });
  const isLogged = useLogEntries().some((entry) => entry.day === day && isFromTheWater(entry));
  const { form, saving } = useRecordForm({
    initialTexts: {
      crew: seen.crew ?? "",
      note: seen.note ?? "",
      fuelL: measuredText(fuelUnit, seen.fuelL),
    },
    schema: dayFormSchema(fuelUnit),
    save: ({ edited }) => saveDay(day, isLogged ? edited : { ...edited, isAdded: true }, seen),
  });

  return (
    <Screen kind="sheet" title="Crew and notes" footer={<SaveBar {...saving} />}>
      <Card title={formatDay(day, "cccc, LLL d, yyyy")}>
        <form.Field name="crew">
          {(field) => (
            <FormField
              field={field}
              label="Crew"
              placeholder="Names, with commas"
              autoCapitalize="words"
            />
          )}
        </form.Field>
        <form.Field name="note">
          {(field) => <FormField field={field} label="Notes" multiline />}
        </form.Field>
        <form.Field name="fuelL">
          {(field) => <NumberField field={field} label="Fuel used" unit={fuelUnit.symbol} />}
        </form.Field>
        <Text variant="small" color="muted">
          Left blank, it is estimated from the track and your boat’s burn.
        </Text>
      </Card>
    </Screen>
  );
}
