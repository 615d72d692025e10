import { bundledLegalAreas } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { boundsAround, distanceNm, travel } from "@core/geo";
import { tripSchema } from "@core/records";
import { SPECIES } from "@core/species";
import { DAY_MS, HOUR_MS } from "@core/time";
import { describeNews } from "@core/trips/planner";
import { rankCautions } from "@core/trips/planner/cautionRanks";
import { editedTrip, routeEdit } from "@core/trips/planner/rerouting";
import { fillStopScores } from "@core/trips/planner/stops";
import { loadWater } from "@core/trips/planner/surroundings";
import { extendEdit, mergeStops, placeOfStop, tripEditSchema } from "@core/trips/planner/tripEdit";
import FORMAT_1 from "@tests/fixtures/format-1.json";
import { legalWith, reserve } from "@tests/support/legalAreas";
import { NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, expectOnWater, planOn, tidesWithHighAt } from "@tests/support/planning";
import { forecast, LAYERS, pass } from "@tests/support/reporting";
import { range } from "es-toolkit/math";
import { randomUUID } from "node:crypto";

const oceanWith = (layers = {}) =>
  oceanOf(...Object.values({ ...LAYERS, ...layers }).filter(Boolean));
const at = (lat, lon, name = null) => ({ lat, lon, name });
const placesOf = ({ stops }) => stops.map(placeOfStop);
const leadsOf = ({ cautions }) => cautions.map(({ lead }) => lead);
const editOf = (shown, wanted, unsent?) =>
  tripEditSchema.parse(extendEdit(unsent, { id: randomUUID(), shown, wanted }));

async function charted({ species = "albacore", layers = {}, departure = NOW, ...context } = {}) {
  const planning = { now: NOW, boat: BOAT, request: { departure }, ...context };
  const plan = await planOn(oceanWith(layers), "westport-wa", [species], planning);
  const record = { id: randomUUID(), userId: "skipper", status: "charted", createdAt: NOW };
  return tripSchema.parse({ ...plan, ...record });
}

function apply(stored, wanted, { legal = bundledLegalAreas(), ...choice } = {}) {
  const edit = { ...editOf(stored.stops, wanted), ...choice };
  const { rerouting, notes } = routeEdit(stored, edit, legal);
  const edited = editedTrip(stored, { edit, rerouting }, { legal, units: DEFAULT_UNITS, now: NOW });
  return { ...tripSchema.parse(edited), notes };
}

async function scored({ stops }, species, layers, now = NOW) {
  const scope = { targets: [SPECIES[species]], now };
  const area = boundsAround(stops);
  const water = await loadWater(oceanWith(layers), { ...scope, surface: "sst", area });
  return fillStopScores(stops, { ...scope, water });
}

let trip;
beforeAll(async () => void (trip = await charted()));

