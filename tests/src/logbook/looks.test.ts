import { formatEntryClock, summarizeDay } from "@/logbook/looks";
import { entriesOf, groupByDay } from "@core/logbook";
import { HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { tunaDay } from "@tests/support/tunaDay";

const DAY = "2027-08-21";
const { track, at } = tunaDay(DAY);
const TRIP = { status: "charted", originPortId: "westport-wa", departure: at("05:00") };
const list = (logbook) => entriesOf(logbook, PACIFIC_ZONE);

test.each([
  ["No fish", { days: [{ id: DAY, note: "Fog" }] }],
  ["No fish · 1 track", { tracks: [track] }],
  ["1 trip", { trips: [TRIP] }],
])("a day reads %s", (summary, logbook) => {
  expect(groupByDay(list(logbook)).map(summarizeDay)).toEqual([summary]);
});

test("a trip and a track from the night before show when they left", () => {
  const left = at("00:00") - HOUR_MS;
  const trips = [{ ...TRIP, departure: left }];
  const entries = list({ trips, tracks: [{ ...track, startedAt: left }, track] });
  expect(entries.map(formatEntryClock)).toEqual(["Fri 23:00", "Fri 23:00", "05:00"]);
});
