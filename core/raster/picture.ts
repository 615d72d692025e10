import type { LatLon } from "../geo";
import { FIELDS, type LayerId } from "../layers";
import type { Origin } from "./cells";
import { printPlates } from "./composite";
import { gapLabelPoints } from "./gapLabels";
import { type Ink, paintCodes, paletteOf } from "./plate";
import type { Range, Subject } from "./subject";
import type { GridOpener, GridScope } from "./viewGrid";

/** A gap must show however faint its layer is. */
const LEAST_HATCH_OPACITY = 0.5;

interface PictureLayer {
  subject: Subject;
  opacity: number;
}

/** What a legend says of a drawn layer. */
export interface LayerFacts {
  range: Range;
  /** Empty when the layer has no data in view. */
  origins: (Origin & { layerId: LayerId })[];
}

export interface Picture {
  png: Uint8Array;
  /** One for each layer, in order. */
  facts: LayerFacts[];
  gapLabels: LatLon[];
}

/**
 * Loads what the layers, bottom first, need. The function that it resolves to does the drawing, so
 * that a picture which is out of date by then costs nothing more.
 */
export async function openPicture(
  openGrids: GridOpener,
  scope: GridScope,
  layers: readonly PictureLayer[],
  ink: Ink,
): Promise<() => Picture> {
  const { view } = scope;
  const requests = layers.flatMap(({ subject }) => subject.requests);
  const builders = await openGrids(scope, requests);

  function drawLayer({ subject, opacity }: PictureLayer) {
    const { isHatched } = subject;
    const grids = subject.requests.map((request) => builders[requests.indexOf(request)]());
    const { codes, indexOfCode, shades, range } = subject.shade(grids, view);
    const { indices, hasData } = paintCodes(view, codes, indexOfCode);
    const gaps = isHatched ? Math.max(opacity, LEAST_HATCH_OPACITY) : 0;
    const palette = paletteOf(shades, { shades: opacity, gaps }, ink);
    const origins = subject.requests.flatMap(({ field }, at) =>
      grids[at].origins.map((origin) => ({ ...origin, layerId: FIELDS[field].layerId })),
    );
    return { indices, palette, isHatched, facts: { range, origins: hasData ? origins : [] } };
  }

  return () => {
    const plates = layers.map(drawLayer);
    const hatched = plates.filter(({ isHatched }) => isHatched).map(({ indices }) => indices);
    return {
      png: printPlates(view, plates),
      facts: plates.map(({ facts }) => facts),
      gapLabels: gapLabelPoints(view, hatched),
    };
  };
}
