/** How one variable of a layer is quantized to 16-bit codes. */
export interface Band {
  /** The physically possible range; anything outside it is stored as a gap. */
  min: number;
  max: number;
  /** The size of one code, in the variable's unit or, on a log scale, in log10 units. */
  step: number;
  scale: "linear" | "log" | "compass";
}

export const GAP = 0;

export function quantize({ min, max, step, scale }: Band, value: number): number {
  if (!(value >= min && value <= max)) return GAP;
  return 1 + Math.round((scale === "log" ? Math.log10(value / min) : value - min) / step);
}

export function dequantize({ min, step, scale }: Band, code: number): number {
  if (code === GAP) return NaN;
  return scale === "log" ? min * 10 ** ((code - 1) * step) : min + (code - 1) * step;
}

/** The length of a lookup table that has an entry for every code. */
export function codeCount(band: Band): number {
  return quantize(band, band.max) + 1;
}
