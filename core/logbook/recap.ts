import { maxBy } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";
import type { Units } from "../format/units";
import { distanceNm } from "../geo";
import { type Catch, hasPosition, type Track, type TrackPoint } from "../records";
import { type Boat, fuelBurnedL } from "../records/boat";
import { canBeMatched, type WaterMatchRef } from "../scoring/waterMatch";
import { HOUR_MS } from "../time";
import type { DayLog } from "./dayLog";
import {
  bestBins,
  binsOf,
  type BinYield,
  breakDown,
  type Breakdown,
  countUpTo,
  dayNumberOf,
  listStints,
  type Stint,
  sumStints,
  type Yield,
} from "./effort";
import { waterOf } from "./readings";
import { countBySpecies, countFish, luresByUse, type SpeciesCount } from "./catches";

/** The boat's line through a day, and its tracks with their hours of fishing. */
export interface DayTrack {
  line: readonly TrackPoint[];
  tracks: readonly Pick<Track, "effort">[];
}

/** A day's figures. Null is a gap. */
export interface Recap {
  fishCount: number;
  species: SpeciesCount[];
  /** The track's hours at fishing speed, and the fish caught in them. */
  fishing: Yield | null;
  runNm: number | null;
  /** The angler's own figure, or an estimate from the track or the trip's plan. */
  fuel: { liters: number; from: "angler" | "track" | "plan" } | null;
  /** Fish in each hour, from the first that was fished to the last. Empty if none has a time. */
  bites: { hour: number; fish: number }[];
  temperatures: Breakdown;
  bestWater: BinYield | null;
  bestLure: { label: string; count: number } | null;
  /** The water of a catch in the best band, for WaterMatch. */
  reference: WaterMatchRef | null;
}

export function recapOf(log: DayLog, track: DayTrack, boat: Boat | null, units: Units): Recap {
  const catches = log.catches.map(({ record }) => record);
  const stints = listStints(track.tracks, catches).filter(
    ({ day }) => day === dayNumberOf(log.day),
  );
  const miles = track.line.length > 1 ? measureMiles(track.line, stints) : null;
  const fishing = miles || stints.length > 0 ? sumStints(stints) : null;
  const burnedL =
    boat && miles && fishing
      ? fuelBurnedL(boat, (miles.runningNm / boat.cruiseKt) * HOUR_MS, fishing.hours * HOUR_MS)
      : null;
  const temperatures = breakDown("sst", { stints, catches: log.catches }, units);
  const bestWater = bestBins(temperatures.bins).at(0) ?? null;
  return {
    fishCount: countFish(catches),
    species: countBySpecies(log.catches),
    fishing,
    runNm: miles?.totalNm ?? null,
    fuel: chooseFuel(log, burnedL),
    bites: countBites(log, stints, units),
    temperatures,
    bestWater,
    bestLure: luresByUse(catches).at(0) ?? null,
    reference: chooseReference(catches, bestWater, units),
  };
}

/** A line's length, and the part of it that was not spent fishing. */
function measureMiles(line: readonly TrackPoint[], stints: readonly Stint[]) {
  const starts = stints.map(({ start }) => start);
  let [totalNm, runningNm] = [0, 0];
  line.forEach((point, index) => {
    if (index === 0 || point.startsSegment) return;
    const nm = distanceNm(line[index - 1], point);
    const middle = ((line[index - 1].t ?? 0) + (point.t ?? 0)) / 2;
    const stint: Stint | undefined = stints[countUpTo(starts, middle) - 1];
    totalNm += nm;
    if (!stint || middle >= stint.end) runningNm += nm;
  });
  return { totalNm, runningNm };
}

function chooseFuel({ entries, trip }: DayLog, burnedL: number | null): Recap["fuel"] {
  const enteredL = entries.find((entry) => entry.kind === "days")?.record.fuelL;
  if (enteredL !== undefined) return { liters: enteredL, from: "angler" };
  if (burnedL !== null) return { liters: burnedL, from: "track" };
  return trip?.fuelL ? { liters: trip.fuelL, from: "plan" } : null;
}

function countBites({ catches }: DayLog, stints: readonly Stint[], units: Units): Recap["bites"] {
  const { bins } = breakDown("hour", { stints: [], catches }, units);
  if (sumBy(bins, ({ fish }) => fish) === 0) return [];
  const hours = [...bins.map(({ index }) => index), ...stints.map(({ hour }) => hour)];
  return range(Math.min(...hours), Math.max(...hours) + 1).map((hour) => ({
    hour,
    fish: bins.find(({ index }) => index === hour)?.fish ?? 0,
  }));
}

function chooseReference(catches: readonly Catch[], best: BinYield | null, units: Units) {
  const matchable = catches.filter(hasPosition).filter((one) => canBeMatched(waterOf(one).vector));
  const { indexOf } = binsOf("sst", units);
  const inBest = matchable.filter(({ snapshot }) => indexOf(snapshot.sst) === best?.index);
  const chosen = maxBy(inBest.length > 0 ? inBest : matchable, ({ count }) => count);
  return chosen ? waterOf(chosen) : null;
}
