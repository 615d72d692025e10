import { withAccount } from "@/access/signInGate";
import { allowPosition, positionState, recentFix } from "@/map/position";
import { currentTime } from "@/services";
import { createLog } from "@/services/log";
import { createRecords, deleteRecord, loadRecords, saveFailure, updateRecord } from "@/sync";
import { tripUnderWay } from "@/trips/underWay";
import { confirm } from "@/ui/Confirm";
import { showToast } from "@/ui/Toast";
import type { LatLon } from "@core/geo";
import { shareInFlight } from "@core/util/inFlight";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router } from "expo-router";
import { momentAt, waypointIdNear } from "./moment";
import { type CatchTap, dropUnplaced, keepUnplaced } from "./unplaced";

const log = createLog("logbook/logCatch");

/** Logs a catch with the time and position of the tap, however long a guest takes to sign in. */
export function logCatch(): void {
  const time = currentTime();
  const fix = recentFix();
  withAccount("Sign in to log a catch.", () => {
    const tap = { id: randomUUID(), time, tripId: tripUnderWay()?.id };
    void saveOrOfferRetry(() => (fix ? saveCatches([tap], fix) : keepUnplaced(tap)));
    if (!fix) askForLocationOnce();
  });
}

export function placeCatches(taps: readonly CatchTap[], point: LatLon): Promise<void> {
  return saveOrOfferRetry(async () => {
    await saveCatches(taps, point);
    await dropUnplaced(taps);
  });
}

export function askForLocationOnce(): void {
  if (positionState.permission === "undetermined") allowPosition().catch(log.warn);
}

/** Saves a catch for each tap. The id comes from the tap, so a retry makes no second catch. */
async function saveCatches(taps: readonly CatchTap[], { lat, lon }: LatLon): Promise<void> {
  const drafts = taps.map(async (tap) => {
    const moment = await momentAt({ lat, lon, time: tap.time });
    return { ...tap, ...moment, count: 1 };
  });
  await createRecords("catches", await Promise.all(drafts));
  linkToWaypoint(taps, { lat, lon }).catch(log.warn);

  const undo = () => Promise.all(taps.map(({ id }) => deleteRecord("catches", id)));
  showToast(
    taps.length === 1 ? "Catch logged" : `${taps.length} catches logged`,
    { label: "Undo", onPress: () => void saveOrOfferRetry(undo) },
    {
      label: "Details",
      onPress: () => router.navigate(taps.length === 1 ? `/catch/${taps[0].id}/edit` : "/logbook"),
    },
  );
}

/**
 * Links saved catches to a nearby waypoint. It is a separate step because, just after launch, the
 * waypoints may still be loading.
 */
async function linkToWaypoint(taps: readonly CatchTap[], point: LatLon): Promise<void> {
  await loadRecords();
  const waypointId = waypointIdNear(point);
  if (waypointId)
    await Promise.all(taps.map(({ id }) => updateRecord("catches", id, { waypointId })));
}

/** Asks whether to try a failed save again. Saves that fail together share one question. */
const askToRetry = shareInFlight((error: unknown) =>
  confirm({
    title: "Your logbook was not updated",
    message: saveFailure(error).message,
    confirmLabel: "Try again",
  }),
);

/**
 * Runs a save, and offers to retry until it works or the user gives up. Success and failure vibrate
 * differently, since a skipper with a fish on is not looking at the screen.
 */
async function saveOrOfferRetry(save: () => Promise<unknown>): Promise<void> {
  const buzz = (type: NotificationFeedbackType) => void notificationAsync(type).catch(log.warn);
  try {
    await save();
    buzz(NotificationFeedbackType.Success);
  } catch (error) {
    buzz(NotificationFeedbackType.Error);
    if (await askToRetry(error)) await saveOrOfferRetry(save);
  }
}
