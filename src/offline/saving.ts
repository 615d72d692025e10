import { homePort } from "@/chart/ports";
import { currentTime } from "@/services";
import { explainError } from "@/services/api";
import { OfflineError } from "@/services/connection";
import { log } from "@/services/log";
import { currentUid } from "@/services/session";
import { useStore } from "@/services/useStore";
import { showToast } from "@/ui/Toast";
import { ApiError } from "@core/api/errors";
import { nearestPort } from "@core/chart";
import { type Bounds, boundsAround, boundsContain, centerOf } from "@core/geo";
import { MAX_PACK_SIDE_NM, sidesOf } from "@core/offshore";
import { tripTitle } from "@core/planner/wording";
import type { Trip } from "@core/records";
import { DAY_MS } from "@core/time";
import { proxy } from "valtio";
import { gather } from "./gather";
import { changePacks, type Pack, readPacks } from "./packs";

/** Room to follow the fish away from the route. */
const TRIP_MARGIN_NM = 30;
const MAX_PACKS = 10;
/** By then everything in a pack but the depths has aged out. */
const PACK_LIFETIME_MS = 7 * DAY_MS;

type Order = Omit<Pack, "contents" | "isUnfinished">;
type Attempt = { share: number; failure?: undefined } | { share?: undefined; failure: string };

/** By pack id. A pack that waits for a signal has none. */
const attempts = proxy<Record<string, Attempt | undefined>>({});

export function useAttempt(packId: string): Attempt | undefined {
  return useStore(attempts, (all) => all[packId]);
}

export function saveTrip(trip: Trip): void {
  const { id, route, originPortId } = trip;
  savePack({
    id,
    tripId: id,
    title: tripTitle(trip),
    area: boundsAround(route, TRIP_MARGIN_NM),
    portId: originPortId,
  });
}

export function saveArea(area: Bounds): void {
  const port = boundsContain(area, homePort()) ? homePort() : nearestPort(centerOf(area));
  const id = [area.south, area.west, area.north, area.east].map((edge) => edge.toFixed(1)).join();
  savePack({ id, title: `Off ${port.name}`, area, portId: port.id });
}

/** Saves a new pack, or refreshes the one with this id. */
export function savePack(order: Order): void {
  place(order).catch((error) => showToast(explainFailure(error)));
}

export function removePack(id: string): void {
  changePacks(currentUid(), (packs) => packs.filter((pack) => pack.id !== id)).catch((error) =>
    showToast(explainError(error)),
  );
}

/** Carries on with each save that a lost signal or a restart cut short. */
export async function resumeSaves(): Promise<void> {
  for (const pack of await readPacks()) {
    if (pack.isUnfinished && !attempts[pack.id]) await download(pack);
  }
}

async function place(order: Order): Promise<void> {
  if (Math.max(...Object.values(sidesOf(order.area))) > MAX_PACK_SIDE_NM) {
    return showToast(`Zoom in first. A saved area is at most ${MAX_PACK_SIDE_NM} nm across.`);
  }
  const othersOf = (packs: readonly Pack[]) =>
    packs.filter(
      ({ id, contents }) =>
        id !== order.id && !(contents && currentTime() - contents.savedAt > PACK_LIFETIME_MS),
    );
  const packs = await readPacks();
  if (othersOf(packs).length >= MAX_PACKS)
    return showToast(`${MAX_PACKS} areas are saved already. Remove one first.`);

  const pack = {
    ...order,
    contents: packs.find(({ id }) => id === order.id)?.contents ?? null,
    isUnfinished: true,
  };
  await changePacks(currentUid(), (latest) => [pack, ...othersOf(latest)]);
  await download(pack);
}

async function download(pack: Pack): Promise<void> {
  const { id } = pack;
  if (attempts[id]?.share !== undefined) return;
  const uid = currentUid();
  attempts[id] = { share: 0 };
  try {
    const contents = await gather(pack, (share) => (attempts[id] = { share }));
    await changePacks(uid, (packs) =>
      packs.map((other) => (other.id === id ? { ...pack, contents, isUnfinished: false } : other)),
    );
    delete attempts[id];
  } catch (error) {
    attempts[id] = error instanceof OfflineError ? undefined : { failure: explainFailure(error) };
  }
}

function explainFailure(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  log.error(error);
  return "It could not be saved. Check that this phone has free space.";
}
