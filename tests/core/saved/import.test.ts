import { type Marks, readMarks, writeGpx } from "@core/exchange";
import { planImport, plannedIds, saveImport } from "@core/saved";
import { loadTrackPoints } from "@core/sync";
import { freshDevice, holdingsOf, NO_CHOICES } from "@tests/support/importing";
import { launchOn, memoryServer, MORNING, SPOT, waypointOf } from "@tests/support/memorySync";

const at = (north, east = 0) => ({ lat: 46 + north / 1000, lon: -125 + east / 1000 });
const line = (length, east = 0) => Array.from({ length }, (_, n) => at(n, east * n));
const marksOf = (some: Partial<Marks>): Marks => ({
  waypoints: [],
  routes: [],
  tracks: [],
  zones: [],
  ...some,
});
const FILE = marksOf({
  waypoints: line(250).map((point, n) => ({ ...point, name: `Mark ${n}` })),
  zones: [{ name: "Pen", polygon: [at(0), at(9), at(0, 9)] }],
  // The same name, start and length.
  tracks: [1, -1].map((east) => ({ name: "Trail", segments: [line(600, east)] })),
});

async function importInto(app, marks, choices = {}, beforeStep = async () => {}) {
  const plan = await planImport(
    marksOf(marks),
    await holdingsOf(app),
    { ...NO_CHOICES, ...choices },
    MORNING,
  );
  await saveImport(plan, "red", app, beforeStep);
  return plan;
}

const NOTHING = { waypoints: [], zones: [], tracks: [] };
const namesIn = (app) => app.list("waypoints").map(({ name }) => name);

test("importing again adds nothing, even after edits, and brings back only what was deleted", async () => {
  const app = launchOn(freshDevice());
  await importInto(app, FILE);
  const [renamed, deleted] = app.list("waypoints");
  await app.update("waypoints", renamed.id, { name: "Honey hole", ...SPOT });
  await app.update("zones", app.list("zones")[0].id, { name: "Reef" });
  await app.update("tracks", app.list("tracks")[0].id, { name: "Sunday" });
  expect(await importInto(app, FILE)).toMatchObject({ ...NOTHING, knownCount: 253 });

  await app.delete("waypoints", deleted.id);
  expect((await importInto(app, FILE)).waypoints).toMatchObject([{ name: deleted.name }]);
});

test("an import that stops at any step is completed by the next", async () => {
  for (let allowed = 0; allowed < 9; allowed++) {
    const device = freshDevice();
    let steps = 0;
    const stopping = importInto(launchOn(device), FILE, {}, async () => {
      if (steps++ === allowed) throw new Error("Killed");
    });
    await expect(stopping).rejects.toThrow("Killed");

    const app = launchOn(device);
    await importInto(app, FILE);
    expect([app.list("waypoints").length, app.list("zones").length]).toEqual([250, 1]);
    const tracks = await Promise.all(
      app.list("tracks").map(({ id }) => loadTrackPoints(app.replica, id)),
    );
    expect(tracks.map((points) => [points.length, points[1].lon, points[599].lon])).toEqual([
      [600, -124.999, -124.401],
      [600, -125.001, -125.599],
    ]);
  }
});

test("marks made in the app are known again in their export, which rounds them", async () => {
  const app = launchOn(freshDevice());
  const fine = (n) => ({ lat: 46 + n / 7, lon: -125 + (n * n) / 13 });
  const waypoints = await app.create("waypoints", [
    { ...waypointOf("Two  spaces\u0007"), ...fine(1) },
  ]);
  const zones = await app.create("zones", [
    { name: "Pen", color: "red", polygon: [1, 2, 3].map(fine) },
  ]);
  expect(
    await importInto(app, await readMarks("a.gpx", writeGpx({ waypoints, zones }))),
  ).toMatchObject(NOTHING);
});

test("a route's points become waypoints, and no distinct mark or note is dropped", async () => {
  const app = launchOn(freshDevice());
  await importInto(app, {
    waypoints: [
      { ...at(1), name: "012", note: "Lings" },
      { ...at(1), name: "012", note: "On the ebb" },
      { ...at(2), name: "012" },
      { ...at(2), name: "Same spot" },
      { ...at(3), note: "Only a note\nDepth: 40" },
      at(0),
    ],
    routes: [
      {
        name: "Loop",
        note: "Troll it north",
        points: [at(7), { ...at(1), name: "012" }, at(2), at(8), at(7)],
      },
    ],
  });
  expect(namesIn(app)).toEqual([
    "012",
    "012",
    "Same spot",
    "Only a note",
    "46°00.00′N 125°00.00′W",
    "Loop 1",
    "Loop 4",
  ]);
  expect(app.list("waypoints")[0].note).toBe("Lings\nOn the ebb\nRoute: Loop, point 2");
  expect(app.list("waypoints")[3].note).toBe("Depth: 40");
  expect(app.list("waypoints")[5].note).toBe("Troll it north");
});

test("a long name moves into the note, and what cannot fit is counted or refused", async () => {
  const app = launchOn(freshDevice());
  const name = "🐟".repeat(60);
  const plan = await importInto(app, {
    waypoints: [
      { ...at(0), name },
      { ...at(1), name: "A", note: "x".repeat(3000) },
    ],
  });
  expect(plan.shortenedNoteCount).toBe(1);
  expect(app.list("waypoints")[0]).toMatchObject({ name: `${"🐟".repeat(39)}…`, note: name });
  await expect(
    importInto(app, { zones: [{ name: "Reserve", polygon: line(501) }] }),
  ).rejects.toThrow('A zone has at most 500 corners, and "Reserve" has 501.');
});

