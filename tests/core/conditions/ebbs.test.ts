import { ebbBasis, ebbsIn, tidalCurrentAt } from "@core/conditions/tides";
import { METERS_PER_FOOT } from "@core/format/units";
import { HOUR_MS } from "@core/time";
import { tidesWithEbbAt } from "@tests/support/currents";
import fc from "fast-check";

const at = (hours) => Date.UTC(2027, 7, 14) + Math.round(hours * HOUR_MS);
const hoursOf = (span) =>
  span && [span.start, span.end].map((time) => Math.round((10 * (time - at(0))) / HOUR_MS) / 10);
const NOON = { start: at(12), end: at(12) };

function noonEbb(tides, swellFt, ebbLimitKt?) {
  const swellDuring = () => swellFt && swellFt * METERS_PER_FOOT;
  return ebbsIn(tides, NOON, { ebbLimitKt, swellDuring })[0];
}

test.each([
  ["a weak ebb in a low swell", 1.9, 3, undefined, null],
  ["a strong ebb in a low swell", 4, 4, undefined, [10, 14]],
  ["a weak ebb in a middling swell", 2, 6, undefined, [10, 14]],
  ["a weak ebb in a heavy swell", 1, 8, 8, [9, 15]],
  ["a weak ebb in an unknown swell", 1, null, 8, [9, 15]],
  ["a strong ebb within the boat's own limit", 4, 3, 4, null],
  ["any ebb for a boat whose limit is zero", 0.5, 1, 0, [9, 15]],
])("the part to avoid of %s", (_, speedKt, swellFt, limitKt, expected) => {
  const ebb = noonEbb(tidesWithEbbAt(at(12), speedKt), swellFt, limitKt);
  expect([hoursOf(ebb), ebb.peak]).toEqual([[9, 15], { time: at(12), speedKt }]);
  expect(hoursOf(ebb.avoid)).toEqual(expected);
});

test("a harder ebb, a higher swell or a lower limit never shortens the part to avoid", () => {
  const figure = fc.double({ min: 0.1, max: 6, noNaN: true });
  const avoidedMs = (speedKt, swellFt, limitKt) => {
    const { avoid } = noonEbb(tidesWithEbbAt(at(12), speedKt), swellFt, limitKt);
    return avoid ? avoid.end - avoid.start : 0;
  };
  fc.assert(
    fc.property(figure, figure, figure, figure, (speed, swell, limit, more) => {
      const before = avoidedMs(speed, swell, limit);
      expect(avoidedMs(speed + more, swell, limit)).toBeGreaterThanOrEqual(before);
      expect(avoidedMs(speed, swell + more, limit)).toBeGreaterThanOrEqual(before);
      expect(avoidedMs(speed, swell, limit + more)).toBeLessThanOrEqual(before);
    }),
  );
});

test("an ebb with two peaks and no slack between is one, and its lull is avoided too", () => {
  const speeds = [0, -4, -0.5, -4, 0];
  const events = speeds.map((knots, index) => ({ time: at(6 + 3 * index), knots }));
  const ebb = noonEbb({ extremes: [], currents: { events } }, 2);
  expect([hoursOf(ebb), hoursOf(ebb.avoid)]).toEqual([
    [6, 18],
    [7, 17],
  ]);
});

test("without currents for the time, the whole ebb is estimated from the heights", () => {
  const tides = tidesWithEbbAt(at(12), 1);
  const ended = { ...tides.currents, events: tides.currents.events.slice(0, 8) };
  for (const currents of [undefined, ended]) {
    const ebb = noonEbb({ ...tides, currents }, 1);
    expect([hoursOf(ebb.avoid), ebb.peak]).toEqual([[8.5, 15.2], null]);
    expect(ebbBasis({ ...tides, currents }, NOON)).toBe("heights");
  }
  expect(tidalCurrentAt(ended, at(12))).toBeNull();
});
