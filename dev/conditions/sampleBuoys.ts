import { DAY_MS, HOUR_MS, MINUTE_MS, startOfHour } from "@core/time";
import type { ListedBuoy } from "@functions/conditions/services";
import { fairDayAt } from "./fairDay";

/** Roughly where each buoy or pier station lies, as latitude and longitude. Model-labelled. */
// prettier-ignore
const WEATHER_BUOYS = {
  // The West Coast.
  46132: [49.7, -127.9], 46206: [48.8, -126], 46087: [48.5, -124.7], 46088: [48.3, -123.2],
  46041: [47.35, -124.75], 46029: [46.15, -124.5], 46089: [45.9, -125.8], 46050: [44.7, -124.5],
  46015: [42.75, -124.85], 46027: [41.85, -124.4], 46022: [40.7, -124.55], 46014: [39.2, -124],
  46026: [37.75, -122.85], 46042: [36.8, -122.4], 46011: [34.95, -121], 46053: [34.25, -119.85],
  46025: [33.75, -119.05], 46086: [32.5, -118.05],
  // Alaska and Hawaii.
  46145: [54.4, -132.4], 46084: [56.6, -136.05], 46082: [59.65, -143.35], 46060: [60.6, -146.8],
  46081: [60.8, -148.3], 46076: [59.5, -148], 46108: [59.6, -151.85], 46080: [57.9, -150.1],
  51205: [21, -156.4], 51206: [19.8, -154.95], 51213: [20.75, -157], 51212: [21.3, -158.15],
  51201: [21.7, -158.1], 51211: [21.28, -157.95], 51208: [22.3, -159.55],
  // The Gulf.
  42020: [26.95, -96.7], 42019: [27.9, -95.35], 42035: [29.25, -94.4], 42084: [29, -89.65],
  42040: [29.2, -88.25], 42012: [30.05, -87.55], PCBF1: [30.2, -85.9], SGOF1: [29.4, -84.85],
  42098: [27.6, -82.95], 42023: [26, -83.1], SANF1: [24.45, -81.9], SMKF1: [24.6, -81.1],
  // The Atlantic.
  FWYF1: [25.6, -80.1], 41114: [27.55, -80.2], 41009: [28.5, -80.2], 41112: [30.7, -81.3],
  41008: [31.4, -80.85], 41004: [32.5, -79.1], 41013: [33.45, -77.75], 41064: [34.2, -76.95],
  41025: [35, -75.45], 44014: [36.6, -74.85], 44009: [38.45, -74.7], 44025: [40.25, -73.15],
  44097: [40.95, -71.1], 44008: [40.5, -69.25], 44013: [42.35, -70.65], 44098: [42.8, -70.15],
  44007: [43.5, -70.15],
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
    const { windKt, windFrom, waveM, waveSeconds, celsius } = fairDayAt({ lat, lon });
    const swing = Math.cos((2 * Math.PI * time) / DAY_MS + lat);
    const reading = (mean: number, range: number) => ({ value: mean + range * swing, time });
    const wind = station in WEATHER_BUOYS ? reading : () => null;
    return {
      station,
      position: { lat, lon },
      readings: {
        windKt: wind(windKt, 4),
        windDirection: wind(windFrom, 15),
        gustKt: wind(windKt + 4, 5),
        waveM: reading(waveM, waveM / 5),
        earlierWaveM: { value: waveM, time: time - 3 * HOUR_MS },
        wavePeriodS: reading(waveSeconds, 1),
        waterC: reading(celsius, 0.6),
      },
    };
  });
}
