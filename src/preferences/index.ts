import { preferencesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { type Units } from "@core/format/units";

export function useUnits(): Units {
  return useStore(preferencesState, ({ units }) => units);
}

export function changeUnits(change: Partial<Units>): void {
  Object.assign(preferencesState.units, change);
}

export function chooseHomePort(id: string): void {
  Object.assign(preferencesState, { homePortId: id, lastPortId: null });
}
