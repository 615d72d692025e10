import type { Bounds } from "@core/geo";
import type { Span } from "@core/time";
import { mapValues } from "es-toolkit/object";
import { failedBy, FeedError } from "../failure";
import type { Dataset } from "../formats/dataset";
import { openNetcdf } from "../formats/netcdf3";
import type { Host } from "../http";
import { fillPattern } from "./paths";

interface Subset {
  variables: string[];
  bounds: Bounds;
  span: Span;
  /** One level, in meters. With none, every level is sent. */
  depth?: number;
}

const STAMP = "{yyyy}-{MM}-{dd}T{HH}:{mm}:00Z";

/**
 * Downloads part of a dataset from a THREDDS subset service (NCSS). The reply has only the steps
 * that exist, and does not say that others are missing.
 */
export async function readSubset(host: Host, path: string, subset: Subset): Promise<Dataset> {
  const { variables, bounds, span, depth } = subset;
  const query = new URLSearchParams({
    ...mapValues(bounds, String),
    time_start: fillPattern(STAMP, span.start),
    time_end: fillPattern(STAMP, span.end),
    accept: "netcdf",
  });
  if (depth !== undefined) query.set("vertCoord", String(depth));
  for (const name of variables) query.append("var", name);
  try {
    return openNetcdf(await host.bytes(`/${path}?${query}`, { format: "NetCDF-3" }));
  } catch (error) {
    if (failedBy(error, "bad-request") && String(error).includes("does not intersect actual time"))
      throw new FeedError("not-found", `${path} does not reach ${query.get("time_start")}`);
    throw error;
  }
}
