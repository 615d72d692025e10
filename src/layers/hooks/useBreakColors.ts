import { useChartInks } from "@/ui/chartInks";
import type { BreakLayerId } from "./useBreaks";

/** Light on dark for temperature and dark on light for color, so both show over any water. */
export function useBreakColors(layerId: BreakLayerId): { line: string; casing: string } {
  const { light, dark } = useChartInks();
  return layerId === "temperatureBreaks"
    ? { line: light, casing: dark }
    : { line: dark, casing: light };
}
