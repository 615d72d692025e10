import { METERS_PER_NM } from "../../geo";
import { cellCenter } from "../../geo/grid";
import { type Band, codeCount, dequantize } from "../../ocean/layers";
import { RADIANS_PER_DEGREE } from "../../util/math";
import type { Color } from "./colors";
import { FIRST_SHADE } from "./indexedImage";
import type { LayerRenderer } from "./layerRenderer";
import { oncePer } from "./table";
import type { CellWindow } from "./window";

/** A light code runs from 1, the deepest shadow, through this on level ground, to twice this less 1. */
const LEVEL = 126;
/** The slope that gets half of the full light or shadow, in √m per km: 1 in 70 at 40 fathoms. */
const HALF_LIT_SLOPE = 0.8;
const SHADOW: Color = [10, 26, 48, 0.8];
const HIGHLIGHT: Color = [255, 255, 245, 0.55];

const rootDepthsOf = oncePer((band: Band) =>
  new Float32Array(codeCount(band)).map((_, code) => Math.sqrt(dequantize(band, code))),
);

/**
 * The light code of each cell of depth, lit from the northwest. It is found on the cells, since the
 * pixels between them differ too little to give a slope. Slopes are those of the depth's square
 * root, so that a low bank on the shelf shows beside a canyon.
 */
export function lightSeabed(band: Band, window: CellWindow, depths: Uint16Array): Uint16Array {
  const { lattice, firstRow, rows, cols } = window;
  const roots = rootDepthsOf(band);
  const kmPerDegree = (60 * METERS_PER_NM) / 1000;
  const perNorth = Math.SQRT1_2 / (2 * lattice.latStep * kmPerDegree * HALF_LIT_SLOPE);
  const light = new Uint16Array(depths.length);
  const level = LEVEL;
  for (let row = 0; row < rows; row++) {
    const { lat } = cellCenter(lattice, firstRow + row, 0);
    const perEast =
      (perNorth * lattice.latStep) / (lattice.lonStep * Math.cos(lat * RADIANS_PER_DEGREE));
    const toNorth = row < rows - 1 ? cols : 0;
    const toSouth = row > 0 ? -cols : 0;
    for (let cell = row * cols, last = cell + cols - 1, west = 0; cell <= last; cell++) {
      const here = depths[cell];
      if (here) {
        const east = cell < last ? depths[cell + 1] : 0;
        const slope =
          (roots[west || here] - roots[east || here]) * perEast +
          (roots[depths[cell + toNorth] || here] - roots[depths[cell + toSouth] || here]) *
            perNorth;
        light[cell] =
          (level + 0.5 + ((level - 1) * slope) / (slope < 0 ? 1 - slope : 1 + slope)) | 0;
      }
      west = here;
    }
  }
  return light;
}

const INDEX_OF_LIGHT = new Uint8Array(2 * LEVEL).map((_, code) => FIRST_SHADE + code);
const SHADES = Array.from(INDEX_OF_LIGHT, (_, code): Color => {
  const [red, green, blue, alpha] = code < LEVEL ? SHADOW : HIGHLIGHT;
  return [red, green, blue, (alpha * Math.abs(code - LEVEL)) / LEVEL];
});

/** The seabed's light and shadow, which are laid over the colors of its depth. */
export const RELIEF_RENDERER: LayerRenderer = {
  requests: [{ field: "depth", isSmooth: true, isRelief: true }],
  isHatched: false,
  shade: () => ({ indexOfCode: INDEX_OF_LIGHT, shades: SHADES, range: { low: -1, high: 1 } }),
};
