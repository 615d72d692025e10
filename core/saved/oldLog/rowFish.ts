import { memoize } from "es-toolkit/function";
import { sumBy } from "es-toolkit/math";
import { quoted } from "../../exchange/refusals";
import { OUTCOME_NAMES } from "../../logbook";
import { type Catch, CATCH_LIMITS, MAX_NAME_LENGTH } from "../../records";
import { allSpeciesIds, type Fishery, SPECIES_IDS, speciesName } from "../../species";
import {
  type CountedName,
  isLostFish,
  recognizeOutcome,
  recognizeSpecies,
  splitCountedNames,
} from "./fishNames";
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
const NUMBER_CHOICES = [
  { value: "count", label: "The number of fish" },
  { value: "other", label: "Something else" },
];
const speciesChoices = memoize((region: Fishery) => [
  AS_WRITTEN,
  ...allSpeciesIds(region).map((id) => ({ value: id, label: speciesName(id, region) })),
]);

/** Makes the reader of a row's fish, one entry for each species and outcome. It gives none for a day with none. */
export function fishReader(ask: Ask) {
  // A log repeats its names, and reading one is slow.
  const splitNames = memoize(splitCountedNames);
  const identifierIn = memoize((region: Fishery) =>
    memoize((name: string) => identify(name, region, ask)),
  );

  function readTallies(row: RowCells, region: Fishery): Fish[] {
    return row.find("tally").map((index) => {
      const { name, outcome } = splitTallyHeading(row.columns[index].heading);
      const { species, saysMore } = identifierIn(region)(name);
      const count = row.takeAt(index, (cell) => (YES.test(cell) ? 1 : requireCount(cell)))!;
      if (saysMore && count > 0) row.giveBack([index]);
      return { ...species, count, outcome };
    });
  }

  function readNames(row: RowCells, cell: string): CountedName[] | undefined {
    if (cell.length > MAX_NAME_LENGTH) return undefined;
    return splitNames(cell).map(({ name, count, doubtful }) => {
      if (!doubtful) return { name, count };
      // An answer about "Coho 3" says nothing of "King 3", or of "Coho 22".
      const key = `number:${name.toLowerCase()}:${String(count).length}`;
      const text = `What is the ${count} in ${quoted(doubtful)}?`;
      const isCount =
        row.find("count").length === 0 && ask({ key, text, choices: NUMBER_CHOICES }) === "count";
      return isCount ? { name, count } : { name: doubtful };
    });
  }

  function readNamedFish(row: RowCells, region: Fishery): Fish[] {
    if (NO_FISH.test(row.text("species") ?? "") || isLostFish(row.text("outcome") ?? "")) return [];
    const names = row.take("species", (cell) => readNames(row, cell)) ?? [];
    const kinds = names.map(({ name, count }) => {
      if (isLostFish(name)) {
        row.giveBack(row.find("species"));
        return { count: 0 };
      }
      const { species, saysMore } = identifierIn(region)(name);
      if (saysMore) row.giveBack(row.find("species"));
      return { species, count };
    });
    const outcome = row.take("outcome", recognizeOutcome, (read) => OUTCOME_NAMES[read]);
    if (kinds.length > 1)
      return kinds.map(({ species, count = 1 }) => ({ ...species, count, outcome }));

    const total = kinds[0]?.count ?? row.take("count", requireCount);
    return splitByOutcome(row, total).map((part) => ({ ...kinds[0]?.species, outcome, ...part }));
  }

  return function readFish(row: RowCells, region: Fishery): Fish[] {
    const tallied = readTallies(row, region);
    const isFish = row.find("species").length > 0 || describesFish(row);
    return [...(isFish ? readNamedFish(row, region) : []), ...tallied].filter(
      ({ count }) => count > 0,
    );
  };
}

/** Whether a row that names no species is a fish all the same. */
function describesFish(row: RowCells): boolean {
  const hasColumn = (...roles: string[]) => row.columns.some(({ role }) => roles.includes(role));
  const isDescribed =
    row.find("count", "kept", "released", "outcome", "lengthCm", "weightKg").length > 0;
  // A log of one kind of fish needs no column to say that a row is one.
  const isImplied =
    !hasColumn("species", "count", "kept", "released") &&
    row.find("time", "lure", "latitude", "position").length > 0;
  return !hasColumn("tally") && (isDescribed || isImplied);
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

/** The species that a name stands for, and whether the name says more than that. */
function identify(
  name: string,
  region: Fishery,
  ask: Ask,
): { species: Pick<Fish, "speciesId" | "otherSpecies">; saysMore?: boolean } {
  const question = {
    key: `species:${name.toLowerCase()}`,
    text: name,
    choices: speciesChoices(region),
  };
  const recognized = recognizeSpecies(name, region);
  const answer = ask(question, recognized?.id ?? AS_WRITTEN.value);
  const speciesId = SPECIES_IDS.find((id) => id === answer);
  return speciesId
    ? { species: { speciesId }, saysMore: recognized?.saysMore ?? true }
    : { species: { otherSpecies: name.slice(0, MAX_NAME_LENGTH) } };
}
