import { MAX_CHANGES, MAX_SYNC_BYTES } from "@core/api/sync";
import { MAX_CHUNK_POINTS, READING_NAMES } from "@core/records";
import { loadTrackPoints } from "@core/sync";
import {
  catchOf,
  launchOn,
  memoryServer,
  momentOf,
  MORNING,
  ROOT,
  SPOT,
  waypointOf,
} from "@tests/support/memorySync";
import { chunk } from "es-toolkit/array";
import { randomUUID } from "node:crypto";
import { newDevice, TRACK, twoDevices } from "./devices";

test("a record is local until the server has acknowledged it", async () => {
  const phone = launchOn(newDevice());
  const server = memoryServer();
  await phone.create("catches", [catchOf()]);
  const loseReply = (request) => server.send(request).then(() => Promise.reject(new Error("lost")));
  await expect(phone.sync(loseReply)).rejects.toThrow("lost");
  expect(phone.list("catches")).toMatchObject([{ syncState: "local" }]);
  await phone.sync(server.send);
  expect(phone.list("catches")).toMatchObject([{ syncState: "synced" }]);
});

test("two offline devices merge, field by field", async () => {
  const { phone, tablet, id, syncBoth } = await twoDevices({ note: "Birds" });
  await phone.update("catches", id, { lure: "Cedar plug", count: 2 });
  await tablet.update("catches", id, { note: undefined, count: 3, lure: undefined });
  await phone.create("waypoints", [waypointOf("Phone's")]);
  await tablet.create("waypoints", [waypointOf("Tablet's")]);
  await syncBoth();
  for (const app of [phone, tablet]) {
    expect(app.list("catches")).toMatchObject([{ lure: "Cedar plug", count: 3 }]);
    expect(app.list("catches")[0]).not.toHaveProperty("note");
    expect(app.list("waypoints")).toHaveLength(2);
  }
});

test("a batch from before a restart, arriving late, does not undo the edit made since", async () => {
  const { server, device, phone, id } = await twoDevices();
  const stalled = jest.fn().mockRejectedValue(new Error("timed out"));
  await phone.update("catches", id, { lure: "Clone" });
  await expect(phone.sync(stalled)).rejects.toThrow();

  const restarted = launchOn(device);
  await restarted.update("catches", id, { lure: "Cedar plug" });
  await restarted.sync(server.send);
  await server.send(stalled.mock.calls[0][0]);
  expect(server.records.get(`catches/${id}`).fields.lure).toBe("Cedar plug");
});

test("time, position and snapshot merge as one field", async () => {
  const { phone, tablet, id, syncBoth } = await twoDevices();
  const later = momentOf(MORNING + 1000, { sst: 12 });
  await phone.update("catches", id, { lat: 47, snapshot: momentOf(MORNING, { sst: 17 }).snapshot });
  await tablet.update("catches", id, { time: later.time, snapshot: later.snapshot });
  await syncBoth();
  expect(phone.list("catches")).toMatchObject([later]);
});

test("deleting a waypoint keeps its catches", async () => {
  const { phone, tablet, id, syncBoth } = await twoDevices();
  const [waypoint] = await phone.create("waypoints", [waypointOf("Rockpile")]);
  await phone.update("catches", id, { waypointId: waypoint.id });
  await phone.delete("waypoints", waypoint.id);
  await syncBoth();
  expect(tablet.list("waypoints")).toEqual([]);
  expect(tablet.list("catches")).toHaveLength(1);
});

test("a deletion on another device takes this one's photos with it", async () => {
  const { device, phone, tablet, id, syncBoth } = await twoDevices({ photos: ["a.jpg"] });
  await device.files.write(`${phone.replica.recordStorage.folderOf(id)}/a.jpg`, new Uint8Array(1));
  await tablet.delete("catches", id);
  await syncBoth();
  expect(device.files.stored.size).toBe(0);
  await expect(phone.update("catches", id, { count: 2 })).rejects.toThrow("has been deleted");
});

