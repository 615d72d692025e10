import { LAYERS } from "../layers";
import type { OceanSource } from "./sampler";

/** The same ocean as someone without Pro may see it. */
export function freeLayersOf(ocean: OceanSource): OceanSource {
  return { ...ocean, frames: ocean.frames.filter(({ layerId }) => !LAYERS[layerId].isPremium) };
}
