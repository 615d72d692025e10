import { positionState, useRecentFix } from "@/map/position";
import { STACKING } from "@/map/stacking";
import { useStore } from "@/services/useStore";
import { RADIUS, themedStyles } from "@/ui/theme";
import { useMemo } from "react";
import { View } from "react-native";
import { MapMarker } from "./shapes";

/** The boat's marker: blue for a recent fix, and gray for the last known position. */
export function BoatMarker() {
  const styles = useStyles();
  const lastFix = useStore(positionState, ({ fix }) => fix);
  const isRecent = useRecentFix() !== null;
  // Memoized between fixes, since a phone redraws a marker whenever its children are new.
  const dot = useMemo(() => {
    const ink = isRecent ? styles.recent : styles.stale;
    return (
      <View style={styles.frame}>
        <View style={[styles.glow, ink]} />
        <View style={[styles.dot, ink]} />
      </View>
    );
  }, [isRecent, styles]);

  if (!lastFix) return null;
  return (
    <MapMarker
      point={lastFix}
      label={isRecent ? "Your position" : "Your last known position"}
      zIndex={STACKING.boat}
    >
      {dot}
    </MapMarker>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { padding: 8 },
  glow: { position: "absolute", inset: 0, borderRadius: RADIUS.round, opacity: 0.25 },
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: palette.halo,
  },
  recent: { backgroundColor: palette.accent },
  stale: { backgroundColor: palette.muted },
}));
