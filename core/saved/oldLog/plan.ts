import { chunk, groupBy } from "es-toolkit/array";
import {
  type Catch,
  compileInSteps,
  hasTimeAndPlace,
  type Observation,
  type RecordOf,
} from "../../records";
import { type DayRecord, isDayWritten } from "../../records/day";
import type { Editor } from "../../sync";
import { MINUTE_MS } from "../../time";
import { solunarPhaseAt } from "../../conditions/almanac";
import {
  type BeforeStep,
  forEachInSteps,
  mapInSteps,
  NONSTOP,
  partOf,
  phaseOf,
} from "../../util/steps";
import { LOGGED_PER_STEP } from "../importSaving";
import type { LogDrafts } from "./readOldLog";

type LogIds = Record<keyof LogDrafts, string[]>;

/** The records of an old log that the logbook lacks. */
export interface LogPlan extends LogDrafts {
  /** How many of the file's catches and observations are in the logbook already. */
  knownCount: number;
  /** The records that these very rows made. One that is only alike may be another file's. */
  importedBefore: LogIds;
  /** Notes on days with no fish, which are left out because the logbook has its own for the day. */
  clashingDays: LogDrafts["days"];
}

const MATCHES_PER_STEP = 200;

const idsOf = (drafts: readonly { id: string }[]) => drafts.map(({ id }) => id);

type Logged = Pick<Catch, "id" | "time"> & Partial<Catch & Observation>;

/** How far rounding, in any unit, may set an exported number from the stored one. */
const ROUNDING = { lat: 0.0002, lon: 0.0002, lengthCm: 0.06, weightKg: 0.006 };
const MEASURES = ["lengthCm", "weightKg"] as const;

const isNear = (a: Logged, b: Logged, name: keyof typeof ROUNDING) =>
  a[name] === b[name] || Math.abs((a[name] ?? NaN) - (b[name] ?? NaN)) <= ROUNDING[name];
const isAtSameSpot = (a: Logged, b: Logged) => isNear(a, b, "lat") && isNear(a, b, "lon");

/** Tests of whether two records of one minute and species are the same, the strictest first. */
const LIKENESSES: ((draft: Logged, saved: Logged) => boolean)[] = [
  (a, b) =>
    isAtSameSpot(a, b) &&
    MEASURES.every((name) => isNear(a, b, name)) &&
    a.count === b.count &&
    a.outcome === b.outcome &&
    a.lure === b.lure &&
    // With no hour and no size, only the note tells two fish apart.
    (a.note === b.note || !a.isUntimed || MEASURES.some((name) => a[name])),
  (a, b) => hasTimeAndPlace(a) && isAtSameSpot(a, b),
];

function keyOf({ time, isUntimed, speciesId, otherSpecies, type }: Logged): string {
  return [Math.floor(time / MINUTE_MS), isUntimed, type ?? speciesId ?? otherSpecies].join();
}

/** Pairs drafts with saved records, one to one, so that three alike rows are still three fish. */
async function match<Draft extends Logged>(
  drafts: readonly Draft[],
  saved: readonly Logged[],
  beforeStep: BeforeStep,
) {
  const inSteps = <Item>(items: readonly Item[], work: (item: Item) => void) =>
    forEachInSteps(items, MATCHES_PER_STEP, beforeStep, work);
  const unpaired = new Set<string>();
  await inSteps(saved, ({ id }) => unpaired.add(id));
  const imported: string[] = [];
  let fresh: Draft[] = [];
  await inSteps(drafts, (draft) =>
    unpaired.delete(draft.id) ? imported.push(draft.id) : fresh.push(draft),
  );
  const groups: Record<string, Logged[]> = {};
  await inSteps(saved, (record) => {
    if (unpaired.has(record.id)) (groups[keyOf(record)] ??= []).push(record);
  });
  for (const isLike of unpaired.size > 0 ? LIKENESSES : []) {
    const unlike: Draft[] = [];
    await inSteps(fresh, (draft) => {
      const group = groups[keyOf(draft)] ?? [];
      const index = group.findIndex((record) => isLike(draft, record));
      if (index < 0) unlike.push(draft);
      else group.splice(index, 1);
    });
    fresh = unlike;
  }
  return { fresh, imported, knownCount: drafts.length - fresh.length };
}

