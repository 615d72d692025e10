import loadOpenJpeg, { type OpenJpeg } from "@cornerstonejs/codec-openjpeg/decodewasmjs";
import { decoding } from "../../failure";

let codec: Promise<OpenJpeg> | undefined;

/** Template 5.40. The codec cuts a width to 16 bits, so the caller must check the count. */
export async function unpackJpeg2000(data: Buffer): Promise<Uint8Array | Uint16Array> {
  // The codec narrates every image unless it is given somewhere else to print.
  codec ??= loadOpenJpeg({ print() {} });
  const decoder = new (await codec).J2KDecoder();
  try {
    decoder.getEncodedBuffer(data.length).set(data);
    decoding("JPEG 2000", () => decoder.decode());
    const samples = new Uint8Array(decoder.getDecodedBuffer());
    return decoder.getFrameInfo().bitsPerSample > 8 ? new Uint16Array(samples.buffer) : samples;
  } finally {
    decoder.delete();
  }
}
