import { ApiError } from "@core/api/errors";
import { limitDay, phraseReset } from "@functions/quota";
import type { SyncHead } from "./accountRecords";

/**
 * The documents that one account's syncs may read and write in a Pacific day: enough to import the
 * largest file, undo that and import it again, with three devices.
 */
export const DAILY_SYNC_LIMITS = { reads: 1_000_000, writes: 350_000 };

type Usage = SyncHead["usage"];

/** What the account has used today. Throws if that has reached a limit. */
export function checkUsage({ usage }: SyncHead, now: number): Usage {
  const day = limitDay(now).start;
  if (usage.day !== day) return { day, reads: 0, writes: 0 };
  if (usage.reads >= DAILY_SYNC_LIMITS.reads || usage.writes >= DAILY_SYNC_LIMITS.writes) {
    throw new ApiError(
      "too-many",
      `This account has synced as much as it can today. Your records are safe on this phone, and sync resumes ${phraseReset(now)}.`,
    );
  }
  return usage;
}

export function addUsage(usage: Usage, { reads, writes }: Omit<Usage, "day">): Usage {
  return { day: usage.day, reads: usage.reads + reads, writes: usage.writes + writes };
}
