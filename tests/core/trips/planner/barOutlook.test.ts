import { portById } from "@core/chart";
import { UNAVAILABLE } from "@core/conditions";
import { DEFAULT_UNITS, METERS_PER_FOOT } from "@core/format/units";
import { travel } from "@core/geo";
import { assumedHandling } from "@core/records/boat";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { nameBar, phraseAtBar, phraseCrossing } from "@core/trips/planner";
import {
  buoyFigure,
  currentFigures,
  describeAvoidance,
  describeBarReport,
  describeCurrentGap,
  readBarOutlook,
} from "@core/trips/planner/barOutlook";
import { harborLeg } from "@core/trips/planner/harbor";
import { stateEbbRule } from "@core/trips/planner/limitWording";
import { tidesWithEbbAt } from "@tests/support/currents";
import { quietReport } from "@tests/support/marine";
import { NOW } from "@tests/support/ocean";

const WESTPORT = portById("westport-wa");
/** It is 06:00, and the ebb peaks at 14:00. */
const TIDES = tidesWithEbbAt(NOW + 8 * HOUR_MS, 3.4);
const HEIGHTS = { ...TIDES, currents: undefined };

const outlookAt = (portId, tides, waveHeight = 1, handling = {}) =>
  readBarOutlook({ port: portById(portId), tides, handling, weather: () => [{ waveHeight }] }, NOW);
const spoken = ({ label, figure, unit }) => `${label} ${figure} ${unit}`.trim();
const figuresOf = (outlook) => currentFigures(outlook, DEFAULT_UNITS).map(spoken);

test("a bar gets its next slack, its maximum ebb and the times to avoid", () => {
  const outlook = outlookAt("westport-wa", TIDES);
  expect(figuresOf(outlook)).toEqual(["Slack 11:00", "Max ebb 14:00 3.4 kt"]);
  expect(describeAvoidance(outlook)).toBe("Avoid 12:12–15:48 and Sun 00:12–03:48");
  expect(describeCurrentGap(outlook)).toBeNull();
});

test("an inland port gets both maximums, and nothing to avoid", () => {
  const outlook = outlookAt("anacortes-wa", TIDES);
  expect(figuresOf(outlook)).toEqual([
    "Slack 11:00",
    "Max ebb 14:00 3.4 kt",
    "Max flood 08:00 3.4 kt",
  ]);
  expect(outlook.ebbs).toEqual([]);
});

test("an estimate is labelled, and each gap is named for what it is", () => {
  expect(describeAvoidance(outlookAt("depoe-bay-or", HEIGHTS))).toMatch(
    /estimated from tide heights/,
  );
  expect(describeCurrentGap(outlookAt("depoe-bay-or", HEIGHTS))).toMatch(/^No current station/);
  expect(describeCurrentGap(outlookAt("westport-wa", HEIGHTS))).toMatch(
    /^Current predictions: data unavailable/,
  );
  expect(describeCurrentGap(outlookAt("westport-wa", null))).toMatch(
    /^Tides and currents: data unavailable/,
  );
  expect(describeBarReport(UNAVAILABLE).lead).toBe("Bar report: data unavailable.");
  expect(describeBarReport({ ...quietReport(NOW).bar, status: "stale" }).lead).toMatch(
    /out of date/,
  );
});

test("the buoy is the nearest that reports waves, with its trend or else its age", () => {
  const buoy = (station, nm, status, name?) => ({
    status,
    data: {
      station,
      name,
      position: travel(WESTPORT.entrance, 270, nm),
      readings: { waveM: { value: 1.5, time: NOW - 4 * HOUR_MS }, earlierWaveM: { value: 1.1 } },
    },
  });
  const shown = (...buoys) => spoken(buoyFigure({ buoys } as any, WESTPORT, DEFAULT_UNITS, NOW));
  const far = buoy("46041", 30, "current");
  expect(shown(far, buoy("46211", 4, "current", "Grays Harbor"))).toBe(
    "Grays Harbor buoy 5 ft, building",
  );
  expect(shown(far, buoy("46211", 4, "stale"))).toBe("Buoy 46041 5 ft, building");
  expect(shown(UNAVAILABLE, buoy("46211", 4, "stale"))).toBe("Buoy 46211 5 ft, 4 h ago");
});

test.each([
  ["westport-wa", "Grays Harbor bar", "on the Grays Harbor bar", "cross the bar"],
  ["venice-la", "South Pass", "at South Pass", "run the pass"],
  ["galveston-tx", "Galveston jetties", "at the Galveston jetties", "run the jetties"],
  ["hatteras-nc", "Hatteras Inlet", "at Hatteras Inlet", "run the inlet"],
])("%s names its entrance as locals do", (id, ...words) => {
  expect([nameBar, phraseAtBar, phraseCrossing].map((word) => word(portById(id)))).toEqual(words);
});

test.each(["san-diego-ca", "kailua-kona-hi", "sitka-ak", "bamfield-bc", "port-orford-or"])(
  "%s has no bar, and so no ebb to avoid",
  (id) => expect(outlookAt(id, HEIGHTS, 3).ebbs).toEqual([]),
);

test("a Gulf pass with no station goes by the seas, and claims no strength for its ebb", () => {
  expect(describeAvoidance(outlookAt("venice-la", HEIGHTS))).toMatch(/^Strength unknown/);
  expect(stateEbbRule(DEFAULT_UNITS, 2, portById("venice-la"))).toMatch(/only in seas over 4.ft/);
  for (const outlook of [
    outlookAt("venice-la", HEIGHTS, 1.3),
    outlookAt("venice-la", HEIGHTS, null),
    outlookAt("venice-la", HEIGHTS, 1, { ebbLimitKt: 1 }),
    outlookAt("port-aransas-tx", HEIGHTS),
    outlookAt("ocean-city-md", HEIGHTS),
  ])
    expect(describeAvoidance(outlook)).toMatch(/^Avoid the whole ebb/);
});

test("a harbor is run at half speed, but only ten miles of a long river", () => {
  const minutesAt20Kt = (id) => harborLeg(portById(id), 20).ms / MINUTE_MS;
  expect(["panama-city-fl", "venice-la"].map(minutesAt20Kt)).toEqual([36, 102]);
});

test("with no boat, the sea limit is that of the local advisory", () => {
  const feetOff = (id) => Math.round(assumedHandling(portById(id)).seaLimitM / METERS_PER_FOOT);
  expect(["westport-wa", "venice-la", "montauk-ny"].map(feetOff)).toEqual([10, 7, 5]);
});
