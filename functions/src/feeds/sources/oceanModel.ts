import type { RealFeed } from "../feed";
import type { FeedSettings } from "../settings";
import { espcFeed } from "./espc";
import { wcofsFeed } from "./wcofs";

const MODELS = { wcofs: wcofsFeed, espc: espcFeed };

/** The feed of currents, salinity and temperature below the surface, from the region's model. */
export function oceanModelFeed(settings: FeedSettings): RealFeed {
  return MODELS[settings.region.sources.model](settings);
}
