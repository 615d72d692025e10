import { withAccount } from "@/access/signInGate";
import { allowPosition, positionState, recentFix } from "@/map/position";
import { targetSpeciesId } from "@/preferences/targetSpecies";
import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { createLog } from "@/services/log";
import { steeringState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { readStore, useStore } from "@/services/useStore";
import {
  createRecords,
  deleteRecords,
  loadRecords,
  readRecord,
  readRecords,
  saveFailure,
  updateRecord,
  useRecord,
} from "@/sync";
import { tripUnderWay } from "@/trips/underWay";
import { confirm } from "@/ui/Confirm";
import { showToast } from "@/ui/Toast";
import type { LatLon } from "@core/geo";
import { todaysLures } from "@core/logbook";
import { type Catch, hasPosition } from "@core/records";
import { MINUTE_MS } from "@core/time";
import { shareInFlight } from "@core/util/inFlight";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";
import { momentAt, moveMoment, waypointIdNear } from "./moment";
import { type CatchTap, dropUnplaced, keepUnplaced } from "./unplaced";

const log = createLog("logbook/logCatch");

/** How long a catch stays open to the chips: time to get the fish on ice and the lines back out. */
const CORRECTABLE_MS = 10 * MINUTE_MS;

/** The catches that were saved last. There are several when one tap on the map placed them. */
const justLoggedState = accountState(() => ({ ids: [] as string[], savedAt: 0 }));

/**
 * Logs a kept fish of the target species, on the day's last lure. It has the time and position of
 * the tap, however long a guest takes to sign in.
 */
export function logCatch(): void {
  const time = currentTime();
  const fix = recentFix();
  withAccount("Sign in to log a catch.", () => {
    const tap: CatchTap = {
      id: randomUUID(),
      time,
      tripId: tripUnderWay()?.id,
      speciesId: targetSpeciesId(),
      lure: todaysLures(readRecords("catches"), time).at(0),
      outcome: "kept",
    };
    void saveOrOfferRetry(() => (fix ? saveCatches([tap], fix) : keepUnplaced(tap)));
    if (!fix) askForLocationOnce();
  });
}

export function placeCatches(taps: readonly CatchTap[], point: LatLon): Promise<void> {
  return saveOrOfferRetry(async () => {
    await saveCatches(taps, point);
    // An import of this phone's own export has made the catch already, with no position.
    for (const { id } of taps) {
      const saved = readRecord("catches", id);
      if (!saved || hasPosition(saved)) continue;
      const { lat, lon } = point;
      await updateRecord("catches", id, await moveMoment(saved, { lat, lon, time: saved.time }));
    }
    await dropUnplaced(taps);
  });
}

/** The catch that the chips correct, or null once it is no longer fresh. */
export function useJustLogged(): Catch | null {
  const { ids, savedAt } = useStore(justLoggedState);
  const record = useRecord("catches", ids.at(-1));
  return useNow() - savedAt < CORRECTABLE_MS ? record : null;
}

export function correctJustLogged(patch: Pick<Catch, "speciesId" | "lure" | "outcome">): void {
  const { ids } = readStore(justLoggedState);
  void saveOrOfferRetry(() => Promise.all(ids.map((id) => updateRecord("catches", id, patch))));
}

/** Deletes what was saved last. The chips then go, so that a bounce of the thumb costs no second fish. */
export function undoJustLogged(): void {
  const { ids } = readStore(justLoggedState);
  forgetJustLogged();
  void saveOrOfferRetry(async () => {
    await deleteRecords("catches", ids);
    showToast(ids.length === 1 ? "Catch removed" : `${ids.length} catches removed`);
  });
}

export function forgetJustLogged(): void {
  justLoggedState.ids = [];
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

  justLoggedState.ids = taps.map(({ id }) => id);
  justLoggedState.savedAt = currentTime();
  const message = taps.length === 1 ? "Catch logged" : `${taps.length} catches logged`;
  // At the helm a toast would cover the instruments, and the chips already show the catch.
  if (steeringState.helm === "on") return AccessibilityInfo.announceForAccessibility(message);
  showToast(message, {
    label: "Details",
    onPress: () => router.navigate(taps.length === 1 ? `/catch/${taps[0].id}/edit` : "/logbook"),
  });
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
