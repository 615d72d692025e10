import { z } from "zod";
import { METERS_PER_NM } from "../geo";

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_FATHOM = 1.8288;
export const CM_PER_INCH = 2.54;
export const KG_PER_POUND = 0.45359237;
export const LITERS_PER_GALLON = 3.785411784;

export const unitsSchema = z.object({
  /** Governs waves, tides, fish and fuel. */
  system: z.enum(["imperial", "metric"]),
  depth: z.enum(["feet", "fathoms", "meters"]),
  temperature: z.enum(["fahrenheit", "celsius"]),
});
export type Units = z.infer<typeof unitsSchema>;

export const DEFAULT_UNITS: Units = {
  system: "imperial",
  depth: "fathoms",
  temperature: "fahrenheit",
};

/** A unit for display, as a linear map from the stored one. */
export interface DisplayUnit {
  symbol: string;
  decimals: number;
  /** Set for a departure from the usual, whose figure has a plus sign above zero. */
  isSigned?: boolean;
  fromStored(value: number): number;
  toStored(value: number): number;
}

const unit = (symbol: string, decimals: number, size = 1, zero = 0): DisplayUnit => ({
  symbol,
  decimals,
  fromStored: (value) => value / size + zero,
  toStored: (value) => (value - zero) * size,
});

const signed = (plain: DisplayUnit): DisplayUnit => ({ ...plain, isSigned: true });
const fixed = (only: DisplayUnit) => () => only;
const bySystem = (imperial: DisplayUnit, metric: DisplayUnit) => (units: Units) =>
  units.system === "imperial" ? imperial : metric;

const TEMPERATURES = { fahrenheit: unit("°F", 1, 5 / 9, 32), celsius: unit("°C", 1) };
const DEPTHS = {
  feet: unit("ft", 0, METERS_PER_FOOT),
  fathoms: unit("fm", 0, METERS_PER_FATHOM),
  meters: unit("m", 0),
};

/**
 * The display unit of each quantity. Each key ends in the unit that the value is stored in, where
 * the quantity has more than one.
 */
const QUANTITIES = {
  temperatureC: (units: Units) => TEMPERATURES[units.temperature],
  depthM: (units: Units) => DEPTHS[units.depth],
  waveM: bySystem(unit("ft", 0, METERS_PER_FOOT), unit("m", 1)),
  tideM: bySystem(unit("ft", 1, METERS_PER_FOOT), unit("m", 2)),
  seaHeightM: bySystem(signed(unit("in", 0, CM_PER_INCH / 100)), signed(unit("cm", 0, 0.01))),
  boatLengthM: bySystem(unit("ft", 0, METERS_PER_FOOT), unit("m", 1)),
  lengthCm: bySystem(unit("in", 1, CM_PER_INCH), unit("cm", 0)),
  weightKg: bySystem(unit("lb", 1, KG_PER_POUND), unit("kg", 1)),
  fuelL: bySystem(unit("gal", 0, LITERS_PER_GALLON), unit("L", 0)),
  distanceNm: fixed(unit("nm", 0)),
  shortDistanceKm: fixed(unit("nm", 1, METERS_PER_NM / 1000)),
  speedKt: fixed(unit("kt", 0)),
  currentKt: fixed(unit("kt", 1)),
  periodS: fixed(unit("s", 0)),
  chlorophyll: fixed(unit("mg/m³", 2)),
  clarity: fixed(unit("/m", 2)),
  wavelength: fixed(unit("nm", 0)),
  salinity: fixed(unit("PSU", 1)),
  reflectivity: fixed(unit("dBZ", 0)),
} satisfies Record<string, (units: Units) => DisplayUnit>;

export type Quantity = keyof typeof QUANTITIES;

/** What stands in place of a missing value. */
export const MISSING = "—";

export interface Measure {
  figure: string;
  unit: string;
}

export function displayUnit(quantity: Quantity, units: Units): DisplayUnit {
  return QUANTITIES[quantity](units);
}

/** Formats a number with a true minus sign, and never "−0". */
export function formatNumber(value: number, decimals: number): string {
  const digits = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** Formats a stored value in a unit, without the unit's symbol. */
export function formatFigure(
  value: number,
  { fromStored, decimals, isSigned }: DisplayUnit,
): string {
  const figure = formatNumber(fromStored(value), decimals);
  return isSigned && Number(figure) > 0 ? `+${figure}` : figure;
}

export function measure(
  quantity: Quantity,
  value: number | null | undefined,
  units: Units,
): Measure {
  if (value === null || value === undefined) return { figure: MISSING, unit: "" };
  const shown = displayUnit(quantity, units);
  return { figure: formatFigure(value, shown), unit: shown.symbol };
}

/** Formats a stored value in the user's units, such as "63.8 °F". */
export function formatMeasure(
  quantity: Quantity,
  value: number | null | undefined,
  units: Units,
): string {
  const { figure, unit: symbol } = measure(quantity, value, units);
  return `${figure} ${symbol}`.trim();
}

/** A count with its noun, such as "1 zone" or "12,000 waypoints". */
export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? noun : plural}`;
}
