import { readLegalAreas, refreshLegalAreas, useLegalAreas } from "@/chart/legalAreas";
import { readPacks } from "@/offline/packs";
import { saveArea } from "@/offline/saving";
import { startOffline } from "@/offline/start";
import { getLegalAreas } from "@core/api/legalAreas";
import { act, renderHook } from "@testing-library/react-native";
import { editionOf, reserve } from "@tests/support/legalAreas";
import { UID } from "@tests/support/memorySync";
import { connectPhone, signInAs } from "@tests/support/phone";
import { requestsTo, server } from "@tests/support/phone/network";

const BOX = { south: 46.8, west: -124.8, north: 46.9, east: -124.7 };
const SPOT = { lat: 46.85, lon: -124.75 };

const { files } = connectPhone();
const closureIn = (legal) => legal.closedAreaAt(SPOT)?.name;

function publish(name) {
  const edition = editionOf({ "areas.geojson": [reserve(BOX, name)] }, name);
  server.handlers[getLegalAreas.path] = ({ heldVersion }) =>
    heldVersion === name ? { version: name } : { version: name, edition };
}

/** The closure that a fresh launch with the same files finds, without the server. */
async function closureAfterRestart() {
  let loading;
  jest.isolateModules(() => {
    jest.requireActual("@/services").provideServices({ files });
    loading = jest.requireActual("@/chart/legalAreas").loadLegalAreas();
  });
  return closureIn(await loading);
}

test("an edition is downloaded once, shows at once and outlasts a restart", async () => {
  const { result } = renderHook(useLegalAreas);
  publish("First");
  await act(refreshLegalAreas);
  const held = result.current;
  expect(closureIn(held)).toBe("First");

  await act(refreshLegalAreas);
  expect(requestsTo(getLegalAreas).at(-1)).toEqual({ heldVersion: "First" });
  expect(result.current).toBe(held);
  expect(await closureAfterRestart()).toBe("First");
});

test("a failed download keeps the edition, and a failed write is made again", async () => {
  publish("Second");
  await refreshLegalAreas();
  publish("Third");
  jest.spyOn(files, "write").mockRejectedValueOnce(new Error("The disk is full"));
  await expect(refreshLegalAreas()).rejects.toThrow("full");
  expect([closureIn(readLegalAreas()), await closureAfterRestart()]).toEqual(["Third", "Second"]);
  await refreshLegalAreas();

  server.faults[getLegalAreas.path] = "answers 500";
  await expect(refreshLegalAreas()).rejects.toThrow();
  expect([closureIn(readLegalAreas()), await closureAfterRestart()]).toEqual(["Third", "Third"]);
});

test("saving a pack stores the newest edition", async () => {
  publish("Fourth");
  signInAs(UID);
  const stop = startOffline();
  await jest.advanceTimersByTimeAsync(1000);
  saveArea(BOX);
  await jest.advanceTimersByTimeAsync(1000);
  stop();
  expect((await readPacks())[0].isUnfinished).toBe(false);
  expect(await closureAfterRestart()).toBe("Fourth");
});

test("an edition that the server no longer has is dropped", async () => {
  publish("Fifth");
  await refreshLegalAreas();
  server.handlers = {};
  await refreshLegalAreas();
  expect([closureIn(readLegalAreas()), await closureAfterRestart()]).toEqual([
    undefined,
    undefined,
  ]);
});
