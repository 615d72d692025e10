import { boundsAround, type LatLon } from "@core/geo";
import { buildGrid, geometryOver, type Grid } from "@core/geo/grid";
import type { Region } from "@core/geo/regions";
import { NO_ECHO_DBZ } from "@core/ocean/layers";
import type { Strike } from "@core/ocean/tiles";
import { HOUR_MS, type Span } from "@core/time";
import { ramp } from "@core/util/math";
import { CLEAR_WATER, CLOUD_GAP, STORM } from "@dev/ocean/landmarks";
import { offshoreKm, shoreKm } from "./coast";
import { bell, interpolate, kmBetween, noise } from "./shapes";
import { cellsOver, isNorthwest } from "./sheets";

const RADAR_WEST_LIMIT = -128.3;
const RADAR_REACH_KM = 320;
const STORM_REACH_NM = 70;
const HOURS_BETWEEN_STORMS = 3;
/** In degrees an hour: 14 kt toward the northeast. */
const STORM_MOTION = { lat: 0.17, lon: 0.24 };
const STRIKE_INTERVAL_MS = 25_000;

const [banks, wisps, cores, showers] = [110, 16, 11, 4].map((km, at) => noise(10 + at, km));

/** Tells whether cloud hides a point from a pass made so many hours after the start. */
export function cloudsOver(region: Region, hours: number): (point: LatLon) => boolean {
  const { bounds, step } = cellsOver(region, 0.08);
  const thickness = buildGrid(geometryOver(bounds, step), (point) => {
    const ragged = wisps({ lat: point.lat, lon: point.lon - hours * 0.002 });
    const bank = banks({ lat: point.lat + hours * 0.31, lon: point.lon - hours * 0.17 });
    // The air over the upwelling is mostly clear, and around the landmarks always. Other regions
    // get a single pass, so it has to see all the water in every port's first view.
    const clearing = isNorthwest(region)
      ? 0.6 * ramp(offshoreKm(point), 190, 90) + bell(kmBetween(point, CLEAR_WATER), 90)
      : 0.15 + 0.7 * ramp(shoreKm(point), 430, 330);
    const lasting = (24 - kmBetween(point, CLOUD_GAP)) / 40;
    return Math.max(bank - clearing - 0.4, lasting) + 0.2 * ragged;
  });
  return (point) => interpolate(thickness, point) > 0;
}

/** The storms alive at a time: each builds, crosses the grounds and dies as the next one builds. */
function stormsAt(hours: number) {
  const latest = Math.floor(hours / HOURS_BETWEEN_STORMS);
  return [latest, latest + 1].map((number) => {
    const age = hours - number * HOURS_BETWEEN_STORMS;
    return {
      center: { lat: STORM.lat + age * STORM_MOTION.lat, lon: STORM.lon + age * STORM_MOTION.lon },
      vigor: bell((age / HOURS_BETWEEN_STORMS) ** 2, 0.6),
    };
  });
}

/** A scan made so many hours after the start. The radars on the coast see only so far. */
export function radarScan(region: Region, hours: number): Grid {
  const { bounds, step } = cellsOver(region, 0.04);
  const geometry = geometryOver(bounds, step);
  if (!isNorthwest(region))
    return buildGrid(geometry, (point) => (shoreKm(point) > RADAR_REACH_KM ? NaN : NO_ECHO_DBZ));
  const storms = stormsAt(hours);
  const { south, north } = boundsAround([STORM], STORM_REACH_NM);
  return buildGrid(geometry, (point) => {
    if (point.lon < RADAR_WEST_LIMIT) return NaN;
    return point.lat < south || point.lat > north ? NO_ECHO_DBZ : reflectivity(storms, point);
  });
}

function reflectivity(storms: ReturnType<typeof stormsAt>, point: LatLon): number {
  let dbz = NO_ECHO_DBZ;
  for (const { center, vigor } of storms) {
    const inside = { lat: point.lat - center.lat, lon: point.lon - center.lon };
    // Sheared into a line that lies across its track.
    const rain =
      vigor * bell(kmBetween({ lat: point.lat, lon: point.lon + inside.lat }, center), 32);
    if (rain > 0.1) dbz = Math.max(dbz, rain * (50 + 19 * cores(inside)) + 4 * showers(inside) - 4);
  }
  return dbz;
}

/** The lightning of a span. Strikes fall where the radar shows heavy rain. */
export function strikesIn(span: Span, start: number): Strike[] {
  const strikes = [];
  const first = Math.floor((span.start - start) / STRIKE_INTERVAL_MS) + 1;
  for (let count = first; start + count * STRIKE_INTERVAL_MS <= span.end; count++) {
    const hours = (count * STRIKE_INTERVAL_MS) / HOUR_MS;
    const storms = stormsAt(hours);
    for (const { center } of storms) {
      const lat = center.lat + 0.2 * showers({ lat: count, lon: 0.3 });
      const lon = center.lon + 0.3 * showers({ lat: 0.7, lon: count });
      const time = start + count * STRIKE_INTERVAL_MS;
      if (reflectivity(storms, { lat, lon }) >= 28) strikes.push({ lat, lon, time });
    }
  }
  return strikes;
}
