import { portById } from "@core/chart";
import { KG_PER_POUND, type Units } from "@core/format/units";
import { catchEntry, entriesOf, logbookCsv, observationEntry } from "@core/logbook";
import { listReadings } from "@core/logbook/snapshot";
import { NO_BREAK_NEAR_KM } from "@core/ocean/layers";
import { openOldLog, planLogImport, saveLogImport } from "@core/saved/oldLog";
import { DAY_MS } from "@core/time";
import { freshDevice } from "@tests/support/importing";
import { catchOf, launchOn, memoryServer, momentOf, MORNING } from "@tests/support/memorySync";
import { strToU8, zipSync } from "fflate";

const SETTING = { home: portById("westport-wa"), now: MORNING + DAY_MS };
const NOON = Date.parse("2024-07-14T12:00-07:00");
const at = (clock: string) => Date.parse(`2024-07-14T${clock}-07:00`);
const pounds = (count: number) => expect.closeTo(count * KG_PER_POUND, 4);

async function read(file: string | Uint8Array, answers = {}) {
  return (await openOldLog(typeof file === "string" ? strToU8(file) : file, SETTING))(answers);
}
const firstOf = async (file: string, answers = {}) => (await read(file, answers)).catches[0];
const asked = ({ questions }) =>
  questions.map(({ text, choices }) => [text, ...choices.map(({ label }) => label)]);

async function importInto(
  app: ReturnType<typeof launchOn>,
  file: string | Uint8Array,
  answers = {},
) {
  const saved = {
    catches: app.list("catches"),
    observations: app.list("observations"),
    days: app.list("days"),
  };
  const plan = await planLogImport(await read(file, answers), saved);
  await saveLogImport(plan, app, async () => {});
  return plan;
}

const PAPER_LOG = [
  ["Petrel's log"],
  [],
  ["Date", "Time", "Fish", "Qty", "Weight", "Lat", "Long", "Water temp", "Lure", "Angler", "Notes"],
  ["", "", "", "", "lbs", "", "", "°F", "", "", ""],
  [
    "7/14/24",
    "6:30 am",
    "King",
    "1",
    "22.5",
    "46 54.3 N",
    "124 45.0 W",
    "59",
    "Herring",
    "José",
    "First light",
  ],
  ['"', "", "Silvers", "2", "7 lb 8 oz", "", "", "n/a", "", "", ""],
  [],
  ["7/14/24", "dusk", "Cabezon", "", "big", "", "", "", "", "", ""],
  ["7/15/24", "", "Skunked", "", "", "", "", "", "", "", "Fog"],
  ["7/41/24", "", "Coho", "1", "", "", "", "", "", "", ""],
  ["Total", "", "", "5", "30", "", "", "", "", "", ""],
];
const csvOf = (rows: string[][], delimiter = ",") =>
  rows
    .map((cells) => cells.map((cell) => (cell === '"' ? '""""' : cell)).join(delimiter))
    .join("\r\n");

test.each([",", ";", "\t", "|"])(
  "reads a log as people keep one, split at %j",
  async (delimiter) => {
    const log = await read(csvOf(PAPER_LOG, delimiter));
    expect(asked(log)).toEqual([
      ["What weighs 7 lb 8 oz, in a row of 2 fish?", "One fish", "All of them"],
    ]);
    expect(log.catches).toMatchObject([
      {
        time: at("06:30"),
        speciesId: "chinook",
        count: 1,
        weightKg: pounds(22.5),
        lat: 46.905,
        lon: -124.75,
        lure: "Herring",
        note: "First light\nAngler: José",
        snapshot: { sst: 15 },
      },
      {
        time: NOON,
        isUntimed: true,
        speciesId: "coho",
        count: 2,
        weightKg: pounds(7.5),
        note: undefined,
      },
      { otherSpecies: "Cabezon", count: 1, note: "Time: dusk\nWeight (lbs): big" },
    ]);
    expect(log).toMatchObject({
      days: [{ id: "2024-07-15", note: "Fog\nFish: Skunked" }],
      skippedRows: ["Row 1: Petrel's log", "Row 11: Total, 5, 30"],
      unreadRows: ['Row 10: "7/41/24" is not a date. 7/41/24, Coho, 1'],
      unreadCells: ["Row 8, Time: dusk", "Row 8, Weight (lbs): big"],
    });
    expect(log.columns[4]).toMatchObject({
      role: { answer: "weightKg" },
      example: { written: "22.5", read: "22.5 lb" },
    });
  },
);

