import { packFeatures } from "@core/ocean/tiles";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { seededRandom } from "@dev/seededRandom";
import { NOW } from "../ocean";
import { publishOcean, USUAL_LAYERS } from "./network";

const random = seededRandom(3);

export const several = (length, make) => Array.from({ length }, (_, index) => make(index));

export const spotOffWestport = () => ({ lat: 46.2 + 1.4 * random(), lon: -125.6 + 1.3 * random() });

export function pathOffWestport(length) {
  const { lat, lon } = spotOffWestport();
  return several(length, (step) => ({ lat: lat + 0.04 * step, lon: lon + 0.1 * random() }));
}

const pack = (layerId, features) =>
  packFeatures({ layerId, regionId: "pnw", source: "Test", sourceTime: NOW }, features);
const breakLine = () => ({ points: pathOffWestport(8), strength: random(), time: NOW - HOUR_MS });
const strike = (minutes) => ({ ...spotOffWestport(), time: NOW - (12 - minutes) * MINUTE_MS });

/** Has the server add breaks and lightning to its usual ocean. */
export function publishBusyOcean() {
  publishOcean(
    ...USUAL_LAYERS,
    pack("temperatureBreaks", several(12, breakLine)),
    pack("colorBreaks", several(6, breakLine)),
    pack("lightning", {
      watched: { start: NOW - 30 * MINUTE_MS, end: NOW },
      strikes: several(12, strike),
    }),
  );
}
