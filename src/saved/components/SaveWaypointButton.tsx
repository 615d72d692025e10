import { addWaypoint } from "@/saved/navigation";
import { SideButton } from "@/ui/SideButton";
import type { LatLon } from "@core/geo";

export function SaveWaypointButton({ point }: { point: LatLon }) {
  return (
    <SideButton
      icon="map-marker-plus-outline"
      label="Save waypoint"
      onPress={() => addWaypoint(point)}
    />
  );
}
