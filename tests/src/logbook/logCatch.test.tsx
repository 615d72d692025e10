import { useCloseOnSignIn } from "@/access/signInGate";
import { CatchChips } from "@/logbook/components/CatchChips";
import { LogCatchButton } from "@/logbook/components/LogButtons";
import { PlacementPrompt } from "@/logbook/components/PlacementPrompt";
import { logCatch } from "@/logbook/logCatch";
import { describeCluster } from "@/logbook/looks";
import { positionState } from "@/map/position";
import { offerTap } from "@/map/taps";
import { refreshManifest } from "@/ocean/manifest";
import { writeTileFiles } from "@/ocean/tileFiles";
import { chooseSpecies } from "@/preferences/targetSpecies";
import { queryClient } from "@/services/queries";
import { refreshNow } from "@/services/useNow";
import { adoptRecord, createRecord, loadRecords, readRecords } from "@/sync";
import { ConfirmHost } from "@/ui/Confirm";
import { HOUR_MS } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { catchOf, momentOf, MORNING, SPOT, waypointOf } from "@tests/support/memorySync";
import { frameOf } from "@tests/support/ocean";
import { newPhone, signInAs } from "@tests/support/phone";
import { publishOcean, tripOf } from "@tests/support/phone/network";
import { notificationAsync } from "expo-haptics";

jest.mock("expo-haptics");
jest.mock("expo-router", () => ({ router: { navigate() {}, canGoBack: () => true, back() {} } }));

jest.useFakeTimers();

const FIX = { ...SPOT, time: MORNING, accuracyM: 5 };

let planned, phone;
beforeAll(async () => (planned = await tripOf()));
beforeEach(() => {
  phone = newPhone();
  refreshNow();
  Object.assign(positionState, { permission: "granted", fix: FIX });
  jest.mocked(notificationAsync).mockReset().mockResolvedValue();
});

/** Puts a satellite pass among the phone's files. */
async function storeSeaTemperature(degrees) {
  const pass = frameOf("sst", [degrees]);
  publishOcean(pass);
  await refreshManifest();
  await writeTileFiles(new Map(pass.tiles));
}

const PATIENT = { timeout: 20_000 };
const expectCatches = (...expected) =>
  waitFor(() => expect(readRecords("catches")).toMatchObject(expected), PATIENT);

test("four quick taps are four catches, each felt, with its snapshot, trip and waypoint", async () => {
  const trip = { ...planned, userId: phone.uid, status: "charted" };
  await adoptRecord("trips", trip);
  await loadRecords();
  await storeSeaTemperature(16);
  const waypoint = await createRecord("waypoints", waypointOf("Rockpile"));
  for (let tap = 0; tap < 4; tap++) logCatch();
  const snapshot = { sst: expect.closeTo(16, 1) };
  await expectCatches(
    ...Array(4).fill({
      ...SPOT,
      time: MORNING,
      snapshot,
      tripId: trip.id,
      waypointId: waypoint.id,
    }),
  );
  expect(jest.mocked(notificationAsync).mock.calls).toEqual(Array(4).fill(["success"]));
});

test("a guest's catch keeps the time and place of the tap", async () => {
  signInAs(null);
  logCatch();
  phone.now += HOUR_MS;
  positionState.fix = { ...FIX, lat: 47, time: phone.now };
  signInAs(phone.uid);
  renderHook(useCloseOnSignIn).unmount();
  await expectCatches({ ...SPOT, time: MORNING });
});

test.each([
  ["fails", () => Promise.reject(new Error("I/O"))],
  ["hangs", () => new Promise(() => {})],
])("a catch is saved even if reading the tiles %s", async (_, read) => {
  await storeSeaTemperature(17);
  phone.files.read = read;
  logCatch();
  await expectCatches({ snapshot: { sst: null } });
});

test("a failed save says so, and trying again saves the catch of that moment", async () => {
  const writes = jest.mocked(AsyncStorage.multiSet);
  const write = writes.getMockImplementation();
  writes.mockRejectedValue(new Error("disk full"));
  render(<ConfirmHost />);
  logCatch();
  await screen.findByText(/Free some space/, {}, PATIENT);
  phone.now += HOUR_MS;
  writes.mockImplementation(write);
  await act(async () => fireEvent.press(screen.getByText("Try again")));
  await expectCatches({ time: MORNING });
});

