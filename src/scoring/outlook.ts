import { isPro } from "@/access/entitlement";
import { readOcean } from "@/ocean/reading";
import { currentTime } from "@/services";
import { boundsAround } from "@core/geo";
import {
  type FactorScore,
  type OutlookQuery,
  scoreOutlook,
  type TimedScore,
  timedScoreSchema,
} from "@core/scoring/fishScore";
import { startOfHour } from "@core/time";
import { readSavedScores } from "./savedScores";

export interface Outlook {
  /** Only Pro gets the factors. */
  scores: (TimedScore & { factors?: FactorScore[] })[];
  /** Whether factors that have data are left out, because they are not on the phone. */
  isPartial: boolean;
  /** Set when it rests on saved data that may no longer be the newest. */
  savedAt?: number;
}

/** A spot's scores from what the phone holds: its layers, or the server's saved scores if those count more. */
export async function readOutlook(query: OutlookQuery): Promise<Outlook> {
  const computed = isPro() ? await scoreOnPhone(query) : null;
  if (computed && !computed.isPartial) return computed;
  const saved = (await readSavedScores(query)).find((outlook) => scoreAt(outlook, query.time));
  if (saved) return { ...saved, isPartial: false };
  if (computed) return computed;
  const { scores, savedAt } = await scoreOnPhone(query);
  return { scores: scores.map((score) => timedScoreSchema.parse(score)), isPartial: true, savedAt };
}

/** The latest score up to a time, within its hour. */
export function scoreAt({ scores }: Pick<Outlook, "scores">, time: number) {
  return scores.filter((score) => startOfHour(time) <= score.time && score.time <= time).at(-1);
}

async function scoreOnPhone(query: OutlookQuery): Promise<Outlook> {
  const { value, savedAt } = await readOcean(boundsAround([query.point]), (ocean) =>
    scoreOutlook(ocean, query, currentTime()),
  );
  return { ...value, savedAt };
}
