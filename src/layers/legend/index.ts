import { absenceOfGap, type DataReach } from "@/layers/absence";
import { HEATMAP_RAMP, MATCH_RAMP } from "@/layers/scales";
import type { SceneLayer } from "@/layers/scene";
import { SWITCHES } from "@/ocean/layerSwitches";
import { formatMeasure, type Units } from "@core/format/units";
import type { LatLon } from "@core/geo";
import { nearestRegion } from "@core/geo/regions";
import { describeAbsence, type FieldId, FIELDS, type LayerId, LAYERS } from "@core/ocean/layers";
import type { LayerFacts } from "@core/render/raster";
import { describeOutOfRange, MY_WATER, resolveSpecies } from "@core/species";
import { formatAge } from "@core/time";
import { uniq } from "es-toolkit/array";
import { type ColorKey, fieldKey, percentKey } from "./colorKey";

/** A layer with a legend. Relief and the veil of "Show only" have none. */
type KeyedLayer = Exclude<SceneLayer, { id: "relief" | "showOnly" }>;

export function hasLegend(layer: SceneLayer): layer is KeyedLayer {
  return layer.id !== "relief" && layer.id !== "showOnly";
}

export interface Legend extends ColorKey {
  title: string;
  /** The title when the legend is folded to one line. */
  shortTitle: string;
  /** Where the data in view came from, and how old it is. Null when there is none. */
  origin: { source: string; age: string | null } | null;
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

export function legendOf(layer: KeyedLayer, facts: LayerFacts, units: Units, now: number): Legend {
  const isEstimate = facts.origins.some(({ layerId }) => layerId === "sstAnalysis");
  const [name, shortTitle = name] = titlesOf(layer, units);
  const title = "field" in layer && layer.passTime ? `${shortTitle}, one pass` : name;
  const heading = {
    title: isEstimate ? `${title} (estimate)` : title,
    shortTitle: isEstimate ? `Est. ${shortTitle}` : shortTitle,
    origin: originOf(facts.origins, now),
  };
  if (layer.id === "heatmap") return { ...heading, ...percentKey(HEATMAP_RAMP, "100") };
  if (layer.id === "waterMatch") return { ...heading, ...percentKey(MATCH_RAMP, "100% alike") };
  return { ...heading, ...fieldKey(layer, facts, units) };
}

const FIELD_NAMES: Partial<Record<FieldId, string>> = {
  sst: "Temp",
  sstAnalysis: "Temp",
  chlorophyll: SWITCHES.chlorophyll.name,
  depth: SWITCHES.depth.name,
};

/** The data that a layer chiefly draws. */
export function layerIdOf(layer: SceneLayer): LayerId {
  return "field" in layer ? FIELDS[layer.field].layerId : "sst";
}

/**
 * The label of a gap. It names what is missing, a layer or one field that it rests on, or says that
 * none can come.
 */
export function gapLabelOf(
  layer: SceneLayer,
  { field, ...point }: LatLon & { field?: FieldId },
  units: Units,
  reach: DataReach,
): string {
  if (layer.id === "heatmap") {
    const species = resolveSpecies(layer.speciesId, { region: nearestRegion(point) });
    const outOfRange = describeOutOfRange(species);
    if (outOfRange) return outOfRange;
  }
  const [title, shortTitle = title] = hasLegend(layer) ? titlesOf(layer, units) : [];
  const name = (field && FIELD_NAMES[field]) ?? (layer.id === "subsurface" ? title : shortTitle);
  const absence = absenceOfGap(layerIdOf(layer), point, reach);
  if (!absence) return `No data: ${name}`;
  const { label } = describeAbsence(layerIdOf(layer), absence);
  return absence.cause === "unreached" ? `${label}: ${name}` : label;
}

/** What a legend says of a view with no break, given the share of it that a satellite saw. */
export function describeNoBreaks(seenShare: number): string {
  const percent = 10 * Math.round(10 * seenShare);
  if (percent === 0) return "No data";
  return percent === 100 ? "None found" : `None in the ${percent}% seen`;
}

function titlesOf(layer: KeyedLayer, units: Units): [title: string, short?: string] {
  switch (layer.id) {
    case "waterMatch":
      return ["WaterMatch", "Match"];
    case "heatmap": {
      const { name, isMyWater } = resolveSpecies(layer.speciesId, layer);
      return isMyWater ? [`${name} · ${MY_WATER}`, MY_WATER] : [`${name} FishScore`, "FishScore"];
    }
    case "sst":
      return [SWITCHES.sst.name, "Temp"];
    case "subsurface": {
      const level = subsurfaceLevel(layer.field, units);
      return [`${level} temperature`, level];
    }
    case "clarity":
      return [SWITCHES.clarity.name, "Clarity"];
    case "hyperspectral":
      return [SWITCHES.hyperspectral.name, "Hue"];
    case "seaHeight":
      return [SWITCHES.seaHeight.name, "Height"];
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
export function formatAges(ages: number[]): string {
  const [newest, oldest] = [Math.min(...ages), Math.max(...ages)].map(formatAge);
  if (newest === oldest) return oldest;
  const [figure, unit] = newest.split(" ");
  return `${oldest.endsWith(unit) ? figure : newest}–${oldest}`;
}
