import { rgb } from "d3-color";

/** Scales a color's own opacity, for a shape that has no opacity of its own. */
export function withOpacity(color: string, opacity: number): string {
  const parsed = rgb(color);
  return parsed.copy({ opacity: parsed.opacity * opacity }).formatRgb();
}
