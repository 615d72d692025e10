import { REGIONS } from "@core/geo/regions";
import { realFeeds } from "@functions/feeds";
import { ingestFeed, retireOtherRegions } from "@functions/ingest";
import { scheduleFeeds } from "@functions/ingest/schedule";
import { range } from "es-toolkit/math";

jest.mock("@functions/ingest", () => ({ ingestFeed: jest.fn(), retireOtherRegions: jest.fn() }));

const platform: any = { clock: { now: () => 0 } };
const functions = scheduleFeeds(platform);

function startMinutes({ __endpoint }): number[] {
  const [minutes] = __endpoint.scheduleTrigger.schedule.split(" ");
  return minutes.startsWith("*/")
    ? range(0, 60, +minutes.slice(2))
    : minutes.split(",").map(Number);
}
const periodMinutes = (scheduled) => 60 / startMinutes(scheduled).length;

it("schedules radar every five minutes and lightning every two", () => {
  expect([functions.radar, functions.lightning].map(periodMinutes)).toEqual([5, 2]);
});

it.each(Object.entries(functions))("never lets two runs of %s overlap", (_, scheduled) => {
  expect(scheduled.__endpoint).toMatchObject({ maxInstances: 1, concurrency: 1 });
  expect(scheduled.__endpoint.timeoutSeconds).toBeLessThan(60 * periodMinutes(scheduled));
});

it("gives turns to the wave grids that share a second source", () => {
  const busyMinutes = [functions.waves, functions.wavesAtlantic, functions.wavesPacific].flatMap(
    (scheduled) => {
      const length = Math.ceil(Number(scheduled.__endpoint.timeoutSeconds) / 60);
      return startMinutes(scheduled).flatMap((start) => range(start, start + length));
    },
  );
  expect(new Set(busyMinutes.map((minute) => minute % 60)).size).toBe(busyMinutes.length);
});

describe("a deployment", () => {
  afterEach(() => delete process.env.SERVED_REGIONS);

  async function ingestedIds(name = "radar") {
    jest.mocked(ingestFeed).mockClear();
    await scheduleFeeds(platform)[name].run({ scheduleTime: "" });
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

  it("has a function for each wave grid that it serves", async () => {
    expect(await ingestedIds("waves")).toEqual(["california", "pnw", "socal"]);
    process.env.SERVED_REGIONS = "gulf,hawaii";
    const names = Object.keys(scheduleFeeds(platform)).filter((name) => name.startsWith("waves"));
    expect(names).toEqual(["wavesAtlantic", "wavesPacific"]);
  });

  it.each([[REGIONS.map(({ id }) => id)], [["gulf", "hawaii"]]])(
    "gives each manifest one writer, serving %j",
    async (regionIds) => {
      process.env.SERVED_REGIONS = regionIds.join();
      jest.clearAllMocks();
      for (const scheduled of Object.values(scheduleFeeds(platform)))
        await scheduled.run({ scheduleTime: "" });

      const feedIds = realFeeds().map(({ id }) => id);
      const ingested = jest.mocked(ingestFeed).mock.calls;
      expect(ingested.map(([, feed, region]) => `${feed.id}.${region.id}`).sort()).toEqual(
        feedIds.flatMap((feedId) => regionIds.map((id) => `${feedId}.${id}`)).sort(),
      );
      const cleared = jest.mocked(retireOtherRegions).mock.calls;
      expect(cleared.map(([, feedId]) => feedId).sort()).toEqual(feedIds.sort());
      for (const [, , kept] of cleared) expect(kept.map(({ id }) => id)).toEqual(regionIds);
    },
  );

  it("fails on a region that does not exist", () => {
    process.env.SERVED_REGIONS = "pnw,golf";
    expect(() => scheduleFeeds(platform)).toThrow('SERVED_REGIONS names "golf"');
  });
});
