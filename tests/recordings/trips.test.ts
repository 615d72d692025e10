import { PORTS } from "@core/chart";
import { openOcean } from "@functions/tiles/ocean";
import { expectSoundPlan, FIVE_SPECIES, planOn } from "@tests/support/planning";
import { platform } from "@tests/support/stack";

const COAST = PORTS.filter(
  ({ state, waters }) => ["WA", "OR"].includes(state) && ["ocean", "strait"].includes(waters),
);

async function plan(portId, speciesId) {
  return planOn(await openOcean(platform), portId, [speciesId], { now: platform.clock.now() });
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
