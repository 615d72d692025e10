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
import { readBreakLines, type SourcedLine } from "@core/breaks/read";
import type { Viewport } from "@core/geo/viewport";
import { coveredShare, type GridScope, viewInCellsOf } from "@core/render/raster";
import { skipToken } from "@tanstack/react-query";

export const BREAK_LAYER_IDS = ["temperatureBreaks", "colorBreaks"] as const;
export type BreakLayerId = (typeof BREAK_LAYER_IDS)[number];

/** The field in which each kind of break is found. */
export const BREAK_FIELDS: Record<BreakLayerId, BreakField> = {
  temperatureBreaks: "sst",
  colorBreaks: "chlorophyll",
};

/** The side of a cell of the grid that tells how much of the view a satellite saw, in points. */
const COVERAGE_CELL_PT = 12;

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
  const viewport = useViewport(isShown);
  const { data } = useOceanQuery({
    queryKey: ["breaks", layerId, viewport, slowTick(useNow())],
    queryFn: viewport ? () => loadBreaks(layerId, viewport) : skipToken,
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
  const found = await readBreakLines(ocean, layerId, viewport.bounds, now);
  const lines = breaksInView(found ?? [], viewport, now);
  const hasData = found !== null;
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
