import { toScreen } from "@core/geo/viewport";
import { atHalfSize, createGridOpener, prepareImage, rasterView } from "@core/render/raster";
import { layerCodes } from "@core/render/raster/layerCodes";
import { NONSTOP } from "@core/util/steps";
import { decode } from "fast-png";
import { NOW, TEST_BOUNDS } from "./ocean";

export const TEST_VIEWPORT = { bounds: TEST_BOUNDS, width: 150, height: 294 };
export const TEST_INK = { brightness: 1, gap: "#cccccc", gapHatch: "#888888" };

/** A PNG that lies over the bounds, read by a decoder that is not ours. Colors are [r, g, b, a]. */
export function imageOf(png, bounds) {
  const { width, height, data, palette } = decode(png, { checkCrc: true });
  const colorOf = (pixel): number[] =>
    palette ? palette[data[pixel]] : [...data.subarray(4 * pixel, 4 * pixel + 4)];
  function pixelAt(point) {
    const { x, y } = toScreen({ bounds, width, height }, point);
    return Math.floor(y) * width + Math.floor(x);
  }
  return {
    bounds,
    width,
    height,
    isIndexed: palette !== undefined,
    colorAt: (point) => colorOf(pixelAt(point)),
    /** A short run of pixels eastward: one whole repeat of the hatching. */
    colorsFrom: (point) => Array.from({ length: 8 }, (_, step) => colorOf(pixelAt(point) + step)),
    colors: () => Array.from({ length: width * height }, (_, pixel) => colorOf(pixel)),
  };
}

export function scopeOf(ocean, { viewport = TEST_VIEWPORT, isDraft = false, ...scope }: any = {}) {
  const view = isDraft ? atHalfSize(rasterView(viewport)) : rasterView(viewport);
  return { ocean, view, now: NOW, isOffline: false, ...scope };
}

export async function renderTestImage(scope, layers, ink = TEST_INK) {
  const image = await (await prepareImage(createGridOpener(1e7), scope, layers, ink))(NONSTOP);
  return { ...image, ...imageOf(image.png, scope.view.bounds) };
}

/** A layer's code at each pixel. */
export async function codesOf(scope, renderer) {
  const drawing = { view: scope.view, byKey: new Map(), beforeStep: NONSTOP };
  return layerCodes(drawing, renderer, await createGridOpener(1e7)(scope, renderer.requests));
}
