import { formatMeasure, METERS_PER_FOOT, type Units } from "../format/units";
import { formatClock } from "../time";
import { type Caution, missingDataCaution } from "./caution";
import { peakOf, type Weather } from "./weather";

/** The Weather Service's limits for Washington and Oregon, strongest first. */
const WIND_LIMITS = [
  { fromKt: 64, name: "hurricane force wind warning", level: "warning" },
  { fromKt: 48, name: "storm warning", level: "warning" },
  { fromKt: 34, name: "gale warning", level: "warning" },
  { fromKt: 21, name: "advisory", level: "caution" },
] as const;
const ADVISORY_SEAS_M = 10 * METERS_PER_FOOT;

/**
 * When seas count as steep. The Weather Service's tables are local, so this is the skippers' rule:
 * seas are "square" when the period in seconds nears the height in feet.
 */
const STEEP_SEAS = { fromFt: 5, secondsPerFt: 1.2 };

/** The strongest limit that a wind reaches, judged in the whole knots that are shown. */
export function windLimitReached(windKt: number | null) {
  return WIND_LIMITS.find(({ fromKt }) => Math.round(windKt ?? 0) >= fromKt);
}

interface Wording {
  zone: string;
  units: Units;
}

/**
 * The cautions that follow from the forecast for some hours of one day, or from a gap in it. They
 * are computed, so they say "reaches limits" and never that an advisory is in effect.
 */
export function weatherCautions(hours: readonly Weather[], wording: Wording): Caution[] {
  return [windCautions, seaCautions, gapCautions].flatMap((cautionsOf) =>
    cautionsOf(hours, wording),
  );
}

function windCautions(hours: readonly Weather[], { zone, units }: Wording): Caution[] {
  const peak = peakOf(hours, "windSpeed");
  const limit = peak && windLimitReached(peak.windSpeed);
  if (!limit) return [];
  const [first] = hours.filter(({ windSpeed }) => windLimitReached(windSpeed) === limit);
  const gusts =
    peak.gust === null ? "" : `, gusting ${formatMeasure("speedKt", peak.gust, units)},`;
  return [
    {
      level: limit.level,
      lead: `Wind forecast reaches ${limit.name} limits`,
      text: `from ${formatClock(first.time, zone)}: ${formatMeasure("speedKt", peak.windSpeed, units)}${gusts} at ${formatClock(peak.time, zone)}.`,
    },
  ];
}

const isHigh = ({ waveHeight }: Weather) => (waveHeight ?? 0) > ADVISORY_SEAS_M;

function isSteep({ waveHeight, wavePeriod }: Weather): boolean {
  const feet = (waveHeight ?? 0) / METERS_PER_FOOT;
  return feet >= STEEP_SEAS.fromFt && (wavePeriod ?? Infinity) <= feet * STEEP_SEAS.secondsPerFt;
}

function seaCautions(hours: readonly Weather[], { zone, units }: Wording): Caution[] {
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

function gapCautions(hours: readonly Weather[], { zone }: Wording): Caution[] {
  const gaps = hours.filter(
    ({ windSpeed, waveHeight }) => windSpeed === null || waveHeight === null,
  );
  if (hours.length > 0 && gaps.length === 0) return [];
  const lacksWind = gaps.some(({ windSpeed }) => windSpeed === null);
  const lacksWaves = gaps.some(({ waveHeight }) => waveHeight === null);
  const what = lacksWind === lacksWaves ? "Wind and wave" : lacksWind ? "Wind" : "Wave";
  const when =
    gaps.length < hours.length ? `The gap starts at ${formatClock(gaps[0].time, zone)}. ` : "";
  return [missingDataCaution(`${what} forecast`, `${when}Check the official forecast.`)];
}
