import type { IconName } from "@/ui/Icon";
import {
  type LayerDef,
  type LayerId,
  LAYERS,
  type SwitchId,
  switchIdSchema,
} from "@core/ocean/layers";

/** A row of the Layers sheet. */
interface LayerSwitch extends Pick<LayerDef, "name" | "isPremium"> {
  group: LayerDef["group"] | null;
  icon: IconName;
  hint: string;
  /** The default opacity. */
  opacity: number;
}

/** The default opacity of a wash: a weather layer that is drawn over the water's colors. */
const WASH = 0.7;

const ofLayer = (layerId: LayerId, icon: IconName, hint: string, opacity = 1): LayerSwitch => {
  const { name, group, isPremium } = LAYERS[layerId];
  return { name, group, isPremium, icon, hint, opacity };
};

export const SWITCHES: Record<SwitchId, LayerSwitch> = {
  heatmap: {
    name: "Species heatmap",
    group: null,
    isPremium: true,
    icon: "fish",
    hint: "FishScore everywhere",
    opacity: 1,
  },
  sst: ofLayer("sst", "thermometer", "At the surface"),
  temperatureBreaks: ofLayer("temperatureBreaks", "vector-curve", "Warm meets cold"),
  subsurface: {
    ...ofLayer("temperature30", "coolant-temperature", "At a chosen depth"),
    name: "Subsurface temperature",
  },
  chlorophyll: ofLayer("chlorophyll", "leaf", "Blue water or green"),
  colorBreaks: ofLayer("colorBreaks", "vector-curve", "Blue meets green"),
  clarity: ofLayer("clarity", "eye-outline", "Lower is clearer"),
  hyperspectral: ofLayer("hyperspectral", "palette-outline", "The water’s hue"),
  wind: ofLayer("wind", "weather-windy", "Speed and direction", WASH),
  waves: ofLayer("waves", "waves", "Swell and chop together", WASH),
  swell: ofLayer("swell", "wave", "Height and direction", WASH),
  currents: ofLayer("currents", "waves-arrow-right", "Surface set and drift", WASH),
  seaHeight: ofLayer("seaHeight", "rotate-right", "Shows eddies, even under cloud"),
  salinity: ofLayer("salinity", "shaker-outline", "Shows river plumes"),
  depth: ofLayer("depth", "arrow-collapse-down", "The bottom in shaded relief"),
  contours: { ...ofLayer("depth", "texture", "Lines of equal depth"), name: "Depth contours" },
  radar: ofLayer("radar", "radar", "Rain over the last hour", 0.85),
  lightning: ofLayer("lightning", "flash-outline", "The last 30 minutes"),
};

export const SWITCH_IDS = switchIdSchema.options;

/** The layers that color all of the water, and so cover one another. */
export const WATER_LAYER_IDS: readonly SwitchId[] = [
  "heatmap",
  "sst",
  "subsurface",
  "chlorophyll",
  "clarity",
  "hyperspectral",
  "seaHeight",
  "salinity",
  "depth",
];
