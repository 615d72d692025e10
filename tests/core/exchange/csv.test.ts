import { ImportError, readMarks } from "@core/exchange";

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
  ["other case and order", `NOTES,LONGITUDE (DD),lat.,Waypoint_Name\n${NOTE},-124.75,46.905,012`],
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
  ["North and West as headings", `Name,North,West,Note\n012,46 54.3,124 45,${NOTE}`],
  ["a datum in the headings", `Name,Lat (NAD83),Lon (NAD83),Note\n012,46.905,-124.75,${NOTE}`],
  ["a map link", `Name,Link,Note\n012,"https://maps.google.com/?q=46.905,-124.75",${NOTE}`],
  ["DD.MMmm", `Name,Lat (DD.MMmm),Lon (DDD.MMmm),Note\n012,46.5430,-124.4500,${NOTE}`],
  ["that without its last zeros", `Name,Lat dd.mm,Lon dd.mm,Note\n012,46.543,124.45W,${NOTE}`],
  ["that in one heading", `Name,Lat (deg.min),Lon,Note\n012,46.543,-124.45,${NOTE}`],
  ["that in a second row", `Name,Lat,Lon,Note\n,DD.MMmm,DDD.MMmm\n012,46.543,-124.45,${NOTE}`],
  ["that in a title", `All are DD.MMmm\nName,Lat,Lon,Note\n012,46.543,-124.45,${NOTE}`],
  ["that in one column", `Name,GPS (DD.MMmm),Note\n012,"46.543, -124.45",${NOTE}`],
  ["DD.MM.mmm", `Name,Lat DD.MM.mmm,Lon DDD.MM.mmm,Note\n012,46.54.300,-124.45.000,${NOTE}`],
  ["DD.MMSS", `Name,Lat (DD.MMSS),Lon (DDD.MMSS),Note\n012,46.5418,-124.45,${NOTE}`],
  ["DDMM.mm", `Name,Lat (DDMM.mm),Lon (DDDMM.mm),Note\n012,4654.3,-12445,${NOTE}`],
  ["DDMMmm", `Name,LAT_DDMMmm,LON_DDDMMmm,Note\n012,465430N,1244500W,${NOTE}`],
  ["DDMMSS", `Name,Lat (DDMMSS),Lon (DDDMMSS),Note\n012,465418,-1244500,${NOTE}`],
  ["DD.dddd", `Name,Lat (DD.dddd),Lon (DDD.dddd),Note\n012,46.905,-124.75,${NOTE}`],
  [
    "units under merged headings",
    `Name,Lat,,Lon,,Note\n,Deg,Min,Deg,Min\n012,46,54.3,-124,45,${NOTE}`,
  ],
  [
    "two spellings, one of them rounded",
    `Name,Lat,Lon,Lat (decimal minutes),Lon (decimal minutes),Note\n012,46.91,-124.75,46 54.30N,124 45.00W,${NOTE}`,
  ],
  [
    "two spellings, one of them unsigned",
    `Name,Lat Deg,Lat Min,Lon Deg,Lon Min,Decimal Lat,Decimal Lon,Note\n012,46,54.300,124,45,46.905,-124.75,${NOTE}`,
  ],
  [
    "two spellings, one of them blank",
    `Name,Lat,Lon,Position,Note\n012,,,46 54.3N 124 45W,${NOTE}`,
  ],
])("%s gives the same waypoint", async (_, text) => {
  expect(await readMarks("Marks.CSV", text)).toEqual({
    waypoints: [ROCKPILE],
    routes: [],
    tracks: [],
    zones: [],
  });
});

