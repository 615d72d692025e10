import { DAY_MS, HOUR_MS, MINUTE_MS, startOfHour } from "@core/time";
import type { ListedBuoy } from "@functions/conditions/services";

/** Roughly where each buoy lies, as latitude and longitude. */
const WEATHER_BUOYS = {
  46132: [49.7, -127.9],
  46206: [48.8, -126],
  46087: [48.5, -124.7],
  46088: [48.3, -123.2],
  46041: [47.35, -124.75],
  46029: [46.15, -124.5],
  46089: [45.9, -125.8],
  46050: [44.7, -124.5],
  46015: [42.75, -124.85],
  46027: [41.85, -124.4],
  46022: [40.7, -124.55],
  46014: [39.2, -124],
  46026: [37.75, -122.85],
};
const WAVE_BUOYS = {
  46267: [48.2, -123.6],
  46211: [46.85, -124.25],
  46243: [46.2, -124.15],
  46278: [45.55, -124],
  46229: [43.75, -124.55],
  46244: [40.9, -124.35],
};

/** The others go by their numbers, as any buoy does while the list of names is unavailable. */
export const SAMPLE_BUOY_NAMES = {
  46041: "Cape Elizabeth",
  46029: "Columbia River Bar",
  46050: "Stonewall Bank",
  46211: "Grays Harbor",
  46243: "Clatsop Spit",
};

export function sampleBuoys(now: number): ListedBuoy[] {
  const time = startOfHour(now) - 10 * MINUTE_MS;
  return Object.entries({ ...WEATHER_BUOYS, ...WAVE_BUOYS }).map(([station, [lat, lon]]) => {
    const swing = Math.cos((2 * Math.PI * time) / DAY_MS + lat);
    const reading = (mean: number, range: number) => ({ value: mean + range * swing, time });
    const wind = station in WEATHER_BUOYS ? reading : () => null;
    return {
      station,
      position: { lat, lon },
      readings: {
        windKt: wind(11, 4),
        windDirection: wind(325, 15),
        gustKt: wind(15, 5),
        waveM: reading(1.5, 0.3),
        earlierWaveM: { value: 1.5, time: time - 3 * HOUR_MS },
        wavePeriodS: reading(10, 1),
        waterC: reading(13.5, 0.6),
      },
    };
  });
}
