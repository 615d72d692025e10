import { setTimeout as sleep } from "node:timers/promises";
import pRetry from "p-retry";
import { z } from "zod";
import { failedBy, FeedError, isHostFailure } from "./failure";
import { type Download, request } from "./request";

export { failedBy, FeedError, logFailure } from "./failure";

export interface HostOptions {
  /** The base address, to which each path is appended. */
  url: string;
  /** The time limit for each try, from the request to the last byte. */
  timeoutMs: number;
  /** How often a request is repeated after a temporary failure. */
  retries: number;
  /** The wait before the first retry; each later wait doubles. */
  retryMs: number;
  /** Above zero, requests to this host go one at a time, with this much rest between them. */
  pauseMs: number;
  /** How long a host that did not answer, or turned us away, is left alone. */
  backOffMs?: number;
  /** Ends every request, as when a run's time is up. */
  deadline?: AbortSignal;
}

/** A client for one feed server. Each method rejects with a `FeedError`. */
export interface Host {
  bytes(path: string, download: Download): Promise<Buffer>;
  text(path: string): Promise<string>;
  json<T>(path: string, schema: z.ZodType<T>): Promise<T>;
}

const PASSING_CAUSES = [
  "time-out",
  "unreachable",
  "rate-limited",
  "unavailable",
  "truncated",
] as const;

/** For each origin, a promise of the moment when its last request ended. */
const queues = new Map<string, Promise<number>>();

function inTurn<T>({ url, pauseMs, deadline }: HostOptions, send: () => Promise<T>): Promise<T> {
  if (pauseMs === 0 || deadline?.aborted) return send();
  const { origin } = new URL(url);
  const reply = Promise.resolve(queues.get(origin) ?? -Infinity)
    .then((endedAt) => sleep(Math.max(0, endedAt + pauseMs - performance.now())))
    .then(send);
  const ended = () => performance.now();
  queues.set(origin, reply.then(ended, ended));
  return reply;
}

function withRetries(url: string, download: Download, options: HostOptions): Promise<Buffer> {
  return pRetry(() => inTurn(options, () => request(url, download, options)), {
    retries: options.retries,
    minTimeout: options.retryMs,
    // With `shouldRetry`, p-retry 6 rejects at once but goes on sending the requests.
    onFailedAttempt(error) {
      if (options.deadline?.aborted || !failedBy(error, ...PASSING_CAUSES)) throw error;
    },
  });
}

export function openHost(options: HostOptions): Host {
  const { url, backOffMs = 0 } = options;
  let refusal: { error: unknown; until: number } | undefined;

  const bytes: Host["bytes"] = async (path, download) => {
    if (refusal && performance.now() < refusal.until) throw refusal.error;
    try {
      return await withRetries(url + path, download, options);
    } catch (error) {
      if (isHostFailure(error)) refusal = { error, until: performance.now() + backOffMs };
      throw error;
    }
  };
  const text: Host["text"] = async (path) => (await bytes(path, { format: "text" })).toString();

  return {
    bytes,
    text,
    json: async (path, schema) => conform(schema, parseJson(await text(path), path), path),
  };
}

function parseJson(text: string, path: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FeedError("wrong-format", `${path} is not JSON`);
  }
}

/** Checks that a parsed reply still has the shape that we rely on. */
export function conform<T>(schema: z.ZodType<T>, reply: unknown, what: string): T {
  const { data, error } = schema.safeParse(reply);
  if (error) throw new FeedError("changed-contract", `${what}: ${z.prettifyError(error)}`);
  return data;
}
