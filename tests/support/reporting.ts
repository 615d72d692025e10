import { DEFAULT_UNITS } from "@core/format/units";
import { HOUR_MS } from "@core/time";
import { buildFactSheet } from "@core/trips/report";
import { quietReport } from "./marine";
import { frameOf, NOW, oceanOf } from "./ocean";
import { planOn } from "./planning";

const bounds = { south: 46, west: -126, north: 48, east: -123.5 };

export const pass = (layerId, value) =>
  frameOf(layerId, [value], { bounds, times: [NOW - 9 * HOUR_MS], source: `${layerId} source` });

export const forecast = (layerId, bands, hours = 24) =>
  frameOf(layerId, bands, {
    bounds,
    step: 0.25,
    times: Array.from({ length: hours / 3 + 2 }, (_, step) => NOW + (step - 1) * 3 * HOUR_MS),
    source: `${layerId} source`,
  });

/** The same everywhere, so that a test knows each figure. */
export const LAYERS = {
  sst: pass("sst", 16),
  sstAnalysis: pass("sstAnalysis", 17),
  breakDistance: pass("breakDistance", 2),
  chlorophyll: pass("chlorophyll", 0.25),
  clarity: pass("clarity", 0.06),
  depth: pass("depth", 366),
  seaHeight: pass("seaHeight", 0.1),
  salinity: forecast("salinity", [32.4]),
  seabedTemperature: forecast("seabedTemperature", [7]),
  currents: forecast("currents", [0, -0.4]),
  wind: forecast("wind", [8, 0, 11]),
  waves: forecast("waves", [1.5, 11, 290]),
  swell: forecast("swell", [1.2, 12, 315]),
  windWaves: forecast("windWaves", [0.6, 4, 270]),
};
const oceanWith = (changes = {}) =>
  oceanOf(...Object.values({ ...LAYERS, ...changes }).filter(Boolean));

/** High water at 03:00 and 15:00 on the day, which starts at 06:00 on a Saturday. */
export const TIDES = {
  source: "tide source",
  fetchedAt: NOW,
  curve: null,
  extremes: [-3, 3, 9, 15, 21].map((hours, index) => ({
    kind: index % 2 ? "low" : "high",
    time: NOW + hours * HOUR_MS,
    heightM: index % 2 ? -0.25 : 2.4,
  })),
};

const plans = new Map();

/** The facts for a trip that was planned in fair weather, and is reported on with these changes. */
export async function sheetWith({ species = "albacore", layers, trip, ...context }: any = {}) {
  const planning = { now: NOW, tides: TIDES, request: { departure: NOW } };
  const shelf = () => (species === "halibut" ? { depth: pass("depth", 150) } : {});
  if (!plans.has(species))
    plans.set(species, await planOn(oceanWith(shelf()), "westport-wa", [species], planning));
  return buildFactSheet({
    trip: { ...plans.get(species), ...trip },
    full: true,
    now: NOW,
    ocean: oceanWith(typeof layers === "function" ? layers(plans.get(species)) : layers),
    servedIds: null,
    surface: "sst",
    tides: TIDES,
    marineReport: quietReport(NOW),
    boat: null,
    units: DEFAULT_UNITS,
    ...context,
  });
}

export const draftSaying = (text) => ({
  conditions: text,
  waterStructure: text,
  whereToWork: text,
  safety: text,
});
