import { calendarFrom, placeOfGrounds, placeOfPoint, placeOfPort } from "@/conditions/place";
import { portById } from "@core/chart";
import { HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { nearbyWater, usualGrounds } from "@core/trips/week";

test.each([
  ["tuna water that is a little nearer to another port", 46.3, -125.3, "westport-wa"],
  ["Puget Sound", 47.1, -122.9, "olympia-wa"],
  ["the grounds off Newport", 44.6, -124.5, "newport-or"],
  ["mid-ocean", 45, -135, undefined],
])("for a Westport boat, the tides of %s are those of the right port", (_name, lat, lon, id) => {
  expect(placeOfPoint({ lat, lon }, portById("westport-wa")).port?.id).toBe(id);
});

test.each([
  ["2027-03-14T07:30Z", "2027-03-13", 23],
  ["2027-11-07T06:30Z", "2027-11-06", 25],
])("at %s it is still %s, and the next day lasts %i hours", (now, date, hours) => {
  const days = calendarFrom(Date.parse(now), PACIFIC_ZONE);
  expect(days[0].date).toBe(date);
  expect(days[1].end - days[1].start).toBe(hours * HOUR_MS);
  expect(days.slice(1).map(({ start }) => start)).toEqual(days.slice(0, -1).map(({ end }) => end));
});

test("a point across a time zone's edge keeps its port's days, as the week does", () => {
  const port = portById("panama-city-fl");
  expect(placeOfPoint({ lat: 29.45, lon: -85.67 }, port)).toMatchObject({
    port,
    zone: "America/Chicago",
  });
});

test.each(["galveston-tx", "miami-fl"])(
  "off %s the weather is read on the grounds, named or not",
  (id) => {
    const port = portById(id);
    const [place, { lat, lon }] = [placeOfPort(port), usualGrounds(port)];
    expect(placeOfGrounds(place, { lat, lon }).point).toEqual({ lat, lon });
    expect(placeOfGrounds(place, nearbyWater(port))).toBe(place);
  },
);
