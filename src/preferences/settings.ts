// An account's settings are one record, which syncs like any other. Screens read the units and the home
// port from `preferencesState`, which a guest has too and which is ready before the first render.

import { explainError } from "@/services/api";
import { accountState } from "@/services/accountState";
import { createLog } from "@/services/log";
import { currentUid, watchUid } from "@/services/session";
import { phoneBoatState, onboardingState, preferencesState } from "@/services/storedStates";
import { readStore, useStore } from "@/services/useStore";
import { readRecord, type RecordPatch, upsertRecord } from "@/sync";
import { requireStore, storeState } from "@/sync/openStore";
import { syncInBackground } from "@/sync/syncing";
import { showToast } from "@/ui/Toast";
import { fillPreferences, type Preferences } from "@core/records";
import { pick } from "es-toolkit/object";
import pLimit from "p-limit";
import { subscribe } from "valtio";
import { readFirstReleaseSettings, removeFirstReleaseSettings } from "./firstRelease";

const log = createLog("preferences/settings");

/** The settings that a record can have been created without. */
const LATE_SETTINGS = ["homePortId", "boat", "disclaimerAcceptedAt"] as const;

const fetchState = accountState(() => ({ isFetching: false, hasSynced: false }));
const inTurn = pLimit(1);
let savesUnderWay = 0;

/** The signed-in account's settings record. Null for a guest, and until it has been read. */
export function readSettings() {
  return readRecord("settings", currentUid() ?? undefined);
}

/** Whether the account's own settings may be about to arrive, as they do just after a sign-in. */
export function useIsFetchingSettings(): boolean {
  return useStore(fetchState, ({ isFetching }) => isFetching);
}

/**
 * Whether the signal failed between a sign-in and the arrival of the account's settings. A first
 * launch's answers then stay on the phone, and later fill only what the account lacks.
 */
export function mayLackSettings(): boolean {
  return currentUid() !== null && !fetchState.hasSynced && preferencesState.homePortId === null;
}

/** Changes units or the home port: on screen at once, and then in the account if there is one. */
export function changePreferences(changes: Partial<Preferences>): void {
  showPreferences(changes);
  if (currentUid()) saveSettings(changes).catch((error) => showToast(explainError(error)));
}

/**
 * Saves changes to the settings record. A phone that has no record yet creates it from its own
 * settings, which the server takes only if the account has none. The changes always count.
 */
export async function saveSettings(changes: RecordPatch<"settings">): Promise<void> {
  const { uid } = requireStore();
  const own = readPhoneSettings();
  savesUnderWay++;
  try {
    await inTurn(async () => {
      const { boat, unsent } = await readFirstReleaseSettings(uid, own);
      if (uid !== currentUid()) return;
      const draft = { ...own, boat: boat ?? own.boat, id: uid };
      await upsertRecord("settings", draft, { ...unsent, ...changes });
      await removeFirstReleaseSettings(uid);
    });
  } finally {
    savesUnderWay--;
    showAccountPreferences();
  }
}

/** Opens each account's settings as it signs in, and keeps the phone's preferences in step with them. */
export function followSettings(): () => void {
  let lastUid = currentUid();
  const stops = [
    watchUid((uid) => {
      // The account may have chosen the very unit that the guest's region gave.
      if (uid !== lastUid) preferencesState.regionalDepthUnit = null;
      lastUid = uid;
      if (uid) openSettings(uid).catch(log.warn);
    }),
    subscribe(storeState, showAccountPreferences),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Makes sure that the account has its record, and fetches it. */
async function openSettings(uid: string): Promise<void> {
  fetchState.isFetching = true;
  try {
    await saveSettings({});
    await syncInBackground();
  } finally {
    if (uid === currentUid()) fetchState.isFetching = false;
  }
}

/** Fills what the account's record lacks from this phone. */
async function fillSettings(): Promise<void> {
  const uid = currentUid();
  const own = readPhoneSettings();
  const lacking = LATE_SETTINGS.filter((name) => own[name] && !readSettings()?.[name]);
  if (lacking.length > 0) await saveSettings(pick(own, lacking));
  if (uid === currentUid()) phoneBoatState.boat = null;
}

function readPhoneSettings() {
  const { units, homePortId } = preferencesState;
  return {
    units: units.system,
    depthUnit: units.depth,
    temperatureUnit: units.temperature,
    homePortId,
    boat: readStore(phoneBoatState).boat,
    disclaimerAcceptedAt: onboardingState.disclaimerAcceptedAt,
  };
}

function showAccountPreferences(): void {
  if (!fetchState.hasSynced && readSettings()?.syncState === "synced") {
    fetchState.hasSynced = true;
    fillSettings().catch(log.warn);
  }
  // While a change is being saved, the screen is ahead of the record.
  if (savesUnderWay === 0) showPreferences(readSettings() ?? {});
}

function showPreferences(preferences: Partial<Preferences>): void {
  const shown = fillPreferences(preferences, readPhoneSettings());
  preferencesState.homePortId = shown.homePortId;
  Object.assign(preferencesState.units, {
    system: shown.units,
    depth: shown.depthUnit,
    temperature: shown.temperatureUnit,
  });
}
