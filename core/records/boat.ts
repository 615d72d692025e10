import { memoize } from "es-toolkit/function";
import { z } from "zod";
import { METERS_PER_FOOT } from "../format/units";
import type { LatLon } from "../geo";
import { nearestRegion, type Region } from "../geo/regions";
import { HOUR_MS } from "../time";
import { keysOf } from "../util/collections";

export const MAX_BOAT_NAME_LENGTH = 60;
/** The share of the tank that no plan may use. */
const RESERVE_SHARE = 1 / 3;

const between = (least: number, most: number) =>
  z
    .number("Enter a number")
    .min(least, "That is too small for a boat")
    .max(most, "That is too large for a boat");

export const boatSchema = z.strictObject({
  /** The name on the float plan. It may be empty. */
  name: z.string().trim().max(MAX_BOAT_NAME_LENGTH),
  lengthM: between(2, 60),
  cruiseKt: between(3, 70),
  cruiseLPerHour: between(0.1, 2000),
  trollLPerHour: between(0.1, 500),
  tankL: between(3, 50_000),
  windLimitKt: between(3, 50),
  seaLimitM: between(0.2, 8),
  /** The fastest ebb in which to cross a bar in a low swell. Without it, a cautious default applies. */
  ebbLimitKt: between(0, 8).optional(),
});
export type Boat = z.infer<typeof boatSchema>;

export function isSameBoat(boat: Boat, other: Boat | null): boolean {
  return other !== null && keysOf(boatSchema.shape).every((field) => boat[field] === other[field]);
}

/** The boat's speed and its limits. */
export type Handling = Pick<Boat, "cruiseKt" | "windLimitKt" | "seaLimitM" | "ebbLimitKt">;

/** The handling used until a boat is entered, with the highest limits that any region assumes. */
export const ASSUMED_HANDLING: Handling = {
  cruiseKt: 20,
  windLimitKt: 20,
  seaLimitM: 10 * METERS_PER_FOOT,
};

const assumedIn = memoize(({ advisory }: Region): Handling => ({
  ...ASSUMED_HANDLING,
  windLimitKt: Math.min(ASSUMED_HANDLING.windLimitKt, advisory.windKt),
  seaLimitM: Math.min(ASSUMED_HANDLING.seaLimitM, advisory.seasFt * METERS_PER_FOOT),
}));

/** The assumed handling at a place, with no limit above those of its small craft advisory. */
export function assumedHandling(place: LatLon): Handling {
  return assumedIn(nearestRegion(place));
}

/** The boat's tank and what it burns. */
export const fuelSystemSchema = boatSchema.pick({
  tankL: true,
  cruiseLPerHour: true,
  trollLPerHour: true,
});
export type FuelSystem = z.infer<typeof fuelSystemSchema>;

export function usableFuelL({ tankL }: FuelSystem): number {
  return tankL * (1 - RESERVE_SHARE);
}

export function fuelBurnedL(boat: FuelSystem, runningMs: number, fishingMs: number): number {
  return (runningMs * boat.cruiseLPerHour + fishingMs * boat.trollLPerHour) / HOUR_MS;
}

/** How long a boat with this much running to do takes to reach the reserve, if it trolls the rest. */
export function enduranceMs(boat: FuelSystem, runningMs: number, usedL = 0): number {
  const spareL = usableFuelL(boat) - usedL - fuelBurnedL(boat, runningMs, 0);
  const burn = spareL < 0 ? boat.cruiseLPerHour : boat.trollLPerHour;
  return Math.round(runningMs + (spareL / burn) * HOUR_MS);
}
