import { observedAt, type Part } from "../../conditions";
import { type LayerId, LAYERS } from "../../ocean/layers";
import type { GridSample } from "../../ocean/sampling";
import type { DataOrigin } from "../../records";
import type { Evidence } from "./evidence";

/** Where each kind of data came from, and when. Call it after the facts have been read. */
export function evidenceOrigins({ samples, tides, marineReport }: Evidence): DataOrigin[] {
  const { alerts, zones, bar, buoys } = marineReport;
  return oldestOfEach([
    ...samples.flatMap(sampleOrigin),
    ...(tides ? [{ subject: "Tides", source: tides.source, time: tides.fetchedAt }] : []),
    ...partOrigin("Alerts", alerts),
    ...zones.flatMap(({ forecast }) =>
      partOrigin("Zone forecast", forecast, ({ issuedAt }) => issuedAt),
    ),
    ...partOrigin("Bar report", bar, ({ reportedAt }) => reportedAt),
    ...buoys.flatMap((buoy) => partOrigin("Buoy", buoy, ({ readings }) => observedAt(readings))),
  ]);
}

function sampleOrigin({ layerId, source, sourceTime }: GridSample): DataOrigin[] {
  if (source === null) return [];
  const time = LAYERS[layerId].kind === "static" ? null : sourceTime;
  return [{ subject: subjectOf(layerId), source, time }];
}

/**
 * A layer's name in the list of sources. A subsurface layer's own name has its depth in meters,
 * which may not be the user's unit.
 */
function subjectOf(layerId: LayerId): string {
  const { name, group, kind } = LAYERS[layerId];
  return group === "Temperature" && kind === "forecast" ? "Subsurface temperature" : name;
}

function partOrigin<Data>(
  subject: string,
  part: Part<Data> | null,
  writtenAt?: (data: Data) => number,
): DataOrigin[] {
  if (!part || part.status === "unavailable") return [];
  return [{ subject, source: part.source, time: writtenAt?.(part.data) ?? part.fetchedAt }];
}

function oldestOfEach(origins: readonly DataOrigin[]): DataOrigin[] {
  const oldest = new Map<string, DataOrigin>();
  for (const origin of origins) {
    const key = `${origin.subject}/${origin.source}`;
    if ((origin.time ?? 0) < (oldest.get(key)?.time ?? Infinity)) oldest.set(key, origin);
  }
  return [...oldest.values()];
}
