import { oceanOver, useOceanRevision } from "@/ocean";
import { oceanState, refreshManifest } from "@/ocean/manifest";
import { hasTileFile, MAX_CACHE_BYTES, pinTiles, writeTileFiles } from "@/ocean/tileFiles";
import { provideServices } from "@/services";
import { exchange } from "@/services/transport";
import { getManifest } from "@core/api/tiles";
import { openSampler } from "@core/sampling";
import { HOUR_MS } from "@core/time";
import { act, renderHook } from "@testing-library/react-native";
import { memoryFiles } from "@tests/support/memoryFiles";
import { frameOf, NOW, TEST_BOUNDS } from "@tests/support/ocean";
import { zipSync } from "fflate";

jest.mock("@/services/transport");
jest.mock("@/services/session", () => ({ currentUid: () => null }));
jest.mock("@/billing/entitlement", () => ({ isPro: () => false, useIsPro: () => false }));
jest.useFakeTimers();

const files = memoryFiles();
provideServices({ files, clock: { now: () => NOW } } as any);

let requested: string[];
let passes = 0;

/** Has the server offer a newer pass of this temperature. */
async function publish(celsius) {
  const packed = frameOf("sst", [celsius], { times: [NOW - (50 - passes++) * HOUR_MS] });
  requested = [];
  jest.mocked(exchange).mockImplementation(async (endpoint, input: any) => {
    if (endpoint === getManifest) return { frames: [packed.frame] };
    if (input.ids) requested.push(input.ids);
    return zipSync(Object.fromEntries(packed.tiles));
  });
  await refreshManifest();
  return [...packed.tiles][0];
}

async function temperature() {
  const scope = {
    fields: ["sst" as const],
    area: TEST_BOUNDS,
    span: { start: NOW, end: NOW },
    now: NOW,
  };
  const { sample } = await openSampler(await oceanOver(TEST_BOUNDS), scope);
  return sample("sst", { lat: 47, lon: -125 }, NOW).value;
}

test("readers of one tile share one request, and later ones make none", async () => {
  const [id] = await publish(11);
  await Promise.all([temperature(), temperature()]);
  expect(await temperature()).toBeCloseTo(11);
  expect(requested).toEqual([id]);
});

test("a new radar scan is news only to the radar's readers", async () => {
  await publish(10);
  const { result } = renderHook(() => [useOceanRevision(), useOceanRevision("radar")]);
  const [water, radar] = result.current;
  const frames = [...oceanState.manifest.frames, frameOf("radar", [30]).frame];
  jest.mocked(exchange).mockResolvedValue({ frames });
  await act(refreshManifest);
  expect(result.current[0]).toBe(water);
  expect(result.current[1]).not.toBe(radar);
});

test("a corrupt cached tile is dropped and fetched again", async () => {
  const [id, bytes] = await publish(12);
  await writeTileFiles(new Map([[id, bytes.map((byte, index) => (index === 10 ? ~byte : byte))]]));
  expect(await temperature()).toBeCloseTo(12);
  expect(files.stored.get(`tiles/${id}`)).toEqual(bytes);
});

test("when the signal goes between a new manifest and its tiles, the last pass aboard answers", async () => {
  await publish(13);
  await temperature();
  await publish(14);
  jest.mocked(exchange).mockRejectedValue(new Error("no signal"));
  expect(await temperature()).toBeNull();
  expect(oceanState.hasMissingTiles).toBe(true);
  expect(await temperature()).toBeCloseTo(13);
});

test("the cache stays under its cap, and never evicts what was saved for offshore", async () => {
  const large = new Uint8Array(MAX_CACHE_BYTES / 4);
  const ids = ["saved", "a", "b", "c", "d", "e"];
  pinTiles(["saved"]);
  for (const id of ids) await writeTileFiles(new Map([[id, large]]));
  expect(ids.filter(hasTileFile)).toEqual(["saved", "b", "c", "d", "e"]);
  expect(await files.list("tiles")).toEqual(["saved", "b", "c", "d", "e"]);
});
