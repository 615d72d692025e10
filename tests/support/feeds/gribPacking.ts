import { encode as encodePng } from "fast-png";

export type Packing = "simple" | "differences" | "jpeg2000" | "png";

/** Big-endian fields of the given lengths, with a sign bit for a negative value. */
export function octets(...fields: [length: number, value: number][]): Buffer {
  const parts = fields.map(([length, value]) => {
    const bytes = Buffer.alloc(length);
    bytes.writeUIntBE(value < 0 ? 2 ** (8 * length - 1) - value : value, 0, length);
    return bytes;
  });
  return Buffer.concat(parts);
}

const WIDTH = 16;
const GROUP_LENGTH = 24;

const words = (values: ArrayLike<number>) => Buffer.from(Uint16Array.from(values).buffer).swap16();

/** The template's number, what follows the bit width in section 5, and section 7. */
export async function packCodes(packing: Packing, codes: Uint16Array, cols: number) {
  const plain = Buffer.from([WIDTH, 0]);
  switch (packing) {
    case "simple":
      return { template: 0, details: plain, data: words(codes) };
    case "differences":
      return { template: 3, ...packDifferences(codes) };
    case "jpeg2000":
      return { template: 40, details: plain, data: await packJpeg2000(codes) };
    case "png": {
      const image = { width: cols, height: codes.length / cols, data: codes, channels: 1 };
      return { template: 41, details: plain, data: encodePng({ ...image, depth: WIDTH }) };
    }
  }
}

function packDifferences(codes: Uint16Array) {
  const differences = Int32Array.from(codes, (code, at) =>
    at < 2 ? 0 : code - 2 * codes[at - 1] + codes[at - 2],
  );
  const smallest = differences.reduce((a, b) => Math.min(a, b));
  const bases: number[] = [];
  const widths: number[] = [];
  const bits = Buffer.alloc(3 * codes.length);
  let position = 0;
  for (let start = 0; start < codes.length; start += GROUP_LENGTH) {
    const group = differences.subarray(start, start + GROUP_LENGTH);
    const base = Math.min(...group);
    const width = 32 - Math.clz32(Math.max(...group) - base);
    bases.push(base - smallest);
    widths.push(width);
    for (const difference of group) {
      for (let bit = width - 1; bit >= 0; bit--, position++)
        bits[position >> 3] |= (((difference - base) >> bit) & 1) << (7 - (position & 7));
    }
  }
  const lastLength = codes.length - (bases.length - 1) * GROUP_LENGTH;
  const details = Buffer.concat([
    Buffer.from([WIDTH, 0, 1, 0]),
    octets([4, 0], [4, 0], [4, bases.length], [1, 0], [1, 8]),
    octets([4, GROUP_LENGTH], [1, 1], [4, lastLength], [1, 0], [1, 2], [1, 3]),
  ]);
  const data = Buffer.concat([
    octets([3, codes[0]], [3, codes[1]], [3, smallest]),
    words(bases),
    Buffer.from(widths),
    bits.subarray(0, Math.ceil(position / 8)),
  ]);
  return { details, data };
}

let codec: any;

async function packJpeg2000(codes: Uint16Array): Promise<Uint8Array> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the encoder has no types
  codec ??= require("@cornerstonejs/codec-openjpeg/wasmjs")({ print() {} });
  const encoder = new (await codec).J2KEncoder();
  const frame = { width: codes.length, height: 1, bitsPerSample: WIDTH, componentCount: 1 };
  encoder.getDecodedBuffer({ ...frame, isSigned: false }).set(new Uint8Array(codes.buffer));
  encoder.setDecompositions(0);
  encoder.encode();
  const bytes = new Uint8Array(encoder.getEncodedBuffer());
  encoder.delete();
  return bytes;
}