test("a row with only a date is a day in the logbook", async () => {
  const app = launchOn(freshDevice());
  await importInto(app, "Date,Fish\n2024-07-14,Coho\n2024-07-15,");
  expect(entriesOf({ days: app.list("days") }, SETTING.home.timeZone)).toMatchObject([
    { day: "2024-07-15" },
  ]);
});

test("a row with no fish keeps its time, its place and what was fished for", async () => {
  const { days } = await read("Date,Time,Fish,Count,Lat,Lon\n2024-07-14,06:30,Coho,0,46.5,-124.5");
  expect(days[0].note).toBe("Time: 06:30\nFish: Coho\nLat: 46.5\nLon: -124.5");
});

test("old catches keep their gaps, on the phone and on the server", async () => {
  const lookUp = async (moments) =>
    moments.map(({ snapshot }) => ({ snapshot: { ...snapshot, sst: 20 }, hasFailed: false }));
  const server = memoryServer({ clock: { now: () => MORNING }, lookUp });
  const [phone, tablet] = [launchOn(freshDevice()), launchOn(freshDevice())];
  await importInto(
    phone,
    "Date,Time,Species,Lat,Lon\n2027-08-13,,Coho,46.7,-124.9\n2027-08-13,06:30,Coho,,\n2027-08-13,,Ling,0,0",
  );
  for (const app of [phone, tablet]) await app.sync(server.send);

  const catches = tablet.list("catches");
  expect(catches.map(({ lat, isUntimed }) => [lat, isUntimed])).toEqual([
    [46.7, true],
    [undefined, undefined],
    [undefined, true],
  ]);
  for (const { snapshot } of catches)
    expect([listReadings(snapshot), snapshot.solunarPhase]).toEqual([[], null]);

  await tablet.update("catches", catches[2].id, { time: MORNING, isUntimed: undefined });
  for (const app of [tablet, phone]) await app.sync(server.send);
  const edited = phone.replica.tables.catches.records.get(catches[2].id);
  expect([edited.time, edited.isUntimed, edited.lat]).toEqual([MORNING, undefined, undefined]);
});

