import { WaypointSheet } from "@/saved/components/WaypointSheet";
import { WithRecord } from "@/sync/components/WithRecord";

export default function WaypointRoute() {
  return (
    <WithRecord kind="waypoints" title="Waypoint">
      {(waypoint) => <WaypointSheet waypoint={waypoint} />}
    </WithRecord>
  );
}
