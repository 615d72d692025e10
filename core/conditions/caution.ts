import { z } from "zod";
import { instantSchema } from "../time";

/** One thing to weigh before going. It is shown as `lead` in bold, followed by `text`. */
export const cautionSchema = z.object({
  /** "warning" is for an NWS warning, a restricted bar, or a forecast of gale force or more. */
  level: z.enum(["warning", "caution"]),
  lead: z.string(),
  text: z.string(),
  /**
   * Who issued an alert, a headline or a bar restriction. `until` is null where it names no end.
   */
  issued: z
    .object({ by: z.enum(["nws", "coastGuard"]), until: instantSchema.nullable() })
    .optional(),
  /** A bar restriction in the Coast Guard's own words, to set against whichever boat makes the trip. */
  restrictions: z.string().optional(),
  /** Kept from an earlier check, because its source has not answered since. */
  isCarried: z.boolean().optional(),
});
export type Caution = z.infer<typeof cautionSchema>;

export function missingDataCaution(what: string, advice: string): Caution {
  return { level: "caution", lead: `${what}: data unavailable.`, text: advice };
}