describe("dates and times", () => {
  test.each([
    "2024-07-14",
    "2024/7/14",
    "20240714",
    "7/14/2024",
    "14.07.24",
    "14-Jul-24",
    "Sun July 14th 2024",
    "14 de julio de 2024",
    "45487",
    "7/14/2024 12:00:00 AM",
  ])("%s", async (date) => {
    expect(await firstOf(`Date,Species\n${date},Coho`)).toMatchObject({
      time: NOON,
      isUntimed: true,
    });
  });

  test.each(["14:05", "2:05 p.m.", "2:05p", "1405", "14.05", "14h05", "0.586805", "21:05Z"])(
    "%s",
    async (clock) => {
      expect((await firstOf(`Date,Time,Species\n2024-07-14,${clock},Coho`)).time).toBe(at("14:05"));
    },
  );

  test.each(["2024-07-14T21:05:00Z", "2024-07-14T17:05:00-04:00", "7/14/24 2:05 PM"])(
    "%s",
    async (when) => {
      expect((await firstOf(`Date,Species\n${when},Coho`)).time).toBe(at("14:05"));
    },
  );

  test("a time is right on the day that the clocks change", async () => {
    expect((await firstOf("Date,Time,Species\n2024-03-10,09:00,Coho")).time).toBe(
      Date.parse("2024-03-10T09:00-07:00"),
    );
  });

  test("an ambiguous date gets a question, unless another row settles it", async () => {
    const file = "Date,Species\n7/8/2024,Coho";
    expect(asked(await read(file))).toEqual([
      ["Which day is 7/8/2024?", "Jul 8, 2024", "Aug 7, 2024"],
    ]);
    const august = Date.parse("2024-08-07T12:00-07:00");
    expect((await firstOf(file, { "format:date": "dmy" })).time).toBe(august);
    expect(await read(`${file}\n25/8/2024,Coho`)).toMatchObject({
      questions: [],
      catches: [{ time: august }, {}],
    });
  });

  test("a date with no year takes its title's, or gets a question", async () => {
    expect((await firstOf("Season 2024\nDate,Species\nJul 14,Coho")).time).toBe(NOON);
    expect((await firstOf("Year,Month,Day,Species\n2024,July,14,Coho")).time).toBe(NOON);
    const bare = "Date,Species\n7/14,Coho";
    expect((await read(bare)).questions).toMatchObject([
      { text: "In which year was 7/14?", answer: undefined },
    ]);
    expect((await firstOf(bare, { year: "2024" })).time).toBe(NOON);
  });

  test("a row with no date, and an hour with no am or pm, get a question", async () => {
    const file = "Date,Time,Species,Count\n2024-07-14,9:00,Coho,1\n,2:30,King,1\n,,,2";
    expect(asked(await read(file)).map(([text]) => text)).toEqual([
      "Row 3 has no date. Which day is it?",
      "When is 2:30?",
    ]);
    expect(await read(file, { undated: "above", "format:time": "pm" })).toMatchObject({
      catches: [{ time: at("09:00") }, { time: at("14:30") }],
      skippedRows: ["Row 4: 2"],
    });
  });

  test("an hour with no am or pm gets its question after a date too", async () => {
    const file = "Date,Species\n7/14/24 2:30,Coho";
    expect(asked(await read(file))).toEqual([["When is 2:30?", "In the afternoon", "Before dawn"]]);
    expect((await firstOf(file)).time).toBe(at("14:30"));
    expect((await firstOf(`${file}\n7/14/24 15:00,Coho`)).time).toBe(at("02:30"));
  });

  test.each(["8/14-15", "Aug 14-15", "14–15 Aug", "Aug 14 & 15", "8/14 - 15"])(
    "%s is two days, and no day of 2015",
    async (days) => {
      expect(await read(`Date,Species\n2024-07-14,Coho\n${days},Albacore`)).toMatchObject({
        catches: [{ speciesId: "coho" }],
        unreadRows: [expect.stringContaining(`Row 3: "${days}" is not a date`)],
      });
    },
  );

  test("a remark on a row of its own sets no year, and ends no day", async () => {
    const file =
      "Season 2024\nDate,Fish,Notes\n7/14,Coho,\n,,Best day since 2009\n,King,\n7/14,Ling,";
    expect(await read(file, { undated: "above" })).toMatchObject({
      catches: [{ time: NOON }, { time: NOON }, { time: NOON }],
      days: [{ id: "2024-07-14", note: "Best day since 2009" }],
    });
  });

  test("when a form was sent, or the boat came in, is not when the fish bit", async () => {
    const file =
      "Timestamp,Date,Time out,Time in,Time (end),Fish\n7/20/2024 19:02:11,7/14/2024,5:30,16:00,15:00,Coho";
    expect(await firstOf(file)).toMatchObject({ time: NOON, isUntimed: true });
    expect((await firstOf("Timestamp,Fish\n7/14/2024 19:02,Coho")).time).toBe(at("19:02"));
  });

  test("a day that is still to come is named and left out", async () => {
    expect((await read("Date,Species\n2042-07-14,Coho")).unreadRows).toEqual([
      "Row 2: Jul 14, 2042 is in the future. 2042-07-14, Coho",
    ]);
  });
});

