import { ApiError } from "@core/api/errors";
import { editTrip, MAX_TRIP_EDITS_PER_DAY, type TripEditRequest } from "@core/api/tripEdits";
import type { Trip } from "@core/records";
import { canRecheck } from "@core/trips/planner";
import { editedTrip, routeEdit } from "@core/trips/planner/rerouting";
import { areSameStops, findReceipt } from "@core/trips/planner/tripEdit";
import type { ConditionsServices } from "@functions/conditions";
import { accountRoute, type Route } from "@functions/http/route";
import { openLegalAreas } from "@functions/legal/store";
import type { Platform } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { fetchRecord, reviseRecord } from "@functions/records/store";
import { prepareCheck, requireTrip } from "./recheck";

const KEPT_RECEIPTS = 40;

export function tripEditRoute(platform: Platform, conditions: ConditionsServices): Route {
  return accountRoute(editTrip, async ({ uid, input }) => {
    await chargeDailyLimit(platform, { uid, what: "trip changes", limit: MAX_TRIP_EDITS_PER_DAY });
    await saveEdit(platform, conditions, uid, input);
    return {};
  });
}

async function saveEdit(
  platform: Platform,
  conditions: ConditionsServices,
  uid: string,
  { tripId, edit, ...preferences }: TripEditRequest,
): Promise<void> {
  const { db, clock } = platform;
  const trip = requireTrip(await fetchRecord(db, uid, "trips", tripId));
  if (findReceipt(trip, edit)) return;
  if (trip.status === "discarded") throw new ApiError("conflict", "This trip was discarded.");

  const legal = await openLegalAreas(platform);
  const { rerouting, notes } = routeEdit(trip, edit, legal);
  const apply = (stored: Trip) =>
    editedTrip(stored, { edit, rerouting }, { legal, units: preferences.units, now: clock.now() });
  // An edit made at sea may arrive once the trip is over. Today's data then says nothing of it.
  const isAhead = (one: Trip) =>
    one.status !== "completed" && canRecheck({ ...one, status: "charted" }, clock.now());
  const check =
    isAhead(trip) && (await prepareCheck(platform, conditions, apply(trip), preferences));

  await reviseRecord(db, uid, "trips", tripId, (record) => {
    const latest = requireTrip(record);
    if (findReceipt(latest, edit)) return latest;
    if (!areSameStops(latest.stops, trip.stops))
      throw new ApiError("unavailable", "Another phone is changing this trip.");
    const receipts = [...(latest.receipts ?? []), { editId: edit.id, notes }].slice(-KEPT_RECEIPTS);
    const edited = { ...apply(latest), receipts };
    return check && isAhead(latest) ? check(edited) : edited;
  });
}
