import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";

/** One panel is open over the chart at a time; each feature names its own. */
const panelState = accountState<{ open: string | null }>(() => ({ open: null }));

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
