import type { LatLon } from "@core/geo";
import { statSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { isRing } from "./lines";
import { readSource } from "./sources";
import { CommandError } from "../command";

const MAX_FILE_BYTES = 50_000_000;

/** A GeoJSON feature. It has either lines or polygons, and a polygon's first ring is its outline. */
export interface GeoFeature {
  /** The file and the feature's number in it, for an error's message. */
  where: string;
  properties: Record<string, unknown>;
  lines: LatLon[][];
  polygons: LatLon[][][];
}

const degreesUpTo = (most: number) =>
  z.number("A position must be a longitude and then a latitude, in degrees").min(-most).max(most);
const positionSchema = z
  .tuple([degreesUpTo(180), degreesUpTo(90)], z.number())
  .transform(([lon, lat]) => ({ lat, lon }));
const lineSchema = z.array(positionSchema).min(2, "A line needs 2 positions");
const ringSchema = z
  .array(positionSchema)
  .min(4, { error: "A ring needs 4 positions", abort: true })
  .refine(isRing, "A ring must end where it starts");
const polygonSchema = z.array(ringSchema).min(1);

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.discriminatedUnion(
    "type",
    [
      z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
      z.object({ type: z.literal("MultiLineString"), coordinates: z.array(lineSchema).min(1) }),
      z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
      z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema).min(1) }),
    ],
    "Only lines and polygons can be read",
  ),
});

const collectionSchema = z.object(
  {
    type: z.literal("FeatureCollection", "It must be a FeatureCollection"),
    features: z.array(z.unknown()).min(1, "There are none"),
  },
  "It must be a FeatureCollection",
);

/** Parses part of a file, or stops the command with the place and the cause. */
export function parseAt<Schema extends z.ZodType>(where: string, schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path: field, message }] = result.error.issues;
  throw new CommandError(`${[where, field.join("."), message].filter(Boolean).join(": ")}.`);
}

export function readFeatures(folder: string, fileName: string): GeoFeature[] {
  const { features } = parseAt(fileName, collectionSchema, readJson(folder, fileName));
  return features.map((feature, index) => {
    const where = `${fileName}, feature ${index + 1}`;
    const { properties, geometry } = parseAt(where, featureSchema, feature);
    const blank = { where, properties: properties ?? {}, lines: [], polygons: [] };
    switch (geometry.type) {
      case "LineString":
        return { ...blank, lines: [geometry.coordinates] };
      case "MultiLineString":
        return { ...blank, lines: geometry.coordinates };
      case "Polygon":
        return { ...blank, polygons: [geometry.coordinates] };
      case "MultiPolygon":
        return { ...blank, polygons: geometry.coordinates };
    }
  });
}

function readJson(folder: string, fileName: string): unknown {
  const size = statSync(path.join(folder, fileName), { throwIfNoEntry: false })?.size ?? 0;
  if (size > MAX_FILE_BYTES)
    throw new CommandError(`${fileName} is over the limit of ${MAX_FILE_BYTES / 1e6} MB.`);
  const text = new TextDecoder().decode(readSource(folder, fileName));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`${fileName} is not JSON: ${(error as Error).message}.`);
  }
}
