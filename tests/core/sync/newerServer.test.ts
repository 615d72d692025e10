import { syncRecords } from "@core/api/sync";
import { launchOn, momentOf } from "@tests/support/memorySync";
import { newDevice, twoDevices } from "./devices";

const GEAR = { kind: "gear", id: "rod-1", fields: { id: "rod-1", name: "Jig rod" }, applied: [] };

test("newer server: an unknown kind breaks nothing, and is there after the update", async () => {
  const { server } = await twoDevices();
  async function newer(request) {
    const reply = await server.send(request);
    const isBehind = request.cursor.gear !== 1;
    return syncRecords.reply.parse({
      ...reply,
      copies: [...(isBehind ? [GEAR] : []), ...reply.copies],
      rejections: [{ kind: "gear", id: "rod-2", reason: "Too long" }],
      cursor: { ...reply.cursor, gear: 1 },
      hasMore: isBehind,
      notice: "A field of the future",
    });
  }
  const device = newDevice();
  const phone = launchOn(device);
  await phone.sync(newer);
  expect(phone.list("catches")).toMatchObject([{ syncState: "synced" }]);

  const { recordStorage } = launchOn(device).replica;
  expect(await recordStorage.listIds("gear" as any)).toEqual([GEAR.id]);
  expect(await recordStorage.read([GEAR])).toMatchObject([{ base: GEAR.fields }]);
  expect((await recordStorage.readProgress()).cursor.gear).toBe(1);
});

test("newer server: unknown fields and values read as gaps, and outlast an edit", async () => {
  const { server, id } = await twoDevices();
  const { fields } = server.records.get(`catches/${id}`);
  const snapshot = { ...momentOf().snapshot, oxygen: 6, tidePhase: "stand" };
  const future = {
    speciesId: "opah",
    outcome: "tagged",
    angler: "Kim",
    snapshot: { ...snapshot, sourceTimes: { sst: 1, oxygen: 2 } },
  };
  Object.assign(fields, future);

  const device = newDevice();
  const phone = launchOn(device);
  await phone.sync(server.send);
  await phone.update("catches", id, { count: 2 });
  await phone.sync(server.send);

  const [shown] = phone.list("catches");
  expect(shown).toMatchObject({ count: 2, syncState: "synced", snapshot: { tidePhase: null } });
  expect([shown.speciesId, shown.outcome]).toEqual([undefined, undefined]);
  expect(shown.snapshot.sourceTimes).toEqual({ sst: 1 });
  expect(server.records.get(`catches/${id}`).fields).toMatchObject({ ...future, count: 2 });
  const stored = await launchOn(device).replica.recordStorage.read([{ kind: "catches", id }]);
  expect(stored).toMatchObject([{ base: future }]);
});

test("newer server: a record that cannot be shown waits for the update, and is counted", async () => {
  const { server, phone, tablet } = await twoDevices();
  const [{ id }] = await phone.create("observations", [{ ...momentOf(), type: "debris" }]);
  await phone.sync(server.send);
  server.records.get(`observations/${id}`).fields.type = "whales";

  await tablet.sync(server.send);
  const { unreadable, entries } = tablet.replica.tables.observations;
  expect([tablet.list("observations"), [...unreadable]]).toEqual([[], [id]]);
  expect(entries.get(id).base.type).toBe("whales");
});

test("newer server: after a rollback, sync goes on and keeps what it does not know", async () => {
  const { server, phone, id } = await twoDevices();
  const future = { unnumbered: [{ kind: "gear", id: "rod-1" }], crew: ["Kim"] };
  await server.account.transact(async ({ head, write }) =>
    write({ ...head, ...future, sequences: { ...head.sequences, gear: 7 } }, []),
  );
  await phone.update("catches", id, { count: 2 });
  await phone.sync(server.send);
  expect(phone.list("catches")).toMatchObject([{ count: 2, syncState: "synced" }]);
  const head = await server.account.transact(async (transaction) => transaction.head);
  expect(head).toMatchObject({ ...future, sequences: { gear: 7 } });
});
