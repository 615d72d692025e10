import { adoptRecord } from "@/sync";
import { startTrips } from "@/trips/start";
import { recheckTrip } from "@core/api/trips";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { UID } from "@tests/support/memorySync";
import { NOW, oceanOf } from "@tests/support/ocean";
import { connectPhone, signInAs } from "@tests/support/phone";
import { server } from "@tests/support/phone/network";
import { planOn } from "@tests/support/planning";
import { LAYERS, pass, TIDES } from "@tests/support/reporting";
import { randomUUID } from "node:crypto";

connectPhone();

const countChecks = () => server.requests.filter(({ path }) => path === recheckTrip.path).length;

test("a trip's check that fails is tried again as its backoff ends, not an hour later", async () => {
  const ocean = oceanOf(...Object.values({ ...LAYERS, depth: pass("depth", 1500) }));
  const context = { now: NOW, tides: TIDES, request: { departure: NOW } };
  const plan = await planOn(ocean, "westport-wa", ["albacore"], context);
  signInAs(UID);
  await adoptRecord("trips", {
    ...plan,
    id: randomUUID(),
    userId: UID,
    status: "charted",
    createdAt: NOW - HOUR_MS,
  });

  server.faults[recheckTrip.path] = "answers 500";
  const stop = startTrips();
  await jest.advanceTimersByTimeAsync(1000);
  const failed = countChecks();
  server.faults = {};
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  stop();

  expect(failed).toBeGreaterThan(0);
  expect(countChecks()).toBe(failed + 1);
});
