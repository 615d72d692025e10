import { crc32 } from "@core/util/crc32";
import CRC32 from "crc-32";

test("the word-wise CRC is the library's, wherever the bytes start and end", () => {
  const bytes = new Uint8Array(5000).map((_, at) => (at * at) % 257);
  const parts = [0, 1, 2, 3].flatMap((start) =>
    [start, 900, 4997, 4998, 4999, 5000].map((end) => bytes.subarray(start, end)),
  );
  expect(parts.map((part) => crc32(part, 77))).toEqual(parts.map((part) => CRC32.buf(part, 77)));
});
