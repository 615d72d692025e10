import { REGIONS } from "@core/geo/regions";
import { DAY_MS, HOUR_MS } from "@core/time";
import { ingestFeed } from "@functions/ingest";
import { openFeedStore } from "@functions/ingest/feedStore";
import { NOW } from "@tests/support/ocean";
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
