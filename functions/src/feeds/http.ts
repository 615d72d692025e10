import { setTimeout as sleep } from "node:timers/promises";
import pRetry from "p-retry";
import { z } from "zod";
import { failedBy, FeedError } from "./failure";
import { type Download, request } from "./request";

export { failedBy, FeedError, logFailure } from "./failure";

export interface HostOptions {
  /** What every path is appended to. */
  url: string;
  /** For each try, from the request to the last byte. */
  timeoutMs: number;
  /** Tries after the first, when the failure may pass. */
  retries: number;
  /** The wait before the first retry; each later wait doubles. */
  retryMs: number;
  /** Above zero, requests to this host go one at a time, with this much rest between them. */
  pauseMs: number;
  /** Ends every request, as when a run's time is up. */
  deadline?: AbortSignal;
}

/** Each method rejects with a `FeedError`. */
export interface Host {
  bytes(path: string, download: Download): Promise<Buffer>;
  text(path: string): Promise<string>;
  json<T>(path: string, schema: z.ZodType<T>): Promise<T>;
}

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

export function openHost(options: HostOptions): Host {
  const { url, retries, retryMs, deadline } = options;
  const mayPass = (error: unknown) =>
    !deadline?.aborted &&
    failedBy(error, "time-out", "unreachable", "rate-limited", "unavailable", "truncated");

  const bytes: Host["bytes"] = (path, download) =>
    pRetry(() => inTurn(options, () => request(url + path, download, options)), {
      retries,
      minTimeout: retryMs,
      // With `shouldRetry`, p-retry 6 rejects at once but goes on sending the requests.
      onFailedAttempt(error) {
        if (!mayPass(error)) throw error;
      },
    });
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
