import { type Bounds } from "../geo";
import { type Frame, levelCount, tileId, tileIdsOf, tilesCovering } from "../tiles";
import { agesOutAt } from "./validity";

/** One layer's frames in one region, as a single manifest listed them. */
export type Edition = Frame[];

type IsCached = (tileId: string) => boolean;

/** Enough for several trips in a row, while the list stays short. */
const MAX_OLDER_EDITIONS = 6;

const shelfOf = ([{ layerId, regionId }]: Edition) => `${layerId}.${regionId}`;
const nameOf = (edition: Edition) =>
  shelfOf(edition) + edition.map(({ version }) => version).join();

function shelve(editions: readonly Edition[]): Edition[][] {
  const shelves = new Map<string, Edition[]>();
  for (const edition of editions) {
    const shelf = shelves.get(shelfOf(edition));
    if (shelf) shelf.push(edition);
    else shelves.set(shelfOf(edition), [edition]);
  }
  return [...shelves.values()];
}

export function editionsOf(frames: readonly Frame[]): Edition[] {
  return shelve(frames.map((frame) => [frame])).map((shelf) => shelf.flat());
}

/**
 * What is worth remembering of earlier manifests, newest first. A new manifest names tiles that the
 * phone does not have yet, and the signal may go before it gets them.
 */
export function supersededEditions(
  earlier: readonly Edition[],
  current: readonly Frame[],
  isCached: IsCached,
): Edition[] {
  const currentNames = new Set(editionsOf(current).map(nameOf));
  const useful = earlier.filter(
    (edition) =>
      !currentNames.has(nameOf(edition)) &&
      edition.some((frame) => tileIdsOf(frame).some(isCached)),
  );
  return shelve(useful).flatMap((shelf) => shelf.slice(0, MAX_OLDER_EDITIONS));
}

/**
 * For each layer, the newest edition of which the phone holds a fair part of an area: more than
 * half of what it holds of any other that has not aged out.
 */
export function bestCachedFrames(
  editions: readonly Edition[],
  area: Bounds,
  isCached: IsCached,
  now: number,
): Frame[] {
  return shelve(editions).flatMap((shelf) => {
    const newestFirst = shelf
      .map((edition) => ({ edition, lead: leadFrame(edition) }))
      .sort((a, b) => b.lead.sourceTime - a.lead.sourceTime);
    const held = newestFirst.map(({ lead }) =>
      agesOutAt(lead) < now ? 0 : coverageOf(lead, area, isCached),
    );
    const fairPart = Math.max(...held) / 2;
    return (newestFirst.find((_, index) => held[index] > fairPart) ?? newestFirst[0]).edition;
  });
}

/** The frame that answers for the present and the hours ahead. */
function leadFrame(edition: Edition): Frame {
  const mosaic = edition.find(({ form }) => form === "mosaic");
  return mosaic ?? edition.reduce((a, b) => (b.sourceTime > a.sourceTime ? b : a));
}

// The finest level counts again on its own, because only it can answer for a point.
function coverageOf(frame: Frame, area: Bounds, isCached: IsCached): number {
  const shareOf = (ids: string[]) => ids.filter(isCached).length / Math.max(1, ids.length);
  if (frame.form === "features") return shareOf(tileIdsOf(frame));
  const byLevel = Array.from({ length: levelCount(frame) }, (_, level) =>
    shareOf(tilesCovering(frame, level, area).map((address) => tileId(frame, address))),
  );
  return Math.max(...byLevel) + byLevel[0];
}
