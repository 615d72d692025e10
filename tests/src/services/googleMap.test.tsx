import { googleMap } from "@/services/device/map";
import { toLatLng } from "@/services/device/map/coordinates";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { styleOf } from "@tests/support/phone/fabric";
import { modelNativeMap } from "@tests/support/phone/nativeMap";
import { PHONE } from "@tests/support/views";
import { readFileSync } from "node:fs";
import { createRef } from "react";
import { PixelRatio, Platform, Text } from "react-native";
import MapView, { Polygon as LibraryPolygon } from "react-native-maps";

const nativeModule = jest.requireMock("react-native-maps/src/specs/NativeAirMapsModule");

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

const SEA_Z_INDEX = -2;

let model: ReturnType<typeof modelNativeMap>;

/** The native views, other than the sea, that were handed a prop. */
const natives = (prop) =>
  screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props[prop] !== undefined,
  ).filter((view) => styleOf(view).zIndex !== SEA_Z_INDEX);
const nativeProps = (prop) => natives(prop)[0].props;
const emit = (name, nativeEvent = {}) => act(async () => model.emit(name, nativeEvent));
const wait = () => act(() => jest.advanceTimersByTime(1000));

const map = (children, sea = "#0000ff") => (
  <Surface ref={camera} initialBounds={VIEW} colors={{ sea, land: "#00ff00" }} {...events}>
    {children}
  </Surface>
);

function layOut(children) {
  render(map(children), { wrapper: model.wrapper });
  fireEvent(screen.root, "layout", { nativeEvent: { layout: PHONE } });
}

async function open(children = null) {
  layOut(children);
  await emit("onMapReady");
}

/** The red, green, blue and alpha of an image of one color. */
function colorOf(uri) {
  const png = Buffer.from(uri.split(",")[1], "base64");
  const chunk = (name) => png.subarray(png.indexOf(name) + name.length);
  return [...chunk("PLTE").subarray(0, 3), chunk("tRNS")[0]];
}

