import { SPOT } from "@tests/support/memorySync";
import { NOW } from "@tests/support/ocean";
import { allowLocation, gps, tasks, wakeWithFix } from "@tests/support/phone/gps";
import "../../../index";

test("woken with no screen and no track to add to, the app switches the GPS off", async () => {
  jest.useFakeTimers({ now: NOW });
  allowLocation();
  gps.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);
  await wakeWithFix(SPOT);
  expect(gps.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(tasks.notifyTaskFinishedAsync).toHaveBeenCalledTimes(1);
});
