import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { EmptyState } from "@/ui/EmptyState";
import { closeSheet, Screen } from "@/ui/Screen";
import { type Bounds, boundsContain, type LatLon } from "@core/geo";
import { atSpot, isSpotEntry } from "@core/logbook";
import { hasPosition } from "@core/records";
import { LogList } from "./LogList";

/** The catches and observations within a marker's bounds, or at a waypoint's spot. */
export function LoggedHere({ place }: { place: Bounds | LatLon }) {
  const isHere = (point: LatLon) =>
    "lat" in place ? atSpot([point], place).length > 0 : boundsContain(place, point);
  const entries = useLogEntries().filter(
    (entry) => isSpotEntry(entry) && hasPosition(entry.record) && isHere(entry.record),
  );
  const empty = (
    <OnceLoaded>
      <EmptyState
        icon="fish"
        title="Nothing is logged here"
        action={{ label: "Go back", onPress: closeSheet }}
      />
    </OnceLoaded>
  );
  return (
    <Screen kind="sheet" title="Logged here" scrolls={false}>
      <LogList entries={entries} opensAll ListEmptyComponent={empty} />
    </Screen>
  );
}
