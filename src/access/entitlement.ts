import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { connectionState, isReachable } from "@/services/connection";
import { currentUid } from "@/services/session";
import { entitlementState, sessionState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { readStore } from "@/services/useStore";
import { type Entitlement, graceEndsAt, tierAt } from "@core/account/entitlement";
import { getEntitlement } from "@core/api/billing";
import { useSyncExternalStore } from "react";
import { subscribe } from "valtio";

/** The signed-in account's Entitlement, as the server last sent it. */
export function cachedEntitlement(): Entitlement | null {
  const { entitlement } = readStore(entitlementState);
  return entitlement?.userId === currentUid() ? entitlement : null;
}

/**
 * Whether Pro is unlocked. That includes a trial, and the grace period of a plan whose renewal this
 * phone cannot confirm.
 */
export function isPro(): boolean {
  const entitlement = cachedEntitlement();
  if (!entitlement) return false;
  const now = currentTime();
  if (tierAt(entitlement, now) !== "free") return true;
  const hasHeardSince = entitlementState.checkedAt >= entitlement.expiresAt;
  return now < graceEndsAt(entitlement) && !(hasHeardSince && isReachable(connectionState));
}

/** Calls back whenever `isPro` or the Entitlement may have changed. */
export function watchAccess(onChange: () => void): () => void {
  const stores = [entitlementState, sessionState, connectionState, nowState];
  const stops = stores.map((store) => subscribe(store, onChange));
  return () => stops.forEach((stop) => stop());
}

export function useIsPro(): boolean {
  return useSyncExternalStore(watchAccess, isPro);
}

export function useEntitlement(): Entitlement | null {
  return useSyncExternalStore(watchAccess, cachedEntitlement);
}

/** Counts requests for the Entitlement, and holds the number of the latest one answered. */
const turns = { asked: 0, answered: 0 };

/** Fetches the Entitlement and caches it. Rejects if the call fails, and then the cached one stays. */
export async function fetchEntitlement(): Promise<void> {
  const uid = currentUid();
  if (!uid) return;
  const turn = ++turns.asked;
  const checkedAt = currentTime();
  const { entitlement } = await callApi(getEntitlement, {});
  // A slow answer from before a purchase must not undo it.
  if (uid !== currentUid() || turn < turns.answered) return;
  turns.answered = turn;
  entitlementState.checkedAt = checkedAt;
  if (JSON.stringify(entitlement) !== JSON.stringify(cachedEntitlement())) {
    entitlementState.entitlement = entitlement;
  }
}

/** `fetchEntitlement` for background use: it never rejects. */
export function refreshEntitlement(): Promise<void> {
  return fetchEntitlement().catch(logUnlessOffline);
}
