import { changeUnits } from "@/preferences";
import { adoptBoat, boatEdits, unsentBoat } from "@/preferences/boat";
import { callApi, logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { currentUid, watchUid } from "@/services/session";
import { agreedSettingsState, onboardingState, preferencesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { fillSettings, pickSettings, type UserSettings } from "@core/account/user";
import { syncUser } from "@core/api/account";
import { HOUR_MS } from "@core/time";
import { keysOf } from "@core/util/collections";
import pLimit from "p-limit";
import { proxy, subscribe } from "valtio";
import { isSignInRefusal, recheckSignIn } from "./sessionEnd";

const runState = proxy({ waiting: 0 });
const inTurn = pLimit(1);

export function useIsSyncingUser(): boolean {
  return useStore(runState, ({ waiting }) => waiting > 0);
}

/** Keeps the phone's units, home port and boat and the account's User document in step. */
export function followUser(): () => void {
  const stops = [
    watchUid((uid) => {
      if (uid === agreedSettingsState.uid) return;
      // What the phone held before this account came to it is no change of the account's.
      Object.assign(agreedSettingsState, { uid, settings: readSettings() });
      queueSync();
    }),
    subscribe(
      preferencesState,
      () => changedSince(agreedSettingsState.settings).length > 0 && queueSync(),
    ),
    subscribe(boatEdits, queueSync),
    keepFresh(queueSync, HOUR_MS, [syncUser]),
  ];
  return () => stops.forEach((stop) => stop());
}

// One call at a time keeps changes in order, and one more in line covers any number of them.
function queueSync(): void {
  if (!currentUid() || runState.waiting > 1) return;
  runState.waiting++;
  void inTurn(exchangeSettings)
    .catch((error) => (isSignInRefusal(error) ? recheckSignIn() : logUnlessOffline(error)))
    .finally(() => runState.waiting--);
}

async function exchangeSettings(): Promise<void> {
  const uid = currentUid();
  const boat = uid ? await unsentBoat(uid) : null;
  if (!uid || uid !== currentUid()) return;
  const sent = readSettings();
  const changed = changedSince(agreedSettingsState.settings);
  // If the reply is lost, the account may hold either value.
  for (const name of changed) delete agreedSettingsState.settings[name];

  const { disclaimerAcceptedAt } = onboardingState;
  const { user } = await callApi(syncUser, { settings: sent, changed, boat, disclaimerAcceptedAt });
  if (uid !== currentUid()) return;

  const agreed = fillSettings(user, sent);
  const changedMeanwhile = pickSettings(readSettings(), changedSince(sent));
  agreedSettingsState.settings = agreed;
  applySettings({ ...agreed, ...changedMeanwhile });
  if (user.boat) await adoptBoat(uid, user.boat, boat);
}

function changedSince(earlier: Partial<UserSettings>): (keyof UserSettings)[] {
  const present = readSettings();
  return keysOf(present).filter((name) => present[name] !== earlier[name]);
}

function readSettings(): UserSettings {
  const { units, homePortId } = preferencesState;
  return {
    units: units.system,
    depthUnit: units.depth,
    temperatureUnit: units.temperature,
    homePortId,
  };
}

function applySettings({ units, depthUnit, temperatureUnit, homePortId }: UserSettings): void {
  changeUnits({ system: units, depth: depthUnit, temperature: temperatureUnit });
  preferencesState.homePortId = homePortId;
}