/** Sorts a file's days by what the logbook has of each. */
async function matchDays(
  drafts: LogDrafts["days"],
  saved: readonly DayRecord[],
  beforeStep: BeforeStep,
) {
  const savedDays = new Map<string, DayRecord>();
  await forEachInSteps(saved, MATCHES_PER_STEP, beforeStep, (day) => savedDays.set(day.id, day));
  function standingOf({ id, importedNote: note = "" }: LogDrafts["days"][number]) {
    const day = savedDays.get(id);
    if (!day || !isDayWritten(day)) return "fresh";
    if (day.importedNote === note) return "imported";
    if ((day.note ?? "").includes(note)) return "known";
    return day.note ? "clashing" : "fresh";
  }
  const standings = await mapInSteps(drafts, MATCHES_PER_STEP, beforeStep, standingOf);
  return groupBy(drafts, (_, index) => standings[index]);
}

export async function planLogImport(
  log: LogDrafts,
  saved: { [Kind in keyof LogDrafts]: readonly RecordOf<Kind>[] },
  beforeStep = NONSTOP,
): Promise<LogPlan> {
  const catches = await match(log.catches, saved.catches, beforeStep);
  const atEnd = phaseOf(beforeStep, 1, 1);
  const observations = await match(log.observations, saved.observations, atEnd);
  const days = await matchDays(log.days, saved.days, atEnd);
  return {
    catches: catches.fresh,
    observations: observations.fresh,
    days: days.fresh ?? [],
    clashingDays: days.clashing ?? [],
    knownCount: catches.knownCount + observations.knownCount,
    importedBefore: {
      catches: catches.imported,
      observations: observations.imported,
      days: idsOf(days.imported ?? []),
    },
  };
}

export function plannedLogIds({ catches, observations, days }: LogDrafts): LogIds {
  return { catches: idsOf(catches), observations: idsOf(observations), days: idsOf(days) };
}

/** The moon needs no data, so a record with an hour and a position gets its true solunar period. */
async function withSolunarPeriods<Draft extends Logged & Pick<Catch, "snapshot">>(
  drafts: Draft[],
  beforeStep: BeforeStep,
): Promise<Draft[]> {
  const completed = await mapInSteps(drafts, 1, beforeStep, (draft) => {
    if (!hasTimeAndPlace(draft) || draft.snapshot.solunarPhase) return draft;
    const solunarPhase = solunarPhaseAt(draft, draft.time);
    return { ...draft, snapshot: { ...draft.snapshot, solunarPhase } };
  });
  await beforeStep(1);
  return completed;
}

/** Saves a plan in small steps, as `saveImport` does. */
export async function saveLogImport(
  log: LogDrafts,
  { create, update }: Pick<Editor, "create" | "update">,
  beforeStep: BeforeStep,
): Promise<void> {
  // Created empty and then patched, so that each merges with whatever any phone has of that day.
  async function saveDays(batch: LogDrafts["days"], inBatch: BeforeStep) {
    await create(
      "days",
      batch.map(({ id }) => ({ id })),
    );
    for (const { id, ...patch } of batch) await inBatch(0).then(() => update("days", id, patch));
  }
  const inSteps = <Draft>(
    drafts: Draft[],
    save: (batch: Draft[], inBatch: BeforeStep) => Promise<unknown>,
  ) => chunk(drafts, LOGGED_PER_STEP).map((batch) => (inBatch: BeforeStep) => save(batch, inBatch));
  const steps = [
    ...inSteps(log.days, saveDays),
    ...inSteps(log.catches, async (batch, inBatch) =>
      create("catches", await withSolunarPeriods(batch, inBatch)),
    ),
    ...inSteps(log.observations, async (batch, inBatch) =>
      create("observations", await withSolunarPeriods(batch, inBatch)),
    ),
  ];
  for (const kind of ["days", "catches", "observations"] as const)
    await compileInSteps(kind, log[kind].length, phaseOf(beforeStep, 0, 0));
  for (const [done, step] of steps.entries()) {
    await beforeStep(done / steps.length);
    await step(partOf(beforeStep, done, steps.length));
  }
}
