import { LEVEL_CELL_PT, levelLinesOf } from "@/layers/levelLines";
import { roundRange, SCALES } from "@/layers/scales";
import { displayUnit, type Units } from "@core/format/units";
import type { Viewport } from "@core/geo/viewport";
import { dequantize, quantize } from "@core/ocean/layers";
import type { TemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { bandOf, viewInCellsOf } from "@core/render/raster";
import { shadesOf } from "@core/render/raster/colors";
import { openWaterRange } from "@core/render/raster/openWater";
import { resampleSmooth } from "@core/render/raster/resample";
import { tuckUnderLand } from "@core/render/raster/shore";
import { lerp } from "@core/util/math";
import { rgb } from "d3-color";
import { contours } from "d3-contour";

const SHADES = shadesOf(SCALES.sst.ramp, 40);

/**
 * A grid of temperatures as filled paths, coldest first, and isotherms, in the map's colors. Paths
 * stay sharp at any size and, unlike an image, need no loading before the picture is saved.
 */
export function waterShapesOf(
  water: TemperatureGrid,
  viewport: Viewport,
  units: Units,
  brightness: number,
) {
  const band = bandOf("sst");
  const view = viewInCellsOf(viewport, LEVEL_CELL_PT);
  const cells = { lattice: water, firstRow: 0, firstCol: 0, rows: water.rows, cols: water.cols };
  const stored = Uint16Array.from(water.values, (value) => quantize(band, value));
  const codes = resampleSmooth(cells, tuckUnderLand(cells, stored, view), view);
  const grid = { band, codes, origins: [{ source: water.source, time: water.sourceTime }] };
  const inView = openWaterRange(grid, view);
  if (!inView) return null;

  const range = roundRange(inView, "temperatureC", units);
  const field = Array.from(codes, (code) => dequantize(band, code));
  const tracer = contours().size([view.width, view.height]);
  const [across, down] = [viewport.width / view.width, viewport.height / view.height];
  const corner = ([x, y]: number[]) =>
    `${Math.round(x * across * 10) / 10} ${Math.round(y * down * 10) / 10}`;
  const fills = SHADES.map(([red, green, blue], index) => {
    const from = index === 0 ? band.min : lerp(range.low, range.high, index / SHADES.length);
    const rings = tracer.contour(field, from).coordinates.flat();
    return {
      color: rgb(red * brightness, green * brightness, blue * brightness).formatHex(),
      path: rings.map((ring) => `M${ring.map(corner).join("L")}Z`).join(""),
    };
  });
  return { fills, isotherms: levelLinesOf(grid, view, range, displayUnit("temperatureC", units)) };
}
