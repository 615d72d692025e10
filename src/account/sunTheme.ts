import { homePort } from "@/chart/ports";
import { positionState } from "@/map/position";
import { currentTime } from "@/services";
import { nowState } from "@/services/useNow";
import { themeState } from "@/ui/theme";
import { daylightAt } from "@core/daylight";
import { subscribe } from "valtio";
import { preferencesState } from "./preferences";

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