test("an edit keeps every other field, even one that this version does not know", async () => {
  const { server, device, id } = await twoDevices({ lure: "Clone" });
  server.records.get(`catches/${id}`).fields.angler = "Kim";
  const phone = launchOn(device);
  for (const count of [2, 3]) {
    await phone.update("catches", id, { count });
    await phone.sync(server.send);
  }
  const expected = { count: 3, lure: "Clone", angler: "Kim" };
  expect(server.records.get(`catches/${id}`).fields).toMatchObject(expected);
  const { recordStorage } = launchOn(device).replica;
  expect(await recordStorage.read([{ kind: "catches", id }])).toMatchObject([{ base: expected }]);
});

test("a rejected record shows its reason, blocks no other, and can be tried again", async () => {
  const phone = launchOn(newDevice());
  const server = memoryServer();
  await phone.create("catches", [catchOf({ count: 13 }), catchOf()]);
  const stricter = jest.fn((request) =>
    server.send(JSON.parse(JSON.stringify(request).replace('"count":13', '"count":0'))),
  );
  await phone.sync(stricter);
  expect(stricter).toHaveBeenCalledTimes(1);
  expect(phone.list("catches")).toMatchObject([
    { count: 13, syncState: "local", rejection: expect.stringContaining("count") },
    { syncState: "synced" },
  ]);
  await phone.retryRejected();
  await phone.sync(server.send);
  expect(phone.list("catches")[0]).toMatchObject({ syncState: "synced", rejection: undefined });
});

test("a record that breaks its limits is refused before anything is saved", async () => {
  const device = newDevice();
  const drafts = [catchOf(), catchOf({ lengthCm: 401 })];
  await expect(launchOn(device).create("catches", drafts)).rejects.toThrow("lengthCm");
  expect(device.stored.size).toBe(0);
});

