import { MAX_CHANGES, syncRecords } from "@core/api/sync";
import { READING_NAMES, RECORD_KINDS } from "@core/records";
import { createEditor, loadTrackPoints, openRecordStorage, Replica, synchronize } from "@core/sync";
import { DAY_MS, HOUR_MS } from "@core/time";
import { CLEAR_WATER, CLOUD_GAP } from "@dev/ocean/landmarks";
import { userDoc } from "@functions/platform";
import { fetchRecord, listRecords, reviseRecord, writeRecord } from "@functions/records/store";
import { freshDevice } from "@tests/support/importing";
import { catchOf, momentOf, MORNING, SPOT, waypointOf } from "@tests/support/memorySync";
import { call, newAccount, platform } from "@tests/support/stack";
import { randomUUID } from "node:crypto";

const { db, clock } = platform;
const RUN = {
  start: MORNING,
  end: MORNING,
  distanceNm: 1,
  worstHour: null,
  crossing: { time: MORNING, tide: null },
};

const FIELDS = {
  catches: catchOf(),
  observations: { ...momentOf(), type: "debris" },
  waypoints: waypointOf("Rockpile"),
  zones: { name: "Flats", color: "red", polygon: [SPOT, SPOT, SPOT] },
  tracks: { name: "Run", startedAt: MORNING, distanceNm: 0 },
  trackChunks: { trackId: randomUUID(), index: 0, points: [{ ...SPOT, t: MORNING }] },
  days: { crew: "Ann" },
  trips: {
    status: "proposed",
    speciesIds: ["coho"],
    originPortId: "westport-wa",
    destination: SPOT,
    destinationName: null,
    departure: MORNING,
    stops: [
      { ...SPOT, label: "", reason: "", speciesId: "coho", score: 1, arrival: MORNING, depthM: 1 },
    ],
    route: [SPOT, SPOT],
    cruiseKt: 20,
    fuelL: null,
    runOut: RUN,
    runHome: RUN,
    turnForHome: { time: MORNING, limit: "sunset", limitTime: MORNING },
    fishingMs: 0,
    betterDeparture: null,
    cautions: [],
    createdAt: MORNING,
  },
  reports: {
    tripId: randomUUID(),
    sections: { conditions: "Calm", waterStructure: null, whereToWork: null, safety: null },
    sourcesUsed: [],
    dataTimes: [],
    generatedAt: MORNING,
    full: false,
    edition: 1,
    keyCautions: [],
    highlights: [],
    origins: [],
  },
};

let edits = 0;
const edit = (kind, fields, id: string = randomUUID(), writer = "phone") => ({
  kind,
  id,
  isDeleted: false,
  edits: [{ writer, number: ++edits, fields }],
});
const deletion = (kind, id) => ({ kind, id, isDeleted: true, edits: [] });

async function sync(account, changes, cursor = {}) {
  const { status, data } = await call(syncRecords, { changes, cursor }, account);
  expect(status).toBe(200);
  return data;
}

async function create(account, kind) {
  const id = kind === "days" ? "2027-08-14" : randomUUID();
  const isServerMade = kind === "trips" || kind === "reports";
  if (isServerMade) await writeRecord(db, kind, { ...FIELDS[kind], id, userId: account.uid });
  else await sync(account, [edit(kind, FIELDS[kind], id)]);
  return id;
}

function phoneOf(account) {
  const replica = new Replica(openRecordStorage(freshDevice(), ""), () => {});
  const send = async (request) =>
    syncRecords.reply.parse((await call(syncRecords, request, account)).data);
  const editor = createEditor(replica, account.uid, randomUUID);
  return { ...editor, replica, sync: () => synchronize(replica, send) };
}

async function documentsOf({ uid }, collections: string[] = [...RECORD_KINDS, "sync"]) {
  const found = await Promise.all(
    collections.map((name) => userDoc(db, uid).collection(name).get()),
  );
  return found.flatMap(({ docs }) => docs);
}

let owner, stranger;
beforeAll(async () => {
  [owner, stranger] = await Promise.all([newAccount(), newAccount()]);
});

