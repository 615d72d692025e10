import { addWaypoint } from "@/saved/navigation";
import { Button } from "@/ui/Button";
import { layout } from "@/ui/Row";
import { SPACE, useIsNarrow } from "@/ui/theme";
import type { LatLon } from "@core/geo";

export function SaveWaypointButton({ point }: { point: LatLon }) {
  const isNarrow = useIsNarrow();
  return (
    <Button
      kind="soft"
      icon="map-marker-plus-outline"
      label={isNarrow ? "Save" : "Save waypoint"}
      aria-label="Save waypoint"
      style={[layout.grow, layout.shrink, { paddingHorizontal: SPACE.xs }]}
      onPress={() => addWaypoint(point)}
    />
  );
}
