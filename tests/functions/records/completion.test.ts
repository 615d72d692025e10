import { DAY_MS, HOUR_MS, MINUTE_MS } from "@core/time";
import { COMPLETIONS_PER_DAY, RETRY_AFTER_MS } from "@functions/records/completion";
import { catchOf, memoryServer, momentOf, MORNING } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";

const KNOWN = { sst: 15, chlorophyll: 0.3, sourceTimes: { sst: 1000, chlorophyll: 2000 } };

function setUp() {
  const clock = { time: MORNING, now: () => clock.time };
  const source = { isDown: false };
  const lookUp = jest.fn(async (moments) =>
    moments.map(({ time }) => ({
      snapshot: momentOf(time, source.isDown ? {} : KNOWN).snapshot,
      hasFailed: source.isDown,
    })),
  );
  const server = memoryServer({ clock, lookUp });
  const push = async (...changes) => {
    await server.send({ changes, cursor: {} });
    return changes.map(({ id }) => server.records.get(`catches/${id}`).fields.snapshot as any);
  };
  return { clock, source, lookUp, server, push };
}

const change = (fields, id = randomUUID(), number = 1) => ({
  kind: "catches",
  id,
  isDeleted: false,
  edits: [{ writer: "phone", number, fields }],
});

test("fills only the empty fields, each with its source time", async () => {
  const own = momentOf(MORNING, { sst: 17, sourceTimes: { sst: 500 } });
  expect(await setUp().push(change(catchOf(own)))).toMatchObject([
    { sst: 17, chlorophyll: 0.3, salinity: null, sourceTimes: { sst: 500, chlorophyll: 2000 } },
  ]);
});

test("reaches seven days back, and not into the future", async () => {
  const times = [MORNING - 7 * DAY_MS, MORNING - 7 * DAY_MS - 1, MORNING + 2 * HOUR_MS];
  const snapshots = await setUp().push(...times.map((time) => change(catchOf(momentOf(time)))));
  expect(snapshots.map(({ sst }) => sst)).toEqual([15, null, null]);
});

test("completes 200 in a Pacific day, and saves the rest as they are", async () => {
  const { clock, push } = setUp();
  const snapshots = await push(...Array.from({ length: 205 }, () => change(catchOf())));
  expect(snapshots.filter(({ sst }) => sst === 15)).toHaveLength(COMPLETIONS_PER_DAY);

  clock.time = Date.UTC(2027, 7, 15, 6, 59);
  expect(await push(change(catchOf()))).toMatchObject([{ sst: null }]);
  clock.time = Date.UTC(2027, 7, 15, 7);
  expect(await push(change(catchOf()))).toMatchObject([{ sst: 15 }]);
});

test("a repeat or a new lure uses none up, and a move is completed afresh", async () => {
  const { lookUp, push } = setUp();
  const logged = change(catchOf());
  for (const one of [logged, logged, change({ lure: "Clone" }, logged.id, 2)]) await push(one);
  expect(lookUp).toHaveBeenCalledTimes(1);
  expect(await push(change({ ...momentOf(), lat: 47 }, logged.id, 3))).toMatchObject([{ sst: 15 }]);
});

test("after a source has failed, a later sync completes the record and brings it", async () => {
  const { clock, source, lookUp, server } = setUp();
  source.isDown = true;
  const { cursor } = await server.send({ changes: [change(catchOf())], cursor: {} } as any);
  const syncAfter = (ms) => {
    clock.time += ms;
    return server.send({ changes: [], cursor });
  };
  expect((await syncAfter(RETRY_AFTER_MS)).cursor).toEqual(cursor);
  source.isDown = false;
  // A reply holds every record that was read.
  expect((await syncAfter(RETRY_AFTER_MS - 1)).copies).toEqual([]);
  expect(await syncAfter(1)).toMatchObject({
    copies: [{ fields: { snapshot: { sst: 15, salinity: null } } }],
    cursor: { catches: 2 },
  });
  await syncAfter(DAY_MS);
  expect(lookUp).toHaveBeenCalledTimes(3);
});

test("a failed record is given up once it is deleted, too old, or moved past the allowance", async () => {
  const { clock, source, lookUp, server, push } = setUp();
  const failed = [MORNING, MORNING, MORNING - 7 * DAY_MS].map((time) =>
    change(catchOf(momentOf(time))),
  );
  source.isDown = true;
  await push(...failed);
  source.isDown = false;
  await push(...Array.from({ length: COMPLETIONS_PER_DAY }, () => change(catchOf())));
  await push(change({ ...momentOf(), lat: 47 }, failed[0].id, 2));
  await server.send({ changes: [{ ...failed[1], isDeleted: true }], cursor: {} } as any);

  clock.time += RETRY_AFTER_MS;
  await push();
  expect(lookUp).toHaveBeenCalledTimes(2);
  expect(await server.account.transact(async ({ head }) => head.retries.addresses)).toEqual([]);
});

test("a catch from a clock that is two hours fast is completed once its time has come", async () => {
  const { clock, lookUp, server } = setUp();
  const early = change(catchOf(momentOf(MORNING + 2 * HOUR_MS)));
  const { cursor } = await server.send({ changes: [early], cursor: {} } as any);
  clock.time += RETRY_AFTER_MS;
  await server.send({ changes: [], cursor });
  expect(lookUp).not.toHaveBeenCalled();

  clock.time = MORNING + 2 * HOUR_MS;
  const { copies } = await server.send({ changes: [], cursor });
  expect(copies).toMatchObject([{ id: early.id, fields: { snapshot: { sst: 15 } } }]);
  const head = await server.account.transact(async ({ head }) => head);
  expect(head).toMatchObject({ completions: { count: 1 }, retries: { addresses: [] } });
});

test("a record dated more than a week ahead is not waited for", async () => {
  const { server, push } = setUp();
  await push(change(catchOf(momentOf(MORNING + 8 * DAY_MS))));
  expect(await server.account.transact(async ({ head }) => head.retries.addresses)).toEqual([]);
});

test("an old catch keeps its readings when a phone that lacks them corrects it by five minutes", async () => {
  const { clock, push } = setUp();
  const logged = change(catchOf());
  await push(logged);
  clock.time += 30 * DAY_MS;
  const time = MORNING + 5 * MINUTE_MS;
  expect(await push(change(momentOf(time), logged.id, 2))).toMatchObject([
    { ...KNOWN, capturedAt: time },
  ]);
  expect(await push(change({ ...momentOf(time), lat: 47 }, logged.id, 3))).toMatchObject([
    { sst: null },
  ]);
});

test("a slow source holds up no other sync, and its readings skip a record that moved meanwhile", async () => {
  const { clock, source, lookUp, server, push } = setUp();
  const logged = change(catchOf());
  source.isDown = true;
  await push(logged);

  // Inside the account's transaction, this lookup would wait for itself.
  lookUp.mockImplementationOnce(async () => {
    await push(change({ ...momentOf(), lat: 47 }, logged.id, 2));
    clock.time += RETRY_AFTER_MS;
    return [{ snapshot: momentOf(MORNING, KNOWN).snapshot, hasFailed: false }];
  });
  clock.time += RETRY_AFTER_MS;
  await push();
  const stored = () => server.records.get(`catches/${logged.id}`).fields;
  expect(stored()).toMatchObject({ lat: 47, snapshot: { sst: null } });

  source.isDown = false;
  clock.time += RETRY_AFTER_MS;
  await push();
  expect(stored()).toMatchObject({ lat: 47, snapshot: { sst: 15 } });
});