describe("numbers", () => {
  test("a column with no unit gets a question, and so does a bare Depth", async () => {
    const file = "Date,Species,Weight,Depth,Temp\n2024-07-14,Coho,12,30,14.5";
    expect(asked(await read(file))).toEqual([
      ['"Depth" is the depth of what?', "The water", "The hook"],
      ['What is 30 under "Depth"?', "30 ft", "30 fm", "30 m"],
      ['What is 12 under "Weight"?', "12 lb", "12 kg", "12 oz", "12 g"],
    ]);
    const answers = { depthOf: "hookDepthM", "format:depth": "ft", "format:weight": "kg" };
    expect(await firstOf(file, answers)).toMatchObject({
      weightKg: 12,
      depthM: 9.144,
      snapshot: { sst: 14.5, depthM: null },
    });
  });

  test("decimal commas are decimals, and 1,250 goes by the other numbers or gets a question", async () => {
    const weights = async (...cells) => {
      const log = await read(
        ["Datum;Fischart;Gewicht in kg", ...cells.map((cell) => `14.07.2024;Coho;${cell}`)].join(
          "\n",
        ),
      );
      return log.questions[0]?.text ?? log.catches.map(({ weightKg }) => weightKg);
    };
    expect(await weights("3,5", "1,250", "1.250 g")).toEqual([3.5, 1.25, 1.25]);
    expect(await weights("3.5", "1,250 g", "1.250")).toEqual([3.5, 1.25, 1.25]);
    expect(await weights("1,250")).toBe("Which number is 1,250?");
  });

  test("words in a heading's brackets say what is measured", async () => {
    const file =
      "Date,Fish,Temp (air),Temp (water °F),Wind (dir),Swell (period),Depth (hook ft),Weight (gutted lb)\n2024-07-14,Coho,70,59,180,12,30,8";
    expect(await read(file)).toMatchObject({
      questions: [],
      catches: [
        {
          snapshot: { sst: 15, windKt: null, windDir: 180, waveM: null, swellPeriodS: 12 },
          depthM: 9.144,
          weightKg: pounds(8),
          note: "Temp (air): 70",
        },
      ],
    });
  });

  test("the weight of a whole catch is no fish's weight", async () => {
    const file = "Date,Fish,Count,Lbs\n2024-07-14,Albacore,12,220\n2024-07-15,Albacore,1,25";
    const { catches, unreadCells } = await read(file, { weightOf: "all" });
    expect(catches.map(({ weightKg, note }) => [weightKg, note])).toEqual([
      [undefined, "Lbs: 220"],
      [pounds(25), undefined],
    ]);
    expect(unreadCells).toEqual([]);
  });

  test("pounds and ounces in two columns add up", async () => {
    expect(await firstOf('Date,Fish,Lbs,Oz,Length\n2024-07-14,Coho,8,4,28 1/2"')).toMatchObject({
      weightKg: pounds(8.25),
      lengthCm: 72.39,
    });
  });

  test("a Size is a length or a weight, as its cell says", async () => {
    expect(
      (await read("Date,Fish,Size\n2024-07-14,Coho,8 lb\n2024-07-14,Coho,70cm")).catches,
    ).toMatchObject([{ weightKg: pounds(8) }, { lengthCm: 70 }]);
  });

  test("a row that a decimal comma has split is named, and not misread", async () => {
    expect(await read("Date,Fish,Weight (kg),Lure\n2024-07-14,Coho,3,5,Spoon")).toMatchObject({
      catches: [],
      unreadRows: [expect.stringContaining("Row 2: It has more cells")],
    });
  });
});