test("a longitude with no sign is made west only when the user says so", async () => {
  const file = {
    waypoints: [
      { lat: 46.7, lon: 124.9, name: "Off Westport" },
      { lat: -36, lon: 175, name: "Hauraki" },
    ],
  };
  const [asWritten, corrected] = [launchOn(freshDevice()), launchOn(freshDevice())];
  await importInto(asWritten, file);
  await importInto(corrected, file, { addsWest: true });
  await importInto(corrected, file);
  expect(asWritten.list("waypoints").map(({ lon }) => lon)).toEqual([124.9, 175]);
  expect(corrected.list("waypoints").map(({ lon }) => lon)).toEqual([-124.9, 175]);
});

test("importing again as west moves the marks that were saved as east, with their edits", async () => {
  const file = { waypoints: ["A", "B", "C"].map((name) => ({ lat: 46.7, lon: 124.9, name })) };
  const app = launchOn(freshDevice());
  await importInto(app, file);
  const [renamed, corrected] = app.list("waypoints");
  await app.update("waypoints", renamed.id, { name: "Honey hole", note: "Lings", color: "teal" });
  await app.update("waypoints", corrected.id, { lon: -124.91 });

  await importInto(app, file, { addsWest: true });
  expect(
    app
      .list("waypoints")
      .map(({ name, lon, note }) => [name, lon, note])
      .sort(),
  ).toEqual([
    ["B", -124.91, undefined],
    ["C", -124.9, undefined],
    ["Honey hole", -124.9, "Lings"],
  ]);
  expect(app.list("waypoints").find(({ note }) => note).color).toBe("teal");
  for (const addsWest of [true, false]) {
    expect(await importInto(app, file, { addsWest })).toMatchObject(NOTHING);
  }
});

const KINDS = ["waypoints", "zones", "tracks"] as const;
const countsIn = (app) => KINDS.map((kind) => app.list(kind).length);
const pointCountsIn = (app) =>
  Promise.all(
    app.list("tracks").map(async ({ id }) => (await loadTrackPoints(app.replica, id)).length),
  );

test("two phones that import one file before syncing end with one copy, and keep their edits", async () => {
  const { send } = memoryServer();
  const [phone, tablet] = [launchOn(freshDevice()), launchOn(freshDevice())];
  await importInto(phone, FILE);
  await importInto(tablet, { ...FILE, waypoints: [...FILE.waypoints].reverse() });
  await phone.update("waypoints", phone.list("waypoints")[0].id, { name: "Honey hole" });
  for (const app of [phone, tablet, phone]) await app.sync(send);

  for (const app of [phone, tablet]) {
    expect(countsIn(app)).toEqual([250, 1, 2]);
    expect(namesIn(app)).toContain("Honey hole");
    expect(await pointCountsIn(app)).toEqual([600, 600]);
  }
});

test("ids come from the content alone, and differ for 20,000 close marks", async () => {
  const holdings = await holdingsOf(launchOn(freshDevice()));
  const waypoints = Array.from({ length: 20_000 }, (_, n) => ({
    ...at(n % 316, Math.floor(n / 316)),
    name: "Mark",
  }));
  const ids = plannedIds(await planImport(marksOf({ waypoints }), holdings, NO_CHOICES, MORNING));
  expect(new Set(ids.waypoints).size).toBe(20_000);
  // Apps of every version have to agree on it.
  expect(ids.waypoints[0]).toBe("de2a7725-56d0-83c2-ac37-2a3e9803ba5d");
});

test.each([true, false])(
  "an import can be undone and done again (synced between: %s)",
  async (isSynced) => {
    const { send } = memoryServer();
    const [phone, tablet] = [launchOn(freshDevice()), launchOn(freshDevice())];
    const syncBoth = () => phone.sync(send).then(() => tablet.sync(send));
    await phone.create("waypoints", [{ ...waypointOf("Mark 0"), ...at(0) }]);
    const ids = plannedIds(await importInto(phone, FILE));
    await syncBoth();
    expect((await importInto(tablet, FILE)).importedBefore).toEqual(ids);

    for (const kind of KINDS) await phone.deleteMany(kind, ids[kind]);
    expect(countsIn(phone)).toEqual([1, 0, 0]);
    if (isSynced) await syncBoth();
    await importInto(phone, FILE);
    await syncBoth();
    for (const app of [phone, tablet]) {
      expect(countsIn(app)).toEqual([250, 1, 2]);
      expect(await pointCountsIn(app)).toEqual([600, 600]);
    }
  },
);

test("a plan names each text that has an unreadable character", async () => {
  const sheet = "Name,Lat,Lon,Notes,Temp\nBob\x92s,46°6'N,124°30'W,Fine,58°F\nB,46.2,-124.5";
  const marks = await readMarks("excel.csv", Buffer.from(sheet, "latin1"));
  const { garbledTexts } = await importInto(launchOn(freshDevice()), marks);
  expect(garbledTexts).toEqual(["Bob\uFFFDs", "Temp: 58\uFFFDF"]);
});

test("a track keeps its breaks and its times, and is given none that it lacks", async () => {
  const app = launchOn(freshDevice());
  const timed = line(3).map((point, n) => ({ ...point, time: MORNING - 9000 + n * 1000 }));
  await importInto(app, {
    tracks: [
      { segments: [timed] },
      {
        segments: [
          [at(0), at(100)],
          [at(900), at(1000)],
        ],
      },
    ],
  });
  const [first, second] = app.list("tracks");
  expect([first.startedAt, first.endedAt, first.isUntimed]).toEqual([
    MORNING - 9000,
    MORNING - 7000,
    undefined,
  ]);
  expect(second).toMatchObject({ isUntimed: true, distanceNm: expect.closeTo(12, 1) });
  expect((await loadTrackPoints(app.replica, second.id)).map(({ t }) => t)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});
