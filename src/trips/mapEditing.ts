import { showBounds } from "@/map/camera";
import { closePanel, openPanel, useOpenPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { boundsAround, isSamePoint, type LatLon } from "@core/geo";
import type { Trip } from "@core/records";
import { router } from "expo-router";
import { useTimedTrip } from "./timedTrips";

export const STOPS_PANEL = "Edit stops";
const AROUND_STOPS_NM = 2;

const editingState = accountState(() => ({ tripId: "", selected: null as LatLon | null }));

/** The trip whose stops are being edited on the map, and the index of the one that was last touched. */
export function useMapEditing(): { trip: Trip; selectedIndex: number | null } | null {
  const { tripId, selected } = useStore(editingState);
  const trip = useTimedTrip(tripId);
  const isOpen = useOpenPanel() === STOPS_PANEL;
  if (!isOpen || (trip?.status !== "proposed" && trip?.status !== "charted")) return null;
  const index = trip.stops.findIndex((stop) => selected && isSamePoint(stop, selected));
  return { trip, selectedIndex: index < 0 ? null : index };
}

export function editOnMap({ id, stops }: Trip): void {
  Object.assign(editingState, { tripId: id, selected: null });
  showBounds(boundsAround(stops, AROUND_STOPS_NM));
  openPanel(STOPS_PANEL);
  router.dismissTo("/");
}

export function selectStop({ lat, lon }: LatLon): void {
  editingState.selected = { lat, lon };
}

/** Goes back to the trip's card, which has the new times and cautions. */
export function finishMapEditing({ id, status }: Trip): void {
  closePanel();
  router.navigate(status === "proposed" ? "/plan" : `/trip/${id}`);
}
