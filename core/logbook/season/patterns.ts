import { range } from "es-toolkit/math";
import type { Units } from "../../format/units";
import {
  binsOf,
  type Breakdown,
  type Circumstance,
  type Stint,
  sumYields,
  type Yield,
} from "../effort";
import { type DayOfFishing, findRunsBeyondChance } from "./chance";

/** What a stint's fish count for when the stint before had fish too, perhaps of the same school. */
const SAME_SCHOOL = 0.6;

/** Neighboring bins in which fish came faster than in the others, by more than chance explains. */
export interface Pattern {
  circumstance: Circumstance;
  first: number;
  last: number;
  label: string;
  inside: Yield;
  outside: Yield;
  /** The days on which the two could be compared. */
  days: number;
}

/** The patterns in the breakdowns of some stints: at most one in each. */
export function findPatterns(
  breakdowns: readonly Breakdown[],
  stints: readonly Stint[],
  units: Units,
): Pattern[] {
  const rated = breakdowns.filter(({ basis }) => basis === "rate");
  const runs = findRunsBeyondChance(
    splitDays(
      stints,
      rated.map((breakdown) => placeInBreakdown(stints, breakdown, units)),
    ),
    rated.map(({ bins }) => bins.length),
  );
  return rated.flatMap(({ circumstance, bins }, at) => {
    const run = runs[at];
    if (!run) return [];
    const inside = sumYields(bins.slice(run.first, run.last + 1));
    const outside = sumYields(bins.filter((_, place) => place < run.first || place > run.last));
    // Days of very different luck can hide it in the season's bars, which it must not contradict.
    if (inside.fish / inside.hours <= outside.fish / outside.hours) return [];
    const [first, last] = [bins[run.first].index, bins[run.last].index];
    const label = binsOf(circumstance, units).labelOf(first, last);
    return { circumstance, first, last, label, inside, outside, days: run.days };
  });
}

/** Each stint's place among a breakdown's bins, or −1 for a gap. */
function placeInBreakdown(
  stints: readonly Stint[],
  { circumstance, bins }: Breakdown,
  units: Units,
) {
  const { count, indexOf } = binsOf(circumstance, units);
  const places = range(count).map((bin) => bins.findIndex(({ index }) => index === bin));
  return stints.map((stint) => places[indexOf(stint[circumstance])] ?? -1);
}

/** The days that gave a fish. */
function splitDays(stints: readonly Stint[], places: number[][]): DayOfFishing[] {
  const days: DayOfFishing[] = [];
  for (let from = 0, to = 1; to <= stints.length; to++) {
    if (stints[to]?.day === stints[from].day) continue;
    const ofDay = stints.slice(from, to);
    days.push({
      lengths: ofDay.map(({ start, end }) => end - start),
      bites: ofDay.map(weighBite),
      bins: places.map((all) => all.slice(from, to)),
    });
    from = to;
  }
  return days.filter(({ bites }) => bites.some((bite) => bite > 0));
}

/** What a stint's fish say about its water. Four from one school say far less than four schools do. */
function weighBite({ fish }: Stint, at: number, day: Stint[]): number {
  return fish ** 0.25 * (at > 0 && day[at - 1].fish > 0 ? SAME_SCHOOL : 1);
}
