import { positionState } from "@/map/position";
import { currentTime } from "@/services";
import { steeringState, themeState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { daylightAt } from "@core/conditions/almanac/sun";
import { Appearance } from "react-native";
import { subscribe } from "valtio";

/** Keeps the automatic theme in step with the sun aboard, and with the phone's setting ashore. */
export function followAutoTheme(): () => void {
  updateAutoTheme();
  const phoneSetting = Appearance.addChangeListener(updateAutoTheme);
  const stops = [nowState, positionState, steeringState].map((store) =>
    subscribe(store, updateAutoTheme),
  );
  return () => {
    phoneSetting.remove();
    stops.forEach((stop) => stop());
  };
}

function updateAutoTheme(): void {
  const byPhone = Appearance.getColorScheme() === "dark" ? "dark" : "day";
  themeState.ashore = steeringState.isAboard ? null : byPhone;
  if (positionState.fix) themeState.bySun = daylightAt(positionState.fix, currentTime());
}
