import { type Bounds, boundsAround } from "@core/geo";
import { boundsOfGrid } from "@core/geo/grid";
import { type Slice, slicesOf, valuesOf } from "@functions/feeds/formats/dataset";
import { readGrib } from "@functions/feeds/formats/grib";
import { openNetcdf } from "@functions/feeds/formats/netcdf3";
import { gridOf } from "@functions/feeds/formats/plane";
import { mapValues } from "es-toolkit/object";
import { readFile } from "node:fs/promises";

export interface Recording {
  bounds: Bounds;
  read(variable: string): Promise<Slice[]>;
}

/** The GRIB parameters of a wave model's file, by the names that the NetCDF recordings give them. */
const WAVE_MODEL_FIELDS: Record<string, string> = {
  u10: "0.2.2",
  v10: "0.2.3",
  wave_height: "10.0.3",
  wave_period: "10.0.11",
  wave_direction: "10.0.10",
  wind_wave_height: "10.0.5",
  wind_wave_period: "10.0.6",
  wind_wave_direction: "10.0.4",
  swell_height: "10.0.8",
  swell_period: "10.0.9",
  swell_direction: "10.0.7",
};

/** Opens a NetCDF or GRIB file. Null for a GRIB file that lacks any of the wave model's fields. */
export async function openRecording(file: string): Promise<Recording | null> {
  const bytes = await readFile(file);
  return file.endsWith(".nc") ? netcdfRecording(bytes) : waveModelRecording(bytes);
}

function netcdfRecording(bytes: Buffer): Recording {
  const dataset = openNetcdf(bytes);
  const [lats, lons] = ["latitude", "longitude"].map((axis) => valuesOf(dataset(axis)));
  return {
    bounds: boundsAround([0, -1].map((end) => ({ lat: lats.at(end)!, lon: lons.at(end)! }))),
    read: async (variable) => slicesOf(dataset, variable),
  };
}

async function waveModelRecording(bytes: Buffer): Promise<Recording | null> {
  const all = readGrib(bytes);
  // The primary swell is the first in the file.
  const records = mapValues(WAVE_MODEL_FIELDS, (id) => all.find((one) => one.parameter === id));
  if (!Object.values(records).every(Boolean)) return null;

  async function read(variable: string): Promise<Slice[]> {
    const record = records[variable]!;
    return [{ time: record.validTime, units: "", grid: gridOf(await record.unpack()) }];
  }
  const [{ grid }] = await read("wave_height");
  return { bounds: boundsOfGrid(grid), read };
}
