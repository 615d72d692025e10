import { currentTime } from "@/services";
import { callApiIfChanged, logUnlessOffline } from "@/services/api";
import { isFailing, watchRetries } from "@/services/backoff";
import { connectionState, keepFresh } from "@/services/connection";
import { createLog } from "@/services/log";
import { loadValue, onFile, saveValue } from "@/services/storedState";
import { getManifest, getTiles } from "@core/api/tiles";
import type { Bounds } from "@core/geo";
import { LAYERS } from "@core/ocean/layers";
import {
  agesOutAt,
  type FrameSet,
  frameSetsOf,
  leadFrame,
  supersededFrameSets,
} from "@core/ocean/sampling";
import { type Frame, frameId, frameListSchema, regionIdsOver } from "@core/ocean/tiles";
import { instantSchema, MINUTE_MS } from "@core/time";
import { listOfKnown } from "@core/util/collections";
import { shareInFlight } from "@core/util/inFlight";
import { isEqual } from "es-toolkit/predicate";
import { proxy, ref } from "valtio";
import { z } from "zod";
import { noteAreaInUse, regionIdsInUse } from "./regionsInUse";
import { hasTileFile, openTileFiles } from "./tileFiles";

const log = createLog("ocean/manifest");

const PATH = "ocean/manifest.json";
/**
 * Where the time of the last check is stored, so that a check with no news need not rewrite the
 * manifest.
 */
const CHECKED_AT_KEY = "manifest-checked-at";
/** How often the manifest is fetched: as often as lightning, the fastest layer, changes. */
const REFRESH_MS = 2 * MINUTE_MS;
/**
 * How often to check whether a fetch is due. Offline, each check fetches, to detect the signal's
 * return.
 */
const PROBE_MS = 10_000;

/**
 * The server's list of the newest frames in the regions that the phone uses, with the other frame
 * sets that still have tiles on it.
 */
const manifestSchema = getManifest.reply.extend({
  fetchedAt: instantSchema.nullable(),
  /** The regions that were asked for. Of any other, the manifest says nothing. */
  regionIds: z.array(z.string()).default([]),
  superseded: listOfKnown(frameListSchema.refine((frameSet) => frameSet.length > 0)),
  /**
   * When each superseded frame set was last known to be the newest, by the id of its lead frame.
   */
  listedAt: z.record(z.string(), instantSchema).default({}),
});
type Manifest = z.infer<typeof manifestSchema>;

export const oceanState = proxy({
  manifest: ref(manifestSchema.parse({ fetchedAt: null, frames: [], superseded: [] })),
  /** The frame sets in this account's packs. */
  packFrameSets: ref<{ frameSet: FrameSet; savedAt: number }[]>([]),
  /** False until there is a manifest, or the first try for one has failed. */
  isReady: false,
  /**
   * A counter that rises when a new read may give a better answer. Radar and lightning do not raise
   * it.
   */
  revision: 0,
  /** A counter that rises when radar or lightning tiles arrive. */
  liveRevision: 0,
  hasMissingTiles: false,
});

let hasReadFile = false;
let isFileCurrent = true;

const idOf = (frameSet: FrameSet) => frameId(leadFrame(frameSet));

export function versionsOf(frames: readonly Frame[]): string {
  return frames.map(({ version }) => version).join();
}

/** `versionsOf` every layer but radar and lightning. */
export function waterVersionsOf(frames: readonly Frame[]): string {
  return versionsOf(frames.filter(({ layerId }) => LAYERS[layerId].kind !== "live"));
}

/**
 * The "as of" time of a frame set: when its pack was saved, or else when the server last listed it.
 * Undefined while it is the newest.
 */
export function frameSetTime(frameSet: FrameSet): number | undefined {
  const { manifest, packFrameSets } = oceanState;
  const id = idOf(frameSet);
  if (manifest.frames.some((frame) => frameId(frame) === id)) return undefined;
  const saveTimes = packFrameSets
    .filter((inPack) => idOf(inPack.frameSet) === id)
    .map(({ savedAt }) => savedAt);
  if (saveTimes.length > 0) return Math.max(...saveTimes);
  return manifest.listedAt[id] ?? leadFrame(frameSet).sourceTime;
}

/**
 * Loads the stored manifest and the list of cached tiles, without the network. After a failure, the
 * next call tries again.
 */
export async function openManifest(): Promise<void> {
  await Promise.all([readManifestOnce(), openTileFiles()]);
}