describe("fish", () => {
  const fishIn = async (file) =>
    (await read(file)).catches.map(({ speciesId, otherSpecies, count, outcome, note }) =>
      [speciesId ?? otherSpecies, count, outcome, note].filter(Boolean).join(" "),
    );

  test("local names are known, and a name that says more or could be several is kept", async () => {
    const names = [
      "Albies",
      "ling cod",
      "Mahi-mahi",
      "Black rockfish",
      "Canary",
      "Wild coho",
      "Tuna",
      "California halibut",
    ];
    expect(
      await fishIn(["Date,Species", ...names.map((name) => `2024-07-14,${name}`)].join("\n")),
    ).toEqual([
      "albacore 1",
      "lingcod 1",
      "dorado 1",
      "rockfish 1 Species: Black rockfish",
      "shelfRockfish 1 Species: Canary",
      "coho 1 Species: Wild coho",
      "Tuna 1",
      "California halibut 1",
    ]);
  });

  test.each([
    ["Kings", "chinook", "Kings"],
    ["Ling", "lingcod", "Ling"],
    ["Red snapper", "Red snapper", "redSnapper"],
    ["Sea bass", "Sea bass", "blackSeaBass"],
    ["Cod", "Cod", "Cod"],
    ["Chinook", "chinook", "chinook"],
    ["Dolphin", "dorado", "dorado"],
    ["Ono", "wahoo", "wahoo"],
  ])("%s is %s at home in the Northwest, and %s in the Gulf", async (name, atHome, inGulf) => {
    const file = `Date,Species,Latitude,Longitude\n2024-07-14,${name},,\n2024-08-14,${name},28.6,-89.4`;
    expect(await fishIn(file)).toEqual([`${atHome} 1`, `${inGulf} 1`]);
  });

  test.each([
    [
      "Coho kept,Coho released,Kings,Cabezon,Total",
      "2,3,0,1,6",
      ["coho 2 kept Total: 6", "coho 3 released Total: 6", "Cabezon 1 Total: 6"],
    ],
    ["Species,Kept,Released", "Coho,2,3", ["coho 2 kept", "coho 3 released"]],
    ["Species,Count,Kept", "Coho,5,2", ["coho 2 kept", "coho 3 released"]],
    ["Species,Kept?", "Coho,N", ["coho 1 released"]],
    ["Catch", '"2 coho, 1 king"', ["coho 2", "chinook 1"]],
    ["Fish caught,Number caught", "Sturgeon,2", ["Sturgeon 2"]],
    ["Species,Fish #", "Coho,2", ["coho 1 Fish #: 2"]],
    ["Species,Count", "Coho,limit", []],
    ["Species,Result", "Coho,Lost", []],
    ["Catch", '"Coho 2, King: 1"', ["coho 2", "chinook 1"]],
    ["Catch", '"2 coho, 1 lost"', ["coho 2 Catch: 2 coho, 1 lost"]],
    ["Catch", "Coho - 2", ["coho 2"]],
    ["Catch,Count", "King 22,1", ["chinook 1 Catch: King 22"]],
    ["Catch", "2 coho and a king", ["coho 2", "chinook 1"]],
    ["Black rockfish,Coho", "3,0", ["rockfish 3 Black rockfish: 3"]],
  ])("%s: %s", async (headings, cells, fish) => {
    expect(await fishIn(`Date,${headings}\n2024-07-14,${cells}`)).toEqual(fish);
  });

  test("a number after a name gets a question", async () => {
    const file = "Date,Catch\n2024-07-14,King 22";
    expect(asked(await read(file))).toEqual([
      ['What is the 22 in "King 22"?', "The number of fish", "Something else"],
    ]);
    expect(await firstOf(file, { "number:king:2": "other" })).toMatchObject({
      count: 1,
      note: "Catch: King 22",
    });
  });

  test("the answer about one name's number holds for no other", async () => {
    const cells = ['"3 coho, lost 2"', '"2 coho, King 22"', "Coho 3", "King 2"];
    const file = ["Date,Catch", ...cells.map((cell) => `2024-07-14,${cell}`)].join("\n");
    expect(asked(await read(file)).map(([text]) => text)).toEqual([
      'What is the 22 in "King 22"?',
      'What is the 3 in "Coho 3"?',
      'What is the 2 in "King 2"?',
    ]);
    const answers = {
      "number:king:2": "other",
      "number:coho:1": "count",
      "number:king:1": "count",
    };
    const { catches } = await read(file, answers);
    expect(catches.map(({ speciesId, count }) => `${count} ${speciesId}`)).toEqual([
      "3 coho",
      "2 coho",
      "1 chinook",
      "3 coho",
      "2 chinook",
    ]);
  });

  test("a fish on a Mean Green lure, or of average size, is no total", async () => {
    const file =
      "Date,Fish,Lure,Size\n2024-07-14,Albie,,\n,Albie,Mean Green,\n,Albie,,average\nAverage,Albie,,20";
    expect(await read(file, { undated: "above" })).toMatchObject({
      catches: [{}, { lure: "Mean Green" }, { note: "Size: average" }],
      skippedRows: ["Row 5: Average, Albie, 20"],
    });
  });

  test("a column that numbers the rows is not a count", async () => {
    expect(await fishIn("#,Date,Fish\n7,2024-07-14,Coho")).toEqual(["coho 1 #: 7"]);
  });

  test("the angler can correct a column and a name", async () => {
    const answers = {
      "role:scale": "weightKg",
      "format:scale": "lb",
      "role:a": "latitude",
      "role:b": "longitude",
      "role:beer": "unused",
      "species:tuna": "albacore",
    };
    expect(
      await firstOf("Date,Fish,A,Scale,B,Beer\n2024-07-14,Tuna,46.5,20,-125,6", answers),
    ).toMatchObject({
      speciesId: "albacore",
      weightKg: pounds(20),
      lat: 46.5,
      lon: -125,
      note: "Fish: Tuna",
    });
  });
});

