import { z } from "zod";
import { type LatLon, latLonSchema } from "../../geo";
import type { FieldId } from "../../ocean/layers";
import type { Sampler } from "../../ocean/sampling";
import { instantSchema } from "../../time";
import { keysOf, tabulate } from "../../util/collections";
import type { SurfaceField } from "../fishScore";

const reading = z.number().nullable();

/** The values by which two waters are compared, in the units of the layers. */
const waterVectorSchema = z.object({
  sst: reading,
  chl: reading,
  clarity: reading,
  salinity: reading,
  depth: reading,
});
export type WaterVector = z.infer<typeof waterVectorSchema>;
export type WaterVariable = keyof WaterVector;

export const WATER_VARIABLES = keysOf(waterVectorSchema.shape);

export const waterMatchRefSchema = latLonSchema.extend({
  validTime: instantSchema,
  vector: waterVectorSchema,
});
export type WaterMatchRef = z.infer<typeof waterMatchRefSchema>;

export function waterFields(surface: SurfaceField): Record<WaterVariable, FieldId> {
  return {
    sst: surface,
    chl: "chlorophyll",
    clarity: "clarity",
    salinity: "salinity",
    depth: "depth",
  };
}

export function sampleWater(
  { sample }: Sampler,
  { lat, lon }: LatLon,
  time: number,
  surface: SurfaceField,
): WaterMatchRef {
  const fields = waterFields(surface);
  const vector = tabulate(WATER_VARIABLES, (id) => sample(fields[id], { lat, lon }, time).value);
  return { lat, lon, validTime: time, vector };
}