const readManifestOnce = shareInFlight(async () => {
  if (hasReadFile) return;
  try {
    await readManifest();
    hasReadFile = true;
  } catch (error) {
    log.warn("The stored manifest could not be read", error);
  }
});

async function readManifest(): Promise<void> {
  const [stored, checkedAt] = await Promise.all([
    loadValue(PATH, manifestSchema, onFile),
    loadValue(CHECKED_AT_KEY, instantSchema),
  ]);
  if (!stored || oceanState.manifest.fetchedAt !== null) return;
  oceanState.manifest = ref({ ...stored, fetchedAt: checkedAt ?? stored.fetchedAt });
  oceanState.isReady = true;
  oceanState.revision++;
}

/** Asks the server for the newest frames. Callers at the same time share one request. */
export const refreshManifest = shareInFlight(() =>
  fetchManifest().finally(() => (oceanState.isReady = true)),
);

export function isRegionListed(regionId: string): boolean {
  return oceanState.manifest.regionIds.includes(regionId);
}

/** Whether the manifest speaks for all of an area. */
export function isAreaListed(area: Bounds): boolean {
  return regionIdsOver(area).every(isRegionListed);
}

/** Brings an area's regions into the manifest, if they are not in it. Rejects as `callApi` does. */
export async function listArea(area: Bounds): Promise<void> {
  noteAreaInUse(area);
  if (isAreaListed(area)) return;
  await refreshManifest();
  // That may have been a request that was already on its way, for other regions.
  await listArea(area);
}

async function fetchManifest(): Promise<void> {
  await openManifest();
  const before = oceanState.manifest;
  const regionIds = regionIdsInUse();
  const hasNewRegion = !regionIds.every(isRegionListed);
  const reply = await callApiIfChanged(getManifest, { regions: regionIds.join() }, before.version);
  const { frames, servedIds, version } = reply ?? before;
  const isNew = versionsOf(frames) !== versionsOf(before.frames);
  const hasNewWater = waterVersionsOf(frames) !== waterVersionsOf(before.frames);

  oceanState.manifest = ref({
    ...before,
    ...(isNew && supersede(before, frames, regionIds)),
    fetchedAt: currentTime(),
    regionIds,
    // An equal list would only draw again the screens that follow it.
    servedIds: isEqual(servedIds, before.servedIds) ? before.servedIds : servedIds,
    version,
  });
  if (hasNewWater || hasNewRegion) oceanState.revision++;
  retryMissingTiles();
  if (isNew || hasNewRegion || version !== before.version) isFileCurrent = false;
  await storeManifest().catch(log.warn);
}

function supersede(before: Manifest, frames: Frame[], regionIds: readonly string[]) {
  const latest = frameSetsOf(before.frames);
  // A region that was only passed through is forgotten as its data ages out.
  const earlier = [...latest, ...before.superseded].filter(
    (frameSet) =>
      regionIds.includes(frameSet[0].regionId) || agesOutAt(leadFrame(frameSet)) >= currentTime(),
  );
  const superseded = supersededFrameSets(earlier, frames, hasTileFile);
  const listedAt: Manifest["listedAt"] = {};
  for (const frameSet of superseded) {
    const time = latest.includes(frameSet) ? before.fetchedAt : before.listedAt[idOf(frameSet)];
    if (time) listedAt[idOf(frameSet)] ??= time;
  }
  return { frames, superseded, listedAt };
}

async function storeManifest(): Promise<void> {
  const { manifest } = oceanState;
  if (!isFileCurrent) await saveValue(PATH, manifest, onFile);
  isFileCurrent = true;
  await saveValue(CHECKED_AT_KEY, manifest.fetchedAt);
}

/** Reruns every ocean query, so that each requests the tiles that it still lacks. */
function retryMissingTiles(): void {
  if (oceanState.hasMissingTiles) oceanState.revision++;
  oceanState.hasMissingTiles = false;
}

/** Keeps the manifest current and retries missing tiles. Returns the function that stops it. */
export function followManifest(): () => void {
  let hasAsked = false;
  function check() {
    const isStale = Math.abs(currentTime() - (oceanState.manifest.fetchedAt ?? 0)) >= REFRESH_MS;
    if (hasAsked && !isStale && connectionState.isOnline && !isFailing(getManifest)) return;
    hasAsked = true;
    refreshManifest().catch(logUnlessOffline);
  }
  const stops = [
    keepFresh(check, PROBE_MS, [getManifest]),
    watchRetries([getTiles], retryMissingTiles),
  ];
  return () => stops.forEach((stop) => stop());
}
