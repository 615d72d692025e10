import { startWaterMatch } from "@/layers/waterMatch/reference";
import { viewState } from "@/map/camera";
import { STACKING } from "@/map/stacking";
import { switchLayer } from "@/ocean/layerSettings";
import { selectPoint } from "@/scoring/selectedPoint";
import { getServices } from "@/services";
import { googleMap } from "@/services/device/map";
import { toLatLng, toRegion } from "@/services/device/map/coordinates";
import { rangeRingsState, themeState } from "@/services/storedStates";
import { openBestWater } from "@/spots/panels";
import { addTrackChunk, createRecord, createRecords } from "@/sync";
import { bundledLegalAreas } from "@core/chart";
import { legalShapesIn } from "@core/chart/legalView";
import { outlinesIn } from "@core/chart/view";
import { seededRandom } from "@dev/seededRandom";
import { catchOf, momentOf, SPOT, waypointOf } from "@tests/support/memorySync";
import { NOW } from "@tests/support/ocean";
import { givePro } from "@tests/support/phone";
import {
  pathOffWestport,
  publishBusyOcean,
  several,
  spotOffWestport,
} from "@tests/support/phone/busyOcean";
import { GUEST_SETUP } from "@tests/support/phone/firstLaunch";
import { ancestorsOf, isNativeView, styleOf } from "@tests/support/phone/fabric";
import { allowLocation, reportFix } from "@tests/support/phone/gps";
import { modelNativeMap } from "@tests/support/phone/nativeMap";
import { PHONE, viewAt } from "@tests/support/views";
import { File } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { signInWithCustomToken } from "firebase/auth";
import "../../../index";

const WESTPORT = { lat: 46.9, lon: -124.1 };
const LAYERS = ["sst", "contours", "temperatureBreaks", "colorBreaks", "lightning"] as const;
const { Surface, ...shapes } = googleMap;

let map: ReturnType<typeof modelNativeMap>;

/** Does something, and lets the app finish all that follows from it. */
async function perform(action: () => unknown = () => {}) {
  await act(async () => void (await action()));
  for (let turn = 0; turn < 2; turn++) await act(() => jest.advanceTimersByTimeAsync(300));
}

async function tap(...names: string[]) {
  for (const name of names) await perform(() => fireEvent.press(screen.getAllByText(name).at(-1)!));
}

async function moveTo(point, zoom) {
  act(() => map.emit("onRegionChangeStart"));
  const region = toRegion(viewAt(point, zoom).bounds);
  await perform(() => map.emit("onRegionChangeComplete", { region }));
}

async function openMap() {
  map = modelNativeMap();
  renderRouter("./src/app", { wrapper: map.wrapper });
  await perform();
  if (screen.queryByText("I understand and accept"))
    await tap("I understand and accept", ...GUEST_SETUP);
  const surface = screen.UNSAFE_getByType(Surface).find(isNativeView);
  await perform(() => surface.props.onLayout({ nativeEvent: { layout: PHONE } }));
  await perform(() => map.emit("onLayout"));
}

const reportReady = () => perform(() => map.emit("onMapReady"));

async function visit(...paths: string[]) {
  for (const path of paths) await perform(() => router.navigate(path));
}

/** Gives every feature of the map something to draw, as a Pro user with a trip. */
async function fillMap() {
  await perform(() => signInWithCustomToken(getServices().auth, "token"));
  await perform(async () => {
    givePro();
    const scatter = (kind, count, draft) =>
      createRecords(
        kind,
        several(count, () => ({ ...draft, ...spotOffWestport() })),
      );
    await scatter("waypoints", 15, waypointOf("Rockpile"));
    await scatter("catches", 10, catchOf());
    await scatter("observations", 5, { ...momentOf(), type: "other" });
    for (const name of ["North", "South", "Deep"]) {
      await createRecord("zones", { name, color: "red", polygon: pathOffWestport(3) });
      const times = { startedAt: NOW, endedAt: NOW, shownAt: NOW };
      const track = await createRecord("tracks", { name, distanceNm: 20, ...times });
      await addTrackChunk(
        track.id,
        0,
        pathOffWestport(10).map((point) => ({ ...point, t: null })),
      );
    }
  });
  await tap("Plan trip", "Find stops", "Yes");
  await perform(() => router.dismissAll());
  await perform(() => {
    for (const layer of LAYERS) switchLayer(layer, true);
    reportFix(SPOT);
    rangeRingsState.isShown = true;
    const vector = { sst: 16, chl: 0.25, clarity: 0.06, salinity: 32.4, depth: 366 };
    startWaterMatch({ ...SPOT, validTime: NOW, vector });
    selectPoint(SPOT);
  });
}

