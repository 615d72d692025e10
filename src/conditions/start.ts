import { homePort } from "@/preferences/ports";
import { logUnlessOffline } from "@/services/api";
import { keepFresh } from "@/services/connection";
import { preferencesState } from "@/services/storedStates";
import { getMarineReport, getTides } from "@core/api/conditions";
import { HOUR_MS } from "@core/time";
import { subscribeKey } from "valtio/utils";
import { loadMarineReport, loadTides } from "./data";

/**
 * Keeps the home port's tides and forecast cached, even if the skipper never opens the tab ashore.
 */
export function startConditions(): () => void {
  const load = () =>
    void Promise.all([loadTides(homePort()), loadMarineReport(homePort())]).catch(logUnlessOffline);
  const stops = [
    keepFresh(load, HOUR_MS, [getTides, getMarineReport]),
    subscribeKey(preferencesState, "homePortId", load),
  ];
  return () => stops.forEach((stop) => stop());
}
