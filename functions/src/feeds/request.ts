import { type FailureCause, FeedError } from "./failure";

const MAX_REPLY_BYTES = 48 * 2 ** 20;
const MAX_REDIRECTS = 3;
const LOGIN_ADDRESS = /login|oauth|urs\.earthdata/i;

/** How a reply of each format begins. Text is anything but a web page. */
const OPENINGS = {
  "NetCDF-3": /^CDF/,
  "NetCDF-4": /^\x89HDF/,
  GRIB: /^GRIB/,
  gzip: /^\x1f\x8b/,
  OPeNDAP: /^(Dataset|Attributes) \{/,
  text: /^(?!\s*(<\?xml[^>]*>\s*)?<(!doctype html|html|head|body))/i,
};

const CAUSE_OF_STATUS: Record<number, FailureCause> = {
  401: "login-required",
  403: "forbidden",
  404: "not-found",
  408: "time-out",
  429: "rate-limited",
};

export interface Download {
  format: keyof typeof OPENINGS;
  /** The first byte and the last; with no last, to the end of the file. */
  range?: { first: number; last?: number };
}

/** Makes one try at a download. Every failure is a `FeedError` with a named cause. */
export async function request(
  url: string,
  download: Download,
  { timeoutMs, deadline }: { timeoutMs: number; deadline?: AbortSignal },
): Promise<Buffer> {
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), timeoutMs);
  const signal = deadline ? AbortSignal.any([stop.signal, deadline]) : stop.signal;
  try {
    const response = await follow(new URL(url), { headers: headersFor(download), signal });
    return await accept(response, download);
  } catch (error) {
    if (signal.aborted) throw new FeedError("time-out", `no whole reply in time from ${url}`);
    if (error instanceof FeedError) throw new FeedError(error.cause, `${error.detail} from ${url}`);
    throw new FeedError("unreachable", `${(error as Error).cause ?? error} from ${url}`);
  } finally {
    clearTimeout(timer);
    // Frees the connection of a reply that was refused unread.
    stop.abort();
  }
}

function headersFor({ range }: Download): Record<string, string> {
  const contact = process.env.FEED_CONTACT?.trim();
  return {
    "User-Agent": contact ? `Blueseam (${contact})` : "Blueseam",
    ...(range && { Range: `bytes=${range.first}-${range.last ?? ""}` }),
  };
}

/** Follows redirects within a host, so that no request reaches one that the settings do not name. */
async function follow(url: URL, init: RequestInit, redirects = 0): Promise<Response> {
  const response = await fetch(url, { ...init, redirect: "manual" });
  const location = response.headers.get("location");
  if (response.ok || !location) return response;

  const next = new URL(location, url);
  const place = next.origin + next.pathname;
  if (LOGIN_ADDRESS.test(place)) throw new FeedError("login-required", `sent to ${place}`);
  if (next.origin !== url.origin || redirects === MAX_REDIRECTS)
    throw new FeedError("redirected", `sent to ${place}`);
  return follow(next, init, redirects + 1);
}

async function accept(response: Response, { format, range }: Download): Promise<Buffer> {
  const { ok, status } = response;
  if (ok && range && status !== 206)
    throw new FeedError("wrong-format", "a whole reply in place of a byte range");

  const body = await readBody(response);
  const opening = body.toString("latin1", 0, 300);
  const excerpt = JSON.stringify(opening.replace(/[^!-~]+/g, " ").trim());
  if (!ok) {
    const cause = CAUSE_OF_STATUS[status] ?? (status >= 500 ? "unavailable" : "bad-request");
    throw new FeedError(cause, `HTTP ${status} ${excerpt}`);
  }
  if (!OPENINGS[format].test(opening))
    throw new FeedError("wrong-format", `${excerpt} in place of ${format}`);
  return body;
}

async function readBody({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of body ?? []) {
      size += chunk.length;
      if (size > MAX_REPLY_BYTES) break;
      chunks.push(chunk);
    }
  } catch {
    throw new FeedError("truncated", `only ${size} bytes`);
  }
  if (size > MAX_REPLY_BYTES) throw new FeedError("too-large", `over ${MAX_REPLY_BYTES} bytes`);
  return Buffer.concat(chunks);
}
