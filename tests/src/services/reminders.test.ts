import { provideServices } from "@/services";
import {
  rearmReminders,
  remindersState,
  renewRemindersOnReturn,
  setReminders,
} from "@/services/reminders";
import { providePhone } from "@tests/support/phone";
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

describe("a reminder that is owed and already past", () => {
  const late = {
    id: "late",
    title: "Late",
    body: "",
    path: "/",
    time: 0,
    isOwedIfPassed: true,
  } as const;

  test("rings once, is not put off by further changes, and rings again only once rearmed", async () => {
    const phone = providePhone();
    const began = phone.now;
    AppState.currentState = "background";
    async function ringsAfter(ms) {
      phone.now = began + ms;
      await setReminders("owed", [late]);
      return [...phone.reminders.values()].map(({ time }) => time - began);
    }
    expect([await ringsAfter(0), await ringsAfter(1000)]).toEqual([[2000], [2000]]);
    phone.reminders.clear();
    expect(await ringsAfter(3000)).toEqual([]);
    rearmReminders("owed/late");
    expect(await ringsAfter(4000)).toEqual([6000]);
  });

  test("stays quiet if its group begins with the app on screen", async () => {
    const phone = providePhone();
    AppState.currentState = "active";
    await setReminders("seen", [late]);
    expect(phone.reminders.size).toBe(0);
  });
});
