import { preferencesState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { portById } from "@core/chart";
import { DEFAULT_UNITS, type Units } from "@core/format/units";
import { nearestRegion } from "@core/geo/regions";
import { pickBy } from "es-toolkit/object";
import { changePreferences, mayLackSettings } from "./settings";

export function useUnits(): Units {
  return useStore(preferencesState, ({ units }) => units);
}

export function changeUnits({ system, depth, temperature }: Partial<Units>): void {
  if (depth) preferencesState.regionalDepthUnit = null;
  const changes = { units: system, depthUnit: depth, temperatureUnit: temperature };
  changePreferences(pickBy(changes, Boolean));
}

/** Makes a port home. Depths take its region's unit, unless the user may have chosen theirs. */
export function chooseHomePort(homePortId: string): void {
  if (mayLackSettings()) {
    preferencesState.homePortId = homePortId;
    return;
  }
  const port = portById(homePortId);
  const depthUnit = port && isDepthUnitUnchosen() ? nearestRegion(port).depthUnit : null;
  preferencesState.regionalDepthUnit = depthUnit;
  preferencesState.lastPortId = null;
  changePreferences({
    homePortId,
    ...(depthUnit && depthUnit !== preferencesState.units.depth && { depthUnit }),
  });
}

/** A unit that came from another phone, or from the first release, counts as chosen. */
function isDepthUnitUnchosen(): boolean {
  const { units, homePortId, regionalDepthUnit } = preferencesState;
  return units.depth === (homePortId === null ? DEFAULT_UNITS.depth : regionalDepthUnit);
}
