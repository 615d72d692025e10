import { useCloseOnSignIn } from "@/access/signInGate";
import { PlacementPrompt } from "@/logbook/components/PlacementPrompt";
import { logCatch } from "@/logbook/logCatch";
import { positionState } from "@/map/position";
import { offerTap } from "@/map/taps";
import { openCachedOcean } from "@/ocean";
import { queryClient } from "@/services/queries";
import { createRecord, readRecords } from "@/sync";
import { tripUnderWay } from "@/trips/underWay";
import { confirm } from "@/ui/Confirm";
import { HOUR_MS } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { MORNING, SPOT, waypointOf } from "@tests/support/memorySync";
import { frameOf, oceanOf } from "@tests/support/ocean";
import { newPhone, signInAs } from "@tests/support/signedInPhone";
import { notificationAsync } from "expo-haptics";
import { randomUUID } from "node:crypto";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-haptics");
jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));
jest.mock("@/ocean", () => ({ oceanAboard: jest.fn() }));
jest.mock("@/trips/underWay");
jest.mock("@/ui/Confirm");
jest.mock("@/ui/Icon");
jest.mock("@/ui/Screen", () => ({ closeSheet: jest.fn() }));
jest.mock("@/ui/Toast");

const OCEAN = oceanOf(frameOf("sst", [16]));
const FIX = { ...SPOT, time: MORNING, accuracyM: 5 };

let phone;
beforeEach(() => {
  phone = newPhone();
  queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });
  Object.assign(positionState, { permission: "granted", fix: FIX });
  jest.mocked(openCachedOcean).mockResolvedValue(OCEAN);
  jest.mocked(notificationAsync).mockReset().mockResolvedValue();
});

const PATIENT = { timeout: 20_000 };
const expectCatches = (...expected) =>
  waitFor(() => expect(readRecords("catches")).toMatchObject(expected), PATIENT);

test("four quick taps are four catches, each felt, with its snapshot, trip and waypoint", async () => {
  const trip = { id: randomUUID() };
  jest.mocked(tripUnderWay).mockReturnValue(trip as any);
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

test("a catch is saved even if the tiles cannot be read", async () => {
  jest.mocked(openCachedOcean).mockRejectedValue(new Error("I/O"));
  logCatch();
  await expectCatches({ snapshot: { sst: null } });
});

test("a failed save says so, and trying again saves the catch of that moment", async () => {
  const writes = jest.mocked(AsyncStorage.multiSet);
  const write = writes.getMockImplementation();
  writes.mockRejectedValue(new Error("disk full"));
  jest.mocked(confirm).mockImplementation(async () => {
    phone.now += HOUR_MS;
    writes.mockImplementation(write);
    return true;
  });
  logCatch();
  await expectCatches({ time: MORNING });
  expect(jest.mocked(confirm).mock.calls[0][0].message).toMatch("Free some space");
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
