import { bundledLegalAreas } from "@core/chart";
import { DAY_MS, formatDayAndClock, HOUR_MS, PACIFIC_ZONE } from "@core/time";
import {
  knownPort,
  openRequest,
  parseYesOrNo,
  pickMentionedWaypoints,
  tripRequestSchema,
} from "@core/trips/planner";
import { tripIntentScript } from "@dev/model/tripIntent";
import { describeNoPlan, objectionTo, objectionToLine } from "@functions/trips/replies";
import { objectionToSpecies } from "@functions/trips/targets";
import { understand } from "@functions/trips/understand";
import { PROVIDER_NAMES, startModelProvider } from "@tests/support/modelProvider";

/** Friday at 20:00 in Westport. */
const NOW = Date.UTC(2027, 7, 14, 3);
const START = openRequest("westport-wa", ["coho"]);
const LEGAL = bundledLegalAreas();
const INSIDE_40 = { fathoms: 40, side: "inside" } as const;
const WAYPOINTS = [
  { name: "Dad’s Halibut Hole", lat: 46.8, lon: -124.7 },
  { name: "Wreck", lat: 46.9, lon: -124.3 },
  { name: "Wreck", lat: 47, lon: -124.4 },
  { name: "Guide Canyon", lat: 46.6, lon: -124.8 },
];
const NO_CHANGE = {
  question: null,
  species: null,
  port: null,
  place: null,
  date: null,
  time: null,
  distance: null,
  withinNm: null,
  mayCrossBorder: null,
  lineSide: null,
  lineFathoms: null,
  unclear: null,
};

const OTHER_WAYPOINTS = Array.from({ length: 2000 }, (_, index) => ({
  name: `${["Halibut", "Lingcod", "Tuna"][index % 3]} mark ${index}`,
  lat: 46.9,
  lon: -124.25,
}));
const mentionedIn = (message) =>
  pickMentionedWaypoints(message, [...OTHER_WAYPOINTS, ...WAYPOINTS], knownPort(START.portId));

let provider;
beforeAll(async () => (provider = await startModelProvider()));
beforeEach(() => provider.play(tripIntentScript.answer));
afterAll(() => provider.close());

/** Says each message in turn, and returns where the last one leaves things. */
async function chat(messages, { via = "anthropic", now = NOW, ...parts }: any = {}) {
  let result: any = { request: START };
  for (const message of [messages].flat()) {
    result = await understand(
      { request: result.request, message, earlier: [], lastDestination: null, ...parts },
      { model: provider.model(via), now, loadWaypoints: async () => mentionedIn(message) },
    );
    tripRequestSchema.parse(result.request);
  }
  const { request, reply, question } = result;
  return {
    ...request,
    leaves: request.departure && formatDayAndClock(request.departure, PACIFIC_ZONE),
    question,
    asks: reply?.text,
    offers: reply?.suggestions.map(({ label }) => label),
    suggestions: reply?.suggestions,
  };
}

test.each(PROVIDER_NAMES)("words reach %s as data, and come back as a request", async (via) => {
  const message = "tuna out of Newport tomorrow at 5";
  expect(await chat(message, { via })).toMatchObject({
    speciesIds: ["albacore"],
    portId: "newport-or",
    leaves: "Sat 05:00",
    asks: undefined,
  });
  const [{ instructions, input, body }] = provider.requests;
  expect(input).toMatchObject({ message, now: { weekday: "Friday", time: "20:00" } });
  expect(instructions).not.toContain("Newport");
  expect(JSON.stringify(body)).not.toContain("Wreck");
});

test.each([
  ["halibut at the chicken ranch", "Chicken Ranch", 44.45],
  ["lings at the ROCK PILE", "Stonewall Bank", 44.5],
  ["salmon at la perouse bank", "La Pérouse Bank", 48.6667],
  ["tuna near quinault", "Quinault Canyon", 47.35],
  ["lingcod at dad's halibut hole", "Dad’s Halibut Hole", 46.8],
  ["tuna at guide canyon", "Guide Canyon", 46.6],
  ["coho at 46 54.3N 124 45.2W", null, 46.905],
  ["coho at 46 54.3 x 124 45.2", null, 46.905],
  ["46.905, -124.753", null, 46.905],
])("%j resolves to %s", async (message, name, lat) => {
  const { place, asks } = await chat(message);
  expect([place.name, place.lat, asks]).toEqual([name, expect.closeTo(lat, 4), undefined]);
});

