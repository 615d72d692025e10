import type { LatLon } from "@core/geo";
import { lerp, RADIANS_PER_DEGREE, ramp } from "@core/util/math";
import { BLOW_HOURS, OUTLOOK_HOURS } from "@dev/ocean/landmarks";
import { awayFromWestCoast, usual } from "./climate";
import { offshoreKm } from "./coast";
import { bell, noise } from "./shapes";

const LIGHTEST_KT = 1;
const WEST_COAST_SWELL_M = 1.15;

const [puffs, shifts, sets] = [170, 260, 400].map((km, at) => noise(20 + at, km));

/**
 * The sample weather: each coast's summer breeze, which freshens on the fourth day and then falls
 * calm. In the Northwest, a front from the west first backs it into a southerly blow.
 */
export function weatherAt(point: LatLon, hours: number) {
  const { lat, lon } = point;
  const drifted = { lat: lat + hours * 0.03, lon: lon - hours * 0.09 };
  const sinceFront = hours - BLOW_HOURS.peak - 1.2 * (lon + 124.5);
  const away = awayFromWestCoast(point);
  const inItsPath = ramp(lat, 38, 44) * (1 - away);
  const blow = bell(sinceFront, (BLOW_HOURS.end - BLOW_HOURS.start) / 3.5) * inItsPath;
  const exposure = lerp(0.75, 1, ramp(offshoreKm(point), 0, 50));
  const offTheCapes = 6 * bell(lat - 40.5, 2.2) * (1 - away);
  const [fresh, calm] = [
    bell(hours - OUTLOOK_HOURS.fresh, 14),
    bell(hours - OUTLOOK_HOURS.calm, 20),
  ];
  const meanKt = lerp(9.5, usual("windKt", point), away);
  const fair = meanKt + 2.2 * puffs(drifted) + 1.5 * Math.sin((hours * Math.PI) / 12) + offTheCapes;
  const breeze = Math.max(LIGHTEST_KT, fair + 9 * fresh - 4 * calm);
  const prevailing = lerp(325, usual("windFrom", point), away);
  const from = lerp(prevailing, 205, Math.sqrt(blow)) + 20 * shifts(drifted);
  const knots = exposure * lerp(breeze, 28, blow);
  const toward = (from + 180) * RADIANS_PER_DEGREE;
  const wind = [knots * Math.sin(toward), knots * Math.cos(toward), 1.2 * knots + 1];
  return { wind, knots, from, blow, exposure, drifted, leftoverM: 0.7 * fresh - 0.3 * calm };
}

export const windWavesM = (knots: number) => 0.15 + 0.0034 * knots * knots;

/** The height, period and direction of the whole sea, then of the wind waves, then of the swell. */
export function seasAt(point: LatLon, hours: number): number[] {
  const { knots, from, blow, exposure, drifted, leftoverM } = weatherAt(point, hours);
  const set = sets(drifted);
  const windWaves = [windWavesM(knots), 2.6 + 0.17 * knots, from];
  const away = awayFromWestCoast(point);
  const size = lerp(1, usual("swellM", point) / WEST_COAST_SWELL_M, away);
  const swell = [
    size * exposure * (WEST_COAST_SWELL_M + 0.2 * set + blow + leftoverM),
    lerp(11, usual("swellSeconds", point), away) + set,
    lerp(288, usual("swellFrom", point), away) + 10 * set - 25 * blow,
  ];
  const dominant = windWaves[0] > swell[0] ? windWaves : swell;
  return [Math.hypot(windWaves[0], swell[0]), dominant[1], dominant[2], ...windWaves, ...swell];
}
