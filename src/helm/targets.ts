import { useTodaysCatches } from "@/logbook/hooks/useTodaysCatches";
import { watchFixes } from "@/map/position";
import { tripProgressState } from "@/services/storedStates";
import { HARBOR_ENTRANCE, type Target, useChosenTarget } from "@/steering";
import { readProgress, tripUnderWay, useProgress, useTripUnderWay } from "@/trips/underWay";
import { leaveStops, type TripProgress, updateProgress } from "@core/trips/helm/progress";
import { hasStop } from "@core/trips/planner/tripEdit";
import { ref } from "valtio";

/** What the helm steers for: the place chosen with Go, or else the next place of the trip under way. */
export function useTarget(): Target | null {
  const trip = useTripTargets();
  return useChosenTarget() ?? trip?.next ?? null;
}

/** The stops and then the harbor of the trip under way, the next of them, and the action that skips it. */
export function useTripTargets() {
  const trip = useTripUnderWay();
  const progress = useProgress(trip);
  if (!trip) return null;
  const stops = trip.stops.map(({ lat, lon }, index) => ({ lat, lon, name: `Stop ${index + 1}` }));
  const harbor = { ...trip.route[0], name: HARBOR_ENTRANCE };
  const next = stops.find((stop) => !hasStop(progress.behind, stop));
  return {
    all: [...stops, harbor],
    next: next ?? harbor,
    skip: next ? () => saveProgress(trip.id, leaveStops(progress, [next])) : null,
  };
}

/** Counts off the stops of the trip under way as the boat leaves each. */
export function followTripProgress(): () => void {
  return watchFixes((fix) => {
    const trip = tripUnderWay();
    if (!trip) return;
    const before = readProgress(trip);
    const after = updateProgress(trip.stops, before, fix);
    if (after !== before) saveProgress(trip.id, after);
  });
}

function saveProgress(tripId: string, { behind, ...places }: TripProgress): void {
  Object.assign(tripProgressState, { tripId, behind: ref(behind), ...places });
}

export function useLastFish(): Target | null {
  const fish = useTodaysCatches().at(0);
  return fish ? { lat: fish.lat, lon: fish.lon, name: "Last fish" } : null;
}
