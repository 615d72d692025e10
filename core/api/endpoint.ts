import type { z } from "zod";

/** One call from the app to the server, declared once for both. */
export interface Endpoint<
  Request extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  /** A GET takes its request from the query string, a POST from a JSON body. */
  method: "GET" | "POST";
  /** The function that the app calls. Tiles have their own, so that they never wait behind a plan. */
  servedBy: "api" | "tiles";
  path: `/${string}`;
  /**
   * "anyone" admits guests, "account" needs an ID token that has not been revoked, and "service" is
   * called by another company's server, whose signature the handler checks.
   */
  access: "anyone" | "account" | "service";
  request: Request;
  reply: Reply;
  replyType: "json" | "bytes";
  maxRequestBytes: number;
  /** The rate limit: per account, or per address for guests. */
  callsPerMinute: number;
  /** How long the app waits before it treats the connection as dead. */
  timeoutMs: number;
}

const DEFAULTS = {
  method: "POST",
  servedBy: "api",
  replyType: "json",
  maxRequestBytes: 16_384,
  callsPerMinute: 120,
  timeoutMs: 15_000,
} as const;

/**
 * The size limit of a GET. It is under Node's own limit on headers, which refuses without naming a
 * cause.
 */
const MAX_QUERY_BYTES = 8192;

type Defaulted = keyof typeof DEFAULTS;

export function defineEndpoint<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Omit<Endpoint<Request, Reply>, Defaulted> & Partial<Pick<Endpoint, Defaulted>>,
): Endpoint<Request, Reply> {
  const forGet = endpoint.method === "GET" && { maxRequestBytes: MAX_QUERY_BYTES };
  return { ...DEFAULTS, ...forGet, ...endpoint };
}