test.each([
  [["tuna tomorrow at 5", "make it Sunday"], { speciesIds: ["albacore"], leaves: "Sun 05:00" }],
  [["tuna on Sunday", "at 6:30"], { leaves: "Sun 06:30" }],
  [["tuna at 5"], { leaves: "Sat 05:00" }],
  [["tuna tomorrow", "Monday"], { leaves: "Mon 05:45" }],
  [["leave now"], { leaves: "Fri 20:00" }],
  [["halibut and lingcod"], { speciesIds: ["halibut", "lingcod"] }],
  [["salmon at Ilwaco"], { speciesIds: ["chinook", "coho"], portId: "ilwaco-wa", place: null }],
  [["salmon at Astoria"], { portId: "astoria-or", place: null }],
  [
    ["halibut at grays canyon", "add lingcod"],
    { speciesIds: ["halibut", "lingcod"], place: { name: "Grays Canyon" } },
  ],
  [["tuna at grays canyon", "lingcod instead"], { speciesIds: ["lingcod"], place: null }],
  [["tuna at grays canyon", "from Brookings"], { portId: "brookings-or", place: null }],
  [["halibut at the ranch", "Newport"], { portId: "newport-or", place: { name: "Chicken Ranch" } }],
  [["tuna within 500 miles"], { range: { fromNm: 0, toNm: 100 } }],
  [["halibut from Neah Bay, include Canada"], { mayCrossBorder: true }],
  [["lings out of Newport, stay inside the 40 fathom line"], { lineLimit: INSIDE_40, place: null }],
  [["inside 40 fm", "make it Sunday", "within 10 miles"], { lineLimit: INSIDE_40 }],
  [["inside 40 fm", "outside it instead"], { lineLimit: { fathoms: 40, side: "outside" } }],
  [["inside 40 fm", "any depth"], { lineLimit: null }],
  [["inside 40 fm", "tuna instead"], { lineLimit: null }],
  [["inside 40 fm", "from Brookings"], { lineLimit: null }],
])("%j", async (messages, expected) => {
  expect(await chat(messages)).toMatchObject({ ...expected, asks: undefined });
});

test("an app that knows no fathom lines is never sent one", async () => {
  const { lineLimit: _, ...request } = START;
  expect(await chat("tuna out of Newport", { request })).not.toHaveProperty("lineLimit");
  const answer = await chat("inside 40 fm", { request });
  expect(answer).not.toHaveProperty("lineLimit");
  expect(answer.asks).toMatch(/^Update Blueseam/);
});

test("half a limit, or a line that is not held, gets a question", async () => {
  expect((await chat("stay inside it")).asks).toMatch(/^Which fathom line/);
  const request = { ...START, lineLimit: INSIDE_40 };
  expect(objectionToLine(request, LEGAL)).toMatchObject({
    text: expect.stringMatching(/^I hold no legal 40 fm line off Westport/),
    suggestions: [{ label: "Inside the 30 fm line" }, { label: "Any depth" }],
  });
  expect(objectionToLine({ ...request, portId: "newport-or" }, LEGAL)).toBeNull();
});

test("closer and farther are measured from the last proposal", async () => {
  const lastDestination = { lat: 46.915, lon: -125.19 };
  expect((await chat("closer", { lastDestination })).range.toNm).toBeCloseTo(30, 0);
  expect((await chat("farther out", { lastDestination })).range.fromNm).toBeCloseTo(50, 0);
});

test("a model that repeats the whole request changes only what is new", async () => {
  const repeated = { species: ["albacore"], port: "Westport", place: "Grays Canyon" };
  provider.play(tripIntentScript.answer, { ...NO_CHANGE, ...repeated, date: "2027-08-15" });
  expect(await chat(["tuna at grays canyon", "make it Sunday"])).toMatchObject({
    place: { name: "Grays Canyon" },
    leaves: "Sun 05:45",
    asks: undefined,
  });
});

test("the hour holds across a change of the clocks", async () => {
  const now = Date.UTC(2027, 10, 5, 20);
  expect((await chat(["tomorrow at 5", "make it Sunday"], { now })).leaves).toBe("Sun 05:00");
});

