import { currentTime } from "@/services";
import { callApi, logUnlessOffline } from "@/services/api";
import { connectionState, keepFresh } from "@/services/connection";
import { log } from "@/services/log";
import { loadValue, onFile, saveValue } from "@/services/savedState";
import { getManifest } from "@core/api/tiles";
import { LAYERS } from "@core/layers";
import { type Edition, editionsOf, supersededEditions } from "@core/sampling";
import { type Frame, frameSchema } from "@core/tiles";
import { instantSchema, MINUTE_MS } from "@core/time";
import { proxy, ref } from "valtio";
import { z } from "zod";
import { hasTileFile, openTileFiles } from "./tileFiles";

const PATH = "ocean/manifest.json";
/** Lightning is the quickest layer to change. */
const REFRESH_MS = 2 * MINUTE_MS;
/** With no signal, asking for the manifest is also how the app learns that it is back. */
const PROBE_MS = 10_000;

const manifestSchema = z.object({
  fetchedAt: instantSchema.nullable(),
  frames: z.array(frameSchema),
  superseded: z.array(z.array(frameSchema).min(1)),
});
type Manifest = z.infer<typeof manifestSchema>;

export const oceanState = proxy({
  manifest: ref<Manifest>({ fetchedAt: null, frames: [], superseded: [] }),
  /** What has been saved for offshore. */
  aboard: ref<Edition[]>([]),
  /** False until there is a manifest, or the first try for one has failed. */
  isReady: false,
  /** Rises whenever asking again may give a better answer, but not for a live layer's new frame. */
  revision: 0,
  hasMissingTiles: false,
});

let opening: Promise<void> | undefined;
let refreshing: Promise<Frame[]> | undefined;

export function versionsOf(frames: readonly Frame[]): string {
  return frames.map(({ version }) => version).join();
}

/** Reads what the phone holds, without touching the network. */
export function openManifest(): Promise<void> {
  opening ??= (async () => {
    const [saved] = await Promise.all([loadValue(PATH, manifestSchema, onFile), openTileFiles()]);
    if (!saved) return;
    oceanState.manifest = ref(saved);
    oceanState.isReady = true;
    oceanState.revision++;
  })().catch((error) => void log.warn("The saved manifest could not be read", error));
  return opening;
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
  const hasChanged = (counts: (frame: Frame) => boolean) =>
    versionsOf(frames.filter(counts)) !== versionsOf(before.frames.filter(counts));
  const isNew = hasChanged(() => true);
  const hasNewWater = hasChanged(({ layerId }) => LAYERS[layerId].kind !== "live");
  const earlier = [...editionsOf(before.frames), ...before.superseded];

  oceanState.manifest = ref({
    ...(isNew ? { frames, superseded: supersededEditions(earlier, frames, hasTileFile) } : before),
    fetchedAt: currentTime(),
  });
  if (hasNewWater || oceanState.hasMissingTiles) oceanState.revision++;
  oceanState.hasMissingTiles = false;
  await saveValue(PATH, oceanState.manifest, onFile).catch(log.warn);
  return frames;
}

export function followManifest(): () => void {
  let hasAsked = false;
  return keepFresh(() => {
    const isStale = Math.abs(currentTime() - (oceanState.manifest.fetchedAt ?? 0)) >= REFRESH_MS;
    if (hasAsked && !isStale && connectionState.isOnline && !oceanState.hasMissingTiles) return;
    hasAsked = true;
    refreshManifest().catch(logUnlessOffline);
  }, PROBE_MS);
}
