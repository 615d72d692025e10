import { z } from "zod";
import { geometrySchema } from "../../geo/grid";
import { instantSchema } from "../../time";
import { listOfKnown } from "../../util/collections";
import { layerIdSchema, LAYERS } from "../layers";

/** How a region and a version are spelled, since both become part of a tile's id. */
export const REGION_PATTERN = "[a-z]{1,24}";
export const VERSION_PATTERN = "[a-z0-9]{1,32}";

export const regionIdSchema = z
  .string()
  .regex(new RegExp(`^${REGION_PATTERN}$`), "Not a region id");

const frameBase = z.object({
  layerId: layerIdSchema,
  regionId: regionIdSchema,
  /** Letters and digits that change whenever the content does, which makes tiles immutable. */
  version: z.string().regex(new RegExp(`^${VERSION_PATTERN}$`)),
  /** The name that users see beside the data. */
  source: z.string(),
  /** The newest observation, or the forecast's run. */
  sourceTime: instantSchema,
});

/** One satellite pass, radar scan, forecast run or static grid. Its planes run step by step, band by band. */
const stepsFrameSchema = frameBase.extend({
  form: z.literal("steps"),
  geometry: geometrySchema,
  times: z.array(instantSchema).min(1),
});

/** The newest value of each cell. Plane 0 holds the values; plane 1, each cell's pass, counted from 1. */
const mosaicFrameSchema = frameBase.extend({
  form: z.literal("mosaic"),
  geometry: geometrySchema,
  passes: z.array(z.object({ time: instantSchema, source: z.string() })).min(1),
});

/** Lines or points, in a single tile for the whole region. */
const featuresFrameSchema = frameBase.extend({ form: z.literal("features") });

/** A manifest entry: a set of tiles, and all that is needed to compute their ids. */
export const frameSchema = z
  .discriminatedUnion("form", [stepsFrameSchema, mosaicFrameSchema, featuresFrameSchema])
  .refine(({ layerId, form }) => (form === "features") === (LAYERS[layerId].bands.length === 0));

/** A list of frames, less those of a layer or form that only a newer version knows. */
export const frameListSchema = listOfKnown(frameSchema);

export type Frame = z.infer<typeof frameSchema>;
export type FrameLabel = Omit<z.infer<typeof frameBase>, "version">;
export type StepsFrame = z.infer<typeof stepsFrameSchema>;
export type MosaicFrame = z.infer<typeof mosaicFrameSchema>;
export type FeaturesFrame = z.infer<typeof featuresFrameSchema>;
export type GridFrame = StepsFrame | MosaicFrame;

export const MOSAIC_PASS_PLANE = 1;
