import { startPng } from "@core/render/raster/png";
import { rgb } from "d3-color";

const SIDE = 64;

/** A `data:` address for a small square image of one color, which an overlay can stretch. */
export function plainImageUri(color: string): string {
  const { r, g, b, opacity } = rgb(color);
  const palette = Uint8Array.of(r, g, b, 255 * opacity);
  const png = startPng({ width: SIDE, height: SIDE }, palette);
  png.addRows(new Uint8Array(SIDE * SIDE));
  return `data:image/png;base64,${btoa(String.fromCharCode(...png.finish()))}`;
}
