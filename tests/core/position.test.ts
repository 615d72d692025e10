import { parseAngles, parsePosition, PositionError } from "@core/position";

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
])("%j is off Westport", (text) => {
  expect(parsePosition(text)).toEqual({
    lat: expect.closeTo(46.905, 5),
    lon: expect.closeTo(-124.753333, 5),
  });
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
])("%j is refused with its cause", (text, cause) => {
  expect(() => parsePosition(text)).toThrow(PositionError);
  expect(() => parsePosition(text)).toThrow(cause);
});
