import { googleMap } from "@/services/device/map";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PHONE } from "@tests/support/views";
import { createRef } from "react";
import { PixelRatio, Platform, Text } from "react-native";

const mockNative = { getMapBoundaries: jest.fn(), getCoordinateForPoint: jest.fn() };
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  __esModule: true,
  get default() {
    return mockNative;
  },
}));
// As it loads, the library asks whether the build has Google's SDK.
jest.mock("react-native-maps", () => {
  jest.requireActual("react-native").UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual("react-native-maps");
});

const { Surface, Image, Line, Polygon, Marker } = googleMap;
const VIEW = { south: 42, west: -128, north: 49, east: -123 };
const POINTS = [
  { lat: 46, lon: -125 },
  { lat: 47, lon: -124 },
  { lat: 47, lon: -125 },
];
const camera = createRef<any>();
const events = {
  onMoveStart: jest.fn(),
  onSettle: jest.fn(),
  onPress: jest.fn(),
  onLongPress: jest.fn(),
};

/** The native views that were handed a prop. */
const natives = (prop) =>
  screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props[prop] !== undefined,
  );
const nativeProps = (prop) => natives(prop)[0].props;
const emit = (name, nativeEvent = {}) =>
  act(async () => nativeProps("initialRegion")[name]({ nativeEvent }));
const wait = () => act(() => jest.advanceTimersByTime(1000));

const map = (children) => (
  <Surface
    ref={camera}
    initialBounds={VIEW}
    colors={{ sea: "#0000ff", land: "#00ff00" }}
    {...events}
  >
    {children}
  </Surface>
);

async function open(children = null) {
  render(map(children));
  fireEvent(screen.root, "layout", { nativeEvent: { layout: PHONE } });
  await emit("onMapReady");
}

/** Reads each overlay's corners as that phone's native code does. */
function imagesOnMap() {
  return natives("image").map(({ props: { image, bounds } }) => {
    if (Platform.OS === "ios") {
      const [[north, east], [south, west]] = bounds;
      return { uri: image, bounds: { south, west, north, east } };
    }
    const { latitude: south, longitude: west } = bounds.southWest;
    const { latitude: north, longitude: east } = bounds.northEast;
    return { uri: image.uri, bounds: { south, west, north, east } };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockNative.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 42, longitude: -128 },
    northEast: { latitude: 49, longitude: -123 },
  });
});

describe("the surface", () => {
  test("is north-up and flat, in the theme's colors, with no town names", async () => {
    await open();
    const props = nativeProps("initialRegion");
    expect(props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      initialRegion: { latitude: 45.5, longitude: -125.5, latitudeDelta: 7, longitudeDelta: 5 },
    });
    expect(JSON.parse(props.customMapStyleString)).toEqual(
      expect.arrayContaining([
        { elementType: "labels", stylers: [{ visibility: "off" }] },
        { featureType: "water", elementType: "geometry", stylers: [{ color: "#0000ff" }] },
      ]),
    );
    expect((360 * PHONE.width) / 256 / 2 ** props.minZoom).toBeLessThan(180);
  });

  test("reports its first view without a move", async () => {
    await open();
    expect(events.onSettle.mock.calls).toEqual([[{ bounds: VIEW, ...PHONE }]]);
  });

  test.each([
    ["off the coast", -125.5, 5, -128, -123],
    ["across the antimeridian, as iOS tells it", 185, 30, -190, -160],
    ["across the antimeridian, as Android tells it", -175, -330, -190, -160],
    ["of the whole world", 0, 360, -180, 180],
    ["of the whole world, whose two edges are one meridian", -100, 0, -280, 80],
  ])("reports a view %s", async (_, longitude, longitudeDelta, west, east) => {
    await open();
    await emit("onRegionChangeStart");
    await emit("onRegionChangeComplete", {
      region: { latitude: 45.5, latitudeDelta: 7, longitude, longitudeDelta },
    });
    expect(events.onMoveStart).toHaveBeenCalledTimes(1);
    expect(events.onSettle).toHaveBeenLastCalledWith({ bounds: { ...VIEW, west, east }, ...PHONE });
  });

  test("moves to the bounds that it is given", async () => {
    await open();
    const { prototype } = jest.requireActual("react-native-maps").default;
    const animate = jest.spyOn(prototype, "animateToRegion").mockReturnValue(undefined);
    camera.current.showBounds({ south: 50, west: -200, north: 54, east: -170 });
    expect(animate.mock.lastCall[0]).toEqual({
      latitude: 52,
      longitude: 175,
      latitudeDelta: 4,
      longitudeDelta: 30,
    });
  });

  test("reports presses where the finger was, even on a label", async () => {
    await open();
    const coordinate = { latitude: 46, longitude: -125 };
    await emit("onLongPress", { coordinate });
    await emit("onPress", { coordinate });
    mockNative.getCoordinateForPoint.mockResolvedValue({ latitude: 47, longitude: -124 });
    fireEvent(screen.root, "touchStart", { nativeEvent: { locationX: 30, locationY: 40 } });
    await emit("onPress", { coordinate, action: "marker-press" });
    expect(mockNative.getCoordinateForPoint.mock.lastCall[1]).toEqual({ x: 30, y: 40 });
    expect(events.onLongPress.mock.calls).toEqual([[POINTS[0]]]);
    expect(events.onPress.mock.calls).toEqual([[POINTS[0]], [POINTS[1]]]);
  });
});

