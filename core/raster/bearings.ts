import { bearingOfVector } from "../geo";
import { type Band, dequantize, quantize } from "../layers";
import { RADIANS_PER_DEGREE } from "../math";

/** A component of a unit vector is coded this far to either side of twice as much, so never as a gap. */
const UNIT = 10_000;
const ZERO = 2 * UNIT;

/** Smooths bearings by their components, since halfway from 350° to 10° is north and not south. */
export function smoothBearings(
  band: Band,
  codes: Uint16Array,
  smooth: (codes: Uint16Array) => Uint16Array,
): Uint16Array {
  const [easts, norths] = [Math.sin, Math.cos].map((part) =>
    smooth(
      codes.map((code) => code && ZERO + UNIT * part(dequantize(band, code) * RADIANS_PER_DEGREE)),
    ),
  );
  return easts.map(
    (east, pixel) => east && quantize(band, bearingOfVector(east - ZERO, norths[pixel] - ZERO)),
  );
}
