import { unique } from "@core/collections";
import { type FieldId, LAYERS } from "@core/layers";
import type { LayerFacts } from "@core/raster";
import { SPECIES } from "@core/species";
import { formatAge } from "@core/time";
import { displayUnit, formatMeasure, measure, type Units } from "@core/units";
import { HEATMAP_RAMP, MATCH_RAMP, SCALES } from "./scales";
import type { SceneLayer } from "./scene";
import { SWITCHES } from "./switches";

export interface Legend {
  title: string;
  /** Where the data in view came from, and how old it is. Null when there is none. */
  origin: { source: string; age: string | null } | null;
  ramp: readonly string[];
  low: string;
  high: string;
}

const MAX_NAMED_SOURCES = 2;

const LEVELS_M: Partial<Record<FieldId, number>> = {
  temperature10: 10,
  temperature30: 30,
  temperature50: 50,
  temperature100: 100,
  temperature200: 200,
};

/** "16 fm" or "Seabed" */
export function subsurfaceLevel(field: FieldId, units: Units): string {
  return field in LEVELS_M ? formatMeasure("depthM", LEVELS_M[field], units) : "Seabed";
}

export function legendOf(layer: SceneLayer, facts: LayerFacts, units: Units, now: number): Legend {
  const isEstimate = facts.origins.some(({ layerId }) => layerId === "sstAnalysis");
  const title = titleOf(layer, units) + (isEstimate ? " (estimate)" : "");
  const origin = originOf(facts.origins, now);
  if (layer.id === "heatmap") return { title, origin, ramp: HEATMAP_RAMP, low: "0", high: "100" };
  if (layer.id === "waterMatch")
    return { title, origin, ramp: MATCH_RAMP, low: "0", high: "100% alike" };

  const { ramp, quantity } = SCALES[layer.id];
  const [low, high] = [facts.range.low, facts.range.high].map((value) =>
    measure(quantity, value, units).figure.replace(/\.0+$/, ""),
  );
  const degree = quantity === "temperatureC" ? "°" : "";
  const { symbol } = displayUnit(quantity, units);
  return { title, origin, ramp, low: low + degree, high: `${high} ${symbol}` };
}

function titleOf(layer: SceneLayer, units: Units): string {
  switch (layer.id) {
    case "waterMatch":
      return "WaterMatch";
    case "heatmap":
      return `${SPECIES[layer.speciesId].name} FishScore`;
    case "subsurface":
      return `${subsurfaceLevel(layer.field, units)} temperature`;
    default:
      return SWITCHES[layer.id].name + (layer.passTime === undefined ? "" : ", one pass");
  }
}

/** Satellites decide the age of a score, because a forecast is for the hour on show. */
export function originOf(origins: LayerFacts["origins"], now: number): Legend["origin"] {
  const [kind] = (["satellite", "live", "forecast", "static"] as const).filter((wanted) =>
    origins.some(({ layerId }) => LAYERS[layerId].kind === wanted),
  );
  if (!kind) return null;
  const sources = unique(origins.map(({ source }) => source));
  const source =
    sources.length > MAX_NAMED_SOURCES ? `${sources.length} sources` : sources.join(", ");
  const ages = origins
    .filter(({ layerId }) => LAYERS[layerId].kind === kind)
    .map(({ time }) => now - time);
  return { source, age: kind === "static" ? null : formatAges(ages) };
}

/** "9–33 h", "40 min–5 h" or "3 h" */
function formatAges(ages: number[]): string {
  const [newest, oldest] = [Math.min(...ages), Math.max(...ages)].map(formatAge);
  if (newest === oldest) return oldest;
  const [figure, unit] = newest.split(" ");
  return `${oldest.endsWith(unit) ? figure : newest}–${oldest}`;
}
