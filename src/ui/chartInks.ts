import { usePalette, useThemeName } from "./theme";

/** The theme's lightest and darkest inks. One cased in the other shows over any water. */
export function useChartInks(): { light: string; dark: string } {
  const { halo, text } = usePalette();
  return useThemeName() === "day" ? { light: halo, dark: text } : { light: text, dark: halo };
}
