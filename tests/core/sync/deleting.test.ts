import { MAX_CHANGES } from "@core/api/sync";
import { countChunks, loadTrackPoints } from "@core/sync";
import { launchOn, memoryServer, SPOT, UID, waypointOf } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";
import { loseRequest, newDevice, TRACK, twoDevices } from "./devices";

const MARK = { ...waypointOf("Rockpile"), id: randomUUID() };
const TRACK_ID = randomUUID();

async function recordTrack(app: ReturnType<typeof launchOn>, chunks: number) {
  await app.create("tracks", [{ ...TRACK, id: TRACK_ID }]);
  for (let index = 0; index < chunks; index++) {
    await app.addTrackChunk(TRACK_ID, index, [{ ...SPOT, t: index }]);
  }
}

const chunksOn = ({ records }: ReturnType<typeof memoryServer>) =>
  [...records.keys()].filter((path) => path.startsWith("trackChunks/"));

describe("ids that the caller supplies", () => {
  test("two phones that create one id end with one record, which keeps its new name", async () => {
    const { phone, tablet, syncBoth } = await twoDevices();
    for (const app of [phone, tablet]) await app.create("waypoints", [MARK]);
    await phone.update("waypoints", MARK.id, { name: "Ranch" });
    await syncBoth();
    expect(tablet.list("waypoints")).toMatchObject([{ name: "Ranch", syncState: "synced" }]);
  });

  test.each([true, false])("a deleted id can be created again (synced: %s)", async (isSynced) => {
    const { phone, tablet, syncBoth } = await twoDevices();
    await phone.create("waypoints", [{ ...MARK, note: "First" }]);
    await syncBoth();
    await phone.delete("waypoints", MARK.id);
    if (isSynced) await syncBoth();
    await phone.create("waypoints", [MARK]);
    await syncBoth();
    for (const app of [phone, tablet]) {
      expect(app.list("waypoints")).toEqual([{ ...MARK, userId: UID, syncState: "synced" }]);
    }
  });

  test("a stale edit revives nothing, and a repeated deletion spares the new record", async () => {
    const { server, phone, tablet, syncBoth } = await twoDevices();
    await phone.create("waypoints", [MARK]);
    const creation = await loseRequest(phone);
    await syncBoth();
    await tablet.update("waypoints", MARK.id, { name: "Ranch" });
    await phone.delete("waypoints", MARK.id);
    const deletion = await loseRequest(phone);
    await syncBoth();
    await server.send(creation);
    await syncBoth();
    expect([phone.list("waypoints"), tablet.list("waypoints")]).toEqual([[], []]);

    await tablet.create("waypoints", [MARK]);
    await syncBoth();
    await server.send(deletion);
    await syncBoth();
    expect(phone.list("waypoints")).toMatchObject([MARK]);
  });

  test("a track that is deleted and imported again has its points", async () => {
    const { server, phone, tablet, syncBoth } = await twoDevices();
    await recordTrack(phone, 2);
    await syncBoth();
    await phone.delete("tracks", TRACK_ID);
    await server.send(await loseRequest(phone));
    await recordTrack(phone, 2);
    await syncBoth();
    expect(chunksOn(server)).toHaveLength(2);
    expect(await loadTrackPoints(tablet.replica, TRACK_ID)).toHaveLength(2);
  });
});

test("many records are deleted at once", async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  const [kept, ...rest] = await phone.create("waypoints", Array(500).fill(waypointOf("Mark")));
  await syncBoth();
  await tablet.deleteMany(
    "waypoints",
    rest.map(({ id }) => id),
  );
  await syncBoth();
  expect(phone.list("waypoints")).toMatchObject([kept]);
});

test("deleting records that never arrived writes none, and a late creation stays deleted", async () => {
  const [server, phone] = [memoryServer(), launchOn(newDevice())];
  const marks = await phone.create("waypoints", Array(MAX_CHANGES).fill(waypointOf("Mark")));
  const creation = await loseRequest(phone);
  await phone.deleteMany(
    "waypoints",
    marks.map(({ id }) => id),
  );
  await phone.sync(server.send);
  await server.send(creation);
  expect(server.records.size).toBe(0);
  expect(phone.replica.tables.waypoints.unsynced.size).toBe(0);
});

test("the server reports each changed record as it was and as it is", async () => {
  const reported = [];
  const server = memoryServer(undefined, async (_, changes) => void reported.push(...changes));
  const { phone, id } = await twoDevices({ photos: ["a.jpg"] }, server);
  await phone.update("catches", id, { photos: ["b.jpg"] });
  await phone.sync(server.send);
  await phone.delete("catches", id);
  await phone.sync(server.send);
  expect(reported).toMatchObject([
    { kind: "catches", id, before: null, after: { photos: ["a.jpg"] } },
    { before: { photos: ["a.jpg"] }, after: { photos: ["b.jpg"] } },
    { before: { photos: ["b.jpg"] }, after: null },
  ]);
});

describe("a track's chunks", () => {
  test("all go when a phone that holds only some deletes it, with those still to be sent", async () => {
    const { server, device, phone, tablet, syncBoth } = await twoDevices();
    await recordTrack(phone, 1);
    await syncBoth();
    await recordTrack(phone, 130);
    await phone.sync(server.send);
    await recordTrack(phone, 131);
    await tablet.delete("tracks", TRACK_ID);
    await tablet.sync(server.send);
    expect(chunksOn(server)).toEqual([]);

    await syncBoth();
    expect(chunksOn(server)).toEqual([]);
    expect([phone.list("trackChunks"), tablet.list("trackChunks")]).toEqual([[], []]);
    expect(device.files.stored.size).toBe(0);
  });

  test("are fetched again when a points file is damaged", async () => {
    const { server, device, phone } = await twoDevices();
    await recordTrack(phone, 3);
    await phone.sync(server.send);
    const path = `${phone.replica.recordStorage.folderOf(`${TRACK_ID}_1`)}/points.json`;
    await device.files.write(path, Buffer.from("damaged"));
    expect(await loadTrackPoints(phone.replica, TRACK_ID)).toHaveLength(2);
    expect(countChunks(phone.replica, TRACK_ID)).toEqual({ intact: 2, damaged: 1 });

    await phone.sync(server.send);
    expect(await loadTrackPoints(phone.replica, TRACK_ID)).toEqual(
      [0, 1, 2].map((t) => ({ ...SPOT, t })),
    );
    expect(countChunks(phone.replica, TRACK_ID)).toEqual({ intact: 3, damaged: 0 });
  });
});
