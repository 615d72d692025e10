import type { LatLon } from "../../geo";
import { type FieldId, FIELDS, type LayerId } from "../../ocean/layers";
import type { Origin } from "./cells";
import { compositeImages } from "./composite";
import { placeGapLabels } from "./gapLabels";
import { hatchGaps, type Ink, paintCodes, paletteOf } from "./indexedImage";
import type { LayerRenderer, Shading } from "./layerRenderer";
import type { GridOpener, GridScope } from "./viewGrid";

/** The least opacity of hatching, so that a gap shows however faint its layer is. */
const LEAST_HATCH_OPACITY = 0.5;

interface ImageLayer {
  renderer: LayerRenderer;
  opacity: number;
}

/** What a legend says of a drawn layer. */
export interface LayerFacts extends Pick<Shading, "range" | "inView"> {
  /** Empty when the layer has no data in view. */
  origins: (Origin & { layerId: LayerId })[];
}

/** Whose gap it is: a layer's own, or that of one of its `hatchedFields`. */
export interface GapOwner {
  layerIndex: number;
  field?: FieldId;
}

export interface RenderedImage {
  png: Uint8Array;
  /** One for each layer, in order. */
  facts: LayerFacts[];
  gapLabels: (GapOwner & LatLon)[];
}

/**
 * Loads what the layers, bottom first, need, and resolves to the function that renders them. An
 * image that is out of date by then need not be rendered.
 */
export async function prepareImage(
  openGrids: GridOpener,
  scope: GridScope,
  layers: readonly ImageLayer[],
  ink: Ink,
): Promise<() => RenderedImage> {
  const { view } = scope;
  const requests = layers.flatMap(({ renderer }) => renderer.requests);
  const builders = await openGrids(scope, requests);

  function drawLayer({ renderer, opacity }: ImageLayer, layerIndex: number) {
    const { isHatched, hatchedFields = [] } = renderer;
    const grids = renderer.requests.map((request) => builders[requests.indexOf(request)]());
    const { codes, indexOfCode, shades, range, inView } = renderer.shade(grids, view);
    const { indices, hasData } = paintCodes(view, codes, indexOfCode);
    const fieldGaps = renderer.requests
      .map(({ field }, at) => ({ owner: { layerIndex, field }, codes: grids[at].codes }))
      .filter(({ owner }) => hatchedFields.includes(owner.field));
    for (const gaps of fieldGaps) hatchGaps(view, indices, gaps.codes);

    const hatchOpacity = isHatched ? Math.max(opacity, LEAST_HATCH_OPACITY) : 0;
    const origins = renderer.requests.flatMap(({ field }, at) =>
      grids[at].origins.map((origin) => ({ ...origin, layerId: FIELDS[field].layerId })),
    );
    return {
      indices,
      palette: paletteOf(shades, { shades: opacity, gaps: hatchOpacity }, ink),
      gaps: isHatched ? [...fieldGaps, { owner: { layerIndex }, codes }] : [],
      facts: { range, inView, origins: hasData ? origins : [] },
    };
  }

  return () => {
    const indexedImages = layers.map(drawLayer);
    const topGapsFirst = [...indexedImages].reverse().flatMap(({ gaps }) => gaps);
    return {
      png: compositeImages(view, indexedImages),
      facts: indexedImages.map(({ facts }) => facts),
      gapLabels: placeGapLabels<GapOwner>(view, topGapsFirst),
    };
  };
}
