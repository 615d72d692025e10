import { SharePositionButton } from "@/chart/components/SharePositionButton";
import { viewState } from "@/map/camera";
import { MapSurface } from "@/map/components/MapSurface";
import { MapPolygon } from "@/map/components/shapes";
import { useMapTaps } from "@/map/taps";
import { WaterReadout } from "@/mapTools/components/WaterReadout";
import { closeReadout } from "@/mapTools/readout";
import { refreshManifest } from "@/ocean/manifest";
import { showPass } from "@/ocean/timeline";
import { queryClient } from "@/services/queries";
import { nowState } from "@/services/useNow";
import { HOUR_MS } from "@core/time";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { frameOf, NOW } from "@tests/support/ocean";
import { givePro, newPhone } from "@tests/support/phone";
import { publishOcean } from "@tests/support/phone/network";
import { viewAt } from "@tests/support/views";
import { View } from "react-native";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const CLEAR = { lat: 46.5, lon: -125.05 };
const CLOUD = { lat: 47.5, lon: -125.05 };
const CLOSED = { lat: 46.1, lon: -125.8 };
const CLOSURE = [
  { lat: 46, lon: -126 },
  { lat: 46, lon: -125.6 },
  { lat: 46.3, lon: -125.8 },
];
const VIEW = viewAt(CLEAR, 8);
const map = {
  Surface: ({ ref: _ref, ...props }) => <View testID="map" {...props} />,
  Polygon: () => null,
};
const sharing = { copyText: () => Promise.reject(new Error("Refused")) };

function Chart({ waiting = null, onClosure = () => {} }) {
  useMapTaps(waiting);
  return (
    <QueryClientProvider client={queryClient}>
      <MapSurface firstView={VIEW.bounds} onLongPress={() => {}}>
        <MapPolygon points={CLOSURE} fill="red" zIndex={1} onPress={onClosure} />
      </MapSurface>
      <WaterReadout />
    </QueryClientProvider>
  );
}

const readout = () => screen.queryByLabelText("Water readout");
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const press = (point) => act(async () => screen.getByTestId("map").props.onPress(point));
async function tap(point) {
  await press(point);
  await settle();
}

beforeEach(async () => {
  newPhone({ map, sharing });
  nowState.now = NOW;
  viewState.viewport = VIEW;
  closeReadout();
  showPass(null);
  const underCloud = (value) => [({ lat }) => (lat > 47 ? NaN : value)];
  publishOcean(
    frameOf("sst", underCloud(10), { times: [NOW - 21 * HOUR_MS] }),
    frameOf("sst", underCloud(15), { times: [NOW - 9 * HOUR_MS] }),
    frameOf("chlorophyll", underCloud(0.2), { times: [NOW - 14 * HOUR_MS] }),
    frameOf("depth", [183]),
  );
  await refreshManifest();
});

test("a tap reads out temperature, depth, range and bearing, and color only with Pro", async () => {
  render(<Chart />);
  await tap(CLEAR);
  expect(readout()).toHaveTextContent(
    /^Temp 59.0 °F · 9 h oldDepth 100 fm46 nm · 22\d° M from Westport/,
  );
  await act(async () => givePro());
  await settle();
  expect(readout()).toHaveTextContent(/Color Blue · 14 h old/);
});

test("cloud is a gap, which never shows the last point's value, and a tap on land closes it", async () => {
  render(<Chart />);
  await tap(CLEAR);
  await press(CLOUD);
  expect(readout()).not.toHaveTextContent(/°F/);
  await settle();
  expect(readout()).toHaveTextContent(/^Temp — No dataDepth 100 fm/);
  await tap({ lat: 47.4, lon: -123.9 });
  expect(readout()).toBeNull();
});

test("it reads the pass that the map shows", async () => {
  showPass({ layerId: "sst", time: NOW - 21 * HOUR_MS });
  render(<Chart />);
  await tap(CLEAR);
  expect(readout()).toHaveTextContent(/^Temp 50.0 °F · 21 h old/);
});

test("a closed area, and a feature that waits for a tap, each get it first", async () => {
  const [onClosure, waiting] = [jest.fn(), jest.fn()];
  render(<Chart waiting={waiting} />);
  await tap(CLEAR);
  screen.rerender(<Chart onClosure={onClosure} />);
  await tap(CLOSED);
  expect([waiting.mock.calls, onClosure.mock.calls]).toEqual([[[CLEAR]], [[]]]);
  expect(readout()).toBeNull();
});

test("a position that could not be copied says so", async () => {
  render(<SharePositionButton point={CLEAR} name="Tuna edge" />);
  fireEvent.press(screen.getByLabelText("Copy or share position"));
  expect(screen.getByText("Tuna edge: 46°30.00′N 125°03.00′W")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("46.50000, -125.05000"));
  await settle();
  expect(screen.getByText(/could not be copied/)).toBeOnTheScreen();
});
