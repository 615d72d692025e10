import type { LatLon } from "../../geo";
import { type Region, regionAt } from "../../geo/regions";
import type { LayerId } from "./catalog";

/**
 * Why a layer never has anything at a place: it lies outside every region, in one that this
 * deployment does not serve, or in one that the layer's source does not reach. Unlike a gap under
 * cloud, waiting does not end it.
 */
export type Absence = { cause: "outside" } | { cause: "unserved" | "unreached"; region: Region };

/** The ids of the regions that a deployment serves. Null until the phone has been told. */
export type ServedIds = readonly string[] | null;

/** Whether any of a layer's sources reaches a region. */
export function layerReaches(layerId: LayerId, { sources }: Region): boolean {
  if (layerId === "lightning") return sources.hasLightning;
  return layerId !== "radar" || sources.radar !== null;
}

/** Why a layer never has anything at a point. Null where it can have data. */
export function absenceAt(layerId: LayerId, point: LatLon, servedIds: ServedIds): Absence | null {
  const region = regionAt(point);
  if (!region) return { cause: "outside" };
  if (servedIds && !servedIds.includes(region.id)) return { cause: "unserved", region };
  return layerReaches(layerId, region) ? null : { cause: "unreached", region };
}

export interface AbsenceWords {
  /** A few words, to stand beside the layer's name. */
  label: string;
  /** A whole sentence, which needs nothing beside it. */
  sentence: string;
}

export function describeAbsence(layerId: LayerId, absence: Absence): AbsenceWords {
  if (absence.cause === "outside")
    return { label: "Outside coverage", sentence: "Blueseam does not cover these waters." };
  const here = `here (${absence.region.name})`;
  if (absence.cause === "unserved")
    return { label: "Region not served", sentence: `Blueseam serves no ocean data ${here}.` };
  return layerId === "lightning"
    ? { label: "Not watched here", sentence: `No satellite watches for lightning ${here}.` }
    : { label: "Out of range", sentence: `NOAA’s radar does not reach ${here}.` };
}
