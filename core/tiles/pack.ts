import CRC32 from "crc-32";
import { deflateSync, strToU8 } from "fflate";
import { type Geometry, geometryOf, type Grid } from "../grid";
import { type Band, LAYERS, quantize } from "../layers";
import type { Features } from "./features";
import type { FeaturesFrame, Frame, FrameLabel, GridFrame, MosaicFrame, StepsFrame } from "./frame";
import type { Mosaic } from "./mosaic";
import { encodePlane } from "./planeCodec";
import { everyTile, levelGeometry, SOLE_TILE, type TileAddress, tileId, tileSize } from "./pyramid";
import { encodeTile } from "./tile";

/** A layer at one time: a grid for each of its bands, all on one geometry. */
export interface Step {
  time: number;
  bands: Grid[];
}

export interface PackedFrame<F extends Frame = Frame> {
  frame: F;
  tiles: Map<string, Uint8Array>;
}

/** Steps must be in time order. */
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
  for (let cell = 0; cell < values.length; cell++) codes[cell] = quantize(band, values[cell]);
  return codes;
}

function cutTiles(tiling: Pick<GridFrame, "layerId" | "geometry">, planes: Uint16Array[]) {
  const size = tileSize(tiling.layerId);
  return everyTile(tiling).map((address) => ({
    address,
    bytes: cutTile(tiling.geometry, planes, size, address),
  }));
}

/** A coarse cell repeats the source cell at its middle, so it holds a real value with a real time. */
function cutTile(source: Geometry, planes: Uint16Array[], size: number, address: TileAddress) {
  const level = levelGeometry(source, address.level);
  const rows = Math.min(size, level.rows - address.row * size);
  const cols = Math.min(size, level.cols - address.col * size);
  const middles = (first: number, length: number, limit: number) =>
    Int32Array.from({ length }, (_, index) =>
      Math.min(limit - 1, Math.floor((first + index + 0.5) * 2 ** address.level)),
    );
  const sourceRows = middles(address.row * size, rows, source.rows);
  const sourceCols = middles(address.col * size, cols, source.cols);

  const codes = new Uint16Array(rows * cols);
  const packed = planes.map((plane) => {
    for (let row = 0, cell = 0; row < rows; row++) {
      const start = sourceRows[row] * source.cols;
      for (let col = 0; col < cols; col++) codes[cell++] = plane[start + sourceCols[col]];
    }
    return encodePlane(codes);
  });
  return encodeTile(rows, cols, packed);
}

/** Names a frame after its content, so that packing the same data again yields the same ids. */
function seal<F extends FrameLabel>(
  unnamed: F,
  tiles: { address: TileAddress; bytes: Uint8Array }[],
) {
  const digest = tiles.reduce(
    (seed, { bytes }) => CRC32.buf(bytes, seed),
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
