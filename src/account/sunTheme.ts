import { positionState } from "@/map/position";
import { homePort } from "@/preferences/ports";
import { currentTime } from "@/services";
import { preferencesState, themeState } from "@/services/storedStates";
import { nowState } from "@/services/useNow";
import { daylightAt } from "@core/conditions/almanac/sun";
import { subscribe } from "valtio";

/** Keeps the automatic theme in step with the sun at the boat, or else at the home port. */
export function followSun(): () => void {
  function update() {
    const place = positionState.fix ?? (preferencesState.homePortId && homePort());
    if (place) themeState.bySun = daylightAt(place, currentTime());
  }
  update();
  const stops = [nowState, positionState, preferencesState].map((store) =>
    subscribe(store, update),
  );
  return () => stops.forEach((stop) => stop());
}
