import { distanceNm } from "@core/geo";
import { buildGrid, geometryOver } from "@core/geo/grid";
import { createTileOpener, packSteps } from "@core/ocean/tiles";

export const NOW = Date.UTC(2027, 7, 14, 13);
export const TEST_BOUNDS = { south: 46, west: -126, north: 48, east: -124.5 };

/** Packs a layer from one `(center, time) => value` function, or one constant, per band. */
export function frameOf(
  layerId,
  bands,
  { times = [NOW], step = 0.02, bounds = TEST_BOUNDS, ...label } = {},
) {
  const geometry = geometryOver(bounds, step);
  const steps = times.map((time) => ({
    time,
    bands: bands.map((band) =>
      buildGrid(geometry, (center) => (typeof band === "number" ? band : band(center, time))),
    ),
  }));
  return packSteps(
    { layerId, regionId: "pnw", source: "Test", sourceTime: times[0], ...label },
    steps,
  );
}

/** An ocean source that holds the packed frames in memory. */
export function oceanOf(...packed) {
  const openTile = createTileOpener(64e6);
  const stored = new Map(packed.flatMap(({ tiles }) => [...tiles]));
  return {
    frames: packed.map(({ frame }) => frame),
    loadTiles: async (ids) =>
      new Map(ids.filter((id) => stored.has(id)).map((id) => [id, openTile(id, stored.get(id))])),
  };
}

/** The heights of a hill or hollow in the sea, which is half as high at its radius. */
export const eddyAt = (middle, heightM, radiusNm) => (point) =>
  heightM * 0.5 ** ((distanceNm(middle, point) / radiusNm) ** 2);
