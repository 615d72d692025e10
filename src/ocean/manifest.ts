import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { isFailing, watchRetries } from "@/services/backoff";
import { connectionState, keepFresh } from "@/services/connection";
import { createLog } from "@/services/log";
import { loadValue, onFile, saveValue } from "@/services/storedState";
import { getManifest, getTiles } from "@core/api/tiles";
import { LAYERS } from "@core/ocean/layers";
import { type FrameSet, frameSetsOf, leadFrame, supersededFrameSets } from "@core/ocean/sampling";
import { type Frame, frameId, frameListSchema } from "@core/ocean/tiles";
import { instantSchema, MINUTE_MS } from "@core/time";
import { listOfKnown } from "@core/util/collections";
import { proxy, ref } from "valtio";
import { z } from "zod";
import { hasTileFile, openTileFiles } from "./tileFiles";

const log = createLog("ocean/manifest");

const PATH = "ocean/manifest.json";
/** Kept apart, so that a check which finds nothing new does not rewrite the manifest. */
const CHECKED_AT_KEY = "manifest-checked-at";
/** Lightning is the quickest layer to change. */
const REFRESH_MS = 2 * MINUTE_MS;
/** With no signal, asking for the manifest is also how the app learns that it is back. */
const PROBE_MS = 10_000;

const manifestSchema = z.object({
  fetchedAt: instantSchema.nullable(),
  frames: frameListSchema,
  superseded: listOfKnown(frameListSchema.refine((edition) => edition.length > 0)),
  /** When each superseded edition was last known to be the newest, by the id of its lead frame. */
  listedAt: z.record(z.string(), instantSchema).default({}),
});
type Manifest = z.infer<typeof manifestSchema>;

export const oceanState = proxy({
  manifest: ref<Manifest>({ fetchedAt: null, frames: [], superseded: [], listedAt: {} }),
  /** What has been saved for offshore. */
  aboard: ref<{ edition: FrameSet; savedAt: number }[]>([]),
  /** False until there is a manifest, or the first try for one has failed. */
  isReady: false,
  /** Rises whenever asking again may give a better answer, but not for a live layer's new frame. */
  revision: 0,
  /** The same for the tiles of live layers. */
  liveRevision: 0,
  hasMissingTiles: false,
});

let opening: Promise<void> | undefined;
let refreshing: Promise<Frame[]> | undefined;
let isSaved = true;

const idOf = (edition: FrameSet) => frameId(leadFrame(edition));

export function versionsOf(frames: readonly Frame[]): string {
  return frames.map(({ version }) => version).join();
}

/** `versionsOf` every layer but radar and lightning. */
export function waterVersionsOf(frames: readonly Frame[]): string {
  return versionsOf(frames.filter(({ layerId }) => LAYERS[layerId].kind !== "live"));
}

/** When an edition was saved for offshore or else last listed. Undefined while it is the newest. */
export function frameSetTime(edition: FrameSet): number | undefined {
  const { manifest, aboard } = oceanState;
  const id = idOf(edition);
  if (manifest.frames.some((frame) => frameId(frame) === id)) return undefined;
  const saves = aboard.filter((saved) => idOf(saved.edition) === id).map(({ savedAt }) => savedAt);
  if (saves.length > 0) return Math.max(...saves);
  return manifest.listedAt[id] ?? leadFrame(edition).sourceTime;
}

/** Reads what the phone holds, without touching the network. A read that fails is tried again. */
export async function openManifest(): Promise<void> {
  opening ??= readManifest().catch((error) => {
    opening = undefined;
    log.warn("The saved manifest could not be read", error);
  });
  await Promise.all([opening, openTileFiles()]);
}

async function readManifest(): Promise<void> {
  const [saved, checkedAt] = await Promise.all([
    loadValue(PATH, manifestSchema, onFile),
    loadValue(CHECKED_AT_KEY, instantSchema),
  ]);
  if (!saved || oceanState.manifest.fetchedAt !== null) return;
  oceanState.manifest = ref({ ...saved, fetchedAt: checkedAt ?? saved.fetchedAt });
  oceanState.isReady = true;
  oceanState.revision++;
}

export function refreshManifest(): Promise<Frame[]> {
  refreshing ??= fetchManifest().finally(() => {
    refreshing = undefined;
    oceanState.isReady = true;
  });
  return refreshing;
}

async function fetchManifest(): Promise<Frame[]> {
  await openManifest();
  const { frames } = await callApi(getManifest, {});
  const before = oceanState.manifest;
  const isNew = versionsOf(frames) !== versionsOf(before.frames);
  const hasNewWater = waterVersionsOf(frames) !== waterVersionsOf(before.frames);

  const fetchedAt = currentTime();
  oceanState.manifest = ref({ ...(isNew ? supersede(before, frames) : before), fetchedAt });
  if (hasNewWater) oceanState.revision++;
  retryMissingTiles();
  if (isNew) isSaved = false;
  await saveManifest().catch(log.warn);
  return frames;
}

function supersede(before: Manifest, frames: Frame[]): Omit<Manifest, "fetchedAt"> {
  const latest = frameSetsOf(before.frames);
  const superseded = supersededFrameSets([...latest, ...before.superseded], frames, hasTileFile);
  const listedAt: Manifest["listedAt"] = {};
  for (const edition of superseded) {
    const time = latest.includes(edition) ? before.fetchedAt : before.listedAt[idOf(edition)];
    if (time) listedAt[idOf(edition)] ??= time;
  }
  return { frames, superseded, listedAt };
}

async function saveManifest(): Promise<void> {
  const { manifest } = oceanState;
  if (!isSaved) await saveValue(PATH, manifest, onFile);
  isSaved = true;
  await saveValue(CHECKED_AT_KEY, manifest.fetchedAt);
}

/** Has every reader read again, and so ask for the tiles that it still lacks. */
function retryMissingTiles(): void {
  if (oceanState.hasMissingTiles) oceanState.revision++;
  oceanState.hasMissingTiles = false;
}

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
