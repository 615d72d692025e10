import { listen } from "@dev/stack/listen";
import { openHost } from "@functions/feeds/http";

/**
 * A loopback feed. Each key of `replies` is a part of an address, and each value a body, a status,
 * or a function of the response and the address. Anything else is a 404.
 */
export function loopbackFeed() {
  const feed: any = {};
  let server;
  beforeAll(async () => {
    server = await listen((request, response) => {
      const url = new URL(request.url, "http://loopback");
      feed.asked.push(url);
      const key = Object.keys(feed.replies).find((part) => request.url.includes(part));
      const found = feed.replies[key] ?? 404;
      const reply = typeof found === "function" ? found(response, url) : found;
      if (typeof reply === "number") response.writeHead(reply).end();
      else if (reply !== undefined)
        response.end(typeof reply === "string" ? reply : JSON.stringify(reply));
    });
    feed.url = server.url;
    feed.host = (timeoutMs = 20_000) =>
      openHost({ url: server.url, timeoutMs, retries: 0, retryMs: 0, pauseMs: 0 });
  });
  beforeEach(() => void Object.assign(feed, { replies: {}, asked: [] }));
  afterAll(() => server.close());
  return feed;
}

/** A report in which every feed has just answered and has nothing to warn of. */
export function quietReport(now, { active = [], bar = {}, headlines = [] }: any = {}): any {
  const part = (data) => ({ status: "current", data, source: "Test", fetchedAt: now });
  const forecast = part({ issuedAt: now, headlines, periods: [{ name: "Today", text: "Calm." }] });
  const none = { windKt: null, windDirection: null, gustKt: null, waveM: null, wavePeriodS: null };
  return {
    alerts: part({ active, isComplete: true }),
    zones: [{ id: "PZZ156", name: "Off Westport", forecast }],
    barForecast: null,
    bar: part({
      name: "Grays Harbor",
      reportedAt: now,
      status: "unrestricted",
      restrictions: "",
      conditions: "Flat.",
      ...bar,
    }),
    buoys: [
      part({
        station: "46041",
        position: null,
        readings: { ...none, waterC: { value: 13, time: now } },
      }),
    ],
  };
}
