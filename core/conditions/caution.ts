import { z } from "zod";
import { instantSchema } from "../time";

const cautionKindSchema = z.enum([
  // From the boat and the timetable.
  "boatLength",
  "boatLimits",
  "fuel",
  "darkness",
  "pastMidnight",
  "lateStart",
  "turn",
  "outboundEbb",
  "earlyAtBar",
  "ebb",
  "weakEbb",
  // From where the stops lie.
  "closure",
  "unknownClosures",
  "foreignStop",
  "foreignRoute",
  "missingSpecies",
  // From the data.
  "wind",
  "outlook",
  "estimate",
  "noTides",
  "gap",
]);
export type CautionKind = z.infer<typeof cautionKindSchema>;

/** One thing to weigh before going. It is shown as `lead` in bold, followed by `text`. */
export const cautionSchema = z.object({
  /** For one that is ranked, replaced or carried over. Read it with `kindOf`. */
  kind: cautionKindSchema.optional().catch(undefined),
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
  return { kind: "gap", level: "caution", lead: `${what}: data unavailable.`, text: advice };
}

/** The first release stored no kinds. These are its leads, whatever the wording is now. */
const FIRST_RELEASE_LEADS: [CautionKind, RegExp][] = [
  ["boatLength", /^Bar restrictions go by length/],
  ["boatLimits", /^The forecast passes your boat’s limits/],
  ["fuel", /^Not enough fuel/],
  ["darkness", /^You .* in the dark\.$/],
  ["turn", /^Turn for home|^This departure leaves no time/],
  ["ebb", / on the ebb$/],
  ["foreignStop", /^This trip fishes/],
  ["missingSpecies", /^No water qualifies/],
  ["wind", /^Wind forecast reaches/],
  ["estimate", /^Scores use the cloud-free estimate/],
  ["noTides", /^Tides: data unavailable/],
  ["gap", /: data unavailable\.$|^The bar report is|^NWS alerts were last checked/],
];

export function kindOf({ kind, lead }: Caution): CautionKind | undefined {
  return kind ?? FIRST_RELEASE_LEADS.find(([, words]) => words.test(lead))?.[0];
}

/** Makes the test of whether a caution is of one of some kinds. */
export function isOfKind(...kinds: CautionKind[]) {
  return (caution: Caution) => kinds.some((kind) => kind === kindOf(caution));
}
