import { counted, formatNumber, MISSING } from "@core/format/units";
import { type Circumstance, fishPerHour, type Yield } from "@core/logbook/effort";
import type { Pattern } from "@core/logbook/season";
import { lowerFirst } from "es-toolkit/string";

/** Formats fish per hour as "3.1". */
export function formatRate(one: Yield): string {
  const rate = fishPerHour(one);
  return rate === null ? MISSING : formatNumber(rate, 1);
}

export const formatFish = (count: number) => counted(count, "fish", "fish");

/** What lies behind a rate, as "12 fish in 3.5 h". */
export function formatYield({ fish, hours }: Yield): string {
  return `${formatFish(fish)} in ${formatNumber(hours, 1)} h`;
}

const PLACES: Record<Circumstance, (label: string) => string> = {
  sst: (label) => `in water ${/^\d/.test(label) ? "of " : ""}${label}`,
  chlorophyll: (label) => `in chlorophyll ${/^\d/.test(label) ? "of " : ""}${label}`,
  depthM: (label) => `in water ${label} deep`,
  breakDistanceKm: (label) => `${label} from a break`,
  tidePhase: (label) => `on a ${label} tide`,
  hour: (label) => `at ${label}`,
  solunarPhase(label) {
    if (!label.endsWith("none")) return `in ${label} feeding periods`;
    return `outside the ${label === "none" ? "" : "major "}feeding periods`;
  },
};

/** A pattern's headline, as "Best in water of 62–64 °F". */
export function namePattern({ circumstance, label }: Pattern): string {
  return `Best ${PLACES[circumstance](lowerFirst(label))}`;
}

/** The figures behind a pattern. */
export function explainPattern({ inside, outside, days }: Pattern): string {
  return `${formatRate(inside)} an hour (${formatYield(inside)}) against ${formatRate(outside)} otherwise (${formatYield(outside)}), compared on ${counted(days, "day")}.`;
}
