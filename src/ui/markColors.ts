import { keysOf } from "@core/util/collections";
import type { ThemeName } from "./palettes";
import { useThemeName } from "./theme";

/** The colors that a user can give a mark. The palette's halo is legible on each. */
const MARK_COLORS = {
  blue: { day: "#0A60C8", dusk: "#78B6FF", night: "#5F84B8" },
  green: { day: "#0A754C", dusk: "#58D3A0", night: "#6E9A5B" },
  yellow: { day: "#AD8600", dusk: "#F5DB5C", night: "#BFA53F" },
  orange: { day: "#DB5F00", dusk: "#FFA552", night: "#D17A35" },
  red: { day: "#C21F30", dusk: "#FF7A85", night: "#D1504A" },
  purple: { day: "#8236C7", dusk: "#CFA0FF", night: "#9F6DB0" },
} satisfies Record<string, Record<Exclude<ThemeName, "dark">, string>>;

export const MARK_COLOR_NAMES = keysOf(MARK_COLORS);
export const DEFAULT_MARK_COLOR: string = "purple";

/** A named color in a theme. A name that this version does not know shows as the first. */
export function markColorIn(name: string, theme: ThemeName): string {
  const known = MARK_COLOR_NAMES.find((one) => one === name) ?? MARK_COLOR_NAMES[0];
  return MARK_COLORS[known][theme === "dark" ? "dusk" : theme];
}

export function useMarkColor(name: string): string {
  return markColorIn(name, useThemeName());
}
