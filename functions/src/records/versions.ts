import { FIRST_VERSION, type SyncRequest, type Version } from "@core/api/sync";
import { RECORD_KINDS } from "@core/records";
import { randomInt } from "node:crypto";
import type { RecordsTransaction, SyncHead } from "./accountRecords";

// Each sync that changes records makes a new version of the account, with a random token. A backup
// holds the tokens up to its own time, so a phone that reports any other has seen what was lost.

const TOKENS_PER_PAGE = 200;

type Versions = SyncHead["versions"];

export function latestVersion({ count, tokens }: Versions): Version {
  return { number: count, token: tokens.at(-1) ?? FIRST_VERSION.token };
}

/** Adds a version, and moves a full page of tokens out of the head. */
export function addVersion({ head, archiveTokens }: RecordsTransaction): Versions {
  const { count, tokens } = head.versions;
  const isFull = tokens.length === TOKENS_PER_PAGE;
  if (isFull) archiveTokens(count / TOKENS_PER_PAGE - 1, tokens);
  return { count: count + 1, tokens: [...(isFull ? [] : tokens), randomInt(1, 2 ** 48)] };
}

/** Whether the phone has seen a state of the account that the server no longer descends from. */
export async function wasRestored(
  { head, readTokens }: RecordsTransaction,
  { version, cursor }: SyncRequest,
): Promise<boolean> {
  if (!version) return false;
  // All that can give a restore away to a phone that last synced before it kept versions.
  if (RECORD_KINDS.some((kind) => cursor[kind] > (head.sequences[kind] ?? 0))) return true;
  if (version.number === FIRST_VERSION.number) return false;

  const { count, tokens } = head.versions;
  if (version.number > count) return true;
  const index = version.number - 1;
  const isArchived = index < count - tokens.length;
  const page = isArchived ? await readTokens(Math.floor(index / TOKENS_PER_PAGE)) : tokens;
  return page[index % TOKENS_PER_PAGE] !== version.token;
}
