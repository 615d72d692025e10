import { HISTORY_MS, SNAPSHOT_LAYERS } from "@core/logbook/snapshot";
import { isOutlookLayer, type LayerId, LAYERS } from "@core/ocean/layers";
import { forecastWindow, PASS_LIFETIME_MS } from "@core/ocean/sampling";
import { type Frame, frameId, type StepsFrame } from "@core/ocean/tiles";
import { HOUR_MS, type Span } from "@core/time";
import { uniqBy } from "es-toolkit/array";

/** A snapshot's layers, and the cloud-free estimate for the picture of a cloudy day. */
const HISTORY_LAYERS: LayerId[] = [...SNAPSHOT_LAYERS, "sstAnalysis"];
/** Of a source's hourly temperatures, the last in each such period is kept beside the mosaic. */
const KEPT_SCAN_PERIOD_MS = 6 * HOUR_MS;
const LIVE_LISTED_MS = HOUR_MS;
const LIVE_KEPT_MS = 2 * HOUR_MS;
/**
 * How long tiles stay after their frame is unlisted. It outlasts the longest ingest run, plus the
 * time that a phone goes on using a manifest.
 */
const GRACE_MS = HOUR_MS;

/** Which of one region's frames, given latest arrival first, belong in the manifest. */
export function currentFrames(frames: readonly Frame[], now: number): Frame[] {
  return neededFrames(frames, {
    satellite: now - PASS_LIFETIME_MS,
    forecast: forecastWindow(now).start,
    live: now - LIVE_LISTED_MS,
  });
}

/**
 * Which frames belong in the history, which completes the snapshots of records from the past seven
 * days.
 */
export function historyFrames(frames: readonly Frame[], now: number): Frame[] {
  const since = now - HISTORY_MS;
  return neededFrames(
    frames.filter(({ form, layerId }) => form === "steps" && HISTORY_LAYERS.includes(layerId)),
    { satellite: since - PASS_LIFETIME_MS, forecast: since, live: since },
  );
}

/** Until when a frame's tiles stay if nothing lists it from now on. */
export function leaseEnd({ layerId, sourceTime }: Frame, now: number): number {
  return Math.max(now + GRACE_MS, LAYERS[layerId].kind === "live" ? sourceTime + LIVE_KEPT_MS : 0);
}

/** Until when a product counts as stored. Null means forever. */
export function productExpiry(layerIds: readonly LayerId[], sourceTime: number): number | null {
  const kinds = layerIds.map((layerId) => LAYERS[layerId].kind);
  if (kinds.includes("static")) return null;
  return sourceTime + (kinds.includes("live") ? LIVE_KEPT_MS : HISTORY_MS + PASS_LIFETIME_MS);
}

function neededFrames(
  frames: readonly Frame[],
  since: Record<"satellite" | "forecast" | "live", number>,
): Frame[] {
  const newestFirst = uniqBy(frames, frameId).sort((a, b) => b.sourceTime - a.sourceTime);
  return newestFirst.filter((frame, index) => {
    const { kind } = LAYERS[frame.layerId];
    const newer = newestFirst
      .slice(0, index)
      .filter(({ layerId, form }) => layerId === frame.layerId && form === frame.form);
    if (kind === "static") return newer.length === 0;
    if (frame.form !== "steps") return newer.length === 0 && frame.sourceTime >= since[kind];
    if (newer.some((other) => replacesScan(other, frame))) return false;
    if (kind !== "forecast") return frame.sourceTime >= since[kind];
    // The hours that only an earlier outlook holds are in the hourly forecast by now.
    if (isOutlookLayer(frame.layerId) && newer.length > 0) return false;

    const { start, end } = spanOf(frame);
    const newerRuns = newer.filter((run) => run.form === "steps").map(spanOf);
    return hasUncoveredTime({ start: Math.max(start, since.forecast), end }, newerRuns);
  });
}

/** Whether a newer temperature scan takes an older one's place. Color comes in parts, which all stay. */
function replacesScan(newer: Frame, older: Frame): boolean {
  const periodOf = ({ sourceTime }: Frame) => Math.floor(sourceTime / KEPT_SCAN_PERIOD_MS);
  const isTemperature = older.layerId === "sst" || older.layerId === "breakDistance";
  return isTemperature && newer.source === older.source && periodOf(newer) === periodOf(older);
}

function spanOf({ times }: StepsFrame): Span {
  return { start: times[0], end: times[times.length - 1] };
}

function hasUncoveredTime({ start, end }: Span, covers: Span[]): boolean {
  let firstUncovered = start;
  for (const cover of covers.sort((a, b) => a.start - b.start)) {
    if (cover.start <= firstUncovered) firstUncovered = Math.max(firstUncovered, cover.end + 1);
  }
  return firstUncovered <= end;
}
