import { useTripReminders } from "@/trips/reminders";
import { saveBoat } from "@/preferences/boat";
import { queryClient } from "@/services/queries";
import { refreshNow } from "@/services/useNow";
import { readStore } from "@/services/useStore";
import { adoptRecord, loadRecords, readRecord } from "@/sync";
import { sendMessage } from "@/trips/chatActions";
import { Pickers } from "@/trips/components/Pickers";
import { PlanTripHereButton } from "@/trips/components/PlanTripButtons";
import { Proposal } from "@/trips/components/Proposal";
import { conversation, updateConversation } from "@/trips/conversation";
import { removeStop } from "@/trips/editing";
import { useShownTrip } from "@/trips/shownTrip";
import { useTripUnderWay } from "@/trips/underWay";
import { ConfirmHost } from "@/ui/Confirm";
import { ApiError } from "@core/api/errors";
import { editTrip } from "@core/api/tripEdits";
import { proposeTrip } from "@core/api/trips";
import { tripSchema } from "@core/records";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { NOW, oceanOf } from "@tests/support/ocean";
import { newPhone } from "@tests/support/phone";
import { requestsTo, server } from "@tests/support/phone/network";
import { BOAT, planOn } from "@tests/support/planning";
import { LAYERS, TIDES } from "@tests/support/reporting";
import { randomUUID } from "node:crypto";
import { Linking, Platform } from "react-native";

jest.mock("expo-router", () => ({ router: { navigate() {}, replace() {} } }));

const REQUEST = { ...openRequest("westport-wa", ["albacore"]), range: { fromNm: 0, toNm: 30 } };
const ocean = oceanOf(...Object.values(LAYERS));
let phone, shown, underWay;

function App({ onRender }) {
  useTripReminders();
  onRender(useShownTrip(), useTripUnderWay());
  return <ConfirmHost />;
}

beforeEach(async () => {
  phone = newPhone();
  server.hasSignal = false;
  await setClock(NOW);
  await loadRecords();
  render(
    <QueryClientProvider client={queryClient}>
      <App onRender={(...trips) => ([shown, underWay] = trips)} />
    </QueryClientProvider>,
  );
});
afterAll(() => queryClient.clear());

const settleAfter = (action) =>
  act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve));
  });
const type = (message) => settleAfter(() => sendMessage(message, REQUEST, "sst"));
const tap = (label) => settleAfter(() => void fireEvent.press(screen.getByText(label)));
const statusOf = ({ id }) => readRecord("trips", id)?.status;
const reminderTimes = () => [...phone.reminders.values()].map(({ time }) => time);
const turnTimes = ({ turnForHome: { time } }) => [time - 15 * MINUTE_MS, time];

function setClock(time) {
  phone.now = time;
  return settleAfter(refreshNow);
}

async function propose(hoursAhead, changes = {}) {
  const request = { ...REQUEST, departure: NOW + hoursAhead * HOUR_MS };
  const plan = await planOn(ocean, "westport-wa", ["albacore"], {
    now: NOW,
    tides: TIDES,
    request,
  });
  const record = {
    id: randomUUID(),
    userId: phone.uid,
    status: "proposed",
    createdAt: phone.now++,
  };
  const trip = tripSchema.parse({ ...plan, ...record, ...changes });
  await settleAfter(() => adoptRecord("trips", trip));
  updateConversation({ request, proposal: { trip, request } });
  return trip;
}

async function chart(hoursAhead) {
  const trip = await propose(hoursAhead);
  await type("yes");
  return trip;
}

test("a typed yes charts the trip, draws it and sets its reminders", async () => {
  const trip = await chart(1);
  expect([statusOf(trip), shown.id]).toEqual(["charted", trip.id]);
  await waitFor(() => expect(reminderTimes()).toEqual(turnTimes(trip)));
});

test("a typed no discards the trip, and its range limit with it", async () => {
  const trip = await propose(1);
  await type("No thanks");
  expect(statusOf(trip)).toBe("discarded");
  expect(conversation).toMatchObject({ proposal: null, request: { range: null } });
});

test("a card left open does not chart a departure that has passed", async () => {
  const trip = await propose(1);
  await setClock(NOW + 1.5 * HOUR_MS);
  await type("yes");
  expect(statusOf(trip)).toBe("discarded");
  expect(conversation.turns.at(-1).text).toBe("Sat 07:00 has passed. When do you want to leave?");
});