describe("in a hot bite", () => {
  const press = async (name) => {
    const control = await screen.findByLabelText(name, {}, PATIENT);
    await act(async () => fireEvent.press(control));
  };
  async function logFish(count) {
    phone.now += 1000;
    await press("Log catch");
    await screen.findByText(`Log catch · ${count}`, {}, PATIENT);
  }
  const expectToday = (...expected) =>
    waitFor(() => {
      const today = readRecords("catches").filter(({ time }) => time > MORNING);
      expect(today.sort((a, b) => a.time - b.time)).toMatchObject(expected);
    }, PATIENT);

  beforeEach(async () => {
    chooseSpecies("albacore");
    await createRecord("catches", catchOf({ ...momentOf(MORNING - 20 * HOUR_MS), lure: "Spoon" }));
    render(
      <QueryClientProvider client={queryClient}>
        <CatchChips />
        <LogCatchButton />
      </QueryClientProvider>,
    );
  });

  test("each tap takes the target species and the day's last lure, and chips correct one fish", async () => {
    await logFish(1);
    await press("Change lure: none");
    await press("Cedar plug");
    await screen.findByLabelText("Change lure: Cedar plug", {}, PATIENT);
    await logFish(2);
    await press("Change species: Albacore");
    await press(/^Bluefin/);
    await press("Kept: change to released");
    await logFish(3);
    const usual = { speciesId: "albacore", lure: "Cedar plug", outcome: "kept" };
    await expectToday(usual, { ...usual, speciesId: "bluefin", outcome: "released" }, usual);
  });

  test("Undo takes back the last fish and no other", async () => {
    await logFish(1);
    await logFish(2);
    await press("Undo");
    await expectToday({ time: MORNING + 1000 });
    expect(screen.queryByLabelText("Undo")).toBeNull();
  });

  test("the chips go once the catch is old, and the count at midnight", async () => {
    await logFish(1);
    await screen.findByLabelText("Undo", {}, PATIENT);
    phone.now += HOUR_MS;
    await act(async () => refreshNow());
    expect(screen.queryByLabelText("Undo")).toBeNull();
    expect(screen.getByText("Log catch · 1")).toBeVisible();
    phone.now += 20 * HOUR_MS;
    await act(async () => refreshNow());
    expect(screen.getByText("Log catch")).toBeVisible();
  });
});

test("a marker counts ten fish and one bird apart", () => {
  const members: any = [
    ...Array(8).fill(catchOf()),
    catchOf({ count: 2 }),
    { type: "birdsWorking" },
  ];
  expect(describeCluster(members)).toEqual({
    label: "10 fish, Birds working",
    fishCount: 10,
    sightingCount: 1,
    sightingIcon: "bird",
  });
});

describe("while the position never comes", () => {
  beforeEach(async () => {
    positionState.fix = null;
    render(
      <QueryClientProvider client={queryClient}>
        <PlacementPrompt />
      </QueryClientProvider>,
    );
    logCatch();
    logCatch();
    await screen.findByText("Tap the map to place 2 catches", {}, PATIENT);
  });
  const promptGone = () => waitFor(() => expect(screen.toJSON()).toBeNull(), PATIENT);

  test("the time is kept until the map is tapped, and a double tap adds nothing", async () => {
    phone.now += HOUR_MS;
    const point = { lat: 47, lon: -125 };
    act(() => void [offerTap(point), offerTap(point)]);
    await promptGone();
    await expectCatches({ ...point, time: MORNING }, { ...point, time: MORNING });
  });

  test("a fix within the minute places them, and a later one only offers to", async () => {
    await act(async () => void (positionState.fix = { ...FIX, lat: 47, time: MORNING + HOUR_MS }));
    expect(screen.getByRole("button", { name: "Use my position" })).toBeTruthy();
    await act(async () => void (positionState.fix = { ...FIX, time: MORNING + 5000 }));
    await promptGone();
    await expectCatches(SPOT, SPOT);
  });
});
