import { themeState } from "./theme";

export const THEMES = [
  { value: "auto", label: "Auto", detail: "Follows the sun at your boat, or at your home port." },
  { value: "day", label: "Day", detail: "Bright, for reading in glare." },
  { value: "dusk", label: "Dusk", detail: "Dark blue, for first and last light." },
  { value: "night", label: "Night", detail: "Dim and warm, to spare your night vision." },
] as const;

export function chooseTheme(choice: typeof themeState.choice): void {
  themeState.choice = choice;
}
