import type { Grid } from "@core/geo/grid";
import { coarsenToPeaks } from "../coarsening";
import { FeedError } from "../failure";
import type { RealFeed } from "../feed";
import type { Host } from "../http";
import { downloadFiltered } from "../servers/nomads";
import type { FeedSettings } from "../settings";
import { shareCrops } from "../sharing";
import { inLayerUnits } from "../units";
import { gfsFeed, type GfsModel, gfsOutlookFeed } from "./gfs";

/** The layer's bands, as an index and as a GRIB record name them. */
const FIELDS = [
  { name: "UGRD", surface: "10 m above ground", parameter: "0.2.2", level: 10 },
  { name: "VGRD", surface: "10 m above ground", parameter: "0.2.3", level: 10 },
  { name: "GUST", surface: "surface", parameter: "0.2.22" },
];

const FILTER_SWITCHES = FIELDS.flatMap(({ name, surface }) => [
  `var_${name}`,
  `lev_${surface.replaceAll(" ", "_")}`,
]);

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

function windModel({ hosts, datasets, regions, share }: FeedSettings): GfsModel {
  return {
    name: "NOAA GFS",
    pattern: datasets.GFS,
    step: 0.25,
    fields: FIELDS,
    toLayers: (grids) => ({ wind: grids.map(inKnots) }),
    downloads: {
      gfs: (path) => downloadByRange(hosts.GFS_BUCKET, path),
      "gfs-nomads": (path, areas) =>
        downloadFiltered(hosts.NOMADS_FILTER, path, areas, FILTER_SWITCHES),
    },
    cropOf: shareCrops(share, regions),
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
