import { maxBy, uniq } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { LRUCache } from "lru-cache";
import { type Band, type FieldId, FIELDS } from "../../ocean/layers";
import { framesAt, isPassCurrent, type OceanSource, stepsAround } from "../../ocean/sampling";
import {
  type Frame,
  type GridFrame,
  gridsOver,
  levelCount,
  levelGeometry,
  type Tile,
} from "../../ocean/tiles";
import { type BeforeStep, NONSTOP } from "../../util/steps";
import { bandOf, decodeCellsAhead, readCells } from "./cells";
import { joinRegions } from "./joinRegions";
import { type Origin, originsOf } from "./origins";
import { type Patch, viewOfPatch, wholeOf } from "./patches";
import { lightSeabed } from "./relief";
import { resampleNearest, resampleSmooth, smoothBearings } from "./resample";
import { areTucked, tuckUnderLand } from "./shore";
import { atHalfSize, pixelsAcross, type RasterView } from "./view";
import { cellWindow, type CellWindow, levelFor } from "./window";

/** A field's code at each pixel of a view. `dequantize(band, code)` is its value. */
export interface ViewGrid {
  band: Band;
  codes: Uint16Array;
  origins: Origin[];
}

export interface GridRequest {
  field: FieldId;
  /** Now, if left out. */
  time?: number;
  /** Whether to blend between cells, for display. Anything that scores reads the nearest cell. */
  isSmooth?: boolean;
  /** Whether a smooth grid of depth holds the light on the seabed in place of its depth. */
  isRelief?: boolean;
  /** One satellite pass, in place of the newest value of each cell. */
  passTime?: number;
  /** Whether a wide view may read cells of twice the usual size. */
  isRough?: boolean;
}

export interface GridScope {
  ocean: OceanSource;
  view: RasterView;
  now: number;
  /** Set when missing tiles cannot be waited for. A level that is on the phone then stands in. */
  isOffline: boolean;
}

/** A field over a view, with its tiles loaded. Its pixels are worked out when, and if, they are asked for. */
export interface OpenGrid {
  band: Band;
  /** Names the cells that it is read from. Grids with one key agree on any pixel that they share. */
  key: string;
  codesIn(patch: Patch, beforeStep: BeforeStep): Promise<Uint16Array>;
  origins(beforeStep: BeforeStep): Promise<Origin[]>;
}

/** Loads all the tiles in one go. */
export type GridOpener = (
  scope: GridScope,
  requests: readonly GridRequest[],
) => Promise<OpenGrid[]>;

type Tiles = ReadonlyMap<string, Tile>;

/** A cached grid holds on to its tiles, so small ones are limited by their count. */
const MAX_CACHED_GRIDS = 24;

export function createGridOpener(maxCachedBytes: number): GridOpener {
  const cache = new LRUCache<string, OpenGrid>({ max: MAX_CACHED_GRIDS, maxSize: maxCachedBytes });

  return async (scope, requests) => {
    const { bounds, width, height } = scope.view;
    const plans = requests.map((request) => {
      const frames = framesFor(scope, request);
      const key = JSON.stringify([
        contentOf(scope, request, frames),
        scope.isOffline,
        bounds,
        width,
        height,
      ]);
      const cached = cache.get(key);
      const choices = cached ? [] : frames.map((frame) => windowChoices(scope, request, frame));
      return { request, key, cached, choices };
    });
    const addresses = plans.flatMap(({ choices }) => choices.flat()).flatMap(({ tiles }) => tiles);
    const tiles = await scope.ocean.loadTiles(uniq(addresses.map(({ id }) => id)));

    return plans.map(({ request, key, cached, choices }) => {
      // An earlier request of the same image may have opened it.
      const opened = cached ?? cache.get(key);
      if (opened) return opened;
      const windows = untilCovered(
        choices.map((choice) => bestLoaded(choice, tiles)),
        tiles,
      );
      const grid = openGrid(scope, request, windows, tiles);
      // A grid with a tile missing is opened again, so that the tile gets another try.
      if (windows.every((window) => loadedShare(window, tiles) === 1))
        cache.set(key, grid, { size: width * height * Uint16Array.BYTES_PER_ELEMENT });
      return grid;
    });
  };
}

/** Reads grids whole. Each is resampled in one step, so on the phone this is for coarse views. */
export async function readGrids(
  openGrids: GridOpener,
  scope: GridScope,
  requests: readonly GridRequest[],
): Promise<ViewGrid[]> {
  return Promise.all(
    (await openGrids(scope, requests)).map(async ({ band, codesIn, origins }) => ({
      band,
      codes: await codesIn(wholeOf(scope.view), NONSTOP),
      origins: await origins(NONSTOP),
    })),
  );
}

/**
 * The scope of an image: half size, if that still gives a pixel to every cell that it reads. The map
 * stretches an image smoothly, so more pixels would only cost time.
 */
export function sizedToCells(scope: GridScope, requests: readonly GridRequest[]): GridScope {
  const { view } = scope;
  const areCellsLarge = requests
    .flatMap((request) =>
      framesFor(scope, request).map((frame) =>
        levelGeometry(frame.geometry, levelFor(frame, view, request.isRough)),
      ),
    )
    .every(({ latStep, lonStep }) => pixelsAcross(view, Math.min(latStep, lonStep)) >= 2);
  return areCellsLarge && !view.isHalfSize ? { ...scope, view: atHalfSize(view) } : scope;
}