test.each(RECORD_KINDS.filter((kind) => kind !== "settings"))(
  "only their owner reads or deletes %s, and a deletion sticks",
  async (kind) => {
    const id = await create(owner, kind);
    const { copies } = await sync(stranger, [deletion(kind, id)]);
    expect(copies.filter(({ fields }) => fields)).toEqual([]);
    const record = await fetchRecord(db, owner.uid, kind, id);
    expect(record).toMatchObject({ id, userId: owner.uid });

    await sync(owner, [deletion(kind, id), edit(kind, FIELDS[kind], id, "tablet")]);
    await writeRecord(db, kind, record);
    expect(await listRecords(db, owner.uid, kind)).toEqual([]);
  },
);

test("a repeated batch does not undo another device's later edit", async () => {
  const first = edit("waypoints", waypointOf("Rockpile"));
  for (const change of [first, edit("waypoints", { name: "Ranch" }, first.id, "tablet"), first]) {
    await sync(owner, [change]);
  }
  expect(await listRecords(db, owner.uid, "waypoints", { id: first.id })).toMatchObject([
    { name: "Ranch" },
  ]);
});

test("each bad record gets its reason and blocks no other", async () => {
  const [trip, report, logged] = await Promise.all(
    ["trips", "reports", "catches"].map((kind) => create(owner, kind)),
  );
  const bad = {
    count: edit("catches", catchOf({ count: 0 })),
    userId: edit("waypoints", { ...FIELDS.waypoints, userId: stranger.uid }),
    photos: edit("catches", catchOf({ photos: ["../a.jpg"] })),
    "only together": edit("catches", { lat: 40 }, logged),
    "not in your account": edit("trips", FIELDS.trips),
    stops: edit("trips", { stops: [] }, trip),
    full: edit("reports", { full: true }, report),
  };
  const good = edit("waypoints", waypointOf("Cut 🐟".slice(0, -1)));
  const { rejections } = await sync(owner, [...Object.values(bad), good]);
  expect(rejections.map(({ reason }) => reason)).toEqual(
    Object.keys(bad).map(expect.stringContaining),
  );
  expect(await fetchRecord(db, owner.uid, "waypoints", good.id)).toMatchObject({ name: "Cut" });
});

test("a trip takes only the statuses that it can, and a chunk never changes", async () => {
  const [trip, chunk] = [await create(owner, "trips"), await create(owner, "trackChunks")];
  const statuses = [];
  for (const status of ["completed", "charted", "discarded", "completed"]) {
    await sync(owner, [
      edit("trips", { status }, trip),
      edit("trackChunks", { points: [] }, chunk),
    ]);
    statuses.push((await fetchRecord(db, owner.uid, "trips", trip)).status);
  }
  expect(statuses).toEqual(["proposed", "charted", "charted", "completed"]);
  expect(await fetchRecord(db, owner.uid, "trackChunks", chunk)).toMatchObject(FIELDS.trackChunks);
});

test("a second device gets, in pages, all that phones and functions wrote at once", async () => {
  const account = await newAccount();
  const zones = () => Array.from({ length: 30 }, () => edit("zones", FIELDS.zones));
  await sync(account, zones());
  await Promise.all([
    sync(account, zones()),
    ...Array.from({ length: 20 }, () => create(account, "reports")),
  ]);

  const pages = [await sync(account, [])];
  while (pages.at(-1).hasMore) pages.push(await sync(account, [], pages.at(-1).cursor));
  expect(pages).toHaveLength(3);
  expect(new Set(pages.flatMap(({ copies }) => copies.map(({ id }) => id))).size).toBe(80);
  expect((await sync(account, [], pages.at(-1).cursor)).copies).toEqual([]);
});

