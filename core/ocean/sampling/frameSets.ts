import { type Bounds } from "../../geo";
import {
  type Frame,
  levelCount,
  SOLE_TILE,
  type TileAddress,
  tileId,
  tileIdsOf,
  tilesCovering,
} from "../tiles";
import { agesOutAt } from "./validity";

/** One layer's frames in one region, as a single manifest listed them. */
export type FrameSet = Frame[];

type IsCached = (tileId: string) => boolean;

/** How many superseded sets are kept per layer and region: enough for several trips in a row. */
const MAX_OLDER_FRAME_SETS = 6;

/** The key that all frame sets of one layer in one region share. */
export const frameSetKey = ({ layerId, regionId }: Pick<Frame, "layerId" | "regionId">) =>
  `${layerId}.${regionId}`;
const nameOf = (edition: FrameSet) =>
  frameSetKey(edition[0]) + edition.map(({ version }) => version).join();

function shelve(editions: readonly FrameSet[]): FrameSet[][] {
  const shelves = new Map<string, FrameSet[]>();
  for (const edition of editions) {
    const shelf = shelves.get(frameSetKey(edition[0]));
    if (shelf) shelf.push(edition);
    else shelves.set(frameSetKey(edition[0]), [edition]);
  }
  return [...shelves.values()];
}

export function frameSetsOf(frames: readonly Frame[]): FrameSet[] {
  return shelve(frames.map((frame) => [frame])).map((shelf) => shelf.flat());
}

/**
 * The frame sets of earlier manifests that are worth keeping, newest first. A new manifest names
 * tiles that the phone does not have yet, and the signal may go before it gets them.
 */
export function supersededFrameSets(
  earlier: readonly FrameSet[],
  current: readonly Frame[],
  isCached: IsCached,
): FrameSet[] {
  const currentNames = new Set(frameSetsOf(current).map(nameOf));
  const useful = earlier.filter(
    (edition) =>
      !currentNames.has(nameOf(edition)) &&
      edition.some((frame) => tileIdsOf(frame).some(isCached)),
  );
  return shelve(useful).flatMap((shelf) => shelf.slice(0, MAX_OLDER_FRAME_SETS));
}

/**
 * For each layer, the frames of the newest set that is well cached for an area: more than half as
 * well as any other set that has not aged out.
 */
export function bestCachedFrames(
  editions: readonly FrameSet[],
  area: Bounds,
  isCached: IsCached,
  now: number,
): Frame[] {
  return shelve(newestFirst(editions)).flatMap((shelf) => {
    const held = shelf
      .map(leadFrame)
      .map((lead) => (agesOutAt(lead) < now ? 0 : coverageOf(lead, area, isCached)));
    const fairPart = Math.max(...held) / 2;
    return shelf.find((_, index) => held[index] > fairPart) ?? shelf[0];
  });
}

/**
 * The frame sets, newest first, that have cached tiles for a part of an area which the chosen
 * frames lack.
 */
export function spareFrameSets(
  editions: readonly FrameSet[],
  chosen: readonly Frame[],
  area: Bounds,
  isCached: IsCached,
  now: number,
): FrameSet[] {
  const usable = newestFirst(editions).filter((edition) => agesOutAt(leadFrame(edition)) >= now);
  return shelve([...frameSetsOf(chosen), ...usable]).flatMap((shelf) => {
    const covered = new Set<string>();
    const spares = [];
    for (const edition of shelf) {
      const lead = leadFrame(edition);
      const isHeld = (address: TileAddress) => isCached(tileId(lead, address));
      const levels = tilesByLevel(lead, area);
      const countBefore = covered.size;
      for (const address of levels.flat().filter(isHeld)) covered.add(JSON.stringify(address));
      if (edition !== shelf[0] && covered.size > countBefore) spares.push(edition);
      if (levels.some((level) => level.every(isHeld))) break;
    }
    return spares;
  });
}

/** The frame that answers for the present and the hours ahead. */
export function leadFrame(edition: FrameSet): Frame {
  const mosaic = edition.find(({ form }) => form === "mosaic");
  return mosaic ?? edition.reduce((a, b) => (b.sourceTime > a.sourceTime ? b : a));
}

function newestFirst(editions: readonly FrameSet[]): FrameSet[] {
  return [...editions].sort((a, b) => leadFrame(b).sourceTime - leadFrame(a).sourceTime);
}

function tilesByLevel(frame: Frame, area: Bounds): TileAddress[][] {
  if (frame.form === "features") return [[SOLE_TILE]];
  return Array.from({ length: levelCount(frame) }, (_, level) => tilesCovering(frame, level, area));
}

/**
 * Rates how much of an area is cached for a frame. The finest level counts twice, because only it
 * can answer for a point.
 */
function coverageOf(frame: Frame, area: Bounds, isCached: IsCached): number {
  const byLevel = tilesByLevel(frame, area).map(
    (level) =>
      level.filter((address) => isCached(tileId(frame, address))).length /
      Math.max(1, level.length),
  );
  return Math.max(...byLevel) + byLevel[0];
}
