import loadOpenJpeg from "@cornerstonejs/codec-openjpeg/decodewasmjs";
import { once } from "es-toolkit/function";
import { decode as decodePng } from "fast-png";
import { decoding, FeedError } from "../../failure";
import { BitReader, readSigned } from "./bits";
import { unpackDifferences } from "./differences";
import type { GribSections } from "./sections";

const HAS_BITMAP = 0;

/** Unpacks a record. Each point is scaled only when it is read, since most lie outside our regions. */
export async function unpackValues(sections: GribSections): Promise<(point: number) => number> {
  const { grid, packing, bitmap } = sections;
  const codes = await unpackCodes(sections);
  const points = grid.readUInt32BE(6);
  const present = bitmap[5] === HAS_BITMAP ? placesIn(bitmap.subarray(6), points) : undefined;
  const count = present?.count ?? points;
  if (codes.length !== count)
    throw new FeedError("truncated", `a GRIB record gave ${codes.length} of ${count} values`);

  const reference = packing.readFloatBE(11);
  const binaryScale = 2 ** readSigned(packing, 15, 2);
  const decimalScale = 10 ** readSigned(packing, 17, 2);
  return (point) => {
    const place = present ? present.places[point] : point;
    return place < 0 ? NaN : (reference + codes[place] * binaryScale) / decimalScale;
  };
}

async function unpackCodes({ packing, data }: GribSections): Promise<ArrayLike<number>> {
  const count = packing.readUInt32BE(5);
  const template = packing.readUInt16BE(9);
  const width = packing[19];
  const packed = data.subarray(5);
  const isConstant = width === 0 && packed.length === 0;
  if (isConstant) return new Uint8Array(count);

  switch (template) {
    case 0:
      return decoding("GRIB", () => new BitReader(packed).readList(count, width));
    case 3:
      return decoding("GRIB", () => unpackDifferences(packing, packed, count));
    case 40:
      return unpackJpeg2000(packed);
    case 41:
      return decoding("GRIB", () => decodePng(packed).data);
    default:
      throw new FeedError("changed-contract", `GRIB packing 5.${template} is new`);
  }
}

/** For each point, its place among the packed values, or −1 at a gap. */
function placesIn(bitmap: Buffer, points: number) {
  let count = 0;
  const places = new Int32Array(points);
  for (let point = 0; point < points; point++)
    places[point] = bitmap[point >> 3] & (0x80 >> (point & 7)) ? count++ : -1;
  return { places, count };
}

// The codec logs every image unless it is given somewhere else to print.
const loadCodec = once(() => loadOpenJpeg({ print() {} }));

/**
 * Unpacks GRIB template 5.40. The codec cuts a width to 16 bits, so the caller must check the
 * count.
 */
async function unpackJpeg2000(data: Buffer): Promise<Uint8Array | Uint16Array> {
  const decoder = new (await loadCodec()).J2KDecoder();
  try {
    decoder.getEncodedBuffer(data.length).set(data);
    decoding("JPEG 2000", () => decoder.decode());
    const samples = new Uint8Array(decoder.getDecodedBuffer());
    return decoder.getFrameInfo().bitsPerSample > 8 ? new Uint16Array(samples.buffer) : samples;
  } finally {
    decoder.delete();
  }
}
