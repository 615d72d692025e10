import type { Bounds } from "@core/geo";
import type { Slice } from "@functions/feeds/formats/dataset";
import { cropGrid, mapGrid } from "@functions/feeds/formats/plane";
import { compact, maxBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import { CommandError } from "../../../scripts/command";
import { openRecording } from "./formats";

/** The names of the files of each kind. */
const FILE_NAMES = {
  sst: /^(sst|california_fronts)\.nc$/,
  chlorophyll: /^chlorophyll\.nc$/,
  clarity: /^kd490\.nc$/,
  radar: /^radar\.nc$/,
  depth: /^depth.*\.nc$/,
  wind: /^(wind\.nc|gfswave.*\.grib2)$/,
  waves: /^(waves\.nc|gfswave.*\.grib2)$/,
  currents: /^currents\.nc$/,
  interior: /^ocean_3d\.nc$/,
  modelFields: /^model_fields\.nc$/,
};
/** A file that was cut for the next region reaches over the border by less than this. */
const LEAST_OVERLAP_DEGREES = 1;

/** Reads a variable's grids over an area. There are none if no file of that kind lies there. */
export type ReadRecording = (
  kind: keyof typeof FILE_NAMES,
  variable: string,
  convert?: (value: number) => number,
) => Promise<Slice[]>;

/** Finds the recordings in and below a folder. An area is read from the file that covers most of it. */
export function openFolder(folder: string): (bounds: Bounds) => ReadRecording {
  const isFolder = statSync(folder, { throwIfNoEntry: false })?.isDirectory();
  const files = isFolder ? readdirSync(folder, { recursive: true, encoding: "utf8" }).sort() : [];
  const filesNamed = (name: RegExp) => files.filter((file) => name.test(path.basename(file)));
  if (Object.values(FILE_NAMES).flatMap(filesNamed).length === 0)
    throw new CommandError(
      `${folder} is not a folder of recordings: it has no grid such as sst.nc.`,
    );
  const open = memoize((file: string) => openRecording(path.join(folder, file)));

  return (bounds) =>
    async (kind, variable, convert = (value) => value) => {
      const recordings = compact(await Promise.all(filesNamed(FILE_NAMES[kind]).map(open)));
      const widest = maxBy(recordings, (recording) => overlapOf(recording.bounds, bounds));
      if (!widest || overlapOf(widest.bounds, bounds) === 0) return [];
      return (await widest.read(variable)).map((slice) => ({
        ...slice,
        grid: mapGrid(cropGrid(slice.grid, bounds), convert),
      }));
    };
}

/** In square degrees. */
function overlapOf(a: Bounds, b: Bounds): number {
  const height = Math.min(a.north, b.north) - Math.max(a.south, b.south);
  const width = Math.min(a.east, b.east) - Math.max(a.west, b.west);
  return Math.min(height, width) > LEAST_OVERLAP_DEGREES ? height * width : 0;
}
