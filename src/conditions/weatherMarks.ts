import type { ColorRole } from "@/ui/palettes";
import type { WeatherField } from "@core/conditions";

/** Back to front. */
export const WIND_BARS = [
  { field: "gust", name: "Gusts", opacity: 0.22 },
  { field: "windSpeed", name: "Wind", opacity: 0.6 },
] satisfies { field: WeatherField; name: string; opacity: number }[];

export const WAVE_LINES = [
  { field: "waveHeight", name: "Total sea", color: "text", dashes: undefined },
  { field: "swellHeight", name: "Swell", color: "accent", dashes: undefined },
  { field: "windWaveHeight", name: "Wind waves", color: "muted", dashes: "1 5" },
] satisfies { field: WeatherField; name: string; color: ColorRole; dashes?: string }[];

export const WAVE_STROKE = { fill: "none", strokeWidth: 2.5, strokeLinecap: "round" } as const;
