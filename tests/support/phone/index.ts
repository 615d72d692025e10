import { provideServices } from "@/services";
import { callApi } from "@/services/api";
import { skipBackoff } from "@/services/backoff";
import { connectionState } from "@/services/connection";
import { queryClient } from "@/services/queries";
import { entitlementState, sessionState } from "@/services/storedStates";
import { entitlementFrom } from "@core/account/entitlement";
import { ping } from "@core/api/ping";
import { DAY_MS, MINUTE_MS, systemClock } from "@core/time";
import { memoryFiles } from "@tests/support/memoryFiles";
import { NOW } from "@tests/support/ocean";
import { randomUUID } from "node:crypto";
import { resetServer, server } from "./network";

export function signInAs(uid: string | null) {
  sessionState.account = uid ? { uid, email: null } : null;
}

/** Gives the signed-in account a year of Pro, as if the server had said so. */
export function givePro() {
  const plan = { seller: "web", plan: "yearly", isTrial: false, willRenew: true } as const;
  entitlementState.entitlement = entitlementFrom(
    { userId: sessionState.account.uid, trialEndsAt: null },
    [{ ...plan, expiresAt: NOW + 365 * DAY_MS }],
  );
}

/** Hands the app a clock, files, sign-in and reminders in memory, and any services of the test's own. */
export function providePhone(services = {}) {
  const reminders = new Map();
  const push = {
    register: async () => true,
    isAllowed: async () => true,
    schedule: async (reminder) => void reminders.set(reminder.id, reminder),
    cancel: async (id) => void reminders.delete(id),
    scheduledIds: async () => [...reminders.keys()],
  };
  const auth = {
    authStateReady: async () => {},
    get currentUser() {
      return { uid: sessionState.account?.uid, getIdToken: async () => "token" };
    },
  };
  const phone = { now: NOW, files: memoryFiles(), auth, reminders };
  const clock = { now: () => phone.now };
  provideServices({ clock, files: phone.files, auth, push, ...services } as any);
  return phone;
}

/** A phone with a good signal to the server in memory, signed in to a new account. */
export function newPhone(services = {}) {
  const phone = Object.assign(providePhone(services), { uid: randomUUID() });
  resetServer();
  skipBackoff();
  Object.assign(connectionState, { isOnline: true, hasAnswered: true });
  queryClient.clear();
  // The timer that collects an unused query would keep Jest from exiting.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  signInAs(phone.uid);
  return phone;
}

/** A phone with no screens that talks to the server in memory, on fake timers. Each test starts with a good signal. */
export function connectPhone() {
  jest.useFakeTimers({ now: NOW });
  const phone = providePhone({ clock: systemClock });

  beforeEach(async () => {
    Object.assign(server, { hasSignal: true, faults: {}, handlers: {} });
    // Lets what the last test left hanging time out.
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    skipBackoff();
    await callApi(ping, {});
    server.requests = [];
  });
  return phone;
}
