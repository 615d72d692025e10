import { decodeCells, encodeCells } from "@core/ocean/tiles/codec";
import fc from "fast-check";

test("runs of gaps and of values, of any length, survive packing", () => {
  const code = fc.oneof(fc.constant(0), fc.nat(260), fc.nat(65535));
  const run = fc.tuple(code, fc.constantFrom(1, 2, 12, 13, 14, 128, 255, 256, 257, 700));
  const roundTrip = fc.property(fc.array(run, { minLength: 1 }), (runs) => {
    const codes = Uint16Array.from(runs.flatMap(([value, length]) => Array(length).fill(value)));
    expect(decodeCells(encodeCells(codes), codes.length).join()).toBe(codes.join());
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 300 });
});

test("the first cells can be decoded alone, and cells that are cut short are refused", () => {
  const codes = new Uint16Array(5000).map((_, cell) => (cell * cell) % 1999);
  const packed = encodeCells(codes);
  expect(decodeCells(packed, 10)).toEqual(codes.slice(0, 10));
  expect(() => decodeCells(packed.subarray(0, 200), 5000)).toThrow("cut short");
  expect(decodeCells(packed, 5000).join()).toBe(codes.join());
});
