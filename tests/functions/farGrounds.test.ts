import { GROUNDS, portById } from "@core/chart";
import { boundsAround } from "@core/geo";
import { openRequest, withPort } from "@core/trips/planner";
import { objectionTo } from "@functions/trips/replies";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { expectSoundPlan, planOn } from "@tests/support/planning";

test.each([
  ["Atlantis Canyon", "montauk-ny"],
  ["Veatch Canyon", "point-judith-ri"],
  ["Hydrographer Canyon", "chatham-ma"],
  ["East Flower Garden Bank", "galveston-tx"],
])("%s can be planned from %s", async (name, portId) => {
  const { lat, lon } = GROUNDS.find((ground) => ground.name === name);
  const place = { lat, lon, name };
  const request = withPort({ ...openRequest("hatteras-nc", ["yellowfin"]), place }, portId);
  expect([request.place, objectionTo(request, NOW)]).toEqual([place, null]);

  const grid = { times: [NOW], step: 0.125, bounds: boundsAround([portById(portId), place], 30) };
  const ocean = oceanOf(
    frameOf("sst", [25], grid),
    frameOf("chlorophyll", [0.15], grid),
    frameOf("depth", [600], grid),
  );
  expectSoundPlan(await planOn(ocean, portId, request.speciesIds, { request, now: NOW }));
});
