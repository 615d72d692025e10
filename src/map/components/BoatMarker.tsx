import { courseOf, positionState, useRecentFix } from "@/map/position";
import { STACKING } from "@/map/stacking";
import { useStore } from "@/services/useStore";
import { RADIUS, themedStyles, usePalette } from "@/ui/theme";
import { useMemo } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { MapMarker } from "./shapes";

const ARROW = "M0-17L12 14L0 8L-12 14Z";
/** The arrow turns in steps of this many degrees, since each turn is a redraw. */
const TURN_STEP = 5;

/** The boat's marker: an arrow along its course, a dot when still, and gray for an old position. */
export function BoatMarker() {
  const styles = useStyles();
  const lastFix = useStore(positionState, ({ fix }) => fix);
  const { accent, halo } = usePalette();
  const fix = useRecentFix();
  const isRecent = fix !== null;
  const course = fix && courseOf(fix);
  const turn = course === null ? null : Math.round(course / TURN_STEP) * TURN_STEP;
  // Memoized between fixes, since a phone redraws a marker whenever its children are new.
  const mark = useMemo(() => {
    if (turn !== null) {
      return (
        <Svg aria-hidden width={44} height={44} viewBox="-22 -22 44 44">
          <Path
            d={ARROW}
            transform={`rotate(${turn})`}
            fill={accent}
            stroke={halo}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      );
    }
    const ink = isRecent ? styles.recent : styles.stale;
    return (
      <View style={styles.frame}>
        <View style={[styles.glow, ink]} />
        <View style={[styles.dot, ink]} />
      </View>
    );
  }, [turn, isRecent, accent, halo, styles]);

  if (!lastFix) return null;
  return (
    <MapMarker
      point={lastFix}
      label={isRecent ? "Your position" : "Your last known position"}
      zIndex={STACKING.boat}
    >
      {mark}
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
