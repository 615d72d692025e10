import { type LayerId, LAYERS } from "@core/ocean/layers";
import type { OceanSource } from "@core/ocean/sampling";
import { LIGHTNING_WINDOW_MS } from "@core/ocean/storms";
import {
  isOwnedBy,
  type Lightning,
  type PackedFrame,
  packFeatures,
  packSteps,
} from "@core/ocean/tiles";
import { keysOf, tabulate } from "@core/util/collections";
import { uniqBy } from "es-toolkit/array";
import type { GridProduct, LightningProduct, Product } from "../feeds/feed";
import { coverageOf, isAllGaps } from "../feeds/plausibility";
import { heldFeatures } from "./held";
import { framesAfterPass } from "./passes";
import { trimToRegion } from "./trim";

interface Destination {
  regionId: string;
  /** What the feed has listed for that region. */
  held: OceanSource;
  now: number;
}

export function layersOf(product: Product): LayerId[] {
  return "lightning" in product ? ["lightning"] : keysOf(product.layers);
}

/** For each forecast layer, the share of its grid that the first step fills. */
export function forecastCoverage(product: Product): Record<string, number> {
  const layers = "lightning" in product ? {} : product.layers;
  const forecasts = keysOf(layers).filter((layerId) => LAYERS[layerId].kind === "forecast");
  return tabulate(forecasts, (layerId) => coverageOf(layers[layerId]![0].bands[0]));
}

/** A product's own frames, and those derived from it. */
export async function packProduct(product: Product, to: Destination): Promise<PackedFrame[]> {
  if ("lightning" in product) return [await packLightning(product, to)];
  return isAllGaps(product) ? [] : packGrids(product, to);
}

async function packGrids(product: GridProduct, { regionId, held, now }: Destination) {
  const { source, sourceTime, layers } = product;
  const packed: PackedFrame[] = [];
  for (const layerId of keysOf(layers)) {
    const steps = layers[layerId] ?? [];
    const label = { layerId, regionId, source, sourceTime };
    const trimmed = steps.map(({ time, bands }) => ({
      time,
      bands: bands.map((grid) => trimToRegion(grid, regionId)),
    }));
    packed.push(packSteps(label, trimmed));
    if (LAYERS[layerId].kind === "satellite") {
      packed.push(...(await framesAfterPass(held, label, steps[0].bands[0], now)));
    }
  }
  return packed;
}

async function packLightning({ source, lightning }: LightningProduct, to: Destination) {
  const strikes = lightning.strikes.filter((strike) => isOwnedBy(to.regionId, strike));
  const joined = joinLightning(await heldFeatures(to.held, "lightning"), { ...lightning, strikes });
  const label = { regionId: to.regionId, source, sourceTime: joined.watched.end };
  return packFeatures({ ...label, layerId: "lightning" }, joined);
}

/** The last 30 minutes of both reports. After a break in the watch, only the time since counts as watched. */
function joinLightning(held: Lightning | null, added: Lightning): Lightning {
  const [earlier, later] = [held ?? added, added].sort((a, b) => a.watched.end - b.watched.end);
  const { end } = later.watched;
  const since = end - LIGHTNING_WINDOW_MS;
  const isUnbroken = later.watched.start <= earlier.watched.end;
  const start = Math.min(later.watched.start, isUnbroken ? earlier.watched.start : Infinity);

  const recent = [...earlier.strikes, ...later.strikes].filter(({ time }) => time >= since);
  const distinct = uniqBy(recent, ({ time, lat, lon }) => `${time} ${lat} ${lon}`);
  return {
    watched: { start: Math.max(start, since), end },
    strikes: distinct.sort((a, b) => a.time - b.time),
  };
}
