import { MapLine, MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { offerTap } from "@/map/taps";
import { useShownTrip } from "@/trips/shownTrip";
import { layout } from "@/ui/Row";
import { usePalette, useThemeName } from "@/ui/theme";
import type { Trip } from "@core/records";
import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { RouteLabel } from "./RouteLabel";
import { StopBadge } from "./StopBadge";

export function TripRoute() {
  const trip = useShownTrip();
  return trip && <Route trip={trip} />;
}

const Route = memo(function Route({ trip }: { trip: Trip }) {
  const { id, route, stops } = trip;
  const palette = usePalette();
  const theme = useThemeName();
  return (
    <>
      <MapLine points={route} color={palette.halo} width={7} zIndex={STACKING.routeCasing} />
      <MapLine points={route} color={palette.accent} width={3.5} zIndex={STACKING.route} />
      <RouteLabel trip={trip} />
      {stops.map((stop, index) => (
        <MapMarker
          key={`${id} ${index}`}
          point={stop}
          label={`Stop ${index + 1}: ${stop.label}`}
          zIndex={STACKING.stops}
          onPress={() =>
            offerTap({ lat: stop.lat, lon: stop.lon }) || router.navigate(`/trip/${id}`)
          }
        >
          {/* A phone redraws a marker only when its children are new, so each theme needs its own. */}
          <View key={theme} style={layout.target}>
            <StopBadge number={index + 1} />
          </View>
        </MapMarker>
      ))}
    </>
  );
});