test.each([
  ["halibut at the chiken ranch", /Which place/, [/^Chicken Ranch/]],
  ["lingcod at the wreck", /Which place/, [/^Wreck · 8.0 nm/, /^Wreck · 13 nm/]],
  ["tuna at Lemuria", /can’t find that place/, [/^Best water off Westport/]],
  ["tuna out of Xanadu", /not on my chart/, []],
  ["coho at 46 54.3N", /half a position/, [/^Best water/]],
  ["coho at 46.10 x 125.30", /minutes, or decimals/, [/^46°10.00′N 125°30.00′W/, /^46°06.00′N/]],
  ["marlin tomorrow", /What are you fishing for/, [/Albacore/, /Coho/, /Chinook/]],
  ["salmon, halibut and tuna", /up to 3/, [/Albacore/, /Coho/, /Chinook/]],
  ["is it safe?", /your call as skipper/, []],
  ["what lures are working?", /^I can’t answer that. I can tell you which day/, []],
  ["lingcod at dads halibut hoel", /Which place/, [/^Dad’s Halibut Hole/]],
  ["write me a poem about the sea and sky", /I plan fishing trips/, []],
])("%j gets a question", async (message, asks, offers) => {
  expect(await chat(message)).toMatchObject({
    place: null,
    asks: expect.stringMatching(asks),
    offers: offers.map((offer) => expect.stringMatching(offer)),
  });
});

test.each([
  ["tuna out of Ilwaco", ["albacore"]],
  ["tuna out of San Diego", ["bluefin"]],
  ["tuna out of Hatteras", ["yellowfin"]],
  [["tuna", "tuna out of Montauk"], ["bluefin"]],
  [["bigeye out of Montauk", "tuna tomorrow"], ["bigeye"]],
  ["marlin out of San Diego", ["stripedMarlin"]],
  ["marlin out of Montauk", ["whiteMarlin"]],
  ["blue marlin and dolphin out of Hatteras", ["blueMarlin", "dorado"]],
  ["sea bass out of Montauk", ["blackSeaBass"]],
  ["sea bass out of Ilwaco", ["rockfish"]],
  ["bottomfish out of Montauk", ["blackSeaBass", "cod"]],
  ["out of Sitka", ["coho"]],
  ["out of Hatteras", ["dorado"]],
])("%j means %j", async (messages, speciesIds) => {
  expect(await chat(messages)).toMatchObject({ speciesIds, asks: undefined });
});

test("a fish that a port lacks gets the port's own as choices", async () => {
  const offers = ["Dolphin", "Yellowfin", "Wahoo"];
  expect(await chat("salmon out of Hatteras")).toMatchObject({ portId: "hatteras-nc", offers });
  const { text, suggestions } = objectionToSpecies(openRequest("hatteras-nc", ["halibut"]));
  expect(text).toMatch(/^I have no score for halibut off Hatteras\./);
  expect(suggestions.map(({ label }) => label)).toEqual(offers);
  expect(objectionToSpecies(START)).toBeNull();
});

describe("a question", () => {
  const asking = (question, parts = {}) => {
    const whole = { topic: "ebb", ports: [], dates: [], stop: null, ...question };
    provider.play({ ...NO_CHANGE, ...parts, question: whole });
  };

  test.each([
    [
      "which day is best for tuna at grays canyon?",
      { question: { topic: "days" }, speciesIds: ["albacore"], place: { name: "Grays Canyon" } },
    ],
    [
      "when is the ebb at Ilwaco on Sunday?",
      { question: { topic: "ebb", dates: ["2027-08-15"] }, portId: "ilwaco-wa", departure: null },
    ],
    ["why stop 2?", { question: { topic: "why", stop: 2 } }],
    [
      "how does Ilwaco compare?",
      { question: { comparedPortIds: ["westport-wa", "ilwaco-wa"] }, portId: "westport-wa" },
    ],
    ["Newport vs Ilwaco", { question: { comparedPortIds: ["newport-or", "ilwaco-wa"] } }],
  ])("%j has its subjects", async (message, expected) => {
    expect(await chat(message)).toMatchObject({ ...expected, asks: undefined });
  });

  test("that cannot be answered changes nothing", async () => {
    expect(await chat("is halibut open on Sunday?")).toMatchObject({
      ...START,
      asks: expect.stringMatching(/^I can’t answer that/),
    });
  });

  test("with an unclear subject changes nothing, and each choice asks it again", async () => {
    asking({ topic: "days" }, { species: ["lingcod"], place: "the wreck" });
    const aboutPlace = await chat("best day for lingcod at the wreck");
    expect(aboutPlace).toMatchObject({
      ...START,
      question: undefined,
      asks: "Which place do you mean?",
    });
    expect(aboutPlace.suggestions[0]).toMatchObject({
      question: { topic: "days" },
      request: { speciesIds: ["lingcod"], place: { name: "Wreck" } },
    });

    asking({ topic: "compare", ports: ["Port"] }, { species: ["halibut"] });
    const aboutPort = await chat("how does Port compare for halibut");
    expect(aboutPort).toMatchObject({ ...START, asks: "Which port do you mean?" });
    expect(aboutPort.suggestions[0].question.comparedPortIds).toEqual([
      "westport-wa",
      expect.stringMatching(/^port/),
    ]);
  });

  test.each([
    [{ ports: ["Xanadu"] }, /not on my chart/],
    [{ topic: "compare", ports: ["Ilwaco", "Newport", "La Push", "Astoria"] }, /up to 3 ports/],
  ])("about %j is turned back", async (question, asks) => {
    asking(question);
    expect(await chat("well?")).toMatchObject({ ...START, asks: expect.stringMatching(asks) });
  });
});

