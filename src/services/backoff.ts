import type { Endpoint } from "@core/api/endpoint";
import { MINUTE_MS } from "@core/time";
import { proxy, ref } from "valtio";
import { useStore } from "./useStore";

/** Failures in a row before calls are held back, so that one lost request delays nothing. */
const FREE_FAILURES = 3;
const FIRST_WAIT_MS = 4000;
const LONGEST_WAIT_MS = 2 * MINUTE_MS;

/** An endpoint's run of failures. It ends with the next answer. */
interface Outage {
  error: Error;
  failures: number;
  waits: number;
  /** Set while a wait runs. */
  timer?: ReturnType<typeof setTimeout>;
  /** Whether a call is in flight to see if the endpoint is back. */
  isTrying: boolean;
}

/** The present outages, by endpoint path. */
const outages = proxy<Record<string, Outage | undefined>>({});
const retryListeners = new Set<(path: string) => void>();

/** Runs a call, or throws the endpoint's last error with no request while it is backing off. */
export async function withBackoff<Reply>(
  { path }: Endpoint,
  call: () => Promise<Reply>,
): Promise<Reply> {
  const outage = outages[path];
  if (!outage) return call();
  if (outage.failures >= FREE_FAILURES && (outage.timer || outage.isTrying)) throw outage.error;
  outage.isTrying = true;
  return call().finally(() => (outage.isTrying = false));
}

/**
 * Counts a failure and starts the next wait. Each wait is twice the last, less a random part of up
 * to half, so that phones do not all retry together.
 */
export function recordFailure({ path }: Endpoint, error: Error): void {
  const outage = (outages[path] ??= ref<Outage>({ error, failures: 0, waits: 0, isTrying: false }));
  outage.error = error;
  outage.failures++;
  if (outage.timer) return;
  const fullWaitMs = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** outage.waits++);
  outage.timer = setTimeout(
    () => {
      outage.timer = undefined;
      retryListeners.forEach((listener) => listener(path));
    },
    fullWaitMs * (1 - Math.random() / 2),
  );
}

/** Ends an endpoint's outage. Jobs that it held back run again. */
export function recordAnswer({ path }: Endpoint): void {
  const outage = outages[path];
  if (!outage) return;
  delete outages[path];
  // A wait that is still running tells the listeners when it ends.
  if (!outage.timer && outage.failures >= FREE_FAILURES)
    retryListeners.forEach((listener) => listener(path));
}

/** Lets the next call through at once, when the user asks. It applies to all endpoints by default. */
export function skipBackoff(endpoint?: Endpoint): void {
  for (const outage of endpoint ? [outages[endpoint.path]] : Object.values(outages)) {
    if (outage) outage.failures = Math.min(outage.failures, FREE_FAILURES - 1);
  }
}

/** Calls back whenever one of these endpoints has failed and is worth another try. */
export function watchRetries(endpoints: readonly Endpoint[], retry: () => void): () => void {
  const listener = (failed: string) => endpoints.some(({ path }) => path === failed) && retry();
  retryListeners.add(listener);
  return () => void retryListeners.delete(listener);
}

export function isFailing({ path }: Endpoint): boolean {
  return outages[path] !== undefined;
}

export function useIsFailing({ path }: Endpoint): boolean {
  return useStore(outages, (byPath) => byPath[path] !== undefined);
}
