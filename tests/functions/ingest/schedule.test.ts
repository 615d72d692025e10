import { REGIONS } from "@core/geo/regions";
import { realFeeds } from "@functions/feeds";
import { ingestFeed, retireOtherRegions } from "@functions/ingest";
import { scheduleFeeds } from "@functions/ingest/schedule";

jest.mock("@functions/ingest", () => ({ ingestFeed: jest.fn(), retireOtherRegions: jest.fn() }));

const platform: any = { clock: { now: () => 0 } };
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

describe("a deployment", () => {
  afterEach(() => delete process.env.SERVED_REGIONS);

  async function ingestedIds() {
    jest.mocked(ingestFeed).mockClear();
    await scheduleFeeds(platform).radar.run({ scheduleTime: "" });
    return jest
      .mocked(ingestFeed)
      .mock.calls.map(([, , { id }]) => id)
      .sort();
  }

  it("ingests every region, unless it names some", async () => {
    expect(await ingestedIds()).toEqual(REGIONS.map(({ id }) => id).sort());
    process.env.SERVED_REGIONS = "pnw, gulf";
    expect(await ingestedIds()).toEqual(["gulf", "pnw"]);
    expect(jest.mocked(retireOtherRegions).mock.lastCall).toMatchObject([
      platform,
      "radar",
      [{ id: "pnw" }, { id: "gulf" }],
    ]);
  });

  it("fails on a region that does not exist", () => {
    process.env.SERVED_REGIONS = "pnw,golf";
    expect(() => scheduleFeeds(platform)).toThrow('SERVED_REGIONS names "golf"');
  });
});