describe("unreadable data", () => {
  test.each(['{"formatVersion":1,"val', '{"formatVersion":99,"value":{}}'])(
    "%s is kept when the server has no copy",
    async (text) => {
      const device = newDevice();
      const key = `${ROOT}records/catches/${randomUUID()}`;
      device.stored.set(key, text);
      const phone = launchOn(device);
      await phone.create("catches", [catchOf()]);
      await phone.sync(memoryServer().send);
      expect([...device.stored.values()].join()).toContain(text);
      expect(phone.replica.tables.catches.unreadable.size).toBe(1);
      expect(phone.list("catches")).toMatchObject([{ syncState: "synced" }]);
    },
  );

  test("is set aside before the server's copy takes its place", async () => {
    const { server, device } = await twoDevices({ lure: "Clone" });
    const [key, page] = [...device.stored].find(([name]) => name.includes("/catches/"));
    device.stored.set(key, page.replace(/\{.*/, "damaged"));
    const phone = launchOn(device);
    await phone.sync(server.send);
    expect(phone.list("catches")).toMatchObject([{ lure: "Clone" }]);
    expect([...device.stored.values()]).toContain("damaged");
  });

  test("a failed read overwrites nothing, and a catch can still be logged", async () => {
    const { server, device, id } = await twoDevices();
    const before = Object.fromEntries(device.stored);
    const reads = jest.spyOn(device.storage, "multiGet").mockRejectedValue(new Error("I/O"));
    const phone = launchOn(device);
    await expect(phone.sync(server.send)).rejects.toThrow("I/O");
    await expect(phone.update("catches", id, { count: 2 })).rejects.toThrow("I/O");
    await phone.create("catches", [catchOf()]);
    expect(Object.fromEntries(device.stored)).toMatchObject(before);

    reads.mockRestore();
    await phone.sync(server.send);
    expect(phone.list("catches")).toHaveLength(2);
  });
});

test("saving does not wait for any read, nor editing for other kinds to load", async () => {
  const { device, id } = await twoDevices({ lure: "Clone" });
  const never = new Promise<never>(() => {});
  const listing = jest.spyOn(device.storage, "getAllKeys").mockReturnValue(never);
  await launchOn(device).create("tracks", [TRACK]);
  listing.mockRestore();

  const { multiGet } = device.storage;
  device.storage.multiGet = (keys) => (keys[0].includes("/tracks/") ? never : multiGet(keys));
  const phone = launchOn(device);
  void phone.replica.load();
  await phone.update("catches", id, { count: 2 });
  await phone.create("catches", [catchOf()]);
  expect(phone.list("catches")).toMatchObject([{ count: 2, lure: "Clone" }, { count: 1 }]);
  expect(phone.replica.isLoaded).toBe(false);
});

test("a large import lets a catch go first, and travels in bounded batches and pages", async () => {
  const { server, phone, tablet } = await twoDevices();
  const progress = [];
  const drafts = Array.from({ length: 2500 }, (_, index) => ({
    ...waypointOf(`Mark ${index}`),
    note: index < 300 ? "魚".repeat(2000) : undefined,
  }));
  const importing = phone.create("waypoints", drafts, (saved) => progress.push(saved));
  await phone.create("catches", [catchOf()]);
  expect(progress.length).toBeLessThan(3);
  await importing;
  expect(progress.at(-1)).toBe(2500);

  const send = jest.fn(server.send);
  await phone.sync(send);
  expect(send.mock.calls[0][0].changes[0].kind).toBe("catches");
  for (const [request] of send.mock.calls) {
    expect(request.changes.length).toBeLessThanOrEqual(MAX_CHANGES);
    expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(MAX_SYNC_BYTES);
  }
  await tablet.sync(send.mockClear());
  expect(send).toHaveBeenCalledTimes(3);
  expect(tablet.list("waypoints")).toHaveLength(2500);
});

test("a 14-hour track and 10,000 catches survive a restart within Android's limits", async () => {
  const device = newDevice();
  const phone = launchOn(device);
  const each = (value) => Object.fromEntries(READING_NAMES.map((name) => [name, value]));
  const readings = {
    ...each(12.345),
    windDir: 315,
    currentDir: 180,
    tidePhase: "falling" as const,
  };
  const full = catchOf({
    ...momentOf(MORNING, { ...readings, sourceTimes: each(MORNING) }),
    lure: "Cedar plug",
  });
  await phone.create("catches", Array(10_000).fill(full));
  const [track] = await phone.create("tracks", [TRACK]);
  const points = Array.from({ length: 14 * 3600 }, (_, second) => ({
    lat: 46 + second / 70_001,
    lon: -124 - second / 70_001,
    t: MORNING + second * 1000,
  }));
  for (const [index, run] of chunk(points, MAX_CHUNK_POINTS).entries()) {
    await phone.addTrackChunk(track.id, index, run);
  }

  const sizes = [...device.stored].map(([key, text]) => Buffer.byteLength(key + text));
  expect(Math.max(...sizes)).toBeLessThan(100_000);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(12e6);
  const restarted = launchOn(device);
  expect(JSON.stringify(await loadTrackPoints(restarted.replica, track.id))).toBe(
    JSON.stringify(points),
  );
  expect(restarted.list("catches")).toHaveLength(10_000);
});

test("a chunk never changes, and a damaged one leaves a break and holds up no other", async () => {
  const { device, phone, tablet, syncBoth } = await twoDevices();
  const [{ id }] = await phone.create("tracks", [TRACK]);
  for (const index of [0, 1, 2]) await phone.addTrackChunk(id, index, [{ ...SPOT, t: index }]);
  await phone.addTrackChunk(id, 0, [{ ...SPOT, t: 99 }]);
  await device.files.removeFolder(phone.replica.recordStorage.folderOf(`${id}_1`));
  await syncBoth();
  expect(await loadTrackPoints(tablet.replica, id)).toEqual([
    { ...SPOT, t: 0 },
    { ...SPOT, t: 2, startsSegment: true },
  ]);
  expect(phone.replica.tables.trackChunks.rejected.size).toBe(1);
});
