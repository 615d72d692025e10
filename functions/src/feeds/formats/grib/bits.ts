/** Reads a signed integer. GRIB stores a negative number as its magnitude with the top bit set. */
export function readSigned(bytes: Buffer, offset: number, length: number): number {
  const value = bytes.readUIntBE(offset, length);
  const signBit = 2 ** (8 * length - 1);
  return value >= signBit ? signBit - value : value;
}

export class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  read(width: number): number {
    if (this.position + width > 8 * this.bytes.length) throw new RangeError("out of bits");
    let value = 0;
    for (let left = width; left > 0;) {
      const unread = 8 - (this.position & 7);
      const taken = Math.min(left, unread);
      const bits = (this.bytes[this.position >>> 3] >> (unread - taken)) & ((1 << taken) - 1);
      value = (value << taken) | bits;
      this.position += taken;
      left -= taken;
    }
    return value >>> 0;
  }

  /** Reads numbers of one width, and the padding that ends them on a whole byte. */
  readList(count: number, width: number): Uint32Array {
    const values = new Uint32Array(count).map(() => this.read(width));
    this.position = 8 * Math.ceil(this.position / 8);
    return values;
  }
}
