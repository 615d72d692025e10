import { octets, packCodes, type Packing } from "./gribPacking";

const DECIMALS = 2;

/** A field that is constant or empty is packed in zero bits a value. */
const NO_CODES = { template: 0, details: Buffer.of(0, 0), data: Buffer.of() };

const section = (number: number, ...parts: Uint8Array[]) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([octets([4, body.length + 5], [1, number]), body]);
};

/** The sections that do not change from step to step. NaN goes into a bitmap. */
export async function packField(
  packing: Packing,
  lats: number[],
  lons: number[],
  values: Float64Array,
) {
  const present = values.some(Number.isNaN) ? values.filter((v) => !Number.isNaN(v)) : values;
  const [first = 0] = present;
  const least = Math.floor(present.reduce((a, b) => Math.min(a, b), first) * 10 ** DECIMALS);
  const range = present.reduce((a, b) => Math.max(a, b), first) * 10 ** DECIMALS - least;
  // Radar needs all 16 bits to hold its −999, −99 and 0 exactly.
  const bits = packing === "png" ? 16 : 14;
  const binaryScale = Math.max(0, Math.ceil(Math.log2(range / 2 ** bits)));
  const codes = new Uint16Array(present.length).map((_, at) =>
    Math.round((present[at] * 10 ** DECIMALS - least) / 2 ** binaryScale),
  );
  const { template, details, data } = codes.some(Boolean)
    ? await packCodes(packing, codes, lons.length)
    : NO_CODES;
  const reference = Buffer.from(Float32Array.of(least).buffer).swap32();
  const scales = octets([2, binaryScale], [2, DECIMALS]);
  return {
    grid: gridSection(lats, lons),
    values: Buffer.concat([
      section(5, octets([4, codes.length], [2, template]), reference, scales, details),
      present === values ? section(6, Buffer.of(255)) : section(6, Buffer.of(0), bitmapOf(values)),
      section(7, data),
    ]),
  };
}

function bitmapOf(values: Float64Array): Uint8Array {
  const bitmap = new Uint8Array(Math.ceil(values.length / 8));
  values.forEach((value, at) => (bitmap[at >> 3] |= Number.isNaN(value) ? 0 : 0x80 >> (at & 7)));
  return bitmap;
}

function gridSection(lats: number[], lons: number[]): Buffer {
  const degrees = (...values: number[]) =>
    Buffer.concat(values.map((value) => octets([4, Math.round(value * 1e6)])));
  return section(
    3,
    octets([1, 0], [4, lats.length * lons.length], [2, 0], [2, 0]),
    Buffer.alloc(16),
    octets([4, lons.length], [4, lats.length], [4, 0], [4, 0]),
    degrees(lats[0], lons[0]),
    Buffer.of(48),
    degrees(lats[lats.length - 1], lons[lons.length - 1]),
    degrees(Math.abs(lons[1] - lons[0]), Math.abs(lats[1] - lats[0])),
    Buffer.of(lats[1] > lats[0] ? 64 : 0),
  );
}

export function writeGrib(
  field: Awaited<ReturnType<typeof packField>>,
  label: { parameter: string; level: number; run: number; hour: number },
): Buffer {
  const [discipline, category, number] = label.parameter.split(".").map(Number);
  const [year, ...clock] = new Date(label.run).toISOString().split(/\D/, 6).map(Number);
  const body = Buffer.concat([
    section(1, Buffer.alloc(7), octets([2, year]), Buffer.of(...clock, 0, 1)),
    field.grid,
    section(
      4,
      Buffer.of(0, 0, 0, 0, category, number, 2, 0, 0, 0, 0, 0, 1),
      octets([4, label.hour], [1, 1], [1, 0], [4, label.level], [1, 255], [5, 0]),
    ),
    field.values,
    Buffer.from("7777"),
  ]);
  const header = octets([2, 0], [1, discipline], [1, 2], [4, 0], [4, body.length + 16]);
  return Buffer.concat([Buffer.from("GRIB"), header, body]);
}
