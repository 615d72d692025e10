import * as logger from "firebase-functions/logger";

export type FailureCause =
  | "time-out"
  | "unreachable"
  | "forbidden"
  | "rate-limited"
  | "unavailable"
  | "not-found"
  | "bad-request"
  | "login-required"
  | "redirected"
  | "too-large"
  | "truncated"
  | "wrong-format"
  | "changed-contract"
  | "changed-grid"
  | "impossible-values"
  | "missing-values";

export class FeedError extends Error {
  override name = "FeedError";

  constructor(
    override readonly cause: FailureCause,
    readonly detail: string,
  ) {
    super(`${cause}: ${detail}`);
  }
}

export function failedBy(error: unknown, ...causes: FailureCause[]): boolean {
  return error instanceof FeedError && causes.includes(error.cause);
}

/**
 * Whether an error concerns the whole host. Asking it for more would only waste the run or get us
 * blocked.
 */
export function isHostFailure(error: unknown): boolean {
  return failedBy(error, "time-out", "unreachable", "forbidden", "rate-limited", "login-required");
}

export function logFailure(source: string, error: unknown): void {
  if (error instanceof FeedError) {
    logger.warn(`${source}: ${error.message}`, { source, cause: error.cause });
  } else {
    logger.error(`${source} failed`, error);
  }
}

/**
 * Runs a decoder and reports its errors as a damaged file. The file's first bytes have already been
 * checked.
 */
export function decoding<T>(format: string, decode: () => T): T {
  try {
    return decode();
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError("truncated", `the ${format} file is cut short or damaged (${error})`);
  }
}
