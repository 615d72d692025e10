import { StormStatus } from "@/layers/storms/components/StormStatus";
import { StrikeMarkers } from "@/layers/storms/components/StrikeMarkers";
import { setViewport } from "@/map/camera";
import { positionState } from "@/map/position";
import { refreshManifest } from "@/ocean/manifest";
import { showHoursAhead, useHoursAhead } from "@/ocean/timeline";
import { connectionState } from "@/services/connection";
import { queryClient } from "@/services/queries";
import { layersState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { travel } from "@core/geo";
import { packFeatures } from "@core/ocean/tiles";
import { MINUTE_MS } from "@core/time";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { NOW } from "@tests/support/ocean";
import { providePhone } from "@tests/support/phone";
import { publishOcean } from "@tests/support/phone/network";
import { viewAt } from "@tests/support/views";
import { View } from "react-native";

jest.mock("expo-router", () => ({}));

const BOAT = { lat: 46.7, lon: -125 };
const minutes = (count) => NOW + count * MINUTE_MS;
const strikeAt = (bearing, nm, time) => ({ ...travel(BOAT, bearing, nm), time });

const Marker = jest.fn(({ label }) => <View testID="strike" aria-label={label} />);
const strikes = () => screen.queryAllByTestId("strike").map(({ props }) => props["aria-label"]);
providePhone({ map: { Marker }, clock: { now: () => nowState.now } });
jest.useFakeTimers();

/** Publishes a lightning report, and has the phone hear of it. */
function report(end, found) {
  const label = { regionId: "pnw", source: "Test", sourceTime: end };
  const lightning = { watched: { start: end - 30 * MINUTE_MS, end }, strikes: found };
  publishOcean(packFeatures({ ...label, layerId: "lightning" }, lightning));
  return refreshManifest();
}

function setClock(time) {
  nowState.now = time;
  positionState.fix = { ...BOAT, time, accuracyM: 5 };
}

async function open(found) {
  setClock(NOW);
  queryClient.clear();
  layersState.shown = ["lightning"];
  setViewport(viewAt(BOAT, 7));
  await report(NOW, found);
  render(
    <QueryClientProvider client={queryClient}>
      <StormStatus />
      <StrikeMarkers />
    </QueryClientProvider>,
  );
  await screen.findByText(/the boat/);
}

test("a new report turns quiet into a range and bearing, from the boat or else the home port", async () => {
  await open([]);
  expect(screen.getByLabelText("Storm tracker")).toHaveTextContent(
    "No lightningWithin 100 nm of the boat",
  );

  await act(async () => {
    setClock(minutes(2));
    await report(minutes(2), [strikeAt(270, 30, minutes(1)), strikeAt(45, 12, minutes(-4))]);
  });
  await screen.findByText("Lightning 12 nm · 030° M");
  expect(screen.getByText("From the boat · 6 min ago")).toBeVisible();
  expect(strikes()).toEqual(["Strike in the last 5 min", "Nearest strike in the last 10 min"]);

  Marker.mockClear();
  await act(async () => (positionState.fix = null));
  expect(screen.getByText("From Westport · 6 min ago")).toBeVisible();
  expect(Marker).not.toHaveBeenCalled();
});

test("when reports stop, strikes age out into no data and never into no lightning", async () => {
  await open([strikeAt(180, 6, minutes(-1))]);
  await act(async () => setClock(minutes(15)));
  expect(screen.getByText("No report for 15 min. It may be closer.")).toBeVisible();
  expect(strikes()).toEqual(["Nearest strike in the last 20 min"]);

  await act(async () => setClock(minutes(31)));
  expect(screen.getByLabelText("Storm tracker")).toHaveTextContent(
    "Lightning: no dataNo report for 31 min",
  );
  expect(strikes()).toEqual([]);
});

test("losing the signal ends the claim of no lightning at once", async () => {
  await open([]);
  await act(async () => (connectionState.isOnline = false));
  expect(await screen.findByLabelText("Storm tracker")).toHaveTextContent(
    "Lightning: no dataNo signal",
  );
});

test.each([1, -1])("quiet is not claimed for %d h, and a tap returns to now", async (hours) => {
  await open([]);
  await act(async () => showHoursAhead(hours));
  fireEvent.press(screen.getByText("Lightning: no data"));
  expect(await screen.findByText("No lightning")).toBeVisible();
});

test.each([1, 72, -1])(
  "a strike warns with the slider at %d h, and a tap shows it",
  async (hours) => {
    await open([strikeAt(180, 20, NOW)]);
    await act(async () => showHoursAhead(hours));
    expect(strikes()).toEqual([]);
    fireEvent.press(screen.getByText("Lightning 20 nm · 165° M"));
    expect(await screen.findAllByTestId("strike")).toHaveLength(1);
  },
);

test("a slider that the clock has passed stays at Now, with its strikes", async () => {
  await open([]);
  await act(async () => showHoursAhead(1));
  await act(async () => {
    setClock(minutes(200));
    await report(minutes(200), [strikeAt(180, 6, minutes(199))]);
  });
  expect(await screen.findAllByTestId("strike")).toHaveLength(1);
  expect(renderHook(useHoursAhead).result.current).toBe(0);
});
