import { codeCount, dequantize, type FieldId, FIELDS, GAP, LAYERS } from "../../ocean/layers";
import { bandOf } from "./cells";

/** A function's result for every code of a field, so that a pixel costs one lookup. A gap gives 0. */
export function lookupTable(field: FieldId, entryOf: (value: number) => number): Int32Array {
  const band = bandOf(field);
  return new Int32Array(codeCount(band)).map((_, code) =>
    code === GAP ? 0 : entryOf(dequantize(band, code)),
  );
}

/** One of the five things that make up a score: a field's codes, and the table to look them up in. */
export interface Term {
  field: FieldId;
  codes: Uint16Array;
  table: Int32Array;
}

/** For each run of pixels, adds the entries of five terms and looks the total up in the run's table. */
export function addTerms(results: Uint16Array, terms: readonly Term[], runs: readonly Run[]): void {
  const coarsestFirst = [...terms].sort(byCellSize);
  const grids = coarsestFirst.map(({ codes }) => codes);
  const tables = coarsestFirst.map(({ table }) => table);
  for (const run of runs) addRun(results, grids, tables, run);
}

interface Run {
  start: number;
  end: number;
  byTotal: Uint8Array | Uint16Array;
}

function addRun(
  results: Uint16Array,
  [a, b, c, d, e]: Uint16Array[],
  [byA, byB, byC, byD, byE]: Int32Array[],
  { start, end, byTotal }: Run,
): void {
  for (
    let at = start | 0, stop = end | 0, codeA = 0, codeB = 0, codeC = 0, coarse = 0;
    at < stop;
    at++
  ) {
    // A cell of the three coarsest fields spans several pixels, which share its lookups.
    const nextA = a[at];
    const nextB = b[at];
    const nextC = c[at];
    if (nextC !== codeC || nextB !== codeB || nextA !== codeA) {
      codeA = nextA;
      codeB = nextB;
      codeC = nextC;
      coarse = byA[codeA] + byB[codeB] + byC[codeC];
    }
    results[at] = byTotal[coarse + byD[d[at]] + byE[e[at]]];
  }
}

function byCellSize(first: Term, second: Term): number {
  const kmOf = ({ field }: Term) => LAYERS[FIELDS[field].layerId].resolutionKm;
  return kmOf(second) - kmOf(first);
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
