import { z } from "zod";

/** One thing to weigh before going. `lead` and `text` read on from each other, the first in bold. */
export const cautionSchema = z.object({
  /** "warning" is for an NWS warning, a restricted bar, or a forecast of gale force or more. */
  level: z.enum(["warning", "caution"]),
  lead: z.string(),
  text: z.string(),
});
export type Caution = z.infer<typeof cautionSchema>;

export function missingDataCaution(what: string, advice: string): Caution {
  return { level: "caution", lead: `${what}: data unavailable.`, text: advice };
}