/** Reads the corners of each overlay that shows a file, as that phone's native code does. */
function imagesOnMap() {
  const showsFile = ({ props: { image } }) => (image.uri ?? image).startsWith("file:");
  return natives("image")
    .filter(showsFile)
    .map(({ props: { image, bounds } }) => {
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
  model = modelNativeMap();
  nativeModule.getMapBoundaries.mockResolvedValue({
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

  test("has a sea in the theme's color under the image, stacked as this phone allows", async () => {
    const image = <Image uri="file:///a.png" bounds={VIEW} />;
    await open(image);
    screen.rerender(map(image, "#05080c"));
    const [sea, ocean] = model.drawn();
    expect(ocean.uri).toBe("file:///a.png");
    if (Platform.OS === "ios") expect(sea).toMatchObject({ kind: "Polygon", fillColor: "#05080c" });
    else expect(colorOf(sea.uri)).toEqual([5, 8, 12, 255]);
  });

  test("stands in for a map that never reports ready, and follows the camera", async () => {
    const onPress = jest.fn();
    layOut(
      <Marker point={POINTS[0]} label="Stop" zIndex={1} onPress={onPress}>
        <Text>1</Text>
      </Marker>,
    );
    act(() => jest.advanceTimersByTime(3000));
    const [{ bounds }] = events.onSettle.mock.lastCall;
    expect(bounds).toMatchObject({ west: expect.closeTo(-128), east: expect.closeTo(-123) });
    expect(bounds.south).toBeLessThan(VIEW.south);
    expect(bounds.north).toBeGreaterThan(VIEW.north);

    act(() => camera.current.showBounds({ south: 45.999, west: -126, north: 46.001, east: -122 }));
    expect(styleOf(screen.getByLabelText("Stop"))).toMatchObject({
      left: expect.closeTo(PHONE.width / 4),
      top: expect.closeTo(PHONE.height / 2),
    });
    fireEvent.press(screen.getByLabelText("Stop"));
    expect(onPress).toHaveBeenCalledWith();

    // Android crashes if it is asked for the view of a map that is not ready.
    await emit("onLayout");
    expect(nativeModule.getMapBoundaries).not.toHaveBeenCalled();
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
    nativeModule.getCoordinateForPoint.mockResolvedValue({ latitude: 47, longitude: -124 });
    fireEvent(screen.root, "touchStart", { nativeEvent: { locationX: 30, locationY: 40 } });
    await emit("onPress", { coordinate, action: "marker-press" });
    expect(nativeModule.getCoordinateForPoint.mock.lastCall[1]).toEqual({ x: 30, y: 40 });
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

  test("takes turns in two overlays however far the user pans, and the idle one is blank", async () => {
    await open();
    for (let pan = 0; pan < 30; pan++) {
      screen.rerender(map(<Image uri={`file:///${pan}.png`} bounds={{ ...VIEW, south: pan }} />));
      wait();
      wait();
    }
    const uris = model.drawn().flatMap(({ uri, zIndex }) => (zIndex === SEA_Z_INDEX ? [] : uri));
    expect(uris).toEqual([expect.any(String), "file:///29.png"]);
    expect(colorOf(uris[0])).toEqual([0, 0, 0, 0]);
    expect(model.leaked()).toEqual([]);
  });

  test("does not take over an overlay that may still hold its last image", async () => {
    await open(<Image key="a" uri="file:///a.png" bounds={VIEW} />);
    const [first] = natives("image");
    screen.rerender(map(<Image key="b" uri="file:///b.png" bounds={{ ...VIEW, north: 47 }} />));
    expect(JSON.stringify(first.props.image)).toContain("data:");
    expect(imagesOnMap()).toMatchObject([{ uri: "file:///b.png" }]);
  });
});

describe("a feature that reorders its shapes and drops one", () => {
  const [BEFORE, AFTER] = [
    ["red", "green", "blue"],
    ["blue", "red"],
  ];
  const fillsDrawn = () =>
    model
      .drawn()
      .map(({ fillColor }) => fillColor)
      .filter((fill) => BEFORE.includes(fill));

  test("would lose one on iOS and leak one on Android, as the library's own children", async () => {
    const libraryMap = (fills) => (
      <MapView provider="google" initialRegion={{} as any}>
        {fills.map((fill) => (
          <LibraryPolygon key={fill} coordinates={POINTS.map(toLatLng)} fillColor={fill} />
        ))}
      </MapView>
    );
    render(libraryMap(BEFORE), { wrapper: model.wrapper });
    await emit("onMapReady");
    screen.rerender(libraryMap(AFTER));
    expect({ drawn: fillsDrawn(), leaked: model.leaked() }).toEqual(
      Platform.OS === "ios"
        ? { drawn: ["red"], leaked: [] }
        : { drawn: AFTER, leaked: ["Polygon"] },
    );
  });

  test.each([
    ["in one layer", () => 4],
    ["and restacks them", (index) => index],
  ])("%s loses and leaks none on the surface", async (_, zIndexAt) => {
    const polygons = (fills) =>
      fills.map((fill, index) => (
        <Polygon key={fill} points={POINTS} fill={fill} zIndex={zIndexAt(index)} />
      ));
    await open(polygons(BEFORE));
    screen.rerender(map(polygons(AFTER)));
    expect(fillsDrawn().sort()).toEqual(AFTER);
    expect(model.counts.moves).toBe(0);
    expect(model.leaked()).toEqual([]);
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

// The model of Fabric assumes the first. With the second, Android would destroy a hidden tab's map.
test.each(["useLISAlgorithmInDifferentiator", "useTraitHiddenOnAndroid"])(
  "React Native still leaves %s off",
  (flag) => {
    const defaults = readFileSync(
      "node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlagsDefaults.h",
      "utf8",
    );
    expect(defaults.split(`bool ${flag}()`)[1].match(/return (\w+)/)![1]).toBe("false");
  },
);
