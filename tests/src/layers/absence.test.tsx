import { LayerRow } from "@/layers/components/LayerRow";
import { Legends } from "@/layers/components/Legends";
import { OceanImage } from "@/layers/components/OceanImage";
import { StormStatus } from "@/layers/storms/components/StormStatus";
import { setViewport } from "@/map/camera";
import { positionState } from "@/map/position";
import { WaterReadout } from "@/mapTools/components/WaterReadout";
import { openReadout } from "@/mapTools/readout";
import { oceanState, refreshManifest } from "@/ocean/manifest";
import { showHoursAhead } from "@/ocean/timeline";
import { queryClient } from "@/services/queries";
import { layersState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { regionAt } from "@core/geo/regions";
import { MINUTE_MS } from "@core/time";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { frameOf, NOW } from "@tests/support/ocean";
import { newPhone } from "@tests/support/phone";
import { publishOcean } from "@tests/support/phone/network";
import { viewAt } from "@tests/support/views";
import { View } from "react-native";
import { ref } from "valtio";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("react-native-reanimated", () => ({ useReducedMotion: () => true }));
jest.useFakeTimers();

const OFF_SITKA = { lat: 56.9, lon: -136.5 };
const OFF_CABO = { lat: 22.6, lon: -110.8 };
const OFF_VENICE = { lat: 28, lon: -89 };
const OFF_WESTPORT = { lat: 46.5, lon: -128.5 };
const OFF_BERMUDA = { lat: 32, lon: -66 };

const Marker = ({ label }) => <View aria-label={label} />;
const Nothing = () => null;

async function open(point, shown, layers = [], children = null) {
  newPhone({ map: { Marker, Image: Nothing, Line: Nothing }, clock: { now: () => NOW } });
  nowState.now = NOW;
  queryClient.clear();
  showHoursAhead(0);
  layersState.shown = shown;
  // Away from the middle, where it would crowd out a label.
  positionState.fix = { ...point, lat: point.lat - 0.4, time: NOW, accuracyM: 5 };
  setViewport(viewAt(point, 9));
  publishOcean(...layers);
  await refreshManifest();
  render(
    <QueryClientProvider client={queryClient}>
      <OceanImage />
      <Legends buttons={null} />
      {children}
    </QueryClientProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test("lightning in Alaska is unwatched, at any hour", async () => {
  await open(OFF_SITKA, ["lightning"], [], <StormStatus />);
  expect(screen.getByLabelText("Lightning")).toHaveTextContent("LightningNot watched here");
  await act(async () => showHoursAhead(5));
  expect(screen.getByLabelText("Storm tracker")).toHaveTextContent(
    /Lightning: not watchedNo satellite sees it around the boat/,
  );
});

test("radar off Baja is out of range on the map, in the legend and at its switch", async () => {
  await open(OFF_CABO, ["radar"], [], <LayerRow id="radar" />);
  expect(screen.getAllByLabelText("Out of range: Radar")[0]).toBeVisible();
  expect(screen.getByText("Out of range")).toBeVisible();
  expect(screen.getByText("NOAA’s radar does not reach here (Baja California).")).toBeVisible();
});

test.each([
  [5, "Out of range"],
  [30, "No data"],
])("water that a scan of %d minutes ago did not see reads %s", async (minutes, words) => {
  const scan = frameOf("radar", [({ lon }) => (lon > -127 ? 0 : NaN)], {
    bounds: regionAt(OFF_WESTPORT).bounds,
    step: 0.1,
    times: [NOW - minutes * MINUTE_MS],
  });
  await open(OFF_WESTPORT, ["radar"], [scan]);
  expect(screen.getAllByLabelText(`${words}: Radar`)[0]).toBeVisible();
  expect(screen.getByText(words)).toBeVisible();
});

test.each([
  ["Outside coverage", OFF_BERMUDA, "Blueseam does not cover these waters."],
  ["Region not served", OFF_VENICE, "Blueseam serves no ocean data here (The Gulf)."],
])("%s is never called No data", async (label, point, sentence) => {
  await open(point, ["sst"], [], <WaterReadout />);
  await act(async () => {
    oceanState.manifest = ref({ ...oceanState.manifest, servedIds: ["pnw"] });
    openReadout(point);
  });
  expect(screen.getAllByLabelText(label)[0]).toBeVisible();
  expect(screen.getByText(label)).toBeVisible();
  expect(screen.getByText(sentence)).toBeVisible();
  expect(screen.queryByText(/No data/)).toBeNull();
});
