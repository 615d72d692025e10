import { REGIONS } from "@core/geo/regions";
import { takeTurns } from "@functions/ingest/turns";
import { delay } from "es-toolkit/promise";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const regionsOf = (...ids) => ids.map((id) => REGIONS.find((region) => region.id === id));
const WEST = regionsOf("pnw", "california", "socal");
const HANGS = 1e6;

/** Runs a feed for 900 s, in which each region's download takes so long. Lists what was stored when. */
async function run(regions, secondsOf, limits = {}) {
  const start = Date.now();
  const stored = [];
  const feed: any = {
    id: "test",
    async *read({ region, signal }) {
      await delay(1000 * secondsOf(region.id), { signal }).catch(() => {});
      if (!signal.aborted) yield region.id;
    },
  };
  const turns = takeTurns(
    feed,
    regions,
    { runNumber: 0, downloadMs: 900_000, ...limits },
    async (limited, region) => {
      for await (const id of limited.read({ region, now: start, stored: [] }))
        stored.push(`${id} ${(Date.now() - start) / 1000}`);
    },
  );
  await Promise.all([turns, jest.runAllTimersAsync()]);
  return stored;
}

test("regions on one host take turns, and each run starts with the next", async () => {
  expect(await run(WEST, () => 10)).toEqual(["pnw 10", "california 20", "socal 30"]);
  expect(await run(WEST, () => 10, { runNumber: 7 })).toEqual([
    "california 10",
    "socal 20",
    "pnw 30",
  ]);
});

test("a region that hangs is cut off at its own deadline, and those behind it are served", async () => {
  expect(await run(WEST, (id) => (id === "pnw" ? HANGS : 10))).toEqual([
    "california 610",
    "socal 620",
  ]);
});

test("a host that hangs delays no region on another", async () => {
  const regions = [...WEST, ...regionsOf("gulf", "hawaii")];
  const secondsOf = (id) => (WEST.some((region) => region.id === id) ? HANGS : 10);
  expect(await run(regions, secondsOf, { hostedBy: "model" })).toEqual(["gulf 10", "hawaii 20"]);
});

test("a region that nobody waits for may use all of the time", async () => {
  expect(await run(regionsOf("gulf"), () => 850)).toEqual(["gulf 850"]);
});

test("no region is started once the processor time is spent", async () => {
  let cpuSeconds = 0;
  jest.spyOn(process, "cpuUsage").mockImplementation(() => ({ user: cpuSeconds * 1e6, system: 0 }));
  const secondsOf = () => ((cpuSeconds += 20), 20);
  expect(await run(WEST, secondsOf, { cpuMs: 35_000 })).toEqual(["pnw 20", "california 40"]);
});
