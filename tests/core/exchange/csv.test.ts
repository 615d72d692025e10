import { MarksError, readMarks } from "@core/exchange";

const ROCKPILE = {
  lat: expect.closeTo(46.905, 9),
  lon: expect.closeTo(-124.75, 9),
  name: "012",
  note: "Lings, on the ebb",
};
const NOTE = '"Lings, on the ebb"';

test.each([
  ["a clean file", `Name,Latitude,Longitude,Notes\n012,46.905,-124.75,${NOTE}\n`],
  ["semicolons and decimal commas", "Name;Lat;Lon;Note\n012;46,905;-124,75;Lings, on the ebb"],
  ["quoted decimal commas", `Name,Lat,Lon,Note\n012,"46,905","-124,75",${NOTE}`],
  ["tabs", "Name\tLat\tLong\tComment\n012\t46.905\t-124.75\tLings, on the ebb"],
  [
    "a byte-order mark, sep= and CRLF",
    `\uFEFFsep=;\r\nName;Lat;Lon;Desc\r\n012;46.905;-124.75;${NOTE}\r\n`,
  ],
  [
    "titles and empty rows",
    `Position\nLat and lon, by Dad\n,,,\nName,Lat,Lon,Note\n\n,,,\n012,46.905,-124.75,${NOTE}\n \n`,
  ],
  [
    "other case and order",
    `NOTES,LONGITUDE (DD),Depth,lat.,Waypoint_Name\n${NOTE},-124.75,40,46.905,012`,
  ],
  ["spaces after commas", `Note, Lat, Lon, Name\n${NOTE}, 46.905, -124.75, "012"`],
  ["repeated headings", `Name,Lat,Lon,Note\nName,Lat,Lon,Note\n012,46.905,-124.75,${NOTE}`],
  ["degrees and minutes", `Name,Lat,Lon,Note\n012,46°54.3'N,W124 45.0,${NOTE}`],
  ["seconds", `Name,Lat,Lon,Note\n012,46°54'18"N,"124°45'00""W",${NOTE}`],
  ["a hemisphere in the heading", `Name,Lat (N),Long (W),Note\n012,46 54.3,124 45,${NOTE}`],
  [
    "that, with the units spelled out",
    `Name,Lat N,Lon West,Note\n012,46.905 deg,124.75 deg,${NOTE}`,
  ],
  ["that, and a sign as well", `Name,Lat (N),Long (W),Note\n012,46.905,-124.75,${NOTE}`],
  [
    "a format in the heading",
    `Name,Lat (N/S),Lon (decimal minutes),Note\n012,46 54.3N,124 45W,${NOTE}`,
  ],
  ["hemispheres in columns", `Name,Lat,N/S,Lon,E/W,Note\n012,46.905,N,124.75,W,${NOTE}`],
  ["minutes in columns", `Name,LatDeg,LatMin,LonDeg,LonMin,Note\n012,46,54.3,-124,45,${NOTE}`],
  ["bare minutes in columns", `Name,Lat,Min,Hem,Lon,Min,Hem,Note\n012,46,54.3,N,124,45,W,${NOTE}`],
  ["merged headings", `Name,Latitude,,Longitude,,Note\n012,46,54.3,-124,45,${NOTE}`],
  ["one column for the position", `Spot,GPS,Remarks\n012,46 54.3N 124 45W,${NOTE}`],
  ["a GIS export", `X,Y,name,description\n-124.75,46.905,012,${NOTE}`],
])("%s gives the same waypoint", (_, text) => {
  expect(readMarks("Marks.CSV", text)).toEqual({
    waypoints: [ROCKPILE],
    routes: [],
    tracks: [],
    zones: [],
  });
});

test.each([
  ["", /is empty/],
  ["Name,Lat,Lon\n", /holds no waypoints/],
  ["-124.75,46.905,Reef", /No columns are headed "Latitude" and "Longitude"/],
  ["Lat,Lon,Lat (DDM)\n46,-124,46", /"Lat" and "Lat \(DDM\)" could each be/],
  ["Title\n\nName,Lat,Lon\nA,46,-124\n\nB,46.9,", /Row 6, "46.9": The longitude is missing/],
  ["Name,Lat,Lon\nHalibut spots", /Row 2, "Halibut spots": The latitude is missing/],
  ["Lat,Lon\n-124.75,46.905", /Row 2.*latitude cannot be more than 90/],
  ["Lat,Lon\n46 54.3,124 45.2", /Row 2, "46 54.3, 124 45.2": Add W or E/],
  ["Lat,Lon\n46.905,(124.75)", /in brackets may be negative/],
  ["Lat,Lon (E)\n46.905,-124.75", /disagree/],
  ["Lat,Lon\nNaN,-124", /"NaN" is not part of a position/],
  ["Lat,Min,Lon,Min\n,54.3,-124,45", /Row 2 has an empty cell/],
  ["Name,Lat,Lon\nA,46,9,-124,7", /Row 2.*more cells than there are headings/],
  [
    "Name,Lat,Lon,Note,Depth\nA,46,9,-124,7",
    /Row 2.*commas both between cells and before decimals/,
  ],
  ['Lat,Lon,Name\n46,-124,"Reef\n47,-125,Rock', /Row 2 has a quotation mark out of place/],
  ["Lat,Lon\n46\uFFFD54.3N,124\uFFFD45W", /Line 2 is not UTF-8/],
])("%j is refused with its cause", (text, cause) => {
  expect(() => readMarks("marks.csv", text)).toThrow(MarksError);
  expect(() => readMarks("marks.csv", text)).toThrow(cause);
});

test("other formats and oversized files are refused with what to do", () => {
  expect(() => readMarks("spots.kmz", "PK")).toThrow(/save the place as KML/);
  expect(() => readMarks("spots.xlsx", "PK")).toThrow(/Save the sheet as CSV/);
  expect(() => readMarks("spots.usr", "\0")).toThrow(/cannot read ".usr" files/);
  expect(() => readMarks("spots.csv", "x".repeat(50_000_001))).toThrow(/50 MB/);
  expect(() => readMarks("spots.csv", `lat,lon\n${"46,-124\n".repeat(100_001)}`)).toThrow(
    /more than 100,000 waypoints/,
  );
});
