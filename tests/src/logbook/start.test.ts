import { loadTides } from "@/conditions/data";
import { startLogbook } from "@/logbook/start";
import { positionState } from "@/map/position";
import { openFreshOcean } from "@/ocean";
import { travel } from "@core/geo";
import { MORNING, SPOT } from "@tests/support/memorySync";
import { frameOf, oceanOf } from "@tests/support/ocean";
import { newPhone } from "@tests/support/signedInPhone";

jest.mock("@/conditions/data", () => ({ loadTides: jest.fn() }));
jest.mock("@/ocean", () => ({ oceanOver: jest.fn() }));

test("the tiles and tides around the boat are fetched ahead of a catch, and again as it travels", async () => {
  newPhone();
  const sst = frameOf("sst", [16]);
  const ocean = oceanOf(sst);
  const loadTiles = jest.spyOn(ocean, "loadTiles");
  jest.mocked(openFreshOcean).mockResolvedValue(ocean);

  const stop = startLogbook();
  const fetches = [];
  for (const nm of [0, 1, 15]) {
    positionState.fix = { ...travel(SPOT, 270, nm), time: MORNING, accuracyM: 5 };
    await new Promise(setImmediate);
    fetches.push(loadTiles.mock.calls.length);
  }
  stop();

  expect(fetches).toEqual([1, 1, 2]);
  expect([...new Map(sst.tiles).keys()]).toContain(loadTiles.mock.calls[0][0][0]);
  expect(loadTides).toHaveBeenCalledTimes(2);
});
