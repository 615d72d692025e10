import { STACKING } from "@/map/stacking";
import { FONT } from "@/ui/fonts";
import type { ColorRole } from "@/ui/palettes";
import { RADIUS, themedStyles, usePalette } from "@/ui/theme";
import type { LatLon } from "@core/geo";
import { memo, useState } from "react";
import { Text, View } from "react-native";
import { MapMarker } from "./shapes";

export const LABEL_TYPE = {
  large: { fontSize: 14, lineHeight: 18 },
  medium: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 11, lineHeight: 14 },
};
export const LABEL_DOT = 10;

// Text takes one shadow, which is too faint over a bright layer, so copies make the halo.
const HALO_OFFSETS = [-1, 1].flatMap((left) => [-1, 1].map((top) => ({ left, top })));

interface Props {
  point: LatLon;
  text: string;
  /** Centered on the point, below a marker that stands on it, or right of a dot that marks it. */
  placement?: "center" | "below" | "besideDot";
  size?: keyof typeof LABEL_TYPE;
  color?: ColorRole;
  zIndex?: number;
}

/** Text on the chart that stays readable over any color. */
export const MapLabel = memo(function MapLabel({
  point,
  text,
  placement = "center",
  size = "large",
  color = "text",
  zIndex = STACKING.chartLabels,
}: Props) {
  const styles = useStyles();
  const ink = usePalette()[color];
  const [width, setWidth] = useState(0);
  const anchor = {
    center: { x: 0.5, y: 0.5 },
    below: { x: 0.5, y: 0 },
    besideDot: { x: width && LABEL_DOT / 2 / width, y: 0.5 },
  }[placement];
  const looks = [...HALO_OFFSETS.map((offset) => [styles.halo, offset]), { color: ink }];
  return (
    <MapMarker point={point} label={text} anchor={anchor} zIndex={zIndex}>
      <View
        style={[styles.label, placement === "below" && styles.below]}
        onLayout={({ nativeEvent }) =>
          placement === "besideDot" && setWidth(nativeEvent.layout.width)
        }
      >
        {placement === "besideDot" && <View style={[styles.dot, { backgroundColor: ink }]} />}
        <View aria-hidden>
          {looks.map((look, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              style={[styles.text, LABEL_TYPE[size], look]}
            >
              {text}
            </Text>
          ))}
        </View>
      </View>
    </MapMarker>
  );
});

const useStyles = themedStyles((palette) => ({
  label: { flexDirection: "row", alignItems: "center" },
  below: { paddingTop: 16 },
  dot: {
    width: LABEL_DOT,
    height: LABEL_DOT,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.halo,
  },
  text: { fontFamily: FONT.semibold, padding: 2 },
  halo: {
    position: "absolute",
    // Room to spare, so that rounding never wraps a copy where the text itself fits.
    right: -8,
    color: palette.halo,
  },
}));
