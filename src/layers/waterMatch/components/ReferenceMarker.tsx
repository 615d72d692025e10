import { useWaterMatchRef } from "@/layers/waterMatch/reference";
import { MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { Icon } from "@/ui/Icon";
import { RADIUS, themedStyles } from "@/ui/theme";
import { View } from "react-native";

export function ReferenceMarker() {
  const styles = useStyles();
  const reference = useWaterMatchRef();
  if (!reference) return null;
  return (
    <MapMarker point={reference} label="WaterMatch reference" zIndex={STACKING.waypoints}>
      <View style={styles.marker}>
        <Icon name="water-check" color="onAccent" size={18} />
      </View>
    </MapMarker>
  );
}

const useStyles = themedStyles((palette) => ({
  marker: {
    padding: 4,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.halo,
    backgroundColor: palette.accent,
  },
}));
