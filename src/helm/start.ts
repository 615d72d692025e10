import { warnOfBoundaries } from "@/chart/boundaryWarnings";
import { watchFixes } from "@/map/position";
import { createLog } from "@/services/log";
import { followOuting } from "@/steering/outing";
import { followDrift } from "./drift";
import { followTripProgress } from "./targets";

const log = createLog("helm/start");

/** Starts what follows the boat's fixes, whether or not the helm view is open. */
export function startHelm(): () => void {
  const stops = [
    followOuting(),
    followDrift(),
    followTripProgress(),
    watchFixes((fix) => void warnOfBoundaries(fix).catch(log.error)),
  ];
  return () => stops.forEach((stop) => stop());
}