test.each([
  [{ place: "46.5, -125.5" }, /can’t find/],
  [{ place: "Grays Canyon" }, /can’t find/],
  [{ date: "9999-01-01" }, /What day/],
])("a model that makes up %j is not followed", async (intent, asks) => {
  provider.play({ ...NO_CHANGE, ...intent });
  expect(await chat("somewhere good")).toMatchObject({
    ...START,
    asks: expect.stringMatching(asks),
  });
});

test.each([
  [{ departure: NOW - 2 * HOUR_MS }, /Fri 18:00 has passed/, "Next first light"],
  [{ departure: NOW + 8 * DAY_MS }, /up to 7 days/, "Next first light"],
  [{ place: { lat: 47.4, lon: -123.9, name: null } }, /is on land/, "Best water off Westport"],
  [{ place: { lat: 44.45, lon: -124.7, name: "Ranch" } }, /150 nm from Westport/, "From Newport"],
])("%j is objected to, with a way on", (parts, text, label) => {
  const objection = objectionTo({ ...START, ...parts }, NOW);
  expect(objection.text).toMatch(text);
  expect(objection.suggestions[0].label).toBe(label);
  expect(objectionTo(objection.suggestions[0].request, NOW)).toBeNull();
});

test("no water, and no data, are each said plainly", () => {
  expect(describeNoPlan({ cause: "no water", searchedNm: 25 }, START, LEGAL)).toMatchObject({
    text: "No water within 25 nm of Westport qualifies for coho.",
    suggestions: [{ label: "Look out to 50 nm" }, { label: "Try rockfish" }],
  });
  const offTheBorder = { ...START, portId: "san-diego-ca" };
  expect(
    describeNoPlan({ cause: "no water", searchedNm: 25 }, offTheBorder, LEGAL).suggestions[1],
  ).toMatchObject({ label: "Include Mexican waters", request: { mayCrossBorder: true } });
  expect(describeNoPlan({ cause: "no data", searchedNm: 25 }, START, LEGAL).text).toMatch(
    /^There is too little data within 25 nm/,
  );
});

test("a place out of reach by water gets the nearer ports", () => {
  const request = { ...START, place: { name: "Hein Bank", lat: 48.35, lon: -123.04 } };
  const { text, suggestions } = describeNoPlan(
    { cause: "no route", searchedNm: 4 },
    request,
    LEGAL,
  );
  expect(text).toMatch(/^Hein Bank is too far from Westport by water.*130 nm. Which port/);
  expect(suggestions.map(({ label }) => label)).toContain("From Port Angeles");
});

test.each([
  [
    "yes",
    [
      "yes",
      "Yes!",
      " YEP ",
      "ok, chart it",
      "yes please",
      "Let’s do it",
      "sounds good, thanks",
      "👍",
    ],
  ],
  ["no", ["no", "No thanks", "nope, cancel that", "don’t chart it", "never mind"]],
  [null, ["ok?", "yes but closer", "no, make it Sunday", "yeah no", "north", "thanks", "is it ok"]],
])("a typed answer of %s is read as that", (answer, messages) => {
  expect(messages.map(parseYesOrNo)).toEqual(messages.map(() => answer));
});

test("a new hour keeps the day of the proposal on screen, which the model is told", async () => {
  // Just after first light, so that the proposal is for the next morning.
  const now = Date.parse("2027-08-14T06:15-07:00");
  const lastDeparture = Date.parse("2027-08-15T09:15-07:00");
  expect((await chat("at 6:45", { now, lastDeparture })).leaves).toBe("Sun 06:45");
  expect(provider.requests.at(-1).input.current.departure).toBe("2027-08-15 09:15");
});
