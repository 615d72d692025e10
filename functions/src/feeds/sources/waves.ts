import { coarsenToPeaks } from "../coarsening";
import type { RealFeed } from "../feed";
import type { FeedSettings } from "../settings";
import { gfsFeed, type GfsModel, gfsOutlookFeed } from "./gfs";

/**
 * The GRIB fields of one wave train: height in meters, period in seconds and the direction that the
 * waves come from.
 */
const train = (numbers: number[], level?: number) =>
  numbers.map((number) => ({ parameter: `10.0.${number}`, level }));

const TOTAL_SEA = train([3, 11, 10]);
const WIND_WAVES = train([5, 6, 4]);
const PRIMARY_SWELL = train([8, 9, 7], 1);

export function wavesFeed(settings: FeedSettings): RealFeed {
  return gfsFeed("waves", waveModel(settings));
}

export function waveOutlookFeed(settings: FeedSettings): RealFeed {
  return gfsOutlookFeed("waveOutlook", {
    ...waveModel(settings),
    fields: TOTAL_SEA,
    toLayers: (grids) => ({ waveOutlook: coarsenToPeaks(grids, (height) => height) }),
  });
}

function waveModel({ hosts, datasets }: FeedSettings): GfsModel {
  return {
    name: "NOAA GFS-Wave",
    pattern: datasets.GFS_WAVE,
    step: 1 / 6,
    fields: [...TOTAL_SEA, ...WIND_WAVES, ...PRIMARY_SWELL],
    toLayers: (grids) => ({
      waves: grids.slice(0, 3),
      windWaves: grids.slice(3, 6),
      swell: grids.slice(6),
    }),
    downloads: {
      "gfs-wave": (path) => hosts.GFS_BUCKET.bytes(`/${path}`, { format: "GRIB" }),
      "gfs-wave-nomads": (path) => hosts.NOMADS.bytes(`/${path}`, { format: "GRIB" }),
    },
  };
}