test.each([
  ["", /is empty/],
  ["Name,Lat,Lon\n", /holds no waypoints/],
  ["46.1,-24.5,Either way round", /No columns are headed "Latitude" and "Longitude"/],
  ["Or is it a depth,46.1,-124.5,40.5", /the values do not show which they are/],
  ["Minutes apart,46,54.3,-124,45.2", /the values do not show which they are/],
  ["-124,7,46,9", /the values do not show which they are/],
  ["Item,Price,Weight\nBait,4.5,120.5", /the values do not show which they are/],
  ["A,46.1,-124.5\nB,46.2,-1244.5", /Row 2.*longitude cannot be more than 180/],
  ["Lat,Lon,Position\n46.543,-124.452,46 54.3N 124 45.2W", /Row 2.*two places, 46°32.58′N/],
  ["Name,Lat,Lon,,Name,Lat,Lon\nA,46.9,-124.7,,B,46.91,-124.71", /lists side by side/],
  ["Lat (DDM),Lon (DDM)\n46.5430,-124.4520", /Row 2.*46.5430 could be degrees and minutes or/],
  ["Lat (DD.MMmm),Lon (DDD.MMmm)\n46.905,-124.753", /Row 2.*90.5 minutes/],
  ["Name,Position\nA,46 54.3N", /Row 2.*half a position/],
  ["Name,Lat,Lon\nA,46.1,-124.5\nB;46.2;-124.5", /Row 3.*position outside the columns/],
  ["Lat,Lon,Lat (DDM)\n46,-124,46", /"Lat" and "Lat \(DDM\)" could each be/],
  ["Title\n\nName,Lat,Lon\nA,46,-124\n\nB,46.9,", /Row 6, "46.9": The longitude is missing/],
  ["Name,Lat,Lon\nHalibut spots", /holds no waypoints/],
  ["Lat,Lon\n-124.75,46.905", /Row 2.*latitude cannot be more than 90/],
  ["Lat,Lon\n46 54.3,124 45.2", /Row 2, "46 54.3, 124 45.2": Add W or E/],
  ["Lat,Lon\n46.905,(124.75)", /in brackets may be negative/],
  ["Lat,Lon (E)\n46.905,-124.75", /disagree/],
  ["Lat,Lon\nNaN,-124", /"NaN" is not part of a position/],
  ["Lat,Min,Lon,Min\n,54.3,-124,45", /Row 2.*cell is empty/],
  ["Name,Lat,Lon\nA,46,9,-124,7", /Row 2.*more cells than there are headings/],
  [
    "Name,Lat,Lon,Note,Depth\nA,46,9,-124,7",
    /Row 2.*commas both between cells and before decimals/,
  ],
  ['Lat,Lon,Name\n46,-124,"Reef\n47,-125,Rock', /Row 2 has a quotation mark out of place/],
  ["Lat,Lon\n46.905,\uFFFD124.75", /Row 2.*may have been a minus sign/],
])("%j is refused with its cause", async (text, cause) => {
  await expect(readMarks("marks.csv", text)).rejects.toThrow(ImportError);
  await expect(readMarks("marks.csv", text)).rejects.toThrow(cause);
});

const read = (text) => readMarks("marks.csv", text);
const placesIn = async (text) =>
  (await read(text)).waypoints.map(({ name, lat, lon }) => [name, lat, lon]);

test("every table of a sheet is read, each under its own headings", async () => {
  const sheet = [
    "Unheaded,35.0,-75.0",
    "Name,Lat,Lon\nA,35.1,-75.1\nB,35.2,-75.2\nC,35.3,-75.3\n",
    "Name,Lat,Lon,Notes\nD,35.4,-75.4,Deep",
    "Long,Lat,Name\n-75.5,35.5,E",
    "Spot,GPS\nF,35 45N 75 45W",
  ];
  expect(await placesIn(sheet.join("\n"))).toEqual([
    ["Unheaded", 35, -75],
    ["A", 35.1, -75.1],
    ["B", 35.2, -75.2],
    ["C", 35.3, -75.3],
    ["D", 35.4, -75.4],
    ["E", 35.5, -75.5],
    ["F", 35.75, -75.75],
  ]);
});

test("a mark whose words could be headings is still a mark", async () => {
  const sheet =
    "Name,Lat,Lon,From,Good\nReef,46,-124,GPS\nX,46.1,-124.1,Bob,Y\nLong Reef,47,-125,3 lat";
  expect((await placesIn(sheet)).map(([name]) => name)).toEqual(["Reef", "X", "Long Reef"]);
});

test.each(["Fishing Spot", "Reef Name", "Whereabouts"])(
  "names are found under %j, and other columns are kept in the note",
  async (heading) => {
    const sheet = `#,Species,${heading},Latitude,Longitude,Depth (ft),Notes,Tide\n1,Lingcod,Rockpile,46.1,-124.5,240,Snaggy,`;
    expect((await read(sheet)).waypoints).toEqual([
      {
        name: "Rockpile",
        lat: 46.1,
        lon: -124.5,
        note: "Snaggy\n#: 1\nSpecies: Lingcod\nDepth (ft): 240",
      },
    ]);
  },
);

