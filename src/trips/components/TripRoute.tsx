import { useViewport } from "@/map/camera";
import { MapLabel } from "@/map/components/MapLabel";
import { MapLine, MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { labelPoint } from "@/trips/routeLabel";
import { useShownTrip } from "@/trips/shownTrip";
import { TOUCH, usePalette } from "@/ui/theme";
import type { LatLon } from "@core/geo";
import { NOT_FOR_NAVIGATION } from "@core/planner";
import type { Trip } from "@core/records";
import { router } from "expo-router";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { StopBadge } from "./StopBadge";

export function TripRoute() {
  const trip = useShownTrip();
  return trip && <Route trip={trip} />;
}

const Route = memo(function Route({ trip: { id, route, stops } }: { trip: Trip }) {
  const palette = usePalette();
  return (
    <>
      <MapLine points={route} color={palette.halo} width={7} zIndex={STACKING.routeCasing} />
      <MapLine points={route} color={palette.accent} width={3.5} zIndex={STACKING.route} />
      <RouteLabel route={route} />
      {stops.map((stop, index) => (
        <MapMarker
          key={`${id} ${index}`}
          point={stop}
          label={`Stop ${index + 1}: ${stop.label}`}
          zIndex={STACKING.stops}
          onPress={() => router.navigate(`/trip/${id}`)}
        >
          <View style={styles.target}>
            <StopBadge number={index + 1} />
          </View>
        </MapMarker>
      ))}
    </>
  );
});

function RouteLabel({ route }: { route: LatLon[] }) {
  const viewport = useViewport();
  const point = useMemo(() => viewport && labelPoint(route, viewport), [route, viewport]);
  return (
    point && (
      <MapLabel
        point={point}
        text={NOT_FOR_NAVIGATION}
        placement="below"
        size="medium"
        zIndex={STACKING.gapLabels}
      />
    )
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH.least,
    height: TOUCH.least,
    alignItems: "center",
    justifyContent: "center",
  },
});
