import { nearestPort, type Port } from "../../chart";
import { solunarPhaseAt } from "../../conditions/almanac";
import { tideAt, type TideTable } from "../../conditions/tides";
import { METERS_PER_FOOT } from "../../format/units";
import { type Bounds, boundsAround, distanceNm, type LatLon } from "../../geo";
import { type FieldId, FIELDS } from "../../ocean/layers";
import { type OceanSource, openSampler, type SamplerScope } from "../../ocean/sampling";
import { type EnvSnapshot, READING_NAMES } from "../../records";
import { keysOf, tabulate } from "../../util/collections";
import { fillGaps, type Reading } from "./readings";

/** How far from a port its tide is recorded. Farther out, it says little. */
const TIDE_RANGE_NM = 100;

/** The field behind each reading. The surface temperature is observed, never the cloud-free estimate. */
export const OCEAN_READINGS = {
  sst: "sst",
  chlorophyll: "chlorophyll",
  clarity: "clarity",
  windKt: "windSpeed",
  windDir: "windDirection",
  waveM: "waveHeight",
  swellPeriodS: "swellPeriod",
  currentKt: "currentSpeed",
  currentDir: "currentDirection",
  salinity: "salinity",
  depthM: "depth",
  breakDistanceKm: "breakDistance",
  temperature30C: "temperature30",
  seabedTemperatureC: "seabedTemperature",
} satisfies Partial<Record<Reading["name"], FieldId>>;

export const SNAPSHOT_LAYERS = Object.values(OCEAN_READINGS).map((id) => FIELDS[id].layerId);

export function snapshotScope(area: Bounds, time: number): SamplerScope {
  return {
    fields: Object.values(OCEAN_READINGS),
    area,
    span: { start: time, end: time },
    now: time,
  };
}

export function tidePortFor(point: LatLon): Port | null {
  const port = nearestPort(point);
  return distanceNm(point, port) <= TIDE_RANGE_NM ? port : null;
}

/** A snapshot with only the solunar period, which needs no data. With no point, that is a gap too. */
export function blankSnapshot(point: LatLon | null, time: number): EnvSnapshot {
  const gaps = tabulate(READING_NAMES, () => null);
  const solunarPhase = point && solunarPhaseAt(point, time);
  return { ...gaps, solunarPhase, capturedAt: time, sourceTimes: {} };
}

/**
 * Rounds a reading to more digits than any layer has, so that no record stores a float's long tail.
 */
const tidy = (value: number) => Number(value.toPrecision(5));

export async function takeSnapshot(
  { ocean, tides }: { ocean: OceanSource; tides: TideTable | null },
  point: LatLon,
  time: number,
): Promise<EnvSnapshot> {
  const sampler = await openSampler(ocean, snapshotScope(boundsAround([point]), time));
  const readings = keysOf(OCEAN_READINGS).flatMap((name): Reading[] => {
    const { value, sourceTime } = sampler.sample(OCEAN_READINGS[name], point, time);
    if (value === null || sourceTime === null) return [];
    const isDirection = name === "windDir" || name === "currentDir";
    return [{ name, value: isDirection ? Math.round(value) % 360 : tidy(value), sourceTime }];
  });

  const tide = tides && tideAt(tides, time);
  if (tide) {
    const sourceTime = tides.fetchedAt;
    readings.push(
      { name: "tideHeightFt", value: tidy(tide.heightM / METERS_PER_FOOT), sourceTime },
      { name: "tidePhase", value: tide.phase, sourceTime },
    );
  }
  return fillGaps(blankSnapshot(point, time), readings);
}
