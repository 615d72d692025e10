import { portById } from "@core/chart";
import { marineReportSchema, officialCautions } from "@core/conditions";
import { sampleConditions } from "@dev/conditions/sample";
import { marineReportAlong } from "@functions/conditions";
import { NOW } from "@tests/support/ocean";
import { uncachedPlatform } from "@tests/support/uncached";

jest.mock("firebase-functions/logger");

const SAN_DIEGO = portById("san-diego-ca");
const INTO_MEXICO = [SAN_DIEGO.entrance, { lat: 32.1, lon: -117.4 }];
const down = () => Promise.reject(new Error("down"));

test.each([
  ["nothing fails", () => ({}), []],
  ["the feed fails", () => ({ alerts: down }), [/^NWS alerts(?! beyond).*unavailable/]],
  [
    "a look-up past the entrance fails",
    ({ zoneAt }) => ({
      zoneAt: (at) => (Math.abs(at.lat - SAN_DIEGO.entrance.lat) < 0.001 ? zoneAt(at) : down()),
    }),
    [/^NWS alerts beyond the port’s waters/],
  ],
])("a trip into Mexico hides no gap in US alerts when %s", async (_, breakFeed, gaps) => {
  const services = sampleConditions(uncachedPlatform.clock, () => "quiet");
  const weather = { ...services.weather, ...breakFeed(services.weather) };
  const sent = await marineReportAlong(
    uncachedPlatform,
    { ...services, weather },
    SAN_DIEGO,
    INTO_MEXICO,
  );
  const outlook = { span: { start: NOW, end: NOW }, now: NOW, zone: SAN_DIEGO.timeZone };
  const cautions = officialCautions(marineReportSchema.parse(sent), outlook);
  expect(cautions.map(({ lead, text }) => `${lead} ${text}`)).toEqual(
    [/do not cover Mexican waters/, ...gaps].map((words) => expect.stringMatching(words)),
  );
});
