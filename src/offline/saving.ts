import { openManifest } from "@/ocean/manifest";
import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { explainError } from "@/services/api";
import { skipBackoff } from "@/services/backoff";
import { connectionState, OfflineError } from "@/services/connection";
import { createLog } from "@/services/log";
import { currentUid } from "@/services/session";
import { useStore } from "@/services/useStore";
import { readRecord } from "@/sync";
import { currentStore } from "@/sync/openStore";
import { showToast } from "@/ui/Toast";
import { ApiError, isServerFault } from "@core/api/errors";
import { nearestPort } from "@core/chart";
import { compassPoint } from "@core/format/navigation";
import {
  bearingTo,
  type Bounds,
  boundsAround,
  boundsContain,
  centerOf,
  distanceNm,
} from "@core/geo";
import { MAX_PACK_SIDE_NM, sidesOf } from "@core/offline";
import type { Trip } from "@core/records";
import { DAY_MS } from "@core/time";
import { tripTitle } from "@core/trips/planner/wording";
import { uniq } from "es-toolkit/array";
import { downloadPack } from "./download";
import { changePacks, type OfflinePack, readPacks, speciesOf } from "./packs";
import { currentSituation, stalenessOf } from "./staleness";

const log = createLog("offline/saving");

/** Room to follow the fish away from the route. */
const TRIP_MARGIN_NM = 30;
const MAX_PACKS = 10;
/** For this long after the user asked for a pack, it refreshes itself and keeps its place. */
const PACK_LIFETIME_MS = 7 * DAY_MS;

type Order = Omit<OfflinePack, "contents" | "isUnfinished" | "askedAt">;

/** A save under way, or the last one if it failed. */
interface Attempt {
  share?: number;
  failure?: string;
  /** Set when the server failed, which may pass. After any other failure the user has to retry. */
  isWorthRetrying?: boolean;
}

/** By pack id. A pack that waits for a signal has none. */
const attempts = accountState<Record<string, Attempt | undefined>>(() => ({}));

export function useAttempt(packId: string): Attempt | undefined {
  return useStore(attempts, (all) => all[packId]);
}

export function saveTrip(trip: Trip): void {
  const { id, route, originPortId } = trip;
  saveWithTargets({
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
  const range = Math.round(distanceNm(port, centerOf(area)));
  const direction = compassPoint(bearingTo(port, centerOf(area)));
  const title = range === 0 ? `Off ${port.name}` : `${range} nm ${direction} of ${port.name}`;
  saveWithTargets({ id, title, area, portId: port.id });
}

/** Saves a pack for the trip's and the target species, besides any that it already has. */
function saveWithTargets(order: Order): void {
  readPacks().then(
    (packs) => {
      const ticked = packs.find(({ id }) => id === order.id)?.speciesIds ?? [];
      savePack({ ...order, speciesIds: uniq([...ticked, ...speciesOf(order)]) });
    },
    (error) => showToast(explainError(error)),
  );
}

/** Saves a new pack, or refreshes the one with this id. */
export function savePack(order: Order): void {
  skipBackoff();
  place(order).catch((error) => showToast(explainFailure(error)));
}

export function removePack(id: string): void {
  changePacks(currentUid(), (packs) => packs.filter((pack) => pack.id !== id)).catch((error) =>
    showToast(explainError(error)),
  );
}

/** Drops the pack of each trip that has been deleted or discarded, here or on another phone. */
export async function removeOrphanedPacks(): Promise<void> {
  const uid = currentUid();
  const packs = await readPacks();
  if (!currentStore()?.replica.isLoaded) return;
  const isOrphaned = ({ tripId }: OfflinePack) =>
    tripId !== undefined && (readRecord("trips", tripId)?.status ?? "discarded") === "discarded";
  if (packs.some(isOrphaned))
    await changePacks(uid, (latest) => latest.filter((pack) => !isOrphaned(pack)));
}

/** With a signal, finishes each save that was cut short, and refreshes each pack that has gone stale. */
export async function updatePacks(): Promise<void> {
  await Promise.all([removeOrphanedPacks(), openManifest()]);
  for (const { id } of await readPacks()) {
    const pack = await readPack(id);
    const canStart = connectionState.isOnline && (!attempts[id] || attempts[id].isWorthRetrying);
    if (pack && canStart && (pack.isUnfinished || needsRefresh(pack))) await download(pack);
  }
}

async function readPack(id: string): Promise<OfflinePack | undefined> {
  return (await readPacks()).find((pack) => pack.id === id);
}

function lastAskedAt({ askedAt, contents }: OfflinePack): number {
  return askedAt ?? contents?.savedAt ?? currentTime();
}

function isRecent(pack: OfflinePack): boolean {
  return currentTime() - lastAskedAt(pack) <= PACK_LIFETIME_MS;
}

function needsRefresh(pack: OfflinePack): boolean {
  const isAhead = !pack.tripId || readRecord("trips", pack.tripId)?.status === "charted";
  return isAhead && isRecent(pack) && stalenessOf(pack, currentSituation()).canImprove;
}

async function place(order: Order): Promise<void> {
  if (Math.max(...Object.values(sidesOf(order.area))) > MAX_PACK_SIDE_NM) {
    return showToast(`Zoom in first. A saved area is at most ${MAX_PACK_SIDE_NM} nm across.`);
  }
  const othersOf = (packs: readonly OfflinePack[]) =>
    packs.filter((other) => other.id !== order.id && isRecent(other));
  const packs = await readPacks();
  if (othersOf(packs).length >= MAX_PACKS)
    return showToast(`${MAX_PACKS} areas are saved already. Remove one first.`);

  const pack = {
    ...order,
    contents: packs.find(({ id }) => id === order.id)?.contents ?? null,
    askedAt: currentTime(),
    isUnfinished: true,
  };
  await changePacks(currentUid(), (latest) => [pack, ...othersOf(latest)]);
  await download(pack);
}

async function download(pack: OfflinePack): Promise<void> {
  const { id } = pack;
  if (attempts[id]?.share !== undefined) return;
  const uid = currentUid();
  attempts[id] = { share: 0 };
  try {
    const contents = await downloadPack(pack, (share) => (attempts[id] = { share }));
    await changePacks(uid, (packs) =>
      packs.map((other) =>
        other.id === id
          ? {
              ...other,
              area: pack.area,
              speciesIds: speciesOf(other),
              askedAt: lastAskedAt(other),
              contents,
              isUnfinished: !isSameOrder(other, pack),
            }
          : other,
      ),
    );
    delete attempts[id];
  } catch (error) {
    attempts[id] =
      error instanceof OfflineError
        ? undefined
        : { failure: explainFailure(error), isWorthRetrying: isServerFault(error) };
    return;
  }
  // The user may have asked for more while it downloaded.
  const latest = await readPack(id);
  if (latest?.isUnfinished) await download(latest);
}

function isSameOrder(a: OfflinePack, b: OfflinePack): boolean {
  return JSON.stringify([a.area, a.speciesIds]) === JSON.stringify([b.area, b.speciesIds]);
}

function explainFailure(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  log.error(error);
  return "It could not be saved. Check that this phone has free space.";
}
