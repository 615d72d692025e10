import { portById, PORTS } from "@core/chart";
import { distanceNm } from "@core/geo";
import { matchPlace } from "@core/trips/planner";
import { openOcean } from "@functions/tiles/ocean";
import { expectSoundPlan, FIVE_SPECIES, planOn } from "@tests/support/planning";
import { platform } from "@tests/support/stack";

const COAST = PORTS.filter(
  ({ state, waters }) => ["WA", "OR"].includes(state) && ["ocean", "strait"].includes(waters),
);

async function plan(portId, speciesId, request = {}) {
  return planOn(await openOcean(platform), portId, [speciesId], {
    now: platform.clock.now(),
    request,
  });
}

test.each(COAST.map(({ id }) => id))(
  "from %s no leg crosses land and no stop is in a closed area",
  async (portId) => {
    const plans = [];
    for (const speciesId of FIVE_SPECIES) plans.push(await plan(portId, speciesId));
    const found = plans.filter(({ stops }) => stops);
    expect(found).not.toEqual([]);
    found.forEach(expectSoundPlan);
  },
);

test.each([
  ["albacore", "westport-wa"],
  ["halibut", "newport-or"],
])("%s from %s yields stops", async (speciesId, portId) => {
  expectSoundPlan(await plan(portId, speciesId));
});

test("halibut at Stonewall, out of Newport, fishes the bank beside its closure and says so", async () => {
  const { found: place }: any = matchPlace("Stonewall", [], portById("newport-or"));
  const trip = await plan("newport-or", "halibut", { place });
  expectSoundPlan(trip);
  expect(trip.destinationName).toBe("Stonewall Bank");
  for (const stop of trip.stops) {
    expect(distanceNm(stop, place)).toBeLessThan(4.1);
    expect(stop.depthM).toBeGreaterThan(40);
  }
  expect(JSON.stringify(trip.cautions)).toMatch(/Closed water lies beside.*Stonewall Bank YRCA/);
});
