import { sampleConditions } from "@dev/conditions/sample";
import { sampleBuoys } from "@dev/conditions/sampleBuoys";
import { conditionsChecks } from "@functions/conditions/checks";
import { coastGuardBars } from "@functions/conditions/feeds/coastGuard";
import { coopsTides } from "@functions/conditions/feeds/coops";
import { ndbcBuoys } from "@functions/conditions/feeds/ndbc";
import { nwsWeather } from "@functions/conditions/feeds/nws";
import { loopbackFeed } from "@tests/support/marine";
import { NOW } from "@tests/support/ocean";

jest.mock("firebase-functions/logger");

const feed = loopbackFeed();

const cutShort = (response) => {
  response.writeHead(200, { "Content-Length": 999 }).write("{", () => response.destroy());
};

test.each([
  ["no answer", () => {}, /^time-out/],
  ["a 403", 403, /^forbidden/],
  ["a 429", 429, /^rate-limited/],
  ["a 503", 503, /^unavailable/],
  ["a web page sent with a 200", "<html>Down for maintenance</html>", /^wrong-format/],
  ["a reply cut short", cutShort, /^truncated/],
  [
    "a login redirect",
    (response) => void response.writeHead(302, { Location: "/login" }).end(),
    /^login-required/,
  ],
  ["an empty reply", "", /^[a-z-]+: /],
  ["a reply of another shape", { title: "Moved" }, /^[a-z-]+: /],
])("after %s, every request fails with its cause", async (name, reply, cause) => {
  feed.replies = { "/": reply };
  const host = feed.host(name === "no answer" ? 100 : undefined);
  const services = {
    tides: coopsTides(host),
    weather: nwsWeather(host, host),
    bars: coastGuardBars(host),
    buoys: ndbcBuoys(host),
  };
  const checks = Object.values(conditionsChecks(services, NOW));
  expect(checks).toHaveLength(21);
  await Promise.all(checks.map((check) => expect(check()).rejects.toThrow(cause)));
});

test("the checks describe feeds that answer", async () => {
  const checks = conditionsChecks(
    sampleConditions({ now: () => NOW }, () => "warning"),
    NOW,
  );
  expect(await Promise.all(Object.values(checks).map((check) => check()))).toEqual([
    expect.stringMatching(/^[34] highs and lows, -?0\.\d+ to 2\.\d+ m$/),
    expect.stringMatching(/^[78] slacks and maximums, -\d\.\d+ to \d\.\d+ kt$/),
    "1 in force on the West Coast",
    ..."PZ PZ PZ PM GM AM AN PH PK PK PK"
      .split(" ")
      .map((area) => expect.stringMatching(`^${area}Z\\d+, 2 h old; ${area}Z\\d+, 2 h old$`)),
    "PZZ156, 2 h old",
    "PZZ110, 2 h old",
    "PZZ800, 2 h old",
    "20 bars, the newest report 1 h old",
    `${sampleBuoys(NOW).length} buoys`,
    "5 names",
    "10 min old",
  ]);
});