test("a longitude with no sign gets a question, and half a position stays text", async () => {
  const file = "Date,Fish,Lat,Lon\n2024-07-14,Coho,46.5,124.5\n2024-07-14,Coho,46.5,";
  expect(asked(await read(file))[0].slice(1)).toEqual([
    "46°30.00′N 124°30.00′W",
    "46°30.00′N 124°30.00′E",
  ]);
  expect(
    (await read(file, { hemisphere: "west" })).catches.map(({ lon, note }) => [lon, note]),
  ).toEqual([
    [-124.5, undefined],
    [undefined, "Lat: 46.5"],
  ]);
});

test("a sheet with no headings is read by its values", async () => {
  expect(await firstOf("2024-07-14;06:30;Coho;46.512;-124.512")).toMatchObject({
    time: at("06:30"),
    speciesId: "coho",
    lat: 46.512,
  });
});

test("UTF-16 is read by its mark, and a code page gets a question", async () => {
  const text = "Date\tFish\tNotes\r\n2024-07-14\tCoho\tWith José";
  expect((await read(Buffer.from(`\uFEFF${text}`, "utf16le"))).catches[0].note).toBe("With José");
  const log = await read(Buffer.from(text, "latin1"), { encoding: "windows-1252" });
  expect(asked(log)[0].slice(0, 3)).toEqual(["Which reads right?", "With José", "With JosÈ"]);
  expect(log.catches[0].note).toBe("With José");
});

