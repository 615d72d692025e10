import { unparse } from "papaparse";
import { type DisplayUnit, displayUnit, type Quantity, type Units } from "../format/units";
import { type Catch, OBSERVATION_NAMES } from "../records";
import { SPECIES } from "../species";
import { formatClock } from "../time";
import { keysOf, tabulate } from "../util/collections";
import type { SpotEntry } from "./entries";
import { OUTCOME_NAMES, SOLUNAR_NAMES, TIDE_NAMES } from "./names";
import { hasNoBreakNear, midwaterLabel, NO_BREAK_NEAR, tideHeightM } from "./readings";
import { hookDepthUnit } from "./catches";

/** Marks the file as UTF-8. Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = "\uFEFF";
/**
 * Matches a cell that a spreadsheet would run as a formula. Papa Parse's own pattern lets through a
 * formula that has a second line. A text that only looks escaped is escaped too, so it reads back whole.
 */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Takes off the apostrophe that the export puts before a text that would run as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

type Cell = string | number | null | undefined;

/**
 * The logbook as CSV: one row per catch or observation, in the user's units and the time of the
 * place.
 */
export function logbookCsv(entries: readonly SpotEntry[], units: Units): string {
  const rows = entries.map((entry) => rowOf(entry, units));
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA });
}

function rowOf(entry: SpotEntry, units: Units): Record<string, Cell> {
  const { snapshot, lat, lon, note } = entry.record;
  const fish: Partial<Catch> = entry.kind === "catches" ? entry.record : {};
  const measured = (name: string, quantity: Quantity, value?: number | null) =>
    column(name, displayUnit(quantity, units), value);
  const { temperature30C, seabedTemperatureC, breakDistanceKm } = snapshot.extraReadings ?? {};
  const nearestBreak = measured("Nearest break", "shortDistanceKm", breakDistanceKm?.value);
  return {
    Date: entry.day,
    Time: fish.isUntimed ? null : formatClock(entry.time, entry.zone),
    "Time zone": entry.zone,
    Type: entry.kind === "catches" ? "Catch" : OBSERVATION_NAMES[entry.record.type],
    Latitude: lat && Number(lat.toFixed(6)),
    Longitude: lon && Number(lon.toFixed(6)),
    Species: fish.speciesId ? SPECIES[fish.speciesId].name : fish.otherSpecies,
    Count: fish.count,
    "Kept or released": fish.outcome && OUTCOME_NAMES[fish.outcome],
    ...measured("Length", "lengthCm", fish.lengthCm),
    ...measured("Weight", "weightKg", fish.weightKg),
    ...column("Hooked at", hookDepthUnit(units), fish.depthM),
    Lure: fish.lure,
    Note: note,
    ...measured("Sea temperature", "temperatureC", snapshot.sst),
    ...measured(midwaterLabel(units), "temperatureC", temperature30C?.value),
    ...measured("Water at seabed", "temperatureC", seabedTemperatureC?.value),
    ...(hasNoBreakNear(snapshot)
      ? tabulate(keysOf(nearestBreak), () => NO_BREAK_NEAR)
      : nearestBreak),
    ...measured("Water depth", "depthM", snapshot.depthM),
    ...measured("Chlorophyll", "chlorophyll", snapshot.chlorophyll),
    ...measured("Clarity", "clarity", snapshot.clarity),
    ...measured("Salinity", "salinity", snapshot.salinity),
    ...measured("Wind", "speedKt", snapshot.windKt),
    "Wind from (° T)": snapshot.windDir,
    ...measured("Waves", "waveM", snapshot.waveM),
    ...measured("Swell period", "periodS", snapshot.swellPeriodS),
    ...measured("Current", "currentKt", snapshot.currentKt),
    "Current toward (° T)": snapshot.currentDir,
    ...measured("Tide height", "tideM", tideHeightM(snapshot)),
    Tide: snapshot.tidePhase && TIDE_NAMES[snapshot.tidePhase],
    "Solunar period": snapshot.solunarPhase && SOLUNAR_NAMES[snapshot.solunarPhase],
  };
}

/** A measure's heading and cell, one digit finer than the screen shows. A gap is an empty cell. */
function column(name: string, unit: DisplayUnit, value: number | null = null) {
  const cell = value === null ? null : Number(unit.fromStored(value).toFixed(unit.decimals + 1));
  return { [`${name} (${unit.symbol})`]: cell };
}
