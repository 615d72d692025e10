import { formatNumber, measure, type Measure, MISSING, type Units } from "@core/format/units";
import { nameSpecies, type SpeciesCount } from "@core/logbook";
import { fishPerHour } from "@core/logbook/effort";
import type { Recap } from "@core/logbook/recap";
import type { TemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { formatDuration, HOUR_MS, localTime } from "@core/time";

const SHARED_SPECIES = 6;
const FUEL_NOTES = {
  angler: null,
  track: "Fuel is estimated from your boat’s burn.",
  plan: "Fuel is the plan’s estimate.",
};

/** The day's four figures: its fish, their rate, the run and the fuel. */
export function headlineFigures(recap: Recap, units: Units): (Measure & { label: string })[] {
  const { species, fishCount, fishing, runNm, fuel } = recap;
  const rate = fishing && fishPerHour(fishing);
  const isEstimate = fuel !== null && fuel.from !== "angler";
  return [
    {
      label: (species.length === 1 && species[0].name) || "Fish",
      figure: `${fishCount}`,
      unit: "",
    },
    { label: "Per hour", figure: rate === null ? MISSING : formatNumber(rate, 1), unit: "" },
    { label: "Run", ...measure("distanceNm", runNm, units) },
    { label: isEstimate ? "Fuel, est." : "Fuel", ...measure("fuelL", fuel?.liters, units) },
  ];
}

function describeHoursFishing({ fishing }: Recap): string | null {
  return fishing && `${formatDuration(fishing.hours * HOUR_MS)} fishing`;
}

/** What lies behind the four figures, and what they leave out. */
export function explainFigures(recap: Recap, hasTrackGaps: boolean): string {
  const { fishing, fishCount, fuel } = recap;
  const uncounted = fishing && fishing.hours > 0 ? fishCount - fishing.fish : 0;
  const sentences = [
    fishing ? `${describeHoursFishing(recap)}.` : "Record a track to get hours and miles.",
    hasTrackGaps && "Gaps in the track are left out.",
    uncounted > 0 && `The rate leaves out ${uncounted} fish caught outside those hours.`,
    fuel ? FUEL_NOTES[fuel.from] : fishing && "Add your boat in Account for a fuel estimate.",
  ];
  return sentences.filter(Boolean).join(" ");
}

/** Such as "12 kept · 6 released". */
export function describeOutcomes({ count, kept, released }: SpeciesCount): string {
  const parts = { kept, released, "not marked": count - kept - released };
  return Object.entries(parts)
    .flatMap(([outcome, fish]) => (fish > 0 ? `${fish} ${outcome}` : []))
    .join(" · ");
}

export function describeBestLure({ bestLure, fishCount }: Recap): string | null {
  return bestLure && `${bestLure.label} took ${bestLure.count} of ${fishCount}.`;
}

/** A day's fish in a word or two: "18 Albacore", "21 fish" or "No fish". */
export function describeCatch({ species, fishCount }: Recap): string {
  if (fishCount === 0) return "No fish";
  return `${fishCount} ${(species.length === 1 && species[0].name) || "fish"}`;
}

/** The lines at the foot of a shared picture. */
export function listHighlights(recap: Recap): string[] {
  const { species, bestWater } = recap;
  const lines = [
    ...species
      .slice(0, SHARED_SPECIES)
      .map((one) => `${nameSpecies(one)}: ${describeOutcomes(one)}`),
    [describeHoursFishing(recap), bestWater && `Best water ${bestWater.label}`]
      .filter(Boolean)
      .join(" · "),
    describeBestLure(recap),
  ];
  return lines.flatMap((line) => line || []);
}

export function describeWaterSource(water: TemperatureGrid, zone: string): string {
  const time = localTime(water.sourceTime, zone).toFormat("LLL d, HH:mm");
  return `${water.isEstimate ? "Cloud-free estimate" : "Sea temperature"}: ${water.source}, ${time}.`;
}

export const labelHour = (hour: number) => String(hour).padStart(2, "0");
