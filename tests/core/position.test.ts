import {
  parseAngles,
  parsePosition,
  parseReadings,
  PositionError,
  positionFieldSchema,
} from "@core/position";

const WESTPORT = { lat: 46.9, lon: -124.1 };
const SYDNEY = { lat: -33.85, lon: 151.2 };

const about = (lat: number, lon: number) => ({
  lat: expect.closeTo(lat, 5),
  lon: expect.closeTo(lon, 5),
});

test.each([
  "46.905, -124.753333",
  "46.905,-124.753333",
  "  (46.905  −124.753333) ",
  "46,905; -124,753333",
  "46,905, -124,753333",
  "46.905°N 124.753333°W",
  "46.905 124.753333W",
  "46.905, W124.753333",
  "46 54.3N 124 45.2W",
  "46 54,3 n, 124 45,2 w",
  "N46 54.3 W124 45.2",
  "N 46° 54.300' / W 124° 45.200'",
  "46°54.30′N 124°45.20′W",
  "46º54’18”N 124º45’12”W",
  "46 54 18 North 124 45 12 West",
  "46 54.3 -124 45.2",
  "46-54.3N 124-45.2W",
  "46-54-18N 124-45-12.0W",
  "46:54:18N 124:45:12W",
  "124 45.2W 46 54.3N",
  "Lat: 46.905 Long: -124.753333",
  "lon=-124.753333, lat=46.905",
  "46.905N -124.753333W",
  "N46-54.3 W124-45.2",
  "46-54.3N,124-45.2W",
  "4654.3N 12445.2W",
  "N4654.300 W12445.200",
  "4654.3000,N,12445.2000,W",
  "4654.3, -12445.2",
  "465418N 1244512W",
  "46°54'.3N 124°45'.2W",
  "46°54′,3N 124°45′,2W",
  "46°.905N 124°.753333W",
  `46°54'18".0N 124°45'12".0W`,
  "46\uFFFD54.3'N 124\uFFFD45.2'W",
  "46\uFFFD 54\uFFFD 18\uFFFD N\uFFFD124\uFFFD 45\uFFFD 12\uFFFD W",
  "46.905\uFFFD, -124.753333\uFFFD",
  "geo:46.905,-124.753333",
  "GEO:46.905,-124.753333,0;u=35",
  "geo:46.905,-124.753333?z=11",
  "geo:0,0?q=46.905,-124.753333(Rockpile)",
  "https://maps.google.com/?q=46.905,-124.753333&ll=47,-124",
  "https://www.google.com/maps/search/?api=1&query=46.905%2C-124.753333",
  "https://www.google.com/maps/search/46.905,+-124.753333?entry=tts",
  "https://www.google.com/maps/@46.905,-124.753333,11z",
  "https://www.google.com/maps/place/46%C2%B054'18.0%22N+124%C2%B045'12.0%22W/@47.1,-124.2,9z",
  `https://www.google.com/maps/place/Reef/@47.1,-124.2,9z/data=!4m4!8m2!3d46.905!4d-124.753333?g_ep=${"x".repeat(200)}`,
  "https://www.google.com/maps/dir/46.9,-124.1/46.905,-124.753333/@47.1,-124.2,9z",
  "Dropped pin\nhttps://maps.apple.com/?ll=46.905,-124.753333&q=Dropped%20Pin",
  "https://maps.apple.com/place?coordinate=46.905,-124.753333&name=Reef",
  "https://www.openstreetmap.org/?mlat=46.905&mlon=-124.753333#map=9/47.1/-124.2",
  "https://www.openstreetmap.org/#map=9/46.905/-124.753333",
  "https://www.bing.com/maps?cp=46.905%7E-124.753333&lvl=11",
  "https://forecast.weather.gov/MapClick.php?lon=-124.753333&lat=46.905",
])("%j is off Westport", (text) => {
  expect(parsePosition(text)).toEqual(about(46.905, -124.753333));
  expect(parsePosition(text, WESTPORT)).toEqual(about(46.905, -124.753333));
});

test.each([
  ["46.7, 124.6", WESTPORT, 46.7, -124.6],
  ["46 54 x 124 45", WESTPORT, 46.9, -124.75],
  ["46 54 by 124 45", WESTPORT, 46.9, -124.75],
  ["46-54 × 124-45", WESTPORT, 46.9, -124.75],
  ["46 54N 124 45", WESTPORT, 46.9, -124.75],
  ["4654 12445", WESTPORT, 46.9, -124.75],
  ["46.00 x 125.00", WESTPORT, 46, -125],
  ["46.75 x 125.30", WESTPORT, 46.75, -125.3],
  ["33 54 151 30", SYDNEY, -33.9, 151.5],
])("%j takes the hemispheres of %j", (text, near, lat, lon) => {
  expect(parsePosition(text, near)).toEqual(about(lat, lon));
});

