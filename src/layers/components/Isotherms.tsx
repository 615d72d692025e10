import { type Isotherm, ISOTHERM_CELL_PT, isothermsOf } from "@/layers/isotherms";
import type { MapImageFile } from "@/layers/mapImage";
import { readGrid, readView } from "@/layers/viewGrids";
import { MapLabel } from "@/map/components/MapLabel";
import { MapLine } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useOceanQuery } from "@/ocean";
import { useHasIsotherms } from "@/ocean/layerSettings";
import { withOpacity } from "@/ui/palettes";
import { usePalette } from "@/ui/theme";
import { displayUnit, type Units } from "@core/format/units";
import type { Viewport } from "@core/geo/viewport";
import { type GridRequest, type ValueRange, viewInCellsOf } from "@core/render/raster";
import { skipToken } from "@tanstack/react-query";
import { Fragment } from "react";

const LINE_OPACITY = 0.9;

/** All that decides the lines, so that they are not traced again for a change in another layer. */
interface IsothermRequest {
  request: GridRequest;
  range: ValueRange;
  viewport: Viewport;
  units: Units;
}

/** Labelled lines of equal temperature, for the topmost temperature layer of the image. */
export function Isotherms({ image }: { image: MapImageFile }) {
  const color = withOpacity(usePalette().caution, LINE_OPACITY);
  const request = useHasIsotherms() ? requestOf(image) : undefined;
  const { data } = useOceanQuery({
    queryKey: ["isotherms", request],
    queryFn: request ? () => loadIsotherms(request) : skipToken,
  });
  if (!request) return null;
  return data?.map(({ points, label }, index) => (
    <Fragment key={index}>
      <MapLine points={points} color={color} width={1} zIndex={STACKING.contours} />
      {label && <MapLabel {...label} size="medium" color="caution" />}
    </Fragment>
  ));
}

function requestOf({ scene, facts }: MapImageFile): IsothermRequest | undefined {
  const { layers, viewport, units } = scene;
  const subjects = layers.flatMap((layer, index) => {
    if (layer.id !== "sst" && layer.id !== "subsurface") return [];
    const { field, time, passTime } = layer;
    const request = { field, time, passTime, isSmooth: true };
    return { request, range: facts[index].range, viewport, units };
  });
  return subjects.pop();
}

async function loadIsotherms({
  request,
  range,
  viewport,
  units,
}: IsothermRequest): Promise<Isotherm[]> {
  const view = viewInCellsOf(viewport, ISOTHERM_CELL_PT);
  const { value: grid } = await readView(view, (scope) => readGrid(scope, request));
  return isothermsOf(grid, view, range, displayUnit("temperatureC", units));
}
