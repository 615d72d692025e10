import { compassPoint } from "@core/format/navigation";
import { formatMeasure, MISSING, type Quantity, type Units } from "@core/format/units";
import { type FieldId, fieldIdSchema, FIELDS, LAYERS, NO_BREAK_NEAR_KM } from "@core/ocean/layers";
import type { GridSample } from "@core/ocean/sampling";
import { formatAge } from "@core/time";

export const POINT_FIELDS = fieldIdSchema.exclude([
  "radar",
  "halibutBottom",
  "lingcodBottom",
  "rockfishBottom",
  "shelfRockfishBottom",
]).options;
type PointField = (typeof POINT_FIELDS)[number];
export type PointSamples = Record<PointField, GridSample>;

const SUBSURFACE_DEPTHS_M = [10, 30, 50, 100, 200] as const;

export interface PointReading {
  label: string;
  text: string;
  sample: GridSample;
}

export function formatBreakDistance(km: number | null, units: Units): string {
  return km === NO_BREAK_NEAR_KM ? "None near" : formatMeasure("shortDistanceKm", km, units);
}

/** A sample's source and age: "NOAA VIIRS · 9 h old". Undefined for a gap. */
export function formatOrigin(
  { layerId, source, sourceTime }: GridSample,
  now: number,
): string | undefined {
  if (source === null || sourceTime === null) return undefined;
  return LAYERS[layerId].kind === "static"
    ? source
    : `${source} · ${formatAge(now - sourceTime)} old`;
}

/** Every value at a point, in words. */
export function readingsOf(samples: PointSamples, units: Units): PointReading[] {
  const nameOf = (field: FieldId) => LAYERS[FIELDS[field].layerId].name;
  const figure = (field: PointField, quantity: Quantity) =>
    formatMeasure(quantity, samples[field].value, units);
  const phrase = (word: string, field: PointField, format: (value: number) => string) => {
    const { value } = samples[field];
    return value === null ? "" : ` ${word} ${format(value)}`;
  };
  const row = (
    field: PointField,
    text: string,
    detail = "",
    label = nameOf(field),
  ): PointReading => ({
    label,
    text: text === MISSING ? text : text + detail,
    sample: samples[field],
  });
  const plain = (field: PointField, quantity: Quantity, label?: string) =>
    row(field, figure(field, quantity), "", label);
  const waveTrain = (train: "wave" | "windWave" | "swell") =>
    row(
      `${train}Height`,
      figure(`${train}Height`, "waveM"),
      phrase("at", `${train}Period`, () => figure(`${train}Period`, "periodS")) +
        phrase("from", `${train}Direction`, compassPoint),
    );

  return [
    plain("sst", "temperatureC"),
    plain("sstAnalysis", "temperatureC"),
    plain("depth", "depthM"),
    row("windSpeed", figure("windSpeed", "speedKt"), phrase("from", "windDirection", compassPoint)),
    plain("gust", "speedKt", "Gusts"),
    waveTrain("wave"),
    waveTrain("swell"),
    waveTrain("windWave"),
    row("breakDistance", formatBreakDistance(samples.breakDistance.value, units)),
    plain("chlorophyll", "chlorophyll"),
    plain("clarity", "clarity"),
    plain("hyperspectral", "wavelength"),
    row(
      "currentSpeed",
      figure("currentSpeed", "currentKt"),
      phrase("toward", "currentDirection", compassPoint),
      "Current",
    ),
    plain("seaHeight", "seaHeightM"),
    plain("salinity", "salinity"),
    ...SUBSURFACE_DEPTHS_M.map((depth) =>
      plain(
        `temperature${depth}`,
        "temperatureC",
        `Temperature at ${formatMeasure("depthM", depth, units)}`,
      ),
    ),
    plain("seabedTemperature", "temperatureC"),
  ];
}
