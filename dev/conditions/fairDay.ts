import type { LatLon } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { usual } from "@dev/ocean/sample/climate";
import { isNorthwest } from "@dev/ocean/sample/sheets";
import { windWavesM } from "@dev/ocean/sample/weather";

const NORTHWEST_DAY = { windKt: 11, windFrom: 325, waveM: 1.5, waveSeconds: 10, celsius: 13.5 };

/** A fair day in coastal waters, in keeping with the sample ocean's climate. */
export function fairDayAt(point: LatLon): typeof NORTHWEST_DAY {
  if (isNorthwest(nearestRegion(point))) return NORTHWEST_DAY;
  const windKt = usual("windKt", point);
  return {
    windKt,
    windFrom: usual("windFrom", point),
    waveM: Math.hypot(usual("swellM", point), windWavesM(windKt)),
    waveSeconds: usual("swellSeconds", point),
    celsius: usual("celsius", point) + usual("inshoreWarmth", point) / 2,
  };
}
