import { uniq } from "es-toolkit/array";
import type { SectionId } from "../../records";
import { factsByName, type FactSheet, sectionsToDraft } from "./factSheet";

/** The model's text for each section that it was asked for. */
export type ReportDraft = Partial<Record<SectionId, string>>;

export const PLACEHOLDER = /\{(\w+)\}/g;
export const MAX_SECTION_LENGTH = 3000;
const MAX_EXAMPLES = 8;

/** Whole words that match any of the patterns, which are separated by white space. */
function anyOf(patterns: string): RegExp {
  return new RegExp(`\\b(?:${patterns.trim().split(/\s+/).join("|")})\\b`, "gi");
}

const CARDINAL =
  "(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|" +
  "(?:thir|four|fif|six|seven|eigh|nine)?teen|(?:twen|thir|fou?r|fif|six|seven|eigh|nine)t(?:y|ie)|" +
  "hundred|thousand|[mb]illion|dozen)";

/**
 * Numbers written as words. "First" and "second" are allowed, for first light and the order of
 * things.
 */
const NUMBER_WORDS = anyOf(String.raw`
  ${CARDINAL}{1,4}(?:e?s|ths?|ish|fold)? (?:third|fifth|eighth|ninth|twelfth|quarter)s?
  half halve[sd]? twice thrice (?:doubl|tripl|quadrupl)(?:e[sd]?|ing) couple pair digits?
  n[ao]ught nil noon midnight o['’]?clock
`);

// A fact brings its own unit, so a unit in the model's words measures something else: "a few miles".
const UNITS = anyOf(String.raw`
  knots? kts? mph feet ft inch(?:es)? yards? fathoms? fm (?:kilo|centi)?met(?:er|re)s? km miles? nm
  degrees? fahrenheit celsius per\s?cent gallons? lit(?:er|re)s? lbs? seconds minutes
  (?:an?|few|several)\s+(?:foot|hours?|minute|pounds?)
`);

const ASSURANCES = anyOf(String.raw`
  (?:un)?safe\w* (?:re)?open(?:s|ed)? (?:pass|cross|navig)able unrestricted legal(?:ly)? harmless benign
  in[\s-]season all[\s-]clear green[\s-]light (?:risk|hazard|danger|worry|trouble)[\s-]free
  (?:good|fine|okay|ok|clear|cleared)\s+to\s+(?:go|cross|run|fish|launch|head)
  (?:no|not|nothing|never|without|little|low|minimal|free\s+of|\w+n['’]t)(?:[\s-]+\w+){0,3}?[\s-]+(?:risk|danger|hazard|worr|concern|problem|threat|trouble|warning|advisor|alert|restrict|closed|closure)\w*
`);

/** The patterns that a draft must not match, once its placeholders are taken out. */
const RULES: [fault: string, pattern: RegExp][] = [
  // Allowing only these shuts out every script's digits, fractions, look-alike letters and markup.
  ["has a figure or symbol of its own", /[^A-Za-z \n.,;:!?'‘’"“”()/–—-]+/g],
  ["spells out a number", NUMBER_WORDS],
  ["has a Roman numeral", /\b[IVXLC]{2,}\b/g],
  ["has a measure of its own", UNITS],
  ["says or implies that something is safe or open", ASSURANCES],
  ["speaks of missing data", anyOf(String.raw`unavailable no\s+data`)],
  ["has a web address", /:\/\/|\bwww\./gi],
];

/**
 * Matches a placeholder with a sign, a letter or another value right against it, which would make a
 * new figure of it.
 */
const ALTERED_PLACEHOLDER = /(?:[^\s("“—]|\b(?:minus|negative)\s)\{\w+\}|\{\w+\}\w/gi;

/** Why a draft cannot be used, in words that the model can act on. Empty if it can. */
export function faultsOf(draft: ReportDraft, sheet: FactSheet): string[] {
  const facts = factsByName(sheet);
  return sectionsToDraft(sheet).flatMap(({ id }) =>
    faultsOfText(draft[id] ?? "", (name) => facts.has(name)).map((fault) => `${id} ${fault}`),
  );
}

function faultsOfText(text: string, isFact: (name: string) => boolean): string[] {
  if (text.trim() === "") return ["is empty"];
  if (text.length > MAX_SECTION_LENGTH) return [`is over ${MAX_SECTION_LENGTH} characters long`];

  const unknown = (text.match(PLACEHOLDER) ?? []).filter((cited) => !isFact(cited.slice(1, -1)));
  const ownWords = text.replace(PLACEHOLDER, " ");
  return [
    ...describe("cites an unknown placeholder", unknown),
    ...describe("joins something to a placeholder", text.match(ALTERED_PLACEHOLDER)),
    ...RULES.flatMap(([fault, pattern]) => describe(fault, ownWords.match(pattern))),
  ];
}

function describe(fault: string, found: readonly string[] | null): string[] {
  const examples = uniq(found ?? []).slice(0, MAX_EXAMPLES);
  return examples.length > 0 ? [`${fault}: ${examples.join(", ")}`] : [];
}
