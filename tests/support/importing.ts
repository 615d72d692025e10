import { type Device, loadTrackPoints } from "@core/sync";
import { randomUUID } from "node:crypto";
import { type launchOn, memoryStorage } from "./memorySync";

export const NO_CHOICES = { addsWest: false, keepsRoutesWhole: false };

export function freshDevice(): Device {
  const stored = new Map<string, Uint8Array>();
  const files: Device["files"] = {
    read: async (path) => stored.get(path) ?? null,
    write: async (path, bytes) => void stored.set(path, bytes),
    removeFolder: async () => {},
  };
  return { storage: memoryStorage(new Map()), files, newId: randomUUID };
}

/** What an import is checked against. */
export async function holdingsOf({ replica, list }: ReturnType<typeof launchOn>) {
  await replica.load();
  return {
    waypoints: list("waypoints"),
    zones: list("zones"),
    tracks: list("tracks"),
    pointsOf: (id: string) => loadTrackPoints(replica, id),
  };
}
