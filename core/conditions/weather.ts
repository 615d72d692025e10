import type { LatLon } from "../geo";
import type { FieldId } from "../ocean/layers";
import type { Sampler } from "../ocean/sampling";
import { hoursIn, type Span } from "../time";
import { tabulate } from "../util/collections";

export const WEATHER_FIELDS = [
  "windSpeed",
  "windDirection",
  "gust",
  "waveHeight",
  "wavePeriod",
  "waveDirection",
  "swellHeight",
  "swellPeriod",
  "swellDirection",
  "windWaveHeight",
  "windWavePeriod",
] as const satisfies readonly FieldId[];

export type WeatherField = (typeof WEATHER_FIELDS)[number];

/** The forecast at one place and time, in knots, meters and seconds. A gap is null. */
export type Weather = { time: number } & Record<WeatherField, number | null>;

/** An hour's forecast in which only some fields are read, since each takes time to decode. */
export function weatherOf(
  time: number,
  fields: readonly FieldId[],
  read: (field: WeatherField) => number | null,
): Weather {
  const values = tabulate(WEATHER_FIELDS, (field) => (fields.includes(field) ? read(field) : null));
  return { time, ...values };
}

/** The forecast at a place and time. The sampler must have been opened with the same fields. */
export function weatherAt(
  sampler: Sampler,
  point: LatLon,
  time: number,
  fields: readonly FieldId[] = WEATHER_FIELDS,
): Weather {
  return weatherOf(time, fields, (field) => sampler.sample(field, point, time).value);
}

/**
 * The weather for every hour from a span's start until before its end. An hour that the forecast
 * does not reach is a gap.
 */
export function weatherDuring(hours: readonly Weather[], { start, end }: Span): Weather[] {
  const gap = tabulate(WEATHER_FIELDS, () => null);
  return hoursIn({ start, end: end - 1 }).map(
    (time) => hours.find((hour) => hour.time === time) ?? { time, ...gap },
  );
}

/** The first hour at which a field is highest, or null if it is all gaps. */
export function peakOf(hours: readonly Weather[], field: WeatherField): Weather | null {
  const highest = Math.max(...hours.map((hour) => hour[field] ?? -Infinity));
  return hours.find((hour) => hour[field] === highest) ?? null;
}
