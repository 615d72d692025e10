import { boundsAround } from "@core/geo";
import { REGIONS } from "@core/geo/regions";
import { openSampler } from "@core/ocean/sampling";
import { tileIdsOf } from "@core/ocean/tiles";
import { ingestFeed } from "@functions/ingest";
import { heldFeatures } from "@functions/ingest/held";
import { openOcean } from "@functions/tiles/ocean";
import { NOW } from "./ocean";
import { feedOf } from "./products";
import { emptyPlatform, settableClock } from "./stack";

export const OFFSHORE = { lat: 46.51, lon: -125.51 };

export async function sampleOf(ocean, field, point, time, now) {
  const scope = { fields: [field], area: boundsAround([point]), span: { start: time, end: time } };
  return (await openSampler(ocean, { ...scope, now })).sample(field, point, time);
}

/** An empty store with its own clock, and one feed for the Pacific Northwest. */
export function newStore() {
  const clock = settableClock(NOW);
  const platform = emptyPlatform(clock);
  const frames = async () => (await openOcean(platform)).frames;
  return {
    clock,
    platform,
    frames,
    ingest: (...offers) => ingestFeed(platform, feedOf("test", ...offers), REGIONS[0]),
    sample: async (field, point = OFFSHORE, time = clock.time) =>
      sampleOf(await openOcean(platform), field, point, time, clock.time),
    features: async (layerId): Promise<any> => heldFeatures(await openOcean(platform), layerId),
    listedTileIds: async () => (await frames()).flatMap(tileIdsOf).sort(),
    storedTileIds: async () =>
      (await platform.db.collection("gridSamples").select().get()).docs.map(({ id }) => id).sort(),
  };
}