test("rows with no position are skipped and listed", async () => {
  const sheet =
    "Name,Lat,Lon,Shallow,Deep\nHALIBUT,,\nA,46.1,-124.5\n\nAsk Bob,?,TBD\nLedge,,,40,120\nLat,Lon\n30 fathom line,\n46.2,-124.6";
  expect(await read(sheet)).toMatchObject({
    waypoints: [{ lat: 46.1 }, { lat: 46.2 }],
    skippedRows: [
      { number: 2, text: "HALIBUT" },
      { number: 5, text: "Ask Bob, ?, TBD" },
      { number: 6, text: "Ledge, 40, 120" },
      { number: 8, text: "30 fathom line" },
    ],
  });
});

test.each([
  ["-124.5,46.1,Rockpile", 46.1, -124.5],
  ["1,46.1,-124.5,40,Rockpile", 46.1, -124.5],
  ["-70.5,41.2,Rockpile", 41.2, -70.5],
  ["Rockpile;46,1;-124,5", 46.1, -124.5],
  ["Rockpile,46.1,N,124.5,W", 46.1, -124.5],
  ["Rockpile\t46 30N\t124 30W\t07:30", 46.5, -124.5],
  ["Rockpile,46 30N 124 30W", 46.5, -124.5],
])("with no headings, %j leaves no doubt", async (text, lat, lon) => {
  expect(await placesIn(text)).toEqual([["Rockpile", lat, lon]]);
});

test("degrees and minutes with no W take the home port's, and decimal degrees stay as written", async () => {
  const sheet = "Lat,Lon\n46 30,124 45\n13.4,144.6\nLat (DD.MM),Lon (DDD.MM)\n46.30,124.15";
  expect((await readMarks("marks.csv", sheet, { lat: 46.9, lon: -124.1 })).waypoints).toEqual([
    { lat: 46.5, lon: -124.75 },
    { lat: 13.4, lon: 144.6 },
    { lat: 46.5, lon: -124.25 },
  ]);
});

test("Excel's plain CSV is read, with its unreadable characters left in names", async () => {
  const sheet = "Name,Lat (°N),Lon (°W)\r\nBob\x92s,46°54.3\x92,124° 45'\r\n";
  expect(await placesIn(Buffer.from(sheet, "latin1"))).toEqual([["Bob\uFFFDs", 46.905, -124.75]]);
  expect(await placesIn(Buffer.from("Name,Lat,Lon\n\uFFFD,46,-124"))).toEqual([
    ["\uFFFD", 46, -124],
  ]);
});

test("other formats and oversized files are refused with what to do", async () => {
  await expect(readMarks("spots.xlsx", "PK")).rejects.toThrow(/Save the sheet as CSV/);
  await expect(readMarks("spots.usr", "\0")).rejects.toThrow(/cannot read ".usr" files/);
  await expect(readMarks("spots.csv", "x".repeat(50_000_001))).rejects.toThrow(/50 MB/);
  await expect(readMarks("spots.csv", `lat,lon\n${"46,-124\n".repeat(100_001)}`)).rejects.toThrow(
    /more than 100,000 waypoints/,
  );
  await expect(read("x\n".repeat(200_001))).rejects.toThrow(/limit of 200,000 rows/);
  await expect(read("x,".repeat(251))).rejects.toThrow(/over 250 columns/);
});

test("a long sheet keeps every quoted line break, and the true number of each row", async () => {
  const note = `Drift\n${"x".repeat(9000)}`;
  const rows = `A,46,-124,"Two\r\nlines, ""quoted"""\r\n\r\n`.repeat(1500);
  const { waypoints, skippedRows } = await read(
    `Name,Lat,Lon,Note\n${rows}B,47,-125,"${note}"\nEND`,
  );
  expect(waypoints.map((one) => one.note)).toEqual([
    ...Array(1500).fill('Two\nlines, "quoted"'),
    note,
  ]);
  expect(skippedRows).toEqual([{ number: 3003, text: "END" }]);
});
