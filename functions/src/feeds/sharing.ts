import type { Bounds } from "@core/geo";
import type { Region } from "@core/geo/regions";
import { isEqual } from "es-toolkit/predicate";
import { failedBy } from "./failure";
import type { Host } from "./http";

/** Reads something once in a run. Every region that asks gets the same answer, or failure. */
export type Share = <T>(key: string, read: () => Promise<T>) => Promise<T>;

export function shareReads(): Share {
  const reads = new Map<string, Promise<unknown>>();
  return <T>(key: string, read: () => Promise<T>) => {
    const earlier = reads.get(key) as Promise<T> | undefined;
    // A time-out may have been only the deadline of the region that asked before.
    const answer =
      earlier?.catch((error) => (failedBy(error, "time-out") ? read() : Promise.reject(error))) ??
      read();
    reads.set(key, answer);
    return answer;
  };
}

/** A host that is asked only once for each list, index or catalog. */
export function shareLists(share: Share, name: string, host: Host): Host {
  return {
    bytes: host.bytes,
    text: (path) => share(name + path, () => host.text(path)),
    json: (path, schema) => share(name + path, () => host.json(path, schema)),
  };
}

/**
 * Shares files that cover several regions and are too large to keep. `read` decodes a file once and
 * returns a crop for each area, and only those are kept.
 */
export function shareCrops(share: Share, covered: readonly Region[]) {
  const areas = covered.map(({ bounds }) => bounds);
  return async <T>(key: string, bounds: Bounds, read: (areas: Bounds[]) => Promise<T[]>) => {
    const place = areas.findIndex((area) => isEqual(area, bounds));
    return place < 0 ? (await read([bounds]))[0] : (await share(key, () => read(areas)))[place];
  };
}
