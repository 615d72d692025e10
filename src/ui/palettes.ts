import { rgb } from "d3-color";
const day = {
  background: "#F1F4F8",
  surface: "#FFFFFF",
  scrim: "rgba(11, 31, 53, 0.45)",
  shadow: "rgba(11, 31, 53, 0.22)",
  /** Hairlines and empty tracks. */
  line: "#E1E7EE",
  /** The edge of a field or switch. */
  outline: "#7F8D9D",
  text: "#0B1F35",
  muted: "#526274",
  accent: "#0A60C8",
  accentSoft: "#E4EFFC",
  onAccent: "#FFFFFF",
  /** The one heaviest control on a screen. */
  strong: "#0B1F35",
  onStrong: "#FFFFFF",
  good: "#0A754C",
  goodSoft: "#DDEFE7",
  caution: "#744600",
  cautionSoft: "#FFF2D9",
  cautionMark: "#C77700",
  danger: "#B9261C",
  dangerSoft: "#FDE9E7",
  sea: "#D5E5F2",
  land: "#F0EADD",
  shore: "#8E8A7E",
  contour: "rgba(11, 31, 53, 0.38)",
  legalLine: "#A3158F",
  reef: "#6B4423",
  /** Behind text on the chart. */
  halo: "#FFFFFF",
  gap: "#D3DAE2",
  gapHatch: "#7F8D9D",
};

export type Palette = typeof day;
export type ColorRole = keyof Palette;

const dusk: Palette = {
  background: "#0E1B2B",
  surface: "#182A40",
  scrim: "rgba(0, 0, 0, 0.6)",
  shadow: "rgba(0, 0, 0, 0.5)",
  line: "#2B4059",
  outline: "#71869E",
  text: "#EAF1F9",
  muted: "#A5B6C9",
  accent: "#78B6FF",
  accentSoft: "#1D3A5E",
  onAccent: "#06182D",
  strong: "#EAF1F9",
  onStrong: "#0B1F35",
  good: "#58D3A0",
  goodSoft: "#17413A",
  caution: "#FFD28A",
  cautionSoft: "#403017",
  cautionMark: "#EFA436",
  danger: "#FF9A90",
  dangerSoft: "#47211F",
  sea: "#14293F",
  land: "#39404A",
  shore: "#7B8491",
  contour: "rgba(234, 241, 249, 0.36)",
  legalLine: "#F59BE6",
  reef: "#D9B48F",
  halo: "#0E1B2B",
  gap: "#263545",
  gapHatch: "#63768B",
};

// Dim and warm, to spare eyes that have adapted to the dark.
const night: Palette = {
  background: "#000000",
  surface: "#160D0A",
  scrim: "rgba(0, 0, 0, 0.75)",
  shadow: "rgba(0, 0, 0, 0.7)",
  line: "#35211A",
  outline: "#8A5A48",
  text: "#F0B49A",
  muted: "#C0876F",
  accent: "#FF8558",
  accentSoft: "#34170C",
  onAccent: "#160500",
  strong: "#D9977B",
  onStrong: "#160500",
  good: "#B9B565",
  goodSoft: "#25240E",
  caution: "#EDB04E",
  cautionSoft: "#2E1E05",
  cautionMark: "#C98A22",
  danger: "#FF7468",
  dangerSoft: "#38100C",
  sea: "#05080C",
  land: "#211814",
  shore: "#5E463B",
  contour: "rgba(240, 180, 154, 0.3)",
  legalLine: "#E06C9F",
  reef: "#B58A62",
  halo: "#000000",
  gap: "#14100F",
  gapHatch: "#54413A",
};

/** "dark" is for a phone set to dark ashore: dusk's controls, over water in its true colors. */
export const PALETTES = { day, dark: dusk, dusk, night };
export type ThemeName = keyof typeof PALETTES;

/** The factor by which each theme dims the ocean layers. */
export const CHART_BRIGHTNESS: Record<ThemeName, number> = {
  day: 1,
  dark: 1,
  dusk: 0.68,
  night: 0.4,
};

/** Scales a color's own opacity, for a shape that has no opacity of its own. */
export function withOpacity(color: string, opacity: number): string {
  const parsed = rgb(color);
  return parsed.copy({ opacity: parsed.opacity * opacity }).formatRgb();
}
