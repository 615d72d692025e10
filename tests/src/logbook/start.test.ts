import { startLogbook } from "@/logbook/start";
import { positionState } from "@/map/position";
import { refreshManifest } from "@/ocean/manifest";
import { getTides } from "@core/api/conditions";
import { getTiles } from "@core/api/tiles";
import { travel } from "@core/geo";
import { MORNING, SPOT } from "@tests/support/memorySync";
import { frameOf } from "@tests/support/ocean";
import { newPhone } from "@tests/support/phone";
import { publishOcean, requestsTo, server } from "@tests/support/phone/network";
import { zipSync } from "fflate";

jest.useFakeTimers();

test("the tiles and tides around the boat are fetched ahead of a catch, and again as it travels", async () => {
  newPhone();
  const sst = frameOf("sst", [16]);
  publishOcean(sst);
  await refreshManifest();
  // Nothing arrives that the phone could keep, so every fetch shows as a request.
  server.handlers[getTiles.path] = () => zipSync({});
  server.handlers[getTides.path] = () => ({ table: null });

  const stop = startLogbook();
  const fetches = [];
  for (const nm of [0, 1, 15]) {
    positionState.fix = { ...travel(SPOT, 270, nm), time: MORNING, accuracyM: 5 };
    await jest.advanceTimersByTimeAsync(100);
    fetches.push(requestsTo(getTiles).length);
  }
  stop();

  expect(fetches).toEqual([1, 1, 2]);
  expect([...new Map(sst.tiles).keys()]).toContain(requestsTo(getTiles)[0].ids.split(",")[0]);
  expect(requestsTo(getTides)).toHaveLength(2);
});
