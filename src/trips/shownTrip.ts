import { showBounds } from "@/map/camera";
import { closePanel } from "@/map/panels";
import { currentTime } from "@/services";
import { accountState } from "@/services/accountState";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { boundsAround } from "@core/geo";
import { isConfirmed, type Trip } from "@core/records";
import { MINUTE_MS } from "@core/time";
import { currentTripAt } from "@core/trips/planner";
import { useEditedTrips } from "./unsentEdits";

/** Room for the stops' badges, as a share of the run. */
const FRAME_MARGIN = 0.12;
/** How long a chosen trip keeps the current one off the chart. */
const CHOICE_LASTS_MS = 15 * MINUTE_MS;

/** A trip chosen for the map. It holds the status then, so that completing the trip hides it. */
interface Choice extends Pick<Trip, "id" | "status"> {
  chosenAt: number;
}

const shownState = accountState<{ chosen: Choice | null }>(() => ({ chosen: null }));

/** The one trip on the chart: the one that the user has just chosen, or else the current one. */
export function useShownTrip(): Trip | null {
  const { chosen } = useStore(shownState);
  const trips = useEditedTrips().filter(isConfirmed);
  const now = useNow();
  const current = currentTripAt(trips, now);
  if (!chosen || (current && now - chosen.chosenAt >= CHOICE_LASTS_MS)) return current;
  return trips.find(({ id, status }) => id === chosen.id && status === chosen.status) ?? current;
}

export function showTrip({ id, status, route, runHome }: Trip): void {
  shownState.chosen = { id, status, chosenAt: currentTime() };
  closePanel();
  showBounds(boundsAround(route, runHome.distanceNm * FRAME_MARGIN));
}

export function hideTrip(): void {
  shownState.chosen = null;
}
