import { rgb } from "d3-color";
import { lerp } from "../../util/math";

/** Red, green and blue from 0 to 255, and alpha from 0 to 1. */
export type Color = [r: number, g: number, b: number, alpha: number];

export function parseColor(css: string): Color {
  const { r, g, b, opacity } = rgb(css);
  return [r, g, b, opacity];
}

export function mixColors(from: Color, to: Color, share: number): Color {
  return [
    lerp(from[0], to[0], share),
    lerp(from[1], to[1], share),
    lerp(from[2], to[2], share),
    lerp(from[3], to[3], share),
  ];
}

/** `count` colors along a ramp of evenly spaced stops. */
export function shadesOf(stops: readonly string[], count: number): Color[] {
  const colors = stops.map(parseColor);
  return Array.from({ length: count }, (_, shade) => {
    const position = (shade / (count - 1)) * (colors.length - 1);
    const stop = Math.min(colors.length - 2, Math.floor(position));
    return mixColors(colors[stop], colors[stop + 1], position - stop);
  });
}
