import { currentTime, getServices } from "@/services";
import { keepFresh } from "@/services/connection";
import type { Fix, Permission } from "@/services/location";
import { createLog } from "@/services/log";
import { useNow } from "@/services/useNow";
import { readStore, useStore } from "@/services/useStore";
import { MINUTE_MS } from "@core/time";
import { proxy } from "valtio";
import { subscribeKey } from "valtio/utils";

const log = createLog("map/position");

/**
 * How long a fix counts as current. At cruising speed, a boat covers a third of a mile in this
 * time.
 */
const FIX_LIFETIME_MS = MINUTE_MS;

/** Below this speed, a receiver's course is mostly noise. */
const LEAST_COURSE_KT = 0.5;

export const positionState = proxy<{ permission: Permission; fix: Fix | null }>({
  permission: "undetermined",
  fix: null,
});

let watching: Promise<() => void> | null = null;

function ifRecent(fix: Fix | null, now: number): Fix | null {
  return fix && now - fix.time <= FIX_LIFETIME_MS ? fix : null;
}

/** Where the boat is, or null when that is not known. Never waits. */
export function recentFix(): Fix | null {
  return ifRecent(readStore(positionState).fix, currentTime());
}

export function useRecentFix(): Fix | null {
  return ifRecent(
    useStore(positionState, ({ fix }) => fix),
    useNow(),
  );
}

/** The course over the ground, or null if the boat is too slow to have one. */
export function courseOf({ course, speedKt = 0 }: Fix): number | null {
  return speedKt >= LEAST_COURSE_KT ? (course ?? null) : null;
}

/** Calls back with each new fix. Returns the function that stops it. */
export function watchFixes(listener: (fix: Fix) => void): () => void {
  return subscribeKey(positionState, "fix", (fix) => fix && listener(readStore(fix)));
}

/** Asks for location if need be, and resolves to whether the app may use it. */
export async function allowPosition(): Promise<boolean> {
  applyPermission(await getServices().location.requestPermission());
  return positionState.permission === "granted";
}

/** Follows the boat's position while location is allowed. It never asks for permission. */
export function followPosition(): () => void {
  const stopChecking = keepFresh(
    () => void getServices().location.getPermission().then(applyPermission, log.warn),
    MINUTE_MS,
  );
  return () => {
    stopChecking();
    stopWatching();
  };
}

function applyPermission(permission: Permission): void {
  positionState.permission = permission;
  if (permission !== "granted") return stopWatching();
  if (watching) return;
  watching = getServices().location.watch((fix) => (positionState.fix = fix), stopWatching);
  watching.catch((error) => {
    log.warn("Location updates did not start", error);
    watching = null;
  });
}

function stopWatching(): void {
  void watching?.then((stop) => stop(), log.warn);
  watching = null;
  positionState.fix = null;
}
