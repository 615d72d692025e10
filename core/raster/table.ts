import { type Band, codeCount, dequantize, GAP } from "../layers";

/** A function's result for every code of a band, so that a pixel costs one lookup. A gap gives 0. */
export function lookupTable(band: Band, entryOf: (value: number) => number): Int32Array {
  return new Int32Array(codeCount(band)).map((_, code) =>
    code === GAP ? 0 : entryOf(dequantize(band, code)),
  );
}

/** Keeps what is built for an object for as long as the object lives. */
export function oncePer<Key extends object, Built>(build: (key: Key) => Built) {
  const kept = new WeakMap<Key, Built>();
  return (key: Key): Built => {
    const built = kept.get(key) ?? build(key);
    kept.set(key, built);
    return built;
  };
}
