import { distanceNm, nearestOf, travel } from "@core/geo";
import { REGIONS } from "@core/geo/regions";
import {
  fadeOf,
  lightningOutlook,
  loadWatches,
  MAX_STRIKES_IN_VIEW,
  recentStrikes,
  strikesInView,
} from "@core/ocean/storms";
import { packFeatures } from "@core/ocean/tiles";
import { MINUTE_MS } from "@core/time";
import { NOW, oceanOf } from "@tests/support/ocean";
import fc from "fast-check";

const BOAT = { lat: 46.5, lon: -125.5 };
const VIEW = { bounds: { south: 44, west: -127, north: 48, east: -124 }, width: 390, height: 780 };

const ago = (minutes) => NOW - minutes * MINUTE_MS;
const strikeAt = (bearing, nm, minutes = 1) => ({
  ...travel(BOAT, bearing, nm),
  time: ago(minutes),
});
const watchOf = ({ bounds }, start = 32, end = 2) => ({
  bounds,
  source: "Test",
  watched: { start: ago(start), end: ago(end) },
  strikes: [],
});

function outlook({ from = BOAT, nearest = null, ...lookout }: any = {}) {
  const watches = REGIONS.map((region) => watchOf(region));
  return lightningOutlook(from, nearest, {
    watches,
    servedIds: null,
    now: NOW,
    isOnline: true,
    ...lookout,
  });
}

describe("strikes", () => {
  test("fade in four steps and go after 30 minutes", () => {
    const strikes = [-0.4, 0, 5, 6, 10, 11, 20, 21, 30, 30.1].map((minutes) =>
      strikeAt(0, 5, minutes),
    );
    expect(recentStrikes(strikes, NOW).map((strike) => fadeOf(strike, NOW))).toEqual([
      0, 0, 0, 1, 1, 2, 2, 3, 3,
    ]);
  });

  test("the nearest is nearest in miles, not in degrees", () => {
    const strike = fc
      .tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: 100 }))
      .map(([bearing, nm]) => strikeAt(bearing, nm));
    const isNearest = fc.property(fc.array(strike, { minLength: 1 }), (strikes) => {
      const least = Math.min(...strikes.map((one) => distanceNm(BOAT, one)));
      expect(distanceNm(BOAT, nearestOf(strikes, BOAT))).toBeLessThan(1.015 * least);
    });
    fc.assert(isNearest, { seed: 5 });
    expect(nearestOf([], BOAT)).toBeNull();
  });

  test("the newest stands for those under it, and those out of view are left out", () => {
    const [newest, ...older] = [2, 9, 25].map((minutes) => strikeAt(90, 20, minutes));
    expect(strikesInView([older[0], newest, older[1], strikeAt(180, 300)], VIEW)).toEqual([newest]);
  });

  test("50,000 become a few markers, and a lone old one far from the rest still shows", () => {
    const storm = Array.from({ length: 50_000 }, (_, index) => ({
      lat: 46 + (index % 250) / 130,
      lon: -126.9 + index / 18_000,
      time: ago(index % 10),
    }));
    const lone = { lat: 44.3, lon: -125, time: ago(29) };
    const drawn = strikesInView([lone, ...storm], VIEW);
    expect(drawn.length).toBeLessThanOrEqual(MAX_STRIKES_IN_VIEW);
    expect(drawn.length).toBeGreaterThan(MAX_STRIKES_IN_VIEW / 5);
    expect(drawn).toContain(lone);
  });
});

describe("the outlook", () => {
  test("is quiet when a whole, fresh watch saw nothing near", () => {
    expect(outlook()).toEqual({ kind: "quiet", nearest: null, rangeNm: 100 });
    const nearest = strikeAt(180, 150);
    expect(outlook({ nearest })).toEqual({ kind: "quiet", nearest, rangeNm: 100 });
  });

  test("gives a strike within 100 nm", () => {
    const nearest = strikeAt(40, 99);
    expect(outlook({ nearest })).toEqual({ kind: "strike", nearest, blindness: null });
  });

  describe.each([
    ["with no signal", { isOnline: false }, { cause: "offline" }],
    ["with no report", { watches: [watchOf(REGIONS[1])] }, { cause: "unreported" }],
    [
      "with an old report",
      { watches: [watchOf(REGIONS[0], 41, 11)] },
      { cause: "stale", ageMs: 11 * MINUTE_MS },
    ],
    [
      "after a gap in the watch",
      { watches: [watchOf(REGIONS[0], 14, 2)] },
      { cause: "interrupted", watchedMs: 12 * MINUTE_MS },
    ],
  ])("%s", (_name, lookout, blindness) => {
    test("is never quiet", () => {
      expect(outlook(lookout)).toEqual({ kind: "unknown", blindness });
    });

    test("still gives a strike that is known", () => {
      const nearest = strikeAt(40, 8, 12);
      expect(outlook({ ...lookout, nearest })).toEqual({ kind: "strike", nearest, blindness });
    });
  });

  test.each([
    ["outside the regions", { from: { lat: 32, lon: -65 } }, "outside"],

    ["in Alaska", { from: { lat: 57, lon: -136 } }, "unreached"],
    ["in Alaska with no signal", { from: { lat: 57, lon: -136 }, isOnline: false }, "unreached"],
    ["in a region that is not served", { servedIds: ["gulf"] }, "unserved"],
  ])("is unwatched %s, whatever reports there are", (_, lookout, cause) => {
    const blindness = { cause: "unwatched", absence: { cause } };
    expect(outlook(lookout)).toMatchObject({ kind: "unknown", blindness });
  });

  test("is unknown at the very edge of the watch", () => {
    for (const from of [
      { lat: 46, lon: -129.9 },
      { lat: 49.9, lon: -128 },
    ])
      expect(outlook({ from })).toEqual({ kind: "unknown", blindness: { cause: "edge" } });
  });

  test("claims quiet only as far as the watch reaches", () => {
    expect(outlook({ from: { lat: 28.6, lon: -119 } })).toMatchObject({ rangeNm: 25 });
    const from = { lat: 41, lon: -124.6 };
    expect(outlook({ from })).toMatchObject({ rangeNm: 75 });
    expect(outlook({ from, watches: [watchOf(REGIONS[0])] })).toMatchObject({ rangeNm: 50 });
  });
});

test("each region gives its newest report, and an older one never stands in for it", async () => {
  const [older, newer] = [6, 2].map((end) => {
    const { watched } = watchOf(REGIONS[0], end + 30, end);
    const label = { regionId: "pnw", source: "Test", sourceTime: watched.end };
    return packFeatures({ ...label, layerId: "lightning" }, { watched, strikes: [] });
  });
  const ocean = oceanOf(older, newer);
  expect(await loadWatches(ocean, REGIONS)).toEqual([watchOf(REGIONS[0])]);
  expect(await loadWatches({ ...ocean, loadTiles: oceanOf(older).loadTiles }, REGIONS)).toEqual([]);
});
