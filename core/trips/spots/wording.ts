import { formatMeasure, type Units } from "../../format/units";
import type { Species } from "../../species";
import { formatClock, formatDuration, HOUR_MS, MINUTE_MS } from "../../time";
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
  return value === null ? spot.label : `${spot.label}, ${formatMeasure(quantity, value, units)}`;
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
  return isBeaten ? lead : `${lead} None is clearly better.`;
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
  return `Turn by ${formatClock(there.time, zone)}, ${change} · ${stay} to fish`;
}
