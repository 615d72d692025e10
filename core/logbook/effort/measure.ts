import { timeZoneAt } from "../../chart";
import type { LatLon } from "../../geo";
import {
  type Effort,
  type EnvSnapshot,
  MAX_STINTS,
  STINT_MINUTES,
  type StintWater,
  type TrackPoint,
  WATER_NAMES,
} from "../../records";
import { MINUTE_MS, offsetAt, type Span } from "../../time";
import { tabulate } from "../../util/collections";
import { lerp, ramp } from "../../util/math";

/** Cuts fishing time into stints by the clock, so that none lies in two hours. All their water is gaps. */
export function blankEffort(spans: readonly Span[], place: LatLon, startedAt: number): Effort {
  const first = Math.floor(startedAt / MINUTE_MS);
  const after: number[] = [];
  const minutes: number[] = [];
  for (const span of spans) {
    const end = Math.round(span.end / MINUTE_MS);
    let from = Math.max(first, Math.round(span.start / MINUTE_MS));
    while (from < end && after.length < MAX_STINTS) {
      const length = Math.min(end - from, STINT_MINUTES - (from % STINT_MINUTES));
      after.push(from - first);
      minutes.push(length);
      from += length;
    }
  }
  const zone = timeZoneAt(place);
  return {
    start: first * MINUTE_MS,
    after,
    minutes,
    utcOffsetMinutes: after.map((from) => offsetAt((first + from) * MINUTE_MS, zone)),
    ...tabulate(WATER_NAMES, () => after.map(() => null)),
    lookedUp: 0,
  };
}

/** Where the boat was in the middle of each stint, which is where its water is read. */
export function placeStints({ start, after, minutes }: Effort, points: readonly TrackPoint[]) {
  const timed = points.flatMap(({ lat, lon, t }) => (t === null ? [] : { lat, lon, t }));
  let next = 1;
  return after.map((from, index) => {
    const time = start + (from + minutes[index] / 2) * MINUTE_MS;
    while (next < timed.length - 1 && timed[next].t < time) next++;
    const [before, ahead] = [timed[next - 1], timed[next]];
    const share = ahead.t > before.t ? ramp(time, before.t, ahead.t) : 1;
    return {
      lat: lerp(before.lat, ahead.lat, share),
      lon: lerp(before.lon, ahead.lon, share),
      time,
    };
  });
}

/** The readings of a snapshot that a stint keeps. */
export function waterOfSnapshot(snapshot: EnvSnapshot): StintWater {
  const { sst, chlorophyll, depthM, tidePhase, solunarPhase } = snapshot;
  const breakDistanceKm = snapshot.extraReadings?.breakDistanceKm?.value ?? null;
  return { sst, chlorophyll, depthM, breakDistanceKm, tidePhase, solunarPhase };
}

/** Fills the gaps of the stints from number `first` on. What is known stays. */
export function fillEffort(effort: Effort, waters: readonly StintWater[], first = 0): Effort {
  const columns = WATER_NAMES.map((name) => [
    name,
    effort.after.map((_, index) => effort[name][index] ?? waters[index - first]?.[name] ?? null),
  ]);
  return { ...effort, ...Object.fromEntries(columns) };
}
