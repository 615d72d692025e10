import { closePanel, openPanel, useOpenPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { showToast } from "@/ui/Toast";
import type { LatLon } from "@core/geo";

export const RULER_PANEL = "Ruler";
const MOST_POINTS = 30;

const rulerState = accountState<{ points: LatLon[] }>(() => ({ points: [] }));

/** The ruler's points, or null while it is closed or under another panel. */
export function useRulerPoints(): LatLon[] | null {
  const { points } = useStore(rulerState);
  return useOpenPanel() === RULER_PANEL ? points : null;
}

export const legsOf = (points: readonly LatLon[]) =>
  points.slice(1).map((to, index) => ({ from: points[index], to }));

export function openRuler(): void {
  openPanel(RULER_PANEL);
}

export function closeRuler(): void {
  clearRuler();
  closePanel();
}

export function clearRuler(): void {
  rulerState.points = [];
}

export function addRulerPoint({ lat, lon }: LatLon): void {
  if (rulerState.points.length >= MOST_POINTS)
    return showToast(`The ruler takes at most ${MOST_POINTS} points.`);
  rulerState.points.push({ lat, lon });
}

export function moveRulerPoint(index: number, { lat, lon }: LatLon): void {
  rulerState.points[index] = { lat, lon };
}

export function removeRulerPoint(index: number): void {
  rulerState.points.splice(index, 1);
}
