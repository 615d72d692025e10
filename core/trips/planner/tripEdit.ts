import { differenceWith, intersectionWith, unionWith } from "es-toolkit/array";
import { z } from "zod";
import { isSamePoint, type LatLon, latLonSchema } from "../../geo";
import { nameSchema } from "../../records/common";
import { type Stop, type Trip, tripPlanSchema } from "../../records/trip";
import { ebbSideSchema } from "../../records/tripTiming";
import { instantSchema } from "../../time";
import type { NamedPlace } from "./request";

export const MAX_TRIP_STOPS = 8;
/** How many removed places an edit remembers. Each drag leaves one behind. */
const MAX_REMOVED = 100;

/**
 * All that a skipper has changed in a trip since the server last took an edit from this phone. It
 * says what was meant, so it can be sent twice, and be merged with another phone's. A stop is known
 * by its position, and moving one removes it and adds another.
 */
export const tripEditSchema = z.strictObject({
  id: z.uuid(),
  /** The stops as the skipper left them. */
  stops: z
    .array(latLonSchema.extend({ name: nameSchema.nullable(), isAdded: z.boolean() }))
    .min(1)
    .max(MAX_TRIP_STOPS),
  removed: z.array(latLonSchema).max(MAX_REMOVED),
  isReordered: z.boolean(),
  ebbSide: ebbSideSchema.optional(),
});
export type TripEdit = z.infer<typeof tripEditSchema>;

/** A trip's stops in the skipper's order, with the way by water through them. */
const reroutingSchema = tripPlanSchema
  .pick({ stops: true, route: true })
  .extend({ approachesNm: z.array(z.number()), hopsNm: z.array(z.number()) });
export type Rerouting = z.infer<typeof reroutingSchema>;

/** An edit as the phone keeps it, with the route that the phone found for it. */
export const savedEditSchema = z.object({
  edit: tripEditSchema,
  rerouting: reroutingSchema.nullable(),
  madeAt: instantSchema,
});
export type SavedEdit = z.infer<typeof savedEditSchema>;

export function findReceipt({ receipts }: Trip, { id }: TripEdit) {
  return receipts?.find(({ editId }) => editId === id);
}

/** Whether two lists have the same stops in the same order. */
export function areSameStops(a: readonly LatLon[], b: readonly LatLon[]): boolean {
  return a.length === b.length && a.every((stop, index) => isSamePoint(stop, b[index]));
}

export function hasStop(stops: readonly LatLon[], stop: LatLon): boolean {
  return stops.some((other) => isSamePoint(other, stop));
}

export function placeOfStop({ lat, lon, label }: Stop): NamedPlace {
  return { lat, lon, name: label };
}

/** The edit that turns the stops on screen into the wanted ones, on top of any unsent edit. */
export function extendEdit(
  unsent: TripEdit | undefined,
  { id, shown, wanted }: { id: string; shown: readonly LatLon[]; wanted: readonly NamedPlace[] },
): TripEdit {
  const added = unsent?.stops.filter(({ isAdded }) => isAdded) ?? [];
  const seen = unionWith<LatLon>(unsent?.removed ?? [], shown, isSamePoint);
  const removed = differenceWith(seen, wanted, isSamePoint).map(({ lat, lon }) => ({ lat, lon }));
  // The oldest may be the stored trip's, and the newest those of an edit whose reply was lost.
  removed.splice(MAX_REMOVED / 2, Math.max(0, removed.length - MAX_REMOVED));
  const keepsOrder = areSameStops(
    intersectionWith(shown, wanted, isSamePoint),
    intersectionWith(wanted, shown, isSamePoint),
  );
  return {
    ...unsent,
    id,
    stops: wanted.map(({ lat, lon, name }) => {
      const point = { lat, lon };
      return { ...point, name, isAdded: hasStop(added, point) || !hasStop(shown, point) };
    }),
    removed,
    isReordered: !keepsOrder || (unsent?.isReordered ?? false),
  };
}

/**
 * An edit's stops, merged with those that the trip has by now. What either side added stays and
 * what either removed goes. The order is the edit's only if the edit changed it.
 */
export function mergeStops(stored: readonly Stop[], edit: TripEdit): NamedPlace[] {
  const theirs = differenceWith(stored, edit.removed, isSamePoint).map(placeOfStop);
  const mine = edit.stops.filter((stop) => stop.isAdded || hasStop(stored, stop));
  const merged = edit.isReordered ? interleave(mine, theirs) : interleave(theirs, mine);
  return merged.length > 0 ? merged : edit.stops;
}

/** The leading list, with each place that it lacks put after the one that it follows in the other. */
function interleave(leading: readonly NamedPlace[], other: readonly NamedPlace[]): NamedPlace[] {
  const merged = [...leading];
  let at = -1;
  for (const place of other) {
    const found = merged.findIndex((known) => isSamePoint(known, place));
    if (found < 0) merged.splice(++at, 0, place);
    else at = found;
  }
  return merged;
}
