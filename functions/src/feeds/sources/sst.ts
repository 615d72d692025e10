import type { Bounds } from "@core/geo";
import { HOUR_MS } from "@core/time";
import type { RealFeed } from "../feed";
import type { Host } from "../http";
import { type MeasuredVariable, measureOf } from "../measure";
import { type GridSource, observationFeed } from "../observations";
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

/**
 * GOES scans every hour. Each scan that we keep stays in every phone's manifest for three days, so
 * we take only the newest, once in three hours.
 */
const NEWEST_SCAN = { isNewestOnly: true, periodMs: 3 * HOUR_MS };
/** In ACSPO's place we take earlier scans too, which see through other gaps in the cloud. */
const FALLBACK_SCANS = { periodMs: 6 * HOUR_MS };
/** ACSPO's newest day is 40 hours old just before the next is posted. */
const ACSPO_OVERDUE_MS = 44 * HOUR_MS;

/**
 * The sea temperature feed: ACSPO's daily pass, and GOES's scans as the region asks. It has
 * observations only, so under cloud there is a gap.
 */
export function sstFeed(settings: FeedSettings): RealFeed {
  const { hosts, datasets, region } = settings;
  const acspo = {
    id: "acspo",
    name: "NOAA ACSPO",
    list: dailyFiles({
      pattern: datasets.ACSPO,
      hour: 12,
      postedHour: 28,
      read: (path, bounds, time) => readAcspo(hosts.COASTWATCH_THREDDS, path, bounds, time),
    }),
  };
  const { goes, goesSst } = region.sources;
  if (!goes || !goesSst) return observationFeed({ layerId: "sst", sources: [acspo] });

  const scans = goesSources(settings)[goes];
  if (goesSst === "always")
    return observationFeed({ layerId: "sst", sources: [acspo, { ...scans, ...NEWEST_SCAN }] });
  const fallback = { source: { ...scans, ...FALLBACK_SCANS }, afterMs: ACSPO_OVERDUE_MS };
  return observationFeed({ layerId: "sst", sources: [acspo], fallback });
}

function goesSources({ hosts, datasets }: FeedSettings): Record<"west" | "east", GridSource> {
  return {
    west: {
      id: "goes-west-sst",
      name: "NOAA GOES-West",
      list: erddapPasses({
        ...CLEAR_SKY_SST,
        host: hosts.PFEG,
        dataset: datasets.GOES_SST,
        axes: { northFirst: true },
      }),
    },
    east: {
      id: "goes-east-sst",
      name: "NOAA GOES-East",
      list: erddapPasses({
        layerId: "sst",
        variable: "sst",
        impliedUnits: "degree_C",
        step: 0.02,
        host: hosts.AOML,
        dataset: datasets.GOES_EAST_SST,
        keepsFewDays: true,
      }),
    },
  };
}

async function readAcspo(host: Host, path: string, bounds: Bounds, time: number) {
  const file = threddsFile(host, path);
  const { rows, cols } = indexRanges(ACSPO_LATTICE, bounds);
  const variables = [CLEAR_SKY_SST.variable, CLEAR_SKY_SST.flag.variable];
  const selections = variables.map((name) => `${name}[0]${rows}${cols}`);
  const reply = await file.asText(selections, await file.attributes());
  return measureOf(reply, CLEAR_SKY_SST, bounds, time);
}
