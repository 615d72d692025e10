import { FIELDS, isOutlookLayer } from "@core/ocean/layers";
import { forecastWindow, openSampler, weekWindow } from "@core/ocean/sampling";
import { DAY_MS, hoursIn } from "@core/time";
import { keysOf } from "@core/util/collections";
import { ingestFeed } from "@functions/ingest";
import { openOcean } from "@functions/tiles/ocean";
import { hosts, NOW, realFeeds, REGION, status, UNDER_CLOUD } from "@tests/support/feeds/harness";
import { TRUTH } from "@tests/support/feeds/world";
import { emptyPlatform, settableClock } from "@tests/support/stack";

jest.mock("firebase-functions/logger");

const ON_THE_SLOPE = { lat: 46.51, lon: -124.51 };

it("fills every field from the feeds, and keeps it through an outage until it ages out", async () => {
  const clock = settableClock(NOW);
  const platform = emptyPlatform(clock);
  const fields = keysOf(FIELDS);
  async function ingestAt(now) {
    clock.time = now;
    const outcomes = await Promise.all(
      realFeeds().map((feed) => ingestFeed(platform, feed, REGION)),
    );
    const scope = { fields, area: REGION.bounds, span: weekWindow(now), now };
    const { sample } = await openSampler(await openOcean(platform), scope);
    return {
      stored: outcomes.flatMap((outcome) => outcome.stored),
      valueOf: (field, time = now, point = ON_THE_SLOPE) => sample(field, point, time).value,
    };
  }

  const { valueOf } = await ingestAt(NOW);
  const gapHours = (field) =>
    hoursIn(forecastWindow(NOW)).filter((time) => valueOf(field, time) === null).length;
  const timeFor = (field) => (isOutlookLayer(FIELDS[field].layerId) ? weekWindow(NOW).end : NOW);
  expect(fields.filter((field) => valueOf(field, timeFor(field)) === null)).toEqual([]);
  expect(valueOf("sst")).toBeCloseTo(TRUTH.sst(ON_THE_SLOPE.lat, ON_THE_SLOPE.lon), 1);
  expect(valueOf("sst", NOW, UNDER_CLOUD)).toBeNull();
  // The ocean model ran 15 hours ago, so it ends that much short of the slider.
  expect(["windSpeed", "swellHeight", "currentSpeed"].map(gapHours)).toEqual([0, 0, 15]);
  expect((await ingestAt(NOW)).stored).toEqual([]);

  hosts.intercept(/./, status(403));
  expect((await ingestAt(NOW + DAY_MS)).valueOf("sst")).toBe(valueOf("sst"));
  expect((await ingestAt(NOW + 3 * DAY_MS)).valueOf("sst")).toBeNull();
});
