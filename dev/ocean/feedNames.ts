/** The stand-in feeds, under the ids of the real ones. */
export const FEED_NAMES = {
  sst: "Sea temperature",
  sstAnalysis: "Cloud-free estimate",
  chlorophyll: "Chlorophyll",
  clarity: "Water clarity",
  hyperspectral: "Hyperspectral color",
  wind: "Wind",
  waves: "Waves and swell",
  oceanModel: "Currents and subsurface",
  depth: "Depth",
  radar: "Radar",
  lightning: "Lightning",
};

export type FeedId = keyof typeof FEED_NAMES;
