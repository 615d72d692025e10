import { useTodaysCatches } from "@/logbook/hooks/useTodaysCatches";
import { watchFixes } from "@/map/position";
import { tripProgressState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { type Target, useChosenTarget } from "@/steering";
import { tripUnderWay, useTripUnderWay } from "@/trips/underWay";
import { updateProgress } from "@core/trips/helm/progress";

/** What the helm steers for: the place chosen with Go, or else the next place of the trip under way. */
export function useTarget(): Target | null {
  const trip = useTripTargets();
  return useChosenTarget() ?? trip?.next ?? null;
}

/** The stops and then the harbor of the trip under way, the next of them, and the action that skips it. */
export function useTripTargets() {
  const trip = useTripUnderWay();
  const reached = useStore(tripProgressState, (progress) =>
    progress.tripId === trip?.id ? progress.reached : 0,
  );
  if (!trip) return null;
  const stops = trip.stops.map(({ lat, lon }, index) => ({ lat, lon, name: `Stop ${index + 1}` }));
  const harbor = { ...trip.route[0], name: "Harbor entrance" };
  const skip = () =>
    void Object.assign(tripProgressState, {
      tripId: trip.id,
      reached: reached + 1,
      isAtStop: false,
    });
  return {
    all: [...stops, harbor],
    next: stops.at(reached) ?? harbor,
    skip: reached < stops.length ? skip : null,
  };
}

/** Counts off the stops of the trip under way as the boat leaves each. */
export function followTripProgress(): () => void {
  return watchFixes((fix) => {
    const trip = tripUnderWay();
    if (!trip) return;
    const before =
      tripProgressState.tripId === trip.id ? tripProgressState : { reached: 0, isAtStop: false };
    Object.assign(tripProgressState, { tripId: trip.id }, updateProgress(trip.stops, before, fix));
  });
}

export function useLastFish(): Target | null {
  const fish = useTodaysCatches().at(0);
  return fish ? { lat: fish.lat, lon: fish.lon, name: "Last fish" } : null;
}
