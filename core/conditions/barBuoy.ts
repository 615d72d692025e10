import { minBy } from "es-toolkit/array";
import { distanceNm, type LatLon } from "../geo";
import type { Buoy, BuoyReadings, MarineReport } from "./report";

/** The least change that counts as a trend. Readings scatter by less from one to the next. */
const TREND_M = 0.25;

/** The nearest buoy with a wave height. One that is reporting goes before one that has gone quiet. */
export function nearestWaveBuoy(
  { buoys }: MarineReport,
  entrance: LatLon,
): (Buoy & { isStale: boolean }) | null {
  const measuring = buoys.flatMap((part) =>
    part.status !== "unavailable" && part.data.readings.waveM
      ? { ...part.data, isStale: part.status === "stale" }
      : [],
  );
  const fresh = measuring.filter(({ isStale }) => !isStale);
  const rangeOf = ({ position }: Buoy) => (position ? distanceNm(entrance, position) : Infinity);
  return minBy(fresh.length > 0 ? fresh : measuring, rangeOf) ?? null;
}

export type SeaTrend = "building" | "easing" | "steady";

/** How the sea has changed over the last few hours. Null without an earlier reading. */
export function findSeaTrend({ waveM, earlierWaveM }: BuoyReadings): SeaTrend | null {
  if (!waveM || !earlierWaveM) return null;
  const changeM = waveM.value - earlierWaveM.value;
  if (Math.abs(changeM) < TREND_M) return "steady";
  return changeM > 0 ? "building" : "easing";
}

/** Names a buoy as "Grays Harbor buoy" or, where its name is not known, "Buoy 46211". */
export function nameBuoy({ name, station }: Buoy): string {
  return name ? `${name} buoy` : `Buoy ${station}`;
}
