import { useScene } from "@/layers/hooks/useScene";
import { mapImageState, useMapImage } from "@/layers/mapImage";
import { NO_LIMITS, setLimits, speciesLimits } from "@/layers/limits";
import { clearWaterMatch, startWaterMatch } from "@/layers/waterMatch/reference";
import { viewState } from "@/map/camera";
import { chooseWaterLayer, setOpacity, switchLayer, useLayerOpacity } from "@/ocean/layerSettings";
import { refreshManifest } from "@/ocean/manifest";
import { setDragged, showHoursAhead, showPass, useMapTime } from "@/ocean/timeline";
import { resetAccountState } from "@/services/accountState";
import { queryClient } from "@/services/queries";
import { entitlementState, layersState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { getTiles } from "@core/api/tiles";
import { SPECIES } from "@core/species";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { frameOf, NOW, TEST_BOUNDS } from "@tests/support/ocean";
import { givePro, newPhone } from "@tests/support/phone";
import { publishOcean, requestsTo } from "@tests/support/phone/network";
import { viewAt } from "@tests/support/views";
import { router } from "expo-router";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() }, useIsFocused: () => true }));
jest.mock("react-native-reanimated", () => ({ useReducedMotion: () => false }));
jest.useFakeTimers();

const VIEWPORT = { bounds: TEST_BOUNDS, width: 390, height: 780 };
const REFERENCE = {
  lat: 46.5,
  lon: -125,
  validTime: NOW,
  vector: { sst: 16, chl: 0.3, clarity: null, salinity: null, depth: 900 },
};

const change = (make) => act(async () => void make());
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
const follow = <Result,>(hook: () => Result) => renderHook(hook, { wrapper });
const endPro = () => (entitlementState.entitlement = null);
const idsOf = (scene) => scene.layers.map(({ id }) => id);

beforeEach(async () => {
  newPhone({ clock: { now: () => nowState.now } });
  givePro();
  layersState.shown = ["sst"];
  layersState.opacity = {};
  setLimits(NO_LIMITS);
  showPass(null);
  viewState.viewport = VIEWPORT;
  nowState.now = NOW + 20 * MINUTE_MS;
  showHoursAhead(0);
  setDragged(false);
  clearWaterMatch();
  publishOcean();
  await refreshManifest();
});

test("the water's colors stack as they were switched on, under the weather", () => {
  for (const id of ["radar", "wind", "chlorophyll", "lightning"] as const) switchLayer(id, true);
  setOpacity("chlorophyll", 0.5);
  expect(idsOf(follow(useScene).result.current)).toEqual(["sst", "chlorophyll", "wind", "radar"]);
});

test("a layer that is hidden under another is left out, and so has no legend or labels", () => {
  switchLayer("heatmap", true);
  expect(idsOf(follow(useScene).result.current)).toEqual(["heatmap"]);
});

test("choosing the bottom replaces the water's layers with free relief, and keeps the rest", () => {
  endPro();
  layersState.shown = ["sst", "wind", "contours"];
  chooseWaterLayer("depth");
  expect(layersState.shown).toEqual(["wind", "contours", "depth"]);
  expect(idsOf(follow(useScene).result.current)).toEqual(["depth", "relief", "wind"]);
});

test.each([
  [["wind"], { opacity: 0.7 }],
  [["wind", "sst"], { opacity: 0, hasTintedMarks: true }],
  [["wind", "swell"], { opacity: 0, hasTintedMarks: true }],
])("wind is a wash only with nothing beneath it: %j", (shown: any, wind) => {
  layersState.shown = shown;
  expect(follow(useScene).result.current.layers.pop()).toMatchObject(wind);
});

test("Show only veils by each limit that the plan allows, and the colors span the band", async () => {
  setLimits({ ...speciesLimits(SPECIES.albacore), waterColor: "blue" });
  const { result } = follow(useScene);
  const band = { field: "sst", range: { low: 14.5, high: 18 } };
  expect(result.current.layers).toMatchObject([band, { limits: [band, { field: "chlorophyll" }] }]);
  await change(endPro);
  expect(result.current.layers).toMatchObject([band, { limits: [band] }]);
  await change(() => setLimits(speciesLimits(SPECIES.halibut)));
  expect(result.current.layers).toMatchObject([
    { range: undefined },
    { limits: [{ field: "depth" }] },
  ]);
});

test.each([
  ["Westport", { lat: 46.8, lon: -125 }, 34, 2],
  ["Hatteras", { lat: 35, lon: -75 }, 37, 5],
])("off %s, salinity and currents have the region's scales", (_, point, psu, knots) => {
  layersState.shown = ["salinity", "currents"];
  viewState.viewport = viewAt(point, 8);
  const { layers } = follow(useScene).result.current;
  expect(layers).toMatchObject([{ range: { high: psu } }, { range: { high: knots } }]);
});

