import { groupBy, maxBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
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
const nameOf = (frameSet: FrameSet) =>
  frameSetKey(frameSet[0]) + frameSet.map(({ version }) => version).join();

/** Groups the sets of each layer and region, keeping their order. */
function groupByLayer(frameSets: readonly FrameSet[]): FrameSet[][] {
  return Object.values(groupBy(frameSets, ([frame]) => frameSetKey(frame)));
}

export function frameSetsOf(frames: readonly Frame[]): FrameSet[] {
  return Object.values(groupBy(frames, frameSetKey));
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
    (frameSet) =>
      !currentNames.has(nameOf(frameSet)) &&
      frameSet.some((frame) => tileIdsOf(frame).some(isCached)),
  );
  return groupByLayer(useful).flatMap((group) => group.slice(0, MAX_OLDER_FRAME_SETS));
}

/**
 * For each layer, the frames of the newest set that is well cached for an area: more than half as
 * well as any other set that has not aged out.
 */
export function bestCachedFrames(
  frameSets: readonly FrameSet[],
  area: Bounds,
  isCached: IsCached,
  now: number,
): Frame[] {
  return groupByLayer(newestFirst(frameSets)).flatMap((group) => {
    const held = group
      .map(leadFrame)
      .map((lead) => (agesOutAt(lead) < now ? 0 : coverageOf(lead, area, isCached)));
    const fairPart = Math.max(...held) / 2;
    return group.find((_, index) => held[index] > fairPart) ?? group[0];
  });
}

/**
 * The frame sets, newest first, that have cached tiles for a part of an area which the chosen
 * frames lack.
 */
export function spareFrameSets(
  frameSets: readonly FrameSet[],
  chosen: readonly Frame[],
  area: Bounds,
  isCached: IsCached,
  now: number,
): FrameSet[] {
  const usable = newestFirst(frameSets).filter((frameSet) => agesOutAt(leadFrame(frameSet)) >= now);
  return groupByLayer([...frameSetsOf(chosen), ...usable]).flatMap((group) => {
    const covered = new Set<string>();
    const spares = [];
    for (const frameSet of group) {
      const lead = leadFrame(frameSet);
      const isHeld = (address: TileAddress) => isCached(tileId(lead, address));
      const levels = tilesByLevel(lead, area);
      const countBefore = covered.size;
      for (const address of levels.flat().filter(isHeld)) covered.add(JSON.stringify(address));
      if (frameSet !== group[0] && covered.size > countBefore) spares.push(frameSet);
      if (levels.some((level) => level.every(isHeld))) break;
    }
    return spares;
  });
}

/** The frame that answers for the present and the hours ahead. */
export function leadFrame(frameSet: FrameSet): Frame {
  const mosaic = frameSet.find(({ form }) => form === "mosaic");
  return mosaic ?? maxBy(frameSet, ({ sourceTime }) => sourceTime)!;
}

function newestFirst(frameSets: readonly FrameSet[]): FrameSet[] {
  return [...frameSets].sort((a, b) => leadFrame(b).sourceTime - leadFrame(a).sourceTime);
}

function tilesByLevel(frame: Frame, area: Bounds): TileAddress[][] {
  if (frame.form === "features") return [[SOLE_TILE]];
  return range(levelCount(frame)).map((level) => tilesCovering(frame, level, area));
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
