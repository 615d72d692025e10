import { getServices } from "@/services";
import { connectionState } from "@/services/connection";
import { readRecord, syncNow } from "@/sync";
import { readSharedDueBack, shareFloatPlan } from "@/trips/sharedPlans";
import { ConfirmHost } from "@/ui/Confirm";
import { startTrips } from "@/trips/start";
import { ToastHost } from "@/ui/Toast";
import { recheckTrip } from "@core/api/trips";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { MORNING } from "@tests/support/memorySync";
import { newPhone } from "@tests/support/phone";
import { requestsTo, server, tripOf, writeOnServer } from "@tests/support/phone/network";
import { randomUUID } from "node:crypto";

jest.mock("expo-router", () => ({}));

const at = (hours) => MORNING + hours * HOUR_MS;
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

jest.useFakeTimers();

let planned, phone, stop;
beforeAll(async () => (planned = await tripOf()));
beforeEach(() => void (phone = newPhone()));
afterEach(() => stop());

/** Brings the phone a charted trip that leaves now, and was last checked ten hours ago. */
async function receiveTrip(changes = {}) {
  const trip = {
    ...planned,
    ...{ id: randomUUID(), userId: phone.uid, status: "charted" },
    ...{ createdAt: at(-10), checkedAt: at(-10) },
    turnForHome: { time: at(8), limit: "weather", limitTime: at(11) },
    ...changes,
  };
  await writeOnServer("trips", trip);
  await syncNow();
  return trip;
}

test("once there is a signal, it checks the open trips that were not checked just now", async () => {
  const trips = [
    await receiveTrip(),
    await receiveTrip({ checkedAt: at(-0.1) }),
    await receiveTrip({ status: "completed" }),
    await receiveTrip({
      departure: at(-24),
      runHome: { ...planned.runHome, start: at(-16), end: at(-14) },
    }),
  ];
  server.handlers[recheckTrip.path] = async ({ tripId }) => {
    await writeOnServer("trips", { ...trips.find(({ id }) => id === tripId), checkedAt: at(0) });
    return {};
  };
  const checkTimes = () => trips.map(({ id }) => readRecord("trips", id).checkedAt);

  server.hasSignal = false;
  stop = startTrips();
  await settle();
  expect(checkTimes()).toEqual([-10, -0.1, -10, -10].map(at));

  server.hasSignal = connectionState.isOnline = true;
  await settle();
  expect(checkTimes()).toEqual([0, -0.1, -10, -10].map(at));
  // One try found no signal.
  expect(requestsTo(recheckTrip)).toHaveLength(2);
});

test("a time that moves under way is told once, on screen and in a notification", async () => {
  const trip = await receiveTrip();
  render(<ToastHost />);
  stop = startTrips();
  await settle();
  async function receive(version) {
    await act(() => receiveTrip(version));
    await settle();
  }

  await receive(trip);
  expect([screen.toJSON(), phone.reminders.size]).toEqual([null, 0]);

  const moved = { ...trip, turnForHome: { time: at(5), limit: "weather", limitTime: at(8) } };
  await receive(moved);
  const body = "Turn for home by 11:00, not 14:00: wind or seas pass the boat’s limits at 14:00.";
  expect(screen.getByText(`Albacore from Westport: ${body}`)).toBeVisible();
  expect(screen.getByRole("button", { name: "View" })).toBeVisible();
  expect([...phone.reminders.values()]).toMatchObject([{ id: `trip-news/${trip.id}`, body }]);

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  phone.reminders.clear();
  await receive({ ...moved, checkedAt: at(0) });
  expect([screen.toJSON(), phone.reminders.size]).toEqual([null, 0]);
});

test("a return that slips by degrees is held against the float plan that was shared", async () => {
  const trip = await receiveTrip();
  const shareText = jest.fn().mockResolvedValue("unknown");
  Object.assign(getServices(), { sharing: { shareText } });
  await shareFloatPlan(trip, "Float plan");
  stop = startTrips();
  async function isToldAt(minutes) {
    phone.reminders.clear();
    const runHome = { ...trip.runHome, end: trip.runHome.end + minutes * MINUTE_MS };
    await receiveTrip({ ...trip, runHome });
    await settle();
    return [...phone.reminders.values()].some(({ body }) => body.includes("float plan"));
  }
  const told = [];
  for (const minutes of [-60, 0, 15, 30, 35, 50]) told.push(await isToldAt(minutes));
  expect(told).toEqual([false, false, false, true, false, true]);

  shareText.mockResolvedValue("canceled");
  await shareFloatPlan(readRecord("trips", trip.id), "Not sent after all");
  expect(await isToldAt(65)).toBe(true);
  shareText.mockResolvedValue("sent");
  await shareFloatPlan(readRecord("trips", trip.id), "Sent again");
  expect(await isToldAt(83)).toBe(false);
});

test("where the phone cannot tell, a float plan's new time counts once the user says it was sent", async () => {
  const trip = await receiveTrip();
  Object.assign(getServices(), { sharing: { shareText: async () => "unknown" } });
  await shareFloatPlan(trip, "Float plan");
  render(<ConfirmHost />);
  const later = { ...trip, runHome: { ...trip.runHome, end: trip.runHome.end + MINUTE_MS } };
  for (const [answer, held] of [
    ["Not yet", trip],
    ["I sent it", later],
  ]) {
    await act(async () => void shareFloatPlan(later, "Float plan"));
    await act(async () => fireEvent.press(screen.getByText(answer)));
    expect(readSharedDueBack(trip)).toBe(held.runHome.end);
  }
});
