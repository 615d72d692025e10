import { provideServices } from "@/services";
import { remindersState, renewRemindersOnReturn, setReminders } from "@/services/reminders";
import { AppState } from "react-native";

jest.mock("expo-router", () => ({}));

test("a return from Settings schedules reminders afresh, without asking again", async () => {
  const push = {
    register: jest.fn(async () => false),
    isAllowed: async () => true,
    schedule: jest.fn(),
    scheduledIds: async () => [],
  };
  provideServices({ clock: { now: () => 0 }, push } as any);
  const listen = jest.spyOn(AppState, "addEventListener");
  renewRemindersOnReturn();

  await setReminders("trips", [{ id: "turn", title: "Turn", body: "", path: "/", time: 1 }]);
  expect(remindersState.isBlocked).toBe(true);

  listen.mock.lastCall![1]("active");
  await new Promise(setImmediate);
  expect(remindersState.isBlocked).toBe(false);
  expect(push.schedule).toHaveBeenCalledTimes(2);
  expect(push.register).toHaveBeenCalledTimes(1);
});
