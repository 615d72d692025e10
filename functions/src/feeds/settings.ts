import type { Region } from "@core/geo/regions";
import { MINUTE_MS } from "@core/time";
import { keysOf, tabulate } from "@core/util/collections";
import type { Host } from "./http";
import { configuredDataset, configuredHost } from "./overrides";
import { type Share, shareLists, shareReads } from "./sharing";

const bucket = (name: string) => ({
  url: `https://${name}.s3.amazonaws.com`,
  pauseMs: 0,
  timeoutMs: 20_000,
  retryMs: 1000,
});
const server = (url: string, pauseMs: number) => ({
  url,
  pauseMs,
  timeoutMs: 90_000,
  retryMs: 5000,
});
/**
 * Host options that pace requests. CoastWatch has answered 429 to twelve requests a minute, and not
 * to fewer than ten.
 */
const coastWatch = (url: string) => server(url, 6500);

export const HOSTS = {
  COASTWATCH: coastWatch("https://coastwatch.noaa.gov/erddap"),
  COASTWATCH_THREDDS: coastWatch("https://coastwatch.noaa.gov/thredds"),
  PFEG: coastWatch("https://coastwatch.pfeg.noaa.gov/erddap"),
  OCEANWATCH: coastWatch("https://oceanwatch.pifsc.noaa.gov/erddap"),
  AOML: coastWatch("https://cwcgom.aoml.noaa.gov/erddap"),
  OCEAN_COLOR: server("https://oceandata.sci.gsfc.nasa.gov/opendap", 1000),
  COOPS_THREDDS: server("https://opendap.co-ops.nos.noaa.gov/thredds", 1000),
  HYCOM_THREDDS: server("https://tds.hycom.org/thredds", 1000),
  HYCOM_SUBSETS: server("https://ncss.hycom.org/thredds/ncss/grid", 1000),
  NOMADS: server("https://nomads.ncep.noaa.gov/pub/data/nccf/com/gfs/prod", 1000),
  NOMADS_FILTER: server("https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25_1hr.pl", 10_000),
  NOMADS_WAVE_FILTER: server("https://nomads.ncep.noaa.gov/cgi-bin/filter_gfswave.pl", 10_000),
  GFS_BUCKET: bucket("noaa-gfs-bdp-pds"),
  NOAA21_BUCKET: bucket("noaa-nesdis-n21-pds"),
  MRMS_BUCKET: bucket("noaa-mrms-pds"),
  // Deployments already use this name, and GOES_SST, for GOES-West.
  GOES_BUCKET: bucket("noaa-goes18"),
  GOES_EAST_BUCKET: bucket("noaa-goes19"),
};

/** ERDDAP ids, and patterns of paths for `fillPattern`. */
const DATASETS = {
  ACSPO:
    "gridLEODYNRTL3SWW00/{yyyy}/{ooo}/{yyyyMMdd}120000-STAR-L3S_GHRSST-SSTsubskin-LEO_Daily-ACSPO_V2.81-v02.0-fv01.0.nc",
  GOES_SST: "goes_west",
  GOES_EAST_SST: "goes19SSThourly",
  MUR: "jplMURSST41",
  BLENDED: "noaacwBLENDEDsstDaily",
  SEA_HEIGHT: "noaacwBLENDEDsshDaily",
  NOAA21_CHLOROPHYLL: "noaacwN21VIIRSchlaSectorUSDaily",
  NOAA20_CHLOROPHYLL: "noaacwN20VIIRSchlaSectorUSDaily",
  NOAA20_GLOBAL_CHLOROPHYLL: "noaacwN20VIIRSchlaDaily",
  MODIS_CHLOROPHYLL: "erdMH1chla1day_R2022NRT",
  NOAA21_GRANULES: "VR2UCW_WC05_chlora_nc/{yyyy}/{MM}/{dd}/",
  NOAA21_CLARITY: "noaacwN21VIIRSkd490NSWUSDaily",
  NOAA20_CLARITY: "noaacwN20VIIRSkd490NSWUSDaily",
  MODIS_CLARITY: "erdMH1kd4901day_R2022NRT",
  PACE: "PACE_OCI/L3SMI/{yyyy}/{MMdd}/PACE_OCI.{yyyyMMdd}.L3m.DAY.AOP.V3_2.4km.NRT.nc",
  GFS: "gfs.{yyyyMMdd}/{HH}/atmos/gfs.t{HH}z.pgrb2.0p25.{step}",
  GFS_WAVE: "gfs.{yyyyMMdd}/{HH}/wave/gridded/gfswave.t{HH}z.{grid}.{step}.grib2",
  WCOFS: "NOAA/WCOFS/MODELS/{yyyy}/{MM}/{dd}/wcofs.t{HH}z.{yyyyMMdd}.regulargrid.{step}.nc",
  ESPC: "FMRC_ESPC-D-V02_{set}/runs/FMRC_ESPC-D-V02_{set}_RUN_{yyyy}-{MM}-{dd}T{HH}:00:00Z",
  ETOPO: "ETOPO_2022_v1_15s",
  MRMS: "{domain}/MergedBaseReflectivityQC_00.50/{yyyyMMdd}/",
  GLM: "GLM-L2-LCFA/{yyyy}/{ooo}/{HH}/",
};

const RETRIES = 2;
const BACK_OFF_MS = 15 * MINUTE_MS;

/** What a feed is made from, for one region in one run. */
export interface FeedSettings {
  hosts: Record<keyof typeof HOSTS, Host>;
  datasets: typeof DATASETS;
  region: Region;
  /** Every region of the run. */
  regions: readonly Region[];
  share: Share;
}

/** Begins a run, whose regions share their hosts and what is read from them. */
export function settingsOfRun(regions: readonly Region[]) {
  const opened = tabulate(keysOf(HOSTS), (name) =>
    configuredHost(name, { ...HOSTS[name], retries: RETRIES, backOffMs: BACK_OFF_MS }),
  );
  const datasets = tabulate(keysOf(DATASETS), (name) => configuredDataset(name, DATASETS[name]));
  const share = shareReads();
  return (region: Region, deadline?: AbortSignal): FeedSettings => {
    const hosts = tabulate(keysOf(HOSTS), (name) =>
      shareLists(share, name, opened[name].until(deadline)),
    );
    return { hosts, datasets, region, regions, share };
  };
}
