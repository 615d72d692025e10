import type { LatLon } from "../../geo";
import { type FieldId, FIELDS, type LayerId } from "../../ocean/layers";
import { type BeforeStep, forEachInSteps } from "../../util/steps";
import { createCompositor } from "./composite";
import { placeGapLabels } from "./gapLabels";
import { type IndexedImage, type Ink, paintStrip, paletteOf } from "./indexedImage";
import { type Drawing, gridCodes, layerCodes } from "./layerCodes";
import type { LayerRenderer, Shading } from "./layerRenderer";
import type { Origin } from "./origins";
import type { KeptCodes } from "./panning";
import { PIXELS_PER_STEP, stripsOf, wholeOf } from "./patches";
import { startPng } from "./png";
import type { GridOpener, GridScope, OpenGrid } from "./viewGrid";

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
  /** For the next image, which then works out only what is new to it. */
  kept: KeptCodes;
}

/**
 * Loads what the layers, bottom first, need, and resolves to the function that renders them in
 * steps. An image that is out of date by then need not be rendered.
 */
export async function prepareImage(
  openGrids: GridOpener,
  scope: GridScope,
  layers: readonly ImageLayer[],
  ink: Ink,
): Promise<(beforeStep: BeforeStep, earlier?: KeptCodes) => Promise<RenderedImage>> {
  const { view } = scope;
  const requests = layers.flatMap(({ renderer }) => renderer.requests);
  const opened = await openGrids(scope, requests);

  return async (beforeStep, earlier) => {
    const kept: KeptCodes = { view, byKey: new Map() };
    const drawing = { ...kept, earlier, beforeStep };
    const images = [];
    for (const [layerIndex, layer] of layers.entries()) {
      const grids = layer.renderer.requests.map((request) => opened[requests.indexOf(request)]);
      images.push(await drawLayer(drawing, { ...layer, layerIndex }, grids, ink));
    }
    const png = await encodeImages(drawing, images);
    await beforeStep(1);
    const topGapsFirst = [...images].reverse().flatMap(({ gaps }) => gaps);
    return {
      png,
      facts: images.map(({ facts }) => facts),
      gapLabels: placeGapLabels<GapOwner>(view, topGapsFirst),
      kept,
    };
  };
}

async function drawLayer(
  drawing: Drawing,
  { renderer, opacity, layerIndex }: ImageLayer & { layerIndex: number },
  grids: readonly OpenGrid[],
  ink: Ink,
) {
  const { view, beforeStep } = drawing;
  const { requests, isHatched, hatchedFields = [] } = renderer;
  await beforeStep(0);
  const codes = await layerCodes(drawing, renderer, grids);
  await beforeStep(0);
  const hasData = hasValue(codes);
  const origins: LayerFacts["origins"] = [];
  const fieldGaps = [];
  for (const [at, { field }] of requests.entries()) {
    const { layerId } = FIELDS[field];
    for (const origin of hasData ? await grids[at].origins(beforeStep) : [])
      origins.push({ ...origin, layerId });
    if (hatchedFields.includes(field))
      fieldGaps.push({ owner: { layerIndex, field }, codes: await gridCodes(drawing, grids[at]) });
  }

  await beforeStep(0);
  const { indexOfCode, shades, range, inView } = renderer.shade({ codes, origins }, view);
  const hatchOpacity = isHatched ? Math.max(opacity, LEAST_HATCH_OPACITY) : 0;
  return {
    codes,
    indexOfCode,
    palette: paletteOf(shades, { shades: opacity, gaps: hatchOpacity }, ink),
    hatched: fieldGaps.map((gaps) => gaps.codes),
    gaps: isHatched ? [...fieldGaps, { owner: { layerIndex }, codes }] : [],
    facts: { range, inView, origins },
  };
}

function hasValue(codes: Uint16Array): boolean {
  for (let pixel = 0, count = codes.length; pixel < count; pixel++) if (codes[pixel]) return true;
  return false;
}

/** One layer makes an indexed PNG. Several, bottom first, are blended into RGBA. */
async function encodeImages({ view, beforeStep }: Drawing, images: readonly IndexedImage[]) {
  await beforeStep(0);
  const palettes = images.map(({ palette }) => palette);
  const blend = images.length > 1 ? createCompositor(palettes) : undefined;
  const png = startPng(view, blend ? undefined : palettes[0]);
  // Four bytes a pixel take as long to encode as two layers do to paint.
  const strips = stripsOf(wholeOf(view), PIXELS_PER_STEP / (blend ? 2 + images.length : 1));
  await forEachInSteps(strips, 1, beforeStep, (strip) => {
    const indices = images.map((image) => paintStrip(view, image, strip));
    png.addRows(blend ? blend(indices) : indices[0]);
  });
  return png.finish();
}
