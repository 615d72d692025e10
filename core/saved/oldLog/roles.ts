import { deburr } from "es-toolkit/string";
import { plainHeading } from "../../exchange/csvColumns";
import { unitSymbolOf } from "../../format/typedMeasure";
import { METERS_PER_NM } from "../../geo";
import { CATCH_LIMITS, OBSERVATION_NAMES } from "../../records";
import { keysOf } from "../../util/collections";
import { type BeforeStep, forEachInSteps, mapInSteps } from "../../util/steps";
import { type Gauge, measureGauge, plainGauge, TEMPERATURE_GAUGE } from "./amounts";
import { parseWrittenClock, parseWrittenDate } from "./dates";
import { recognizeOutcome, recognizeSpecies } from "./fishNames";

interface RoleSpec {
  label: string;
  /** Matches its headings, in lowercase words and without their units. */
  heading?: RegExp;
  gauge?: Gauge;
}

const role = (label: string, headings?: string, gauge?: Gauge): RoleSpec => ({
  label,
  heading: headings ? new RegExp(`^(${headings})$`) : undefined,
  gauge,
});
const upTo = (max: number) => ({ min: 0, max });
const DEPTH_UNITS = ["ft", "fm", "m"];
const SPEED_UNITS = ["kt", "mph", "km/h", "m/s"];

/** What a column can hold. One that holds a reading is named as the snapshot names it. */
export const ROLES = {
  detail: role("Added to the note"),
  date: role(
    "Date",
    "((catch|trip|local) )?dates?( caught| fished)?|date ?(and )?time|timestamp|when|caught (at|on)|fecha|datum",
  ),
  time: role(
    "Time of day",
    "((catch|local|hook ?up|bite) )?time( caught| of day| of catch| landed)?|hour|hora|heure|uhrzeit|zeit",
  ),
  species: role(
    "Species",
    "(fish )?species( name| caught)?|(common|fish) name|fish type|(type|kind) of fish|fish|catch|especie|espece|(fisch)?art",
  ),
  count: role(
    "Number of fish",
    "(fish |catch )?count|qty|quantity|(number|num|no|total)( of)?( fish)?( caught)?|(fish )?caught|landed|how many|amount|cantidad|anzahl",
  ),
  lengthCm: role(
    "Length",
    "((fish|fork|total) )?length|len|lgth|size|fl|tl|largo|longueur|lange",
    measureGauge("cm", ["in", "cm", "mm", "ft", "m"], CATCH_LIMITS.lengthCm),
  ),
  weightKg: role(
    "Weight",
    "(fish )?weight|wt|wgt|peso|poids|gewicht",
    measureGauge("kg", ["lb", "kg", "oz", "g"], CATCH_LIMITS.weightKg),
  ),
  outcome: role(
    "Kept or released",
    "(kept|keep) (or )?rel(eased?)?|released (or )?kept|k r|outcome|disposition|fate|status|result",
  ),
  lure: role(
    "Lure",
    "(lures?|baits?)( (or |and )?(lure|bait))?( used| colou?r| type)?|fly|caught (on|with)|senuelo|leurre|koder",
  ),
  note: role("Note", "notes?|comments?|remarks?|desc(ription)?|memo|notas|notiz(en)?"),
  latitude: role("Latitude"),
  longitude: role("Longitude"),
  position: role("Latitude and longitude"),
  sst: role(
    "Sea temperature",
    "((sea|water|surface|sea surface|h 2 o) )?temp(erature?a?)?|sst|water",
    TEMPERATURE_GAUGE,
  ),
  depthM: role(
    "Water depth",
    "(water|bottom|sea) depth|depth of water|bottom|sounding",
    measureGauge("m", DEPTH_UNITS, upTo(11_000)),
  ),
  hookDepthM: role(
    "Hooked at",
    "hooked at|(hook|fish|fishing|lure|gear|(down)?rigger|trolling) depth|depth (caught|hooked|fished)|(down)?rigger",
    measureGauge("m", DEPTH_UNITS, CATCH_LIMITS.depthM),
  ),
  kept: role("Kept", "(number |no |fish )?(kept|keep|keepers|retained|harvested)( number)?"),
  released: role("Released", "(number |no |fish )?(released?|rel|returned)( number)?|c r"),
  tally: role("Number of this species"),
  type: role("Catch or observation"),
  year: role("Year", "year|yr|season"),
  month: role("Month", "month|mo"),
  dayOfMonth: role("Day of the month"),
  timeZone: role("Time zone", "time ?zone|tz"),
  tidePhase: role("Tide", "tide( phase| stage| state)?"),
  tideHeightFt: role(
    "Tide height",
    "tide height",
    measureGauge("ft", ["ft", "m"], { min: -30, max: 60 }),
  ),
  solunarPhase: role("Solunar period", "solunar( period)?"),
  windKt: role("Wind speed", "wind( speed)?", measureGauge("kt", SPEED_UNITS, upTo(200))),
  windDir: role("Wind from", "wind (from|dir|direction)", plainGauge("°", upTo(360))),
  waveM: role(
    "Wave height",
    "(waves?|swell|seas)( height)?",
    measureGauge("m", ["ft", "m"], upTo(30)),
  ),
  swellPeriodS: role("Swell period", "(swell|wave) period", plainGauge("s", upTo(40))),
  currentKt: role("Current speed", "current( speed)?", measureGauge("kt", SPEED_UNITS, upTo(20))),
  currentDir: role("Current toward", "current toward", plainGauge("°", upTo(360))),
  chlorophyll: role("Chlorophyll", "chlorophyll( a)?|chl", plainGauge("mg/m³", upTo(1000))),
  clarity: role("Clarity", undefined, plainGauge("/m", upTo(100))),
  salinity: role("Salinity", "salinity", plainGauge("PSU", upTo(50))),
  temperature30C: role("Water at 30 m", "water at (16|30|98)", TEMPERATURE_GAUGE),
  seabedTemperatureC: role(
    "Water at seabed",
    "water at seabed|bottom temp(erature)?",
    TEMPERATURE_GAUGE,
  ),
  breakDistanceKm: role(
    "Nearest break",
    undefined,
    plainGauge("nm", upTo(1000), METERS_PER_NM / 1000),
  ),
  unused: role("Left out"),
};
export type Role = keyof typeof ROLES;

