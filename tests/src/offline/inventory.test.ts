import { inventoryOf } from "@/offline/inventory";
import { HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { frameOf, NOW, TEST_BOUNDS } from "@tests/support/ocean";

const hours = (count) => NOW + count * HOUR_MS;
const deep = (meters) =>
  frameOf(`temperature${meters}`, [9], { times: [hours(-6), hours(48)], step: 0.5 });

function listOf(depths, { isPro = true, now = NOW, servedIds = null } = {}) {
  const frames = [frameOf("sst", [15], { times: [hours(-9)] }), ...depths.map(deep)].map(
    ({ frame }) => frame,
  );
  const contents = { savedAt: NOW, frames, tidesUntil: null, forecastFetchedAt: null };
  const pack: any = { area: TEST_BOUNDS, speciesIds: [], contents: { ...contents, scoreSets: [] } };
  return inventoryOf(pack, { isPro, now, surface: "sst", listed: frames, servedIds }, PACIFIC_ZONE);
}

const savedLines = (items) =>
  items.filter(({ isSaved }) => isSaved).map(({ name, status }) => `${name}: ${status}`);

test("says how old each layer is and when it ages out", () => {
  expect(savedLines(listOf([10, 30, 50, 100, 200]))).toEqual([
    "Sea temperature: 9 h old · ages out Mon 21:00",
    "Subsurface temperature: 6 h old · ages out Mon 06:00",
  ]);
  expect(listOf([], { now: hours(64) })[0]).toMatchObject({
    status: "Aged out Mon 21:00",
    isSaved: false,
  });
});

test("gives a date where a weekday could be taken for this week's", () => {
  expect(listOf([], { now: hours(63 + 7 * 24) })[0].status).toMatch(/^Aged out \w{3} \d\d?$/);
});

test("names each depth when only some are in the pack", () => {
  expect(savedLines(listOf([100]))[1]).toMatch(/^Temperature at 100 m:/);
  expect(listOf([100])[1]).toMatchObject({
    name: expect.stringContaining("temperature at 30 m"),
    isSaved: false,
  });
});

test("lists no premium layer without Pro", () => {
  expect(
    listOf([100], { isPro: false })
      .map(({ name }) => name)
      .join(),
  ).not.toMatch(/100 m|chlorophyll/i);
});

test("tells a region that is not served from an outage", () => {
  expect([null, ["gulf"]].map((servedIds) => listOf([], { servedIds })[1].status)).toEqual([
    "Data unavailable when saved",
    "Blueseam serves no ocean data here (Pacific Northwest).",
  ]);
});
