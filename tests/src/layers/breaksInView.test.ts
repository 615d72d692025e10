import { breaksInView, MAX_BREAKS_IN_VIEW } from "@/layers/breaksInView";
import { HOUR_MS } from "@core/time";
import { NOW, TEST_BOUNDS } from "@tests/support/ocean";

const VIEWPORT = { bounds: TEST_BOUNDS, width: 390, height: 760 };

const line = ({ lon = -125, strength = 0.5, hoursAgo = 5 } = {}) => ({
  points: Array.from({ length: 20 }, (_, step) => ({ lat: 46.5 + step / 50, lon })),
  strength,
  time: NOW - hoursAgo * HOUR_MS,
});

test("only lines in view and under 72 h old are drawn, with no needless points", () => {
  const lines = [line({ hoursAgo: 71 }), line({ hoursAgo: 73 }), line({ lon: -128 })];
  const ends = [46.5, 46.88].map((lat) => ({
    lat: expect.closeTo(lat),
    lon: expect.closeTo(-125),
  }));
  expect(breaksInView(lines, VIEWPORT, NOW)).toEqual([{ ...lines[0], points: ends }]);
});

test("a crowded view keeps the strongest", () => {
  const lines = Array.from({ length: 200 }, (_, index) => line({ strength: index / 200 }));
  const strengths = breaksInView(lines, VIEWPORT, NOW).map(({ strength }) => strength);
  expect(strengths).toHaveLength(MAX_BREAKS_IN_VIEW);
  expect(Math.min(...strengths)).toBe((200 - MAX_BREAKS_IN_VIEW) / 200);
});
