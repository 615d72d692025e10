import { ApiError } from "@core/api/errors";
import { DAY_MS, formatDuration, MINUTE_MS } from "@core/time";
import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { LRUCache } from "lru-cache";

const MAX_CALLERS = 50_000;

/** Whom a call counts against: its account or, for a guest, its network address. */
export function callerOf(uid: string | null, request: Request): string {
  return uid ?? ipKeyGenerator(request.ip ?? "");
}

/**
 * A limit on how much one caller uses in 24 hours. Each instance counts in its own memory, so it
 * suits what guests may use, and what costs less than counting it in Firestore would.
 */
export function createCallerLimit(limit: number, what: string) {
  const used = new LRUCache<string, number>({ max: MAX_CALLERS, ttl: DAY_MS, noUpdateTTL: true });
  const usedBy = (caller: string) => used.get(caller) ?? 0;
  return {
    refuseIfReached(caller: string): void {
      if (usedBy(caller) < limit) return;
      const amount = `${limit.toLocaleString("en-US")} ${what}`;
      const wait = formatDuration(Math.max(MINUTE_MS, used.getRemainingTTL(caller)));
      throw new ApiError("too-many", `The limit is ${amount} a day. Try again in ${wait}.`);
    },
    add(caller: string, amount: number): void {
      used.set(caller, usedBy(caller) + amount);
    },
  };
}