function framesFor({ ocean, view, now }: GridScope, { field, time = now, passTime }: GridRequest) {
  const isOffered = (frame: Frame) =>
    passTime === undefined || (frame.form === "steps" && frame.times[0] === passTime);
  const valid = [ocean.frames, ...(ocean.spares ?? [])].flatMap((frames) =>
    framesAt(frames.filter(isOffered), FIELDS[field].layerId, time, now),
  );
  return gridsOver(valid, view.bounds);
}

/** Names what a grid shows, so that a layer which does not change with the time is built only once. */
function contentOf(
  { now }: GridScope,
  { field, time = now, isSmooth, isRelief, isRough }: GridRequest,
  frames: GridFrame[],
) {
  const contents = frames.map((frame) => [
    frame.version,
    frame.form === "mosaic"
      ? frame.passes.map(({ time }) => isPassCurrent(time, now))
      : stepsAround(frame, time),
  ]);
  return [field, isSmooth, isRelief, isRough, contents];
}

/**
 * The windows to try for a frame: the right level first and, offline, the two finer ones and every
 * coarser one.
 */
function windowChoices(
  { view, isOffline }: GridScope,
  request: GridRequest,
  frame: GridFrame,
): CellWindow[] {
  const right = levelFor(frame, view, request.isRough);
  const fromRight = range(right, levelCount(frame));
  const levels = isOffline ? uniq([right, right - 1, right - 2, ...fromRight]) : [right];
  return levels
    .filter((level) => level >= 0)
    .map((level) => windowFor(request, frame, level, view));
}

/** A window with every cell that has a say in the view's pixels, so that its edges change none. */
function windowFor(
  { isSmooth, isRelief }: GridRequest,
  frame: GridFrame,
  level: number,
  view: RasterView,
) {
  const isTucked = isSmooth && areTucked(frame.geometry.lonStep * 2 ** level, view);
  return cellWindow(frame, level, view, 1 + (isTucked ? 1 : 0) + (isRelief ? 1 : 0));
}

function loadedShare(window: CellWindow, tiles: Tiles): number {
  return window.tiles.filter(({ id }) => tiles.has(id)).length / window.tiles.length;
}

function bestLoaded(choices: CellWindow[], tiles: Tiles): CellWindow {
  return maxBy(choices, (window) => loadedShare(window, tiles))!;
}

/** Leaves out each region's windows after the first that has all of its tiles. */
function untilCovered(windows: CellWindow[], tiles: Tiles): CellWindow[] {
  const covered = new Set<string>();
  return windows.filter((window) => {
    const { regionId } = window.frame;
    if (covered.has(regionId)) return false;
    if (loadedShare(window, tiles) === 1) covered.add(regionId);
    return true;
  });
}

function openGrid(
  scope: GridScope,
  request: GridRequest,
  windows: CellWindow[],
  tiles: Tiles,
): OpenGrid {
  const { now } = scope;
  const { field, time = now, isSmooth, isRelief } = request;
  const band = bandOf(field);
  const query = { field, time, now };

  async function resample(window: CellWindow, view: RasterView, beforeStep: BeforeStep) {
    await decodeCellsAhead(window, tiles, query, beforeStep);
    await beforeStep(0);
    const codes = readCells(window, tiles, query);
    if (!isSmooth) return resampleNearest(window, codes, view);
    const cells = tuckUnderLand(window, isRelief ? lightSeabed(band, window, codes) : codes, view);
    await beforeStep(0);
    return smoothed(band, window, cells, view);
  }

  async function build(patch: Patch, beforeStep: BeforeStep) {
    const view = viewOfPatch(scope.view, patch);
    const parts = [];
    for (const { frame, level } of windows) {
      const window = windowFor(request, frame, level, view);
      if (window.tiles.length > 0)
        parts.push({ window, pixels: await resample(window, view, beforeStep) });
    }
    return joinRegions(parts, view);
  }

  async function findOrigins(beforeStep: BeforeStep) {
    const found = [];
    for (const window of windows) found.push(...(await originsOf(window, tiles, now, beforeStep)));
    return found;
  }

  // Only finished work is kept, since a step may throw to stop it. Each pan back to the view asks for
  // other patches, so they are limited to the one view that the grid's cache allows for.
  const patches = new LRUCache<string, Uint16Array>({
    maxSize: scope.view.width * scope.view.height,
    sizeCalculation: (codes) => codes.length,
  });
  let origins: Origin[] | undefined;
  return {
    band,
    key: JSON.stringify([
      contentOf(
        scope,
        request,
        windows.map(({ frame }) => frame),
      ),
      windows.map((window) => [window.level, window.tiles.filter(({ id }) => !tiles.has(id))]),
    ]),
    async codesIn(patch, beforeStep) {
      const key = JSON.stringify(patch);
      const codes = patches.get(key) ?? (await build(patch, beforeStep));
      patches.set(key, codes);
      return codes;
    },
    origins: async (beforeStep) => (origins ??= await findOrigins(beforeStep)),
  };
}

function smoothed(band: Band, window: CellWindow, codes: Uint16Array, view: RasterView) {
  const smooth = (plane: Uint16Array) => resampleSmooth(window, plane, view);
  return band.scale === "compass" ? smoothBearings(band, codes, smooth) : smooth(codes);
}
