import { showBounds } from "@/map/camera";
import { closePanel } from "@/map/panels";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { useRecords } from "@/sync";
import { boundsAround } from "@core/geo";
import { currentTripAt } from "@core/planner";
import { isConfirmed, type Trip } from "@core/records";
import { proxy } from "valtio";

/** Room for the stops' badges, as a share of the run. */
const FRAME_MARGIN = 0.12;

/** With its status when it was chosen, so that completing a trip takes it off the chart. */
const shownState = proxy<{ chosen: Pick<Trip, "id" | "status"> | null }>({ chosen: null });

/** The one trip on the chart: the one that the user chose, or else the current one. */
export function useShownTrip(): Trip | null {
  const { chosen } = useStore(shownState);
  const trips = useRecords("trips").filter(isConfirmed);
  const current = currentTripAt(trips, useNow());
  return trips.find(({ id, status }) => id === chosen?.id && status === chosen.status) ?? current;
}

export function showTrip({ id, status, route, runHome }: Trip): void {
  shownState.chosen = { id, status };
  closePanel();
  showBounds(boundsAround(route, runHome.distanceNm * FRAME_MARGIN));
}

export function hideTrip(): void {
  shownState.chosen = null;
}
