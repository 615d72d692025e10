import { coarsenToPeaks } from "../coarsening";
import type { RealFeed } from "../feed";
import { downloadFiltered } from "../servers/nomads";
import type { FeedSettings } from "../settings";
import { shareCrops } from "../sharing";
import { gfsFeed, type GfsModel, gfsOutlookFeed } from "./gfs";

/**
 * The GRIB fields of one wave train: height in meters, period in seconds and the direction that the
 * waves come from.
 */
const train = (numbers: Record<string, number>, level?: number) =>
  Object.entries(numbers).map(([name, number]) => ({ name, parameter: `10.0.${number}`, level }));

const TOTAL_SEA = train({ HTSGW: 3, PERPW: 11, DIRPW: 10 });
const WIND_WAVES = train({ WVHGT: 5, WVPER: 6, WVDIR: 4 });
const PRIMARY_SWELL = train({ SWELL: 8, SWPER: 9, SWDIR: 7 }, 1);

export function wavesFeed(settings: FeedSettings): RealFeed {
  return gfsFeed("waves", {
    ...waveModel(settings, [...TOTAL_SEA, ...WIND_WAVES, ...PRIMARY_SWELL]),
    toLayers: (grids) => ({
      waves: grids.slice(0, 3),
      windWaves: grids.slice(3, 6),
      swell: grids.slice(6),
    }),
  });
}

export function waveOutlookFeed(settings: FeedSettings): RealFeed {
  return gfsOutlookFeed("waveOutlook", {
    ...waveModel(settings, TOTAL_SEA),
    toLayers: (grids) => ({ waveOutlook: coarsenToPeaks(grids, (height) => height) }),
  });
}

/** The wave model on the region's own grid. */
function waveModel(settings: FeedSettings, fields: typeof TOTAL_SEA): Omit<GfsModel, "toLayers"> {
  const { hosts, datasets, region, regions, share } = settings;
  const grid = region.sources.waves;
  const id = `waves-${grid.split(".")[0]}`;
  // The global grid has too many sea points for the JPEG 2000 codec, and the filter repacks it.
  const isGlobal = grid === "global.0p25";
  const switches = ["all_lev", ...fields.map(({ name }) => `var_${name}`)];
  return {
    name: "NOAA GFS-Wave",
    pattern: datasets.GFS_WAVE.replace("{grid}", grid),
    step: isGlobal ? 1 / 4 : 1 / 6,
    fields,
    downloads: isGlobal
      ? { [id]: (path, areas) => downloadFiltered(hosts.NOMADS_WAVE_FILTER, path, areas, switches) }
      : {
          [id]: (path) => hosts.GFS_BUCKET.bytes(`/${path}`, { format: "GRIB" }),
          [`${id}-nomads`]: (path) => hosts.NOMADS.bytes(`/${path}`, { format: "GRIB" }),
        },
    isFiltered: isGlobal,
    cropOf: shareCrops(
      share,
      regions.filter(({ sources }) => sources.waves === grid),
    ),
  };
}
