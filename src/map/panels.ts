import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";

/** One panel is open over the chart at a time; each feature names its own. */
const panelState = accountState(() => ({ open: null as string | null, height: 0 }));

export function openPanel(name: string): void {
  panelState.open = name;
}

export function closePanel(): void {
  panelState.open = null;
}

export function isPanelOpen(): boolean {
  return panelState.open !== null;
}

export function useOpenPanel(): string | null {
  return useStore(panelState, ({ open }) => open);
}

export function setPanelHeight(height: number): void {
  panelState.height = height;
}

/** How much of the map the open panel covers, in points from the bottom. */
export function usePanelHeight(): number {
  return useStore(panelState, ({ open, height }) => (open === null ? 0 : height));
}
