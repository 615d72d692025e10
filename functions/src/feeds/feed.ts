import type { Bounds } from "@core/geo";
import type { Region } from "@core/geo/regions";
import type { LayerId } from "@core/ocean/layers";
import type { Lightning, Step } from "@core/ocean/tiles";

interface ProductLabel {
  /** The feed's own name for this pass, scan or run. A key that is stored is not fetched again. */
  key: string;
  /** The name that users see beside the data. */
  source: string;
  /** When it was observed, or when the forecast was run. */
  sourceTime: number;
}

/**
 * One pass, scan or model run: grids in the units of each layer's bands, with NaN for a gap. Its
 * layers are stored together or not at all.
 */
export interface GridProduct extends ProductLabel {
  layers: Partial<Record<LayerId, Step[]>>;
  /** True if the source never changes it. Any other product that is all gaps is read again. */
  isFinal?: boolean;
  /**
   * Set by `screenProduct`. A real feed screens its own products, so that it can turn to its next
   * source; the ingest screens any others.
   */
  isScreened?: true;
}

/** The strikes since the last product; the ingest joins them to those that it holds. */
export interface LightningProduct extends ProductLabel {
  lightning: Lightning;
}

export type Product = GridProduct | LightningProduct;

export interface FeedRequest {
  region: Region;
  now: number;
  /** What earlier runs stored for this region and has not aged out. */
  stored: readonly ProductLabel[];
  /** This region's deadline, which ends its downloads. */
  signal?: AbortSignal;
}

/**
 * A supplier of ocean data, which yields the products that are new for a region. What it yields
 * before it throws is kept.
 */
export interface Feed {
  /** Names the feed's manifests. Each layer belongs to one feed. */
  id: string;
  read(request: FeedRequest): AsyncIterable<Product>;
}

/** One place that a real feed's data comes from. */
export interface Source {
  /** Names it in the log. */
  id: string;
  /** Names it to users. */
  name: string;
}

/**
 * A check that one source still answers as expected, by reading a small piece of its newest data.
 */
export interface Probe {
  sourceId: string;
  read(bounds: Bounds, now: number): Promise<Product>;
}

export interface RealFeed extends Feed {
  /** One for each source, fallbacks included. */
  probes: Probe[];
}
