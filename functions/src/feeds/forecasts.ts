import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import type { LayerId } from "@core/ocean/layers";
import { forecastWindow } from "@core/ocean/sampling";
import { HOUR_MS, type Span } from "@core/time";
import { keysOf, tabulate } from "@core/util/collections";
import { range } from "es-toolkit/math";
import { failedBy, type FailureCause, isHostFailure, logFailure } from "./failure";
import type { FeedRequest, GridProduct, Probe, RealFeed, Source } from "./feed";
import { expectEveryField } from "./plausibility";
import { screenProduct } from "./screening";

/** When a model runs, and what each run holds. */
export interface Cycle {
  /** The hour, in UTC, of the day's first run. */
  firstRunHour: number;
  hoursBetweenRuns: number;
  /** How many hours after its own time a run is complete. */
  posted: { earliest: number; latest: number };
  /** Hours from the run's time. */
  steps: { first: number; last: number; every: number };
  /** For a model that leaves some runs unfinished: the hour that an overdue run has to reach. */
  leastHours?: number;
  /** Whether it only carries on where the slider ends, so that no earlier run has hours to add. */
  isOutlook?: boolean;
}

export type StepBands = Partial<Record<LayerId, Grid[]>>;

type Layers = GridProduct["layers"];

/** Reads the step at so many hours from the run's time, with any finer ones since the step before. */
export type StepReader = (hour: number) => Promise<Layers>;

export interface ForecastSource extends Source {
  openRun(run: number, bounds: Bounds): StepReader | Promise<StepReader>;
  /** How it fails for a run that is not posted yet, if not only as "not-found". */
  unpostedCause?: FailureCause;
}

export function layersAt(time: number, step: StepBands): Layers {
  return tabulate(keysOf(step), (layerId) => [{ time, bands: step[layerId] ?? [] }]);
}

/** How many runs back a feed looks when the newer ones fail. */
const MAX_RUNS = 6;

/**
 * Creates the feed of a forecast model. Each run comes whole from the first source that can supply
 * it.
 */
export function forecastFeed(id: string, cycle: Cycle, sources: ForecastSource[]): RealFeed {
  return {
    id,
    read: (request) => readNewRuns(cycle, sources, request),
    probes: sources.map((source) => probeOf(cycle, source)),
  };
}

/** Yields the newest run in full, and of earlier runs only the steps that no later run covers. */
async function* readNewRuns(cycle: Cycle, sources: ForecastSource[], request: FeedRequest) {
  const { region, now, stored } = request;
  const uncovered = { start: forecastWindow(now).start, end: Infinity };
  const answering = new Set(sources);

  const isStored = (wanted: string) => stored.some(({ key }) => key === wanted);

  /** The last hour that is stored of a run, if any is. */
  function storedHourOf(run: number) {
    const { first, last, every } = cycle.steps;
    if (isStored(keyOf(run))) return last;
    return range(first, last, every).findLast((hour) => isStored(shortKeyOf(run, hour)));
  }

  /** Reads a run, unless it has no wanted hour beyond the stored one. */
  async function fetchRun(run: number, storedHour?: number) {
    const hours = hoursCovering(cycle, run, uncovered);
    const nextHour = hours.find((hour) => hour > (storedHour ?? -Infinity));
    if (nextHour === undefined) return null;
    const isLate = isOverdue(cycle, run, now);
    const isMissed = isLate && storedHour === undefined;
    const leastHours = isLate ? Math.max(cycle.leastHours ?? Infinity, nextHour) : Infinity;
    for (const source of answering) {
      try {
        return await readRun(source, run, hours, region.bounds, leastHours);
      } catch (error) {
        if (!isMissed && failedBy(error, "not-found", source.unpostedCause ?? "not-found"))
          return null;
        logFailure(source.id, error);
        if (isHostFailure(error)) answering.delete(source);
      }
    }
    return null;
  }

  for (const run of recentRuns(cycle, now)) {
    const reachesWindow = run + cycle.steps.last * HOUR_MS > uncovered.start;
    if (uncovered.end <= uncovered.start || !reachesWindow) return;
    const storedHour = storedHourOf(run);
    const product = await fetchRun(run, storedHour);
    if (product) yield product;
    else if (storedHour === undefined) continue;
    if (cycle.isOutlook) return;
    uncovered.end = run + cycle.steps.first * HOUR_MS;
  }
}

const keyOf = (run: number) => new Date(run).toISOString();
/** An unfinished run's key names its last hour, so that it is read again once it has grown. */
const shortKeyOf = (run: number, lastHour: number) => `${keyOf(run)} to ${lastHour}`;

const isOverdue = ({ posted }: Cycle, run: number, now: number) =>
  now > run + posted.latest * HOUR_MS;

/** The runs that may be complete, newest first. */
function recentRuns({ firstRunHour, hoursBetweenRuns, posted }: Cycle, now: number): number[] {
  const newest = Math.floor((now / HOUR_MS - posted.earliest - firstRunHour) / hoursBetweenRuns);
  return Array.from(
    { length: MAX_RUNS },
    (_, age) => (firstRunHour + (newest - age) * hoursBetweenRuns) * HOUR_MS,
  );
}

/** The hours of a run's steps that cover a span, as far as the run reaches. */
function hoursCovering({ steps }: Cycle, run: number, { start, end }: Span): number[] {
  const stepsTo = (time: number) => (time - run) / HOUR_MS / steps.every;
  const first = Math.max(steps.first / steps.every, Math.floor(stepsTo(start)));
  const last = Math.min(steps.last / steps.every, Math.ceil(stepsTo(end)));
  return range(first, last + 1).map((step) => step * steps.every);
}

/** Reads a run's steps. One that is missing after `leastHours` ends the run, and any other fails it. */
async function readRun(
  source: ForecastSource,
  run: number,
  hours: number[],
  bounds: Bounds,
  leastHours = Infinity,
) {
  const readStep = await source.openRun(run, bounds);
  let layers: Layers = {};
  let key = keyOf(run);
  // The last step is posted last, so asking for it first finds an unfinished run at once.
  for (const hour of hours.toReversed()) {
    try {
      const step = await readStep(hour);
      for (const layerId of keysOf(step))
        (layers[layerId] ??= []).unshift(...(step[layerId] ?? []));
    } catch (error) {
      if (hour <= Math.max(leastHours, hours[0]) || !failedBy(error, "not-found")) throw error;
      layers = {};
      key = shortKeyOf(run, hours[hours.indexOf(hour) - 1]);
    }
  }
  const product = { key, source: source.name, sourceTime: run, layers };
  return expectEveryField(screenProduct(product, source.id));
}

function probeOf(cycle: Cycle, source: ForecastSource): Probe {
  return {
    sourceId: source.id,
    read(bounds, now) {
      const [run] = recentRuns(cycle, now).filter((time) => isOverdue(cycle, time, now));
      return readRun(source, run, [cycle.leastHours ?? cycle.steps.last], bounds);
    },
  };
}
