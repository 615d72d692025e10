import type { Bounds } from "@core/geo";
import { HOUR_MS } from "@core/time";
import type { RealFeed } from "../feed";
import type { Host } from "../http";
import { type MeasuredVariable, measureOf } from "../measure";
import { observationFeed } from "../observations";
import { dailyFiles } from "../servers/dailyFiles";
import { erddapPasses } from "../servers/erddap";
import { indexRanges, type SourceAxes, threddsFile } from "../servers/opendap";
import type { FeedSettings } from "../settings";

const CLEAR_SKY_QUALITY = 5;

const CLEAR_SKY_SST = {
  layerId: "sst",
  variable: "sea_surface_temperature",
  step: 0.02,
  flag: { variable: "quality_level", isGood: (quality) => quality === CLEAR_SKY_QUALITY },
} satisfies MeasuredVariable;

const ACSPO_LATTICE: SourceAxes = {
  firstLat: 89.99,
  firstLon: -179.99,
  latStep: -0.02,
  lonStep: 0.02,
};

/** The sea temperature feed. It has observed passes only, so under cloud there is a gap. */
export function sstFeed({ hosts, datasets }: FeedSettings): RealFeed {
  const acspo = {
    id: "acspo",
    name: "NOAA ACSPO",
    list: dailyFiles({
      pattern: datasets.ACSPO,
      hour: 12,
      postedAfter: 16,
      read: (path, bounds, time) => readAcspo(hosts.COASTWATCH_THREDDS, path, bounds, time),
    }),
  };
  const goesWest = {
    id: "goes-sst",
    name: "NOAA GOES-West",
    periodMs: 6 * HOUR_MS,
    list: erddapPasses({
      ...CLEAR_SKY_SST,
      host: hosts.PFEG,
      dataset: datasets.GOES_SST,
      axes: { northFirst: true },
    }),
  };
  // ACSPO's newest day is 40 hours old just before the next is posted.
  const fallback = { source: goesWest, afterMs: 44 * HOUR_MS };
  return observationFeed({ layerId: "sst", sources: [acspo], fallback });
}

async function readAcspo(host: Host, path: string, bounds: Bounds, time: number) {
  const file = threddsFile(host, path);
  const { rows, cols } = indexRanges(ACSPO_LATTICE, bounds);
  const variables = [CLEAR_SKY_SST.variable, CLEAR_SKY_SST.flag.variable];
  const selections = variables.map((name) => `${name}[0]${rows}${cols}`);
  const reply = await file.asText(selections, await file.attributes());
  return measureOf(reply, CLEAR_SKY_SST, bounds, time);
}
