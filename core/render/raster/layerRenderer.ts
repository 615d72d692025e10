import type { FieldId } from "../../ocean/layers";
import type { Color } from "./colors";
import type { RasterView } from "./view";
import type { GridRequest, ViewGrid } from "./viewGrid";

export interface ValueRange {
  low: number;
  high: number;
}

/** Something that can be drawn: the grids that it needs, and how they become colors. */
export interface LayerRenderer {
  requests: GridRequest[];
  /** Whether a pixel with no code is hatched, or just left blank. */
  isHatched: boolean;
  /** The requested fields whose gaps are hatched even where the layer has a color without them. */
  hatchedFields?: readonly FieldId[];
  shade(grids: ViewGrid[], view: RasterView): Shading;
}

export interface Shading {
  codes: Uint16Array;
  indexOfCode: Uint8Array;
  shades: Color[];
  /** The values at the two ends of the ramp. */
  range: ValueRange;
  /** The range of the open water in view, for a layer of one field. */
  inView?: ValueRange;
}

/** Evenly spaced colors, for the lowest value first. */
export type Ramp = readonly string[];
