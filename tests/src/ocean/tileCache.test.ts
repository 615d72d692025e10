import { downloadScope, useOceanRevision } from "@/ocean";
import { followManifest, oceanState, refreshManifest } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import { hasTileFile, MAX_CACHE_BYTES, pinTiles, writeTileFiles } from "@/ocean/tileFiles";
import { getTiles } from "@core/api/tiles";
import { openSampler } from "@core/ocean/sampling";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { act, renderHook } from "@testing-library/react-native";
import { frameOf, NOW, TEST_BOUNDS } from "@tests/support/ocean";
import { connectPhone } from "@tests/support/phone";
import { publishOcean, server } from "@tests/support/phone/network";
import { subscribeKey } from "valtio/utils";

const { files } = connectPhone();

let passes = 0;
const requested = () => server.requests.flatMap(({ input }) => input.ids ?? []);

/** Has the server offer a newer pass of this temperature. */
async function publish(celsius) {
  const packed = frameOf("sst", [celsius], { times: [NOW - (50 - passes++) * HOUR_MS] });
  publishOcean(packed);
  await refreshManifest();
  return [...[...packed.tiles][0], packed] as const;
}

const scope = {
  fields: ["sst" as const],
  area: TEST_BOUNDS,
  span: { start: NOW, end: NOW },
  now: NOW,
};

async function temperature() {
  const { value } = await readOcean(TEST_BOUNDS, (ocean) => openSampler(ocean, scope));
  return value.sample("sst", { lat: 47, lon: -125 }, NOW).value;
}

test("readers of one tile share one request, and later ones make none", async () => {
  const [id] = await publish(11);
  await Promise.all([temperature(), temperature()]);
  expect(await temperature()).toBeCloseTo(11);
  expect(requested()).toEqual([id]);
});

test("readers of one cached tile share one read of its file", async () => {
  const [id, bytes] = await publish(9);
  await writeTileFiles(new Map([[id, bytes]]));
  const read = jest.spyOn(files, "read");
  await Promise.all([temperature(), temperature()]);
  expect(read.mock.calls).toEqual([[`tiles/${id}`]]);
  read.mockRestore();
});

test("a new radar scan is news only to the radar's readers", async () => {
  const [, , sst] = await publish(10);
  const { result } = renderHook(() => [useOceanRevision(), useOceanRevision("radar")]);
  const [water, radar] = result.current;
  publishOcean(sst, frameOf("radar", [30]));
  await act(refreshManifest);
  expect(result.current[0]).toBe(water);
  expect(result.current[1]).not.toBe(radar);
});

test("a corrupt cached tile is dropped and fetched again", async () => {
  const [id, bytes] = await publish(12);
  await writeTileFiles(new Map([[id, bytes.map((byte, index) => (index === 10 ? ~byte : byte))]]));
  await temperature();
  await jest.advanceTimersByTimeAsync(0);
  expect(await temperature()).toBeCloseTo(12);
  expect(files.stored.get(`tiles/${id}`)).toEqual(bytes);
});

test("when the signal goes between a new manifest and its tiles, the last cached pass answers", async () => {
  await publish(13);
  await temperature();
  await publish(14);
  server.hasSignal = false;
  expect(await temperature()).toBeCloseTo(13);
  await jest.advanceTimersByTimeAsync(0);
  expect(await temperature()).toBeCloseTo(13);
});

test("weak signal: failing tiles cost at most 20 requests in the first minute, and arrive once mended", async () => {
  await publish(15);
  await temperature();
  await publish(16);
  server.faults[getTiles.path] = "drops the connection";
  server.requests = [];
  let shown;
  const read = async () => (shown = await temperature());
  const stops = [followManifest(), subscribeKey(oceanState, "revision", read)];
  await read();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(shown).toBeCloseTo(15);
  expect(server.requests.length).toBeLessThanOrEqual(20);

  server.faults = {};
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  stops.forEach((stop) => stop());
  expect(shown).toBeCloseTo(16);
});

test("a manifest that has not changed is not written again", async () => {
  await publish(17);
  const written = files.stored.get("ocean/manifest.json");
  await refreshManifest();
  expect(files.stored.get("ocean/manifest.json")).toBe(written);
  await publish(18);
  expect(files.stored.get("ocean/manifest.json")).not.toBe(written);
});

test("the cache stays under its cap, and never evicts what was saved for offshore", async () => {
  const large = new Uint8Array(MAX_CACHE_BYTES / 4);
  const ids = ["saved", "a", "b", "c", "d", "e"];
  pinTiles(["saved"]);
  for (const id of ids) await writeTileFiles(new Map([[id, large]]));
  expect(ids.filter(hasTileFile)).toEqual(["saved", "b", "c", "d", "e"]);
  expect(await files.list("tiles")).toEqual(["saved", "b", "c", "d", "e"]);
});

test("a tile that is wanted for use offline counts as used, though nothing reads it", async () => {
  const [id, bytes] = await publish(19);
  const large = new Uint8Array(MAX_CACHE_BYTES / 2);
  pinTiles([]);
  await writeTileFiles(new Map([[id, bytes]]));
  await writeTileFiles(new Map([["browsed", large]]));
  await downloadScope(scope);
  await writeTileFiles(new Map([["newer", large]]));
  expect([id, "browsed", "newer"].filter(hasTileFile)).toEqual([id, "newer"]);
});
