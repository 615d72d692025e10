import { REGIONS } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { DAY_MS, HOUR_MS } from "@core/time";
import { ingestFeed } from "@functions/ingest";
import { openFeedStore } from "@functions/ingest/feedStore";
import { packProduct } from "@functions/ingest/products";
import { currentFrames } from "@functions/ingest/retention";
import { NOW, oceanOf } from "@tests/support/ocean";
import { feedOf, productOf } from "@tests/support/products";

jest.mock("@functions/ingest/feedStore");

test("an empty pass rests for 12 hours, unless it is its source's newest", async () => {
  const add = jest.fn();
  jest.mocked(openFeedStore).mockResolvedValue({ products: () => [], add, tidy: jest.fn() } as any);
  const [newest, earlier] = [NOW, NOW - DAY_MS].map((time) =>
    productOf("chlorophyll", time, [NaN]),
  );
  const platform: any = { clock: { now: () => NOW } };
  const outcome = await ingestFeed(platform, feedOf("test", newest, earlier), REGIONS[0]);
  expect(outcome).toEqual({ stored: [], failures: [] });
  expect(add.mock.calls).toMatchObject([[{ key: earlier.key, expiresAt: NOW + 12 * HOUR_MS }, []]]);
});

describe("a pass that shows nothing in the region", () => {
  const [region] = REGIONS;
  const { south } = region.bounds;
  const bounds = { ...widenRegion(region).bounds, north: south + 1, west: -127, east: -126 };
  const pass = (layerId, days, valueAt) =>
    productOf(layerId, NOW - days * DAY_MS, [valueAt], { bounds });
  const inMargin = ({ lat, lon }) => (lat < south - 0.1 ? -lon / 10 : NaN);
  const clear = ({ lon }) => -lon / 10;

  /** The times of the passes in a layer's listed mosaic, once these products have been stored in turn. */
  async function passesAfter(layerId, ...products) {
    let held = [];
    for (const product of products) {
      const to = { regionId: region.id, held: oceanOf(...held), now: NOW };
      const all = [...(await packProduct(product, to)), ...held];
      const listed = currentFrames(
        all.map(({ frame }) => frame),
        NOW,
      );
      held = all.filter(({ frame }) => listed.includes(frame));
    }
    const mosaic = held.find(({ frame }) => frame.form === "mosaic" && frame.layerId === layerId);
    return mosaic?.frame.passes.map(({ time }) => time);
  }

  test.each(["sst", "chlorophyll"])(
    "does not hide the clear day before it: %s",
    async (layerId) => {
      const passes = [pass(layerId, 0, inMargin), pass(layerId, 1, clear)];
      expect(await passesAfter(layerId, ...passes)).toEqual([NOW - DAY_MS]);
    },
  );

  test("may follow another", async () => {
    const passes = [pass("sst", 0, inMargin), pass("sst", 1, inMargin), pass("sst", 2, clear)];
    expect(await passesAfter("sst", ...passes)).toEqual([NOW - 2 * DAY_MS]);
  });

  test("does not hide that day's distances to breaks, if it is too cloudy to give any", async () => {
    const oneHole = ({ lat, lon }) =>
      Math.hypot(lat - south - 0.5, lon + 126.5) < 0.03 ? 12 : NaN;
    const passes = [pass("sst", 0, oneHole), pass("sst", 1, clear)];
    expect(await passesAfter("breakDistance", ...passes)).toEqual([NOW - DAY_MS]);
  });
});
