import { moveState, viewState } from "@/map/camera";
import { MapLabel } from "@/map/components/MapLabel";
import { MapMarker } from "@/map/components/shapes";
import { viewWith } from "@/map/framing";
import { STACKING } from "@/map/stacking";
import { offerTap } from "@/map/taps";
import { useWaypoints } from "@/saved/hooks/useWaypoints";
import { openMark } from "@/saved/navigation";
import { CENTER_ANCHOR } from "@/services/map";
import { useMarkColor } from "@/ui/markColors";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import { counted } from "@core/format/units";
import { type Viewport, zoomOf } from "@core/geo/viewport";
import { chartName, type WaypointGroup, waypointsIn } from "@core/saved";
import { memo, useMemo } from "react";
import { View } from "react-native";

const LEAST_NAMED_ZOOM = 7;
/** The zoom from which a tap opens a group's waypoint, since zooming further would not part them. */
const CLOSEST_ZOOM = 15.5;
const ZOOM_STEP = 4;

export function WaypointMarkers({ viewport }: { viewport: Viewport }) {
  const waypoints = useWaypoints();
  const groups = useMemo(() => waypointsIn(waypoints, viewport), [waypoints, viewport]);
  const isNamed = zoomOf(viewport) >= LEAST_NAMED_ZOOM;
  return groups.map((group) => (
    <WaypointMarker key={group.waypoint.id} {...group} isNamed={isNamed} />
  ));
}

const WaypointMarker = memo(function WaypointMarker({
  waypoint,
  count,
  isNamed,
}: WaypointGroup & { isNamed: boolean }) {
  const styles = useStyles();
  const backgroundColor = useMarkColor(waypoint.color);
  const isSingle = count === 1;
  return (
    <>
      <MapMarker
        point={waypoint}
        label={isSingle ? `Waypoint: ${waypoint.name}` : counted(count, "waypoint")}
        zIndex={STACKING.waypoints}
        onPress={() => press({ waypoint, count })}
      >
        <View style={layout.target}>
          <View style={[isSingle ? styles.diamond : styles.group, { backgroundColor }]}>
            {!isSingle && (
              <Text variant="smallFigure" color="halo" maxFontSizeMultiplier={1}>
                {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
              </Text>
            )}
          </View>
        </View>
      </MapMarker>
      {isSingle && isNamed && (
        <MapLabel
          point={waypoint}
          text={chartName(waypoint.name)}
          placement="below"
          size="medium"
          zIndex={STACKING.waypoints - 1}
        />
      )}
    </>
  );
});

function press({ waypoint, count }: WaypointGroup): void {
  if (offerTap({ lat: waypoint.lat, lon: waypoint.lon })) return;
  const { viewport } = viewState;
  if (count === 1 || (viewport && zoomOf(viewport) >= CLOSEST_ZOOM))
    return openMark("waypoints", waypoint.id);
  moveState.destination = (view) => {
    const scale = (view.bounds.east - view.bounds.west) / view.width;
    return viewWith(waypoint, CENTER_ANCHOR, scale / ZOOM_STEP, view);
  };
}

const useStyles = themedStyles((palette) => ({
  diamond: {
    width: 19,
    height: 19,
    borderRadius: 4,
    borderWidth: 2.5,
    borderColor: palette.halo,
    transform: [{ rotate: "45deg" }],
  },
  group: {
    minWidth: 28,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.field - 4,
    borderWidth: 2,
    borderColor: palette.halo,
  },
}));
