import type { LatLon } from "../../geo";
import { FIELDS, type LayerId } from "../../ocean/layers";
import type { Origin } from "./cells";
import { compositeImages } from "./composite";
import { gapLabelPoints } from "./gapLabels";
import { type Ink, paintCodes, paletteOf } from "./indexedImage";
import type { LayerRenderer, ValueRange } from "./layerRenderer";
import type { GridOpener, GridScope } from "./viewGrid";

/** The least opacity of hatching, so that a gap shows however faint its layer is. */
const LEAST_HATCH_OPACITY = 0.5;

interface ImageLayer {
  renderer: LayerRenderer;
  opacity: number;
}

/** What a legend says of a drawn layer. */
export interface LayerFacts {
  range: ValueRange;
  /** Empty when the layer has no data in view. */
  origins: (Origin & { layerId: LayerId })[];
}

export interface RenderedImage {
  png: Uint8Array;
  /** One for each layer, in order. */
  facts: LayerFacts[];
  gapLabels: LatLon[];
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

  function drawLayer({ renderer, opacity }: ImageLayer) {
    const { isHatched } = renderer;
    const grids = renderer.requests.map((request) => builders[requests.indexOf(request)]());
    const { codes, indexOfCode, shades, range } = renderer.shade(grids, view);
    const { indices, hasData } = paintCodes(view, codes, indexOfCode);
    const gaps = isHatched ? Math.max(opacity, LEAST_HATCH_OPACITY) : 0;
    const palette = paletteOf(shades, { shades: opacity, gaps }, ink);
    const origins = renderer.requests.flatMap(({ field }, at) =>
      grids[at].origins.map((origin) => ({ ...origin, layerId: FIELDS[field].layerId })),
    );
    return { indices, palette, isHatched, facts: { range, origins: hasData ? origins : [] } };
  }

  return () => {
    const indexedImages = layers.map(drawLayer);
    const hatched = indexedImages
      .filter(({ isHatched }) => isHatched)
      .map(({ indices }) => indices);
    return {
      png: compositeImages(view, indexedImages),
      facts: indexedImages.map(({ facts }) => facts),
      gapLabels: gapLabelPoints(view, hatched),
    };
  };
}
