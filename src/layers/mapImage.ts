import { useIsPro } from "@/access/entitlement";
import type { Freshness } from "@/ocean/reading";
import { getServices } from "@/services";
import { accountState, onAccountLeave } from "@/services/accountState";
import { SCRATCH_FOLDER } from "@/services/files";
import { createLog } from "@/services/log";
import { useStore } from "@/services/useStore";
import { CHART_BRIGHTNESS, PALETTES } from "@/ui/palettes";
import { prepareImage, rasterView, type RenderedImage } from "@core/render/raster";
import { once } from "es-toolkit/function";
import { LRUCache } from "lru-cache";
import { ref } from "valtio";
import { rendererOf, type Scene } from "./scene";
import { openViewGrids, readView } from "./viewGrids";

const log = createLog("layers/mapImage");

export interface MapImageFile extends Omit<RenderedImage, "png">, Freshness {
  scene: Scene;
  path: string;
  uri: string;
}

const FOLDER = `${SCRATCH_FOLDER}/ocean`;
/** Enough for the radar's loop, which then costs nothing after its first lap. */
export const MAX_KEPT_DRAWINGS = 16;
/** A wait longer than this is worth telling the user of. */
const SLOW_MS = 700;

export const mapImageState = accountState(() => ({
  drawing: null as MapImageFile | null,
  /** How it stands with the scene that was last asked for. */
  status: "slow" as "drawing" | "slow" | "drawn" | "failed",
}));

const kept = new LRUCache<string, MapImageFile>({
  max: MAX_KEPT_DRAWINGS,
  dispose: ({ path }) => void getServices().files.remove(path).catch(log.warn),
});
const clearLastLaunch = once(() => getServices().files.removeFolder(FOLDER).catch(log.warn));

let lastAsked = 0;
let lastShown = 0;

onAccountLeave(() => {
  kept.clear();
  // A scene that is still loading is dropped too.
  lastShown = ++lastAsked;
});

/** What is on the map. What was drawn with Pro goes the moment that Pro does. */
export function useMapImage(): MapImageFile | null {
  const drawing = useStore(mapImageState, (state) => state.drawing);
  return useIsPro() || !drawing?.scene.isPro ? drawing : null;
}

export function isMapImageBehind(): boolean {
  return lastShown < lastAsked;
}

/** Scenes load side by side, so a stalled one holds none up, and none replaces a later one. */
export async function showScene(scene: Scene): Promise<void> {
  const turn = ++lastAsked;
  const show = (drawing: MapImageFile | null, status: "drawn" | "failed") => {
    if (turn < lastShown) return;
    lastShown = turn;
    mapImageState.drawing = drawing && ref(drawing);
    if (turn === lastAsked) mapImageState.status = status;
  };

  const key = JSON.stringify(scene);
  if (scene.layers.length === 0 || kept.has(key)) return show(kept.get(key) ?? null, "drawn");
  if (mapImageState.status !== "slow") mapImageState.status = "drawing";
  const timer = setTimeout(() => turn === lastAsked && (mapImageState.status = "slow"), SLOW_MS);
  try {
    const { value: draw, ...freshness } = await openScene(scene);
    if (turn < lastAsked) return;
    const { png, ...notes } = draw();
    const drawing = { ...notes, ...freshness, ...(await saveImage(png, turn)), scene };
    if (turn < lastShown) return await getServices().files.remove(drawing.path);
    kept.set(key, drawing);
    show(drawing, "drawn");
  } catch (error) {
    log.warn("The ocean could not be drawn", error);
    show(null, "failed");
  } finally {
    clearTimeout(timer);
  }
}

function openScene({ layers, viewport, isDraft, theme, units }: Scene) {
  const renderers = layers.map((layer) => ({
    renderer: rendererOf(layer, units),
    opacity: layer.opacity,
  }));
  const ink = { ...PALETTES[theme], brightness: CHART_BRIGHTNESS[theme] };
  return readView(rasterView(viewport, isDraft), (scope) =>
    prepareImage(openViewGrids, scope, renderers, ink),
  );
}

/** Under a name that is never used again, because the map caches an image by its address. */
async function saveImage(png: Uint8Array, turn: number) {
  const { files } = getServices();
  const path = `${FOLDER}/${Date.now()}-${turn}.png`;
  await clearLastLaunch();
  await files.write(path, png);
  return { path, uri: await files.uriOf(path) };
}
