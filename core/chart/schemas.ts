import { z } from "zod";
import { latLonSchema } from "../geo";

const placeSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  aliases: z.array(z.string()),
  note: z.string().optional(),
});

export const portSchema = placeSchema.extend({
  /** The chart labels the port from this zoom inward. */
  minZoom: z.int(),
  state: z.string(),
  country: z.enum(["US", "CA"]),
  /**
   * The kind of water that the port lies on. Known only in the Pacific Northwest, as are the zones
   * and buoys.
   */
  waters: z.enum(["ocean", "strait", "inland"]).optional(),
  timeZone: z.string(),
  noaaStationId: z.string().optional(),
  tideStationName: z.string().optional(),
  /** A subordinate station predicts only highs and lows. */
  tideStationType: z.enum(["harmonic", "subordinate"]).optional(),
  /** The name of its bar, if the Coast Guard regulates it. A port without one may still have a bar. */
  bar: z.string().optional(),
  /**
   * The harbor entrance, where routes start. It is always at sea, which the port's own position may
   * not be.
   */
  entrance: latLonSchema,
  nwsZone: z.string().optional(),
  nwsOffshoreZone: z.string().optional(),
  nwsBarZone: z.string().optional(),
  ndbcBuoy: z.string().optional(),
  waveBuoy: z.string().optional(),
});
export type Port = z.infer<typeof portSchema>;

/** A named fishing ground: one point for a feature that may be miles across. */
export const groundSchema = placeSchema.extend({
  kind: z.enum([
    "ground",
    "bank",
    "canyon",
    "reef",
    "seamount",
    "ridge",
    "escarpment",
    "valley",
    "knoll",
  ]),
});
export type Ground = z.infer<typeof groundSchema>;
