import { chunk, groupBy } from "es-toolkit/array";
import { type Catch, hasTimeAndPlace, type Observation, type RecordOf } from "../../records";
import type { Editor } from "../../sync";
import { MINUTE_MS } from "../../time";
import { solunarPhaseAt } from "../../conditions/almanac";
import { isImportId } from "../importId";
import { RECORDS_PER_STEP } from "../importSaving";
import type { LogDrafts } from "./readOldLog";

type LogIds = Record<keyof LogDrafts, string[]>;

/** The records of an old log that the logbook lacks. */
export interface LogPlan extends LogDrafts {
  /** How many of the file's catches and observations are in the logbook already. */
  knownCount: number;
  importedBefore: LogIds;
  /** Notes on days with no fish, which are left out because the logbook has its own record of the day. */
  clashingDays: LogDrafts["days"];
}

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
  let fresh = drafts.filter(({ id }) => !unpaired.delete(id));
  const groups = groupBy([...unpaired.values()], keyOf);
  for (const isLike of LIKENESSES) {
    fresh = fresh.filter((draft) => {
      const group = groups[keyOf(draft)] ?? [];
      const index = group.findIndex((record) => isLike(draft, record));
      return index < 0 || !unpaired.delete(group.splice(index, 1)[0].id);
    });
  }
  const imported = saved.flatMap(({ id }) => (!unpaired.has(id) && isImportId(id) ? id : []));
  return { fresh, imported, knownCount: drafts.length - fresh.length };
}

export function planLogImport(
  log: LogDrafts,
  saved: { [Kind in keyof LogDrafts]: readonly RecordOf<Kind>[] },
): LogPlan {
  const catches = match(log.catches, saved.catches);
  const observations = match(log.observations, saved.observations);
  const savedDays = new Map(saved.days.map((day) => [day.id, day]));
  const isAsImported = ({ id, note }: LogDrafts["days"][number]) => {
    const day = savedDays.get(id);
    return day && day.note === note && !day.crew && !day.water && day.fuelL === undefined;
  };
  return {
    catches: catches.fresh,
    observations: observations.fresh,
    days: log.days.filter(({ id }) => !savedDays.has(id)),
    clashingDays: log.days.filter(
      ({ id, note = "" }) => savedDays.has(id) && !(savedDays.get(id)?.note ?? "").includes(note),
    ),
    knownCount: catches.knownCount + observations.knownCount,
    importedBefore: {
      catches: catches.imported,
      observations: observations.imported,
      days: log.days.filter(isAsImported).map(({ id }) => id),
    },
  };
}

export function plannedLogIds({ catches, observations, days }: LogDrafts): LogIds {
  const idsOf = (drafts: { id: string }[]) => drafts.map(({ id }) => id);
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
  { create }: Pick<Editor, "create">,
  beforeStep: (share: number) => Promise<void>,
): Promise<void> {
  const inSteps = <Draft>(drafts: Draft[], save: (batch: Draft[]) => Promise<unknown>) =>
    chunk(drafts, RECORDS_PER_STEP).map((batch) => () => save(batch));
  const steps = [
    ...inSteps(days, (batch) => create("days", batch)),
    ...inSteps(catches, (batch) => create("catches", batch.map(withSolunarPeriod))),
    ...inSteps(observations, (batch) => create("observations", batch.map(withSolunarPeriod))),
  ];
  for (const [done, step] of steps.entries()) await beforeStep(done / steps.length).then(step);
}
