import { z } from "zod";
import { bearingOfVector } from "../../geo";
import type { SpeciesId } from "../../species";
import { keysOf } from "../../util/collections";
import type { Band } from "./band";
import type { LayerId } from "./catalog";

export type BottomFishId = Extract<SpeciesId, "halibut" | "lingcod" | "rockfish" | "shelfRockfish">;

/** How the bottom's rating, from 0 to 1, is coded. */
export const RATING_BAND: Band = { min: 0, max: 1, step: 0.01, scale: "linear" };

/** One number that can be read from a layer, such as the wind's speed. */
export interface Field {
  layerId: LayerId;
  /** The layer's bands that `derive` takes, in order. */
  bands: readonly number[];
  derive(first: number, second: number): number;
  /** Set if the field is not the depth itself, but the bottom's rating for this fish. */
  ratedFor?: BottomFishId;
}

const stored = (layerId: LayerId, band = 0): Field => ({
  layerId,
  bands: [band],
  derive: (value) => value,
});
const ofVector = (layerId: LayerId, derive: Field["derive"]): Field => ({
  layerId,
  bands: [0, 1],
  derive,
});
const comingFrom = (east: number, north: number) => bearingOfVector(-east, -north);
const bottomFor = (ratedFor: BottomFishId): Field => ({ ...stored("depth"), ratedFor });

/** Every field. Wind and waves are named by where they come from, a current by where it goes. */
export const FIELDS = {
  sst: stored("sst"),
  sstAnalysis: stored("sstAnalysis"),
  breakDistance: stored("breakDistance"),
  temperature10: stored("temperature10"),
  temperature30: stored("temperature30"),
  temperature50: stored("temperature50"),
  temperature100: stored("temperature100"),
  temperature200: stored("temperature200"),
  seabedTemperature: stored("seabedTemperature"),
  chlorophyll: stored("chlorophyll"),
  clarity: stored("clarity"),
  hyperspectral: stored("hyperspectral"),
  windSpeed: ofVector("wind", Math.hypot),
  windDirection: ofVector("wind", comingFrom),
  gust: stored("wind", 2),
  waveHeight: stored("waves"),
  wavePeriod: stored("waves", 1),
  waveDirection: stored("waves", 2),
  windWaveHeight: stored("windWaves"),
  windWavePeriod: stored("windWaves", 1),
  windWaveDirection: stored("windWaves", 2),
  swellHeight: stored("swell"),
  swellPeriod: stored("swell", 1),
  swellDirection: stored("swell", 2),
  outlookWindSpeed: ofVector("windOutlook", Math.hypot),
  outlookWindDirection: ofVector("windOutlook", comingFrom),
  outlookGust: stored("windOutlook", 2),
  outlookWaveHeight: stored("waveOutlook"),
  outlookWavePeriod: stored("waveOutlook", 1),
  outlookWaveDirection: stored("waveOutlook", 2),
  currentSpeed: ofVector("currents", Math.hypot),
  currentDirection: ofVector("currents", bearingOfVector),
  salinity: stored("salinity"),
  seaHeight: stored("seaHeight"),
  depth: stored("depth"),
  halibutBottom: bottomFor("halibut"),
  lingcodBottom: bottomFor("lingcod"),
  rockfishBottom: bottomFor("rockfish"),
  shelfRockfishBottom: bottomFor("shelfRockfish"),
  radar: stored("radar"),
};

export type FieldId = keyof typeof FIELDS;

export const fieldIdSchema = z.enum(keysOf(FIELDS));

const BOTTOM_FIELDS: Partial<Record<SpeciesId, FieldId>> = {
  halibut: "halibutBottom",
  lingcod: "lingcodBottom",
  rockfish: "rockfishBottom",
  shelfRockfish: "shelfRockfishBottom",
};

/** The field that rates the bottom for a species, if it is a bottom fish. */
export const bottomField = (speciesId: SpeciesId) => BOTTOM_FIELDS[speciesId];

export const subsurfaceFieldSchema = fieldIdSchema.extract([
  "temperature10",
  "temperature30",
  "temperature50",
  "temperature100",
  "temperature200",
  "seabedTemperature",
]);