describe("an edit", () => {
  test("that adds a stop 20 nm farther out turns for home an hour sooner at 20 kt", () => {
    const [near, far] = [30, 50].map((nm) => ({ ...travel(trip.route[0], 270, nm), name: null }));
    const [before, after] = [apply(trip, [near]), apply(trip, [near, far])];
    expect((before.turnForHome.time - after.turnForHome.time) / HOUR_MS).toBeCloseTo(1, 1);
    expect((before.fishingMs - after.fishingMs) / HOUR_MS).toBeCloseTo(2, 1);
    expect(after.fuelL - before.fuelL).toBeCloseTo(2 * (40 - 10), -0.5);
    expect(describeNews(before, after)).toMatch(/^The stops have changed. Turn for home by/);
  });

  test("keeps the skipper's order, and each stop's score and reason", () => {
    const { stops, route, notes } = apply(trip, placesOf(trip).reverse());
    const reversed = [...trip.stops].reverse();
    expect(stops).toEqual(reversed.map((stop) => ({ ...stop, arrival: expect.any(Number) })));
    expect(route.slice(1, -1)).toEqual(reversed.map(({ lat, lon }) => ({ lat, lon })));
    expect(stops[0].arrival).toBeLessThan(stops[1].arrival);
    expect(notes).toEqual([]);
  });

  test("goes around the land, and renames a trip that has left its grounds", () => {
    const willapaBay = at(46.6, -123.99);
    const edited = apply(trip, [at(46.5, -124.2), willapaBay]);
    expectOnWater(edited.route);
    expect(edited.timingInputs.hopsNm[0]).toBeGreaterThan(
      1.3 * distanceNm(edited.stops[0], willapaBay),
    );
    expect(edited.destination).toEqual({ lat: 46.5, lon: -124.2 });
  });

  test.each([
    [at(47.1, -123.9, "Camp"), "Camp is on land."],
    [at(46.5, -129, "Ridge"), "Ridge has no way by water within 130 nm of Westport."],
  ])("leaves out %o and says why", (place, why) => {
    const edited = apply(trip, [...placesOf(trip), place]);
    expect(edited).toEqual({ ...trip, notes: [`${why} It was left out.`] });
    expect(apply(trip, [place]).stops).toEqual(trip.stops);
  });

  test("refuses closed water, warns beside it, and drops the caution with the stop", () => {
    const box = { south: 46.5, west: -124.6, north: 46.6, east: -124.5 };
    const legal = legalWith(reserve(box, "Test Reserve"));
    const [inside, beside] = [at(46.55, -124.55, "Hole"), at(46.55, -124.605)];
    const edited = apply(trip, [beside, inside, at(46.7, -124.8)], { legal });
    expect(edited.notes).toEqual([
      "Hole lies in the Test Reserve, which is closed for albacore. It was left out.",
    ]);
    expect(leadsOf(edited)).toContain("Closed water lies beside stop 1.");
    const closures = (wanted) =>
      leadsOf(apply(edited, wanted, { legal })).filter((lead) => /^Closed/.test(lead));
    expect(closures(placesOf(edited).reverse())).toEqual(["Closed water lies beside stop 2."]);
    expect(closures(placesOf(edited).slice(1))).toEqual([]);
  });

  test("can choose either side of the ebb, and the choice outlasts the next edit", async () => {
    const cut = await charted({ tides: tidesWithHighAt(NOW + 9.5 * HOUR_MS) } as any);
    const after = apply(cut, placesOf(cut), { ebbSide: "after" } as any);
    expect([cut.fishingMs, after.fishingMs]).toEqual(
      ["before", "after"].map((side) => cut.ebbChoice[side].fishingMs),
    );
    expect(after.fishingMs).toBeGreaterThan(cut.fishingMs);
    expect(leadsOf(after)).toContain("You cross the bar inbound in the dark.");
    expect(apply(after, placesOf(after).slice(1)).ebbChoice.side).toBe("after");
  });

  test("re-times a trip that the first release stored", () => {
    const [, stored] = Object.entries<any>(FORMAT_1.firestore).find(([path]) =>
      /^trips/.test(path),
    );
    const old = tripSchema.parse(JSON.parse(stored));
    const edited = apply(old, placesOf(old).slice(0, 1));
    expect(edited.stops).toHaveLength(1);
    expect(edited.runHome.end).toBeLessThanOrEqual(old.runHome.end);
  });
});

test("an own stop gets whatever score the water gives, and none where there is too little data", async () => {
  const edited = apply(trip, [at(46.5, -125.2, "Blue"), at(46.5, -124.4), at(47.5, -125.2)]);
  const sst = pass("sst", ({ lat, lon }) => (lat > 47.2 ? NaN : lon < -125 ? 16 : 9));
  const [good, cold, clouded] = await scored(edited, "albacore", { sst });
  expect(good).toMatchObject({ label: "Blue", isOwn: true });
  expect(good.score).toBeGreaterThan(cold.score);
  expect([good.doubt, cold.doubt]).toEqual([undefined, "Too cold for albacore"]);
  expect(clouded).toMatchObject({
    label: "Your spot",
    score: null,
    depthM: expect.closeTo(366, -1),
  });
});

