import { composeReport, factsByName, faultsOf, MAX_SECTION_LENGTH } from "@core/trips/report";
import { draftSaying, sheetWith } from "@tests/support/reporting";
import { array, assert, constantFrom, oneof, property, string } from "fast-check";

let sheet;
beforeAll(async () => (sheet = await sheetWith({ layers: { chlorophyll: null } })));

const faultsIn = (text) => faultsOf({ ...draftSaying("Go."), whereToWork: text }, sheet);

const REJECTED = {
  "figure or symbol of its own": [
    "Wind near 12.",
    "Wind near １２.",
    "Wind near ١٢.",
    "Wind near १२.",
    "Wind near 十二.",
    "Seas drop by ½.",
    "Turn at Ⅻ.",
    "Run 🔟 out.",
    "Seas drop by &half;.",
    "Wind near tw\u200benty.",
    "Wind near tw\u0435nty.",
    "Wind near tw**en**ty.",
    "1. Leave early",
    "See [the forecast](example.test).",
    "![chart](example.test)",
    "> Turn for home at dusk.",
    "Expect {wind start} or {{wind_start}}.",
  ],
  "spells out a number": [
    "Wind near twelve.",
    "Gusts to Twenty-five.",
    "Gusts to twentyfive.",
    "Water in the low sixties.",
    "Wind in the teens.",
    "Bring a dozen lures.",
    "Burn half the tank.",
    "Keep a third in reserve.",
    "Seas will double.",
    "Head in by noon.",
    "Head in at fourish.",
  ],
  "Roman numeral": ["Expect force VII."],
  "measure of its own": ["Seas drop a foot.", "Stay an hour.", "Wind of {stop1_score} knots."],
  "safe or open": [
    "It is safe to go.",
    "You can cross SAFELY.",
    "It is not unsafe.",
    "The bar is open.",
    "The area has reopened to halibut.",
    "The bar is passable.",
    "Halibut are in season.",
    "You are good to go.",
    "There is no real danger.",
    "Nothing to worry about.",
    "The bar shouldn't be a problem.",
    "There are no small craft advisories.",
    "A risk-free run.",
  ],
  "unknown placeholder": ["Try {secret}.", "Try {constructor}.", "It is {chlorophyll}."],
  "joins something": [
    "Depth {depth}{depth}.",
    "Depth {depth}.{depth}",
    "Water -{surface}.",
    "Water minus {surface}.",
    "Run {run_home}k.",
  ],
  "missing data": ["Wind: data unavailable."],
  "web address": ["See https://example.test", "See www.example.test"],
  "is empty": [" \n"],
  "is over": ["Go. ".repeat(MAX_SECTION_LENGTH)],
};

test.each(Object.entries(REJECTED))("a draft is rejected: %s", (fault, texts) => {
  expect(texts.filter((text) => !faultsIn(text).join().includes(fault))).toEqual([]);
});

test.each([
  "Wind starts at {wind_start} and builds to {wind_peak}, so expect a wetter ride home.",
  "Fish often feed at first light; tend the lines, and leave no stone unturned.",
  "- {stop1}. {stop1_reason}\n- {stop2}: try it second (arrive {stop2_arrival}).",
  "Someone should watch the quartering sea—it’s the worst hour, and the risk is real.",
  "Work the foot of the slope with a heavier weight. Heed the Small Craft Advisory!",
])("ordinary prose passes: %s", (text) => expect(faultsIn(text)).toEqual([]));

test("a summary cannot cite a premium fact", async () => {
  expect(faultsOf({ conditions: "It is {salinity}." }, await sheetWith({ full: false }))).toEqual([
    "conditions cites an unknown placeholder: {salinity}",
  ]);
});

test("whatever passes holds no number but the sheet's", () => {
  const numbersIn = (text) => text.replaceAll("*", "").match(/[-−]?\p{N}+([.,:]\p{N}+)*/gu) ?? [];
  const facts = [...factsByName(sheet).values()];
  const fetched = new Set(facts.flatMap(({ value }) => numbersIn(value)));
  const piece = oneof(
    { weight: 4, arbitrary: constantFrom(...facts.map(({ name }) => `{${name}}`)) },
    { weight: 8, arbitrary: constantFrom(" ", " ", " and ", ".", ",", ":", "-", "\n", "- ") },
    { weight: 1, arbitrary: constantFrom("7", "{", "}", "−", "*") },
    { weight: 1, arbitrary: string({ unit: "grapheme", maxLength: 2 }) },
  );
  let checked = 0;
  assert(
    property(array(piece, { minLength: 2, maxLength: 7 }), (pieces) => {
      const text = pieces.join("");
      if (faultsIn(text).length > 0) return;
      const numbers = numbersIn(composeReport(draftSaying(text), sheet).sections.whereToWork);
      checked += numbers.length;
      expect(numbers.filter((number) => !fetched.has(number))).toEqual([]);
    }),
    { seed: 7, numRuns: 3000 },
  );
  expect(checked).toBeGreaterThan(300);
});
