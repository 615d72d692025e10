import { useTodaysCatches } from "@/logbook/hooks/useTodaysCatches";
import { tripProgressState } from "@/services/storedStates";
import { type Target, useChosenTarget } from "@/steering";
import { useStopsReached, useTripUnderWay } from "@/trips/underWay";

/** What the helm steers for: the place chosen with Go, or else the next place of the trip under way. */
export function useTarget(): Target | null {
  const trip = useTripTargets();
  return useChosenTarget() ?? trip?.next ?? null;
}

/** The stops and then the harbor of the trip under way, the next of them, and the action that skips it. */
export function useTripTargets() {
  const trip = useTripUnderWay();
  const reached = useStopsReached(trip);
  if (!trip) return null;
  const stops = trip.stops.map(({ lat, lon }, index) => ({ lat, lon, name: `Stop ${index + 1}` }));
  const harbor = { ...trip.route[0], name: "Harbor entrance" };
  const skip = () =>
    void Object.assign(tripProgressState, { tripId: trip.id, reached: reached + 1 });
  return {
    all: [...stops, harbor],
    next: stops.at(reached) ?? harbor,
    skip: reached < stops.length ? skip : null,
  };
}

export function useLastFish(): Target | null {
  const fish = useTodaysCatches().at(0);
  return fish ? { lat: fish.lat, lon: fish.lon, name: "Last fish" } : null;
}
