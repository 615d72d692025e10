const MODULUS = 65521;
/** The most words whose running sums of bytes still fit in 16 bits. */
const WORDS_PER_RUN = 22;

/**
 * zlib's checksum over lines of one length. Reading an array is what costs most where there is no
 * JIT, so it reads four bytes at a time and sums two of them in each number.
 */
export function createAdler(lineBytes: number) {
  // Zeros before a line change neither of its own sums.
  const words = new Int32Array(WORDS_PER_RUN * Math.ceil(lineBytes / (4 * WORDS_PER_RUN)));
  const padded = new Uint8Array(words.buffer);
  let [low, high] = [1, 0];
  return {
    /** Adds a line that has zeros up to these bytes. */
    addLine(ending: Uint8Array): void {
      padded.set(ending, padded.length - ending.length);
      const { total, running } = sumsOf(words);
      high = (high + low * lineBytes + running) % MODULUS;
      low = (low + total) % MODULUS;
    },
    value: () => (high << 16) | low,
  };
}

/** The total of the words' bytes, and the sum of the totals up to each byte. */
function sumsOf(words: Int32Array) {
  const perRun = WORDS_PER_RUN | 0;
  let total = 0;
  let running = 0;
  for (let at = 0, count = words.length | 0; at < count;) {
    let even = 0;
    let odd = 0;
    let runningEven = 0;
    let runningOdd = 0;
    for (const end = at + perRun; at < end; at++) {
      const word = words[at];
      runningEven += even += word & 0xff00ff;
      runningOdd += odd += (word >> 8) & 0xff00ff;
    }
    const second = odd & 0xffff;
    const third = even >>> 16;
    const fourth = odd >>> 16;
    const byWord =
      (runningEven & 0xffff) + (runningEven >>> 16) + (runningOdd & 0xffff) + (runningOdd >>> 16);
    // A word's later bytes are in fewer of its four totals.
    running += 4 * (perRun * total + byWord) - second - 2 * third - 3 * fourth;
    total += (even & 0xffff) + second + third + fourth;
  }
  return { total, running };
}
