import { compassPoint } from "../format/navigation";
import {
  formatMeasure,
  type Measure,
  measure,
  METERS_PER_FOOT,
  MISSING,
  type Units,
} from "../format/units";
import { NO_BREAK_NEAR_KM } from "../ocean/layers";
import type { EnvSnapshot, ExtraReadingName, Moment } from "../records";
import type { WaterMatchRef } from "../scoring/waterMatch";
import { formatAge } from "../time";
import { SOLUNAR_NAMES } from "./names";
import { listReadings, type Reading } from "./snapshot";

export interface ShownReading extends Measure {
  label: string;
  /** How old its source was at the time, such as "Pass 9 h before". */
  age?: string;
}

export function tideHeightM({ tideHeightFt }: EnvSnapshot): number | null {
  return tideHeightFt === null ? null : tideHeightFt * METERS_PER_FOOT;
}

export const NO_BREAK_NEAR = "None near";

/**
 * Whether no break was found nearby. The stored distance is then only the limit of the search, and
 * must not be shown.
 */
export function hasNoBreakNear({ extraReadings }: EnvSnapshot): boolean {
  return extraReadings?.breakDistanceKm?.value === NO_BREAK_NEAR_KM;
}

/** Names the temperature at 30 m in the user's depth unit. */
export function midwaterLabel(units: Units): string {
  return `Water at ${formatMeasure("depthM", 30, units)}`;
}

export function describeSnapshot(snapshot: EnvSnapshot, units: Units): ShownReading[] {
  const {
    windDir,
    currentDir,
    tidePhase,
    solunarPhase,
    capturedAt,
    extraReadings: extra,
  } = snapshot;
  const readings = listReadings(snapshot);
  const ageOf = (source: string) => (name: Reading["name"]) => {
    const time = readings.find((reading) => reading.name === name)?.sourceTime;
    if (time === undefined) return undefined;
    const lead = capturedAt - time;
    return `${source} ${formatAge(Math.abs(lead))} ${lead < 0 ? "after" : "before"}`;
  };
  const [pass, run] = [ageOf("Pass"), ageOf("Model")];
  const shown = (label: string, value: Measure, age?: string) => ({ label, ...value, age });
  const followedBy = ({ figure, unit }: Measure, words: string | null) => ({
    figure,
    unit: words && figure !== MISSING ? `${unit} ${words}` : unit,
  });

  const wind = followedBy(
    measure("speedKt", snapshot.windKt, units),
    windDir === null ? null : compassPoint(windDir),
  );
  const current = followedBy(
    measure("currentKt", snapshot.currentKt, units),
    currentDir === null ? null : `to ${compassPoint(currentDir)}`,
  );
  const nearestBreak = hasNoBreakNear(snapshot)
    ? { figure: NO_BREAK_NEAR, unit: "" }
    : measure("shortDistanceKm", extra?.breakDistanceKm?.value, units);
  const deepWater = (label: string, name: ExtraReadingName) =>
    shown(label, measure("temperatureC", extra?.[name]?.value, units), run(name));
  return [
    shown("Sea temperature", measure("temperatureC", snapshot.sst, units), pass("sst")),
    shown("Nearest break", nearestBreak, pass("breakDistanceKm")),
    deepWater(midwaterLabel(units), "temperature30C"),
    deepWater("Water at seabed", "seabedTemperatureC"),
    shown("Chlorophyll", measure("chlorophyll", snapshot.chlorophyll, units), pass("chlorophyll")),
    shown("Clarity", measure("clarity", snapshot.clarity, units), pass("clarity")),
    shown("Salinity", measure("salinity", snapshot.salinity, units), run("salinity")),
    shown("Wind", wind, run("windKt")),
    shown("Current", current, run("currentKt")),
    shown("Seas", measure("waveM", snapshot.waveM, units), run("waveM")),
    shown("Swell period", measure("periodS", snapshot.swellPeriodS, units), run("swellPeriodS")),
    shown("Water depth", measure("depthM", snapshot.depthM, units)),
    shown("Tide", followedBy(measure("tideM", tideHeightM(snapshot), units), tidePhase)),
    shown("Feeding period", {
      figure: solunarPhase ? SOLUNAR_NAMES[solunarPhase] : MISSING,
      unit: "",
    }),
  ];
}

export function waterOf({ lat, lon, time, snapshot }: Moment): WaterMatchRef {
  const { sst, chlorophyll, clarity, salinity, depthM } = snapshot;
  return {
    lat,
    lon,
    validTime: time,
    vector: { sst, chl: chlorophyll, clarity, salinity, depth: depthM },
  };
}
