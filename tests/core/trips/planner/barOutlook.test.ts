import { portById } from "@core/chart";
import { UNAVAILABLE } from "@core/conditions";
import { DEFAULT_UNITS } from "@core/format/units";
import { travel } from "@core/geo";
import { HOUR_MS } from "@core/time";
import {
  buoyFigure,
  currentFigures,
  describeAvoidance,
  describeBarReport,
  describeCurrentGap,
  readBarOutlook,
} from "@core/trips/planner/barOutlook";
import { tidesWithEbbAt } from "@tests/support/currents";
import { quietReport } from "@tests/support/marine";
import { NOW } from "@tests/support/ocean";

const WESTPORT = portById("westport-wa");
/** It is 06:00, and the ebb peaks at 14:00. */
const TIDES = tidesWithEbbAt(NOW + 8 * HOUR_MS, 3.4);
const HEIGHTS = { ...TIDES, currents: undefined };

const outlookAt = (portId, tides) =>
  readBarOutlook(
    { port: portById(portId), tides, handling: {}, weather: () => [{ waveHeight: 1 }] },
    NOW,
  );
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
