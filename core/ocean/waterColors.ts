import { z } from "zod";

export const waterColorSchema = z.enum(["blue", "blue-green", "green"]);
export type WaterColor = z.infer<typeof waterColorSchema>;

/** The chlorophyll, in mg/m³, of the water that anglers call by each color. */
export const WATER_COLORS: Record<WaterColor, { low: number; high: number }> = {
  blue: { low: 0, high: 0.4 },
  "blue-green": { low: 0.4, high: 1 },
  green: { low: 1, high: Infinity },
};

export function waterColorOf(chlorophyll: number): WaterColor {
  return waterColorSchema.options.find((color) => chlorophyll < WATER_COLORS[color].high)!;
}
