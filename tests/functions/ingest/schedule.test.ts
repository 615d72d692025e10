import { REGIONS } from "@core/geo/regions";
import { realFeeds } from "@functions/feeds";
import { ingestFeed } from "@functions/ingest";
import { scheduleFeeds } from "@functions/ingest/schedule";

jest.mock("@functions/ingest", () => ({ ingestFeed: jest.fn() }));

const platform: any = {};
const functions = scheduleFeeds(platform);

const periodMinutes = ({ __endpoint }) =>
  Number(/^\*\/(\d+)/.exec(__endpoint.scheduleTrigger.schedule)?.[1] ?? 60);

it("schedules every feed, radar every five minutes and lightning every two", () => {
  expect(new Set(Object.keys(functions))).toEqual(new Set(realFeeds().map(({ id }) => id)));
  expect([functions.radar, functions.lightning].map(periodMinutes)).toEqual([5, 2]);
});

it.each(Object.entries(functions))("never lets two runs of %s overlap", (_, scheduled) => {
  expect(scheduled.__endpoint).toMatchObject({ maxInstances: 1, concurrency: 1 });
  expect(scheduled.__endpoint.timeoutSeconds).toBeLessThan(60 * periodMinutes(scheduled));
});

it("ingests every region with one feed, so that they share its downloads", async () => {
  await functions.radar.run({ scheduleTime: "" });
  const { calls } = jest.mocked(ingestFeed).mock;
  const [[, feed]] = calls;
  expect(feed.id).toBe("radar");
  expect(calls).toEqual(REGIONS.map((region) => [platform, feed, region]));
});
