import { useIsPro } from "@/access/entitlement";
import { readLegalAreas } from "@/chart/legalAreas";
import type { Freshness } from "@/ocean/reading";
import { getServices } from "@/services";
import { accountState, onAccountLeave } from "@/services/accountState";
import { SCRATCH_FOLDER } from "@/services/files";
import { createLog } from "@/services/log";
import { useStore } from "@/services/useStore";
import { CHART_BRIGHTNESS, PALETTES } from "@/ui/palettes";
import type { Bounds } from "@core/geo";
import { framesAt } from "@core/ocean/sampling";
import {
  anchoredView,
  atHalfSize,
  prepareImage,
  type RenderedImage,
  sizedToCells,
} from "@core/render/raster";
import { yieldToScreen } from "@core/util/steps";
import { once } from "es-toolkit/function";
import { isEqual } from "es-toolkit/predicate";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { ref } from "valtio";
import { rendererOf, type Scene } from "./scene";
import { openViewGrids, readView } from "./viewGrids";

const log = createLog("layers/mapImage");

/** A scene rendered to a PNG file, which the map shows as an overlay. */
export interface MapImageFile extends Omit<RenderedImage, "png" | "kept">, Freshness {
  scene: Scene;
  /** A little more than the scene's viewport. */
  bounds: Bounds;
  /** The regions of which a whole radar scan was drawn. */
  scannedIds: string[];
  /** Names all that decides the pixels. Images with the same content share a file. */
  content: string;
  path: string;
  uri: string;
}

const FOLDER = `${SCRATCH_FOLDER}/ocean`;
/** How many rendered images are cached: enough that the radar loop renders only its first lap. */
export const MAX_CACHED_IMAGES = 16;
/** How long rendering may take before the legend says that it is loading. */
const SLOW_MS = 700;

export const mapImageState = accountState(() => ({
  image: null as MapImageFile | null,
  /** The progress of the scene that was last requested. */
  status: "slow" as "drawing" | "slow" | "drawn" | "failed",
}));

const recentImages = new LRUCache<string, MapImageFile>({
  max: MAX_CACHED_IMAGES,
  disposeAfter: ({ path }) => void removeUnlessCached(path).catch(log.warn),
});
const removeOldImages = once(() => getServices().files.removeFolder(FOLDER).catch(log.warn));

let lastRequested = 0;
let lastShown = 0;
let lastViewport: Scene["viewport"] | undefined;
/**
 * The last image drawn. A pan reuses most of its codes, and a new manifest or a change of signal
 * mostly leaves it as it is.
 */
let lastDrawn: { content: string; image: RenderedImage } | undefined;
/** Images are drawn one at a time, so that their steps do not hold each other up. */
const inTurn = pLimit(1);

/** Thrown at a step, to stop an image that is of no more use. */
const OUTDATED = new Error("The image is out of date");

onAccountLeave(() => {
  recentImages.clear();
  lastDrawn = undefined;
  // A scene that is still loading is dropped too.
  lastShown = ++lastRequested;
});

/** The image on the map. One rendered with Pro is hidden as soon as Pro ends. */
export function useMapImage(): MapImageFile | null {
  const image = useStore(mapImageState, (state) => state.image);
  return useIsPro() || !image?.scene.isPro ? image : null;
}

/** Whether the scene that was last requested has yet to reach the map. */
export function isMapImageBehind(): boolean {
  return lastShown < lastRequested;
}

/**
 * Renders a scene and puts it on the map. Scenes load in parallel, so a stalled one delays no
 * other, and an earlier one never replaces a later one. Drawing stops when the camera moves on. Any
 * other change lets it finish, or a dragged slider would show nothing until it stopped.
 */
export async function showScene(scene: Scene): Promise<void> {
  const requestNumber = ++lastRequested;
  lastViewport = scene.viewport;
  const show = (image: MapImageFile | null, status: "drawn" | "failed") => {
    if (requestNumber < lastShown) return;
    lastShown = requestNumber;
    mapImageState.image = image && ref(image);
    if (requestNumber === lastRequested) mapImageState.status = status;
  };

  async function beforeStep() {
    await yieldToScreen();
    if (requestNumber < lastShown || !isEqual(scene.viewport, lastViewport)) throw OUTDATED;
  }

  const key = JSON.stringify(scene);
  if (scene.layers.length === 0 || recentImages.has(key))
    return show(recentImages.get(key) ?? null, "drawn");
  if (mapImageState.status !== "slow") mapImageState.status = "drawing";
  const timer = setTimeout(
    () => requestNumber === lastRequested && (mapImageState.status = "slow"),
    SLOW_MS,
  );
  try {
    const { value, ...freshness } = await openScene(scene);
    const { content, draw } = value;
    const { png, kept, ...notes } = await inTurn(async () => {
      if (requestNumber < lastRequested) throw OUTDATED;
      if (lastDrawn?.content === content) return lastDrawn.image;
      const image = await draw(beforeStep, lastDrawn?.image.kept);
      lastDrawn = { content, image };
      return image;
    });
    const scannedIds = freshness.isBehind ? [] : value.scannedIds;
    const { path, uri } =
      recentImages.find((image) => image.content === content) ??
      (await writeImageFile(png, requestNumber));
    const { bounds } = kept.view;
    const image = { ...notes, ...freshness, scene, scannedIds, bounds, content, path, uri };
    if (requestNumber < lastShown) return await removeUnlessCached(path);
    recentImages.set(key, image);
    show(image, "drawn");
  } catch (error) {
    if (error === OUTDATED) return;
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
  const look = [layers, viewport, isDraft, theme, units, readLegalAreas().version];
  const ink = { ...PALETTES[theme], brightness: CHART_BRIGHTNESS[theme] };
  const requests = renderers.flatMap(({ renderer }) => renderer.requests);
  const view = anchoredView(viewport);
  return readView(isDraft ? atHalfSize(view) : view, async (whole) => {
    const scope = sizedToCells(whole, requests);
    const grids = await openViewGrids(scope, requests);
    return {
      content: JSON.stringify([look, grids.map(({ key }) => key)]),
      draw: await prepareImage(async () => grids, scope, renderers, ink),
      scannedIds: layers
        .flatMap((layer) =>
          layer.id === "radar" ? framesAt(scope.ocean.frames, "radar", layer.time!, scope.now) : [],
        )
        .map(({ regionId }) => regionId),
    };
  });
}

/** Writes an image under a new file name, because the map caches images by URI. */
async function writeImageFile(png: Uint8Array, requestNumber: number) {
  const { files } = getServices();
  const path = `${FOLDER}/${Date.now()}-${requestNumber}.png`;
  await removeOldImages();
  await files.write(path, png);
  return { path, uri: await files.uriOf(path) };
}

async function removeUnlessCached(path: string): Promise<void> {
  if (![...recentImages.values()].some((image) => image.path === path))
    await getServices().files.remove(path);
}
