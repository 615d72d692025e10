import { CHART_BRIGHTNESS } from "@/ui/palettes";
import { RADIUS, themedStyles, useThemeName } from "@/ui/theme";
import type { Ramp } from "@core/render/raster";
import { rgb } from "d3-color";
import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

/** Where the gradient starts and ends, in widths of the bar. */
const PARTS = { whole: { x1: 0, x2: 1 }, lower: { x1: 0, x2: 2 }, upper: { x1: -1, x2: 1 } };

/** A layer's colors, as dim as they are on the chart. Fills the free width of its row. */
export function RampBar({ stops, part }: { stops: Ramp; part: keyof typeof PARTS }) {
  const id = useId();
  const brightness = CHART_BRIGHTNESS[useThemeName()];
  return (
    <View aria-hidden style={useStyles().ramp}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} {...PARTS[part]}>
            {stops.map((stop, index) => {
              const { r, g, b, opacity } = rgb(stop);
              return (
                <Stop
                  key={stop}
                  offset={index / (stops.length - 1)}
                  stopColor={rgb(r * brightness, g * brightness, b * brightness).formatHex()}
                  stopOpacity={opacity}
                />
              );
            })}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ramp: {
    flex: 1,
    minWidth: 28,
    height: 10,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: palette.sea,
  },
}));
