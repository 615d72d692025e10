import { bearingOfVector } from "../geo";
import { type Band, dequantize } from "../layers";
import { lerp, RADIANS_PER_DEGREE } from "../math";

/** A band's value part of the way between two steps. A gap at either end is a gap. */
export function blendCodes(band: Band, before: number, after: number, share: number): number {
  const from = dequantize(band, before);
  if (share === 0) return from;
  const to = dequantize(band, after);
  if (band.scale !== "compass") return lerp(from, to, share);
  const [a, b] = [from * RADIANS_PER_DEGREE, to * RADIANS_PER_DEGREE];
  return bearingOfVector(
    lerp(Math.sin(a), Math.sin(b), share),
    lerp(Math.cos(a), Math.cos(b), share),
  );
}
