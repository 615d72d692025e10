import { uniq } from "es-toolkit/array";
import { METERS_PER_FOOT } from "../format/units";

/** Where the part about charter boats begins, which have a limit of their own. */
const CHARTER_PART = /\/\s*uninspected passenger vessels:/i;
const LENGTH = /(?<![\d.])(\d{1,3})(?:[\s-]*(?:feet|foot|ft)\b|\s*['’])/gi;
const BARE_LENGTH = /^(\d{1,3})\.?$/;
const LANDMARK = /\b(?:buoys?|markers?|light|channel)\s*#?\d+/gi;
const EVERY_BOAT = /^all\b|\bshall not transit\b|\bclosed\b/i;
/** Words that turn a restriction's sense, or show that its figure is not a boat's length. */
const OTHER_SENSE = /\b(?:over|above|greater|more|longer|larger|except|swells?|seas|breaks)\b/i;
const SPEAKS_OF_LENGTH = /\b(?:feet|foot|ft|under|less|length)\b/i;

/**
 * The length in feet up to which a restriction keeps recreational boats in: infinite if it holds them
 * all, and null if it cannot be told. Each station types its own words, so only plain ones are read.
 */
export function readRestrictedFeet(restrictions: string): number | null {
  const words = restrictions
    .split(CHARTER_PART)[0]
    .replace(/^\s*recreational:/i, "")
    .replace(LANDMARK, "")
    .trim();
  if (BARE_LENGTH.test(words)) return parseInt(words);
  if (OTHER_SENSE.test(words) || /\d/.test(words.replace(LENGTH, ""))) return null;
  const lengths = uniq([...words.matchAll(LENGTH)].map(([, feet]) => Number(feet)));
  if (lengths.length > 0) return lengths.length === 1 ? lengths[0] : null;
  return EVERY_BOAT.test(words) && !SPEAKS_OF_LENGTH.test(words) ? Infinity : null;
}

export interface RestrictionVerdict {
  /** Whether it keeps this boat in. Null where its words or the boat's length are not known. */
  holdsBoat: boolean | null;
  lead: string;
  text: string;
}

/**
 * Sets a restriction against a boat's length, in feet as the Coast Guard gives it. A boat of just the
 * length named counts as held.
 */
export function judgeRestriction(restrictions: string, lengthM?: number): RestrictionVerdict {
  const limit = readRestrictedFeet(restrictions);
  const feet = lengthM === undefined ? null : Math.round(lengthM / METERS_PER_FOOT);
  if (limit === Infinity)
    return {
      holdsBoat: true,
      lead: "Restricted for all recreational boats,",
      text: "whatever their length.",
    };
  // A zero on a restricted bar contradicts itself, or concerns only charter boats.
  if (!limit) {
    const boat = feet === null ? "your boat" : `your ${feet} ft boat`;
    const text = `Blueseam cannot tell whether that includes ${boat}. Ask the Coast Guard.`;
    return { holdsBoat: null, lead: "Restricted.", text };
  }
  const lead = `Restricted up to ${limit} ft.`;
  if (feet === null) return { holdsBoat: null, lead, text: "Add your boat to compare." };
  const holdsBoat = feet <= limit;
  const text = holdsBoat ? `That includes your ${feet} ft boat.` : `Your boat is ${feet} ft.`;
  return { holdsBoat, lead, text };
}
