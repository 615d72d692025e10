import { provideServices } from "@/services";
import { callApi } from "@/services/api";
import { skipBackoff } from "@/services/backoff";
import { currentUid } from "@/services/session";
import { ping } from "@core/api/ping";
import { MINUTE_MS } from "@core/time";
import { memoryFiles } from "../memoryFiles";
import { NOW } from "../ocean";
import { server } from "./network";

/** A phone with no screens that talks to the server in memory, on fake timers. Each test starts with a good signal. */
export function connectPhone() {
  jest.useFakeTimers({ now: NOW });
  const files = memoryFiles();
  const auth = {
    authStateReady: async () => {},
    get currentUser() {
      return { uid: currentUid(), getIdToken: async () => "token" };
    },
  };
  provideServices({ files, auth, clock: { now: () => Date.now() } } as any);

  beforeEach(async () => {
    Object.assign(server, { hasSignal: true, faults: {} });
    // Lets what the last test left hanging time out.
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    skipBackoff();
    await callApi(ping, {});
    server.requests = [];
  });
  return { files, auth };
}
