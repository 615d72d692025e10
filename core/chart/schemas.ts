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
  country: z.enum(["US", "CA", "MX"]),
  /** The kind of water that the port's entrance lies on. */
  waters: z.enum(["ocean", "strait", "inland"]),
  timeZone: z.string(),
  noaaStationId: z.string().optional(),
  tideStationName: z.string().optional(),
  /** A subordinate station predicts only highs and lows. */
  tideStationType: z.enum(["harmonic", "subordinate"]).optional(),
  /** The name of its bar, if the Coast Guard regulates it. */
  bar: z.string().optional(),
  /** Whether an ebb meets the sea at its entrance, over a bar or in an inlet or a pass. */
  hasBar: z.boolean(),
  /** What locals call its bar, where no regulation names it so, such as "Hatteras Inlet". */
  entranceName: z.string().optional(),
  /**
   * The harbor entrance, where routes start. It is always at sea, which the port's own position may
   * not be.
   */
  entrance: latLonSchema,
  /** The true bearing from the entrance toward the most open water. */
  seaward: z.number(),
  // Zones and buoys are listed only in the Pacific Northwest. Elsewhere they are looked up.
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
  /** Set where the position was recalled by a model, and no publisher has confirmed it. */
  isModelLabelled: z.literal(true).optional(),
});
export type Ground = z.infer<typeof groundSchema>;
