import { PORTS } from "@core/chart";
import { LATER_PORT_IDS } from "@functions/records/firstReleaseTrips";
import { launchOn, memoryServer, UID } from "@tests/support/memorySync";
import { NOW, oceanOf } from "@tests/support/ocean";
import { planOn } from "@tests/support/planning";
import { LAYERS } from "@tests/support/reporting";
import { randomUUID } from "node:crypto";
import { newDevice } from "./devices";

async function serverWithTripFrom(originPortId) {
  const server = memoryServer();
  const id = randomUUID();
  const plan = await planOn(oceanOf(...Object.values(LAYERS)), "westport-wa", ["albacore"], {
    now: NOW,
  });
  const fields = { ...plan, id, userId: UID, status: "charted", createdAt: NOW, originPortId };
  await server.account.transact(async ({ head, write }) =>
    write({ ...head, sequences: { trips: 1 } }, [
      { kind: "trips", id, fields, applied: [], sequence: 1 },
    ]),
  );
  return server;
}

test("every port beyond the first release's 175 is listed as a later one", () => {
  expect(PORTS.filter(({ id }) => !LATER_PORT_IDS.includes(id))).toHaveLength(175);
});

test.each([
  ["westport-wa", "westport-wa"],
  ["cabo-san-lucas-bcs", undefined],
])(
  "a trip from %s reaches the first release as from %s, and is whole after the update",
  async (portId, sent) => {
    const server = await serverWithTripFrom(portId);
    const device = newDevice();
    const released = launchOn(device);
    await released.sync(({ changes, cursor }) => server.send({ changes, cursor }));
    const [{ base }] = released.replica.tables.trips.entries.values();
    expect(base.originPortId).toBe(sent);

    const updated = launchOn(device);
    await updated.sync(server.send);
    expect(updated.list("trips")).toMatchObject([{ originPortId: portId }]);
  },
);

test("a trip from a port of the future is kept unread, and fetched only once", async () => {
  const send = jest.fn((await serverWithTripFrom("apia-ws")).send);
  const phone = launchOn(newDevice());
  await phone.sync(send);
  await phone.sync(send);
  expect([phone.list("trips"), phone.replica.tables.trips.unreadable.size]).toEqual([[], 1]);
  expect(send.mock.calls.flatMap(([{ changes }]) => changes)).toEqual([]);
});
