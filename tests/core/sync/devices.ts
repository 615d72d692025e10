import { memoryFiles } from "@tests/support/memoryFiles";
import { catchOf, launchOn, memoryServer, memoryStorage, MORNING } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";

export const TRACK = { name: "Tuna run", startedAt: MORNING, distanceNm: 0 };

export function newDevice() {
  const stored = new Map<string, string>();
  return { stored, storage: memoryStorage(stored), files: memoryFiles(), newId: randomUUID };
}

/** A phone and a tablet that both hold one synced catch. */
export async function twoDevices(fields = {}, server = memoryServer()) {
  const device = newDevice();
  const [phone, tablet] = [launchOn(device), launchOn(newDevice())];
  const [{ id }] = await phone.create("catches", [catchOf(fields)]);
  const syncBoth = async () => {
    for (const app of [phone, tablet, phone]) await app.sync(server.send);
  };
  await syncBoth();
  return { server, device, phone, tablet, id, syncBoth };
}

/** Syncs up to the first request, which the server never gets, and returns that request. */
export async function loseRequest(app: ReturnType<typeof launchOn>) {
  const stalled = jest.fn().mockRejectedValue(new Error("timed out"));
  await expect(app.sync(stalled)).rejects.toThrow("timed out");
  return stalled.mock.calls[0][0];
}
