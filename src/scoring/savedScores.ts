import { readTiles } from "@/ocean/tileLoader";
import { distanceNm } from "@core/geo";
import { readScoreTile, type Square, squareAt, squareName } from "@core/offline";
import {
  type OutlookQuery,
  outlookQuerySchema,
  type SurfaceField,
  surfaceFieldSchema,
  type TimedScore,
  timedScoreSchema,
} from "@core/scoring/fishScore";
import { SPECIES, type SpeciesId, speciesIdSchema } from "@core/species";
import { instantSchema } from "@core/time";
import { z } from "zod";

/** A saved stop's scores answer for a press this close to it. */
const SAME_SPOT_NM = 0.25;

/** The server's scores for one stop of a trip. */
export const stopScoresSchema = z.object({
  query: outlookQuerySchema,
  scores: z.array(timedScoreSchema),
});
type StopScores = z.infer<typeof stopScoresSchema>;

/** One species' score tiles over a saved area. */
export const scoreSetSchema = z.object({
  speciesId: speciesIdSchema,
  surface: surfaceFieldSchema,
  /** Changes with the data and the hours that were scored. */
  version: z.string(),
  savedAt: instantSchema,
});
export type ScoreSet = z.infer<typeof scoreSetSchema>;

let saved: { stops: readonly StopScores[]; scoreSets: readonly ScoreSet[] } = {
  stops: [],
  scoreSets: [],
};

/** Hands over the scores that were saved for offshore. */
export function offerSavedScores(scores: typeof saved): void {
  saved = scores;
}

/** A score tile's name among the phone's tile files. */
export function scoreTileId({ speciesId, surface, version }: ScoreSet, square: Square): string {
  return `score.${speciesId}.${surface}.${version}.${squareName(square)}`;
}

interface Subject {
  speciesId: SpeciesId;
  surface: SurfaceField;
}

/** Whether the scores of one answer for the other. Deeper fish are not scored on the surface temperature. */
export function isScoredAlike(a: Subject, b: Subject): boolean {
  const isSurfaceFish = SPECIES[a.speciesId].habitat === "surface";
  return a.speciesId === b.speciesId && (a.surface === b.surface || !isSurfaceFish);
}

/** Every saved answer for a spot, newest first. */
export async function readSavedScores(
  query: OutlookQuery,
): Promise<{ scores: TimedScore[]; savedAt: number }[]> {
  const sets = saved.scoreSets.filter((set) => isScoredAlike(set, query));
  const ids = sets.map((set) => scoreTileId(set, squareAt(query.point)));
  const tiles = await readTiles(ids);
  const fromTiles = sets.flatMap(({ savedAt }, index) => {
    const tile = tiles.get(ids[index]);
    return tile ? { scores: readScoreTile(tile, query), savedAt } : [];
  });
  const fromStops = saved.stops
    .filter((stop) => isScoredAlike(stop.query, query))
    .filter((stop) => distanceNm(stop.query.point, query.point) <= SAME_SPOT_NM)
    .map((stop) => ({ scores: stop.scores, savedAt: stop.query.time }));
  return [...fromTiles, ...fromStops].sort((a, b) => b.savedAt - a.savedAt);
}
