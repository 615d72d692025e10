import type { ProLayerId } from "@/access/proGate";
import { HEATMAP_RAMP, MATCH_RAMP, SCALES } from "@/layers/scales";
import { SWITCHES } from "@/ocean/layerSwitches";
import type { SwitchId } from "@core/ocean/layers";
import type { Ramp } from "@core/render/raster";
import { type SceneField, SCENES } from "./scenes";

/** A Pro layer as the Paywall shows it: made-up water in the map's own colors, and what it is for. */
export interface Preview {
  id: ProLayerId;
  name: string;
  text: string;
  scene: SceneField;
  ramp: Ramp;
  /** What the map draws over the colors. */
  mark?: "temperatureBreaks" | "colorBreaks" | "contours" | "flow" | "reference";
}

/** Chlorophyll's colors, without the violet of mid-ocean or the browns of a bloom. */
const BLUE_TO_GREEN = SCALES.chlorophyll.ramp.slice(1, -2);

const named = (id: SwitchId) => ({ id, name: SWITCHES[id].name });

export const PREVIEWS: readonly Preview[] = [
  {
    ...named("temperatureBreaks"),
    text: "A line where warm water meets cold. Bait gathers along it.",
    scene: SCENES.curl,
    ramp: SCALES.sst.ramp,
    mark: "temperatureBreaks",
  },
  {
    ...named("colorBreaks"),
    text: "A line where blue water meets green. Work its clean side.",
    scene: SCENES.greenMeander,
    ramp: BLUE_TO_GREEN,
    mark: "colorBreaks",
  },
  {
    ...named("heatmap"),
    text: "FishScore on the whole map. The darker the green, the better.",
    scene: SCENES.score,
    ramp: HEATMAP_RAMP,
  },
  {
    ...named("seaHeight"),
    text: "Warm eddies stand high, cold ones low. It sees through cloud.",
    scene: SCENES.eddies,
    ramp: SCALES.seaHeight.ramp,
    mark: "contours",
  },
  {
    ...named("currents"),
    text: "Which way the water is moving, and how fast it will set you.",
    scene: SCENES.speed,
    ramp: SCALES.currents.ramp,
    mark: "flow",
  },
  {
    ...named("chlorophyll"),
    text: "Plankton, seen from space. Green water is rich, and blue is clean.",
    scene: SCENES.greenCurl,
    ramp: BLUE_TO_GREEN,
  },
  {
    ...named("subsurface"),
    text: "How warm it is down where your gear runs, or on the bottom.",
    scene: SCENES.blur,
    ramp: SCALES.subsurface.ramp,
  },
  {
    ...named("clarity"),
    text: "Where the water is clear enough for a fish to see your lure.",
    scene: SCENES.plume,
    ramp: SCALES.clarity.ramp,
  },
  {
    id: "waterMatch",
    name: "WaterMatch",
    text: "Pick a spot that is producing, and see all the water like it.",
    scene: SCENES.likeness,
    ramp: MATCH_RAMP,
    mark: "reference",
  },
  {
    ...named("salinity"),
    text: "How far a river’s water spreads, and where the salt begins.",
    scene: SCENES.salt,
    ramp: SCALES.salinity.ramp,
  },
  {
    ...named("hyperspectral"),
    text: "The water’s own hue, from deep ocean blue to coastal green.",
    scene: SCENES.greenBlur,
    ramp: SCALES.hyperspectral.ramp,
  },
];
