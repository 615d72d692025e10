import { portById } from "@core/chart";
import { HOUR_MS } from "@core/time";
import { range } from "es-toolkit/math";
import { frameOf, NOW } from "./ocean";

export const WESTPORT = portById("westport-wa");
export const GUIDE_CANYON = { lat: 46.5667, lon: -124.7833, name: "Guide Canyon" };

/** An hour of a day, counted from the Saturday on which the tests start at 06:00. */
export const onDay = (day, hour) => NOW + (24 * day + hour - 6) * HOUR_MS;

/** The hourly forecast and the outlook, with a west wind of so many knots at each time. */
export function weekLayers(knotsAt: (time: number) => number = () => 8, seaM = 1) {
  const over = (first, last) => ({
    times: range(first, last + 1, 3).map((hours) => NOW + hours * HOUR_MS),
    step: 0.5,
    bounds: { south: 46, west: -126, north: 48, east: -123.5 },
    sourceTime: NOW - 6 * HOUR_MS,
  });
  const wind = [(_, time) => knotsAt(time), 0, (_, time) => knotsAt(time) + 3];
  const waves = [seaM, 10, 290];
  return {
    wind: frameOf("wind", wind, over(-6, 78)),
    waves: frameOf("waves", waves, over(-6, 78)),
    windOutlook: frameOf("windOutlook", wind, over(66, 174)),
    waveOutlook: frameOf("waveOutlook", waves, over(66, 174)),
  };
}