test("a free user's snapshot is completed from history, and a cloud stays a gap", async () => {
  const logged = (point, ago) =>
    edit("catches", catchOf({ ...momentOf(clock.now() - ago), ...point }));
  const changes = [
    logged(CLEAR_WATER, HOUR_MS),
    logged(CLOUD_GAP, HOUR_MS),
    logged(CLEAR_WATER, 8 * DAY_MS),
  ];
  const { copies } = await sync(await newAccount("free"), changes);
  const [clear, cloudy, old] = copies.map(({ fields }) => fields.snapshot);
  expect(READING_NAMES.filter((name) => clear[name] === null || !clear.sourceTimes[name])).toEqual(
    [],
  );
  expect(clear.sourceTimes.sst).toBeLessThan(clear.capturedAt);
  expect(cloudy).toMatchObject({ sst: null, windKt: expect.any(Number) });
  expect(old.sourceTimes).toEqual({});
});

test("a batch that is too long, or has a path for an id, is refused whole", async () => {
  const requests = [
    Array(MAX_CHANGES + 1).fill(deletion("zones", "a")),
    [deletion("zones", "a/b")],
    [deletion("entitlements", "current")],
  ];
  const replies = await Promise.all(
    requests.map((changes) => call(syncRecords, { changes, cursor: {} }, owner)),
  );
  expect(replies.map(({ status, data }) => [status, data.error.field])).toEqual([
    [400, "changes"],
    [400, "changes.0.id"],
    [400, "changes.0.kind"],
  ]);
});

test.each([
  ["in place of the data", true],
  ["over the data", false],
])("restored backup, %s: trips, reports and tracks made since come back", async (_, isErased) => {
  const account = await newAccount();
  const phone = phoneOf(account);
  const early = await create(account, "trips");
  await phone.sync();
  const backup = await documentsOf(account);

  const [trip, report] = [await create(account, "trips"), await create(account, "reports")];
  await reviseRecord(db, account.uid, "trips", early, (stored) => ({ ...stored, cruiseKt: 25 }));
  await phone.update("trips", early, { status: "charted" });
  const [track] = await phone.create("tracks", [FIELDS.tracks]);
  await phone.addTrackChunk(track.id, 0, FIELDS.trackChunks.points);
  await phone.sync();

  if (isErased) await Promise.all((await documentsOf(account)).map(({ ref }) => ref.delete()));
  await Promise.all(backup.map((doc) => doc.ref.set(doc.data())));
  await phone.sync();

  const second = phoneOf(account);
  await second.sync();
  const { trips, reports } = second.replica.tables;
  expect(trips.records.get(early)).toMatchObject({ status: "charted", cruiseKt: 25 });
  expect(trips.records.get(trip)).toMatchObject(FIELDS.trips);
  expect(reports.records.get(report)).toMatchObject(FIELDS.reports);
  expect(await loadTrackPoints(second.replica, track.id)).toEqual(FIELDS.trackChunks.points);
});

test("restored backup: a report comes back only as the server made it, and to its own account", async () => {
  const account = await newAccount();
  const id = await create(account, "reports");
  const [{ fields, applied, signature }] = (await sync(account, [])).copies;
  await Promise.all((await documentsOf(account)).map(({ ref }) => ref.delete()));
  const resend = async (caller, changed) => {
    const resent = { fields: { ...fields, ...changed }, applied, signature };
    await sync(caller, [{ kind: "reports", id, edits: [], isDeleted: false, resent }]);
    return fetchRecord(db, caller.uid, "reports", id);
  };
  expect(await resend(account, { full: true })).toBeNull();
  expect(await resend(stranger, { userId: stranger.uid })).toBeNull();
  expect(await resend(account, {})).toMatchObject({ full: false });
});

test("deleting ids that never existed writes no records, and a track takes its chunks", async () => {
  const account = await newAccount();
  const trackId = await create(account, "tracks");
  await sync(
    account,
    [0, 1].map((index) => edit("trackChunks", { ...FIELDS.trackChunks, trackId, index })),
  );
  await sync(account, [deletion("tracks", trackId)]);
  const unknown = Array.from({ length: MAX_CHANGES }, () => deletion("zones", randomUUID()));
  const { copies } = await sync(account, unknown, { tracks: 2 });
  expect(copies.map(({ fields }) => fields)).toEqual(Array(MAX_CHANGES).fill(null));
  expect(await documentsOf(account, ["zones", "trackChunks"])).toEqual([]);
});
