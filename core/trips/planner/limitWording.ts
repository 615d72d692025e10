import type { Port } from "../../chart";
import {
  BAR_SWELL_M,
  DEFAULT_EBB_LIMIT_KT,
  ebbBasis,
  type TideTable,
} from "../../conditions/tides";
import { formatMeasure, type Units } from "../../format/units";
import { goesBySeas } from "./harbor";
import type { Limit } from "./turnForHome";

export const ESTIMATED_FROM_HEIGHTS = "estimated from tide heights";

/** A limit in words, such as "the sun sets at 20:14", given its time as it is to be shown. */
export function phraseLimit(
  { limit, limitTime }: Limit,
  clock: string,
  tides: TideTable | null,
): string {
  const isPredicted = ebbBasis(tides, { start: limitTime, end: limitTime }) === "currents";
  switch (limit) {
    case "weather":
      return `wind or seas pass the boat’s limits at ${clock}`;
    case "sunset":
      return `the sun sets at ${clock}`;
    case "fuel":
      return `fuel reaches the one-third reserve at ${clock}`;
    case "ebb":
      return isPredicted
        ? `the ebb passes the boat’s limit at ${clock}`
        : `the ebb starts at ${clock} (${ESTIMATED_FROM_HEIGHTS})`;
    case "ebbEnd":
      return isPredicted
        ? `the ebb eases at ${clock}`
        : `the ebb ends at ${clock} (${ESTIMATED_FROM_HEIGHTS})`;
  }
}

/** The word before a turn's time: "by" or, for a boat that must not come sooner, "at". */
export function turnWord({ limit }: { limit: string }): "by" | "at" {
  return limit === "ebbEnd" ? "at" : "by";
}

/** The rule by which plans, the week and the return clock keep a boat off a bar. */
export function stateEbbRule(units: Units, ebbLimitKt = DEFAULT_EBB_LIMIT_KT, port?: Port): string {
  if (ebbLimitKt === 0)
    return "With an ebb limit of zero, Blueseam avoids the whole ebb at a bar, inlet or pass.";
  const limit = formatMeasure("currentKt", ebbLimitKt, units);
  const calm = formatMeasure("waveM", BAR_SWELL_M.calm, units);
  const heavy = formatMeasure("waveM", BAR_SWELL_M.heavy, units);
  if (port && goesBySeas(port) && ebbLimitKt >= DEFAULT_EBB_LIMIT_KT)
    return `No station gives this ebb’s strength. The tide is small, so Blueseam avoids the ebb only in seas over ${calm}, or when they are not known. With an ebb limit of zero it always does.`;
  return `Blueseam avoids a bar, inlet or pass while the ebb runs over ${limit}, in seas up to ${calm}. That limit falls evenly to zero at ${heavy}. From there, or when the seas or the ebb’s strength are not known, it avoids the whole ebb.`;
}
