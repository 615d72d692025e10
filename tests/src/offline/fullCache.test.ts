import { downloadScope } from "@/ocean";
import { refreshManifest } from "@/ocean/manifest";
import { bytesOnFile, hasTileFile, MAX_CACHE_BYTES, writeTileFiles } from "@/ocean/tileFiles";
import { readPacks } from "@/offline/packs";
import { saveArea } from "@/offline/saving";
import { startOffline } from "@/offline/start";
import { boundsAround } from "@core/geo";
import { packTileIds } from "@core/offline";
import { UID } from "@tests/support/memorySync";
import { frameOf } from "@tests/support/ocean";
import { connectPhone, signInAs } from "@tests/support/phone";
import { publishOcean } from "@tests/support/phone/network";
import { sumBy } from "es-toolkit/math";

const AREA = boundsAround([{ lat: 46.85, lon: -124.75 }], 8);
const LEAST_FILE_BYTES = 8192;

const { files } = connectPhone();
const pass = () => jest.advanceTimersByTimeAsync(1000);

test("a full cache does not push out the tiles that a pack finds already on the phone", async () => {
  signInAs(UID);
  const stop = startOffline();
  const now = Date.now();
  publishOcean(frameOf("sst", [15], { times: [now] }), frameOf("depth", [90]));
  await refreshManifest();
  const span = { start: now, end: now };
  await Promise.all([downloadScope({ fields: ["depth"], area: AREA, span, now }), pass()]);
  const held = await files.list("tiles");
  const heldBytes = sumBy(held, (id) => Math.max(LEAST_FILE_BYTES, bytesOnFile([id])));
  await writeTileFiles(new Map([["browsed", new Uint8Array(MAX_CACHE_BYTES - heldBytes)]]));

  saveArea(AREA);
  await pass();
  const [{ contents }] = await readPacks();
  stop();
  expect([held.length > 0, hasTileFile("browsed")]).toEqual([true, false]);
  expect(packTileIds(contents.frames, AREA).filter((id) => !hasTileFile(id))).toEqual([]);
});
