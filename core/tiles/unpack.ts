import { codeCount, dequantize, LAYERS } from "../layers";
import { MOSAIC_PASS_PLANE, type MosaicFrame } from "./frame";
import type { Mosaic } from "./mosaic";
import { finestTiles, tileId, tileSize } from "./pyramid";
import type { Tile } from "./tile";

/** Puts a mosaic together again from its finest tiles. A tile that is absent leaves a gap. */
export function unpackMosaic(frame: MosaicFrame, tiles: ReadonlyMap<string, Tile>): Mosaic {
  const [band] = LAYERS[frame.layerId].bands;
  const valueOfCode = Float32Array.from({ length: codeCount(band) }, (_, code) =>
    dequantize(band, code),
  );
  const codes = joinPlane(frame, tiles, 0);
  const values = new Float32Array(codes.length);
  for (let cell = 0; cell < codes.length; cell++) values[cell] = valueOfCode[codes[cell]];
  return {
    grid: { ...frame.geometry, values },
    passes: frame.passes,
    passOfCell: joinPlane(frame, tiles, MOSAIC_PASS_PLANE),
  };
}

function joinPlane(frame: MosaicFrame, tiles: ReadonlyMap<string, Tile>, index: number) {
  const { rows, cols } = frame.geometry;
  const size = tileSize(frame.layerId);
  const joined = new Uint16Array(rows * cols);
  for (const address of finestTiles(frame)) {
    const patch = { firstRow: -address.row * size, firstCol: -address.col * size, rows, cols };
    tiles.get(tileId(frame, address))?.copyTo(joined, patch, index);
  }
  return joined;
}
