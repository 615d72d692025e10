import { DAY_MS } from "@core/time";
import { DAILY_SYNC_LIMITS } from "@functions/records/usage";
import { memoryServer, MORNING, waypointOf } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";

function setUp() {
  const clock = { time: MORNING, now: () => clock.time };
  const { send, account } = memoryServer({ clock, lookUp: async () => [] });
  const creation = () => ({
    kind: "waypoints" as const,
    id: randomUUID(),
    isDeleted: false,
    edits: [{ writer: "phone", number: 1, fields: waypointOf("Mark") }],
  });
  const create = (length: number) =>
    send({ changes: Array.from({ length }, creation), cursor: {} });
  return { clock, send, account, create };
}

test("what a sync reads and writes is counted, and one with nothing to do writes nothing", async () => {
  const { send, account, create } = setUp();
  const usage = () => account.transact(async ({ head }) => head.usage);
  const { cursor } = await create(30);
  expect(await usage()).toMatchObject({ reads: 31, writes: 31 });
  await send({ changes: [], cursor });
  expect(await usage()).toMatchObject({ reads: 31, writes: 31 });
  await send({ changes: [], cursor: {} });
  expect(await usage()).toMatchObject({ reads: 62, writes: 32 });
});

test.each(["reads", "writes"])(
  "sync stops at the day's limit of %s, until the next day",
  async (what) => {
    const { clock, account, create } = setUp();
    await create(1);
    await account.transact(async ({ head, write }) =>
      write({ ...head, usage: { ...head.usage, [what]: DAILY_SYNC_LIMITS[what] - 1 } }, []),
    );
    await create(1);
    await expect(create(1)).rejects.toMatchObject({ code: "too-many" });
    clock.time += DAY_MS;
    expect((await create(1)).copies).toHaveLength(3);
  },
);