describe("a later day", () => {
  const shelf = { depth: pass("depth", 150) };

  test("is timed on the outlook, with stops that have no score and promise no current", async () => {
    const departure = NOW + 5 * DAY_MS;
    const rough = departure + 9 * HOUR_MS;
    const layers = {
      ...shelf,
      outlookWind: forecast("windOutlook", [(_, time) => (time > rough ? 24 : 4), 0, 11], 168),
      outlookWaves: forecast("waveOutlook", [1, 11, 290], 168),
    };
    const later = await charted({ species: "halibut", layers, departure });
    expect(later.stops.map(({ score }) => score)).toEqual(later.stops.map(() => null));
    expect(JSON.stringify(later.stops)).not.toContain("current");
    expect(later.turnForHome.limit).toBe("weather");
    expect(leadsOf(later)).toContain("Timed on the outlook, which is less certain.");
  });

  test("that the ocean model does not reach yet gets its scores once it does", async () => {
    const later = await charted({ species: "halibut", layers: shelf, departure: NOW + 2 * DAY_MS });
    expect(later.stops[0].score).toBeNull();
    const currents = forecast("currents", [0, -0.4], 72);
    const [first] = await scored(later, "halibut", { ...shelf, currents });
    expect(first).toMatchObject({ reason: later.stops[0].reason, score: expect.any(Number) });
  });
});

describe("merging", () => {
  const stopsOf = (letters) =>
    [...letters].map((label) => ({ lat: label.charCodeAt(0) / 2, lon: -125, label, name: label }));
  /** What the server makes of its own stops and a phone's run of changes. */
  function merge(stored, first, ...later) {
    const lists = [first, ...later].map(stopsOf);
    const edit = later.reduce(
      (unsent, _, step) => editOf(lists[step], lists[step + 1], unsent),
      undefined,
    );
    return mergeStops(stopsOf(stored) as any, edit)
      .map(({ name }) => name)
      .join("");
  }

  test.each([
    ["both phones add", "ABCX", ["ABC", "AYBC"], "AYBCX"],
    ["one removes, one adds", "AC", ["ABC", "ABCY"], "ACY"],
    ["the other reorders", "CBA", ["ABC", "AB"], "BA"],
    ["this one reorders", "ABXC", ["ABC", "CBA"], "CBXA"],
    ["both move one stop", "AXC", ["ABC", "AYC"], "AYXC"],
    ["together they remove all", "A", ["AB", "B"], "B"],
    ["an addition whose reply was lost is undone", "ABX", ["AB", "ABX", "AB"], "AB"],
    ["a removal whose reply was lost is undone", "A", ["AB", "A", "AB"], "AB"],
  ])("%s", (_, stored, [first, ...later], merged) => {
    expect(merge(stored, first, ...later)).toBe(merged);
  });

  test("past eight stops leaves out the addition, and says so", () => {
    const full = apply(
      trip,
      range(8).map((step) => at(46.5, -124.5 - step / 10)),
    );
    const edit = editOf(trip.stops, [...placesOf(trip), at(46.8, -124.5, "Ninth")]);
    const { rerouting, notes } = routeEdit(full, edit, bundledLegalAreas());
    expect(rerouting.stops).toEqual(full.stops);
    expect(notes.join(" ")).toMatch(/^Another phone.*Ninth does not fit/);
  });
});

test("no warning, official caution or limit of the boat's is folded away", () => {
  const caution = (lead, more = {}) => ({ level: "caution" as const, lead, text: "", ...more });
  const lesser = [
    caution("Back after midnight.", { kind: "pastMidnight" }),
    // As the first release stored them, with no kind.
    caution("Tides: data unavailable."),
    caution("You cross the bar in the dark."),
    caution("Not enough fuel."),
    caution("NWS Small Craft Advisory", { issued: { by: "nws", until: null } }),
  ];
  const gales = range(4).map((count) => caution(`Warning ${count}`, { level: "warning" }));
  expect(rankCautions([...lesser, ...gales])).toEqual({
    warnings: gales,
    cautions: [...lesser].reverse(),
    shownCount: 2,
  });
});
