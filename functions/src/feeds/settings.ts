import { MINUTE_MS } from "@core/time";
import { keysOf, tabulate } from "@core/util/collections";
import type { Host } from "./http";
import { configuredDataset, configuredHost } from "./overrides";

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
  OCEAN_COLOR: server("https://oceandata.sci.gsfc.nasa.gov/opendap", 1000),
  COOPS_THREDDS: server("https://opendap.co-ops.nos.noaa.gov/thredds", 1000),
  NOMADS: server("https://nomads.ncep.noaa.gov/pub/data/nccf/com/gfs/prod", 1000),
  NOMADS_FILTER: server("https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25_1hr.pl", 10_000),
  GFS_BUCKET: bucket("noaa-gfs-bdp-pds"),
  NOAA21_BUCKET: bucket("noaa-nesdis-n21-pds"),
  MRMS_BUCKET: bucket("noaa-mrms-pds"),
  GOES_BUCKET: bucket("noaa-goes18"),
};

/** ERDDAP ids, and patterns of paths for `fillPattern`. */
const DATASETS = {
  ACSPO:
    "gridLEODYNRTL3SWW00/{yyyy}/{ooo}/{yyyyMMdd}120000-STAR-L3S_GHRSST-SSTsubskin-LEO_Daily-ACSPO_V2.81-v02.0-fv01.0.nc",
  GOES_SST: "goes_west",
  MUR: "jplMURSST41",
  BLENDED: "noaacwBLENDEDsstDaily",
  NOAA21_CHLOROPHYLL: "noaacwN21VIIRSchlaSectorUSDaily",
  NOAA20_CHLOROPHYLL: "noaacwN20VIIRSchlaSectorUSDaily",
  NOAA21_GRANULES: "VR2UCW_WC05_chlora_nc/{yyyy}/{MM}/{dd}/",
  NOAA21_CLARITY: "noaacwN21VIIRSkd490NSWUSDaily",
  NOAA20_CLARITY: "noaacwN20VIIRSkd490NSWUSDaily",
  MODIS_CLARITY: "erdMH1kd4901day_R2022NRT",
  PACE: "PACE_OCI/L3SMI/{yyyy}/{MMdd}/PACE_OCI.{yyyyMMdd}.L3m.DAY.AOP.V3_2.4km.NRT.nc",
  GFS: "gfs.{yyyyMMdd}/{HH}/atmos/gfs.t{HH}z.pgrb2.0p25.{step}",
  GFS_WAVE: "gfs.{yyyyMMdd}/{HH}/wave/gridded/gfswave.t{HH}z.wcoast.0p16.{step}.grib2",
  WCOFS: "NOAA/WCOFS/MODELS/{yyyy}/{MM}/{dd}/wcofs.t{HH}z.{yyyyMMdd}.regulargrid.{step}.nc",
  ETOPO: "ETOPO_2022_v1_15s",
  MRMS: "CONUS/MergedBaseReflectivityQC_00.50/{yyyyMMdd}/",
  GLM: "GLM-L2-LCFA/{yyyy}/{ooo}/{HH}/",
};

const RETRIES = 2;
const BACK_OFF_MS = 15 * MINUTE_MS;

export interface FeedSettings {
  hosts: Record<keyof typeof HOSTS, Host>;
  datasets: typeof DATASETS;
}

export function feedSettings(deadline?: AbortSignal): FeedSettings {
  return {
    hosts: tabulate(keysOf(HOSTS), (name) =>
      configuredHost(name, { ...HOSTS[name], retries: RETRIES, backOffMs: BACK_OFF_MS, deadline }),
    ),
    datasets: tabulate(keysOf(DATASETS), (name) => configuredDataset(name, DATASETS[name])),
  };
}
