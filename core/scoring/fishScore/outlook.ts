import { uniq } from "es-toolkit/array";
import { sum } from "es-toolkit/math";
import { z } from "zod";
import { phaseDuring, solunarPeriods } from "../../conditions/almanac";
import { boundsAround, latLonSchema } from "../../geo";
import { nearestRegion } from "../../geo/regions";
import { forecastWindow, type OceanSource, openSampler } from "../../ocean/sampling";
import { resolveSpecies, type SpeciesContext, speciesIdSchema } from "../../species";
import { HOUR_MS, hoursIn, instantSchema, type Span } from "../../time";
import { scorePoint, scoringFields, surfaceFieldSchema } from "./point";
import { scoreSummarySchema } from "./score";

const BEST_WINDOW_HOURS = 3;

export const outlookQuerySchema = z.strictObject({
  point: latLonSchema,
  speciesId: speciesIdSchema,
  surface: surfaceFieldSchema,
  /** A time to score in addition to each whole hour. */
  time: instantSchema,
});
export type OutlookQuery = z.infer<typeof outlookQuerySchema>;

export const timedScoreSchema = scoreSummarySchema.extend({ time: instantSchema });
export type TimedScore = z.infer<typeof timedScoreSchema>;

/** A spot's score through the forecast window, in time order. The phone and the server both score with this. */
export async function scoreOutlook(
  ocean: OceanSource,
  { point, speciesId, surface, time, myWater }: OutlookQuery & SpeciesContext,
  now: number,
) {
  const species = resolveSpecies(speciesId, { region: nearestRegion(point), myWater });
  const span = forecastWindow(now);
  const fields = scoringFields(species, surface);
  const sampler = await openSampler(ocean, { fields, area: boundsAround([point]), span, now });
  const periods = solunarPeriods(point, span);
  const scores = uniq([time, ...hoursIn(span)])
    .sort((a, b) => a - b)
    .map((at) => ({
      time: at,
      ...scorePoint(sampler, {
        species,
        point,
        surface,
        time: at,
        solunarPhase: phaseDuring(periods, at),
      }),
    }));
  return { scores, isPartial: sampler.unloaded.length > 0 };
}

/** The best three trusted hours in a row among hourly scores; of equals, the first. */
export function bestWindow(
  hours: readonly TimedScore[],
  isFishable: (time: number) => boolean,
): Span | null {
  const usable = hours.map(({ time, lowScore, doubt }) =>
    doubt === null && isFishable(time) ? (lowScore ?? NaN) : NaN,
  );
  let best = { total: 0, first: -1 };
  for (let first = 0; first + BEST_WINDOW_HOURS <= hours.length; first++) {
    const total = sum(usable.slice(first, first + BEST_WINDOW_HOURS));
    if (total > best.total) best = { total, first };
  }
  if (best.first < 0) return null;
  const start = hours[best.first].time;
  return { start, end: start + BEST_WINDOW_HOURS * HOUR_MS };
}
