import { z } from "zod";
import { type HostOptions, type OpenHost, openHost } from "./http";

/** Opens a host with its defaults, under whatever the deployment's settings override. */
export function configuredHost(name: string, defaults: HostOptions): OpenHost {
  const waitScale = override("FEED_WAIT_SCALE", z.coerce.number().nonnegative()) ?? 1;
  return openHost({
    ...defaults,
    url: override(`FEED_${name}_URL`, z.url())?.replace(/\/$/, "") ?? defaults.url,
    timeoutMs: override("FEED_TIMEOUT_MS", z.coerce.number().positive()) ?? defaults.timeoutMs,
    retryMs: defaults.retryMs * waitScale,
    pauseMs: defaults.pauseMs * waitScale,
    backOffMs: (defaults.backOffMs ?? 0) * waitScale,
  });
}

export function configuredDataset(name: string, defaultId: string): string {
  return override(`FEED_${name}_DATASET`, z.string()) ?? defaultId;
}

function override<T>(setting: string, schema: z.ZodType<T>): T | undefined {
  const text = process.env[setting]?.trim();
  if (!text) return undefined;
  const { data, error } = schema.safeParse(text);
  if (error) throw new Error(`The setting ${setting} is wrong. ${error.issues[0].message}.`);
  return data;
}
