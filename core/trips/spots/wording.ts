import { measure, type Units } from "../../format/units";
import type { Species } from "../../species";
import { formatClock, formatDuration, HOUR_MS, MINUTE_MS } from "../../time";
import { turnWord } from "../planner/limitWording";
import type { TurnFromPoint } from "../returnClock";
import type { Ranking, Rating } from "./rating";
import type { ListedSpot, FoundSpots } from "./search";

/** The least lead that makes other water better. A smaller one is within the noise of the data. */
const CLEAR_LEAD = 3;

/** A spot's label with the figure that a skipper can check aboard: "West slope, 44 fm". */
export function spotTitle(spot: ListedSpot, { habitat }: Species, units: Units): string {
  const [quantity, value] =
    habitat === "surface"
      ? (["temperatureC", spot.temperatureC] as const)
      : (["depthM", spot.depthM] as const);
  if (value === null) return spot.label;
  const { figure, unit } = measure(quantity, value, units);
  return `${spot.label}, ${figure}${quantity === "temperatureC" ? "°" : ` ${unit}`}`;
}

/** Formats a FishScore as "86" and a likeness as "86%". One with gaps is "≥86". */
export function formatRating({ low, hasGaps }: Rating, { like }: Ranking): string {
  return `${hasGaps ? "≥" : ""}${low}${like ? "%" : ""}`;
}

/** How the boat's own water compares with a list, since a move costs fuel and fishing time. */
export function compareWithHere({ here, spots }: FoundSpots, ranking: Ranking): string {
  if (!here) return "The water here has no rating to compare.";
  const lead = `Here rates ${formatRating(here, ranking)}.`;
  const isBeaten = spots.some(({ low }) => low >= here.low + CLEAR_LEAD);
  // Water as alike as the boat's own is just what a search by likeness is for.
  return isBeaten || ranking.like ? lead : `${lead} None is clearly better.`;
}

/** What a move does to the day: the turn for home, and the time that it leaves to fish. */
export function describeMove(there: TurnFromPoint, turnHere: number, zone: string): string {
  const shift = there.time - turnHere;
  const change =
    Math.abs(shift) < MINUTE_MS
      ? "as now"
      : `${formatDuration(Math.abs(shift))} ${shift < 0 ? "sooner" : "later"}`;
  const stayMs = there.time - there.arrival;
  const stay =
    stayMs < 2 * HOUR_MS
      ? `${Math.floor(stayMs / MINUTE_MS)} min`
      : `${Math.floor(stayMs / HOUR_MS)} h`;
  return `Turn ${turnWord(there)} ${formatClock(there.time, zone)}, ${change} · ${stay} to fish`;
}