test("the colors of height center on the region's own level", async () => {
  publishOcean(frameOf("seaHeight", [0.25], { step: 0.25 }));
  await refreshManifest();
  layersState.shown = ["seaHeight"];
  const { result } = follow(useScene);
  await wait(100);
  const range = { low: expect.closeTo(0.15), high: expect.closeTo(0.35) };
  expect(result.current.layers).toMatchObject([{ id: "seaHeight", range }]);
  await change(endPro);
  expect(result.current.layers).toEqual([]);
});

test("a pass of color shows for its own layer alone", async () => {
  const time = NOW - 14 * HOUR_MS;
  publishOcean(...["sst", "chlorophyll"].map((id) => frameOf(id, [12], { times: [time] })));
  await refreshManifest();
  chooseWaterLayer("chlorophyll");
  showPass({ layerId: "chlorophyll", time });
  const { result } = follow(useScene);
  await wait(100);
  expect(result.current.layers).toMatchObject([{ id: "chlorophyll", passTime: time }]);
  await change(() => chooseWaterLayer("sst"));
  expect(result.current.layers).toMatchObject([{ id: "sst", passTime: undefined }]);
});

test("present rain is never shown under another hour's label", () => {
  switchLayer("radar", true);
  showHoursAhead(12);
  expect(idsOf(follow(useScene).result.current)).toEqual(["sst"]);
});

test("the radar's earlier scans are asked for together, once", async () => {
  const times = [15, 10, 5, 0].map((minutes) => nowState.now - minutes * MINUTE_MS);
  publishOcean(...times.map((time) => frameOf("radar", [30], { times: [time] })));
  await refreshManifest();
  switchLayer("radar", true);
  follow(useScene);
  for (let frame = 0; frame < 6; frame++) await wait(500);
  expect(requestsTo(getTiles).map(({ ids }) => ids.split(",").length)).toEqual([3]);
});

test("a heatmap left alone follows the clock every five minutes, not at each tick", async () => {
  layersState.shown = ["heatmap"];
  const { result } = follow(useScene);
  const before = result.current;
  await change(() => (nowState.now += 4 * MINUTE_MS));
  expect(result.current).toEqual(before);
  await change(() => (nowState.now += MINUTE_MS));
  expect(result.current.layers[0].time).toBe(nowState.now);
});

test("when Pro ends its layers lock at once, drawn or not, and they return with it", async () => {
  layersState.shown = ["sst", "heatmap", "currents"];
  startWaterMatch(REFERENCE);
  const { result } = follow(() => ({
    scene: useScene(),
    image: useMapImage(),
    currents: useLayerOpacity("currents"),
  }));
  mapImageState.image = { scene: result.current.scene } as any;

  await change(endPro);
  expect(idsOf(result.current.scene)).toEqual(["sst"]);
  expect(result.current).toMatchObject({ image: null, currents: 0 });

  await change(givePro);
  expect(idsOf(result.current.scene)).toEqual(["waterMatch", "currents"]);
  expect(result.current.image).not.toBeNull();
});

test("dragging the slider redraws, at half size, only what the time changes", async () => {
  const { result } = follow(useScene);
  const before = result.current;
  await change(() => (setDragged(true), showHoursAhead(30)));
  expect(result.current).toEqual(before);
  await change(() => switchLayer("wind", true));
  expect(result.current).toMatchObject({
    isDraft: true,
    layers: [{}, { time: NOW + 30 * HOUR_MS }],
  });
});

test("a chosen hour stays put as the clock runs, until it leaves the last 24 h", async () => {
  const { result } = follow(useMapTime);
  expect(result.current).toBe(nowState.now);
  await change(() => showHoursAhead(-20));
  await change(() => (nowState.now += 3 * HOUR_MS));
  expect(result.current).toBe(NOW - 20 * HOUR_MS);
  await change(() => (nowState.now += 3 * HOUR_MS));
  expect(result.current).toBe(NOW - 18 * HOUR_MS);
});

describe("WaterMatch", () => {
  test("recomputes 400 ms after the map stops, and not while it moves on", async () => {
    startWaterMatch(REFERENCE);
    const { result } = follow(useScene);
    const panned = { ...VIEWPORT, bounds: { ...TEST_BOUNDS, south: 45, north: 47 } };
    await change(() => (viewState.viewport = panned));
    await wait(300);
    await change(() => (viewState.isMoving = true));
    await wait(1000);
    await change(() => (viewState.isMoving = false));
    await wait(399);
    expect(result.current.viewport).toEqual(VIEWPORT);
    await wait(1);
    expect(result.current.viewport).toEqual(panned);
  });

  test("needs three variables, and Pro", () => {
    expect(startWaterMatch({ ...REFERENCE, vector: { ...REFERENCE.vector, chl: null } })).toBe(
      false,
    );
    expect(router.navigate).not.toHaveBeenCalled();
    endPro();
    expect(startWaterMatch(REFERENCE)).toBe(false);
    expect(router.navigate).toHaveBeenCalledWith("/paywall");
  });

  test("does not show the next account the last one's spot", () => {
    startWaterMatch(REFERENCE);
    resetAccountState();
    viewState.viewport = VIEWPORT;
    expect(idsOf(follow(useScene).result.current)).toEqual(["sst"]);
  });
});
