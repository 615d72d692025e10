/** A file that is read a part at a time. */
export interface ByteSource {
  size: number;
  /** Gives fewer bytes where the file ends. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

const BLOCK_BYTES = 512 * 1024;

export function sourceOfBytes(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}

/** Serves a run of short reads from one longer read, since each has a phone open the file. */
export function readingAhead(source: ByteSource): ByteSource {
  let [start, block]: [number, Uint8Array] = [0, new Uint8Array()];
  return {
    size: source.size,
    async read(offset, length) {
      if (offset < start || offset + length > start + block.length) {
        block = await source.read(offset, Math.max(length, BLOCK_BYTES));
        start = offset;
      }
      return block.subarray(offset - start, offset - start + length);
    },
  };
}
