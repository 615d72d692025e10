import { deburr } from "es-toolkit/string";
import type { Catch } from "../../records";
import { SPECIES, SPECIES_IDS, type SpeciesId } from "../../species";

/** What anglers call each species, besides its own name. Model-labelled. "Tuna" or "cod" could be several. */
const LOCAL_NAMES: Partial<Record<SpeciesId, string>> = {
  albacore: "albie|alby|albi|albacora|alb|longfin|long fin",
  coho: "silver|cohoe|blueback",
  chinook: "king|spring|springer|tyee|blackmouth|nook",
  halibut: "pacific halibut|hali|halibutt|butt|but",
  lingcod: "ling|ling cod|bucket ?mouth",
  rockfish: "rock fish|rock ?cod|rockie",
  bluefin: "blue fin|pacific bluefin|bft",
  yellowfin: "yellow fin|ahi|yft",
  yellowtail: "yellow tail|california yellowtail|mossback|hamachi|jurel|yt",
  dorado: "mahi( ?mahi)?|dolphin ?fish|dodo",
};
const NAMES = SPECIES_IDS.map((id) => {
  const names = [lettersOf(SPECIES[id].name), LOCAL_NAMES[id] ?? id].join("|");
  return { id, pattern: new RegExp(`^(${names})( salmon| tuna)?s?$`) };
});
/** The kinds of fish that a species covers, the narrowest first. */
const GROUPS: { id: SpeciesId; pattern: RegExp }[] = [
  { id: "shelfRockfish", pattern: /^(canary|widow)s?( rock| rf|$)|^yellow ?tail r(ock|f)/ },
  { id: "rockfish", pattern: /\b(rock ?(fish|cod)|rf)$|^(yelloweye|vermill?ion|quillback)s?$/ },
];
const QUALIFIERS =
  /\b(wild|native|hatchery|(un)?(clipped|marked)|jack|hen|buck|small|big|large|nice|legal|short|keeper|shaker|chicken|peanut)\b/g;

const OUTCOME_WORDS = {
  kept: /^(k|kept|keep|keeper|retained|harvest(ed)?|killed|boxed|bonked)$/,
  released: /^(r|rel|released?|returned|let go|thrown back|c ?r|catch (and )?release)$/,
};

function lettersOf(name: string): string {
  return (
    deburr(name)
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  ).join(" ");
}

/** The species that a name stands for. `saysMore` is set for one such as "Black rockfish" or "Wild coho". */
export function recognizeSpecies(name: string): { id: SpeciesId; saysMore: boolean } | undefined {
  const find = (text: string, among = NAMES) => among.find(({ pattern }) => pattern.test(text))?.id;
  const exact = find(lettersOf(name));
  if (exact) return { id: exact, saysMore: /[\d?]/.test(name) };
  const bare = lettersOf(lettersOf(name.replace(/\(.*/, "")).replace(QUALIFIERS, ""));
  const id = find(bare) ?? find(bare, GROUPS);
  return id && { id, saysMore: true };
}

export function recognizeOutcome(text: string): Catch["outcome"] {
  const plain = lettersOf(text);
  if (OUTCOME_WORDS.kept.test(plain)) return "kept";
  return OUTCOME_WORDS.released.test(plain) ? "released" : undefined;
}

/** Splits "2 coho, 1 king" or "Coho x3" into names and counts. Any other cell is one name. */
export function splitCountedNames(cell: string): { name: string; count?: number }[] {
  const parts = cell.split(/[,;+&/]| and /i).map((part) => {
    const [, before, name, after] =
      /^(?:(\d{1,3}) ?[x×]? )?(\D+?)(?: ?(?: x|×|\() ?(\d{1,3})\)?)?$/i.exec(part.trim()) ?? [];
    // "20 lb king" is one fish.
    const isCount = (before ?? after) && !/^(lbs?|pounds?|kg|kilos?|in|inch|cm)\b/i.test(name);
    return { name, count: isCount ? Number(before ?? after) : undefined };
  });
  return parts.every(({ count }) => count !== undefined) ? parts : [{ name: cell }];
}
