import { askAboutTrip } from "@core/api/trips";
import { PORTS } from "@core/chart";
import { DEFAULT_UNITS } from "@core/format/units";
import { DAY_MS, formatClock, HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { knownPort, openRequest } from "@core/trips/planner";
import { neighborPort, questionSchema } from "@core/trips/planner/question";
import { ANSWERERS } from "@functions/trips/answers";
import { quietReport } from "@tests/support/marine";
import { NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, planOn, tidesWithHighAt } from "@tests/support/planning";
import { forecast, LAYERS } from "@tests/support/reporting";

// It is 06:00 on Saturday the 14th. It blows 25 kt but for Sunday and Thursday, whose seas are lower.
const [SATURDAY, SUNDAY, MONDAY, THURSDAY] = [14, 15, 16, 19].map((day) => `2027-08-${day}`);
const dayOf = (time) => Math.floor((time - NOW + 6 * HOUR_MS) / DAY_MS);
const wind = [(_, time) => ([1, 5].includes(dayOf(time)) ? 8 : 25), 0, 11];
const waves = [(_, time) => (dayOf(time) === 5 ? 0.6 : 1.2), 11, 290];
const WEEK = {
  ...LAYERS,
  wind: forecast("wind", wind, 72),
  waves: forecast("waves", waves, 72),
  currents: forecast("currents", [0, -0.4], 72),
  windOutlook: forecast("windOutlook", wind, 180),
  waveOutlook: forecast("waveOutlook", waves, 180),
};
const oceanWithout = (...ids) =>
  oceanOf(...Object.entries(WEEK).flatMap(([id, frame]) => (ids.includes(id) ? [] : [frame])));

/** A 4 kt ebb from 09:00 to 15:00 and from 21:00 to 03:00, every day. */
const currents = {
  source: "Test currents",
  stationName: "The Narrows",
  events: Array.from({ length: 100 }, (_, index) => ({
    time: NOW - 45 * HOUR_MS + index * 3 * HOUR_MS,
    knots: [0, -4, 0, 3][index % 4],
  })),
};
const HEIGHTS = tidesWithHighAt(NOW + 26 * HOUR_MS);
const REQUEST = { ...openRequest("westport-wa", ["albacore"]), departure: NOW + DAY_MS };
const PLANNING = { now: NOW, tides: { ...HEIGHTS, currents }, boat: BOAT };
const planFor = (request, context = {}) =>
  planOn(oceanWithout(), request.portId, request.speciesIds, {
    ...PLANNING,
    request,
    marineReportAlong: async () => quietReport(NOW),
    ...context,
  });

let proposal;
beforeAll(async () => (proposal = await planFor(REQUEST, { isPro: false })));

async function ask(
  question,
  { tides = PLANNING.tides, report = quietReport(NOW), ...sources }: any = {},
) {
  const reply = askAboutTrip.reply.parse(
    await ANSWERERS[question.topic](questionSchema.parse(question), {
      ...PLANNING,
      request: REQUEST,
      units: DEFAULT_UNITS,
      surface: "sst",
      isPro: false,
      proposal,
      ocean: oceanWithout(),
      tidesFor: async () => tides,
      marineReportAlong: async () => report,
      draftPlan: async (request) => ({ text: "", plan: await planFor(request, { isPro: false }) }),
      ...sources,
    }),
  );
  const whole = JSON.stringify(reply).replace(/\u00a0/g, " ");
  expect(whole).not.toMatch(/\b(safe|open\b|undefined|NaN)/i);
  const { rows = [], cautions = [] } = JSON.parse(whole);
  return {
    ...reply,
    whole,
    rows: Object.fromEntries(rows.map(({ label, text }) => [label, text])),
    leads: cautions.map(({ lead }) => lead),
  };
}

describe("which day is best", () => {
  test("is one within the boat's limits, with every day listed and a tap that plans it", async () => {
    const { text, rows, suggestions, leads } = await ask({ topic: "days" });
    expect(text).toMatch(
      /^Sunday, Aug 15 leaves the most time to fish: 13 h. Thursday, Aug 19 \(less certain\) has lower seas/,
    );
    expect(Object.keys(rows)).toHaveLength(7);
    expect(rows["Monday, Aug 16"]).toMatch(/^Past your limits: wind 25 kt/);
    expect(rows["Thursday, Aug 19 · outlook"]).toMatch(/wind 8 kt.*seas 2 ft/);
    expect(suggestions.map(({ request }) => dayOf(request.departure))).toEqual([1, 5]);
    expect(leads).toEqual([]);
  });

  test.each([
    [[SATURDAY, SUNDAY], /^Sunday, Aug 15 leaves the most time to fish: \d+ h. This is for/],
    [[SATURDAY, MONDAY], /^No day leaves time on the grounds/],
    [[MONDAY], /^Monday, Aug 16 leaves no time/],
    [[THURSDAY, "2027-08-21"], /^Thursday, Aug 19 .* leaves \d+ h.*today to Friday, Aug 20.$/],
    [["2027-09-01"], /^My forecast runs from today to Friday, Aug 20.$/],
  ])("among %j", async (dates, text) => {
    expect((await ask({ topic: "days", dates })).text).toMatch(text);
  });

  test("is never one that lacks a forecast", async () => {
    const partly = await ask({ topic: "days" }, { ocean: oceanWithout("waveOutlook") });
    expect(partly.text).toMatch(/^Sunday, Aug 15 .* of those with a forecast/);
    const blind = await ask({ topic: "days" }, { ocean: oceanWithout("wind", "windOutlook") });
    expect(blind).toMatchObject({ text: expect.stringMatching(/^I can’t tell/), suggestions: [] });
  });
});

describe("the ebb", () => {
  test("is the trip's day's, with the hours in which it passes the boat's limit", async () => {
    const { text, rows, leads } = await ask({ topic: "ebb" });
    expect(text).toBe(
      "The ebb on the Grays Harbor bar runs from Sun 09:00 to 15:00, strongest at 12:00, at 4.0 kt. Avoid 10:00–14:00.",
    );
    expect(rows["Later ebb"]).toMatch(/^Sun 21:00 to 03:00/);
    expect(leads).toEqual(["Any ebb steepens the seas at the bar."]);
    const hardy = await ask(
      { topic: "ebb", dates: [MONDAY] },
      { boat: { ...BOAT, ebbLimitKt: 5 } },
    );
    expect(hardy).toMatchObject({ text: expect.stringMatching(/Mon 09:00.*4.0 kt.$/), leads });
  });

  test("with no trip, is the next one and not one that is over", async () => {
    const sources = {
      now: NOW + 14.9 * HOUR_MS,
      proposal: null,
      request: { ...REQUEST, departure: null },
    };
    expect((await ask({ topic: "ebb" }, sources)).text).toMatch(/from Sat 21:00/);
  });

  test("is labelled when estimated, and is not estimated away from a bar", async () => {
    expect((await ask({ topic: "ebb" }, { tides: HEIGHTS })).text).toMatch(
      /Sun 08:30 to 15:12, estimated from tide heights/,
    );
    const request = { ...REQUEST, portId: "tacoma-wa" };
    expect((await ask({ topic: "ebb" }, { request })).text).toMatch(
      /^The ebb at The Narrows.*4.0 kt.$/,
    );
    expect((await ask({ topic: "ebb" }, { request, tides: HEIGHTS })).text).not.toMatch(/\d/);
  });
});

test("the tide is the day's highs and lows", async () => {
  expect((await ask({ topic: "tide" })).rows).toEqual({
    "Sunday, Aug 15":
      "Low 01:48, 0.0 ft\nHigh 08:00, 8.2 ft\nLow 14:12, 0.0 ft\nHigh 20:24, 8.2 ft",
  });
});

test("the bar report has its age, and is set against the boat's length", async () => {
  const reportOf = (bar) => quietReport(NOW, { bar: { reportedAt: NOW - 2 * HOUR_MS, ...bar } });
  expect((await ask({ topic: "bar" }, { report: reportOf({}) })).text).toMatch(
    /2 h ago. No restrictions at that time.*ask them/,
  );
  const report = reportOf({ status: "restricted", restrictions: "Recreational: 30 feet" });
  expect((await ask({ topic: "bar" }, { report })).text).toContain(
    "That includes your 26 ft boat.",
  );
});

describe("why there", () => {
  test("gives Pro each factor's value", async () => {
    expect((await ask({ topic: "why" }, { isPro: true })).rows).toMatchObject({
      Temperature: expect.stringMatching(
        /^60.8 °F at the surface. Albacore favor [\d.]+–[\d.]+ °F.$/,
      ),
      "Nearest temperature break": "1.1 nm",
      Chlorophyll: "0.25 mg/m³",
      Depth: "200 fm",
    });
  });

  test.each(["albacore", "chinook", "halibut"])(
    "gives a free user no premium value for %s",
    async (speciesId) => {
      const stops = proposal.stops.map((stop) => ({ ...stop, speciesId }));
      const myWater = { [speciesId]: { temperature: { low: 1, high: 2 } } };
      const { rows, whole, leads } = await ask(
        { topic: "why" },
        { proposal: { ...proposal, stops }, myWater },
      );
      expect(Object.keys(rows).slice(0, -1)).toEqual(
        speciesId === "albacore" ? ["Temperature", "Depth"] : ["Depth"],
      );
      expect(whole).not.toMatch(/break|chlorophyll|current|My water/i);
      expect(leads).toEqual([]);
    },
  );

  test("takes a stop by its number", async () => {
    const { score, reason } = proposal.stops[1];
    expect((await ask({ topic: "why", stop: 2 })).text).toContain(
      `Stop 2 has FishScore ${score}. ${reason}`,
    );
    for (const stop of [0, -1, 9])
      expect((await ask({ topic: "why", stop })).text).toMatch(/^This trip has \d stops/);
  });
});

test("times and fuel are the card's, and need a proposal", async () => {
  const turn = formatClock(proposal.turnForHome.time, PACIFIC_ZONE);
  expect((await ask({ topic: "times" })).text).toContain(turn);
  expect((await ask({ topic: "run" })).text).toContain(
    `about ${Math.round(proposal.fuelL / 3.7854)} gal. A full tank has 159 gal`,
  );
  for (const topic of ["why", "times", "run"])
    expect((await ask({ topic }, { proposal: null })).suggestions).toEqual([
      { label: "Propose a trip", request: REQUEST },
    ]);
});

describe("another port", () => {
  test("is planned for the same fish, grounds and departure, with its own cautions", async () => {
    const request = { ...REQUEST, place: { name: "The Hump", lat: 46.3, lon: -124.6 } };
    const restricted = quietReport(NOW, { bar: { name: "Columbia River", status: "restricted" } });
    const { text, rows, leads, suggestions } = await ask(
      { topic: "compare" },
      {
        request,
        proposal: await planFor(request),
        draftPlan: async (asked) => ({
          plan: await planFor(asked, { marineReportAlong: async () => restricted }),
        }),
      },
    );
    expect(text).toMatch(
      /^On Sunday, Aug 15, .*Ilwaco has the shortest run(,| and) the most time to fish/,
    );
    expect(Object.keys(rows)).toEqual(["Westport to The Hump", "Ilwaco to The Hump"]);
    expect(leads).toContain("Ilwaco: Columbia River bar restricted.");
    expect(suggestions).toEqual([
      { label: "Plan from Ilwaco", request: { ...request, portId: "ilwaco-wa" } },
    ]);
  });

  test("does not lead by two minutes, and shares a caution that both have", async () => {
    const cautions = [{ level: "caution", lead: "Fog.", text: "Thick." }];
    const own = { ...proposal, cautions };
    const draftPlan = async () => ({ plan: { ...own, fishingMs: own.fishingMs + 120_000 } });
    expect(await ask({ topic: "compare" }, { proposal: own, draftPlan })).toMatchObject({
      text: expect.stringContaining("no port has a clear lead"),
      cautions: [{ lead: "Westport and Ilwaco: Fog.", text: "Thick." }],
    });
  });

  test("with no trip says why", async () => {
    const draftPlan = async () => ({ plan: null, text: "No water qualifies." });
    expect(await ask({ topic: "compare" }, { draftPlan })).toMatchObject({
      text: "On Sunday, Aug 15, I found a trip only from Westport.",
      rows: { Ilwaco: "No water qualifies." },
      suggestions: [],
    });
  });

  test("is offered for every port, and never behind the same bar", () => {
    expect(neighborPort(knownPort("ilwaco-wa")).bar).not.toBe(knownPort("ilwaco-wa").bar);
    expect(PORTS.filter((port) => neighborPort(port).id === port.id)).toEqual([]);
  });
});

const silent = (part) => ({ report: { ...quietReport(NOW), [part]: { status: "unavailable" } } });
test.each([
  ["days", /^Wind:/, { ocean: oceanWithout("wind") }],
  ["days", /^Wave outlook/, { ocean: oceanWithout("waveOutlook") }],
  ["days", /^Bar current/, { tides: null }],
  ["days", /^Current predictions/, { tides: HEIGHTS }],
  ["days", /^NWS alerts/, silent("alerts")],
  ["ebb", /^Current predictions/, { tides: HEIGHTS }],
  ["ebb", /^Tides/, { tides: null }],
  ["ebb", /^Waves/, { ocean: oceanWithout("waves") }],
  ["ebb", /^Bar report/, silent("bar")],
  ["tide", /^Tides/, { tides: null }],
  ["bar", /^Bar report/, silent("bar")],
  ["bar", /^Buoy/, {}],
  ["why", /^Temperature/, { ocean: oceanWithout("sst") }],
  ["why", /^Chlorophyll/, { ocean: oceanWithout("chlorophyll"), isPro: true }],
  [
    "compare",
    /^Ilwaco: Tides/,
    { draftPlan: async (asked) => ({ plan: await planFor(asked, { tides: null }) }) },
  ],
])("an answer about %s names the gap %s", async (topic, source, sources) => {
  const gaps = (await ask({ topic }, sources)).leads.filter((lead) =>
    lead.endsWith(": data unavailable."),
  );
  expect(gaps).toContainEqual(expect.stringMatching(source));
});

test.each(["days", "ebb", "tide", "compare"])(
  "an answer about %s survives a far-off date",
  async (topic) => {
    const draftPlan = async () => ({ plan: null, text: "Not that day." });
    for (const date of ["0001-01-01", "9999-12-31"])
      expect((await ask({ topic, dates: [date] }, { draftPlan })).suggestions).toEqual([]);
  },
);
