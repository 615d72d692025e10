import { uniq } from "es-toolkit/array";
import { deburr } from "es-toolkit/string";
import { REGIONS } from "../../geo/regions";
import type { Catch } from "../../records";
import {
  type Fishery,
  isInRange,
  SPECIES,
  SPECIES_IDS,
  type SpeciesId,
  speciesName,
} from "../../species";

/** What anglers call each species, besides its own name and the regions'. Model-labelled. "Tuna" or "marlin" could be several. */
const NICKNAMES: Partial<Record<SpeciesId, string>> = {
  albacore: "albie|alby|albi|albacora|alb|long fin|longfin albacore",
  coho: "silver|cohoe|blueback",
  chinook: "king|spring|springer|tyee|blackmouth|nook",
  halibut: "hali|halibutt|butt|but",
  lingcod: "ling|ling cod|bucket ?mouth",
  rockfish: "rock fish|rock ?cod|rockie",
  bluefin: "blue fin|(pacific|atlantic|giant) bluefin|bft",
  yellowfin: "yellow fin|yft",
  yellowtail: "yellow tail|california yellowtail|mossback|hamachi|jurel|yt",
  dorado: "mahi( ?mahi)?|dolphin ?fish|dodo",
  bigeye: "big eye",
  blackfin: "black fin",
  wahoo: "hoo",
  stripedMarlin: "stripe marlin|stripey|nairagi",
  sailfish: "sail|sail fish",
  swordfish: "sword|swordie|broadbill",
  redSnapper: "american red snapper|ars",
  blackSeaBass: "(black )?sea ?bass|bsb",
  cod: "atlantic cod|codfish",
};
const NAMES = SPECIES_IDS.map((id) => {
  const own = uniq([SPECIES[id].name, ...REGIONS.map((region) => speciesName(id, region))]);
  const names = [...own.map(lettersOf), NICKNAMES[id] ?? id].join("|");
  return { id, pattern: new RegExp(`^(${names})( salmon| tuna)?s?$`) };
});
/** Names that other coasts give to other fish: a Gulf king is a mackerel, and a Northwest red snapper a rockfish. */
const SHARED_NAMES =
  /^(king|silver|ling|halibut|hali|butt?|rock ?fish|yellow ?tail|cod(fish)?|grouper|red snapper|(black )?sea ?bass)s?$/;
/** The kinds of fish that a species covers, the narrowest first. */
const GROUPS: { id: SpeciesId; pattern: RegExp }[] = [
  { id: "shelfRockfish", pattern: /^(canary|widow)s?( rock| rf|$)|^yellow ?tail r(ock|f)/ },
  { id: "rockfish", pattern: /\b(rock ?(fish|cod)|rf)$|^(yelloweye|vermill?ion|quillback)s?$/ },
  { id: "grouper", pattern: /^((gag|scamp)( grouper)?|red grouper)s?$/ },
];
const QUALIFIERS =
  /\b(wild|native|hatchery|(un)?(clipped|marked)|jack|hen|buck|small|big|large|nice|legal|short|keeper|shaker|chicken|peanut)\b/g;

const OUTCOME_WORDS = {
  kept: /^(k|kept|keep|keeper|retained|harvest(ed)?|killed|boxed|bonked)$/,
  released: /^(r|rel|released?|returned|let go|thrown back|c ?r|catch (and )?release)$/,
};

const LOST = /^(lost|miss(ed)?|(broke|came) off|pulled (the )?hook)( it| at [a-z ]+)?\W*$/i;
const COUNTED_NAME =
  /^(?:(\d{1,3}) ?[x×]? )?(\D+?)(?: ?(?: x|×|\() ?(\d{1,3})\)?|[ :=–-]+(\d{1,3}))?$/i;

function lettersOf(name: string): string {
  return (
    deburr(name)
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  ).join(" ");
}

/**
 * The species that a name stands for in a region, or else in any. `saysMore` is set for one such as
 * "Black rockfish" or "Wild coho".
 */
export function recognizeSpecies(
  name: string,
  region?: Fishery,
): { id: SpeciesId; saysMore: boolean } | undefined {
  const find = (text: string, among = NAMES) => among.find(({ pattern }) => pattern.test(text))?.id;
  const exact = find(lettersOf(name));
  const bare = lettersOf(lettersOf(name.replace(/\(.*/, "")).replace(QUALIFIERS, ""));
  const id = exact ?? find(bare) ?? find(bare, GROUPS);
  if (!id || (region && !isInRange(id, region) && SHARED_NAMES.test(bare))) return undefined;
  return { id, saysMore: !exact || /[\d?]/.test(name) };
}

export function recognizeOutcome(text: string): Catch["outcome"] {
  const plain = lettersOf(text);
  if (OUTCOME_WORDS.kept.test(plain)) return "kept";
  return OUTCOME_WORDS.released.test(plain) ? "released" : undefined;
}

export const isLostFish = (text: string) => LOST.test(text);

export interface CountedName {
  name: string;
  count?: number;
  /** The words as written, where their number may be a size, as in "King 22". */
  doubtful?: string;
}

/** Splits "2 coho and a king" or "Coho x3" into names and counts. Any other cell is one name. */
export function splitCountedNames(cell: string): CountedName[] {
  const parts = cell.split(/[,;+&/]| and /i).map((part) => {
    const [, before, name = "", after, bare] = COUNTED_NAME.exec(part.trim()) ?? [];
    // "20 lb king" is one fish.
    const isSize = /^(lbs?|pounds?|kg|kilos?|in|inch|cm)\b/i.test(name) || (before && bare);
    const digits = isSize ? undefined : (before ?? after ?? bare);
    const doubtful = bare && !isLostFish(name) ? part.trim() : undefined;
    return { name: name.replace(/^(an?|one) /i, ""), digits, doubtful, isSize };
  });
  const isList =
    parts.some(({ digits }) => digits) &&
    parts.every(({ name, digits, isSize }) => digits ?? (!isSize && recognizeSpecies(name)));
  if (!isList) return [{ name: cell }];
  return parts.map(({ name, digits = 1, doubtful }) => ({ name, count: Number(digits), doubtful }));
}
