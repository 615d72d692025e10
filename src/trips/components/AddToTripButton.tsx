import { closePanel } from "@/map/panels";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { conversation } from "@/trips/conversation";
import { addStop } from "@/trips/editing";
import { useShownTrip } from "@/trips/shownTrip";
import { useTimedTrip } from "@/trips/timedTrips";
import { Button, IconButton } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { useIsNarrow } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import type { Trip } from "@core/records";
import { canEditTrip, type NamedPlace, tripTitle } from "@core/trips/planner";
import { hasStop } from "@core/trips/planner/tripEdit";
import { router } from "expo-router";

const LOOK = { icon: "playlist-plus", label: "Add to trip" } as const;

/** The button that makes a place a stop. It shows only while there is a trip that lacks it. */
export function AddToTripButton({ place }: { place: NamedPlace }) {
  const trip = useTripLacking(place);
  const isNarrow = useIsNarrow();
  if (!trip) return null;
  const onPress = () => addAndTell(trip, place) && closePanel();
  if (isNarrow) return <IconButton kind="soft" {...LOOK} onPress={onPress} />;
  return <Button kind="soft" label={LOOK.label} onPress={onPress} />;
}

/** The same, as a row of a list. */
export function AddToTripRow({ place }: { place: NamedPlace }) {
  const trip = useTripLacking(place);
  if (!trip) return null;
  return (
    <ListRow
      icon={LOOK.icon}
      title={LOOK.label}
      detail={tripTitle(trip)}
      trailing={null}
      onPress={() => addAndTell(trip, place)}
    />
  );
}

/** The open proposal or else the trip on the map, if it can be edited and has no stop at the place. */
function useTripLacking(place: NamedPlace): Trip | null {
  const proposed = useTimedTrip(useStore(conversation, ({ proposal }) => proposal?.trip.id ?? ""));
  const shown = useShownTrip();
  const now = useNow();
  const trip = [proposed, shown].find((one) => one && canEditTrip(one, now));
  return trip && !hasStop(trip.stops, place) ? trip : null;
}

function addAndTell(trip: Trip, { lat, lon, name }: NamedPlace): boolean {
  if (!addStop(trip, { lat, lon, name })) return false;
  const onPress = () => router.navigate(trip.status === "proposed" ? "/plan" : `/trip/${trip.id}`);
  showToast(`Added to ${tripTitle(trip)}`, { label: "View", onPress });
  return true;
}