/** Columns of Blueseam's export whose words, without these units, would mean something else in a log. */
const EXPORT_HEADINGS = new Map<string, Role>([
  ["Clarity (/m)", "clarity"],
  ["Nearest break (nm)", "breakDistanceKm"],
]);
/** Headings that, but for a bracket or what looks like a unit, would be the catch's time or water. */
const OTHER_HEADING = /^time (in|out|start|end|depart\w*|return\w*)$|^temp\w* (\w+ )?air\b/;
const TYPE_NAMES = ["Catch", ...Object.values(OBSERVATION_NAMES)].map((name) => name.toLowerCase());
/** Fish that often have a column of their own, though they are not among our species. */
const OTHER_FISH =
  /^(salmon|tuna|pink|sockeye|chum|cabezon|greenling|bonito|skipjack|marlin|crab|.*(cod|bass)|\w+fish)s?$/i;
const OTHER_UNIT = /^(f|c|deg(ree)?s?|deg[fc]|fahrenheit|celsius|s|sec|psu|nm|utc|gmt)$/;

export const isUnitWord = (word: string) =>
  unitSymbolOf(word) !== undefined || OTHER_UNIT.test(word);

/** A heading's words without its units: those before any bracket, and those from there on. */
function splitHeading(heading: string): string[] {
  const [, before, aside] = /^(.?[^([]*)(.*)/s.exec(deburr(heading.slice(0, 80)))!;
  return [before, aside].map((part) =>
    plainHeading(part)
      .split(" ")
      .filter((word) => !isUnitWord(word) && !/^(est(imated)?|approx)$/.test(word))
      .join(" "),
  );
}

const wordsOf = (heading: string) => splitHeading(heading)[0];
const roleNamed = (words: string) => keysOf(ROLES).find((name) => ROLES[name].heading?.test(words));

/** The measure that a heading names with its brackets, as in "Wind (dir)" or "Depth (hook)". */
function measureNamed(heading: string): Role | undefined {
  const [words, aside] = splitHeading(heading);
  const named = aside && (roleNamed(`${words} ${aside}`) ?? roleNamed(`${aside} ${words}`));
  return named && ROLES[named].gauge ? named : undefined;
}

/** The fish and any outcome in a heading such as "Coho kept" or "# of lings". */
export function splitTallyHeading(heading: string) {
  const words = heading
    .split(/[\s()_#-]+/)
    .filter((word) => !/^(no\.?|number|of|count|qty|caught|)$/i.test(word));
  return {
    name: words.filter((word) => !recognizeOutcome(word)).join(" "),
    outcome: words.map(recognizeOutcome).find(Boolean),
  };
}

/** What a heading alone says that its column holds. */
export function roleOfHeading(heading: string): Role | undefined {
  if (OTHER_HEADING.test(plainHeading(heading))) return undefined;
  const words = wordsOf(heading);
  if (words === "" || words === "size") {
    if (/\b(lbs?|pounds|oz|ounces|kgs?|kilos)\b/i.test(heading)) return "weightKg";
    if (/\b(inches|cm)\b/i.test(heading)) return "lengthCm";
    if (/^(fathoms|fm)$/i.test(heading)) return "depthM";
  }
  const named = measureNamed(heading) ?? roleNamed(words);
  const { name } = splitTallyHeading(heading.slice(0, 80));
  const isFish = recognizeSpecies(name) || OTHER_FISH.test(name);
  return EXPORT_HEADINGS.get(heading) ?? named ?? (isFish ? "tally" : undefined);
}

/** Whether a heading is a bare "Depth", which some logs use for the water and others for the hook. */
export const isBareDepth = (heading: string) =>
  /^(depth|tiefe|profundidad|profondeur)$/.test(wordsOf(heading)) && !measureNamed(heading);

/** Guesses what each column holds, from its heading and its filled cells. Positions are found apart. */
export async function guessRoles(
  columns: readonly { heading: string; cells: string[] }[],
  beforeStep: BeforeStep,
): Promise<Role[]> {
  const headed = await mapInSteps(columns, 1, beforeStep, ({ heading }) => roleOfHeading(heading));
  const roles = await mapInSteps(columns, 1, beforeStep, (column, index) =>
    checkAgainstCells(headed[index], column, headed),
  );
  await forEachInSteps(columns, 1, beforeStep, ({ heading, cells }, index) => {
    const shown = roles[index] ?? roleOfCells(heading, cells);
    if (!roles.includes(shown)) roles[index] = shown;
  });
  return roles.map((guess) => guess ?? "detail");
}

const mostly = (cells: readonly string[], test: (cell: string) => unknown) =>
  cells.filter(test).length > cells.length / 2;
const isWhole = (cell: string) => /^\d+([.,]0+)?$/.test(cell);

/** Corrects what a heading says where its cells show otherwise. */
function checkAgainstCells(
  named: Role | undefined,
  { heading, cells }: { heading: string; cells: string[] },
  others: readonly (Role | undefined)[],
): Role | undefined {
  const words = wordsOf(heading);
  const isDay = words === "day" || named === "date";
  if (isDay && others.includes("month") && mostly(cells, (cell) => /^\d\d?$/.test(cell)))
    return "dayOfMonth";
  // A form stamps each row with when it was sent.
  if (words === "timestamp" && others.filter((other) => other === "date").length > 1)
    return "detail";
  if (named === "time" && !others.includes("date") && mostly(cells, parseWrittenDate))
    return "date";
  if (words === "caught on" && !mostly(cells, parseWrittenDate)) return "lure";
  if (named === "species" && mostly(cells, isWhole)) return "count";
  if (
    named === "count" &&
    !others.includes("species") &&
    mostly(cells, (cell) => /[a-z]{4}/i.test(cell.replace(" fish", "")))
  )
    return "species";
  if (named === "count" && /^(number|num|no)$/.test(words)) {
    const numbersRows = cells.every((cell, index) => Number(cell) === Number(cells[0]) + index);
    if (others[0] === "count" || (numbersRows && cells.length > 2)) return "detail";
  }
  const needsNumbers = named && (ROLES[named].gauge || named === "tally");
  return needsNumbers && cells.length > 0 && !cells.some((cell) => /\d|^(x|none near)$/i.test(cell))
    ? "detail"
    : named;
}

function roleOfCells(heading: string, cells: readonly string[]): Role | undefined {
  const words = wordsOf(heading);
  if (words === "type" && mostly(cells, (cell) => TYPE_NAMES.includes(cell.toLowerCase())))
    return "type";
  if (/^(gear|tackle|rig)$/.test(words)) return "lure";
  if (mostly(cells, parseWrittenDate)) return "date";
  if (!/target/.test(words) && mostly(cells, (cell) => recognizeSpecies(cell))) return "species";
  if (mostly(cells, recognizeOutcome)) return "outcome";
  // Under another heading, a time may be that of leaving or of high water.
  const isClock = (cell: string) => cell.includes(":") && parseWrittenClock(cell);
  return heading === "" && mostly(cells, isClock) ? "time" : undefined;
}
