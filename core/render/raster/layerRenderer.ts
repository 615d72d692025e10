import type { FieldId } from "../../ocean/layers";
import type { BeforeStep } from "../../util/steps";
import type { Color } from "./colors";
import type { Reach } from "./patches";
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
  /** Makes each pixel's code from the grids' codes at that pixel. Without it, the one grid's are used. */
  merge?: {
    /** Names all that decides the codes, other than the grids. */
    keyIn(view: RasterView): string;
    apply(grids: Uint16Array[], view: RasterView): Uint16Array;
  };
  /** Changes the merged codes in place, for display. It may look at the pixels within its reach. */
  retouch?: {
    key: string;
    reachIn(view: RasterView): Reach;
    apply(
      codes: Uint16Array,
      view: RasterView,
      reach: Reach,
      beforeStep: BeforeStep,
    ): Promise<void>;
  };
  /** Chooses the colors, once the whole view's codes are known. */
  shade(layer: Pick<ViewGrid, "codes" | "origins">, view: RasterView): Shading;
}

export interface Shading {
  indexOfCode: Uint8Array;
  shades: Color[];
  /** The values at the two ends of the ramp. */
  range: ValueRange;
  /** The range of the open water in view, for a layer of one field. */
  inView?: ValueRange;
}

/** Evenly spaced colors, for the lowest value first. */
export type Ramp = readonly string[];
