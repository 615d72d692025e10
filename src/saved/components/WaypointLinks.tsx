import { SharePositionButton } from "@/chart/components/SharePositionButton";
import { moveState, showOnMap } from "@/map/camera";
import { viewWith } from "@/map/framing";
import { useCompass } from "@/preferences/compass";
import { useVantage } from "@/preferences/vantage";
import { selectPoint } from "@/scoring/selectedPoint";
import { GoButton } from "@/steering/components/GoButton";
import { useRecords } from "@/sync";
import { ListRow } from "@/ui/ListRow";
import { formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import { atSpot, countCatches } from "@core/logbook";
import { hasPosition, type Waypoint } from "@core/records";
import { router } from "expo-router";

const SURROUNDINGS_NM = 4;
/**
 * The view that shows a waypoint above the Point sheet: its spot as shares of the map's size, and
 * the scale in degrees per point.
 */
const ABOVE_SHEET = { spot: { x: 0.5, y: 0.2 }, scale: 0.002 };

export function WaypointLinks({ waypoint }: { waypoint: Waypoint }) {
  const { lat, lon } = waypoint;
  const from = useVantage();
  const compass = useCompass();
  const catches = atSpot(useRecords("catches").filter(hasPosition), waypoint);

  function score() {
    selectPoint(waypoint);
    moveState.destination = (view) => viewWith(waypoint, ABOVE_SHEET.spot, ABOVE_SHEET.scale, view);
    router.dismissTo("/");
  }

  return (
    <>
      <ListRow
        icon="navigation-variant-outline"
        title={formatRangeAndBearing(from, waypoint, compass)}
        detail={`From ${from.name}`}
        trailing={<GoButton target={waypoint} />}
      />
      <ListRow
        icon="map-marker-outline"
        title={formatPosition(waypoint)}
        trailing={<SharePositionButton point={waypoint} name={waypoint.name} />}
      />
      <ListRow
        icon="map-outline"
        title="Show on map"
        onPress={() => showOnMap([waypoint], SURROUNDINGS_NM)}
      />
      <ListRow icon="gauge" title="FishScore here" onPress={score} />
      {catches.length > 0 && (
        <ListRow
          icon="fish"
          title={`${countCatches(catches.length)} here`}
          onPress={() => router.navigate({ pathname: "/logged-here", params: { lat, lon } })}
        />
      )}
    </>
  );
}
