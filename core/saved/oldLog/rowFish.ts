import { memoize } from "es-toolkit/function";
import { sumBy } from "es-toolkit/math";
import { quoted } from "../../exchange/refusals";
import { OUTCOME_NAMES } from "../../logbook";
import { type Catch, CATCH_LIMITS, MAX_NAME_LENGTH } from "../../records";
import { allSpeciesIds, type Fishery, SPECIES_IDS, speciesName } from "../../species";
import { recognizeOutcome, recognizeSpecies, splitCountedNames } from "./fishNames";
import type { Ask } from "./questions";
import { splitTallyHeading } from "./roles";
import { type RowCells, RowError } from "./rowCells";

type Fish = Pick<Catch, "speciesId" | "otherSpecies" | "count" | "outcome">;
type Outcome = NonNullable<Catch["outcome"]>;

const NO_FISH =
  /^(none|nothing|nil|nada|zero|zip|0|no (fish|catch|bites?|luck)|skunk(ed)?|blank(ed)?)\W*$/i;
const YES = /^(y|yes|x|true|[✓✔☑])$/i;
const NO = /^(n|no|false)$/i;
const OPPOSITE = { kept: "released", released: "kept" } as const;
const AS_WRITTEN = { value: "asWritten", label: "Kept as written" };
const speciesChoices = memoize((region: Fishery) => [
  AS_WRITTEN,
  ...allSpeciesIds(region).map((id) => ({ value: id, label: speciesName(id, region) })),
]);

/** The fish in a row, one entry for each species and outcome. Empty for a day with none. */
export function readFish(row: RowCells, region: Fishery, ask: Ask): Fish[] {
  const tallied = row.find("tally").map((index) => {
    const { name, outcome } = splitTallyHeading(row.columns[index].heading);
    const count = row.takeAt(index, (cell) => (YES.test(cell) ? 1 : requireCount(cell)))!;
    return { ...identify(name, region, ask), count, outcome };
  });
  const hasColumn = (...roles: string[]) => row.columns.some(({ role }) => roles.includes(role));
  const isNamed = row.find("species").length > 0;
  const isDescribed =
    row.find("count", "kept", "released", "outcome", "lengthCm", "weightKg").length > 0;
  // A log of one kind of fish needs no column to say that a row is one.
  const isImplied =
    !hasColumn("species", "count", "kept", "released") &&
    row.find("time", "lure", "latitude", "position").length > 0;
  const isFish = isNamed || (!hasColumn("tally") && (isDescribed || isImplied));
  return [...(isFish ? readNamedFish(row, region, ask) : []), ...tallied].filter(
    ({ count }) => count > 0,
  );
}

function readNamedFish(row: RowCells, region: Fishery, ask: Ask): Fish[] {
  if (NO_FISH.test(row.text("species") ?? "")) return [];
  const names = row.take("species", (cell) =>
    cell.length > MAX_NAME_LENGTH ? undefined : splitCountedNames(cell),
  );
  const kinds = (names ?? []).map(({ name, count }) => {
    const species = identify(name, region, ask);
    if (species.speciesId && (recognizeSpecies(name, region)?.saysMore ?? true))
      row.giveBack("species");
    return { species, count };
  });
  const outcome = row.take("outcome", recognizeOutcome, (read) => OUTCOME_NAMES[read]);
  if (kinds.length > 1)
    return kinds.map(({ species, count = 1 }) => ({ ...species, count, outcome }));

  const total = kinds[0]?.count ?? row.take("count", requireCount);
  return splitByOutcome(row, total).map((part) => ({ ...kinds[0]?.species, outcome, ...part }));
}

/** Reads the Kept and Released columns, which hold either a tick or a number of fish. */
function splitByOutcome(
  row: RowCells,
  total: number | undefined,
): Pick<Fish, "count" | "outcome">[] {
  const parts: { count: number; outcome: Outcome }[] = [];
  let ticked: Outcome | undefined;
  for (const outcome of ["kept", "released"] as const) {
    const read = row.take(outcome, (cell) => {
      if (YES.test(cell)) return outcome;
      return NO.test(cell) ? OPPOSITE[outcome] : (recognizeOutcome(cell) ?? requireCount(cell));
    });
    if (typeof read === "number") parts.push({ count: read, outcome });
    else ticked ??= read;
  }

  const counted = sumBy(parts, ({ count }) => count);
  const isMeasured = row.find("lengthCm", "weightKg").length > 0;
  const rest = (total ?? Math.max(counted, parts.length === 0 || isMeasured ? 1 : 0)) - counted;
  if (rest < 0) throw new RowError("More were kept and released than caught");
  const outcome = ticked ?? (parts.length === 1 ? OPPOSITE[parts[0].outcome] : undefined);
  return [...parts, { count: rest, ...(outcome && { outcome }) }];
}

function requireCount(cell: string): number {
  if (NO_FISH.test(cell)) return 0;
  const count = Number(/^[x×]? ?(\d+)(?:[.,]0{1,2})?(?: ?[x×]| fish)?$/i.exec(cell)?.[1]);
  if (count <= CATCH_LIMITS.count.max) return count;
  throw new RowError(`${quoted(cell)} is not a number of fish up to ${CATCH_LIMITS.count.max}`);
}

function identify(
  name: string,
  region: Fishery,
  ask: Ask,
): Pick<Fish, "speciesId" | "otherSpecies"> {
  const question = {
    key: `species:${name.toLowerCase()}`,
    text: name,
    choices: speciesChoices(region),
  };
  const answer = ask(question, recognizeSpecies(name, region)?.id ?? AS_WRITTEN.value);
  const speciesId = SPECIES_IDS.find((id) => id === answer);
  return speciesId ? { speciesId } : { otherSpecies: name.slice(0, MAX_NAME_LENGTH) };
}
