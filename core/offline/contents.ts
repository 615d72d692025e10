import { groupBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { type Bounds, boundsAround, centerOf, distanceNm } from "../geo";
import { REGIONS } from "../geo/regions";
import { LAYER_IDS, type LayerId, LAYERS, type ServedIds } from "../ocean/layers";
import { agesOutAt, frameSetsOf, framesOver, leadFrame, weekWindow } from "../ocean/sampling";
import {
  type Frame,
  gridsOver,
  levelCount,
  regionIdsOver,
  tileId,
  tileIdsOf,
  tilesCovering,
} from "../ocean/tiles";
import { clamp } from "../util/math";
import { withWaysIn } from "./harbors";

/**
 * The longest side of a pack's area: far beyond a day boat's range, and still a download that a
 * dock's Wi-Fi can manage.
 */
export const MAX_PACK_SIDE_NM = 400;
/**
 * The tiles in one request: few enough to lose little when the signal drops, and enough to keep a
 * pack under 30 requests.
 */
export const PACK_TILES_PER_REQUEST = 16;

/**
 * The layers in a pack. Radar and lightning would be out of date before the boat cleared the bar.
 */
export const PACK_LAYER_IDS = LAYER_IDS.filter((id) => LAYERS[id].kind !== "live");

/** The layers that limit the run home, which may leave the pack's area. */
const WAY_HOME_LAYER_IDS: readonly LayerId[] = ["wind", "waves"];

export function sidesOf(area: Bounds): { widthNm: number; heightNm: number } {
  const { south, west, north, east } = area;
  const { lat } = centerOf(area);
  return {
    widthNm: distanceNm({ lat, lon: 0 }, { lat, lon: 1 }) * (east - west),
    heightNm: distanceNm({ lat: south, lon: 0 }, { lat: north, lon: 0 }),
  };
}

/** The frames that answer for an area from now to the end of the outlook. */
export function packFrames(frames: readonly Frame[], area: Bounds, now: number): Frame[] {
  const ahead = framesOver(frames, PACK_LAYER_IDS, { ...weekWindow(now), start: now }, now);
  const regionIds = regionIdsOver(area);
  const breaks = frames.filter(
    ({ form, layerId, regionId }) =>
      form === "features" && PACK_LAYER_IDS.includes(layerId) && regionIds.includes(regionId),
  );
  return [...ahead, ...breaks].filter(
    (frame) => agesOutAt(frame) >= now && packTileIds([frame], area).length > 0,
  );
}

/**
 * The tiles that a pack needs: every level, so that the map can be zoomed with no signal. A
 * forecast needs only its finest level, from which the map draws any view.
 */
export function packTileIds(frames: readonly Frame[], area: Bounds): string[] {
  return frames.flatMap((frame) => {
    if (frame.form === "features") return tileIdsOf(frame);
    const count = LAYERS[frame.layerId].kind === "forecast" ? 1 : levelCount(frame);
    const needed = WAY_HOME_LAYER_IDS.includes(frame.layerId) ? withWaysIn(area) : area;
    return range(count)
      .flatMap((level) => tilesCovering(frame, level, needed))
      .map((address) => tileId(frame, address));
  });
}

/**
 * The frames of those layers that every served region in an area has. A neighbor's frames, kept for
 * the way home, do not stand for the area's own.
 */
export function wholeLayersOf(
  frames: readonly Frame[],
  area: Bounds,
  servedIds: ServedIds,
): Frame[] {
  const parts = REGIONS.filter(({ id }) => servedIds?.includes(id) ?? true).flatMap(
    ({ id, bounds }) => {
      const [south, north] = [area.south, area.north].map((lat) =>
        clamp(lat, bounds.south, bounds.north),
      );
      const [west, east] = [area.west, area.east].map((lon) =>
        clamp(lon, bounds.west, bounds.east),
      );
      if (south === north || west === east) return [];
      return { id, middle: boundsAround([centerOf({ south, west, north, east })]) };
    },
  );
  // In an earlier app's pack, another region's grids may hold this one's water.
  const holds = (frame: Frame, { id, middle }: (typeof parts)[number]) =>
    frame.regionId === id ||
    gridsOver(frame.form === "features" ? frames : [frame], middle).some(
      ({ regionId }) => regionId === frame.regionId,
    );
  return Object.values(groupBy(frames, ({ layerId }) => layerId))
    .filter((ofLayer) => parts.every((part) => ofLayer.some((frame) => holds(frame, part))))
    .flat();
}

export interface LayerLife {
  /** When each region's newest run, or each pass in its mosaic, was made. */
  sourceTimes: number[];
  /** When it has all become a gap in some region. Infinity for a layer that never does. */
  agesOutAt: number;
}

/** When a layer's data was made and when it ages out. Null if the frames hold none of it. */
export function lifeOf(frames: readonly Frame[], layerId: LayerId): LayerLife | null {
  const byRegion = frameSetsOf(frames.filter((frame) => frame.layerId === layerId));
  if (byRegion.length === 0) return null;
  return {
    sourceTimes: byRegion
      .map(leadFrame)
      .flatMap((lead) =>
        lead.form === "mosaic" ? lead.passes.map(({ time }) => time) : lead.sourceTime,
      ),
    agesOutAt: Math.min(...byRegion.map((frameSet) => Math.max(...frameSet.map(agesOutAt)))),
  };
}
