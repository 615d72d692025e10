import { mapImageState, MAX_CACHED_IMAGES, showScene } from "@/layers/mapImage";
import { refreshManifest } from "@/ocean/manifest";
import { provideServices } from "@/services";
import { getTiles } from "@core/api/tiles";
import { DEFAULT_UNITS } from "@core/format/units";
import { resampleSmooth } from "@core/render/raster/resample";
import { memoryFiles } from "@tests/support/memoryFiles";
import { frameOf, NOW, TEST_BOUNDS } from "@tests/support/ocean";
import { publishOcean, server } from "@tests/support/phone/network";

jest.mock("expo-router", () => ({}));
jest.mock("@core/render/raster/resample", () => {
  const actual = jest.requireActual("@core/render/raster/resample");
  return { ...actual, resampleSmooth: jest.fn(actual.resampleSmooth) };
});
jest.useFakeTimers();

publishOcean(frameOf("sst", [15]), frameOf("depth", [90]));
const files = memoryFiles(new Map([["scratch/ocean/last-launch.png", new Uint8Array(1)]]));
provideServices({ files, clock: { now: () => NOW } } as any);

const PNG_WIDTH_AT = 16;

let revision = 0;
const newScene = (): any => ({
  layers: [{ id: "sst", field: "sst", opacity: 1 - revision / 1000 }],
  viewport: { bounds: TEST_BOUNDS, width: 10, height: 20 },
  theme: "day",
  units: DEFAULT_UNITS,
  revision: String(revision++),
});

/** Shows a scene, and gives the screen the turn that drawing waits for. */
async function show(scene) {
  await Promise.all([showScene(scene), jest.advanceTimersByTimeAsync(5)]);
}

function gate() {
  let open;
  return { passed: new Promise((resolve) => (open = resolve)), open };
}

beforeEach(() => {
  return refreshManifest();
});

test("each image has a fresh file, and old ones are removed", async () => {
  const uris = new Set();
  for (let count = 0; count < 30; count++) {
    await show(newScene());
    uris.add(mapImageState.image.uri);
  }
  expect(uris.size).toBe(30);
  expect(await files.list("scratch/ocean")).toHaveLength(MAX_CACHED_IMAGES);
  expect(files.stored.has(mapImageState.image.path)).toBe(true);
});

test("a scene that was just drawn comes back with no work, as the radar's loop does", async () => {
  const [first, second] = [newScene(), newScene()];
  await show(first);
  await show(second);
  const written = [...files.stored.keys()];
  await show({ ...first });
  expect(mapImageState.image.scene).toBe(first);
  expect([...files.stored.keys()]).toEqual(written);
});

test("a new revision gets a new file only if its data has changed", async () => {
  const scene = newScene();
  const pathOfRevision = async () => {
    await show({ ...scene, revision: String(revision++) });
    return mapImageState.image.path;
  };
  const first = await pathOfRevision();
  for (let count = 0; count <= MAX_CACHED_IMAGES; count++)
    expect(await pathOfRevision()).toBe(first);
  const pixels = files.stored.get(first);
  expect(pixels).toBeDefined();

  publishOcean(frameOf("sst", [({ lat }) => lat - 30]), frameOf("depth", [90]));
  await refreshManifest();
  // The old tiles stand in while the new ones download.
  await pathOfRevision();
  expect(files.stored.get(await pathOfRevision())).not.toEqual(pixels);
});

test("a scene whose tiles are slow says so, holds up no later one, and never replaces it", async () => {
  server.faults[getTiles.path] = "hangs";
  const slow = showScene({ ...newScene(), layers: [{ id: "depth", field: "depth", opacity: 1 }] });
  await jest.advanceTimersByTimeAsync(1000);
  expect(mapImageState.status).toBe("slow");

  const newer = newScene();
  await show(newer);
  await jest.advanceTimersByTimeAsync(getTiles.timeoutMs);
  await slow;
  expect(mapImageState.image.scene).toBe(newer);
  expect(mapImageState.status).toBe("drawn");
});

test("nor does one whose file is slow to write", async () => {
  const disk = gate();
  const { write } = files;
  let slowPath;
  jest.spyOn(files, "write").mockImplementationOnce((path, bytes) => {
    slowPath = path;
    return disk.passed.then(() => write(path, bytes));
  });
  const slow = showScene(newScene());
  await jest.advanceTimersByTimeAsync(0);

  const newer = newScene();
  await show(newer);
  disk.open();
  await slow;
  expect(mapImageState.image.scene).toBe(newer);
  expect(slowPath).toMatch(/\.png$/);
  expect(files.stored.has(slowPath)).toBe(false);
});

test("a full disk clears the image, rather than leave one that the legend no longer describes", async () => {
  jest.spyOn(files, "write").mockRejectedValueOnce(new Error("ENOSPC"));
  await show(newScene());
  expect(mapImageState).toEqual({ image: null, status: "failed" });
  await show(newScene());
  expect(mapImageState.status).toBe("drawn");
});

test("an image of small cells is full size, and half that while the slider is dragged", async () => {
  const widthOf = async (isDraft) => {
    const viewport = { bounds: TEST_BOUNDS, width: 100, height: 200 };
    await show({ ...newScene(), viewport, isDraft });
    return Buffer.from(files.stored.get(mapImageState.image.path)).readUInt32BE(PNG_WIDTH_AT);
  };
  expect([await widthOf(false), await widthOf(true)]).toEqual([100, 50]);
});

describe("when the camera moves", () => {
  const resample = jest.mocked(resampleSmooth);
  const sceneAt = (scene, degrees) => {
    const { west, east } = TEST_BOUNDS;
    const bounds = { ...TEST_BOUNDS, west: west + degrees, east: east + degrees };
    return { ...scene, viewport: { bounds, width: 400, height: 700 } };
  };
  // Cells are large in this view, so its image is half size.
  const screensDrawn = () =>
    resample.mock.calls.reduce((sum, [, , { width, height }]) => sum + width * height, 0) /
    (200 * 350);

  /** Requests one scene, and another during its first strip, which uses up a turn. */
  async function interrupt(first, second) {
    const actual = resample.getMockImplementation();
    resample.mockClear().mockImplementationOnce((...args) => {
      jest.setSystemTime(Date.now() + 100);
      setTimeout(() => showScene(second));
      return actual(...args);
    });
    const write = jest.spyOn(files, "write").mockClear();
    await Promise.all([showScene(first), jest.advanceTimersByTimeAsync(50)]);
    expect(mapImageState).toMatchObject({ image: { scene: second }, status: "drawn" });
    return write.mock.calls.length;
  }

  test("only what comes into view is drawn", async () => {
    const scene = newScene();
    await show(sceneAt(scene, 0.375));
    resample.mockClear();
    await show(sceneAt(scene, 0));
    expect(screensDrawn()).toBeCloseTo(0.25, 1.5);
  });

  test("the image under way stops at its next step", async () => {
    const scene = { ...newScene(), isDraft: true };
    expect(await interrupt(sceneAt(scene, 0.1), sceneAt(scene, 0.2))).toBe(1);
  });

  test("but not for a slider, whose every step would stop the last", async () => {
    const [first, second] = [newScene(), newScene()].map((scene) => sceneAt(scene, -0.3));
    expect(await interrupt(first, second)).toBe(2);
  });
});
