import { uniqBy } from "es-toolkit/array";
import { timeZoneAt } from "../chart";
import { type Catch, hasPosition } from "../records";
import { SPECIES, type SpeciesId } from "../species";
import { DAY_MS, localDay, spanContains } from "../time";
import { lureKey, luresByUse } from "./catches";

const OFFERED_LURES = 6;
/** Lures that are commonly fished, so that a first day needs no typing. Model-labelled. */
const COMMON_LURES = {
  tuna: ["Cedar plug", "Clone", "Diver", "Swimbait", "Jig", "Live bait"],
  salmon: ["Herring", "Anchovy", "Hoochie", "Spoon", "Plug", "Spinner"],
  bottom: ["Jig", "Swimbait", "Herring", "Shrimp fly", "Pipe jig", "Squid"],
};

/** The catches of the present day where they were made, newest first. Each has a time and a place. */
export function todaysCatches<One extends Pick<Catch, "time" | "lat" | "lon" | "isUntimed">>(
  catches: readonly One[],
  now: number,
) {
  const recent = catches
    .filter(({ time, isUntimed }) => Math.abs(now - time) < 2 * DAY_MS && !isUntimed)
    .filter(hasPosition)
    .sort((a, b) => b.time - a.time);
  if (recent.length === 0) return recent;
  const today = localDay(now, timeZoneAt(recent[0]));
  return recent.filter(({ time }) => spanContains(today, time));
}

/** The lures of today's catches, the latest first. */
export function todaysLures(catches: readonly Catch[], now: number): string[] {
  return todaysCatches(catches, now).flatMap(({ lure }) => lure || []);
}

/** The lures to offer for a fish: today's, then those that have taken most of its kind, then common ones. */
export function suggestLures(catches: readonly Catch[], fish: Catch): string[] {
  const ofSpecies = catches.filter(({ speciesId }) => speciesId === fish.speciesId);
  const lures = [
    ...todaysLures(catches, fish.time),
    ...luresByUse(ofSpecies).map(({ label }) => label),
    ...(fish.speciesId ? commonLures(fish.speciesId) : []),
  ];
  return uniqBy(lures, lureKey).slice(0, OFFERED_LURES);
}

function commonLures(speciesId: SpeciesId): string[] {
  if (SPECIES[speciesId].habitat === "seabed") return COMMON_LURES.bottom;
  return speciesId === "coho" || speciesId === "chinook" ? COMMON_LURES.salmon : COMMON_LURES.tuna;
}
