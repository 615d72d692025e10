import type { LogEntry } from "@core/logbook";
import { blankEffort, type Circumstances, fillEffort } from "@core/logbook/effort";
import type { StintWater } from "@core/records";
import type { NewRecord } from "@core/sync";
import { DAY_MS, HOUR_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { seededRandom } from "@dev/seededRandom";
import { str as crc32 } from "crc-32";
import { range } from "es-toolkit/math";
import { catchOf, MORNING, SPOT } from "./memorySync";

const STINT_MS = 10 * MINUTE_MS;
const LUNAR_HOURS = 12.42;

export const fahrenheit = (degrees: number) => (degrees - 32) / 1.8;

/** A finished track that fishes without a pause, ten minutes in each water. */
export function trackThrough(startedAt: number, waters: Partial<StintWater>[]) {
  const endedAt = startedAt + waters.length * STINT_MS;
  const blank = blankEffort([{ start: startedAt, end: endedAt }], SPOT, startedAt);
  const effort = { ...fillEffort(blank, waters as StintWater[]), lookedUp: waters.length };
  return { name: "Track", startedAt, endedAt, start: SPOT, distanceNm: 40, effort };
}

/** How fish come in a made-up season. The usual day gives 18 fish in 8 hours, two at a time. */
const USUAL = {
  trips: 20,
  bunchesPerDay: 9,
  fishPerBunch: 2,
  bunchMinutes: 10,
  /** The standard deviation of the log of a day's luck. At 0.6, one day in ten gives twice the median. */
  dayLuck: 0.6,
  /** How much more the log of a day's luck is for each °C that its whole sea is warmer. */
  warmDayLuck: 0,
  isDoubled: (_: Circumstances) => false,
};
export type Fishery = Partial<typeof USUAL>;

/** A season's tracks and catches. The boat works back and forth across a break, in water that differs by the day. */
export function seededSeason(seed: number, fishery: Fishery = {}) {
  const { trips, bunchesPerDay, fishPerBunch, bunchMinutes, dayLuck, warmDayLuck, isDoubled } = {
    ...USUAL,
    ...fishery,
  };
  // The generator's streams for neighboring seeds are multiples of each other.
  const random = seededRandom(1 + (crc32(`season ${seed}`) >>> 8));
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const wait = () => -Math.log(random());
  function wander() {
    let value = normal();
    return () => (value = 0.9 * value + 0.436 * normal());
  }

  const catches: NewRecord<"catches">[] = [];
  const tracks = range(trips).map((trip) => {
    const start = MORNING - 3 * trip * DAY_MS + Math.floor(9 * random()) * STINT_MS;
    const [heat, color, depth, front] = range(4).map(wander);
    const [warmth, moon] = [0.5 * normal(), LUNAR_HOURS * random()];
    const [lapStart, stintsPerLap] = [random(), 15 + 33 * random()];
    const luck = Math.exp(dayLuck * normal() - dayLuck ** 2 / 2 + warmDayLuck * warmth);
    const waters = range(48).map((index): Circumstances => {
      const [tide, feeding] = [2, 0].map((lag) => (moon + lag + index / 6) % LUNAR_HOURS);
      const across = Math.sin(2 * Math.PI * (lapStart + index / stintsPerLap));
      return {
        sst: 16.6 + warmth + 1.4 * across + 0.3 * heat(),
        chlorophyll: 0.3 * Math.exp(0.5 * color()),
        depthM: 900 * Math.exp(0.5 * depth()),
        breakDistanceKm: Math.min(10, 6 * Math.abs(front())),
        tidePhase: tide % (LUNAR_HOURS / 2) < 1 ? "slack" : tide < 6.21 ? "rising" : "falling",
        solunarPhase: feeding < 2 ? "major" : Math.abs(feeding - 7.2) < 0.5 ? "minor" : "none",
        hour: Math.floor((start + index * STINT_MS) / HOUR_MS - 7) % 24,
      };
    });
    waters.forEach((water, index) => {
      const expected = (luck * bunchesPerDay * (isDoubled(water) ? 2 : 1)) / waters.length;
      for (let due = wait(); due < expected; due += wait()) {
        const found = start + (index + due / expected) * STINT_MS;
        let time = found;
        do {
          catches.push(catchOf({ time: Math.round(time), speciesId: "albacore" }));
          time = found + bunchMinutes * MINUTE_MS * random();
        } while (random() > 1 / fishPerBunch);
      }
    });
    return trackThrough(start, waters);
  });
  return { tracks, catches };
}

/** Daytime records as the logbook's entries, without the cost of looking up their time zones. */
export function quickEntries({
  tracks = [],
  catches = [],
}: Partial<ReturnType<typeof seededSeason>>): LogEntry[] {
  const entry = (kind: string, record: any, time: number): any => ({
    kind,
    record,
    time,
    zone: PACIFIC_ZONE,
    day: new Date(time - 7 * HOUR_MS).toISOString().slice(0, 10),
    speciesIds: record.speciesId ? [record.speciesId] : [],
  });
  return [
    ...tracks.map((track) => entry("tracks", track, track.startedAt)),
    ...catches.map((one) => entry("catches", one, one.time)),
  ];
}