test.each([
  ["Replace", 0, undefined],
  ["Replace", 2, "completed"],
  ["Keep both", 0, "charted"],
])("%s, %d h on, leaves the day's first trip %s", async (choice, hours, status) => {
  const first = await chart(1);
  await setClock(NOW + hours * HOUR_MS);
  const second = await chart(3);
  await tap(choice);
  expect([first, second].map(statusOf)).toEqual([status, "charted"]);
  await waitFor(() => expect(phone.reminders.size).toBe(status === "charted" ? 4 : 2));
});

test("the map goes back to the next trip after a later one has been charted", async () => {
  const next = await chart(4);
  const later = await chart(20);
  expect(shown.id).toBe(later.id);
  await setClock(NOW + 20 * MINUTE_MS);
  expect(shown.id).toBe(next.id);
});

test("a boat entered after charting moves the trip under way and its reminders", async () => {
  const trip = await chart(1);
  await settleAfter(() => saveBoat({ ...BOAT, tankL: 170 }));
  await waitFor(() => expect(underWay.turnForHome.limit).toBe("fuel"));
  expect(underWay.turnForHome.time).toBeLessThan(trip.turnForHome.time);
  await waitFor(() => expect(reminderTimes()).toEqual(turnTimes(underWay)));
});

test.each([
  ["must turn short of its stops is reminded", { tankL: 90 }, 2],
  ["should not leave is not reminded", { windLimitKt: 3 }, 0],
])("a boat that %s", async (_, changes, count) => {
  await chart(5);
  await setClock(NOW + 4 * HOUR_MS);
  await settleAfter(() => saveBoat({ ...BOAT, ...changes }));
  await waitFor(() => expect([underWay.fishingMs, phone.reminders.size]).toEqual([0, count]));
});

describe.each([
  ["Find stops", () => <Pickers />],
  [/^Plan trip/, () => <PlanTripHereButton point={{ lat: 46.8, lon: -125 }} />],
  [/^Leave .* instead$/, () => <Proposal proposal={readStore(conversation).proposal} />],
])("planning again with %s", (button, draw) => {
  async function open({ isEdited }) {
    const trip = await propose(1, { betterDeparture: NOW + 24 * HOUR_MS });
    if (isEdited) await settleAfter(() => removeStop(trip, 0));
    server.hasSignal = true;
    server.handlers[editTrip.path] = () => Promise.reject(new ApiError("unavailable", "Later."));
    screen.rerender(
      <QueryClientProvider client={queryClient}>
        {draw()}
        <ConfirmHost />
      </QueryClientProvider>,
    );
    await tap(button);
    return trip;
  }

  test("asks before it replaces edited stops, and Cancel keeps them", async () => {
    const trip = await open({ isEdited: true });
    screen.getByText("Replace your stops?");
    await tap("Cancel");
    expect([requestsTo(proposeTrip), conversation.proposal.trip.id]).toEqual([[], trip.id]);

    await tap(button);
    await tap("Plan again");
    await waitFor(() => expect(statusOf(trip)).toBe("discarded"));
  });

  test("does not ask about the planner's own stops", async () => {
    const trip = await open({ isEdited: false });
    await waitFor(() => expect(statusOf(trip)).toBe("discarded"));
  });
});

describe("on Android 14", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  });

  /** Android's latest delivery of the inexact alarm that expo-notifications sets without the permission. */
  const latestDelivery = ({ time }) => time + Math.min(HOUR_MS, 0.75 * (time - phone.now));

  test.each([600, 141, 70, 20, 2])(
    "a reminder set %d minutes before the turn comes in time without the permission",
    async (minutes) => {
      const { time } = (await chart(1)).turnForHome;
      await tap("Not now");
      await setClock(time - minutes * MINUTE_MS);
      // Any change to the trips schedules the reminders afresh, as a return to the app does.
      await propose(20);
      const inTime = [...phone.reminders.values()].filter(
        (one) => one.time > phone.now && latestDelivery(one) <= time,
      );
      expect(inTime.at(-1).title).toMatch(/^Turn for home by \d\d:\d\d$/);
    },
  );

  test("charting asks for exact alarms until Settings has been opened", async () => {
    const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
    await chart(1);
    await tap("Open Settings");
    expect(sendIntent).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
    await chart(20);
    expect(screen.queryByText("Open Settings")).toBeNull();
  });
});
