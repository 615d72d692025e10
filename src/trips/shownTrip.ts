import { showBounds } from "@/map/camera";
import { closePanel } from "@/map/panels";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useRecords } from "@/sync";
import { boundsAround } from "@core/geo";
import { currentTripAt } from "@core/planner";
import { isConfirmed, type Trip } from "@core/records";
import { proxy } from "valtio";

const FRAME_MARGIN_NM = 2;

/** With its status when it was chosen, so that completing a trip takes it off the chart. */
const shownState = proxy<{ chosen: Pick<Trip, "id" | "status"> | null }>({ chosen: null });

/** The one trip on the chart: the one that the user chose, or else the current one. */
export function useShownTrip(): Trip | null {
  const { chosen } = useStore(shownState);
  const trips = useRecords("trips").filter(isConfirmed);
  const current = currentTripAt(trips, useNow());
  return trips.find(({ id, status }) => id === chosen?.id && status === chosen.status) ?? current;
}

export function showTrip({ id, status, route }: Trip): void {
  shownState.chosen = { id, status };
  closePanel();
  showBounds(boundsAround(route, FRAME_MARGIN_NM));
}

export function hideTrip(): void {
  shownState.chosen = null;
}
