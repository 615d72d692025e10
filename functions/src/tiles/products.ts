import { keysOf } from "@core/collections";
import { type LayerId, LAYERS } from "@core/layers";
import type { OceanSource } from "@core/sampling";
import { type FrameLabel, type PackedFrame, packFeatures, packSteps } from "@core/tiles";
import { instantSchema, MINUTE_MS } from "@core/time";
import type { GridProduct, LightningProduct, Product } from "@functions/feeds/feed";
import * as logger from "firebase-functions/logger";
import { heldFeatures } from "./held";
import { isPossibleStrike, joinLightning } from "./lightning";
import { framesAfterPass } from "./passes";
import { BadProduct, screenSteps } from "./screening";

const CLOCK_SKEW_MS = 5 * MINUTE_MS;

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
  // Dated ahead, it would outrank every true product until that date.
  if (!instantSchema.max(to.now + CLOCK_SKEW_MS).safeParse(product.sourceTime).success) {
    throw new BadProduct(`Its time, ${product.sourceTime}, is not an instant in the past.`);
  }
  return "lightning" in product ? [await packLightning(product, to)] : packGrids(product, to);
}

async function packGrids(product: GridProduct, { regionId, held, now }: Destination) {
  const { source, sourceTime, layers } = product;
  const packed: PackedFrame[] = [];
  for (const layerId of keysOf(layers)) {
    const label = { layerId, regionId, source, sourceTime };
    const { steps, possible, impossible } = screenSteps(layerId, layers[layerId] ?? []);
    logImpossible(label, impossible);
    // Solid cloud is no failure, but an empty frame must not take the place of a good one.
    if (possible === 0) continue;
    packed.push(packSteps(label, steps));
    if (LAYERS[layerId].kind === "satellite") {
      packed.push(...(await framesAfterPass(held, label, steps[0].bands[0], now)));
    }
  }
  return packed;
}

async function packLightning(product: LightningProduct, { regionId, held }: Destination) {
  const { source, sourceTime, lightning } = product;
  const label = { layerId: "lightning" as const, regionId, source, sourceTime };
  const strikes = lightning.strikes.filter((strike) => isPossibleStrike(strike, lightning.watched));
  logImpossible(label, lightning.strikes.length - strikes.length);
  const joined = joinLightning(await heldFeatures(held, "lightning"), { ...lightning, strikes });
  return packFeatures({ ...label, sourceTime: joined.watched.end }, joined);
}

function logImpossible(label: FrameLabel, count: number): void {
  if (count > 0) logger.warn(`Dropped ${count} impossible ${label.layerId} values.`, label);
}
