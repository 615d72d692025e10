import CRC32 from "crc-32";
import { deflateSync, strToU8 } from "fflate";
import { type Geometry, geometryOf, type Grid } from "../../geo/grid";
import { crc32 } from "../../util/crc32";
import { type Band, codeCount, dequantize, GAP, LAYERS, quantize } from "../layers";
import { blocksUnder } from "./blocks";
import { encodeCells } from "./codec";
import type { Features } from "./features";
import {
  type FeaturesFrame,
  type Frame,
  type FrameLabel,
  type GridFrame,
  MOSAIC_PASS_PLANE,
  type MosaicFrame,
  type StepsFrame,
} from "./frame";
import type { Mosaic } from "./mosaic";
import {
  everyTile,
  finestTiles,
  levelGeometry,
  SOLE_TILE,
  type TileAddress,
  tileId,
  tileSize,
} from "./pyramid";
import { encodeTile, type Tile } from "./tile";

/** A layer at one time: a grid for each of its bands, all on one geometry. */
export interface Step {
  time: number;
  bands: Grid[];
}

export interface PackedFrame<F extends Frame = Frame> {
  frame: F;
  tiles: Map<string, Uint8Array>;
}

/** Packs a layer's steps, which must be in time order, into a frame and its tiles. */
export function packSteps(label: FrameLabel, steps: readonly Step[]): PackedFrame<StepsFrame> {
  const planes = steps.flatMap((step) =>
    LAYERS[label.layerId].bands.map((band, index) => quantizeGrid(band, step.bands[index])),
  );
  const geometry = geometryOf(steps[0].bands[0]);
  const frame = {
    ...label,
    form: "steps" as const,
    geometry,
    times: steps.map(({ time }) => time),
  };
  return seal(frame, cutTiles(frame, planes));
}

export function packMosaic(label: FrameLabel, mosaic: Mosaic): PackedFrame<MosaicFrame> {
  const { grid, passes, passOfCell } = mosaic;
  const planes = [quantizeGrid(LAYERS[label.layerId].bands[0], grid), passOfCell];
  const frame = { ...label, form: "mosaic" as const, geometry: geometryOf(grid), passes };
  return seal(frame, cutTiles(frame, planes));
}

export function packFeatures<L extends keyof Features>(
  label: FrameLabel & { layerId: L },
  features: Features[L],
): PackedFrame<FeaturesFrame> {
  const bytes = encodeTile(0, 0, [deflateSync(strToU8(JSON.stringify(features)))]);
  return seal({ ...label, form: "features" as const }, [{ address: SOLE_TILE, bytes }]);
}

function quantizeGrid(band: Band, { values }: Grid): Uint16Array {
  const codes = new Uint16Array(values.length);
  for (let cell = 0, previous = NaN, code = GAP; cell < values.length; cell++) {
    const value = values[cell];
    if (Number.isNaN(value)) continue;
    if (value !== previous) code = quantize(band, value);
    codes[cell] = code;
    previous = value;
  }
  return codes;
}

function cutTiles(tiling: Pick<GridFrame, "layerId" | "geometry">, planes: Uint16Array[]) {
  const size = tileSize(tiling.layerId);
  return everyTile(tiling).map((address) => ({
    address,
    bytes: cutTile(tiling.geometry, planes, size, address),
  }));
}

/**
 * Cuts one tile out of the planes. A coarse cell repeats the source cell at its middle, so it holds
 * a real value with a real time.
 */
function cutTile(source: Geometry, planes: Uint16Array[], size: number, address: TileAddress) {
  const level = levelGeometry(source, address.level);
  const rows = Math.min(size, level.rows - address.row * size);
  const cols = Math.min(size, level.cols - address.col * size);
  const middles = (first: number, length: number, limit: number) =>
    Int32Array.from({ length }, (_, index) =>
      Math.min(limit - 1, Math.floor((first + index + 0.5) * 2 ** address.level)),
    );
  const blocks = blocksUnder({ rows, cols }).map((block) => ({
    rows: middles(address.row * size + block.firstRow, block.rows, source.rows),
    cols: middles(address.col * size + block.firstCol, block.cols, source.cols),
  }));

  const parts = planes.flatMap((plane) =>
    blocks.map((block) => encodeCells(pick(plane, source.cols, block.rows, block.cols))),
  );
  return encodeTile(rows, cols, parts);
}

function pick(plane: Uint16Array, width: number, rows: Int32Array, cols: Int32Array): Uint16Array {
  const codes = new Uint16Array(rows.length * cols.length);
  for (let row = 0, cell = 0; row < rows.length; row++) {
    const start = rows[row] * width;
    for (let col = 0; col < cols.length; col++) codes[cell++] = plane[start + cols[col]];
  }
  return codes;
}

/** Names a frame after its content, so that packing the same data again yields the same ids. */
function seal<F extends FrameLabel>(
  unnamed: F,
  tiles: { address: TileAddress; bytes: Uint8Array }[],
) {
  const digest = tiles.reduce(
    (seed, { bytes }) => crc32(bytes, seed),
    CRC32.str(JSON.stringify(unnamed)),
  );
  const frame = {
    ...unnamed,
    version: unnamed.sourceTime.toString(36) + (digest >>> 0).toString(36),
  };
  return {
    frame,
    tiles: new Map(tiles.map(({ address, bytes }) => [tileId(frame, address), bytes])),
  };
}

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
