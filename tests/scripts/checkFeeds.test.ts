import { HOUR_MS, startOfHour } from "@core/time";
import { bundleLikeFunctions } from "@tests/support/feeds/bundled";
import { serveFeedHosts } from "@tests/support/feeds/hosts";

const CONDITIONS_HOSTS = ["COOPS", "NWS_API", "NWS_TEXT", "BAR_REPORTS", "NDBC"];

let hosts;
let check;

beforeAll(async () => {
  const extent = { south: 45, west: -126, north: 48, east: -123 };
  hosts = await serveFeedHosts({ now: Date.now(), extent });
  const settings = { ...hosts.settings };
  for (const name of CONDITIONS_HOSTS) settings[`FEED_${name}_URL`] = `${hosts.url}/${name}`;
  const runBundle = bundleLikeFunctions("scripts/checkFeeds.ts");
  check = (regionIds, ...feedIds) => runBundle(feedIds, { ...settings, SERVED_REGIONS: regionIds });
});
beforeEach(() => hosts.reset());
afterAll(() => hosts.close());

function sendTides(response) {
  const isHighsAndLows = response.req.url.includes("hilo");
  const stepMs = isHighsAndLows ? 6 * HOUR_MS : HOUR_MS / 2;
  const predictions = Array.from({ length: (120 * HOUR_MS) / stepMs }, (_, index) => ({
    t: new Date(startOfHour(Date.now()) - 48 * HOUR_MS + index * stepMs)
      .toJSON()
      .slice(0, 16)
      .replace("T", " "),
    v: index % 2 ? "2.5" : "0.5",
    type: isHighsAndLows ? "LH"[index % 2] : undefined,
  }));
  response.writeHead(200).end(JSON.stringify({ predictions }));
}

it("prints each source's age, range and gaps, or its failure, with every decoder loaded from the bundle", async () => {
  hosts.intercept(/^OCEANWATCH/, (response) => response.writeHead(403).end());
  hosts.intercept(/^COOPS\//, sendTides);
  const { code, stdout, stderr } = await check("pnw");

  expect(stdout).toMatch(/^ok +acspo +pnw, \d+ h old, sst 12\.5 to 16\.7 °C, \d% gaps$/m);
  expect(stdout).toMatch(
    /^ok +waves-wcoast +pnw, \d+ h old\n +waves 2\.23 to 4\.35 m \(other bands: /m,
  );
  expect(stdout).toMatch(/^ok +glm-west +pnw, \d+ min old, [01] flashes$/m);
  expect(stdout).toMatch(/^ok +Tides +\d+ highs and lows, 0.5 to 2.5 m$/m);
  expect(stdout).toMatch(/^FAILED +etopo-oceanwatch +forbidden: HTTP 403/m);
  expect(stdout).toMatch(/^FAILED +Buoy +not-found: HTTP 404/m);
  expect(stdout.match(/^ok +[a-z]/gm)).toHaveLength(24);
  expect(stdout).not.toContain("not on loopback");
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^\d+ of \d+ checks failed\.$/m)]);
});

it("checks only the feeds that are named, with one step of each edition in its own waters", async () => {
  hosts.change({ extent: undefined });
  const { code, stdout } = await check("", "waves");
  const checked = [...stdout.matchAll(/^ok +(\S+) +(\w+)/gm)].map(([, id, at]) => `${id} ${at}`);
  expect(checked.sort()).toEqual([
    "waves-atlocn gulf",
    "waves-atlocn-nomads gulf",
    "waves-epacif hawaii",
    "waves-epacif-nomads hawaii",
    "waves-global baja",
    "waves-wcoast pnw",
    "waves-wcoast-nomads pnw",
  ]);
  expect([code, hosts.requests.length]).toEqual([0, 7]);
});

it("lists the feeds when a name is unknown", async () => {
  const stderr = expect.stringContaining("The feeds are: depth, sst,");
  expect(await check("", "krill")).toEqual({ code: 1, stdout: "", stderr });
});
