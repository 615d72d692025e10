import { showBounds, showPoint } from "@/map/camera";
import { MapLabel } from "@/map/components/MapLabel";
import { MapSurface } from "@/map/components/MapSurface";
import { MapPolygon } from "@/map/components/shapes";
import { useMapTaps } from "@/map/taps";
import { provideServices } from "@/services";
import { toScreen, zoomOf } from "@core/geo/viewport";
import { act, render, screen } from "@testing-library/react-native";
import { PHONE, viewAt } from "@tests/support/views";
import { useIsFocused } from "expo-router";
import { useImperativeHandle } from "react";
import { View } from "react-native";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));

const SPOT = { lat: 46.5, lon: -125 };
const TRIANGLE = [
  { lat: 46, lon: -126 },
  { lat: 46, lon: -124 },
  { lat: 47, lon: -125 },
];
const move = jest.fn();

function Surface({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ showBounds: move }));
  return <View testID="surface" {...props} />;
}
const Marker = ({ label }) => <View testID={label} />;
provideServices({ map: { Surface, Marker, Polygon: () => null } } as any);

const chart = (children = null) => (
  <MapSurface firstView={viewAt(SPOT, 7).bounds} onLongPress={jest.fn()}>
    {children}
  </MapSurface>
);
const surface = () => screen.getByTestId("surface").props;
const settleAt = (zoom) => act(async () => surface().onSettle(viewAt(SPOT, zoom)));
const destination = () => ({ bounds: move.mock.lastCall[0], ...PHONE });

beforeEach(() => {
  move.mockClear();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

test("the map opens again where it was left", async () => {
  render(chart());
  await settleAt(10);
  screen.unmount();
  render(chart());
  expect(surface().initialBounds).toEqual(viewAt(SPOT, 10).bounds);
});

test("a move asked for from another tab is made once, when the map shows, clear of the controls", async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  render(chart());
  await settleAt(7);
  await act(async () => showBounds({ south: 44, west: -125, north: 46, east: -124 }));
  expect(move).not.toHaveBeenCalled();

  jest.mocked(useIsFocused).mockReturnValue(true);
  screen.rerender(chart());
  await settleAt(8);
  expect(move).toHaveBeenCalledTimes(1);
  expect(toScreen(destination(), { lat: 46, lon: -125 }).y).toBeGreaterThan(120);
  expect(toScreen(destination(), { lat: 44, lon: -124 }).y).toBeLessThan(PHONE.height - 220);
});

test("showing a point keeps a close zoom and leaves a wide one", async () => {
  render(chart());
  for (const [from, to] of [
    [12, 12],
    [3, 8.5],
  ]) {
    await settleAt(from);
    await act(async () => showPoint({ lat: 44, lon: -124.5 }));
    expect(zoomOf(destination())).toBeCloseTo(to, 1);
  }
});

test("a tap goes to a feature that waits for one, else to the uppermost polygon", () => {
  const [lower, upper, waiting] = [jest.fn(), jest.fn(), jest.fn()];
  function Shapes({ onTap }) {
    useMapTaps(onTap);
    return [lower, upper].map((onPress, zIndex) => (
      <MapPolygon key={zIndex} points={TRIANGLE} fill="red" zIndex={zIndex} onPress={onPress} />
    ));
  }
  render(chart(<Shapes onTap={waiting} />));
  surface().onPress(SPOT);
  screen.rerender(chart(<Shapes onTap={null} />));
  surface().onPress(SPOT);
  surface().onPress({ lat: 40, lon: -125 });
  expect([waiting, upper, lower].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 0]);
});

test("of two features' labels that would overlap, the lower waits for a closer zoom", async () => {
  render(
    chart(
      <>
        <MapLabel point={SPOT} text="Lower" zIndex={1} />
        <MapLabel point={{ ...SPOT, lon: -125.1 }} text="Upper" zIndex={2} />
      </>,
    ),
  );
  const shown = () => ["Lower", "Upper"].filter((text) => screen.queryByTestId(text));
  await settleAt(7);
  expect(shown()).toEqual(["Upper"]);
  await settleAt(11);
  expect(shown()).toEqual(["Lower", "Upper"]);
});
