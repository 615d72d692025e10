/** Numbers between 0 and 1 that are the same on every run, for a positive whole seed. */
export function seededRandom(seed: number): () => number {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
}
