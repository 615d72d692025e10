import { loadTrackPoints, openRecordStorage, Replica, synchronize } from "@core/sync";
import { catchOf, launchOn, ROOT, SPOT, waypointOf } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";
import { newDevice, TRACK, twoDevices } from "./devices";

/** What a phone that signs in now gets. */
async function freshPhone(server) {
  const app = launchOn(newDevice());
  await app.sync(server.send);
  return app;
}

test("restored backup: creations, edits, deletions and chunks since are sent again", async () => {
  const { server, phone, id, syncBoth } = await twoDevices({ note: "Birds", lure: "Clone" });
  const [doomed] = await phone.create("waypoints", [waypointOf("Old")]);
  await syncBoth();
  const restore = server.backUp();
  await phone.update("catches", id, { count: 2, note: "Bait", lure: undefined });
  await phone.delete("waypoints", doomed.id);
  await phone.create("waypoints", [waypointOf("New")]);
  const [track] = await phone.create("tracks", [TRACK]);
  await phone.addTrackChunk(track.id, 0, [{ ...SPOT, t: 0 }]);
  await phone.sync(server.send);

  restore();
  await phone.sync(server.send);
  const fresh = await freshPhone(server);
  expect(fresh.list("catches")).toMatchObject([{ count: 2, note: "Bait" }]);
  expect(fresh.list("catches")).toEqual(phone.list("catches"));
  expect(fresh.list("catches")[0]).not.toHaveProperty("lure");
  expect(fresh.list("waypoints")).toMatchObject([{ name: "New" }]);
  expect(await loadTrackPoints(fresh.replica, track.id)).toEqual([{ ...SPOT, t: 0 }]);
});

test("restored backup: a second phone notices after the counter has climbed far past its cursor", async () => {
  const { server, phone, tablet, syncBoth } = await twoDevices();
  const restore = server.backUp();
  await tablet.create("waypoints", [waypointOf("Lost 1"), waypointOf("Lost 2")]);
  await tablet.sync(server.send);

  restore();
  for (let number = 0; number < 210; number++) {
    await phone.create("waypoints", [waypointOf(`Mark ${number}`)]);
    await phone.sync(server.send);
  }
  await syncBoth();
  for (const app of [phone, tablet]) expect(app.list("waypoints")).toHaveLength(212);
});

test("a phone that is only far behind sends nothing again", async () => {
  const { server, phone, tablet, id } = await twoDevices();
  for (let count = 2; count <= 410; count++) {
    await phone.update("catches", id, { count });
    await phone.sync(server.send);
  }
  const send = jest.fn(server.send);
  await tablet.sync(send);
  expect(send.mock.calls).toMatchObject([[{ changes: [] }]]);
  expect(tablet.list("catches")).toMatchObject([{ count: 410 }]);
});

test("restored backup: lost edits merge with those made after the restore", async () => {
  const { server, phone, tablet, id, syncBoth } = await twoDevices({ note: "Birds" });
  const restore = server.backUp();
  await phone.update("catches", id, { note: "Bait", count: 2, lengthCm: 70 });
  await phone.sync(server.send);
  await phone.update("catches", id, { weightKg: 9 });

  restore();
  await tablet.update("catches", id, { note: "Slack", count: 3, lure: "Clone" });
  await tablet.sync(server.send);
  await syncBoth();
  for (const app of [phone, tablet]) {
    expect(app.list("catches")).toMatchObject([
      { note: "Slack\nBait", count: 3, lengthCm: 70, weightKg: 9, lure: "Clone" },
    ]);
  }
});

test.each(["phone", "tablet"])(
  "restored backup: a staler phone undoes nothing when the %s resends first",
  async (first) => {
    const devices = await twoDevices();
    const { server, phone, tablet, syncBoth } = devices;
    const restore = server.backUp();
    const again = { ...waypointOf("Again"), id: randomUUID() };
    const drafts = [waypointOf("Rockpile"), waypointOf("Doomed"), { ...again, note: "First" }];
    const [renamed, doomed] = await phone.create("waypoints", drafts);
    await syncBoth();
    await phone.update("waypoints", renamed.id, { name: "Ranch" });
    await phone.deleteMany("waypoints", [doomed.id, again.id]);
    await phone.sync(server.send);
    await phone.create("waypoints", [again]);
    await phone.sync(server.send);

    restore();
    await devices[first].sync(server.send);
    await syncBoth();
    for (const app of [phone, tablet, await freshPhone(server)]) {
      const shown = app.list("waypoints").map(({ name, note }) => note ?? name);
      expect(shown.sort()).toEqual(["Again", "Ranch"]);
    }
  },
);

test("restored backup: records read local until they are back, and the app is told once", async () => {
  const { server, device, phone } = await twoDevices();
  const restore = server.backUp();
  await phone.create("catches", [catchOf()]);
  await phone.sync(server.send);
  restore();

  const told = [];
  const states = () => replica.tables.catches.list().map(({ syncState }) => syncState);
  const onRestored = async () => void told.push(states());
  const replica = new Replica(openRecordStorage(device, ROOT), () => {}, onRestored);
  await synchronize(replica, server.send);
  await synchronize(replica, server.send);
  expect(told).toEqual([["local", "local"]]);
  expect(states()).toEqual(["synced", "synced"]);
});
