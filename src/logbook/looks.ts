import type { Stored } from "@/sync";
import type { IconName } from "@/ui/Icon";
import { formatRange } from "@core/format/navigation";
import { formatDay } from "@core/format/typedTime";
import { counted, formatMeasure, type Quantity, type Units } from "@core/format/units";
import {
  catchTitle,
  countBySpecies,
  countEntries,
  countFish,
  entryTitle,
  type LogDay,
  type LogEntry,
  OUTCOME_NAMES,
  type SpotEntry,
} from "@core/logbook";
import { isFromTheWater } from "@core/logbook/dayLog";
import { OBSERVATION_NAMES, type ObservationType } from "@core/records";
import { type Fishery, type SpeciesId, speciesName } from "@core/species";
import { formatClock, formatDuration, HOUR_MS, localTime } from "@core/time";
import { uniq } from "es-toolkit/array";
import type { Href } from "expo-router";

/** The longest night. A trip that fished later than this after its departure was put off. */
const NIGHT_MS = 16 * HOUR_MS;

export const OBSERVATION_ICONS: Record<ObservationType, IconName> = {
  baitBall: "dots-hexagon",
  birdsWorking: "bird",
  colorChange: "invert-colors",
  ripOrSlick: "waves",
  debris: "barrel-outline",
  other: "binoculars",
};

const ROUTES = {
  catches: "/catch/[id]",
  observations: "/observation/[id]",
  trips: "/trip/[id]",
  tracks: "/track/[id]",
} as const;

/** The address of an entry's sheet. */
export function hrefOf({ kind, record: { id } }: LogEntry): Href {
  if (kind === "days") return { pathname: "/recap/[day]/edit", params: { day: id } };
  return { pathname: ROUTES[kind], params: { id } };
}

/** The address of the form that edits a catch or an observation. */
export function editHrefOf({ kind, record: { id } }: SpotEntry): Href {
  return { pathname: `${ROUTES[kind]}/edit`, params: { id } };
}

const KIND_ICONS = {
  catches: "fish",
  trips: "map-marker-path",
  tracks: "vector-polyline",
  days: "note-text-outline",
} as const;

export function headingOf(entry: LogEntry): { title: string; icon: IconName } {
  const { kind, record } = entry;
  const icon = kind === "observations" ? OBSERVATION_ICONS[record.type] : KIND_ICONS[kind];
  return { title: entryTitle(entry), icon };
}

const isThisYear = (day: string, now: number) => day.startsWith(`${new Date(now).getFullYear()}`);

/** Names a day as "Saturday, Aug 21" or, in another year, "Sat, Aug 21, 2026". */
export function formatLogDay(day: string, now: number): string {
  return formatDay(day, isThisYear(day, now) ? "cccc, LLL d" : "ccc, LLL d, yyyy");
}

/** Names a day briefly enough for a small phone's title: "Sat, Aug 21" or "Aug 21, 2026". */
export function formatDayTitle(day: string, now: number): string {
  return formatDay(day, isThisYear(day, now) ? "ccc, LLL d" : "LLL d, yyyy");
}

/** When an entry began, with the weekday if that was the night before. Null if it has no time of day. */
export function formatEntryClock({ kind, record, time, zone }: LogEntry): string | null {
  if (kind === "days" || (kind === "catches" && record.isUntimed)) return null;
  const start = kind === "tracks" ? record.startedAt : kind === "trips" ? record.departure : time;
  const isFromNightBefore = start < time && time - start < NIGHT_MS;
  return isFromNightBefore ? localTime(start, zone).toFormat("ccc HH:mm") : formatClock(time, zone);
}

/** A day in a line, such as "18 fish · Albacore, Coho". */
export function summarizeDay({ entries, fishCount }: LogDay): string {
  if (fishCount === 0) {
    const records = countEntries(entries.filter(({ kind }) => kind !== "days"));
    return (entries.some(isFromTheWater) ? ["No fish", ...records] : records).join(" · ");
  }
  const catches = entries.filter((entry) => entry.kind === "catches");
  const names = countBySpecies(catches).flatMap(({ name }) => name ?? []);
  return [`${fishCount} fish`, names.join(", ")].filter(Boolean).join(" · ");
}

export type Logged = Stored<"catches"> | Stored<"observations">;

/** What a marker says of the records that share it. Fish and sightings are counted apart. */
export function describeCluster(members: readonly Logged[]) {
  const catches = members.filter((member) => "count" in member);
  const sightings = members.filter((member) => "type" in member);
  const types = uniq(sightings.map(({ type }) => type));
  const fishCount = countFish(catches);
  const names = [
    catches.length > 1 ? [`${fishCount} fish`] : catches.map(catchTitle),
    sightings.length > 1
      ? [counted(sightings.length, "observation")]
      : types.map((type) => OBSERVATION_NAMES[type]),
  ];
  return {
    label: names.flat().join(", "),
    fishCount,
    sightingCount: sightings.length,
    sightingIcon: OBSERVATION_ICONS[types.length === 1 ? types[0] : "other"],
  };
}

/** The details in an entry's row, such as its weight and lure. Unknown ones are null or undefined. */
export function factsOf({ kind, record }: LogEntry, units: Units): (string | null | undefined)[] {
  const ifKnown = (quantity: Quantity, value: number | null = null) =>
    value === null ? null : formatMeasure(quantity, value, units);
  switch (kind) {
    case "catches":
      return [
        ifKnown("weightKg", record.weightKg) ?? ifKnown("lengthCm", record.lengthCm),
        ifKnown("temperatureC", record.snapshot.sst),
        record.lure,
        record.outcome === "released" ? OUTCOME_NAMES.released : null,
      ];
    case "observations":
      return [ifKnown("temperatureC", record.snapshot.sst), record.note];
    case "trips":
      return [
        record.status === "completed" ? "Completed trip" : "Charted trip",
        record.destinationName,
      ];
    case "tracks":
      if (record.isUntimed) return [formatRange(record.distanceNm), "Imported with no times"];
      return [
        formatRange(record.distanceNm),
        record.endedAt === undefined
          ? "Recording"
          : formatDuration(record.endedAt - record.startedAt),
      ];
    case "days":
      return [record.crew, ifKnown("fuelL", record.fuelL), record.note];
  }
}

export function speciesChoices(ids: readonly SpeciesId[], region: Fishery) {
  return ids.map((value) => ({ value, label: speciesName(value, region) }));
}
