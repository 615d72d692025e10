import { useTripReminders } from "@/offline/reminders";
import { provideServices } from "@/services";
import { setReminders } from "@/services/reminders";
import { HOUR_MS } from "@core/time";
import { renderHook } from "@testing-library/react-native";
import { NOW } from "@tests/support/ocean";

let mockTrips;
jest.mock("@/sync", () => ({ useRecords: () => mockTrips, useLoadState: () => "loaded" }));
jest.mock("@/services/reminders", () => ({ setReminders: jest.fn() }));
provideServices({ clock: { now: () => NOW } } as any);

test.each([
  [1, 2],
  [-1, 0],
])("with no time to fish and a turn %d h after departure, %d reminders are set", (hours, count) => {
  const departure = NOW + 5 * HOUR_MS;
  const time = departure + hours * HOUR_MS;
  const turnForHome = { time, limit: "weather", limitTime: time + HOUR_MS };
  mockTrips = [
    { status: "charted", originPortId: "westport-wa", fishingMs: 0, departure, turnForHome },
  ];
  renderHook(useTripReminders);
  expect(jest.mocked(setReminders).mock.lastCall![1]).toHaveLength(count);
});
