import { useStore } from "@/services/useStore";
import { proxy } from "valtio";

/** One panel is open over the chart at a time; each feature names its own. */
const panelState = proxy<{ open: string | null }>({ open: null });

export function openPanel(name: string): void {
  panelState.open = name;
}

export function closePanel(): void {
  panelState.open = null;
}

export function useOpenPanel(): string | null {
  return useStore(panelState, ({ open }) => open);
}
