import { callApi } from "@/services/api";
import { skipBackoff } from "@/services/backoff";
import { ping } from "@core/api/ping";
import { MINUTE_MS, systemClock } from "@core/time";
import { providePhone } from "@tests/support/signedInPhone";
import { NOW } from "../ocean";
import { server } from "./network";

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
