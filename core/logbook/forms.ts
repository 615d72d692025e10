import { z } from "zod";
import { formatPosition } from "../format/navigation";
import { typedMeasureSchema } from "../format/typedMeasure";
import { typedNumberSchema } from "../format/typedNumber";
import { DAY_FORMAT, instantOf, typedClockSchema, typedDaySchema } from "../format/typedTime";
import { type DisplayUnit, displayUnit, type Units } from "../format/units";
import type { LatLon } from "../geo";
import { positionFieldSchema } from "../position";
import {
  type Catch,
  CATCH_LIMITS,
  catchSchema,
  hasPosition,
  type LoggedAt,
  noteSchema,
  observationSchema,
  timeZoneOf,
} from "../records";
import { formatClock, localTime, MINUTE_MS } from "../time";
import { keysOf } from "../util/collections";
import { hookDepthUnit } from "./catches";

export interface TimeAndPlace extends LatLon {
  time: number;
}

/** The time that stands for a day whose hour is not known. It is on that day in any nearby zone. */
export const UNTIMED_CLOCK = "12:00";

export function timeAndPlaceTexts(shown: LoggedAt) {
  const zone = timeZoneOf(shown);
  return {
    day: localTime(shown.time, zone).toFormat(DAY_FORMAT),
    clock: shown.isUntimed ? "" : formatClock(shown.time, zone),
    position: hasPosition(shown) ? formatPosition(shown) : "",
  };
}

/** Lets a field stay blank if the record has a gap there. */
function keepingGap<Value>(isGap: boolean | undefined, schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => (isGap && text.trim() === "" ? undefined : text))
    .pipe(schema.optional());
}

/**
 * Reads a form's date, time and position. A position with no hemisphere takes that of `near`. The
 * texts are rounded, so a part that still reads as it did keeps its exact value.
 */
export function timeAndPlaceSchema(original: LoggedAt, now: number, near: LatLon) {
  const whenSchema = z.object({
    day: typedDaySchema,
    clock: keepingGap(original.isUntimed, typedClockSchema),
  });
  const was = whenSchema.parse(timeAndPlaceTexts(original));
  const point = hasPosition(original) ? original : undefined;
  const fields = whenSchema.extend({
    position: keepingGap(!point, positionFieldSchema(near, point)),
  });
  return fields.transform(({ day, clock, position }, context): LoggedAt => {
    const place = position ?? { timeZone: original.timeZone };
    const known = { ...place, ...(!clock && { isUntimed: original.isUntimed }) };
    if (day === was.day && clock === was.clock) return { ...known, time: original.time };

    const zone = timeZoneOf(place);
    const earliest = instantOf(day, clock ?? "00:00", zone);
    const refuse = (message: string) =>
      context.addIssue({ code: "custom", path: [day === was.day ? "clock" : "day"], message });
    if (earliest > now + MINUTE_MS) refuse("That is in the future");
    if (earliest < 0) refuse("Enter a date from 1970 on");
    return { ...known, time: instantOf(day, clock ?? UNTIMED_CLOCK, zone) };
  });
}

export function catchUnits(units: Units) {
  return {
    lengthCm: displayUnit("lengthCm", units),
    weightKg: displayUnit("weightKg", units),
    depthM: hookDepthUnit(units),
  };
}
type Measured = keyof ReturnType<typeof catchUnits>;

/**
 * A stored measure as a form's text: without trailing zeros, and fine enough to give back what was
 * typed.
 */
export function measuredText({ fromStored }: DisplayUnit, value: number | undefined): string {
  return value === undefined ? "" : String(Number(fromStored(value).toFixed(2)));
}

function measuredSchema(name: Measured, units: Units) {
  const unit = catchUnits(units)[name];
  const { fromStored, symbol } = unit;
  const { min, max } = CATCH_LIMITS[name];
  const [least, most] = [
    Math.ceil(fromStored(min) * 10) / 10,
    Math.floor(fromStored(max) * 10) / 10,
  ];
  return typedMeasureSchema(unit).refine(
    (value) => isAllowed(name, value),
    `Enter ${least} to ${most} ${symbol}`,
  );
}

const isAllowed = (name: keyof Catch, value: unknown) =>
  catchSchema.shape[name].safeParse(value).success;

export const unlessBlank = (schema: z.ZodString) => schema.transform((text) => text || undefined);

/**
 * Reads a catch's form, typed in the user's units, into its fields. The record's schema sets the
 * limits.
 */
export function catchDetailsSchema(units: Units) {
  const { min, max } = CATCH_LIMITS.count;
  return catchSchema.pick({ speciesId: true, outcome: true }).extend({
    otherSpecies: unlessBlank(catchSchema.shape.otherSpecies.unwrap()),
    count: typedNumberSchema.refine(
      (value) => isAllowed("count", value),
      `Enter a whole number from ${min} to ${max}`,
    ),
    lengthCm: measuredSchema("lengthCm", units),
    weightKg: measuredSchema("weightKg", units),
    depthM: measuredSchema("depthM", units),
    lure: unlessBlank(catchSchema.shape.lure.unwrap()),
    note: unlessBlank(noteSchema),
  });
}
export type CatchTexts = z.input<ReturnType<typeof catchDetailsSchema>>;

export function catchTexts(record: Catch, units: Units): CatchTexts {
  const text = (name: Measured) => measuredText(catchUnits(units)[name], record[name]);
  return {
    speciesId: record.speciesId,
    otherSpecies: record.otherSpecies ?? "",
    outcome: record.outcome,
    count: String(record.count),
    lengthCm: text("lengthCm"),
    weightKg: text("weightKg"),
    depthM: text("depthM"),
    lure: record.lure ?? "",
    note: record.note ?? "",
  };
}

export const observationDetailsSchema = z.object({
  type: z.string().nullable().pipe(observationSchema.shape.type),
  note: unlessBlank(noteSchema),
});

/**
 * Picks the fields that the user changed, so that a form left open cannot undo another device's
 * edit.
 */
export function editedFields<Values extends object>(
  values: Values,
  before: Partial<Record<keyof Values, unknown>>,
  after: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const edited: Partial<Values> = {};
  for (const name of keysOf(after)) if (after[name] !== before[name]) edited[name] = values[name];
  return edited;
}
