import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { posix } from "node:path";
import { coarsenToPeaks } from "../coarsening";
import { FeedError } from "../failure";
import type { RealFeed } from "../feed";
import type { Host } from "../http";
import type { FeedSettings } from "../settings";
import { inLayerUnits } from "../units";
import { gfsFeed, type GfsModel, gfsOutlookFeed } from "./gfs";

/** The layer's bands, as an index and as a GRIB record name them. */
const FIELDS = [
  { name: "UGRD", surface: "10 m above ground", parameter: "0.2.2", level: 10 },
  { name: "VGRD", surface: "10 m above ground", parameter: "0.2.3", level: 10 },
  { name: "GUST", surface: "surface", parameter: "0.2.22" },
];

const inKnots = (grid: Grid) => inLayerUnits("wind", { grid, units: "m/s" });

export function windFeed(settings: FeedSettings): RealFeed {
  return gfsFeed("wind", windModel(settings));
}

export function windOutlookFeed(settings: FeedSettings): RealFeed {
  return gfsOutlookFeed("windOutlook", {
    ...windModel(settings),
    toLayers: (grids) => ({ windOutlook: coarsenToPeaks(grids.map(inKnots), Math.hypot) }),
  });
}

function windModel({ hosts, datasets }: FeedSettings): GfsModel {
  return {
    name: "NOAA GFS",
    pattern: datasets.GFS,
    step: 0.25,
    fields: FIELDS,
    toLayers: (grids) => ({ wind: grids.map(inKnots) }),
    downloads: {
      gfs: (path) => downloadByRange(hosts.GFS_BUCKET, path),
      "gfs-nomads": (path, area) => downloadFiltered(hosts.NOMADS_FILTER, path, area),
    },
  };
}

/** Downloads only our three records from a step's 500 MB file, by the offsets in its index. */
async function downloadByRange(host: Host, path: string): Promise<Buffer> {
  const index = await host.text(`/${path}.idx`);
  const entries = index.trim().split("\n").map(entryOf);
  const ranges = FIELDS.map(({ name, surface }) => {
    const at = entries.findIndex((entry) => entry.name === name && entry.surface === surface);
    if (at < 0) throw new FeedError("changed-contract", `${path}.idx lists no ${name}`);
    const next = entries.at(at + 1);
    return { first: entries[at].offset, last: next && next.offset - 1 };
  });
  const records = ranges.map((range) => host.bytes(`/${path}`, { format: "GRIB", range }));
  return Buffer.concat(await Promise.all(records));
}

/**
 * Parses an index line, such as "588:418940693:d=2026122212:UGRD:10 m above ground:6 hour fcst:".
 */
function entryOf(line: string) {
  const [, offset, , name, surface] = line.split(":");
  return { offset: Number(offset), name, surface };
}

function downloadFiltered(host: Host, path: string, area: Bounds): Promise<Buffer> {
  const query = new URLSearchParams({
    dir: `/${posix.dirname(path)}`,
    file: posix.basename(path),
    subregion: "",
    toplat: String(area.north),
    bottomlat: String(area.south),
    leftlon: String((area.west + 360) % 360),
    rightlon: String((area.east + 360) % 360),
  });
  for (const { name, surface } of FIELDS) {
    query.set(`var_${name}`, "on");
    query.set(`lev_${surface.replaceAll(" ", "_")}`, "on");
  }
  return host.bytes(`?${query}`, { format: "GRIB" });
}
