import { readLegalAreas } from "@/chart/legalAreas";
import { type LayerSettings, opacityOf, visibleWaterLayers } from "@/ocean/layerSettings";
import type { PassChoice } from "@/ocean/timeline";
import type { ThemeName } from "@/ui/palettes";
import type { Units } from "@core/format/units";
import type { Viewport } from "@core/geo/viewport";
import { type FieldId, FIELDS, LAYERS, type SwitchId } from "@core/ocean/layers";
import { FLOW_IDS } from "@core/render/flow";
import {
  fieldRenderer,
  heatmapRenderer,
  type LayerRenderer,
  matchRenderer,
  RELIEF_RENDERER,
  type ValueRange,
  veilRenderer,
  type WaterLimit,
} from "@core/render/raster";
import type { SurfaceField } from "@core/scoring/fishScore";
import type { WaterVector } from "@core/scoring/waterMatch";
import type { Fishery, SpeciesContext, SpeciesId } from "@core/species";
import { MINUTE_MS } from "@core/time";
import { limitsOf } from "./limits";
import {
  fixedRange,
  HEATMAP_RAMP,
  isScaled,
  MATCH_RAMP,
  type RegionScales,
  roundRange,
  type ScaleId,
  SCALES,
} from "./scales";

/** A layer that colors one field. */
export interface FieldLayer {
  id: ScaleId;
  field: FieldId;
  range?: ValueRange;
  time?: number;
  passTime?: number;
  /** Set for a flow over another layer. Its marks are colored, and it adds only its gaps. */
  hasTintedMarks?: boolean;
}

interface Target extends SpeciesContext {
  speciesId: SpeciesId;
  /** The region in view, by whose name for the fish the legend goes. */
  region: Fishery;
}

export type SceneLayer = { opacity: number } & (
  | FieldLayer
  | { id: "relief" }
  | { id: "showOnly"; limits: WaterLimit[] }
  | ({ id: "heatmap"; surface: SurfaceField; time: number } & Target)
  | {
      id: "waterMatch";
      vector: WaterVector;
      speciesId: SpeciesId;
      surface: SurfaceField;
      time: number;
    }
);

/** Everything that decides the map image, as plain data: equal scenes give equal images. */
export interface Scene {
  /** Bottom first. */
  layers: SceneLayer[];
  viewport: Viewport;
  isDraft: boolean;
  isPro: boolean;
  theme: ThemeName;
  units: Units;
  /** Changes when the data may have, or when some of it may have aged out. */
  revision: string;
}

export interface Choices extends Target {
  settings: LayerSettings;
  shown: readonly SwitchId[];
  match: WaterVector | undefined;
  time: number;
  pass: PassChoice | null;
  scanTime: number | null;
  scales: RegionScales;
  /** The range of the region's sea-surface heights, once it is known. */
  heightRange: ValueRange | undefined;
}

const TICK_MS = 5 * MINUTE_MS;

/**
 * Rounds a time down to five minutes. The data changes too slowly to draw or score it more often.
 */
export const slowTick = (time: number) => Math.floor(time / TICK_MS) * TICK_MS;

/** The layers to draw, bottom first. Of the water's layers, the last switched on is on top. */
export function sceneLayers(choices: Choices): SceneLayer[] {
  const { settings, shown, speciesId, match, pass } = choices;
  const time = slowTick(choices.time);
  const layersOf = (ids: SwitchId[]) =>
    ids.flatMap((id) => sceneLayer(id, { ...choices, time }) ?? []);
  // WaterMatch takes the place of the water's colors, which would otherwise fill its blanks.
  const water: SceneLayer[] = match
    ? [{ id: "waterMatch", vector: match, speciesId, surface: settings.surface, time, opacity: 1 }]
    : layersOf(visibleWaterLayers(shown, settings)).flatMap(withRelief);
  const limits = limitsOf(settings).map((limit) => ({
    ...limit,
    passTime: passTimeOf(limit.field, pass),
  }));
  const veil: SceneLayer[] = limits.length > 0 ? [{ id: "showOnly", limits, opacity: 1 }] : [];
  // A wash would change the colors beneath it, and so what they seem to say.
  const flows = layersOf(FLOW_IDS.filter((id) => shown.includes(id))).map((flow, index) =>
    water.length + index > 0 ? { ...flow, opacity: 0, hasTintedMarks: true } : flow,
  );
  return [...water, ...veil, ...flows, ...layersOf(shown.filter((id) => id === "radar"))];
}

function withRelief(layer: SceneLayer): SceneLayer[] {
  return layer.id === "depth" ? [layer, { id: "relief", opacity: layer.opacity }] : [layer];
}

function passTimeOf(field: FieldId, pass: PassChoice | null): number | undefined {
  return pass?.layerId === FIELDS[field].layerId ? pass.time : undefined;
}

function sceneLayer(id: SwitchId, choices: Choices): SceneLayer | null {
  const { settings, speciesId, region, myWater, time, pass, scanTime } = choices;
  const { surface, subsurface } = settings;
  const opacity = opacityOf(settings, id);
  if (id === "heatmap") return { id, opacity, speciesId, region, myWater, surface, time };
  if (!isScaled(id)) return null;

  const field = id === "sst" ? surface : id === "subsurface" ? subsurface : SCALES[id].field;
  // Colors that would fit the view span the water that "Show only" keeps instead.
  const range =
    fixedRange(id, choices.scales) ??
    limitsOf(settings).find((limit) => limit.field === field)?.range;
  const layer = { id, opacity, field, range };
  if (id === "seaHeight") return { ...layer, range: choices.heightRange ?? range };
  if (id === "radar") return scanTime === null ? null : { ...layer, time: scanTime };
  const isForecast = LAYERS[FIELDS[field].layerId].kind === "forecast";
  return isForecast ? { ...layer, time } : { ...layer, passTime: passTimeOf(field, pass) };
}

export function followsSlider(layer: SceneLayer): boolean {
  return layer.id !== "radar" && "time" in layer;
}

export function rendererOf(layer: SceneLayer, units: Units): LayerRenderer {
  if (layer.id === "relief") return RELIEF_RENDERER;
  if (layer.id === "showOnly") return veilRenderer(layer.limits);
  const legal = readLegalAreas();
  if (layer.id === "waterMatch") return matchRenderer({ ...layer, legal }, MATCH_RAMP);
  if (layer.id === "heatmap") {
    const heatmap = heatmapRenderer({ ...layer, legal }, HEATMAP_RAMP);
    return { ...heatmap, hatchedFields: [layer.surface] };
  }
  const { ramp, quantity } = SCALES[layer.id];
  const fit = (inView: ValueRange) => roundRange(inView, quantity, units);
  return fieldRenderer(layer, ramp, layer.range ?? fit);
}
