import { savedState } from "@/services/savedState";
import { useStore } from "@/services/useStore";
import { keysOf, tabulate } from "@core/collections";
import { StyleSheet, useWindowDimensions } from "react-native";
import { z } from "zod";
import { type Palette, PALETTES, type ThemeName } from "./palettes";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 12, card: 18, panel: 24, round: 999 };
/** The least that a wet thumb can hit, and the size of the main controls. */
export const TOUCH = { least: 44, control: 52 };
/** Keeps a column readable on a tablet. */
export const MAX_CONTENT_WIDTH = 560;

const THEME_NAMES = keysOf(PALETTES);

export const themeState = savedState(
  "theme",
  z.object({
    choice: z.enum(["auto", ...THEME_NAMES]).default("auto"),
    /** Saved so that a launch at night does not flash white. */
    bySun: z.enum(THEME_NAMES).default("day"),
  }),
);

export function useThemeName(): ThemeName {
  return useStore(themeState, ({ choice, bySun }) => (choice === "auto" ? bySun : choice));
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** True on the smallest phones, and wherever large text leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** True on the shortest phones, and wherever large text leaves as little room. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 760;
}

/** Makes a hook that returns the styles in the present theme's colors. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (palette: Palette) => Styles,
) {
  const sheets = tabulate(THEME_NAMES, (name) => StyleSheet.create(define(PALETTES[name])));
  return function useThemedStyles() {
    return sheets[useThemeName()];
  };
}

export function floatingLook(palette: Palette) {
  return { backgroundColor: palette.surface, boxShadow: `0 2px 8px ${palette.shadow}` };
}
