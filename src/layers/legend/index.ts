import { HEATMAP_RAMP, MATCH_RAMP, SCALES } from "@/layers/scales";
import type { SceneLayer } from "@/layers/scene";
import { SWITCHES } from "@/ocean/layerSwitches";
import { displayUnit, formatMeasure, measure, type Units } from "@core/format/units";
import { type FieldId, LAYERS } from "@core/ocean/layers";
import { bandOf, type LayerFacts, type Ramp } from "@core/render/raster";
import { SPECIES } from "@core/species";
import { formatAge } from "@core/time";
import { uniq } from "es-toolkit/array";

export interface Legend {
  title: string;
  /** The title when the legend is folded to one line. */
  shortTitle: string;
  /** Where the data in view came from, and how old it is. Null when there is none. */
  origin: { source: string; age: string | null } | null;
  ramp: Ramp;
  low: string;
  /**
   * The value at the middle of the ramp. Only a log scale has one, since it cannot be guessed from
   * the ends.
   */
  middle?: string;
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

/** The depth of a subsurface field: "16 fm" or "Seabed". */
export function subsurfaceLevel(field: FieldId, units: Units): string {
  return field in LEVELS_M ? formatMeasure("depthM", LEVELS_M[field], units) : "Seabed";
}

export function legendOf(layer: SceneLayer, facts: LayerFacts, units: Units, now: number): Legend {
  const isEstimate = facts.origins.some(({ layerId }) => layerId === "sstAnalysis");
  const [title, shortTitle = title] = titlesOf(layer, units);
  const heading = {
    title: isEstimate ? `${title} (estimate)` : title,
    shortTitle: isEstimate ? `Est. ${shortTitle}` : shortTitle,
    origin: originOf(facts.origins, now),
  };
  if (layer.id === "heatmap") return { ...heading, ramp: HEATMAP_RAMP, low: "0", high: "100" };
  if (layer.id === "waterMatch")
    return { ...heading, ramp: MATCH_RAMP, low: "0", high: "100% alike" };

  const { ramp, quantity } = SCALES[layer.id];
  const { low, high } = facts.range;
  const figure = (value: number) => measure(quantity, value, units).figure.replace(/\.0+$/, "");
  const degree = quantity === "temperatureC" ? "°" : "";
  const { symbol } = displayUnit(quantity, units);
  const middle = bandOf(layer.field).scale === "log" ? figure(Math.sqrt(low * high)) : undefined;
  return { ...heading, ramp, low: figure(low) + degree, middle, high: `${figure(high)} ${symbol}` };
}

function titlesOf(layer: SceneLayer, units: Units): [title: string, short?: string] {
  switch (layer.id) {
    case "waterMatch":
      return ["WaterMatch", "Match"];
    case "heatmap":
      return [`${SPECIES[layer.speciesId].name} FishScore`, "FishScore"];
    case "sst":
      return [
        layer.passTime === undefined ? SWITCHES.sst.name : "Sea temperature, one pass",
        "SST",
      ];
    case "subsurface": {
      const level = subsurfaceLevel(layer.field, units);
      return [`${level} temperature`, level];
    }
    case "clarity":
      return [SWITCHES.clarity.name, "Clarity"];
    case "hyperspectral":
      return [SWITCHES.hyperspectral.name, "Hue"];
    default:
      return [SWITCHES[layer.id].name];
  }
}

/**
 * The sources and age range of the data in view. With mixed data the age is the satellites', since
 * a forecast is always for the hour shown.
 */
export function originOf(origins: LayerFacts["origins"], now: number): Legend["origin"] {
  const [kind] = (["satellite", "live", "forecast", "static"] as const).filter((wanted) =>
    origins.some(({ layerId }) => LAYERS[layerId].kind === wanted),
  );
  if (!kind) return null;
  const sources = uniq(origins.map(({ source }) => source));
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
