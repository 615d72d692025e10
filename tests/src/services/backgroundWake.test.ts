import { weekState } from "@/services/storedStates";
import { SPOT } from "@tests/support/memorySync";
import { NOW } from "@tests/support/ocean";
import { allowLocation, gps, tasks, wakeWithFix } from "@tests/support/phone/gps";
import { publishOcean } from "@tests/support/phone/network";
import { GUIDE_CANYON, onDay, weekLayers } from "@tests/support/week";
import scheduler from "expo-notifications/build/NotificationScheduler";
import "../../../index";

test("woken with no screen and no track to add to, the app switches the GPS off", async () => {
  jest.useFakeTimers({ now: NOW });
  allowLocation();
  gps.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true);
  await wakeWithFix(SPOT);
  expect(gps.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(tasks.notifyTaskFinishedAsync).toHaveBeenCalledTimes(1);
});

test("woken with no screen for a check, the app notifies of a closed window before it reports success", async () => {
  jest.useFakeTimers({ now: NOW });
  publishOcean(...Object.values(weekLayers(() => 26)));
  const day = { start: onDay(1, 0), end: onDay(2, 0), lastCheck: { time: NOW, hasWindow: true } };
  weekState.watched.push({ portId: "westport-wa", grounds: GUIDE_CANYON, ...day });
  tasks.emit("execute", { executionInfo: { taskName: "blueseam-check" } });
  await jest.advanceTimersByTimeAsync(1000);
  const { calls } = jest.mocked(scheduler.scheduleNotificationAsync).mock;
  expect(calls.at(-1)[1].title).toBe("Sunday’s window has closed");
  expect(tasks.notifyTaskFinishedAsync).toHaveBeenLastCalledWith("blueseam-check", { result: 1 });
});
