import { listen } from "@dev/stack/listen";
import { openHost } from "@functions/feeds/http";
import { z } from "zod";

const servers = [];
afterEach(() => servers.splice(0).forEach((server) => server.close()));

/** A host that gives these replies in turn, and the last from then on. */
async function hostWith(replies, options = {}) {
  const requests = [];
  const server = await listen((request, response) => {
    requests.push({ url: request.url, headers: request.headers, at: performance.now() });
    const reply = replies[Math.min(requests.length, replies.length) - 1];
    if (typeof reply === "function") reply(response);
    else if (typeof reply === "number") response.writeHead(reply).end("Sorry");
    else response.end(reply);
  });
  servers.push(server);
  const quick = { url: server.url, timeoutMs: 30_000, retries: 2, retryMs: 0, pauseMs: 0 };
  return { ...server, requests, host: openHost({ ...quick, ...options }) };
}

const redirect = (location) => (response) => response.writeHead(302, { location }).end();
const causeOf = (reply) =>
  reply.then(
    () => "no failure",
    (error) => error.cause,
  );

it("names the app and its operator", async () => {
  process.env.FEED_CONTACT = "ops@example.com";
  const { host, requests } = await hostWith(["fine"]);
  await host.text("/");
  expect(requests[0].headers["user-agent"]).toBe("Blueseam (ops@example.com)");
});

it("tries again after failures that may pass", async () => {
  const { host } = await hostWith([503, 429, "fine"]);
  expect(await host.text("/")).toBe("fine");
});

const cutShort = (response) =>
  response.writeHead(200, { "Content-Length": 100 }).write("half", () => response.destroy());

it.each([
  ["bad-request", 1, 400],
  ["login-required", 1, 401],
  ["forbidden", 1, 403],
  ["not-found", 1, 404],
  ["rate-limited", 3, 429],
  ["unavailable", 3, 500],
  ["truncated", 3, cutShort],
  ["unreachable", 3, (response) => response.destroy()],
  ["wrong-format", 1, "<html>Busy</html>"],
  ["too-large", 1, (response) => response.end(Buffer.alloc(49 * 2 ** 20))],
  ["redirected", 4, redirect("/again")],
])("reports %s after %i requests", async (cause, count, reply) => {
  const { host, requests } = await hostWith([reply]);
  expect(await causeOf(host.text("/"))).toBe(cause);
  expect(requests).toHaveLength(count);
});

it("says what was asked and what came back", async () => {
  const { host, url } = await hostWith([404]);
  await expect(host.text("/a")).rejects.toThrow(`not-found: HTTP 404 "Sorry" from ${url}/a`);
});

it("times out a body that stalls", async () => {
  const { host } = await hostWith([(response) => response.write("half")], { timeoutMs: 20 });
  expect(await causeOf(host.text("/"))).toBe("time-out");
});

it("ends a request, and tries no more, at one region's deadline, and still serves the next", async () => {
  const turn = new AbortController();
  const { host, requests } = await hostWith([() => turn.abort(), "fine"], { backOffMs: 600_000 });
  const { text } = host.until(turn.signal);
  expect([await causeOf(text("/")), await causeOf(text("/"))]).toEqual(["time-out", "time-out"]);
  expect(requests).toHaveLength(1);
  expect(await host.until(new AbortController().signal).text("/")).toBe("fine");
});

it("leaves a hanging host alone once it has used up a time limit's worth of regions' turns", async () => {
  const { host, requests } = await hostWith([() => {}], {
    timeoutMs: 100,
    retries: 0,
    backOffMs: 600_000,
  });
  for (let turn = 0; turn < 8; turn++)
    expect(await causeOf(host.until(AbortSignal.timeout(60)).text("/"))).toBe("time-out");
  // A busy machine can only lower this.
  expect(requests.length).toBeLessThan(5);
});

it("follows a redirect within a host, and never to another", async () => {
  const other = await hostWith(["elsewhere"]);
  const { host } = await hostWith([redirect("/moved"), "fine", redirect(other.url)]);
  expect(await host.text("/")).toBe("fine");
  expect(await causeOf(host.text("/"))).toBe("redirected");
  expect(other.requests).toEqual([]);
});

it("refuses a whole file in place of a byte range", async () => {
  const { host, requests } = await hostWith(["GRIB and all the rest"]);
  const range = { first: 5, last: 9 };
  expect(await causeOf(host.bytes("/", { format: "GRIB", range }))).toBe("wrong-format");
  expect(requests[0].headers.range).toBe("bytes=5-9");
});

it("checks JSON against its schema", async () => {
  const { host } = await hostWith(['{"a":1}', '{"b":1}', "{"]);
  const read = () => host.json("/", z.object({ a: z.number() }));
  expect(await read()).toEqual({ a: 1 });
  expect([await causeOf(read()), await causeOf(read())]).toEqual([
    "changed-contract",
    "wrong-format",
  ]);
});

it("sends a paced host one request at a time, with a rest after each, whichever region asks", async () => {
  const { host, requests } = await hostWith([404, "fine"], { pauseMs: 40 });
  await Promise.allSettled(
    ["/a", "/b", "/c"].map((path) => host.until(new AbortController().signal).text(path)),
  );
  expect(requests.map(({ url }) => url)).toEqual(["/a", "/b", "/c"]);
  // A busy machine can only lengthen this.
  expect(requests[2].at - requests[0].at).toBeGreaterThan(60);
});

it("leaves a host alone after it turned us away, but not after a missing file", async () => {
  const { host, requests } = await hostWith([404, 403, "fine"], { backOffMs: 600_000 });
  const causes = [];
  for (const path of ["/a", "/b", "/c"]) causes.push(await causeOf(host.text(path)));
  expect(causes).toEqual(["not-found", "forbidden", "forbidden"]);
  expect(requests).toHaveLength(2);
});