describe("workbooks", () => {
  const text = (reference, value) =>
    `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const sheetOf = (row) =>
    `<worksheet><sheetData><row r="2">${text("A2", "Date")}${text("B2", "Time")}${text("C2", "Fish")}${text("D2", "Weight")}</row><row r="4">${row}</row></sheetData></worksheet>`;
  const PARTS = {
    "workbook.xml":
      '<workbook xmlns:r="r"><sheets><sheet name="Log" r:id="b"/><sheet name="2023" r:id="a"/></sheets></workbook>',
    "_rels/workbook.xml.rels":
      '<Relationships><Relationship Id="a" Target="/xl/worksheets/sheet2.xml"/><Relationship Id="b" Target="worksheets/sheet1.xml"/></Relationships>',
    "sharedStrings.xml":
      '<sst><si><r><t xml:space="preserve">King </t></r><r><t>salmon</t></r></si></sst>',
    "styles.xml":
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0.0&quot; lbs&quot;"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/><xf numFmtId="164"/></cellXfs></styleSheet>',
    "worksheets/sheet1.xml": sheetOf(
      '<c r="A4" s="1"><v>45487</v></c><c r="B4" s="2"><v>0.27083333333333331</v></c><c r="C4" t="s"><v>0</v></c><c r="D4" s="3"><f>A9</f><v>22.299999999999997</v></c>',
    ),
    "worksheets/sheet2.xml": sheetOf(text("A4", "Aug 2") + text("C4", "Halibut")),
  };
  const workbookOf = (parts: Record<string, string>) =>
    zipSync(
      Object.fromEntries(Object.entries(parts).map(([name, xml]) => [`xl/${name}`, strToU8(xml)])),
    );

  test("every sheet is read, with its dates, times and units", async () => {
    expect(await read(workbookOf(PARTS))).toMatchObject({
      questions: [],
      catches: [
        { time: at("06:30"), speciesId: "chinook", weightKg: pounds(22.3) },
        { time: Date.parse("2023-08-02T12:00-07:00"), isUntimed: true, speciesId: "halibut" },
      ],
    });
  });

  test("a sheet that names no fish gets a question", async () => {
    const totals = sheetOf(text("A4", "Aug 2") + text("C4", "9")).replace("Fish", "Total");
    const log = await read(workbookOf({ ...PARTS, "worksheets/sheet2.xml": totals }), {
      "sheet:2023": "no",
    });
    expect(log).toMatchObject({
      questions: [{ text: 'Does the sheet "2023" list catches?' }],
      catches: [{ speciesId: "chinook" }],
      skippedRows: ["2023, row 2: Date, Time, Total, Weight", "2023, row 4: Aug 2, 9"],
    });
  });

  test.each(['name="Personal bests"', 'name="2023" state="hidden"'])(
    "a sheet that may repeat the others gets a question: %s",
    async (attributes) => {
      const workbook = PARTS["workbook.xml"].replace('name="2023"', attributes);
      const { questions } = await read(workbookOf({ ...PARTS, "workbook.xml": workbook }));
      expect(questions[0].text).toMatch(/^Does the sheet/);
    },
  );

  test("2:30 gets its question, unless the cell shows am or a leading zero", async () => {
    async function questionsUnder(format: string) {
      const { questions } = await read(
        workbookOf({
          ...PARTS,
          "styles.xml": PARTS["styles.xml"]
            .replace("<numFmts>", '$&<numFmt numFmtId="165" formatCode="hh:mm"/>')
            .replace('"20"', `"${format}"`),
          "worksheets/sheet1.xml": PARTS["worksheets/sheet1.xml"].replace(
            /0\.27\d+/,
            "0.1041666667",
          ),
        }),
      );
      return questions.length;
    }
    expect(await Promise.all(["20", "18", "165"].map(questionsUnder))).toEqual([1, 0, 0]);
  });

  test("an old Mac's dates count from 1904", async () => {
    const fromMac = {
      "workbook.xml": PARTS["workbook.xml"].replace("<sheets>", '<workbookPr date1904="1"/>$&'),
      "worksheets/sheet1.xml": PARTS["worksheets/sheet1.xml"].replace("45487", "44025"),
    };
    expect((await read(workbookOf({ ...PARTS, ...fromMac }))).catches[0].time).toBe(at("06:30"));
  });

  test.each([
    ["cut short", workbookOf(PARTS).slice(0, -30)],
    ["not an Excel workbook", zipSync({ "content.xml": strToU8("<a/>") })],
    ["Save the sheet as XLSX or CSV", new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0, 0])],
    ["empty", " \n"],
    ["No catches were found", "Name,Lat,Lon\nReef,46.5,-124.5"],
    ["over 50,000 rows", `Date,Fish\n${"2024-07-14,Coho\n".repeat(50_001)}`],
  ])("a file is refused as: %s", (message, file) => expect(read(file)).rejects.toThrow(message));
});

describe("importing again", () => {
  test("adds nothing, whatever the answers, the spelling or the edits since", async () => {
    const app = launchOn(freshDevice());
    const file = "Date,Fish,Weight\n7/8/24,Coho,8\n7/8/24,Coho,8\n7/9/24,none,";
    await importInto(app, file, { "format:date": "mdy", "format:weight": "lb" });
    const respelled = await importInto(
      app,
      "Date;Species;Weight (lb)\n2024-07-08;Silver;8,0\n2024-07-08;Silver;8,0",
    );
    expect(respelled).toMatchObject({ catches: [], knownCount: 2 });

    await app.update("catches", app.list("catches")[0].id, { weightKg: 5 });
    const again = await importInto(app, file, { "format:date": "mdy", "format:weight": "kg" });
    expect(again).toMatchObject({
      catches: [],
      days: [],
      importedBefore: { catches: app.list("catches").map(({ id }) => id), days: ["2024-07-09"] },
    });
  });

  test("offers to undo only its own rows, not another file's or the angler's", async () => {
    const app = launchOn(freshDevice());
    await importInto(app, "Date;Species\n14.07.2024;Silver");
    await app.create("days", [{ id: "2024-07-15", note: "Fog" }]);
    const file = "Date,Fish,Notes\n2024-07-14,Coho,\n2024-07-15,,Fog\n2024-07-16,King,";
    const { catches } = await importInto(app, file);
    expect(catches).toMatchObject([{ speciesId: "chinook" }]);
    expect((await importInto(app, file)).importedBefore).toEqual({
      catches: [catches[0].id],
      observations: [],
      days: [],
    });
  });

  test("adds only the rows that are new, even those that look like an old one", async () => {
    const app = launchOn(freshDevice());
    const file = "Date,Fish,Angler\n2024-07-14,Coho,Sue";
    await importInto(app, file);
    await importInto(app, `${file}\n2024-07-14,Coho,Sue`);
    await importInto(app, "Date,Fish,Angler\n2024-07-14,Coho,Tom");
    expect(app.list("catches").map(({ note }) => note)).toEqual([
      "Angler: Sue",
      "Angler: Sue",
      "Angler: Tom",
    ]);
  });
});

describe("Blueseam's own export", () => {
  const dated = (value) => ({ value, sourceTime: MORNING });
  const READINGS = {
    sst: 16.53,
    depthM: 1218.4,
    chlorophyll: 1.234,
    clarity: 0.061,
    salinity: 32.14,
    windKt: 12.3,
    windDir: 0,
    waveM: 1.83,
    swellPeriodS: 9.4,
    currentKt: 0.42,
    currentDir: 171,
    tideHeightFt: -1.27,
    tidePhase: "falling" as const,
    extraReadings: {
      breakDistanceKm: dated(2.4),
      temperature30C: dated(11.2),
      seabedTemperatureC: dated(3.4),
    },
  };
  const exportOf = (app, units: Units) =>
    logbookCsv(
      [...app.list("catches").map(catchEntry), ...app.list("observations").map(observationEntry)],
      units,
    );
  const EVERY_UNIT = ["imperial", "metric"].flatMap((system) =>
    ["feet", "fathoms", "meters"].flatMap((depth) =>
      ["fahrenheit", "celsius"].map((temperature) => ({ system, depth, temperature }) as Units),
    ),
  );

  test.each(EVERY_UNIT)(
    "comes back the same in %j, and adds nothing to its own account",
    async (units) => {
      const [source, empty] = [launchOn(freshDevice()), launchOn(freshDevice())];
      await source.create("catches", [
        catchOf({
          ...momentOf(MORNING + 41_000, READINGS),
          speciesId: "albacore",
          count: 3,
          outcome: "kept",
          lengthCm: 81.3,
          weightKg: 10.47,
          depthM: 9.1,
          lure: '-Cedar, 6"',
          note: "=1+1\nBirds; ½ mile",
        }),
        catchOf({
          ...momentOf(MORNING, { extraReadings: { breakDistanceKm: dated(NO_BREAK_NEAR_KM) } }),
          lengthCm: 1,
          weightKg: 300,
          depthM: 2000,
          lure: "same",
          note: "'=kept",
        }),
        catchOf({
          ...momentOf(MORNING - 6 * 3_600_000),
          speciesId: "shelfRockfish",
          lure: "?",
          note: "Total chaos",
        }),
      ]);
      await source.create("observations", [{ ...momentOf(), type: "ripOrSlick", note: "Kelp" }]);
      await importInto(source, "Date,Fish\n2019-05-25,Cabezon");
      const file = exportOf(source, units);

      expect(await read(file)).toMatchObject({
        questions: [],
        skippedRows: [],
        unreadRows: [],
        unreadCells: [],
      });
      await importInto(empty, file);
      expect(exportOf(empty, units)).toBe(file);
      expect(await importInto(source, file)).toMatchObject({
        catches: [],
        observations: [],
        knownCount: 5,
      });
    },
  );

  test("the first release's is read too", async () => {
    const file = [
      "\uFEFFDate,Time,Time zone,Type,Latitude,Longitude,Species,Count,Kept or released,Length (in),Weight (lb),Hooked at (ft),Lure,Note,Sea temperature (°F),Water depth (fm),Chlorophyll (mg/m³),Clarity (/m),Salinity (PSU),Wind (kt),Wind from (° T),Waves (ft),Swell period (s),Current (kt),Current toward (° T),Tide height (ft),Tide,Solunar period",
      "2024-07-14,06:30,America/Los_Angeles,Catch,46.72,-124.95,Albacore,2,Released,30,20,10,Clone,,59,500,0.25,0.06,32.1,12,315,5,9,0.4,170,3.5,Rising,Major",
    ].join("\r\n");
    expect(await firstOf(file)).toMatchObject({
      time: at("06:30"),
      lat: 46.72,
      lon: -124.95,
      speciesId: "albacore",
      count: 2,
      outcome: "released",
      lengthCm: 76.2,
      weightKg: pounds(20),
      depthM: 3.048,
      lure: "Clone",
      note: undefined,
      snapshot: {
        sst: 15,
        depthM: 914.4,
        chlorophyll: 0.25,
        clarity: 0.06,
        salinity: 32.1,
        windKt: 12,
        windDir: 315,
        waveM: 1.524,
        swellPeriodS: 9,
        currentKt: 0.4,
        currentDir: 170,
        tideHeightFt: 3.5,
        tidePhase: "rising",
        solunarPhase: "major",
      },
    });
  });
});
