import { keysOf } from "@core/collections";
import { type LayerDef, type LayerId, LAYERS } from "@core/layers";

/** A row of the Layers sheet. */
export interface LayerSwitch extends Pick<LayerDef, "name" | "isPremium"> {
  group: LayerDef["group"] | "Fishing";
  hint: string;
  /** Until the user sets one. */
  opacity: number;
}

const ofLayer = (layerId: LayerId, hint: string, opacity = 1): LayerSwitch => {
  const { name, group, isPremium } = LAYERS[layerId];
  return { name, group, isPremium, hint, opacity };
};

export const SWITCHES = {
  heatmap: {
    name: "Species heatmap",
    group: "Fishing",
    isPremium: true,
    hint: "FishScore across the whole view",
    opacity: 1,
  },
  sst: ofLayer("sst", "At the surface, from satellites"),
  temperatureBreaks: ofLayer("temperatureBreaks", "Where warm water meets cold"),
  subsurface: {
    ...ofLayer("temperature30", "At the depth you fish"),
    name: "Subsurface temperature",
  },
  chlorophyll: ofLayer("chlorophyll", "Blue water and green"),
  colorBreaks: ofLayer("colorBreaks", "Where blue water meets green"),
  clarity: ofLayer("clarity", "How quickly light fades with depth"),
  hyperspectral: ofLayer("hyperspectral", "The hue of the water"),
  wind: ofLayer("wind", "Speed and direction", 0.6),
  waves: ofLayer("waves", "Height of the whole sea", 0.6),
  swell: ofLayer("swell", "Height and direction", 0.6),
  currents: ofLayer("currents", "Set and drift at the surface", 0.6),
  salinity: ofLayer("salinity", "River plumes and ocean water"),
  depth: ofLayer("depth", "The seabed, shaded"),
  contours: { ...ofLayer("depth", "Lines of equal depth"), name: "Depth contours" },
  radar: ofLayer("radar", "Rain over the last hour", 0.85),
  lightning: ofLayer("lightning", "Strikes in the last 30 minutes"),
} satisfies Record<string, LayerSwitch>;

export type SwitchId = keyof typeof SWITCHES;

export const SWITCH_IDS = keysOf(SWITCHES);
