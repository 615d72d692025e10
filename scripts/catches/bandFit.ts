import { boundsContain, latLonSchema } from "@core/geo";
import {
  type FittedBand,
  fitTemperature,
  type SpeciesId,
  TEMPERATURE_MARGIN_C,
} from "@core/species";
import { maxBy, partition } from "es-toolkit/array";
import { meanBy, median, percentile, range, round } from "es-toolkit/math";
import path from "node:path";
import { z } from "zod";
import { readRows } from "./rows";
import { aucOf } from "./statistics";

const ROD_AND_REEL = { file: "atlantic-rod-and-reel", when: "year", temperature: "sst_c" };
const TRAWLS = { file: "atlantic-trawls", when: "date", temperature: "bottom_temp_c" };
const LONGLINES = {
  file: "hawaii-longline",
  when: "year",
  temperature: "sst_c",
  effort: "effort_hooks",
  within: { south: 15, west: -165, north: 25, east: -150 },
};

/** A file of catches, and the columns that hold one species' records. */
type CatchSource = typeof TRAWLS & Partial<typeof LONGLINES> & { count: string };

/** Where each fitted band's catches are, by basin. */
export const BAND_SOURCES = {
  atlantic: {
    albacore: { ...ROD_AND_REEL, count: "albacore_count" },
    bluefin: { ...ROD_AND_REEL, count: "atlantic_bluefin_count" },
    yellowfin: { ...ROD_AND_REEL, count: "yellowfin_count" },
    bigeye: { ...ROD_AND_REEL, count: "bigeye_count" },
    wahoo: { ...ROD_AND_REEL, count: "wahoo_count" },
    blueMarlin: { ...ROD_AND_REEL, count: "blue_marlin_count" },
    whiteMarlin: { ...ROD_AND_REEL, count: "white_marlin_count" },
    blackSeaBass: { ...TRAWLS, count: "black_sea_bass_count" },
    cod: { ...TRAWLS, count: "cod_count" },
  },
  hawaii: {
    albacore: { ...LONGLINES, count: "albacore_count" },
    yellowfin: { ...LONGLINES, count: "yellowfin_count" },
    bigeye: { ...LONGLINES, count: "bigeye_count" },
    blueMarlin: { ...LONGLINES, count: "blue_marlin_count" },
    stripedMarlin: { ...LONGLINES, count: "striped_marlin_count" },
  },
};

/**
 * These are caught all summer in water of 30 °C, which the files' monthly means barely reach. So
 * only the cool end of their band is fitted.
 */
const TROPICAL: { ids: SpeciesId[]; highC: number } = {
  ids: ["yellowfin", "wahoo", "blueMarlin", "whiteMarlin"],
  highC: 30,
};
const STEP_C = 0.5;
const NARROWEST_C = 2;
const HELD_OUT_EVERY_YEARS = 3;

interface Effort {
  celsius: number;
  isCaught: boolean;
}
type Band = Omit<FittedBand, "auc">;

export const isHeldOut = (year: number) => year % HELD_OUT_EVERY_YEARS === 0;

/**
 * A species' records, split by year into those to fit and those to check on. A month of longlines
 * always catches some, so there the better half by catch rate counts as caught.
 */
export function readEfforts(folder: string, source: CatchSource) {
  const { file, when, temperature, count, effort, within } = source;
  const columns: Record<string, z.ZodType<number | null>> = {
    ...latLonSchema.shape,
    [when]: z.coerce.string().transform((text) => parseInt(text)),
    [temperature]: z.number().nullable(),
    [count]: z.number().nullable(),
    ...(effort && { [effort]: z.number() }),
  };
  const rows = readRows(path.join(folder, `catches/${file}.csv`), z.object(columns))
    .filter((row) => row[temperature] !== null && row[count] !== null)
    .filter((row) => !within || boundsContain(within, latLonSchema.parse(row)))
    .map((row) => ({
      year: row[when]!,
      celsius: row[temperature]!,
      rate: row[count]! / (effort ? row[effort]! : 1),
    }));
  const usual = effort ? median(rows.map(({ rate }) => rate)) : 0;
  const [heldOut, fitted] = partition(
    rows.map((row) => ({ ...row, isCaught: row.rate > usual })),
    ({ year }) => isHeldOut(year),
  );
  return { fitted, heldOut };
}

function scorerOf({ low, high }: Band) {
  const band = { prefTempMinC: low, prefTempMaxC: high };
  return ({ celsius }: Effort) => fitTemperature(band, celsius);
}

export function bandAuc(band: Band, efforts: readonly Effort[]): number {
  const scoreOf = scorerOf(band);
  return aucOf(efforts.map((effort) => ({ ...effort, score: scoreOf(effort) })));
}

/**
 * Fits the band under which catches outscore blanks by the most. It lies within the temperatures of
 * the catches, and gives at least half marks to all but a twentieth of them at each end.
 */
export function fitBand(id: SpeciesId, efforts: ReturnType<typeof readEfforts>): FittedBand {
  const [caught, blank] = partition(efforts.fitted, ({ isCaught }) => isCaught);
  const [coldest, cool, warm, warmest] = [1, 5, 95, 99].map((rank) =>
    percentile(
      caught.map(({ celsius }) => celsius),
      rank,
    ),
  );
  const lows = stepsBetween(coldest, cool + TEMPERATURE_MARGIN_C / 2);
  const highs = TROPICAL.ids.includes(id)
    ? [TROPICAL.highC]
    : stepsBetween(warm - TEMPERATURE_MARGIN_C / 2, warmest);
  const candidates = lows
    .flatMap((low) => highs.map((high) => ({ low, high })))
    .filter(({ low, high }) => high - low >= NARROWEST_C);
  const band = maxBy(
    candidates,
    (one) => meanBy(caught, scorerOf(one)) - meanBy(blank, scorerOf(one)),
  )!;
  return { ...band, auc: round(bandAuc(band, efforts.heldOut), 3) };
}

function stepsBetween(from: number, to: number): number[] {
  return range(Math.ceil(from / STEP_C), Math.floor(to / STEP_C) + 1).map((step) => step * STEP_C);
}
