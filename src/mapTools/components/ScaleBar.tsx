import { useViewport } from "@/map/camera";
import { scaleBarOf } from "@/mapTools/scale";
import { withOpacity } from "@/ui/palettes";
import { Text } from "@/ui/Text";
import { SPACE, themedStyles } from "@/ui/theme";
import { View } from "react-native";

/** A bar of a round length in nautical miles. Taps pass through it to the chart. */
export function ScaleBar() {
  const styles = useStyles();
  const viewport = useViewport();
  if (!viewport) return null;
  const { nm, width } = scaleBarOf(viewport);
  return (
    <View accessible role="img" aria-label={`Scale: ${nm} nm`} style={styles.frame}>
      <Text variant="smallStrong" style={styles.label}>{`${nm} nm`}</Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignSelf: "flex-start",
    pointerEvents: "none",
    padding: SPACE.xs,
    paddingTop: 0,
    borderRadius: SPACE.xs,
    backgroundColor: withOpacity(palette.halo, 0.6),
  },
  label: { fontSize: 13, marginLeft: SPACE.xs, marginBottom: -SPACE.xs },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: palette.text },
}));
