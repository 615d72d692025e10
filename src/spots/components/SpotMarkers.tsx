import { MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { selectPoint } from "@/scoring/selectedPoint";
import { useMarkedSpots } from "@/spots/panels";
import { StopBadge } from "@/trips/components/StopBadge";
import { layout } from "@/ui/Row";
import { View } from "react-native";

/** The numbers of the open list's spots, on the map. */
export function SpotMarkers() {
  return useMarkedSpots().map((spot, index) => (
    <MapMarker
      key={index}
      point={spot}
      label={`Spot ${index + 1}: ${spot.label}`}
      zIndex={STACKING.selectedPoint}
      onPress={() => selectPoint(spot)}
    >
      <View style={layout.target}>
        <StopBadge isSpot number={index + 1} />
      </View>
    </MapMarker>
  ));
}
