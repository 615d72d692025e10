import { sortBy } from "es-toolkit/array";
import type { Caution } from "../../conditions";

/** How many of the lesser cautions a card has room for, and how many of them a warning displaces. */
const ROOM = { cautions: 4, perWarning: 1.5 };

// A stored caution has no id, so words of its lead identify it.
const ALWAYS_SHOWN =
  /by length|less certain|Not enough fuel|boat’s limits|trip fishes|ebb to avoid/;
const GAP = /data unavailable|do not cover|last checked| old\./;
const NOTE = /past midnight|no closures|no closed areas|qualifies|estimate/;

function rankOf({ issued, lead, text }: Caution): number {
  if (issued) return 0;
  if (ALWAYS_SHOWN.test(lead)) return 1;
  if (GAP.test(lead)) return 3;
  const isWeakEbb = lead.endsWith("on the ebb") && !/avoid|estimated/.test(text);
  return isWeakEbb || NOTE.test(lead) ? 4 : 2;
}

/**
 * A trip's warnings, and its lesser cautions by rank: official ones, what may rule the trip out,
 * hazards, gaps in the data, then notes. `shownCount` of those stay in view while the rest are folded.
 */
export function rankCautions(all: readonly Caution[]) {
  const warnings = all.filter(({ level }) => level === "warning");
  const cautions = sortBy(
    all.filter(({ level }) => level !== "warning"),
    [rankOf],
  );
  const room = Math.floor(ROOM.cautions - ROOM.perWarning * warnings.length);
  const pressing = cautions.filter((caution) => rankOf(caution) <= 1);
  return { warnings, cautions, shownCount: Math.max(room, pressing.length) };
}
