import { maxBy, uniq } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { LRUCache } from "lru-cache";
import { type Band, type FieldId, FIELDS } from "../../ocean/layers";
import { framesAt, isPassCurrent, type OceanSource, stepsAround } from "../../ocean/sampling";
import { type Frame, type GridFrame, gridsOver, levelCount, type Tile } from "../../ocean/tiles";
import { bandOf, type Origin, readCells } from "./cells";
import { joinRegions } from "./joinRegions";
import { lightSeabed } from "./relief";
import { resampleNearest, resampleSmooth, smoothBearings } from "./resample";
import { tuckUnderLand } from "./shore";
import type { RasterView } from "./view";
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
}

export interface GridScope {
  ocean: OceanSource;
  view: RasterView;
  now: number;
  /** Set when missing tiles cannot be waited for. A level that is on the phone then stands in. */
  isOffline: boolean;
}

/** Loads all the tiles in one go. Each grid is then built when, and if, its function is called. */
export type GridOpener = (
  scope: GridScope,
  requests: readonly GridRequest[],
) => Promise<(() => ViewGrid)[]>;

type Tiles = ReadonlyMap<string, Tile>;

export function createGridOpener(maxCachedBytes: number): GridOpener {
  const cache = new LRUCache<string, ViewGrid>({
    maxSize: maxCachedBytes,
    sizeCalculation: ({ codes }) => codes.byteLength,
  });

  return async (scope, requests) => {
    const plans = requests.map((request) => {
      const frames = framesFor(scope, request);
      const key = keyOf(scope, request, frames);
      const cached = cache.get(key);
      const choices = cached ? [] : frames.map((frame) => windowChoices(scope, frame));
      return { request, key, cached, choices };
    });
    const addresses = plans.flatMap(({ choices }) => choices.flat()).flatMap(({ tiles }) => tiles);
    const tiles = await scope.ocean.loadTiles(uniq(addresses.map(({ id }) => id)));

    return plans.map(({ request, key, cached, choices }) => () => {
      // An earlier request of the same image may have built it.
      const built = cached ?? cache.get(key);
      if (built) return built;
      const windows = untilCovered(
        choices.map((choice) => bestLoaded(choice, tiles)),
        tiles,
      );
      const grid = buildViewGrid(scope, request, windows, tiles);
      // A grid with a tile missing is built again, so that the tile gets another try.
      if (windows.every((window) => loadedShare(window, tiles) === 1)) cache.set(key, grid);
      return grid;
    });
  };
}

function framesFor({ ocean, view, now }: GridScope, { field, time = now, passTime }: GridRequest) {
  const isOffered = (frame: Frame) =>
    passTime === undefined || (frame.form === "steps" && frame.times[0] === passTime);
  const valid = [ocean.frames, ...(ocean.spares ?? [])].flatMap((frames) =>
    framesAt(frames.filter(isOffered), FIELDS[field].layerId, time, now),
  );
  return gridsOver(valid, view.bounds);
}

/**
 * A grid's cache key. It names the content, so that a layer which does not change with the time is
 * built only once.
 */
function keyOf(
  { view, now, isOffline }: GridScope,
  { field, time = now, isSmooth, isRelief }: GridRequest,
  frames: GridFrame[],
): string {
  const contents = frames.map((frame) => [
    frame.version,
    frame.form === "mosaic"
      ? frame.passes.map(({ time }) => isPassCurrent(time, now))
      : stepsAround(frame, time),
  ]);
  const { bounds, width, height } = view;
  return JSON.stringify([field, isSmooth, isRelief, isOffline, bounds, width, height, contents]);
}

/**
 * The windows to try for a frame: the right level first and, offline, the two finer ones and every
 * coarser one.
 */
function windowChoices({ view, isOffline }: GridScope, frame: GridFrame): CellWindow[] {
  const right = levelFor(frame, view);
  const fromRight = range(right, levelCount(frame));
  const levels = isOffline ? uniq([right, right - 1, right - 2, ...fromRight]) : [right];
  return levels.filter((level) => level >= 0).map((level) => cellWindow(frame, level, view));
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

function buildViewGrid(
  { view, now }: GridScope,
  { field, time = now, isSmooth, isRelief }: GridRequest,
  windows: CellWindow[],
  tiles: Tiles,
): ViewGrid {
  const band = bandOf(field);
  const regions = windows.map((window) => {
    const { codes, origins } = readCells(window, tiles, { field, time, now });
    if (!isSmooth) return { window, pixels: resampleNearest(window, codes, view), origins };
    const cells = isRelief ? lightSeabed(band, window, codes) : codes;
    const pixels = smoothed(band, window, tuckUnderLand(window, cells, view), view);
    return { window, pixels, origins };
  });
  const codes = joinRegions(regions, view);
  return { band, codes, origins: regions.flatMap(({ origins }) => origins) };
}

function smoothed(band: Band, window: CellWindow, codes: Uint16Array, view: RasterView) {
  const smooth = (plane: Uint16Array) => resampleSmooth(window, plane, view);
  return band.scale === "compass" ? smoothBearings(band, codes, smooth) : smooth(codes);
}
