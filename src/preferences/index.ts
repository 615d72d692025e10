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

export function chooseHomePort(homePortId: string): void {
  preferencesState.lastPortId = null;
  adoptDepthUnit(homePortId);
  if (mayLackSettings()) preferencesState.homePortId = homePortId;
  else changePreferences({ homePortId });
}

/** Shows depths in the unit of a port's region, unless the user may have chosen theirs. */
export function adoptDepthUnit(portId: string): void {
  const port = portById(portId);
  if (!port || mayLackSettings() || isDepthUnitChosen()) return;
  const { depthUnit } = nearestRegion(port);
  preferencesState.regionalDepthUnit = depthUnit;
  if (depthUnit !== preferencesState.units.depth) changePreferences({ depthUnit });
}

/** A unit that came from another phone, or from the first release, counts as chosen. */
function isDepthUnitChosen(): boolean {
  const { units, homePortId, regionalDepthUnit } = preferencesState;
  if (regionalDepthUnit) return units.depth !== regionalDepthUnit;
  return homePortId !== null || units.depth !== DEFAULT_UNITS.depth;
}
