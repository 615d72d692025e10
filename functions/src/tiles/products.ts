import { keysOf } from "@core/collections";
import { type LayerId, LAYERS } from "@core/layers";
import type { OceanSource } from "@core/sampling";
import { type PackedFrame, packFeatures, packSteps, type Step } from "@core/tiles";
import type { GridProduct, LightningProduct, Product } from "@functions/feeds/feed";
import { heldFeatures } from "./held";
import { joinLightning } from "./lightning";
import { framesAfterPass } from "./passes";

interface Destination {
  regionId: string;
  /** What the feed has listed for that region. */
  held: OceanSource;
  now: number;
}

export function layersOf(product: Product): LayerId[] {
  return "lightning" in product ? ["lightning"] : keysOf(product.layers);
}

/** A product's own frames, and those derived from it. */
export async function packProduct(product: Product, to: Destination): Promise<PackedFrame[]> {
  return "lightning" in product ? [await packLightning(product, to)] : packGrids(product, to);
}

async function packGrids(product: GridProduct, { regionId, held, now }: Destination) {
  const { source, sourceTime, layers } = product;
  const packed: PackedFrame[] = [];
  for (const layerId of keysOf(layers)) {
    const steps = layers[layerId] ?? [];
    // Solid cloud is no failure, but an empty frame must not take the place of a good one.
    if (steps.every(isEmpty)) continue;
    const label = { layerId, regionId, source, sourceTime };
    packed.push(packSteps(label, steps));
    if (LAYERS[layerId].kind === "satellite") {
      packed.push(...(await framesAfterPass(held, label, steps[0].bands[0], now)));
    }
  }
  return packed;
}

const isEmpty = ({ bands }: Step) => bands.every(({ values }) => values.every(Number.isNaN));

async function packLightning({ source, lightning }: LightningProduct, to: Destination) {
  const joined = joinLightning(await heldFeatures(to.held, "lightning"), lightning);
  const label = { regionId: to.regionId, source, sourceTime: joined.watched.end };
  return packFeatures({ ...label, layerId: "lightning" }, joined);
}
