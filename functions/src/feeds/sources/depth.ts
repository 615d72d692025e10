import type { Bounds } from "@core/geo";
import { LAYERS } from "@core/ocean/layers";
import type { RealFeed } from "../feed";
import { mapGrid } from "../formats/plane";
import { type GridSource, observationFeed } from "../observations";
import { expectFewZeros, expectVaried } from "../plausibility";
import { type ErddapDataset, readErddap } from "../servers/erddap";
import { readInStrips } from "../servers/strips";
import type { FeedSettings } from "../settings";

const EDITION_TIME = Date.UTC(2022, 0);
const SHALLOWEST_M = LAYERS.depth.bands[0].min;

/**
 * The seabed depth feed. It is fetched once per region, and again only if the dataset setting
 * changes.
 */
export function depthFeed({ hosts, datasets }: FeedSettings): RealFeed {
  const relief = {
    layerId: "depth",
    variable: "z",
    // PFEG names no unit. ETOPO is published in meters.
    impliedUnits: "m",
    step: 1 / 240,
    dataset: datasets.ETOPO,
  } as const;
  const mirror = { ...relief, host: hosts.OCEANWATCH, axes: { eastOnly: true } };
  return observationFeed({
    layerId: "depth",
    reachMs: Infinity,
    sources: [etopo("etopo", { ...relief, host: hosts.PFEG })],
    fallback: { source: etopo("etopo-oceanwatch", mirror), afterMs: Infinity },
  });
}

function etopo(id: string, relief: ErddapDataset): GridSource {
  // A blank strip would pass for land once it is joined to the others, and be kept for good.
  async function readStrip(strip: Bounds) {
    const elevations = await readErddap(relief, strip);
    expectVaried(elevations, "depth");
    expectFewZeros(elevations, "depth");
    return elevations;
  }
  async function read(bounds: Bounds) {
    const elevations = await readInStrips(bounds, readStrip);
    return mapGrid(elevations, (elevation) => (-elevation >= SHALLOWEST_M ? -elevation : NaN));
  }
  return {
    id,
    name: "NOAA ETOPO",
    list: async () => [{ key: relief.dataset, time: EDITION_TIME, read }],
  };
}
