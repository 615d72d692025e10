import { MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useSelectedPoint } from "@/scoring/selectedPoint";
import { RADIUS, themedStyles } from "@/ui/theme";
import { View } from "react-native";

export function PointMarker() {
  const styles = useStyles();
  const point = useSelectedPoint();
  if (!point) return null;
  return (
    <MapMarker point={point} label="Chosen spot" zIndex={STACKING.selectedPoint}>
      <View style={styles.halo}>
        <View style={styles.ring} />
      </View>
    </MapMarker>
  );
}

const useStyles = themedStyles((palette) => ({
  halo: { borderWidth: 1.5, borderColor: palette.halo, borderRadius: RADIUS.round },
  ring: {
    width: 26,
    height: 26,
    borderWidth: 4,
    borderColor: palette.text,
    borderRadius: RADIUS.round,
  },
}));