describe("the image", () => {
  test("covers exactly the view that it was made for, northeast corner first, under all else", async () => {
    await open();
    const [{ bounds }] = events.onSettle.mock.lastCall;
    screen.rerender(map(<Image uri="file:///a.png" bounds={bounds} />));
    expect(imagesOnMap()).toEqual([{ uri: "file:///a.png", bounds: VIEW }]);
    expect(natives("image")[0]).toHaveStyle({ zIndex: -1 });
  });

  test("has real longitudes across the antimeridian", async () => {
    await open(<Image uri="file:///a.png" bounds={{ ...VIEW, west: -190, east: -160 }} />);
    expect(imagesOnMap()[0].bounds).toEqual({ ...VIEW, west: 170, east: -160 });
  });

  test("is never stretched over the place of the next, and stays while that loads", async () => {
    const second = { uri: "file:///b.png", bounds: VIEW };
    const moved = { uri: "file:///c.png", bounds: { ...VIEW, north: 47 } };
    await open(<Image uri="file:///a.png" bounds={VIEW} />);
    screen.rerender(map(<Image {...second} />));
    expect(imagesOnMap()).toEqual([second]);
    screen.rerender(map(<Image {...moved} />));
    expect(imagesOnMap()).toEqual([second, moved]);
    wait();
    expect(imagesOnMap()).toEqual([moved]);
  });
});

test("a dash is as long on either phone", async () => {
  await open(<Line points={POINTS} color="red" width={2} dashed zIndex={8} />);
  const { lineDashPattern, lineCap, coordinates } = nativeProps("coordinates");
  const unitsPerPoint = Platform.OS === "ios" ? (7 * 111_120) / PHONE.height : PixelRatio.get();
  expect(lineDashPattern[0] / unitsPerPoint).toBeCloseTo(6);
  expect(lineCap).toBe("butt");
  expect(coordinates[0]).toEqual({ latitude: 46, longitude: -125 });
});

test("a polygon is stacked by prop and by style, and leaves taps to the map", async () => {
  await open(<Polygon points={POINTS} fill="tan" zIndex={4} />);
  expect(nativeProps("coordinates")).toMatchObject({
    fillColor: "tan",
    strokeWidth: 0,
    tappable: false,
    zIndex: 4,
    style: { zIndex: 4 },
  });
});

describe("a marker", () => {
  const marker = (text, props = {}) => (
    <Marker point={POINTS[0]} label="Stop" zIndex={1} {...props}>
      <Text>{text}</Text>
    </Marker>
  );

  test("tracks its children only until they are drawn", async () => {
    const { prototype } = jest.requireActual("react-native-maps").MapMarker;
    const redraw = jest.spyOn(prototype, "redraw").mockReturnValue(undefined);
    const isTracking = () => nativeProps("coordinate").tracksViewChanges;
    await open();
    for (const text of ["1", "2"]) {
      screen.rerender(map(marker(text)));
      expect(isTracking()).toBe(true);
      wait();
      expect(isTracking()).toBe(false);
    }
    expect(redraw).toHaveBeenCalledTimes(2);
  });

  test("keeps its own press from the map, and tells where it was dropped", async () => {
    const [onPress, onDragEnd, stopPropagation] = [jest.fn(), jest.fn(), jest.fn()];
    await open(marker("1", { onPress, onDragEnd }));
    const props = nativeProps("coordinate");
    props.onPress({ stopPropagation });
    props.onDragEnd({ nativeEvent: { coordinate: { latitude: 47, longitude: -124 } } });
    expect(props).toMatchObject({ tappable: true, draggable: true });
    expect(stopPropagation).toHaveBeenCalled();
    expect(onPress).toHaveBeenCalledWith();
    expect(onDragEnd).toHaveBeenCalledWith(POINTS[1]);
  });
});
