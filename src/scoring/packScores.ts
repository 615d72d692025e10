import { readTiles } from "@/ocean/tileLoader";
import { distanceNm } from "@core/geo";
import { readScoreTile, type Square, squareAt, squareName } from "@core/offline";
import {
  finalScores,
  leastKnownShare,
  type OutlookQuery,
  outlookQuerySchema,
  type SurfaceField,
  surfaceFieldSchema,
  type TimedScore,
  timedScoreSchema,
  weightedFactors,
} from "@core/scoring/fishScore";
import { SPECIES, type SpeciesId, speciesIdSchema } from "@core/species";
import { instantSchema } from "@core/time";
import { z } from "zod";

/** How close to a trip's stop a point must be to use that stop's scores. */
const SAME_SPOT_NM = 0.25;

/** A saved score. One from an earlier version has no low end, and gets the lowest that it could have. */
const savedScoreSchema = timedScoreSchema.or(
  timedScoreSchema.omit({ lowScore: true }).transform((saved): TimedScore => {
    const { score, factorsUsed, factorsTotal, solunarBonus } = saved;
    const shares = Object.values(SPECIES)
      .filter((species) => weightedFactors(species).length === factorsTotal)
      .map((species) => leastKnownShare(species, factorsUsed));
    const verdict = { factorsUsed, knownShare: Math.min(...shares) };
    return { ...saved, ...finalScores((score ?? 0) - solunarBonus, verdict, solunarBonus) };
  }),
);

/** The server's scores for one stop of a trip. */
export const stopScoresSchema = z.object({
  query: outlookQuerySchema,
  scores: z.array(savedScoreSchema),
});
type StopScores = z.infer<typeof stopScoresSchema>;

/** One species' score tiles over a pack's area. */
export const scoreSetSchema = z.object({
  speciesId: speciesIdSchema,
  surface: surfaceFieldSchema,
  /** Changes with the data and the hours that were scored. */
  version: z.string(),
  savedAt: instantSchema,
});
export type ScoreSet = z.infer<typeof scoreSetSchema>;

let packScores: { stops: readonly StopScores[]; scoreSets: readonly ScoreSet[] } = {
  stops: [],
  scoreSets: [],
};

/** Sets the scores that this account's packs hold. */
export function setPackScores(scores: typeof packScores): void {
  packScores = scores;
}

/** A score tile's name among the phone's tile files. */
export function scoreTileId({ speciesId, surface, version }: ScoreSet, square: Square): string {
  return `score.${speciesId}.${surface}.${version}.${squareName(square)}`;
}

interface ScoreChoice {
  speciesId: SpeciesId;
  surface: SurfaceField;
}

/** Whether two choices give the same scores. The surface field matters only for surface fish. */
export function isScoredAlike(a: ScoreChoice, b: ScoreChoice): boolean {
  const isSurfaceFish = SPECIES[a.speciesId].habitat === "surface";
  return a.speciesId === b.speciesId && (a.surface === b.surface || !isSurfaceFish);
}

/** A spot's scores from every pack that covers it, newest first. */
export async function readPackScores(
  query: OutlookQuery,
): Promise<{ scores: TimedScore[]; savedAt: number }[]> {
  const sets = packScores.scoreSets.filter((set) => isScoredAlike(set, query));
  const ids = sets.map((set) => scoreTileId(set, squareAt(query.point)));
  const tiles = await readTiles(ids);
  const fromTiles = sets.flatMap(({ savedAt }, index) => {
    const tile = tiles.get(ids[index]);
    return tile ? { scores: readScoreTile(tile, query), savedAt } : [];
  });
  const fromStops = packScores.stops
    .filter((stop) => isScoredAlike(stop.query, query))
    .filter((stop) => distanceNm(stop.query.point, query.point) <= SAME_SPOT_NM)
    .map((stop) => ({ scores: stop.scores, savedAt: stop.query.time }));
  return [...fromTiles, ...fromStops].sort((a, b) => b.savedAt - a.savedAt);
}
