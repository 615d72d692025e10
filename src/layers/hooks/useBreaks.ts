import { breaksInView } from "@/layers/breaksInView";
import { slowTick } from "@/layers/scene";
import { useViewport } from "@/map/camera";
import { useOceanQuery } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import { type Freshness, readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { useNow } from "@/services/useNow";
import { useChartInks } from "@/ui/theme";
import { boundsOverlap } from "@core/geo";
import { REGIONS } from "@core/geo/regions";
import type { Viewport } from "@core/geo/viewport";
import { isPassCurrent, type OceanSource } from "@core/ocean/sampling";
import { type BreakLine, SOLE_TILE, tileId, unpackFeatures } from "@core/ocean/tiles";
import { skipToken } from "@tanstack/react-query";
import { LRUCache } from "lru-cache";

export const BREAK_LAYER_IDS = ["temperatureBreaks", "colorBreaks"] as const;
export type BreakLayerId = (typeof BREAK_LAYER_IDS)[number];

type SourcedLine = BreakLine & { source: string };

const unpacked = new LRUCache<string, SourcedLine[]>({
  max: BREAK_LAYER_IDS.length * REGIONS.length,
});

interface Breaks extends Freshness {
  lines: SourcedLine[];
  /** Whether any pass covers the view. Having no data is not the same as finding no break. */
  hasData: boolean;
}

/** The lines to draw in the present view. Undefined while the layer is off, locked or loading. */
export function useBreaks(layerId: BreakLayerId): Breaks | undefined {
  const isShown = useShownLayers().includes(layerId);
  const viewport = useViewport();
  const { data } = useOceanQuery({
    queryKey: ["breaks", layerId, viewport, slowTick(useNow())],
    queryFn: isShown && viewport ? () => loadBreaks(layerId, viewport) : skipToken,
  });
  return isShown ? data : undefined;
}

async function loadBreaks(layerId: BreakLayerId, viewport: Viewport): Promise<Breaks> {
  const { value, ...freshness } = await readOcean(viewport.bounds, (ocean) =>
    readBreaks(ocean, layerId, viewport),
  );
  return { ...value, ...freshness };
}

async function readBreaks(ocean: OceanSource, layerId: BreakLayerId, viewport: Viewport) {
  const now = currentTime();
  const regions = REGIONS.filter(({ bounds }) => boundsOverlap(bounds, viewport.bounds));
  const frames = ocean.frames
    .filter((frame) => frame.layerId === layerId && isPassCurrent(frame.sourceTime, now))
    .filter((frame) => regions.some(({ id }) => id === frame.regionId))
    .map((frame) => ({ id: tileId(frame, SOLE_TILE), source: frame.source }));
  const tiles = await ocean.loadTiles(frames.map(({ id }) => id));

  const lines = frames.flatMap(({ id, source }) => {
    const tile = tiles.get(id);
    if (tile && !unpacked.has(id))
      unpacked.set(
        id,
        unpackFeatures<BreakLayerId>(tile).map((line) => ({ ...line, source })),
      );
    return unpacked.get(id) ?? [];
  });
  return { lines: breaksInView(lines, viewport, now), hasData: tiles.size > 0 };
}

/**
 * A break line's colors: light on dark for temperature and dark on light for color, so both show
 * over any water.
 */
export function useBreakColors(layerId: BreakLayerId): { line: string; casing: string } {
  const { light, dark } = useChartInks();
  return layerId === "temperatureBreaks"
    ? { line: light, casing: dark }
    : { line: dark, casing: light };
}
