import { listArea, openManifest } from "@/ocean/manifest";
import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { explainError, logUnlessOffline } from "@/services/api";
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
import { MAX_PACK_SIDE_NM, sidesOf, withWaysIn } from "@core/offline";
import type { Trip } from "@core/records";
import { DAY_MS } from "@core/time";
import { areSameStops } from "@core/trips/planner/tripEdit";
import { tripTitle } from "@core/trips/planner/wording";
import { uniq } from "es-toolkit/array";
import { downloadPack } from "./download";
import {
  changePacks,
  currentSpeciesDefaults,
  type OfflinePack,
  readPacks,
  speciesOf,
} from "./packs";
import { currentSituation, stalenessOf } from "./staleness";

const log = createLog("offline/saving");

/** How far a trip's pack reaches beyond its route, to leave room to follow the fish. */
const TRIP_MARGIN_NM = 30;
const MAX_PACKS = 10;
/**
 * How long after the user last saved a pack it still refreshes itself. After that, the next save
 * removes it.
 */
const PACK_LIFETIME_MS = 7 * DAY_MS;

type PackRequest = Omit<OfflinePack, "contents" | "isUnfinished" | "askedAt">;

/** A pack's download in progress, or its last one if that failed. */
interface Attempt {
  share?: number;
  failure?: string;
  /** Set when the server failed, which may pass. After any other failure the user has to retry. */
  isWorthRetrying?: boolean;
}

/** The attempts by pack id. A pack that is waiting for a signal has none. */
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
function saveWithTargets(request: PackRequest): void {
  readPacks().then(
    (packs) => {
      const chosen = packs.find(({ id }) => id === request.id)?.speciesIds ?? [];
      const targets = speciesOf(request, currentSpeciesDefaults());
      savePack({ ...request, speciesIds: uniq([...chosen, ...targets]) });
    },
    (error) => showToast(explainError(error)),
  );
}

/** Saves a new pack, or refreshes the one with this id. */
export function savePack(request: PackRequest): void {
  skipBackoff();
  addPack(request).catch((error) => showToast(explainFailure(error)));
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
  const replica = currentStore()?.replica;
  if (!replica?.isLoaded) return;
  // A trip that cannot be read is not gone: the next sync or update brings it back.
  const isOrphaned = ({ tripId }: OfflinePack) =>
    tripId !== undefined &&
    !replica.tables.trips.unreadable.has(tripId) &&
    (readRecord("trips", tripId)?.status ?? "discarded") === "discarded";
  if (packs.some(isOrphaned))
    await changePacks(uid, (latest) => latest.filter((pack) => !isOrphaned(pack)));
}

/** With a signal, finishes each interrupted download and refreshes each stale pack. */
export async function updatePacks(): Promise<void> {
  await Promise.all([removeOrphanedPacks(), openManifest()]);
  for (const { id } of await readPacks()) {
    const pack = await readPack(id);
    const canStart = connectionState.isOnline && (!attempts[id] || attempts[id].isWorthRetrying);
    if (!pack || !canStart) continue;
    const area = !pack.isUnfinished && findEditedArea(pack);
    if (area) await addPack({ ...pack, area });
    else if (pack.isUnfinished || (await needsRefresh(pack))) await finishPack(pack);
  }
}

/** The area for a pack whose trip has other stops by now, or null if the stops are the same. */
function findEditedArea({ tripId, contents, area }: OfflinePack): Bounds | null {
  const trip = readRecord("trips", tripId);
  const scored = contents?.stops.map(({ query }) => query.point) ?? [];
  if (trip?.status !== "charted" || !trip.stopsChangedAt || areSameStops(trip.stops, scored))
    return null;
  const around = boundsAround(trip.route, TRIP_MARGIN_NM);
  return isTooLarge(around) ? area : around;
}

function isTooLarge(area: Bounds): boolean {
  return Math.max(...Object.values(sidesOf(area))) > MAX_PACK_SIDE_NM;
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

async function needsRefresh(pack: OfflinePack): Promise<boolean> {
  const isAhead = !pack.tripId || readRecord("trips", pack.tripId)?.status === "charted";
  if (!isAhead || !isRecent(pack)) return false;
  await listArea(withWaysIn(pack.area)).catch(logUnlessOffline);
  return stalenessOf(pack, currentSituation()).canImprove;
}

/** Checks the limits, lists the pack as unfinished, and downloads it. */
async function addPack(request: PackRequest): Promise<void> {
  if (isTooLarge(request.area)) {
    return showToast(`Zoom in first. A saved area is at most ${MAX_PACK_SIDE_NM} nm across.`);
  }
  const othersOf = (packs: readonly OfflinePack[]) =>
    packs.filter((other) => other.id !== request.id && isRecent(other));
  const packs = await readPacks();
  if (othersOf(packs).length >= MAX_PACKS)
    return showToast(`${MAX_PACKS} areas are saved already. Remove one first.`);

  const pack = {
    ...request,
    contents: packs.find(({ id }) => id === request.id)?.contents ?? null,
    askedAt: currentTime(),
    isUnfinished: true,
  };
  await changePacks(currentUid(), (latest) => [pack, ...othersOf(latest)]);
  await finishPack(pack);
}

/** Downloads a listed pack and stores its contents, reporting progress or failure in `attempts`. */
async function finishPack(pack: OfflinePack): Promise<void> {
  const { id } = pack;
  if (attempts[id]?.share !== undefined) return;
  const uid = currentUid();
  attempts[id] = { share: 0 };
  let askedArea: Bounds;
  try {
    const contents = await downloadPack(pack, (share) => (attempts[id] = { share }));
    askedArea = (await readPack(id))?.area ?? pack.area;
    await changePacks(uid, (packs) =>
      packs.map((other) =>
        other.id === id
          ? {
              ...other,
              area: pack.area,
              speciesIds: speciesOf(other, currentSpeciesDefaults()),
              askedAt: lastAskedAt(other),
              contents,
              isUnfinished: !isSameRequest(other, pack),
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
  if (latest?.isUnfinished) await finishPack({ ...latest, area: askedArea });
}

function isSameRequest(a: OfflinePack, b: OfflinePack): boolean {
  return JSON.stringify([a.area, a.speciesIds]) === JSON.stringify([b.area, b.speciesIds]);
}

function explainFailure(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  log.error(error);
  return "It could not be saved. Check that this phone has free space.";
}