test.each([
  ["46.7N 124.6E", WESTPORT, 46.7, 124.6],
  ["46.7, +124.6", WESTPORT, 46.7, 124.6],
  ["-33.9, 151.5", WESTPORT, -33.9, 151.5],
  ["geo:13.4,144.6", WESTPORT, 13.4, 144.6],
  ["46.7, -124.6", SYDNEY, 46.7, -124.6],
])("%j keeps its own hemispheres near %j", (text, near, lat, lon) => {
  expect(parsePosition(text, near)).toEqual(about(lat, lon));
});

describe("decimals that could be minutes", () => {
  const both = { asWritten: about(46.1, -125.3), asMinutes: about(46 + 10 / 60, -125.5) };

  test("need a choice when they are written as on the radio", () => {
    expect(parseReadings("46.10 x 125.30", WESTPORT)).toEqual({ ...both, needsChoice: true });
    expect(() => parsePosition("46.10 x 125.30", WESTPORT)).toThrow(
      /minutes, 46°10.00′N 125°30.00′W, or decimal degrees, 46°06.00′N 125°18.00′W/,
    );
  });

  test.each(["46.10, 125.30", "46.10N 125.30W"])("are decimals in %j, with an offer", (text) => {
    expect(parseReadings(text, WESTPORT)).toEqual({ ...both, needsChoice: false });
    expect(parsePosition(text, WESTPORT)).toEqual(both.asWritten);
  });

  test("ask for a hemisphere only where they need a choice", () => {
    expect(() => parsePosition("46.10 x 125.30")).toThrow(/Add W or E/);
    expect(parsePosition("46.10, 125.30")).toEqual({ lat: 46.1, lon: 125.3 });
  });

  test.each(["46.10, -125.30", "46.10° x 125.30°", "46.1 x 125.3"])("are not in %j", (text) => {
    expect(parseReadings(text, WESTPORT).asMinutes).toBeUndefined();
  });
});

test.each([
  "46 54.3N",
  "N46 54.3",
  "46 54.3",
  "46°54.3'",
  "46, 54.3N",
  "46-54.3",
  "46 54 18N",
  "124 45.2W",
  "82 45.2W",
  "Lat 46 54.3,",
  "4654.3N",
])("%j is half a position", (text) => {
  expect(() => parsePosition(text)).toThrow(/half a position/);
  expect(() => parsePosition(text, WESTPORT)).toThrow(/half a position/);
});

test("a field keeps its exact position until the text means somewhere else", () => {
  const original = { lat: 46.905012, lon: -124.753341 };
  const schema = positionFieldSchema(WESTPORT, original);
  expect(schema.parse("46 54.3 124 45.2")).toEqual(original);
  expect(schema.parse("46.7, 124.6")).toEqual({ lat: 46.7, lon: -124.6 });
  expect(schema.safeParse("46 54.3N").error?.issues[0].message).toMatch(/half a position/);
});

test("a sign applies to the whole angle", () => {
  expect(parseAngles("0°30′S", "124°30′W")).toEqual({ lat: -0.5, lon: -124.5 });
  expect(parseAngles("-0 30", "-124 30")).toEqual({ lat: -0.5, lon: -124.5 });
});

test.each([
  ["", /Enter a position/],
  ["46.905", /both a latitude and a longitude/],
  ["46,124", /both a latitude and a longitude/],
  ["the canyon", /"the" is not part/],
  ["-124.753, 46.905", /latitude cannot be more than 90°. Latitude comes first/],
  ["46.9, -190", /longitude cannot be more than 180/],
  ["46 61N 124 45W", /61 minutes/],
  ["46 54.3 124 45.2", /Add W or E/],
  ["46 54.3N 124 45.2", /Add W or E/],
  ["46 54 124", /unclear where the latitude ends/],
  ["-46.9N 124.7W", /disagree/],
  ["46.9N 44.7N", /takes one letter/],
  ["46.5 30N 124 45W", /after its decimal degrees/],
  ["46.9, -124.7, 12", /after its decimal degrees/],
  ["46.54.300N 124.45.200W", /is not part/],
  ["46.9N 1244.5W", /longitude cannot be more than 180/],
  ["4674.3N 12445.2W", /74.3 minutes/],
  ["451230, -1204512", /latitude cannot be more than 90/],
  ["46.905, \uFFFD124.753", /may have been a minus sign/],
  ["https://maps.app.goo.gl/AbC123", /does not hold a position/],
  ["geo:0,0?q=Westport+Marina", /does not hold a position/],
  ["https://www.google.com/maps/dir/Seattle/Westport/@47.2,-123.2,9z", /does not hold a position/],
  ["https://maps.google.com/?q=46.9%2", /cut short/],
  ["geo:96.9,-124.7", /latitude cannot be more than 90/],
])("%j is refused with its cause", (text, cause) => {
  expect(() => parsePosition(text)).toThrow(PositionError);
  expect(() => parsePosition(text)).toThrow(cause);
});
