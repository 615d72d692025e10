import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "papaparse";
import { z } from "zod";
import { CommandError } from "../command";

export function readSource(folder: string, name: string): Buffer {
  const file = path.join(folder, name);
  if (!existsSync(file)) throw new CommandError(`${file} is missing.`);
  return readFileSync(file);
}

/** The rows of a CSV file by column name. An empty cell is undefined. */
export function readTable(folder: string, name: string) {
  return parse<Record<string, string | undefined>>(readSource(folder, name).toString(), {
    header: true,
    skipEmptyLines: true,
    transform: (cell) => cell || undefined,
  }).data;
}

const positionSchema = z.tuple([z.number(), z.number()]).transform(([lon, lat]) => ({ lat, lon }));
const polygonsSchema = z.object({
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()),
      geometry: z.object({ coordinates: z.array(z.array(positionSchema)) }),
    }),
  ),
});

/** The outer ring of each polygon in a GeoJSON file. Its last point repeats its first. */
export function readPolygons(folder: string, name: string) {
  const { features } = polygonsSchema.parse(JSON.parse(readSource(folder, name).toString()));
  return features.map(({ properties, geometry }) => ({
    properties,
    ring: geometry.coordinates[0],
  }));
}
