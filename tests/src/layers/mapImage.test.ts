import { mapImageState, MAX_CACHED_IMAGES, showScene } from "@/layers/mapImage";
import { refreshManifest } from "@/ocean/manifest";
import { provideServices } from "@/services";
import { getTiles } from "@core/api/tiles";
import { DEFAULT_UNITS } from "@core/format/units";
import { memoryFiles } from "@tests/support/memoryFiles";
import { frameOf, NOW, TEST_BOUNDS } from "@tests/support/ocean";
import { publishOcean, server } from "@tests/support/phone/network";

jest.mock("expo-router", () => ({}));
jest.useFakeTimers();

publishOcean(frameOf("sst", [15]), frameOf("depth", [90]));
const files = memoryFiles(new Map([["scratch/ocean/last-launch.png", new Uint8Array(1)]]));
provideServices({ files, clock: { now: () => NOW } } as any);

let revision = 0;
const newScene = (): any => ({
  layers: [{ id: "sst", field: "sst", opacity: 1 }],
  viewport: { bounds: TEST_BOUNDS, width: 10, height: 20 },
  theme: "day",
  units: DEFAULT_UNITS,
  revision: String(revision++),
});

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
    await showScene(newScene());
    uris.add(mapImageState.image.uri);
  }
  expect(uris.size).toBe(30);
  expect(await files.list("scratch/ocean")).toHaveLength(MAX_CACHED_IMAGES);
  expect(files.stored.has(mapImageState.image.path)).toBe(true);
});

test("a scene that was just drawn comes back with no work, as the radar's loop does", async () => {
  const [first, second] = [newScene(), newScene()];
  await showScene(first);
  await showScene(second);
  const written = [...files.stored.keys()];
  await showScene({ ...first });
  expect(mapImageState.image.scene).toBe(first);
  expect([...files.stored.keys()]).toEqual(written);
});

test("a scene whose tiles are slow says so, holds up no later one, and never replaces it", async () => {
  server.faults[getTiles.path] = "hangs";
  const slow = showScene({ ...newScene(), layers: [{ id: "depth", field: "depth", opacity: 1 }] });
  await jest.advanceTimersByTimeAsync(1000);
  expect(mapImageState.status).toBe("slow");

  const newer = newScene();
  await showScene(newer);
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
  await showScene(newer);
  disk.open();
  await slow;
  expect(mapImageState.image.scene).toBe(newer);
  expect(slowPath).toMatch(/\.png$/);
  expect(files.stored.has(slowPath)).toBe(false);
});

test("a full disk clears the image, rather than leave one that the legend no longer describes", async () => {
  jest.spyOn(files, "write").mockRejectedValueOnce(new Error("ENOSPC"));
  await showScene(newScene());
  expect(mapImageState).toEqual({ image: null, status: "failed" });
  await showScene(newScene());
  expect(mapImageState.status).toBe("drawn");
});