/** The children of the map screen that have nothing on the map. */
function idleFeatures() {
  const isShape = ({ type }) => Object.values(shapes).includes(type);
  return screen
    .UNSAFE_getByType(Surface)
    .props.children.filter(
      ({ type }) => screen.UNSAFE_getByType(type).findAll(isShape).length === 0,
    )
    .map(({ type }) => type.name);
}

const asTexts = (list) => list.map((item) => JSON.stringify(item)).sort();

const landInView = () =>
  outlinesIn(viewState.viewport!, legalShapesIn(viewState.viewport!, bundledLegalAreas()))
    .filter(({ fathoms, points }) => fathoms === null && points.length >= 3)
    .map(({ points }) => points.map(toLatLng));

function expectWholeChart() {
  const drawn = map.drawn();
  const land = drawn.filter(
    ({ zIndex, fillColor }) => zIndex === STACKING.land && fillColor !== "transparent",
  );
  const rings = landInView();
  expect(land.length).toBe(rings.length);
  expect(asTexts(land.map(({ place }) => place))).toEqual(asTexts(rings));
  expect(asTexts(drawn)).toEqual(asTexts(map.asked()));
}

publishBusyOcean();
jest.spyOn(console, "debug").mockImplementation();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  allowLocation();
  await openMap();
}, 240_000);

test("shapes keep their order, and none leaks, through pans, zooms and layer changes", async () => {
  await reportReady();
  await fillMap();
  // These two draw for a panel, and only one panel is open at a time.
  expect(idleFeatures()).toEqual(["SpotMarkers"]);
  await perform(openBestWater);
  await waitFor(() => expect(idleFeatures()).toEqual(["PointMarker"]), { timeout: 20_000 });
  await perform(() => selectPoint(SPOT));

  const random = seededRandom(12);
  for (let step = 0; step < 24; step++) {
    if (step % 3 === 2) {
      const layer = LAYERS[Math.floor(random() * LAYERS.length)];
      await perform(() => switchLayer(layer, random() < 0.5));
    } else {
      const point = { lat: WESTPORT.lat + random() - 0.5, lon: WESTPORT.lon - random() };
      await moveTo(point, 5.5 + 4.5 * random());
    }
    expectWholeChart();
  }
  expect(map.counts).toEqual({ moves: 0, detachments: 0 });
  expect(map.leaked()).toEqual([]);
}, 240_000);

test("a changed shape stays changed after other tabs and sheets have covered the map", async () => {
  await reportReady();
  await moveTo(WESTPORT, 8);
  await perform(() => (themeState.choice = "night"));
  await visit("/logbook", "/", "/logbook", "/saved", "/");
  for (const sheet of ["/credits", "/no-such-page"]) {
    await visit(sheet);
    await perform(() => router.back());
  }
  expect(map.counts.detachments).toBe(0);
  expectWholeChart();
}, 240_000);

test("the chart is drawn although the user left its tab before the map was ready", async () => {
  await visit("/logbook", "/");
  await reportReady();
  expectWholeChart();
});

test("land, ocean and ports are drawn although the map never reports ready", async () => {
  await perform(() => switchLayer("sst", true));
  await perform(() => jest.advanceTimersByTimeAsync(3000));
  const surface = screen.UNSAFE_getByType(Surface);
  const drawn = (type) => surface.findAll((view) => view.type === type);
  expect(drawn("RNSVGPath").length).toBeGreaterThanOrEqual(landInView().length);
  expect(new File(drawn("RNSVGImage").at(-1)!.props.src.uri).exists).toBe(true);
  expect(screen.getByLabelText("Westport")).toBeOnTheScreen();

  await reportReady();
  expect(drawn("RNSVGImage")).toEqual([]);
  expectWholeChart();
});

test("particles are painted at half size and enlarged to cover the map", async () => {
  await reportReady();
  await perform(() => switchLayer("wind", true));
  const around = ancestorsOf(screen.getByTestId("wind-particles", { includeHiddenElements: true }));
  const at = around.findIndex(({ type }) => type.startsWith("RNSVGSvgView"));
  const [svg, frame] = around.slice(at);
  // Android's bitmap has the size of this view, whatever is done to the views around it.
  expect(styleOf(svg)).toMatchObject({ width: PHONE.width / 2, height: PHONE.height / 2 });
  expect(svg.props).toMatchObject({ vbWidth: PHONE.width, vbHeight: PHONE.height });
  expect(styleOf(frame)).toMatchObject({ transform: [{ scale: 2 }], transformOrigin: "left top" });
});
