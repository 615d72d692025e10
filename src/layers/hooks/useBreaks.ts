import { breaksInView } from "@/layers/breaksInView";
import { type BreakField, type BreakStep, readBreakSteps } from "@/layers/breakSteps";
import { slowTick } from "@/layers/scene";
import { readGrid, readView } from "@/layers/viewGrids";
import { useViewport } from "@/map/camera";
import { useOceanQuery } from "@/ocean";
import { useShownLayers } from "@/ocean/layerSettings";
import type { Freshness } from "@/ocean/reading";
import { useNow } from "@/services/useNow";
import { useChartInks } from "@/ui/theme";
import { joinBreaks } from "@core/breaks/join";
import { REGIONS } from "@core/geo/regions";
import type { Viewport } from "@core/geo/viewport";
import { isPassCurrent } from "@core/ocean/sampling";
import {
  type BreakLine,
  gridsOver,
  regionIdsOver,
  SOLE_TILE,
  tileId,
  unpackFeatures,
} from "@core/ocean/tiles";
import { coveredShare, type GridScope, viewInCellsOf } from "@core/render/raster";
import { skipToken } from "@tanstack/react-query";
import { LRUCache } from "lru-cache";

export const BREAK_LAYER_IDS = ["temperatureBreaks", "colorBreaks"] as const;
export type BreakLayerId = (typeof BREAK_LAYER_IDS)[number];

/** The field in which each kind of break is found. */
export const BREAK_FIELDS: Record<BreakLayerId, BreakField> = {
  temperatureBreaks: "sst",
  colorBreaks: "chlorophyll",
};

/** The side of a cell of the grid that tells how much of the view a satellite saw, in points. */
const COVERAGE_CELL_PT = 12;

type SourcedLine = BreakLine & { source: string };

const unpacked = new LRUCache<string, SourcedLine[]>({
  max: BREAK_LAYER_IDS.length * REGIONS.length,
});

interface Breaks extends Freshness {
  lines: SourcedLine[];
  steps: BreakStep[];
  /** Whether the phone has current lines for the view's regions. */
  hasData: boolean;
  /** The share of the sea in view in which breaks were sought. Under cloud none can be found. */
  seenShare: number;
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
  const { value, ...freshness } = await readView(
    viewInCellsOf(viewport, COVERAGE_CELL_PT),
    (scope) => readBreaks(scope, layerId, viewport),
  );
  return { ...value, ...freshness };
}

async function readBreaks(scope: GridScope, layerId: BreakLayerId, viewport: Viewport) {
  const { ocean, now, view } = scope;
  const field = BREAK_FIELDS[layerId];
  // A region's grid also counts, since a pack may be from a time when the region had other bounds.
  const regionIds = [
    ...regionIdsOver(viewport.bounds),
    ...gridsOver(ocean.frames, viewport.bounds).map(({ regionId }) => regionId),
  ];
  const frames = ocean.frames
    .filter((frame) => frame.layerId === layerId && isPassCurrent(frame.sourceTime, now))
    .filter((frame) => regionIds.includes(frame.regionId))
    .map((frame) => ({ ...frame, id: tileId(frame, SOLE_TILE) }));
  const tiles = await ocean.loadTiles(frames.map(({ id }) => id));

  const found = frames.map(({ id, source, regionId }) => {
    const tile = tiles.get(id);
    if (tile && !unpacked.has(id))
      unpacked.set(
        id,
        unpackFeatures<BreakLayerId>(tile).map((line) => ({ ...line, source })),
      );
    return { regionId, lines: unpacked.get(id) ?? [] };
  });
  const lines = breaksInView(joinBreaks(found), viewport, now);
  const hasData = tiles.size > 0;
  return {
    lines,
    hasData,
    steps: await readBreakSteps(ocean, lines, { field, viewport, now }),
    seenShare: hasData ? coveredShare(await readGrid(scope, { field }), view) : 0,
  };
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
