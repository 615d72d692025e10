import { sortBy } from "es-toolkit/array";
import { type Caution, isOfKind } from "../../conditions";

/** How many of the lesser cautions a card has room for, and how many of them a warning displaces. */
const ROOM = { cautions: 4, perWarning: 1.5 };

const isAlwaysShown = isOfKind(
  "boatLength",
  "boatLimits",
  "fuel",
  "outlook",
  "foreignStop",
  "outboundEbb",
  "earlyAtBar",
  "lateStart",
);
const isGap = isOfKind("gap", "noTides");
const isNote = isOfKind("weakEbb", "pastMidnight", "unknownClosures", "missingSpecies", "estimate");

function rankOf(caution: Caution): number {
  if (caution.issued) return 0;
  if (isAlwaysShown(caution)) return 1;
  if (isGap(caution)) return 3;
  return isNote(caution) ? 4 : 2;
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
