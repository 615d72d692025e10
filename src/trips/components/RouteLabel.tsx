import { useViewport } from "@/map/camera";
import { MapMarker } from "@/map/components/shapes";
import { useRecentFix } from "@/map/position";
import { STACKING } from "@/map/stacking";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, useThemeName } from "@/ui/theme";
import type { LatLon } from "@core/geo";
import { type ScreenPoint, toScreen, type Viewport } from "@core/geo/viewport";
import type { Trip } from "@core/records";
import { NOT_FOR_NAVIGATION } from "@core/trips/planner";
import { pointsAlong } from "@core/trips/routing";
import { useMemo } from "react";
import { View } from "react-native";

const STEP_NM = 0.25;
/** The least distance from the label's middle to a stop's badge, in points. */
const CLEAR_OF_STOPS = { x: 80, y: 28 };

export function RouteLabel({ trip }: { trip: Trip }) {
  const viewport = useViewport();
  const boat = useRecentFix();
  const point = useMemo(() => viewport && labelPoint(trip, boat, viewport), [trip, boat, viewport]);
  const theme = useThemeName();
  // A phone redraws a marker when its children are new, which is needed only for another theme.
  const pill = useMemo(() => <Pill key={theme} />, [theme]);
  return (
    point && (
      <MapMarker point={point} label={NOT_FOR_NAVIGATION} zIndex={STACKING.routeLabel}>
        {pill}
      </MapMarker>
    )
  );
}

/**
 * Where the label goes: the route's point nearest the middle of the view that is clear of the
 * stops and the boat.
 */
function labelPoint({ route, stops }: Trip, boat: LatLon | null, viewport: Viewport): LatLon {
  const badges = [...stops, ...(boat ? [boat] : [])].map((mark) => toScreen(viewport, mark));
  const isClear = ({ x, y }: ScreenPoint) =>
    badges.every(
      (at) => Math.abs(at.x - x) > CLEAR_OF_STOPS.x || Math.abs(at.y - y) > CLEAR_OF_STOPS.y,
    );
  let best = { point: route[0], offCenter: Infinity };
  for (const point of pointsAlong(route, STEP_NM)) {
    const at = toScreen(viewport, point);
    const offCenter = Math.hypot(at.x - viewport.width / 2, at.y - viewport.height / 2);
    if (offCenter < best.offCenter && isClear(at)) best = { point, offCenter };
  }
  return best.point;
}

function Pill() {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text variant="smallStrong" color="accent" allowFontScaling={false} style={styles.text}>
        {NOT_FOR_NAVIGATION}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  text: { fontSize: 12, lineHeight: 16 },
  pill: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
}));
