import { preferencesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { type Units } from "@core/format/units";
import { pickBy } from "es-toolkit/object";
import { changePreferences } from "./settings";

export function useUnits(): Units {
  return useStore(preferencesState, ({ units }) => units);
}

export function changeUnits({ system, depth, temperature }: Partial<Units>): void {
  const changes = { units: system, depthUnit: depth, temperatureUnit: temperature };
  changePreferences(pickBy(changes, Boolean));
}

export function chooseHomePort(homePortId: string): void {
  preferencesState.lastPortId = null;
  changePreferences({ homePortId });
}
