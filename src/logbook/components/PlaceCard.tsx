import { showPoint } from "@/map/camera";
import { useHomePort } from "@/preferences/ports";
import { useRecord, useRecords } from "@/sync";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import { atSpot, waypointNear } from "@core/logbook";
import type { Catch } from "@core/records";
import { tripTitle } from "@core/trips/planner";
import { router } from "expo-router";

/** Where a record was made. A waypoint or trip that has since been moved or deleted is left out. */
export function PlaceCard({ record }: { record: LatLon & Pick<Catch, "waypointId" | "tripId"> }) {
  const port = useHomePort();
  const nearby = atSpot(useRecords("waypoints"), record);
  const waypoint =
    nearby.find(({ id }) => id === record.waypointId) ?? waypointNear(nearby, record);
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
