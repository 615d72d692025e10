import { z } from "zod";
import { keysOf, tabulate } from "../../util/collections";
import type { Band } from "./band";

export const LAYER_GROUPS = ["Temperature", "Color", "Weather", "Physical", "Storms"] as const;

export const layerDefSchema = z.object({
  id: z.string(),
  name: z.string(),
  group: z.enum(LAYER_GROUPS),
  isPremium: z.boolean(),
  unit: z.string(),
  resolutionKm: z.number().positive(),
  /**
   * How a layer relates to time: a satellite cell lasts 72 h, a forecast is interpolated between
   * steps, a live frame lasts minutes and a static one never expires.
   */
  kind: z.enum(["satellite", "forecast", "live", "static"]),
});

export interface LayerDef extends z.infer<typeof layerDefSchema> {
  /** Empty for a layer of lines or points. */
  bands: readonly Band[];
}

/** The break distance stored where the water is clear and no break is this near. */
export const NO_BREAK_NEAR_KM = 10;
/** The reflectivity stored where radar has coverage and sees nothing. */
export const NO_ECHO_DBZ = 0;

const linear = (min: number, max: number, step: number): Band => ({
  min,
  max,
  step,
  scale: "linear",
});
const log = (min: number, max: number, step: number): Band => ({ min, max, step, scale: "log" });

const SURFACE_CELSIUS = linear(-3, 40, 0.02);
const WIND_COMPONENT = linear(-160, 160, 0.1);
const CURRENT_COMPONENT = linear(-12, 12, 0.01);
const COMING_FROM: Band = { min: 0, max: 360, step: 1, scale: "compass" };
const COARSE_WIND = [linear(-160, 160, 0.5), linear(-160, 160, 0.5), linear(0, 220, 1)];
const COARSE_WAVES = [linear(0, 30, 0.05), linear(0, 35, 0.5), { ...COMING_FROM, step: 5 }];

type Definition = Omit<LayerDef, "id">;

const FREE = false;
const PRO = true;

const define =
  (group: Definition["group"], kind: Definition["kind"]) =>
  (
    name: string,
    isPremium: boolean,
    unit: string,
    resolutionKm: number,
    ...bands: Band[]
  ): Definition => ({
    name,
    group,
    kind,
    isPremium,
    unit,
    resolutionKm,
    bands,
  });

const thermal = define("Temperature", "satellite");
const color = define("Color", "satellite");
const weather = define("Weather", "forecast");
const physical = define("Physical", "forecast");
const altimetry = define("Physical", "satellite");
const storm = define("Storms", "live");

const deepWater = (name: string) =>
  define("Temperature", "forecast")(name, PRO, "°C", 4, linear(-3, 40, 0.05));

/** Defines a wave layer. Its bands are height, period in seconds and direction. */
const waveTrain = (name: string) =>
  weather(name, FREE, "m", 18, linear(0, 30, 0.02), linear(0, 35, 0.1), COMING_FROM);

const DEFINITIONS = {
  sst: thermal("Sea temperature", FREE, "°C", 2, SURFACE_CELSIUS),
  sstAnalysis: thermal("Cloud-free estimate", FREE, "°C", 1, SURFACE_CELSIUS),
  temperatureBreaks: thermal("Temperature breaks", PRO, "°C/km", 2),
  breakDistance: thermal("Nearest break", PRO, "km", 2, linear(0, NO_BREAK_NEAR_KM, 0.125)),
  temperature10: deepWater("Temperature at 10 m"),
  temperature30: deepWater("Temperature at 30 m"),
  temperature50: deepWater("Temperature at 50 m"),
  temperature100: deepWater("Temperature at 100 m"),
  temperature200: deepWater("Temperature at 200 m"),
  seabedTemperature: deepWater("Seabed temperature"),
  chlorophyll: color("Chlorophyll", PRO, "mg/m³", 0.75, log(0.001, 1000, 0.01)),
  colorBreaks: color("Color breaks", PRO, "log10/km", 0.75),
  clarity: color("Water clarity", PRO, "1/m", 0.75, log(0.005, 20, 0.01)),
  hyperspectral: color("Hyperspectral color", PRO, "nm", 4, linear(380, 720, 0.5)),
  /** Bands: toward east, toward north, gust. */
  wind: weather("Wind", FREE, "kt", 25, WIND_COMPONENT, WIND_COMPONENT, linear(0, 220, 0.1)),
  waves: waveTrain("Waves"),
  windWaves: waveTrain("Wind waves"),
  swell: waveTrain("Swell"),
  /** The bands of `wind`, more coarsely. */
  windOutlook: weather("Wind outlook", FREE, "kt", 50, ...COARSE_WIND),
  /** The bands of `waves`, more coarsely. */
  waveOutlook: weather("Wave outlook", FREE, "m", 36, ...COARSE_WAVES),
  /** Bands: toward east, toward north. */
  currents: physical("Currents", PRO, "kt", 4, CURRENT_COMPONENT, CURRENT_COMPONENT),
  salinity: physical("Salinity", PRO, "PSU", 4, linear(0, 42, 0.02)),
  /** The height above the sea's long-term mean at that place, with the tide taken out. */
  seaHeight: altimetry("Sea-surface height", PRO, "m", 28, linear(-3, 3, 0.001)),
  depth: define("Physical", "static")("Depth", FREE, "m", 0.45, log(0.5, 11_000, 0.002)),
  radar: storm("Radar", FREE, "dBZ", 2, linear(NO_ECHO_DBZ, 95, 1)),
  lightning: storm("Lightning", FREE, "strikes", 10),
};

export type LayerId = keyof typeof DEFINITIONS;

export const LAYER_IDS = keysOf(DEFINITIONS);
export const layerIdSchema = z.enum(LAYER_IDS);
export const LAYERS = tabulate(LAYER_IDS, (id): LayerDef => ({ id, ...DEFINITIONS[id] }));

/** The coarse layer that carries each hourly one on to the seventh day. The map shows neither. */
export const OUTLOOK_LAYERS = { wind: "windOutlook", waves: "waveOutlook" } as const;

export function isOutlookLayer(id: LayerId): boolean {
  return id === OUTLOOK_LAYERS.wind || id === OUTLOOK_LAYERS.waves;
}

/** What the user can switch on and off on the map, in the order of the Layers sheet. */
export const switchIdSchema = z.enum([
  "heatmap",
  "sst",
  "temperatureBreaks",
  "subsurface",
  "chlorophyll",
  "colorBreaks",
  "clarity",
  "hyperspectral",
  "wind",
  "waves",
  "swell",
  "currents",
  "seaHeight",
  "salinity",
  "depth",
  "contours",
  "radar",
  "lightning",
]);
export type SwitchId = z.infer<typeof switchIdSchema>;
