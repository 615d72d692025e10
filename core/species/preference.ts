import { z } from "zod";
import { lerp, ramp } from "../util/math";

/**
 * A fit that climbs over `rise`, is best at `peak` and, where there is an upper limit, drops to 0
 * over `fall`. The preferred range lies between `rise` and `fall`.
 */
export const preferenceSchema = z.object({
  rise: z.tuple([z.number(), z.number()]),
  peak: z.number(),
  fall: z.tuple([z.number(), z.number()]).optional(),
});
export type Preference = z.infer<typeof preferenceSchema>;

/** The fit at both ends of a preferred range. */
const EDGE_FIT = 0.8;
/** With no upper limit, the fit eases back to `EDGE_FIT` by this many times the peak. */
const OPEN_END_PEAKS = 3;

/** How well a value suits a preference, from 0 to 1. */
export function fitPreference(
  { rise, peak, fall }: Preference,
  value: number,
  scale = (x: number) => x,
): number {
  const between = (from: number, to: number) => ramp(scale(value), scale(from), scale(to));
  if (value < rise[1]) return EDGE_FIT * between(rise[0], rise[1]);
  if (fall && value > fall[0]) return EDGE_FIT * between(fall[1], fall[0]);
  const edge = value < peak ? rise[1] : (fall?.[0] ?? OPEN_END_PEAKS * peak);
  return lerp(EDGE_FIT, 1, between(edge, peak));
}

/** How far outside a band the temperature's fit reaches 0. */
export const TEMPERATURE_MARGIN_C = 3;

/** How well a temperature suits a band, from 0 to 1. */
export function fitTemperature(
  { prefTempMinC: low, prefTempMaxC: high }: { prefTempMinC: number; prefTempMaxC: number },
  celsius: number,
): number {
  return Math.min(
    ramp(celsius, low - TEMPERATURE_MARGIN_C, low),
    ramp(celsius, high + TEMPERATURE_MARGIN_C, high),
  );
}
