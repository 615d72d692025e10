import { isPro } from "@/access/entitlement";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { boundsAround } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import {
  type FactorScore,
  type OutlookQuery,
  scoreOutlook,
  type TimedScore,
  timedScoreSchema,
} from "@core/scoring/fishScore";
import { resolveSpecies, type SpeciesContext } from "@core/species";
import { startOfHour } from "@core/time";
import { readPackScores } from "./packScores";

/** A spot's FishScore for one species, hour by hour. */
export interface PointOutlook {
  /** Only Pro gets the factors. */
  scores: (TimedScore & { factors?: FactorScore[] })[];
  /** Whether factors that have data are left out, because they are not on the phone. */
  isPartial: boolean;
  /** When its data was saved, if that data may no longer be the newest. */
  savedAt?: number;
}

/**
 * A spot's scores without the server: computed from the phone's layers, or taken from a pack if the
 * computed ones would be partial. A pack's scores are standard, so they never stand in for My water.
 */
export async function readOutlook(query: OutlookQuery & SpeciesContext): Promise<PointOutlook> {
  const computed = isPro() ? await scoreOnPhone(query) : null;
  const region = nearestRegion(query.point);
  const { isMyWater } = resolveSpecies(query.speciesId, { ...query, region });
  if (computed && (!computed.isPartial || isMyWater)) return computed;
  const fromPack = (await readPackScores(query)).find((outlook) => scoreAt(outlook, query.time));
  if (fromPack) return { ...fromPack, isPartial: false };
  if (computed) return computed;
  const { scores, savedAt } = await scoreOnPhone(query);
  return { scores: scores.map((score) => timedScoreSchema.parse(score)), isPartial: true, savedAt };
}

/** The latest score up to a time, within its hour. */
export function scoreAt({ scores }: Pick<PointOutlook, "scores">, time: number) {
  return scores.filter((score) => startOfHour(time) <= score.time && score.time <= time).at(-1);
}

async function scoreOnPhone(query: OutlookQuery & SpeciesContext): Promise<PointOutlook> {
  const { value, savedAt } = await readOcean(boundsAround([query.point]), (ocean) =>
    scoreOutlook(ocean, query, currentTime()),
  );
  return { ...value, savedAt };
}
