import { followTripProgress, useTarget } from "@/helm/targets";
import { positionState } from "@/map/position";
import { openPacks, readPacks } from "@/offline/packs";
import { useTripReminders } from "@/trips/reminders";
import { saveTrip, updatePacks } from "@/offline/saving";
import { ensureReport } from "@/reports/writing";
import { skipBackoff } from "@/services/backoff";
import { queryClient } from "@/services/queries";
import { tripEditsState } from "@/services/storedStates";
import { refreshNow } from "@/services/useNow";
import { goTo } from "@/steering";
import { loadRecords, syncNow } from "@/sync";
import { EditNotice } from "@/trips/components/EditNotice";
import { addStop, removeStop, undoStopChange } from "@/trips/editing";
import { sendEdits } from "@/trips/editSending";
import { groupStops } from "@/trips/stopGroups";
import { useTripUnderWay } from "@/trips/underWay";
import { ApiError } from "@core/api/errors";
import { writeReport } from "@core/api/reports";
import { editTrip } from "@core/api/tripEdits";
import { boundsAround, boundsContain, travel } from "@core/geo";
import { tripSchema } from "@core/records";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { UID } from "@tests/support/memorySync";
import { NOW } from "@tests/support/ocean";
import { givePro, newPhone } from "@tests/support/phone";
import { requestsTo, server, tripOf, writeOnServer } from "@tests/support/phone/network";

jest.mock("expo-router", () => ({ router: { dismissTo() {} } }));

let phone, planned, stored, trip, target;

function App({ onRender }) {
  useTripReminders();
  const underWay = useTripUnderWay();
  onRender(underWay, useTarget());
  return underWay && <EditNotice trip={underWay} />;
}

const settleAfter = (action) =>
  act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve));
  });
const farOut = () => ({ ...travel(trip.route[0], 270, 60), name: "Far out" });
const answerWith = (notes) =>
  (server.handlers[editTrip.path] = async ({ edit }) => {
    await writeOnServer("trips", { ...stored, receipts: [{ editId: edit.id, notes }] });
    return {};
  });

beforeAll(async () => void (planned = await tripOf()));
beforeEach(async () => {
  phone = newPhone({ location: { permission: async () => "denied" } });
  stored = { ...planned, id: phone.uid, userId: UID, status: "charted" };
  await writeOnServer("trips", stored);
  await loadRecords();
  await settleAfter(() => Promise.all([refreshNow(), syncNow()]));
  server.hasSignal = false;
  render(
    <QueryClientProvider client={queryClient}>
      <App onRender={(...seen) => ([trip, target] = seen)} />
    </QueryClientProvider>,
  );
});
afterAll(() => queryClient.clear());

test("with no signal an edit moves the turn and its reminders at once, and is sent when there is one", async () => {
  await settleAfter(() => addStop(trip, farOut()));
  await settleAfter(sendEdits);
  expect(trip.turnForHome.time).toBeLessThan(stored.turnForHome.time);
  expect([...phone.reminders.values()].at(-1).time).toBe(trip.turnForHome.time);
  screen.getByText(/only on this phone/);

  server.hasSignal = true;
  answerWith([]);
  await settleAfter(sendEdits);
  expect(requestsTo(editTrip).at(-1).edit.stops).toContainEqual({ ...farOut(), isAdded: true });
  expect(tripEditsState.byTripId).toEqual({});
  expect(screen.queryByText(/only on this phone/)).toBeNull();
});

test("what the server left out is told until it is read, even if its reply was lost", async () => {
  await settleAfter(() => addStop(trip, farOut()));
  server.hasSignal = true;
  const save = answerWith(["Far out lies in a new closure."]);
  server.handlers[editTrip.path] = async (request) => {
    await save(request);
    throw new ApiError("unavailable", "The reply was lost.");
  };
  await settleAfter(sendEdits);
  expect(trip.stops).toHaveLength(stored.stops.length + 1);

  await settleAfter(syncNow);
  await settleAfter(sendEdits);
  expect(trip.stops).toEqual(stored.stops);
  screen.getByText(/lies in a new closure/);
  await settleAfter(() => fireEvent.press(screen.getByText("Got it")));
  expect(screen.queryByText(/lies in a new closure/)).toBeNull();
});

test("no report is written on stops that the server has yet to hear are changed", async () => {
  await settleAfter(() => removeStop(trip, 0));
  server.hasSignal = true;
  server.faults[editTrip.path] = "answers 500";
  skipBackoff();
  await settleAfter(() => expect(ensureReport(trip.id)).rejects.toThrow(/not been sent/));
  expect(requestsTo(writeReport)).toEqual([]);
});

test("the trip's pack grows to a new stop, and scores it", async () => {
  server.hasSignal = true;
  givePro();
  await openPacks();
  await settleAfter(() => saveTrip(trip));
  await waitFor(async () => expect((await readPacks())[0].isUnfinished).toBe(false), {
    timeout: 30_000,
  });
  const far = { lat: 47.9, lon: -125.8, name: null };
  expect(boundsContain((await readPacks())[0].area, far)).toBe(false);

  await settleAfter(() => addStop(trip, far));
  stored = tripSchema.parse(trip);
  answerWith([]);
  await settleAfter(sendEdits);
  await settleAfter(updatePacks);
  const [{ area, contents }] = await readPacks();
  expect(boundsContain(area, far)).toBe(true);
  expect(contents.stops.map(({ label }) => label)).toContain("Your spot");
});

test("a stop on land changes nothing, and Undo brings a removed stop back with its score", async () => {
  await settleAfter(() =>
    expect(addStop(trip, { lat: 47.1, lon: -123.9, name: null })).toBe(false),
  );
  await settleAfter(() => removeStop(trip, 1));
  await settleAfter(() => undoStopChange(trip));
  expect(trip.stops).toEqual(stored.stops);
});

test("under way, the helm keeps its stop as others go, and a new one goes after those behind", async () => {
  const [first, second, third] = stored.stops;
  const stopFollowing = followTripProgress();
  for (const { lat, lon } of [first, second])
    await settleAfter(() => (positionState.fix = { lat, lon, time: NOW } as any));
  stopFollowing();

  await settleAfter(() => addStop(trip, { ...travel(trip.route[0], 270, 0.5), name: "Close in" }));
  expect(trip.stops.findIndex(({ isOwn }) => isOwn)).toBeGreaterThan(1);
  await settleAfter(() => removeStop(trip, 0));
  expect(target).toEqual({ lat: second.lat, lon: second.lon, name: "Stop 1" });

  await settleAfter(() => goTo({ ...third, name: "Chosen" }));
  await settleAfter(() =>
    removeStop(
      trip,
      trip.stops.findIndex(({ label }) => label === third.label),
    ),
  );
  expect(target.name).toBe("Stop 1");
});

test("stops share a badge while theirs would cover each other, and part as the view closes in", () => {
  const start = { lat: 46.5, lon: -125 };
  const stops = [0, 1, 2, 40, 3].map((nm) => travel(start, 90, nm));
  const badgesAt = (nm) =>
    groupStops(stops, { bounds: boundsAround([start], nm), width: 390, height: 390 }, 36)
      .map(({ numbers }) => numbers)
      .sort();
  expect(badgesAt(50)).toEqual(["1–3, 5", "4"]);
  expect(badgesAt(4)).toEqual(["1", "2", "3", "4", "5"]);
});
