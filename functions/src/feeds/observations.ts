import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import type { LayerId } from "@core/ocean/layers";
import { PASS_LIFETIME_MS } from "@core/ocean/sampling";
import type { Span } from "@core/time";
import { expectSome } from "./checks";
import { failedBy, FeedError, isHostFailure, logFailure } from "./failure";
import type { FeedRequest, GridProduct, Probe, RealFeed, Source } from "./feed";
import { expectEveryField, isAllGaps } from "./plausibility";
import { screenProduct } from "./screening";

/** A pass or scan that a source holds. */
interface Offer {
  key: string;
  time: number;
  /** Downloads its grid. Null if it lies wholly outside the bounds. */
  read(bounds: Bounds): Promise<Grid | null>;
}

export interface GridSource extends Source {
  /** Lists the passes or scans of a span, in any order. It may list others too. */
  list(span: Span): Promise<Offer[]>;
  /** For a source that offers more than we want: one is kept for each period of this length. */
  periodMs?: number;
  /** For a source that scans so often that those which were missed are not worth reading. */
  isNewestOnly?: boolean;
  /** True if a corrected file gets a new key, so that an empty one need not be read again. */
  isFinal?: boolean;
}

interface Observations {
  layerId: LayerId;
  /** How far back observations are of use. */
  reachMs?: number;
  sources: GridSource[];
  /** A second source, read while the newest data from `sources` is older than `afterMs`. */
  fallback?: { source: GridSource; afterMs: number };
}

/**
 * How many "unavailable" replies end a source's turn. More would leave no time for the fallback or
 * the next region.
 */
const MAX_BUSY_REPLIES = 2;
/**
 * How many times further back a probe looks than a feed, so that it can tell a late source from a
 * broken one.
 */
const PROBE_REACH_FACTOR = 3;

/** A feed of one layer whose products are single grids. */
export function observationFeed(observations: Observations): RealFeed {
  const { layerId, reachMs = PASS_LIFETIME_MS, sources, fallback } = observations;
  return {
    id: layerId,
    async *read(request) {
      const span = { start: request.now - reachMs, end: request.now };
      const heldTimes = request.stored
        .filter(({ source }) => sources.some(({ name }) => name === source))
        .map(({ sourceTime }) => sourceTime);
      for (const source of sources) {
        for await (const product of readNew(layerId, source, span, request)) {
          if (!isAllGaps(product)) heldTimes.push(product.sourceTime);
          yield product;
        }
      }
      if (fallback && heldTimes.every((time) => request.now - time > fallback.afterMs))
        yield* readNew(layerId, fallback.source, span, request);
    },
    probes: [...sources, ...(fallback ? [fallback.source] : [])].map((source) =>
      probeOf(layerId, source, PROBE_REACH_FACTOR * reachMs),
    ),
  };
}

async function* readNew(layerId: LayerId, source: GridSource, span: Span, request: FeedRequest) {
  const offers = await newestFirst(source, span).catch((error) => {
    logFailure(source.id, error);
    return [];
  });
  const { periodMs } = source;
  const slotOf = (key: string, time: number) => (periodMs ? Math.floor(time / periodMs) : key);
  const own = request.stored.filter((label) => label.source === source.name);
  const filled = new Set(own.map(({ key, sourceTime }) => slotOf(key, sourceTime)));

  let busyReplies = 0;
  for (const offer of source.isNewestOnly ? offers.slice(0, 1) : offers) {
    const slot = slotOf(offer.key, offer.time);
    if (filled.has(slot)) continue;
    filled.add(slot);
    try {
      yield await productOf(layerId, source, offer, request.region.bounds);
    } catch (error) {
      logFailure(source.id, error);
      if (failedBy(error, "unavailable")) busyReplies++;
      if (isHostFailure(error) || busyReplies === MAX_BUSY_REPLIES) return;
    }
  }
}

async function newestFirst(source: GridSource, span: Span): Promise<Offer[]> {
  const offers = await source.list(span);
  const current = offers.filter(({ time }) => time >= span.start && time <= span.end);
  return expectSome(current).sort((a, b) => b.time - a.time);
}

async function productOf(layerId: LayerId, source: GridSource, offer: Offer, bounds: Bounds) {
  const { key, time } = offer;
  const grid = await offer.read(bounds);
  const layers: GridProduct["layers"] = grid ? { [layerId]: [{ time, bands: [grid] }] } : {};
  const product = { key, source: source.name, sourceTime: time, layers, isFinal: source.isFinal };
  return expectEveryField(screenProduct(product, source.id));
}

function probeOf(layerId: LayerId, source: GridSource, reachMs: number): Probe {
  return {
    sourceId: source.id,
    async read(bounds, now) {
      let failure: unknown;
      for (const offer of await newestFirst(source, { start: now - reachMs, end: now })) {
        try {
          const product = await productOf(layerId, source, offer, bounds);
          if (product.layers[layerId]) return product;
        } catch (error) {
          if (!failedBy(error, "not-found")) throw error;
          failure ??= error;
        }
      }
      throw failure ?? new FeedError("not-found", "nothing recent covers the box");
    },
  };
}
