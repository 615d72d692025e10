import { type LayerSettings, opacityOf } from "@/ocean/layerSettings";
import type { ThemeName } from "@/ui/palettes";
import { displayUnit, type Units } from "@core/format/units";
import type { Viewport } from "@core/geo/viewport";
import { type FieldId, FIELDS, LAYERS, type SwitchId } from "@core/ocean/layers";
import {
  fieldRenderer,
  heatmapRenderer,
  type LayerRenderer,
  matchRenderer,
  type ValueRange,
} from "@core/render/raster";
import type { SurfaceField } from "@core/scoring/fishScore";
import type { WaterVector } from "@core/scoring/waterMatch";
import { SPECIES, type SpeciesId } from "@core/species";
import { MINUTE_MS } from "@core/time";
import {
  type ColorScale,
  HEATMAP_RAMP,
  inWholeUnits,
  isScaled,
  MATCH_RAMP,
  type ScaleId,
  SCALES,
} from "./scales";

export type SceneLayer = { opacity: number } & (
  | { id: ScaleId; field: FieldId; range?: ValueRange; time?: number; passTime?: number }
  | { id: "heatmap"; speciesId: SpeciesId; surface: SurfaceField; time: number }
  | { id: "waterMatch"; vector: WaterVector; surface: SurfaceField; time: number }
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

export interface Choices {
  settings: LayerSettings;
  shown: readonly SwitchId[];
  speciesId: SpeciesId;
  match: WaterVector | undefined;
  time: number;
  passTime: number | undefined;
  scanTime: number | null;
}

const TICK_MS = 5 * MINUTE_MS;

/**
 * Rounds a time down to five minutes. The data changes too slowly to draw or score it more often.
 */
export const slowTick = (time: number) => Math.floor(time / TICK_MS) * TICK_MS;

/**
 * The weather layers that are drawn over the water's colors, bottom first. Radar goes above them.
 */
const WASHES: SwitchId[] = ["currents", "swell", "waves", "wind"];
/** How much of its opacity a wash keeps over the water's colors, which it would otherwise muddy. */
const WASH_OVER_WATER = 0.5;

/** The layers to draw, bottom first. Of the water's layers, the last switched on is on top. */
export function sceneLayers(choices: Choices): SceneLayer[] {
  const { settings, shown, match } = choices;
  const time = slowTick(choices.time);
  const layersOf = (ids: SwitchId[]) =>
    ids.flatMap((id) => sceneLayer(id, { ...choices, time }) ?? []);
  // WaterMatch takes the place of the water's colors, which would otherwise fill its blanks.
  const water: SceneLayer[] = match
    ? [{ id: "waterMatch", vector: match, surface: settings.surface, time, opacity: 1 }]
    : layersOf(shown.filter((id) => id !== "radar" && !WASHES.includes(id)));
  const washes = layersOf(WASHES.filter((id) => shown.includes(id)));
  const strength = (water.length > 0 ? WASH_OVER_WATER : 1) / washes.length;
  return [
    ...water,
    ...washes.map((wash) => ({ ...wash, opacity: wash.opacity * strength })),
    ...layersOf(shown.filter((id) => id === "radar")),
  ];
}

function sceneLayer(id: SwitchId, choices: Choices): SceneLayer | null {
  const { settings, speciesId, time, passTime, scanTime } = choices;
  const { surface, subsurface, surfaceRange } = settings;
  const opacity = opacityOf(settings, id);
  if (id === "heatmap") return { id, opacity, speciesId, surface, time };
  if (id === "sst")
    return { id, opacity, field: surface, range: surfaceRange ?? undefined, passTime };
  if (!isScaled(id)) return null;

  const scale: ColorScale = SCALES[id];
  const field = id === "subsurface" ? subsurface : scale.field;
  const layer = { id, opacity, field, range: scale.range };
  if (id === "radar") return scanTime === null ? null : { ...layer, time: scanTime };
  const isForecast = LAYERS[FIELDS[field].layerId].kind === "forecast";
  return isForecast ? { ...layer, time } : layer;
}

export function followsSlider({ id, time }: SceneLayer): boolean {
  return id !== "radar" && time !== undefined;
}

export function rendererOf(layer: SceneLayer, units: Units): LayerRenderer {
  if (layer.id === "waterMatch") return matchRenderer(layer, MATCH_RAMP);
  if (layer.id === "heatmap")
    return heatmapRenderer({ ...layer, species: SPECIES[layer.speciesId] }, HEATMAP_RAMP);
  const { ramp, quantity } = SCALES[layer.id];
  const fit = (inView: ValueRange) => inWholeUnits(inView, displayUnit(quantity, units));
  return fieldRenderer(layer, ramp, layer.range ?? fit);
}
