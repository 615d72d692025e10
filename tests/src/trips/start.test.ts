import { connectionState } from "@/services/connection";
import { queryClient } from "@/services/queries";
import { setReminders } from "@/services/reminders";
import { announceChange } from "@/sync/openStore";
import { requestRecheck } from "@/trips/recheck";
import { startTrips } from "@/trips/start";
import { showToast } from "@/ui/Toast";
import { HOUR_MS } from "@core/time";
import { MORNING } from "@tests/support/memorySync";
import { newPhone } from "@tests/support/signedInPhone";

let mockTrips;
jest.mock("@/sync", () => ({ loadRecords: async () => {}, readRecords: () => mockTrips }));
jest.mock("@/trips/recheck", () => ({
  ...jest.requireActual("@/trips/recheck"),
  recheck: jest.fn(async () => {}),
}));
jest.mock("@/services/reminders", () => ({ setReminders: jest.fn() }));
jest.mock("@/ui/Toast", () => ({ showToast: jest.fn() }));
jest.mock("expo-router", () => ({}));
jest.mock("firebase/auth", () => ({}));

const at = (hours) => MORNING + hours * HOUR_MS;
const settle = () => new Promise((resolve) => setTimeout(resolve));
const TRIP = {
  ...{ id: "today", status: "charted", originPortId: "westport-wa", speciesIds: ["albacore"] },
  ...{ createdAt: at(-10), departure: at(0), runHome: { end: at(10) }, fishingMs: HOUR_MS },
  turnForHome: { time: at(8), limit: "weather", limitTime: at(11) },
  fuelL: 100,
  cautions: [],
};

let stop;
beforeEach(() => {
  jest.clearAllMocks();
  newPhone();
});
afterEach(() => stop());
afterAll(() => queryClient.clear());

test("once there is a signal, it checks the open trips that were not checked just now", async () => {
  mockTrips = [
    TRIP,
    { ...TRIP, id: "fresh", checkedAt: at(0) },
    { ...TRIP, id: "done", status: "completed" },
    { ...TRIP, id: "yesterday", departure: at(-24), runHome: { end: at(-14) } },
  ];
  connectionState.isOnline = false;
  stop = startTrips();
  await settle();
  expect(requestRecheck).not.toHaveBeenCalled();
  connectionState.isOnline = true;
  await settle();
  expect(jest.mocked(requestRecheck).mock.calls).toEqual([["today"]]);
});

test("a time that moves under way is told once, on screen and in a notification", async () => {
  mockTrips = [TRIP];
  stop = startTrips();
  const moved = { ...TRIP, turnForHome: { time: at(5), limit: "weather", limitTime: at(8) } };
  for (const trip of [TRIP, moved, moved]) {
    mockTrips = [{ ...trip }];
    announceChange();
    await settle();
  }
  const body = "Turn for home by 11:00, not 14:00: wind or seas pass the boat’s limits at 14:00.";
  expect(jest.mocked(showToast).mock.calls).toMatchObject([
    [`Albacore from Westport: ${body}`, {}],
  ]);
  expect(jest.mocked(setReminders).mock.calls).toMatchObject([["trip-news", [{ body }]]]);
});
