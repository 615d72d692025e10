import { themeState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { memoize } from "es-toolkit/function";
import { StyleSheet, useWindowDimensions } from "react-native";
import { type Palette, PALETTES, type ThemeName } from "./palettes";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 12, card: 18, panel: 24, round: 999 };
/** Sizes of touch targets: the smallest allowed, and that of the main controls. */
export const TOUCH = { least: 44, control: 52 };
/** The widest that content gets, so that it stays readable on a tablet. */
export const MAX_CONTENT_WIDTH = 560;

export const THEMES = [
  {
    value: "auto",
    label: "Auto",
    detail: "Follows the sun aboard, and your phone’s light or dark setting ashore.",
  },
  { value: "day", label: "Day", detail: "Bright, for reading in glare." },
  { value: "dusk", label: "Dusk", detail: "Dark blue, for first and last light." },
  { value: "night", label: "Night", detail: "Dim and warm, to spare your night vision." },
] as const;

export function chooseTheme(choice: typeof themeState.choice): void {
  themeState.choice = choice;
}

export function useThemeName(): ThemeName {
  return useStore(themeState, ({ choice, ashore, bySun }) =>
    choice === "auto" ? (ashore ?? bySun) : choice,
  );
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** True on the smallest phones, and wherever large text leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** True where large text leaves a line so few words that icons beside them have to go. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 240;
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
  // A sheet is made when it is first drawn, so that launch pays for one theme of one screen.
  const sheetOf = memoize((name: ThemeName) => StyleSheet.create(define(PALETTES[name])));
  return function useThemedStyles() {
    return sheetOf(useThemeName());
  };
}

export function floatingLook(palette: Palette) {
  return { backgroundColor: palette.surface, boxShadow: `0 2px 8px ${palette.shadow}` };
}

/** The theme's lightest and darkest colors. One outlined in the other shows over any water. */
export function useChartInks(): { light: string; dark: string } {
  const { halo, text } = usePalette();
  return useThemeName() === "day" ? { light: halo, dark: text } : { light: text, dark: halo };
}
