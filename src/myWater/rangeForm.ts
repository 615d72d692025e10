import { typedNumberSchema } from "@core/format/typedNumber";
import { displayUnit, formatMeasure, measure, type Quantity, type Units } from "@core/format/units";
import { measuredText } from "@core/logbook";
import { waterColorOf } from "@core/ocean/waterColors";
import {
  OWN_FACTOR_IDS,
  OWN_RANGE_LIMITS,
  type OwnFactorId,
  type OwnRange,
  type OwnRanges,
} from "@core/species";
import { tabulate } from "@core/util/collections";
import { uniq } from "es-toolkit/array";
import { z } from "zod";

const QUANTITIES: Record<OwnFactorId, Quantity> = {
  temperature: "temperatureC",
  chlorophyll: "chlorophyll",
};

export const rangeUnit = (id: OwnFactorId, units: Units) => displayUnit(QUANTITIES[id], units);

/** "58.1–64.4 °F" */
export function formatOwnRange(id: OwnFactorId, { low, high }: OwnRange, units: Units): string {
  const quantity = QUANTITIES[id];
  return `${measure(quantity, low, units).figure}–${formatMeasure(quantity, high, units)}`;
}

/** What anglers call the water in a range of chlorophyll: "blue to blue-green". */
export function describeColors({ low, high }: OwnRange): string {
  // A range that ends just where the next color begins holds none of it.
  return uniq([low, 0.999 * high].map(waterColorOf)).join(" to ");
}

/** The form's text for one range, in the user's units. Blank means standard. */
export function rangeText(id: OwnFactorId, range: OwnRange | undefined, units: Units) {
  return tabulate(["low", "high"], (end) => measuredText(rangeUnit(id, units), range?.[end]));
}

/** The schema that parses one range's text. It gives undefined when both ends are blank. */
export function rangeTextSchema(id: OwnFactorId, units: Units) {
  const limits = OWN_RANGE_LIMITS[id];
  const { low: least, high: most } = rangeText(id, limits, units);
  const outside = `Enter ${least} to ${most}`;
  const end = typedNumberSchema
    .transform((typed) => (typed === undefined ? typed : rangeUnit(id, units).toStored(typed)))
    .pipe(z.number().min(limits.low, outside).max(limits.high, outside).optional());
  return z.object({ low: end, high: end }).transform(({ low, high }, context) => {
    if (low === undefined && high === undefined) return undefined;
    if (low !== undefined && high !== undefined && low < high) return { low, high };
    const isHalf = low === undefined || high === undefined;
    context.addIssue({
      code: "custom",
      path: [low === undefined ? "low" : "high"],
      message: isHalf ? "Enter both ends, or neither" : "Enter more than From",
    });
    return z.NEVER;
  });
}

export function rangesText(ranges: OwnRanges | undefined, units: Units) {
  return tabulate(OWN_FACTOR_IDS, (id) => rangeText(id, ranges?.[id], units));
}

export function rangesTextSchema(units: Units) {
  return z.object(tabulate(OWN_FACTOR_IDS, (id) => rangeTextSchema(id, units)));
}
