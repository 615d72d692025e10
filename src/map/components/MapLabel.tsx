import { type Label, LABEL_SPACE, LABEL_TYPE } from "@/map/labelLayout";
import { useIsCrowdedOut } from "@/map/labels";
import { STACKING } from "@/map/stacking";
import { FONT } from "@/ui/fonts";
import type { ColorRole } from "@/ui/palettes";
import { RADIUS, themedStyles, usePalette } from "@/ui/theme";
import { useWidth } from "@/ui/useWidth";
import { groupBy } from "es-toolkit/array";
import { memo } from "react";
import { Text, View } from "react-native";
import { MapMarker } from "./shapes";

// Text takes one shadow, which is too faint over a bright layer, so copies make the halo.
const HALO_OFFSETS = [-1, 1].flatMap((left) => [-1, 1].map((top) => ({ left, top })));

interface Props extends Pick<Label, "point" | "text">, Partial<Omit<Label, "point" | "text">> {
  color?: ColorRole;
  opacity?: number;
}

/** Text on the chart that stays readable over any color, and gives way to a label stacked above it. */
export const MapLabel = memo(function MapLabel({
  point,
  text,
  placement = "center",
  size = "large",
  color = "text",
  opacity = 1,
  zIndex = STACKING.chartLabels,
}: Props) {
  const styles = useStyles();
  const ink = usePalette()[color];
  const { width, onLayout } = useWidth();
  if (useIsCrowdedOut({ point, text, placement, size, zIndex })) return null;

  const anchor = {
    center: { x: 0.5, y: 0.5 },
    below: { x: 0.5, y: 0 },
    besideDot: { x: width && LABEL_SPACE.dot / 2 / width, y: 0.5 },
  }[placement];
  const hasDot = placement === "besideDot";
  const looks = [...HALO_OFFSETS.map((offset) => [styles.halo, offset]), { color: ink }];
  return (
    <MapMarker point={point} label={text} anchor={anchor} zIndex={zIndex}>
      <View
        style={[styles.label, placement === "below" && styles.below, { opacity }]}
        onLayout={hasDot ? onLayout : undefined}
      >
        {hasDot && <View style={[styles.dot, { backgroundColor: ink }]} />}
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

/**
 * Labels that are listed afresh for each view. One with the same text is moved, which costs far less
 * than a new marker.
 */
export function MapLabels({ labels }: { labels: readonly Props[] }) {
  return Object.values(groupBy(labels, ({ text }) => text)).flatMap((alike) =>
    alike.map((label, index) => <MapLabel key={`${index} ${label.text}`} {...label} />),
  );
}

const useStyles = themedStyles((palette) => ({
  label: { flexDirection: "row", alignItems: "center" },
  below: { paddingTop: LABEL_SPACE.marker },
  dot: {
    width: LABEL_SPACE.dot,
    height: LABEL_SPACE.dot,
    marginRight: LABEL_SPACE.boat,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.halo,
  },
  text: { fontFamily: FONT.semibold, padding: LABEL_SPACE.halo },
  halo: {
    position: "absolute",
    // Room to spare, so that rounding never wraps a copy where the text itself fits.
    right: -8,
    color: palette.halo,
  },
}));
