import { type LevelLine, LEVEL_CELL_PT, levelLinesOf } from "@/layers/levelLines";
import type { MapImageFile } from "@/layers/mapImage";
import { SCALES } from "@/layers/scales";
import { readGrid, readView } from "@/layers/viewGrids";
import { MapLabels } from "@/map/components/MapLabel";
import { MapLine } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useOceanQuery } from "@/ocean";
import { useHasIsotherms } from "@/ocean/layerSettings";
import { withOpacity } from "@/ui/palettes";
import { usePalette } from "@/ui/theme";
import { displayUnit, type Quantity, type Units } from "@core/format/units";
import type { Viewport } from "@core/geo/viewport";
import { type GridRequest, type ValueRange, viewInCellsOf } from "@core/render/raster";
import { yieldToScreen } from "@core/util/steps";
import { skipToken } from "@tanstack/react-query";

const LINE_OPACITY = 0.9;
const LABEL_LOOK = { size: "medium", color: "caution" } as const;

/** All that decides the lines, so that they are not traced again for a change in another layer. */
interface LinesRequest {
  request: GridRequest;
  range: ValueRange;
  viewport: Viewport;
  quantity: Quantity;
  units: Units;
}

/**
 * Labelled lines of equal value, for the topmost layer that has them: sea-surface height always,
 * since the water runs along them, and a temperature if isotherms are on.
 */
export function LevelLines({ image }: { image: MapImageFile }) {
  const color = withOpacity(usePalette().caution, LINE_OPACITY);
  const request = requestOf(image, useHasIsotherms());
  const { data } = useOceanQuery({
    queryKey: ["level lines", request],
    queryFn: request ? () => loadLines(request) : skipToken,
  });
  if (!request || !data) return null;
  return (
    <>
      {data.map(({ points }, index) => (
        <MapLine key={index} points={points} color={color} width={1} zIndex={STACKING.contours} />
      ))}
      <MapLabels labels={data.flatMap(({ label }) => (label ? { ...label, ...LABEL_LOOK } : []))} />
    </>
  );
}

function requestOf(
  { scene, facts }: MapImageFile,
  hasIsotherms: boolean,
): LinesRequest | undefined {
  const { layers, viewport, units } = scene;
  const subjects = layers.flatMap((layer, index) => {
    if (!("field" in layer)) return [];
    const { quantity } = SCALES[layer.id];
    const isHeight = layer.id === "seaHeight";
    if (!isHeight && !(hasIsotherms && quantity === "temperatureC")) return [];
    // The colors of height span the whole region, of which the view may hold little.
    const { range, inView = range } = facts[index];
    const { field, time, passTime } = layer;
    const request = { field, time, passTime, isSmooth: true };
    return { request, range: isHeight ? inView : range, viewport, quantity, units };
  });
  return subjects.pop();
}

async function loadLines({
  request,
  range,
  viewport,
  quantity,
  units,
}: LinesRequest): Promise<LevelLine[]> {
  const view = viewInCellsOf(viewport, LEVEL_CELL_PT);
  const { value: grid } = await readView(view, (scope) => readGrid(scope, request));
  // The image that they belong to has just taken a turn of its own.
  await yieldToScreen();
  return levelLinesOf(grid, view, range, displayUnit(quantity, units));
}
