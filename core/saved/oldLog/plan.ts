import { chunk, groupBy } from "es-toolkit/array";
import { type Catch, hasTimeAndPlace, type Observation, type RecordOf } from "../../records";
import { type DayRecord, isDayWritten } from "../../records/day";
import type { Editor } from "../../sync";
import { MINUTE_MS } from "../../time";
import { solunarPhaseAt } from "../../conditions/almanac";
import type { BeforeStep } from "../../util/steps";
import { RECORDS_PER_STEP } from "../importSaving";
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
function match<Draft extends Logged>(drafts: readonly Draft[], saved: readonly Logged[]) {
  const unpaired = new Map(saved.map((record) => [record.id, record]));
  const imported = idsOf(drafts).filter((id) => unpaired.has(id));
  let fresh = drafts.filter(({ id }) => !unpaired.delete(id));
  const groups = groupBy([...unpaired.values()], keyOf);
  for (const isLike of LIKENESSES) {
    fresh = fresh.filter((draft) => {
      const group = groups[keyOf(draft)] ?? [];
      const index = group.findIndex((record) => isLike(draft, record));
      return index < 0 || !unpaired.delete(group.splice(index, 1)[0].id);
    });
  }
  return { fresh, imported, knownCount: drafts.length - fresh.length };
}

/** Sorts a file's days by what the logbook has of each. */
function matchDays(drafts: LogDrafts["days"], saved: readonly DayRecord[]) {
  const savedDays = new Map(saved.map((day) => [day.id, day]));
  function standingOf({ id, importedNote: note = "" }: LogDrafts["days"][number]) {
    const day = savedDays.get(id);
    if (!day || !isDayWritten(day)) return "fresh";
    if (day.importedNote === note) return "imported";
    if ((day.note ?? "").includes(note)) return "known";
    return day.note ? "clashing" : "fresh";
  }
  return groupBy(drafts, standingOf);
}

export function planLogImport(
  log: LogDrafts,
  saved: { [Kind in keyof LogDrafts]: readonly RecordOf<Kind>[] },
): LogPlan {
  const catches = match(log.catches, saved.catches);
  const observations = match(log.observations, saved.observations);
  const days = matchDays(log.days, saved.days);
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
function withSolunarPeriod<Draft extends Logged & Pick<Catch, "snapshot">>(draft: Draft): Draft {
  if (!hasTimeAndPlace(draft) || draft.snapshot.solunarPhase) return draft;
  return {
    ...draft,
    snapshot: { ...draft.snapshot, solunarPhase: solunarPhaseAt(draft, draft.time) },
  };
}

/** Saves a plan in small steps, as `saveImport` does. */
export async function saveLogImport(
  { catches, observations, days }: LogDrafts,
  { create, update }: Pick<Editor, "create" | "update">,
  beforeStep: BeforeStep,
): Promise<void> {
  const inSteps = <Draft>(drafts: Draft[], save: (batch: Draft[]) => Promise<unknown>) =>
    chunk(drafts, RECORDS_PER_STEP).map((batch) => () => save(batch));
  // Created empty and then patched, so that each merges with whatever any phone has of that day.
  async function saveDays(batch: LogDrafts["days"]) {
    await create(
      "days",
      batch.map(({ id }) => ({ id })),
    );
    for (const { id, ...patch } of batch) await update("days", id, patch);
  }
  const steps = [
    ...inSteps(days, saveDays),
    ...inSteps(catches, (batch) => create("catches", batch.map(withSolunarPeriod))),
    ...inSteps(observations, (batch) => create("observations", batch.map(withSolunarPeriod))),
  ];
  for (const [done, step] of steps.entries()) await beforeStep(done / steps.length).then(step);
}
