import { useHomePort } from "@/chart/ports";
import { showPoint } from "@/map/camera";
import { useRecord } from "@/sync";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import type { LatLon } from "@core/geo";
import { formatPosition, formatRangeAndBearing } from "@core/navigationText";
import { tripTitle } from "@core/planner";
import type { Catch } from "@core/records";
import { router } from "expo-router";

/** A waypoint or trip that has since been deleted is left out. */
export function PlaceCard({ record }: { record: LatLon & Pick<Catch, "waypointId" | "tripId"> }) {
  const port = useHomePort();
  const waypoint = useRecord("waypoints", record.waypointId);
  const trip = useRecord("trips", record.tripId);

  function showOnMap() {
    showPoint(record);
    router.dismissTo("/");
  }

  return (
    <ListCard>
      <ListRow
        icon="map-marker-outline"
        aria-label={`Show ${formatPosition(record)} on the map`}
        title={formatPosition(record)}
        detail={`${formatRangeAndBearing(port, record)} from ${port.name}`}
        onPress={showOnMap}
      />
      {waypoint && <ListRow icon="bookmark-outline" title={`Near ${waypoint.name}`} />}
      {trip && (
        <ListRow
          icon="map-marker-path"
          title={tripTitle(trip)}
          onPress={() => router.navigate(`/trip/${trip.id}`)}
        />
      )}
    </ListCard>
  );
}
