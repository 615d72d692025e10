import { formatMeasure, METERS_PER_FOOT, type Units } from "../format/units";
import type { Region } from "../geo/regions";
import { formatClock } from "../time";
import { type Caution, missingDataCaution } from "./caution";
import { peakOf, type Weather } from "./weather";

/** The Weather Service's warnings, strongest first. Unlike its advisories, they are alike on every coast. */
const WIND_WARNINGS = [
  { fromKt: 64, name: "hurricane force wind warning", level: "warning" },
  { fromKt: 48, name: "storm warning", level: "warning" },
  { fromKt: 34, name: "gale warning", level: "warning" },
] as const;
const ADVISORY = { name: "advisory", level: "caution" } as const;

/**
 * When seas count as steep. The Weather Service's tables are local, so this is the skippers' rule:
 * seas are "square" when the period in seconds nears the height in feet.
 */
const STEEP_SEAS = { fromFt: 5, secondsPerFt: 1.2 };

/** The strongest limit that a wind reaches, judged in the whole knots that are shown. */
export function windLimitReached(windKt: number | null, advisory: Region["advisory"]) {
  const knots = Math.round(windKt ?? 0);
  if (knots < advisory.windKt) return null;
  return WIND_WARNINGS.find(({ fromKt }) => knots >= fromKt) ?? ADVISORY;
}

export const NO_WAVES_INSIDE = "The wave model leaves out most inside waters.";

interface Locale {
  advisory: Region["advisory"];
  /** Whether the place is in a strait, a sound or a fjord. */
  isInside: boolean;
  zone: string;
  units: Units;
}

/**
 * The cautions that follow from the forecast for some hours of one day, or from a gap in it. They
 * are computed, so they say "reaches limits" and never that an advisory is in effect.
 */
export function weatherCautions(hours: readonly Weather[], locale: Locale): Caution[] {
  return [windCautions, seaCautions, gapCautions].flatMap((cautionsOf) =>
    cautionsOf(hours, locale),
  );
}

function windCautions(hours: readonly Weather[], { advisory, zone, units }: Locale): Caution[] {
  const peak = peakOf(hours, "windSpeed");
  const limit = peak && windLimitReached(peak.windSpeed, advisory);
  if (!limit) return [];
  const [first] = hours.filter(({ windSpeed }) => windLimitReached(windSpeed, advisory) === limit);
  const gusts =
    peak.gust === null ? "" : `, gusting ${formatMeasure("speedKt", peak.gust, units)},`;
  return [
    {
      kind: "wind",
      level: limit.level,
      lead: `Wind forecast reaches ${limit.name} limits`,
      text: `from ${formatClock(first.time, zone)}: ${formatMeasure("speedKt", peak.windSpeed, units)}${gusts} at ${formatClock(peak.time, zone)}.`,
    },
  ];
}

function isSteep({ waveHeight, wavePeriod }: Weather): boolean {
  const feet = (waveHeight ?? 0) / METERS_PER_FOOT;
  return feet >= STEEP_SEAS.fromFt && (wavePeriod ?? Infinity) <= feet * STEEP_SEAS.secondsPerFt;
}

function seaCautions(hours: readonly Weather[], { advisory, zone, units }: Locale): Caution[] {
  const isHigh = ({ waveHeight }: Weather) => (waveHeight ?? 0) > advisory.seasFt * METERS_PER_FOOT;
  const rough = hours.filter(hours.some(isHigh) ? isHigh : isSteep);
  const peak = peakOf(rough, "waveHeight");
  if (!peak) return [];
  const height = formatMeasure("waveM", peak.waveHeight, units);
  const period =
    peak.wavePeriod === null ? "" : ` every ${formatMeasure("periodS", peak.wavePeriod, units)}`;
  const text = `from ${formatClock(rough[0].time, zone)}: ${height}${period} at ${formatClock(peak.time, zone)}.`;
  if (!isHigh(peak)) return [{ level: "caution", lead: "Steep seas forecast", text }];
  const steep = hours.find(isSteep);
  const more = steep ? ` Steep from ${formatClock(steep.time, zone)}.` : "";
  return [{ level: "caution", lead: "Sea forecast reaches advisory limits", text: text + more }];
}

function gapCautions(hours: readonly Weather[], { isInside, zone }: Locale): Caution[] {
  const gaps = hours.filter(
    ({ windSpeed, waveHeight }) => windSpeed === null || waveHeight === null,
  );
  if (hours.length > 0 && gaps.length === 0) return [];
  const lacksWind = gaps.some(({ windSpeed }) => windSpeed === null);
  const lacksWaves = gaps.some(({ waveHeight }) => waveHeight === null);
  const what = lacksWind === lacksWaves ? "Wind and wave" : lacksWind ? "Wind" : "Wave";
  const when =
    gaps.length < hours.length ? `The gap starts at ${formatClock(gaps[0].time, zone)}. ` : "";
  const why = isInside && what === "Wave" && !when ? `${NO_WAVES_INSIDE} ` : "";
  return [missingDataCaution(`${what} forecast`, `${when}${why}Check the official forecast.`)];
}
