import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { DAY_MS } from "@core/time";
import { z } from "zod";
import { failedBy } from "../failure";
import { openNetcdf } from "../formats/netcdf3";
import type { Host } from "../http";
import { type MeasuredVariable, measureOf } from "../measure";
import type { GridSource } from "../observations";
import { fillPattern } from "./paths";
import { readInStrips } from "./strips";

export interface ErddapDataset extends MeasuredVariable {
  host: Host;
  dataset: string;
  /** How its axes run, which a request has to follow. */
  axes?: { hasAltitude?: boolean; northFirst?: boolean; eastOnly?: boolean };
  /** The centers of its outer cells, if it is not global. ERDDAP refuses a box that passes them. */
  extent?: Bounds;
  /** Whether all its times are listed, since ERDDAP refuses a list that starts before the first. */
  keepsFewDays?: boolean;
}

/** How far back a list of times starts. ERDDAP refuses a list that starts after its last time. */
const LIST_REACH_MS = 14 * DAY_MS;

const timesSchema = z.object({ table: z.object({ rows: z.array(z.tuple([z.iso.datetime()])) }) });

export function erddapPasses(source: ErddapDataset): GridSource["list"] {
  const { host, dataset, keepsFewDays } = source;
  return async ({ end }) => {
    const since = fillPattern("{yyyy}-{MM}-{dd}", end - LIST_REACH_MS);
    const times = keepsFewDays ? "time" : `time[(${since}):1:(last)]`;
    const path = encodeURI(`/griddap/${dataset}.json?${times}`);
    const { table } = await host.json(path, timesSchema);
    return table.rows.map(([stamp]) => ({
      key: `${dataset} ${stamp}`,
      time: Date.parse(stamp),
      read: (bounds) =>
        readErddap(source, bounds, stamp).catch((error) => {
          if (!failedBy(error, "unavailable", "too-large")) throw error;
          return readInStrips(bounds, (strip) => readErddap(source, strip, stamp));
        }),
    }));
  };
}

/** Downloads one grid from ERDDAP. A dataset with no time axis takes no time stamp. */
export async function readErddap(
  source: ErddapDataset,
  bounds: Bounds,
  stamp?: string,
): Promise<Grid> {
  const { host, dataset, variable, flag, axes = {}, extent = bounds } = source;
  const lats = [Math.max(bounds.south, extent.south), Math.min(bounds.north, extent.north)];
  if (axes.northFirst) lats.reverse();
  const lons = [Math.max(bounds.west, extent.west), Math.min(bounds.east, extent.east)].map(
    (lon) => (axes.eastOnly ? (lon + 360) % 360 : lon),
  );
  const box = [
    stamp ? `[(${stamp})]` : "",
    axes.hasAltitude ? "[(0.0)]" : "",
    ...[lats, lons].map(([from, to]) => `[(${from}):(${to})]`),
  ].join("");
  const query = [variable, ...(flag ? [flag.variable] : [])].map((name) => name + box);

  const path = encodeURI(`/griddap/${dataset}.nc?${query}`);
  const reply = openNetcdf(await host.bytes(path, { format: "NetCDF-3" }));
  return measureOf(reply, source, bounds, stamp ? Date.parse(stamp) : undefined);
}
