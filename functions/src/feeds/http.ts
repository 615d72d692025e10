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
}

/** A client for one feed server. Each method rejects with a `FeedError`. */
export interface Host {
  bytes(path: string, download: Download): Promise<Buffer>;
  text(path: string): Promise<string>;
  json<T>(path: string, schema: z.ZodType<T>): Promise<T>;
}

export interface OpenHost extends Host {
  /** A client of the same host whose requests end at a deadline. */
  until(deadline?: AbortSignal): Host;
}

type Sending = HostOptions & { deadline?: AbortSignal };

const PASSING_CAUSES = [
  "time-out",
  "unreachable",
  "rate-limited",
  "unavailable",
  "truncated",
] as const;

/** For each origin, a promise of the moment when its last request ended. */
const queues = new Map<string, Promise<number>>();

function inTurn<T>({ url, pauseMs, deadline }: Sending, send: () => Promise<T>): Promise<T> {
  if (pauseMs === 0 || deadline?.aborted) return send();
  const { origin } = new URL(url);
  const rest = (endedAt: number) =>
    sleep(Math.max(0, endedAt + pauseMs - performance.now()), null, { signal: deadline });
  // After a rest that the deadline cut short, `send` fails without reaching the host.
  const reply = Promise.resolve(queues.get(origin) ?? -Infinity)
    .then(rest)
    .then(send, send);
  const ended = () => performance.now();
  queues.set(origin, reply.then(ended, ended));
  return reply;
}

function withRetries(url: string, download: Download, options: Sending): Promise<Buffer> {
  return pRetry(() => inTurn(options, () => request(url, download, options)), {
    retries: options.retries,
    minTimeout: options.retryMs,
    // With `shouldRetry`, p-retry 6 rejects at once but goes on sending the requests.
    onFailedAttempt(error) {
      if (options.deadline?.aborted || !failedBy(error, ...PASSING_CAUSES)) throw error;
    },
  });
}

export function openHost(options: HostOptions): OpenHost {
  const { url, timeoutMs, backOffMs = 0 } = options;
  let refusal: { error: unknown; until: number } | undefined;
  let lastEndedAt = 0;
  /** How long requests have waited in vain for their deadlines since the host last answered. */
  let silentMs = 0;

  async function send(path: string, download: Download, deadline?: AbortSignal) {
    const askedAt = performance.now();
    if (refusal && askedAt < refusal.until) throw refusal.error;
    try {
      const reply = await withRetries(url + path, download, { ...options, deadline });
      silentMs = 0;
      return reply;
    } catch (error) {
      // One deadline says nothing about the host, but a host that hangs must not use up them all.
      if (deadline?.aborted) silentMs += performance.now() - Math.max(askedAt, lastEndedAt);
      if (deadline?.aborted ? silentMs >= timeoutMs : isHostFailure(error))
        refusal = { error, until: performance.now() + backOffMs };
      throw error;
    } finally {
      lastEndedAt = performance.now();
    }
  }

  function until(deadline?: AbortSignal): Host {
    const text = async (path: string) => String(await send(path, { format: "text" }, deadline));
    return {
      bytes: (path, download) => send(path, download, deadline),
      text,
      json: async (path, schema) => conform(schema, parseJson(await text(path), path), path),
    };
  }
  return { ...until(), until };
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
