import { useStore } from "@/services/useStore";
import { sum } from "es-toolkit/math";
import { useEffect } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { proxy } from "valtio";

/**
 * The parts that give way to banners, each with the area of banners, in square points, above which
 * it folds. The figures keep 70% of the chart clear on a 390 × 844 screen, and 55% at the helm.
 */
const FOLDS_ABOVE = {
  secondLegend: 5_000,
  legendDetail: 9_600,
  moreTools: 21_500,
  layerSwitch: 24_500,
  suggestions: 26_000,
  legend: 34_000,
  topRow: 44_500,
  corrections: 48_000,
  slider: 52_000,
  helmExtras: 14_000,
  helmChips: 20_500,
  helmCard: 42_000,
};
const MEASURED_SCREEN = 390 * 844;
/** The share of a larger screen's extra area that banners get before anything folds. */
const SPARE_SHARE = 0.24;

/** The suggestions above Log catch come and go, so they crowd the chart as a banner does. */
export const SUGGESTIONS = "Suggestions";

const crowdingState = proxy({ areas: {} as Record<string, number>, isUnfolded: false });

/** The `onLayout` of a view whose area crowds the chart for as long as the caller is mounted. */
export function useCrowdsChart(name: string) {
  useEffect(() => () => void delete crowdingState.areas[name], [name]);
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen measures nothing, and is best left as it was.
    if (layout.width > 0) crowdingState.areas[name] = layout.width * layout.height;
  };
}

/** Works something out from the banners' area, and renders again only when the result changes. */
export function useCrowding<Result>(
  from: (area: number, suggestionsArea: number) => Result,
): Result {
  const { width, height } = useWindowDimensions();
  const spare = SPARE_SHARE * Math.max(0, width * height - MEASURED_SCREEN);
  return useStore(crowdingState, ({ areas }) =>
    from(sum(Object.values(areas)) - spare, areas[SUGGESTIONS] ?? 0),
  );
}

/** Whether the banners leave no room for a part. */
export function useIsFolded(part: keyof typeof FOLDS_ABOVE): boolean {
  // The suggestions leave themselves out, or folding them would make the room to unfold them.
  return useCrowding(
    (area, suggestions) => area - (part === "suggestions" ? suggestions : 0) > FOLDS_ABOVE[part],
  );
}

/** Whether the user has asked for the folded controls. */
export function useIsUnfolded(): boolean {
  return useStore(crowdingState, ({ isUnfolded }) => isUnfolded);
}

export function setUnfolded(isUnfolded: boolean): void {
  crowdingState.isUnfolded = isUnfolded;
}
