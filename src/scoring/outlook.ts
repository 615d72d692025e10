import { isPro } from "@/billing/entitlement";
import { oceanOver } from "@/ocean";
import { currentTime } from "@/services";
import { callApi } from "@/services/api";
import { connectionState, isReachable, OfflineError } from "@/services/connection";
import { getScores } from "@core/api/scoring";
import {
  type FactorScore,
  type OutlookQuery,
  outlookQuerySchema,
  scoreOutlook,
  type TimedScore,
  timedScoreSchema,
} from "@core/fishScore";
import { boundsAround, distanceNm } from "@core/geo";
import { startOfHour } from "@core/time";
import { z } from "zod";

/** A saved stop's scores answer for a press this close to it. */
const SAME_SPOT_NM = 0.25;

export interface Outlook {
  /** Only Pro gets the factors. */
  scores: (TimedScore & { factors?: FactorScore[] })[];
  /** Whether factors that have data are left out, because they are not on the phone. */
  isPartial: boolean;
  savedAt?: number;
}

export const savedOutlookSchema = z.object({
  query: outlookQuerySchema,
  scores: z.array(timedScoreSchema),
});
type SavedOutlook = z.infer<typeof savedOutlookSchema>;

let savedOutlooks: readonly SavedOutlook[] = [];

/** Hands over the scores that were saved for offshore. */
export function offerSavedOutlooks(outlooks: readonly SavedOutlook[]): void {
  savedOutlooks = outlooks;
}

/** Pro scores on the phone. Everyone else asks the server, which can count the premium factors. */
export async function loadOutlook(query: OutlookQuery): Promise<Outlook> {
  if (isPro()) return scoreOnPhone(query);
  if (isReachable(connectionState)) {
    try {
      return { ...(await callApi(getScores, query)), isPartial: false };
    } catch (error) {
      if (!(error instanceof OfflineError)) throw error;
    }
  }
  const saved = savedOutlooks.find((outlook) => answers(outlook, query));
  if (saved) return { scores: saved.scores, isPartial: false, savedAt: saved.query.time };
  const { scores } = await scoreOnPhone(query);
  return { scores: scores.map((score) => timedScoreSchema.parse(score)), isPartial: true };
}

/** The latest score up to a time, within its hour. */
export function scoreAt({ scores }: Pick<Outlook, "scores">, time: number) {
  return scores.filter((score) => startOfHour(time) <= score.time && score.time <= time).at(-1);
}

async function scoreOnPhone(query: OutlookQuery) {
  return scoreOutlook(await oceanOver(boundsAround([query.point])), query, currentTime());
}

function answers(saved: SavedOutlook, { point, speciesId, surface, time }: OutlookQuery): boolean {
  const isSameQuestion = saved.query.speciesId === speciesId && saved.query.surface === surface;
  return (
    isSameQuestion &&
    distanceNm(saved.query.point, point) <= SAME_SPOT_NM &&
    scoreAt(saved, time) !== undefined
  );
}
