import { distanceNm } from "../../geo";
import { FIELDS, LAYERS } from "../../ocean/layers";
import { isPassCurrent } from "../../ocean/sampling";
import type { Moment } from "../../records";
import { MINUTE_MS } from "../../time";
import { listReadings, type Reading } from "./readings";
import { OCEAN_READINGS, tidePortFor } from "./take";

/**
 * How far a record may move and keep its readings: about one cell of the finest layer, which is
 * depth.
 */
const SAME_PLACE_NM = 0.25;
/** How far its time may move: half of a forecast's shortest step. */
const SAME_TIME_MS = 30 * MINUTE_MS;

type Destination = Omit<Moment, "snapshot">;

/** Splits a record's readings into those that hold at another time and place too, and the rest. */
export function splitReadings(from: Moment, to: Destination) {
  const readings = listReadings(from.snapshot);
  const kept = readings.filter((reading) => stillHolds(reading, from, to));
  return { kept, outdated: readings.filter((reading) => !kept.includes(reading)) };
}

function stillHolds({ name, sourceTime }: Reading, from: Moment, to: Destination): boolean {
  const isSameTime = Math.abs(to.time - from.time) <= SAME_TIME_MS;
  const isSamePlace = distanceNm(from, to) <= SAME_PLACE_NM;
  if (isSameTime && isSamePlace) return true;
  if (name === "tideHeightFt" || name === "tidePhase") {
    return isSameTime && tidePortFor(from) === tidePortFor(to);
  }
  if (!isSamePlace) return false;
  const { kind } = LAYERS[FIELDS[OCEAN_READINGS[name]].layerId];
  if (kind === "satellite") return sourceTime !== undefined && isPassCurrent(sourceTime, to.time);
  return kind === "static";
}
