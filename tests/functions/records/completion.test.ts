import { DAY_MS, HOUR_MS } from "@core/time";
import { COMPLETIONS_PER_DAY } from "@functions/records/completion";
import { catchOf, memoryServer, momentOf, MORNING } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";

const KNOWN = { sst: 15, chlorophyll: 0.3, sourceTimes: { sst: 1000, chlorophyll: 2000 } };

function setUp() {
  const clock = { time: MORNING, now: () => clock.time };
  const lookUp = jest.fn(async (moments) =>
    moments.map(({ time }) => momentOf(time, KNOWN).snapshot),
  );
  const server = memoryServer({ clock, lookUp });
  const push = async (...changes) => {
    await server.send({ changes, cursor: {} });
    return changes.map(({ id }) => server.records.get(`catches/${id}`).fields.snapshot as any);
  };
  return { clock, lookUp, push };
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
