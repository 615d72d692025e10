import { codeCount, dequantize, GAP, LAYERS, quantize } from "@core/ocean/layers";
import { isIntactTile, parseTileId, tileIdsOf } from "@core/ocean/tiles";
import { decodeCells, encodeCells } from "@core/ocean/tiles/codec";
import { frameOf, oceanOf } from "@tests/support/ocean";
import { assert, integer, property, uint16Array } from "fast-check";

test.each([300, 65535])("any plane of codes up to %d survives packing", (max) => {
  const roundTrip = property(uint16Array({ max, minLength: 1, maxLength: 500 }), (codes) => {
    expect(decodeCells(encodeCells(codes), codes.length)).toEqual(codes);
  });
  assert(roundTrip, { seed: 1 });
});

test("every band fits 16 bits, and stores an impossible value as a gap", () => {
  for (const band of Object.values(LAYERS).flatMap(({ bands }) => bands)) {
    expect(codeCount(band)).toBeLessThanOrEqual(65536);
    expect(dequantize(band, quantize(band, band.min))).toBeCloseTo(band.min);
    expect([band.max + 1, band.min - 1, NaN].map((value) => quantize(band, value))).toEqual([
      GAP,
      GAP,
      GAP,
    ]);
  }
});

describe("a packed frame", () => {
  const pack = (offset) => frameOf("sst", [({ lat }) => lat - offset], { step: 0.005 });
  const { frame, tiles } = pack(30);

  test("has exactly the tiles that its manifest entry implies", async () => {
    expect([...tiles.keys()]).toEqual(tileIdsOf(frame));
    const opened = [...(await oceanOf({ frame, tiles }).loadTiles(tileIdsOf(frame))).values()];
    expect(opened.map(({ rows, cols }: any) => `${rows}×${cols}`)).toEqual([
      "256×256",
      "256×44",
      "144×256",
      "144×44",
      "200×150",
    ]);
  });

  test("reads the same cells by the patch as one at a time, across the edges of blocks", async () => {
    const speckled = frameOf("sst", [({ lat, lon }) => 15 + 9 * Math.sin(lat * lon * 50)], {
      step: 0.005,
    });
    const id = tileIdsOf(speckled.frame)[2];
    const tile: any = (await oceanOf(speckled).loadTiles([id])).get(id);
    const [first, size] = [integer({ min: -70, max: 140 }), integer({ min: 71, max: 160 })];
    const agree = property(first, first, size, size, (firstRow, firstCol, rows, cols) => {
      const codes = new Uint16Array(rows * cols);
      tile.copyTo(codes, { firstRow, firstCol, rows, cols }, 0);
      const singly = codes.map((_, cell) => {
        const [row, col] = [firstRow + Math.floor(cell / cols), firstCol + (cell % cols)];
        const isInside = row >= 0 && row < tile.rows && col >= 0 && col < tile.cols;
        return isInside ? tile.codeAt(0, row, col) : GAP;
      });
      expect(codes.join()).toBe(singly.join());
    });
    assert(agree, { seed: 1, numRuns: 15 });
  });

  test("is named by its content", () => {
    expect(pack(30).frame.version).toBe(frame.version);
    expect(pack(31).frame.version).not.toBe(frame.version);
  });

  test("shows a flipped bit or a cut", () => {
    const [bytes] = tiles.values();
    const flipped = bytes.map((byte, index) => (index === 20 ? byte ^ 1 : byte));
    expect([bytes, flipped, bytes.subarray(0, -1), new Uint8Array()].map(isIntactTile)).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });
});

test.each([
  "",
  "sst",
  "tuna.pnw.a1.0.0.0",
  "sst.pnw.a1.0.-1.0",
  "sst.pnw.a/b.0.0.0",
  "sst.pnw.a1.0.0.100",
])("%j is not a tile id", (id) => {
  expect(parseTileId(id)).toBeNull();
});
